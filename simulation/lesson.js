import { buildScenarioLayout } from "./layout";
import { planManeuver } from "./planner";
import { DEFAULT_SEAT } from "./scenario";

/** Returns the layout and the plan of a scenario; `plan` is null when the spot is impossible. */
export const createLesson = (scenario, car, seat = DEFAULT_SEAT) => {
	const layout = buildScenarioLayout(scenario, car, seat);
	return { scenario, car, seat, layout, plan: planManeuver(layout) };
};
