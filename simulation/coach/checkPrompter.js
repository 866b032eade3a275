import { planChecks } from "../safety/plannedChecks";
import { findMissingAction } from "../safety/safetyChecks";
import { findFirstResult } from "../search";

/**
 * Returns the part of the Guided coach that asks for signals and looks. Once the controls are set for
 * a step, `draft.checkAction` is the first one that the review would miss if the learner drove it
 * now. It never brakes, and it drops the request when the learner drives on.
 */
export const createCheckPrompter = (state, draft, getDrive) => {
	const { events } = getDrive();
	let step = null;
	let eventCount = 0;
	let hasStartedStep = false;
	let action = null;

	const findAction = () => {
		const drive = getDrive();
		const steps = state.plan.steps.slice(step.index);
		const { trace, dueChecks } = planChecks(drive.layout, drive.trace, steps, state.remainingM);
		return findFirstResult(
			dueChecks,
			(dueCheck) => dueCheck.step === step && findMissingAction({ ...drive, trace }, dueCheck),
		);
	};

	const isSameAction = (other) =>
		other?.checkId === action?.checkId && other?.gaze === action?.gaze;

	const afterMove = (distanceM) => {
		draft.checkAction = null;
		if (draft.instruction !== "drive") return;
		// A new plan from the middle of a step continues that step.
		if (state.step.index !== step?.index || state.step.ruleId !== step.ruleId)
			hasStartedStep = false;
		hasStartedStep ||= distanceM !== 0;
		const isStale = state.step !== step || events.length !== eventCount;
		step = state.step;
		eventCount = events.length;
		if (hasStartedStep) return;
		const nextAction = isStale ? findAction() : action;
		if (!isSameAction(nextAction)) action = nextAction;
		draft.checkAction = action;
	};

	afterMove(0);
	return { afterMove };
};
