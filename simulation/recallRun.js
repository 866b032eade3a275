import { getEndPose, truncateSegments } from "./kinematics";

/** At this speed, the limit for a turn on time is 0.75 s to either side. */
const RECALL_SPEED_MPS = 0.4;
/** A car this far beyond the reference point has missed it. */
const MAX_OVERRUN_M = 0.7;
/** A long step begins this far before its reference point. */
const MAX_LEAD_M = 2.5;
/** A frame that was slow to draw must not carry the car past the reference point. */
const MAX_FRAME_S = 0.25;

/**
 * Rolls the car along `step` and on past its reference point. `advance(deltaS)` returns the new pose,
 * and `getDeltaM()` the distance beyond the point: negative before it, and null once it is missed.
 */
export const createRecallRun = ({ startPose, segments, distanceM }, { wheelbaseM }) => {
	const lengthM = Math.abs(distanceM);
	const overrun = { ...segments.at(-1), distanceM: Math.sign(distanceM) * MAX_OVERRUN_M };
	let deltaM = -Math.min(lengthM, MAX_LEAD_M);

	const getPose = () =>
		getEndPose(startPose, truncateSegments([...segments, overrun], lengthM + deltaM), wheelbaseM);

	return {
		startPose: getPose(),
		advance: (deltaS) => {
			deltaM = Math.min(MAX_OVERRUN_M, deltaM + RECALL_SPEED_MPS * Math.min(deltaS, MAX_FRAME_S));
			return getPose();
		},
		getDeltaM: () => (deltaM < MAX_OVERRUN_M ? deltaM : null),
	};
};
