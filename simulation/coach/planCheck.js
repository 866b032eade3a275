import { getClearanceM } from "../physics/colliders";
import { copyPose } from "../geometry/poses";
import { toRadians } from "../geometry/angles";
import { advancePose } from "../kinematics";
import { isParked } from "../rules/passChecks";
import { ARRIVAL_TOLERANCE_M, measureStepProgress } from "../planner/stepProgress";

const MAX_DEVIATION_M = 0.2;
const MAX_HEADING_ERROR_RAD = toRadians(4);
export const MAX_BACKTRACK_M = 0.4;
const MAX_OVERSHOOT_M = 0.05;
const EXACT_TOLERANCE = 0.002;
const ROLLOUT_SPACING_M = 0.1;
const MIN_ROLLOUT_CLEARANCE_M = 0.01;

/** The caption of a straight that names no distance is true from any point on its line. */
const isExtensible = ({ wheel, cue }) => wheel === "straight" && cue.cueType !== "distance";

/** True when `progress` is so far from `step` that the step's caption is no longer true. */
export const isOffPath = (step, { remainingM, deviationM, headingErrorRad }) =>
	deviationM > MAX_DEVIATION_M ||
	Math.abs(headingErrorRad) > MAX_HEADING_ERROR_RAD ||
	(remainingM > Math.abs(step.distanceM) + MAX_BACKTRACK_M && !isExtensible(step)) ||
	remainingM < -MAX_OVERSHOOT_M;

const isExactlyOnPath = (step, { remainingM, deviationM, headingErrorRad }) =>
	Math.max(deviationM, Math.abs(headingErrorRad), remainingM - Math.abs(step.distanceM)) <
	EXACT_TOLERANCE;

/** True when a driver who follows `steps` from `startPose` parks without touching `colliders`. */
export const canCompleteSteps = (layout, colliders, steps, startPose) => {
	const { vehicle } = layout;
	const pose = copyPose(startPose);
	const progress = {};

	for (const step of steps) {
		measureStepProgress(step, pose, vehicle.wheelbaseM, progress);
		if (isOffPath(step, progress)) return false;
		if (isExactlyOnPath(step, progress)) return true;

		while (progress.remainingM > ARRIVAL_TOLERANCE_M) {
			const distanceM =
				Math.sign(step.distanceM) * Math.min(ROLLOUT_SPACING_M, progress.remainingM);
			advancePose(pose, progress.steerRad, distanceM, vehicle.wheelbaseM, pose);
			measureStepProgress(step, pose, vehicle.wheelbaseM, progress);
			const isTouching = getClearanceM(colliders, vehicle, pose) < MIN_ROLLOUT_CLEARANCE_M;
			if (isTouching || isOffPath(step, progress)) return false;
		}
	}
	return isParked(layout, pose);
};
