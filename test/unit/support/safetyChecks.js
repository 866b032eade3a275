import { listCheckActions } from "../../../simulation/safety/checkRecords";
import { GLANCE_S } from "../../../simulation/safety/looks";
import { planChecks } from "../../../simulation/safety/plannedChecks";
import { advanceFor, driveSegments } from "./driving";

/** Switches on the signal of a CheckAction, or holds its look for `durationS`. */
export const performAction = (simulation, { gaze = null, signal }, durationS = GLANCE_S) => {
	const { input } = simulation;
	Object.assign(input, { gaze, signal: signal ?? input.signal });
	advanceFor(simulation, durationS);
	input.gaze = null;
};

/** Drives the plan with each CheckAction at its step, except those for which `isOmitted(action)`. */
export const driveWithChecks = (simulation, isOmitted = () => false) => {
	const { layout, plan } = simulation.lesson;
	const { dueChecks } = planChecks(layout, [plan.startPose], plan.steps);
	for (const step of plan.steps) {
		dueChecks
			.filter((dueCheck) => dueCheck.step === step)
			.flatMap(({ id }) => listCheckActions(id, layout))
			.filter((action) => !isOmitted(action))
			.forEach((action) => performAction(simulation, action));
		driveSegments(simulation, step.segments);
	}
};

export const getIds = (checks) => checks.map(({ id }) => id);

export const getMissedIds = (simulation) =>
	getIds(simulation.finish().safetyChecks.filter(({ isMade }) => !isMade));
