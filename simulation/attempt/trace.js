// A trace is a list of samples { timeS, x, y, headingRad, distanceM, steerRad }. Each sample is a
// pose and the segment that led to it from the previous sample.
import { toRadians } from "../geometry/angles";
import { copyPose } from "../geometry/poses";

const MAX_SAMPLE_SPACING_M = 0.1;
const MAX_STEER_CHANGE_RAD = toRadians(3);

const createSample = ({ timeS, pose, steerRad }, distanceM) => ({
	...pose,
	timeS,
	distanceM,
	steerRad,
});

export const createTrace = (state) => [createSample(state, 0)];

/** Records a step of `distanceM` that ended at `state`, extending the last sample if it can. */
export const extendTrace = (trace, state, distanceM) => {
	const sample = trace[trace.length - 1];
	const isSameSegment =
		sample.distanceM * distanceM > 0 &&
		Math.abs(sample.distanceM) < MAX_SAMPLE_SPACING_M &&
		Math.abs(sample.steerRad - state.steerRad) < MAX_STEER_CHANGE_RAD;
	if (!isSameSegment) {
		trace.push(createSample(state, distanceM));
		return;
	}
	copyPose(state.pose, sample);
	sample.timeS = state.timeS;
	sample.distanceM += distanceM;
};
