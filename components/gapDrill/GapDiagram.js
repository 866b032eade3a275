import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { getCenteredPose } from "../../simulation/layout/elements";
import { DiagramCar } from "../diagrams/DiagramCar";
import { LayoutDiagram } from "../diagrams/LayoutDiagram";
import { LengthBar } from "./LengthBar";

/** The view is the same for every gap of a drill, so that their lengths can be compared. */
const EXTRA_HALF_LENGTH_M = 2.4;
/** From the curb toward the road. */
const OFFSETS_M = { min: -1, gapBar: 2.75, neededBar: 3.85, max: 4.9 };

/** `gap` of the GapStreet from above, with the learner's car in it and the length that it needs. */
export const GapDiagram = ({ street: { layout, minLengthM }, gap, label, style }) => {
	const { vehicle, roadSign, targetPose } = layout;
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const centerX = gap.startX + gap.lengthM / 2;
	const region = useMemo(() => {
		const halfLengthM = minLengthM / 2 + EXTRA_HALF_LENGTH_M;
		const ys = [roadSign * OFFSETS_M.min, roadSign * OFFSETS_M.max];
		return {
			minX: centerX - halfLengthM,
			maxX: centerX + halfLengthM,
			minY: Math.min(...ys),
			maxY: Math.max(...ys),
		};
	}, [centerX, minLengthM, roadSign]);

	return (
		<LayoutDiagram layout={layout} region={region} label={label} style={style}>
			<DiagramCar
				vehicle={vehicle}
				pose={getCenteredPose(vehicle, { ...targetPose, x: centerX })}
			/>
			<LengthBar
				startX={gap.startX}
				y={roadSign * OFFSETS_M.gapBar}
				lengthM={gap.lengthM}
				color={gap.fits ? "idealPath" : "contact"}
				label={t("gapDrill.gapBar", { length: formatLength(gap.lengthM) })}
			/>
			<LengthBar
				startX={gap.startX}
				y={roadSign * OFFSETS_M.neededBar}
				lengthM={minLengthM}
				color="path"
				label={t("gapDrill.neededBar", { length: formatLength(minLengthM) })}
			/>
		</LayoutDiagram>
	);
};
