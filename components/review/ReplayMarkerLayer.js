import { DiagramMarker } from "../diagrams/DiagramMarker";
import { DiagramPath } from "../diagrams/DiagramPath";
import { useProjection } from "../diagrams/ProjectionContext";
import { separatePoints } from "./markerLayout";

const MARKER_SPACING_PT = 21;

/** Draws `markers` without overlap. A line joins a displaced marker to its point. */
export const ReplayMarkerLayer = ({ markers, region }) => {
	const { scale } = useProjection();
	const points = markers.map(({ point }) => point);
	const positions = separatePoints(points, MARKER_SPACING_PT / scale, region);

	return (
		<>
			{markers.map(({ point, color }, index) => (
				<DiagramPath key={index} points={[point, positions[index]]} color={color} widthPt={2} />
			))}
			{markers.map(({ color, label }, index) => (
				<DiagramMarker key={index} point={positions[index]} color={color} label={label} />
			))}
		</>
	);
};
