import { getEndPose, truncateSegments } from "../kinematics";
import { toWheelRad } from "../vehicle";

/** Long enough to see the landmarks approach each other and to feel the whole pulse. */
const RESUME_DISTANCE_M = 1.2;

/**
 * Returns the pose, the controls and the step that an attempt starts with. With a `resumePoint`
 * of `{ stepIndex }` it starts on the ideal path shortly before that reference point, after
 * `skippedSegments`. With `{ pose }` it starts there, past all the steps of the plan.
 */
export const getAttemptStart = ({ layout, plan }, resumePoint) => {
	const step = plan.steps[resumePoint?.stepIndex];
	if (!step) {
		return {
			pose: resumePoint?.pose ?? plan.startPose,
			gear: "neutral",
			wheelRad: 0,
			stepIndex: resumePoint?.pose ? plan.steps.length : 0,
			skippedSegments: [],
		};
	}
	const leadingSegments = truncateSegments(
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
