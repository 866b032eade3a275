import { measureStepProgress } from "../planner/stepProgress";
import { sampleSegments } from "../kinematics";
import { findMinimum } from "../search";

const REPLAY_SPACING_M = 0.2;
/** A fault is the cause only if it reproduces at least this share of the symptom by itself. */
const MIN_EXPLAINED_SHARE = 0.3;
/** A smaller fault is less than a driver can see. */
const MIN_SEVERITY = 0.1;

const getPlannedSegments = (step) => step.segments;

const getSegmentsToReferencePoint = (step, pose, wheelbaseM) => {
	if (step.segments.length > 1) return step.segments;
	const lengthM = Math.max(0, measureStepProgress(step, pose, wheelbaseM).remainingM);
	return [{ distanceM: Math.sign(step.distanceM) * lengthM, steerRad: step.steerRad }];
};

/** After a fault, a learner drives each step by its remembered length or up to its reference point. */
const DRIVER_MODELS = [getPlannedSegments, getSegmentsToReferencePoint];

const replayDrive = ({ startPose, segments, laterSteps = [] }, getStepSegments, wheelbaseM) => {
	const poses = sampleSegments(startPose, segments, wheelbaseM, REPLAY_SPACING_M);
	for (const step of laterSteps) {
		const pose = poses.pop();
		const stepSegments = getStepSegments(step, pose, wheelbaseM);
		poses.push(...sampleSegments(pose, stepSegments, wheelbaseM, REPLAY_SPACING_M));
	}
	return poses;
};

/** Replays the plan with one of `faults` at a time; returns the one that best explains `symptom`. */
export const findCausingFault = ({ layout, plan }, faults, symptom) => {
	const measureDrive = (drive, getStepSegments) =>
		symptom.measure(replayDrive(drive, getStepSegments, layout.vehicle.wheelbaseM));
	const idealValue = measureDrive(plan);

	return findMinimum(faults, (fault) => {
		if (fault.severity < MIN_SEVERITY || fault.pathIndex >= symptom.pathIndex) return Infinity;
		const shares = DRIVER_MODELS.map(
			(model) => (measureDrive(fault, model) - idealValue) / (symptom.observed - idealValue),
		);
		const share = Math.max(...shares);
		return share >= MIN_EXPLAINED_SHARE ? -share : Infinity;
	});
};
