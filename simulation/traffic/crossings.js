import { getLocalBounds } from "../geometry/boxes";
import { toLocalPoint } from "../geometry/frames";
import { createRange } from "../geometry/scalars";

const CORRIDOR_HALF_WIDTH_M = 0.35;
const CROSSING_SPACING_M = 0.2;

/** Returns each x at y = 0 from which a line along `axisRad` passes between the obstacles. */
export const findCrossings = ({ obstacles, bounds }, axisRad) => {
	const frame = { x: 0, y: 0, headingRad: axisRad };
	const obstacleBounds = obstacles.map((obstacle) => getLocalBounds(frame, obstacle));

	return createRange(bounds.minX, bounds.maxX, CROSSING_SPACING_M).filter((x) => {
		const { y } = toLocalPoint(frame, { x, y: 0 });
		return obstacleBounds.every(
			({ minY, maxY }) => y < minY - CORRIDOR_HALF_WIDTH_M || y > maxY + CORRIDOR_HALF_WIDTH_M,
		);
	});
};
