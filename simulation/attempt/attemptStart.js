import { getEndPose } from "../kinematics";
import { toWheelRad } from "../vehicle";

/** Long enough to see the landmarks approach each other and to feel the whole pulse. */
const RESUME_DISTANCE_M = 1.2;

const getLeadingSegments = (segments, lengthM) => {
	let remainingM = lengthM;
	return segments.flatMap(({ distanceM, steerRad }) => {
		const partM = Math.min(remainingM, Math.abs(distanceM));
		remainingM -= partM;
		return partM > 0 ? [{ distanceM: Math.sign(distanceM) * partM, steerRad }] : [];
	});
};

/**
 * Returns the pose, the controls and the step that an attempt starts with. With `resumePoint` it
 * starts on the ideal path shortly before that step's reference point, after `skippedSegments`.
 */
export const getAttemptStart = ({ layout, plan }, resumePoint) => {
	const step = plan.steps[resumePoint?.stepIndex];
	if (!step) {
		return {
			pose: plan.startPose,
			gear: "neutral",
			wheelRad: 0,
			stepIndex: 0,
			skippedSegments: [],
		};
	}
	const leadingSegments = getLeadingSegments(
		step.segments,
		Math.max(0, Math.abs(step.distanceM) - RESUME_DISTANCE_M),
	);
	const earlierSegments = plan.steps.slice(0, step.index).flatMap(({ segments }) => segments);

	return {
		pose: getEndPose(step.startPose, leadingSegments, layout.vehicle.wheelbaseM),
		gear: step.gear,
		wheelRad: toWheelRad((leadingSegments.at(-1) ?? step).steerRad),
		stepIndex: step.index,
		skippedSegments: [...earlierSegments, ...leadingSegments],
	};
};
