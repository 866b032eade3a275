import { getViewpoint, isPointVisible } from "../body";
import { getBoxBounds } from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { intersectsBox } from "../geometry/rays";
import { createPoint, subtractPoints } from "../geometry/vectors";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";
import { memoize } from "../memoize";

/** A corner still shows as an outline when it is turned a little away from the viewer. */
const MIN_FACING_COSINE = -0.45;
/** Rounded corners and tapering roofs hide less than the box around them. */
const BOX_INSET_M = 0.03;

/** `min` and `max` are the corners of its box in the frame of `obstacle`. */
const createOccluder = (obstacle, marginX, marginY) => {
	const { x, y, headingRad, obstacleType } = obstacle;
	const heightM = OBSTACLE_TYPES[obstacleType].getHeightM(obstacle);
	const max = createPoint(obstacle.lengthM / 2 + marginX, obstacle.widthM / 2 + marginY, heightM);
	return {
		obstacle,
		heightM,
		min: createPoint(-max.x, -max.y, -max.z),
		max,
		bounds: getBoxBounds({ x, y, headingRad, lengthM: 2 * max.x, widthM: 2 * max.y }),
	};
};

export const createOccluders = (obstacles) =>
	obstacles.map((obstacle) => createOccluder(obstacle, -BOX_INSET_M, -BOX_INSET_M));

/** Returns `occluders` grown to cover most of the cars that could stand in their positions. */
export const enlargeOccluders = memoize((occluders) =>
	occluders.map(({ obstacle }) => createOccluder(obstacle, 0.3, 0.22)),
);

const isOccluded = (occluders, viewpoint, feature) => {
	const { point } = feature;
	const minX = Math.min(viewpoint.x, point.x);
	const maxX = Math.max(viewpoint.x, point.x);
	const minY = Math.min(viewpoint.y, point.y);
	const maxY = Math.max(viewpoint.y, point.y);
	for (let index = 0; index < occluders.length; index++) {
		const { obstacle, bounds } = occluders[index];
		if (bounds.maxY < minY || bounds.minY > maxY || bounds.maxX < minX || bounds.minX > maxX)
			continue;
		if (obstacle === feature.obstacle) continue;
		const origin = toLocalPoint(obstacle, viewpoint);
		const ray = subtractPoints(toLocalPoint(obstacle, point), origin);
		if (intersectsBox(occluders[index], origin, ray)) return true;
	}
	return false;
};

const isFacing = ({ point, normal }, viewpoint) => {
	const deltaX = viewpoint.x - point.x;
	const deltaY = viewpoint.y - point.y;
	return deltaX * normal.x + deltaY * normal.y >= MIN_FACING_COSINE * Math.hypot(deltaX, deltaY);
};

/** Tells whether the point feature faces the viewpoint of `gaze` at `pose`, with none of `occluders` between. */
export const isFeatureExposed = (view, occluders, pose, gaze, feature) => {
	// A mirror's sight line enters the world at the glass.
	const viewpoint = toWorldPoint(pose, view.mirrors[gaze]?.center ?? getViewpoint(view, gaze));
	return (
		(!feature.normal || isFacing(feature, viewpoint)) && !isOccluded(occluders, viewpoint, feature)
	);
};

/** Tells whether `gaze` shows the point feature from `pose`, past the own car and `occluders`. */
export const isFeatureVisible = (view, occluders, pose, gaze, feature) =>
	isPointVisible(view, gaze, toLocalPoint(pose, feature.point)) &&
	isFeatureExposed(view, occluders, pose, gaze, feature);
