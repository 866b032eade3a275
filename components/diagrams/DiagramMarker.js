import { Circle, G, Text } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { TEXT_STYLES } from "../../theme/typography";
import { useProjection } from "./ProjectionContext";
import { formatPoseTransform } from "./svgPaths";

/** A dot, or a ring, of constant size on screen. `label` has one or two characters. */
export const DiagramMarker = ({ point, color = "cue", label, isRing }) => {
	const colors = useDiagramColors();
	const { scale, rotationRad } = useProjection();
	const position = formatPoseTransform({ x: point.x, y: point.y, headingRad: -rotationRad });

	return (
		<G transform={`${position} scale(${1 / scale} ${-1 / scale})`}>
			{isRing ? (
				<Circle r={9} fill="none" stroke={colors[color]} strokeWidth={3} />
			) : (
				<Circle
					r={label ? 9 : 5}
					fill={colors[color]}
					stroke={colors.markerText}
					strokeWidth={1.5}
				/>
			)}
			{label ? (
				<Text
					y={4}
					fill={colors.markerText}
					fontFamily={TEXT_STYLES.label.fontFamily}
					fontSize={TEXT_STYLES.label.fontSize}
					textAnchor="middle"
				>
					{label}
				</Text>
			) : null}
		</G>
	);
};
