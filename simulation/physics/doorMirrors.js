// A door mirror collides as a circle at the outer end of its housing, with whatever reaches its height.
import { getCarBody } from "../body";
import { getProportions } from "../body/proportions";
import { toWorldPoint } from "../geometry/frames";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";

/** How far a mirror stands out from the body, as it is drawn. */
export const MIRROR_REACH_M = 0.19;
const MIRROR_RADIUS_M = 0.06;
/** From this far below its belt line, a car's flank curves in toward the windows. */
const SHOULDER_DEPTH_M = 0.08;

/** Returns the mirrors of `vehicle` as circles in the car frame, whose lower edge is at `bottomZ`. */
export const getMirrorProbe = (vehicle) => {
	const { features, beltZ, halfWidthM } = getCarBody(vehicle);
	const y = halfWidthM + MIRROR_REACH_M - MIRROR_RADIUS_M;
	return {
		points: (vehicle.areMirrorsFolded ? [] : [1, -1]).map((sign) => ({
			x: features.doorMirrorL.x,
			y: sign * y,
		})),
		radiusM: MIRROR_RADIUS_M,
		bottomZ: beltZ,
	};
};

/** Returns the part of `obstacle` that a mirror can touch, or null. It passes over a low car's hood. */
export const getBoxAtMirrorHeight = (obstacle, { bottomZ }) => {
	if (OBSTACLE_TYPES[obstacle.obstacleType].getHeightM(obstacle) <= bottomZ) return null;
	if (!obstacle.bodyStyle) return obstacle;
	const { beltZ, frontX, rearX, cowlX, deckX, cabinHalfWidthM } = getProportions(obstacle);
	if (beltZ - SHOULDER_DEPTH_M > bottomZ) return obstacle;
	const { x, y } = toWorldPoint(obstacle, { x: (cowlX + deckX - frontX - rearX) / 2, y: 0 });
	return { ...obstacle, x, y, lengthM: cowlX - deckX, widthM: 2 * cabinHalfWidthM };
};

/** Returns `layout` for a driver who folds the mirrors in before they reach anything. */
export const foldMirrors = (layout) => ({
	...layout,
	vehicle: { ...layout.vehicle, areMirrorsFolded: true },
});
