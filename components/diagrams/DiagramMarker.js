import { Circle } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { DiagramLabel } from "./DiagramLabel";

/** A dot, or a ring, of constant size on screen. `label` has one or two characters. */
export const DiagramMarker = ({ point, color = "cue", label, isRing }) => {
	const colors = useDiagramColors();

	return (
		<DiagramLabel point={point} text={label}>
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
		</DiagramLabel>
	);
};
