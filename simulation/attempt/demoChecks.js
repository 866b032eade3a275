import { listCheckActions } from "../safety/checkRecords";
import { GLANCE_S } from "../safety/looks";
import { planChecks } from "../safety/plannedChecks";
import { applySignal } from "../safety/turnSignal";
import { createTrace } from "./trace";

/** The first look follows the first words of the sentence that names it. */
const START_DELAY_S = 0.6;

/** Returns the Demo driver's signals and looks: those that the review expects of the plan's path. */
export const createDemoChecks = ({ layout, plan }, state, draft) => {
	const { dueChecks } = planChecks(layout, createTrace(state), plan.steps);
	let actions = [];
	let signalIndex = -1;
	let startTimeS = 0;

	return {
		/** Returns the time that the checks before `step` take. */
		start: (step) => {
			draft.checkIds = dueChecks.filter((dueCheck) => dueCheck.step === step).map(({ id }) => id);
			actions = draft.checkIds.flatMap((checkId) => listCheckActions(checkId, layout));
			signalIndex = actions.findIndex(({ signal }) => signal);
			startTimeS = state.timeS + START_DELAY_S;
			return actions.length > 0 ? START_DELAY_S + actions.length * GLANCE_S : 0;
		},
		update: (isPlaying) => {
			const index = isPlaying ? Math.floor((state.timeS - startTimeS) / GLANCE_S) : actions.length;
			draft.checkAction = actions[index] ?? null;
			draft.signal = index < signalIndex ? null : (actions[signalIndex] ?? state.step).signal;
			applySignal(state, draft.signal);
		},
	};
};
