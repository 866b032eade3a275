import { G, Text } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { TEXT_STYLES } from "../../theme/typography";
import { useProjection } from "./ProjectionContext";
import { formatPoseTransform } from "./svgPaths";

/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_FRACTION = 0.36;

/** Centers `text` on the world `point`, upright, over the shapes in `children`, which are in view points. */
export const DiagramLabel = ({ point, text, fontSize = TEXT_STYLES.label.fontSize, children }) => {
	const colors = useDiagramColors();
	const { scale, rotationRad } = useProjection();
	const position = formatPoseTransform({ x: point.x, y: point.y, headingRad: -rotationRad });

	return (
		<G transform={`${position} scale(${1 / scale} ${-1 / scale})`}>
			{children}
			{text ? (
				<Text
					y={BASELINE_FRACTION * fontSize}
					fill={colors.markerText}
					fontFamily={TEXT_STYLES.label.fontFamily}
					fontSize={fontSize}
					textAnchor="middle"
				>
					{text}
				</Text>
			) : null}
		</G>
	);
};
