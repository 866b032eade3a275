import { getViewpoint, isPointVisible } from "../body";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";

/** A corner still shows as an outline when it is turned a little away from the viewer. */
const MIN_FACING_COSINE = -0.45;
/** Rounded corners and tapering roofs hide less than the box around them. */
const BOX_INSET_M = 0.03;

export const createOccluders = (obstacles) =>
	obstacles.map((obstacle) => ({
		obstacle,
		heightM: OBSTACLE_TYPES[obstacle.obstacleType].getHeightM(obstacle),
	}));

/** Returns `occluder` grown to cover most of the cars that could stand in its place. */
export const enlargeOccluder = (occluder) => ({ ...occluder, marginX: 0.3, marginY: 0.22 });

const intersectsOccluder = (
	{ obstacle, heightM, marginX = -BOX_INSET_M, marginY = -BOX_INSET_M },
	fromPoint,
	toPoint,
) => {
	const from = toLocalPoint(obstacle, fromPoint);
	const to = toLocalPoint(obstacle, toPoint);
	let entryFraction = 0;
	let exitFraction = 1;
	const clipToSlab = (start, end, halfSizeM) => {
		const first = (-halfSizeM - start) / (end - start);
		const second = (halfSizeM - start) / (end - start);
		entryFraction = Math.max(entryFraction, Math.min(first, second));
		exitFraction = Math.min(exitFraction, Math.max(first, second));
	};
	clipToSlab(from.x, to.x, obstacle.lengthM / 2 + marginX);
	clipToSlab(from.y, to.y, obstacle.widthM / 2 + marginY);
	clipToSlab(from.z, to.z, heightM);
	return entryFraction < exitFraction;
};

const isFacing = ({ point, normal }, viewpoint) => {
	const deltaX = viewpoint.x - point.x;
	const deltaY = viewpoint.y - point.y;
	return deltaX * normal.x + deltaY * normal.y >= MIN_FACING_COSINE * Math.hypot(deltaX, deltaY);
};

/** Tells whether `gaze` shows the point feature from `pose`, past the own car and `occluders`. */
export const isFeatureVisible = (view, occluders, pose, gaze, feature) => {
	if (!isPointVisible(view, gaze, toLocalPoint(pose, feature.point))) return false;
	// A mirror's sight line enters the world at the glass.
	const viewpoint = toWorldPoint(pose, view.mirrors[gaze]?.center ?? getViewpoint(view, gaze));
	return (
		(!feature.normal || isFacing(feature, viewpoint)) &&
		!occluders.some(
			(occluder) =>
				occluder.obstacle !== feature.obstacle &&
				intersectsOccluder(occluder, viewpoint, feature.point),
		)
	);
};
