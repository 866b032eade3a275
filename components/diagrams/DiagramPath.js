import { Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { useProjection } from "./ProjectionContext";
import { formatPolyline, formatPoseTransform, formatSvg } from "./svgPaths";

const getEndPose = (points) => {
	const [previous, last] = points.slice(-2);
	return { x: last.x, y: last.y, headingRad: Math.atan2(last.y - previous.y, last.x - previous.x) };
};

/** A line through world `points` whose width, in points, is the same at every scale. */
export const DiagramPath = ({ points, color = "path", widthPx = 3, isDashed, hasArrow }) => {
	const colors = useDiagramColors();
	const widthM = widthPx / useProjection().scale;
	if (points.length < 2) return null;

	const arrowM = 2 * widthM;

	return (
		<>
			<Path
				d={formatPolyline(points)}
				fill="none"
				stroke={colors[color]}
				strokeWidth={widthM}
				strokeLinecap="round"
				strokeLinejoin="round"
				strokeDasharray={isDashed ? [widthM * 1.2, widthM * 2.2] : undefined}
			/>
			{hasArrow && (
				<Path
					d={formatSvg`M${arrowM * 1.5} 0L${-arrowM / 2} ${arrowM}V${-arrowM}Z`}
					fill={colors[color]}
					transform={formatPoseTransform(getEndPose(points))}
				/>
			)}
		</>
	);
};
