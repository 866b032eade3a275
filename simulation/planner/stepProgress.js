import { copyPose } from "../geometry/poses";
import { normalizeAngle } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";
import { clamp, interpolate } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { MAX_STEER_RAD, toWheelRad } from "../vehicle";

/** A car this close to a reference point stands on it. */
export const ARRIVAL_TOLERANCE_M = 0.0005;

const CUE_DISTANCE_M = 0.5;
const MIN_ARC_STEER_RAD = MAX_STEER_RAD / 4;
/** An error on an unwind decays, critically damped, at this rate per meter. */
const TRACKING_RATE_PER_M = 0.8;

const expectedPose = { x: 0, y: 0, headingRad: 0 };
const offset = { x: 0, y: 0, z: 0 };

const measureConstantSteer = (step, pose, wheelbaseM, progress) => {
	const { triggerPose, steerRad } = step;
	// What matters at the end of an arc is the angle, wherever the arc began.
	const beyondM =
		Math.abs(steerRad) > MIN_ARC_STEER_RAD
			? (normalizeAngle(pose.headingRad - triggerPose.headingRad) * wheelbaseM) / Math.tan(steerRad)
			: toLocalPoint(triggerPose, pose, offset).x;
	advancePose(triggerPose, steerRad, beyondM, wheelbaseM, expectedPose);
	progress.remainingM = -Math.sign(step.distanceM) * beyondM;
	progress.steerRad = steerRad;
};

const measureVaryingSteer = ({ startPose, segments, distanceM }, pose, wheelbaseM, progress) => {
	copyPose(startPose, expectedPose);
	progress.remainingM = Math.abs(distanceM);
	for (let index = 0; index < segments.length; index++) {
		const segment = segments[index];
		const fraction = toLocalPoint(expectedPose, pose, offset).x / segment.distanceM;
		const isCurrent = fraction < 1 || index === segments.length - 1;
		const drivenFraction = isCurrent ? fraction : 1;
		const drivenM = drivenFraction * segment.distanceM;
		advancePose(expectedPose, segment.steerRad, drivenM, wheelbaseM, expectedPose);
		progress.remainingM -= drivenFraction * Math.abs(segment.distanceM);
		if (isCurrent) {
			const neighbor = segments[fraction < 0.5 ? index - 1 : index + 1] ?? segment;
			const blend = Math.min(0.5, Math.abs(fraction - 0.5));
			progress.steerRad = interpolate(segment.steerRad, neighbor.steerRad, blend);
			return;
		}
	}
};

/**
 * Compares `pose` with the matching point of `step`. Returns `remainingM` to the reference point
 * (negative beyond it), the `deviationM` from that point with its `lateralM` part (positive to the
 * left), `headingErrorRad`, and the `steerRad` that the step asks for there.
 */
export const measureStepProgress = (step, pose, wheelbaseM, progress = {}) => {
	const isSteerVarying = step.segments.length > 1;
	(isSteerVarying ? measureVaryingSteer : measureConstantSteer)(step, pose, wheelbaseM, progress);
	toLocalPoint(expectedPose, pose, offset);
	progress.lateralM = offset.y;
	progress.deviationM = Math.hypot(offset.x, offset.y);
	progress.headingErrorRad = normalizeAngle(pose.headingRad - expectedPose.headingRad);

	// A thumb lags behind a moving mark, so the mark steers the car back onto the path.
	if (isSteerVarying) {
		const curvatureError =
			2 * TRACKING_RATE_PER_M * Math.sign(step.distanceM) * progress.headingErrorRad +
			TRACKING_RATE_PER_M ** 2 * progress.lateralM;
		const steerRad = progress.steerRad - wheelbaseM * curvatureError;
		progress.steerRad = clamp(steerRad, -MAX_STEER_RAD, MAX_STEER_RAD);
	}
	return progress;
};

/** Makes `step` (or null) the current step of `state`, and measures the car against it. */
export const trackStep = (state, step, wheelbaseM, progress) => {
	if (step) measureStepProgress(step, state.pose, wheelbaseM, progress);
	state.step = step;
	state.remainingM = step ? Math.max(0, progress.remainingM) : Infinity;
	state.cueIntensity = Math.max(0, 1 - state.remainingM / CUE_DISTANCE_M);
};

/** Like `trackStep`, and also places the target mark on the wheel. */
export const guideStep = (state, step, wheelbaseM, progress) => {
	trackStep(state, step, wheelbaseM, progress);
	state.targetWheelRad = step ? toWheelRad(progress.steerRad) : null;
};
