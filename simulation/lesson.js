import { buildScenarioLayout } from "./layout";
import { planManeuver, reuseFit } from "./plans";
import { DEFAULT_SEAT } from "./scenario";

const MAX_CACHED_PLAN_COUNT = 24;

const plansByKey = new Map();

/** Returns the layout and the plan of a scenario; `plan` is null when the spot is impossible. */
export const createLesson = (scenario, car, seat = DEFAULT_SEAT) => {
	const layout = buildScenarioLayout(scenario, car, seat);
	const { maneuverId, spotSize, obstacle, customSpot } = scenario;
	const key = JSON.stringify([maneuverId, spotSize, obstacle, customSpot, layout.vehicle, seat]);
	if (!plansByKey.has(key)) {
		if (plansByKey.size === MAX_CACHED_PLAN_COUNT)
			plansByKey.delete(plansByKey.keys().next().value);
		plansByKey.set(key, { plannedLayout: layout, plan: planManeuver(layout) });
	}
	const { plannedLayout, plan } = plansByKey.get(key);
	// Otherwise the first recovery would fit the plan again in the middle of a drive.
	reuseFit(plannedLayout, layout);
	return { scenario, car, seat, layout, plan };
};
