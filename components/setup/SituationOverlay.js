import { getSituation } from "../../simulation/situations";
import { DiagramMarker } from "../diagrams/DiagramMarker";
import { useProjection } from "../diagrams/ProjectionContext";
import { RoadUserShape } from "../diagrams/RoadUserShape";
import { formatPoseTransform } from "../diagrams/svgPaths";

/** Draws the people of the traffic situation, and a ring around a post, which is easy to miss. */
export const SituationOverlay = ({ layout: { scenario, obstacles, lane, roadSign } }) => {
	const { minX, maxX } = useProjection().visibleRegion;
	if (getSituation(scenario).hasPost) {
		return <DiagramMarker isRing point={obstacles.find(({ bodyStyle }) => !bodyStyle)} />;
	}
	if (!getSituation(scenario).hasTraffic) return null;

	const laneY = (lane.minY + lane.maxY) / 2;

	return (
		<>
			<RoadUserShape
				actorType="cyclist"
				transform={formatPoseTransform({ x: minX + 2, y: laneY, headingRad: 0 })}
			/>
			<RoadUserShape
				actorType="pedestrian"
				transform={formatPoseTransform({
					x: maxX - 1.4,
					y: laneY,
					headingRad: (roadSign * Math.PI) / 2,
				})}
			/>
		</>
	);
};
