import { buildScenarioLayout } from "./layout";
import { foldMirrors } from "./physics/doorMirrors";
import { searchPlan } from "./planner";
import { findWitness, isMeasured } from "./routines/witness";
import { DEFAULT_SEAT } from "./scenario";
import { runTask } from "./search";

/** createLesson as a task. */
export function* searchLesson(scenario, car, seat = DEFAULT_SEAT) {
	const site = buildScenarioLayout(scenario, car, seat);
	const witness = isMeasured(site) && (yield* findWitness(site));
	const layout = witness?.areMirrorsFolded ? foldMirrors(site) : site;
	const plan = yield* searchPlan(layout);
	// Wide neighbors can close a measured spot that the form accepted; it then keeps the typical ones.
	if (witness && !plan) {
		const { seed, ...typicalScenario } = scenario;
		if (Number.isInteger(seed)) return yield* searchLesson(typicalScenario, car, seat);
	}
	return { scenario, car, seat, layout, plan };
}

/** Returns the layout and the plan of a scenario; `plan` is null when the spot is impossible. */
export const createLesson = (scenario, car, seat) => runTask(searchLesson(scenario, car, seat));
