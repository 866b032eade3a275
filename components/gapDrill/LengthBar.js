import { G, Text } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { TEXT_STYLES } from "../../theme/typography";
import { DiagramPath } from "../diagrams/DiagramPath";
import { useProjection } from "../diagrams/ProjectionContext";

const TICK_M = 0.14;

/** A dimension line along x, with `label` on the side that faces away from the curb. */
export const LengthBar = ({ startX, y, lengthM, color, label }) => {
	const { primaryText } = usePalette();
	const { scale } = useProjection();
	const { fontFamily, fontSize } = TEXT_STYLES.secondaryStrong;
	const points = [startX, startX + lengthM].flatMap((x) =>
		[0, TICK_M, -TICK_M, 0].map((offsetM) => ({ x, y: y + offsetM })),
	);

	return (
		<>
			<DiagramPath points={points} color={color} />
			<G transform={`translate(${startX + lengthM / 2} ${y}) scale(${1 / scale} ${-1 / scale})`}>
				<Text
					y={y > 0 ? -7 : fontSize + 4}
					fill={primaryText}
					fontFamily={fontFamily}
					fontSize={fontSize}
					textAnchor="middle"
				>
					{label}
				</Text>
			</G>
		</>
	);
};
