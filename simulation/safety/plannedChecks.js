import { sampleSegments } from "../kinematics";
import { listDueChecks } from "./dueChecks";

const SAMPLE_SPACING_M = 0.1;

/** Returns `step` as the samples of a trace that is still to be driven. */
const sampleStep = (step, wheelbaseM) => {
	const samples = [];
	let remainingM = Math.abs(step.distanceM);
	for (const segment of step.segments) {
		const startPose = samples.at(-1) ?? step.startPose;
		const [, ...poses] = sampleSegments(startPose, [segment], wheelbaseM, SAMPLE_SPACING_M);
		const distanceM = segment.distanceM / poses.length;
		for (const pose of poses) {
			remainingM -= Math.abs(distanceM);
			samples.push({ ...pose, ...segment, distanceM, remainingM, step, timeS: Infinity });
		}
	}
	return samples;
};

/** A reverse can begin with a step that is too short to count, and the look all round precedes that too. */
const findTeachingStep = (trace, { id, lastIndex }) => {
	let index = lastIndex;
	while (id === "allAround" && trace[index - 1].step?.gear === "reverse") index--;
	return trace[index].step;
};

/**
 * Extends `drivenTrace` by `steps`, of which the first has `remainingM` left. Returns that `trace` and
 * its `dueChecks` that are still to come, each with the `step` before which it is taught.
 */
export const planChecks = (layout, drivenTrace, steps, remainingM = Infinity) => {
	const plannedSamples = steps
		.flatMap((step) => sampleStep(step, layout.vehicle.wheelbaseM))
		.filter((sample) => sample.step !== steps[0] || sample.remainingM < remainingM);
	const trace = [...drivenTrace, ...plannedSamples];
	const dueChecks = listDueChecks(layout, trace)
		.filter(({ lastIndex }) => trace[lastIndex].step)
		.map((dueCheck) => ({
			...dueCheck,
			step: dueCheck.isApproach ? steps[0] : findTeachingStep(trace, dueCheck),
		}));
	return { trace, dueChecks };
};
