import { G, Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { hasAid } from "../../simulation/scenario";
import { getVehicleBox } from "../../simulation/vehicle";
import { useProjection } from "../diagrams/ProjectionContext";
import { formatCircle, formatPoseTransform, formatSvg } from "../diagrams/svgPaths";

const SENSOR_ARC_OFFSETS_M = [0.12, 0.34];

/** The symbol of each aid, around a car that is centered on the origin with its nose at `noseX`. */
const AID_SYMBOLS = [
	{ aid: "view360", isFilled: true, formatSymbol: (noseX) => formatCircle(0, 0, noseX + 0.6) },
	{
		aid: "camera",
		isFilled: true,
		formatSymbol: (noseX) => formatSvg`M${-noseX} 0l-1 1.5a1.8 1.8 0 0 1 0 -3Z`,
	},
	{
		aid: "guidelines",
		formatSymbol: (noseX) => formatSvg`M${-noseX} 0.85h-1.4v-0.3M${-noseX} -0.85h-1.4v0.3`,
	},
	{
		aid: "beeps",
		formatSymbol: (noseX) =>
			SENSOR_ARC_OFFSETS_M.flatMap((offsetM) =>
				[1, -1].map((sign) => {
					const x = sign * (noseX + offsetM);
					return formatSvg`M${x} ${0.25 + offsetM}Q${x + sign * 0.25} 0 ${x} ${-0.25 - offsetM}`;
				}),
			).join(""),
	},
];

/** Draws the parking aids of a lesson around the car's final position. */
export const AidOverlay = ({ lesson: { scenario, layout, plan } }) => {
	const colors = useDiagramColors();
	const { scale } = useProjection();
	if (!plan) return null;

	const finalBox = getVehicleBox(layout.vehicle, plan.steps.at(-1).triggerPose);

	return (
		<G transform={formatPoseTransform(finalBox)}>
			{AID_SYMBOLS.filter(({ aid }) => hasAid(scenario, aid)).map(
				({ aid, isFilled, formatSymbol }) => (
					<Path
						key={aid}
						d={formatSymbol(finalBox.lengthM / 2)}
						fill={isFilled ? colors.idealPath : "none"}
						fillOpacity={0.16}
						stroke={isFilled ? "none" : colors.idealPath}
						strokeWidth={1.5 / scale}
						strokeLinecap="round"
					/>
				),
			)}
		</G>
	);
};
