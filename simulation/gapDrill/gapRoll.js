import { interpolate } from "../geometry/scalars";

/** A drill of six gaps then takes about a minute, answers included. */
const MEAN_SPEED_MPS = 7 / 3.6;
const MAX_FRAME_S = 0.25;

/** Rolls straight from `startPose` to a stop at `endPose`. `advance(deltaS)` returns the new pose. */
export const createGapRoll = (startPose, endPose) => {
	const durationS = (endPose.x - startPose.x) / MEAN_SPEED_MPS;
	const pose = { ...startPose };
	let fraction = 0;

	return {
		advance: (deltaS) => {
			fraction = Math.min(1, fraction + Math.min(deltaS, MAX_FRAME_S) / durationS);
			pose.x = interpolate(startPose.x, endPose.x, fraction ** 2 * (3 - 2 * fraction));
			return pose;
		},
		hasArrived: () => fraction === 1,
	};
};
