import { Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { useProjection } from "./ProjectionContext";
import { formatPolyline } from "./svgPaths";

/** A line through world `points` whose width, in points, is the same at every scale. */
export const DiagramPath = ({ points, color = "path", widthPt = 3, isDashed }) => {
	const colors = useDiagramColors();
	const widthM = widthPt / useProjection().scale;
	if (points.length < 2) return null;

	return (
		<Path
			d={formatPolyline(points)}
			fill="none"
			stroke={colors[color]}
			strokeWidth={widthM}
			strokeLinecap="round"
			strokeLinejoin="round"
			strokeDasharray={isDashed ? [widthM * 1.2, widthM * 2.2] : undefined}
		/>
	);
};
