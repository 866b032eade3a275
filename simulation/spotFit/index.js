import { buildScenarioLayout } from "../layout";
import { MANEUVERS } from "../maneuvers";
import { findSmallestWitness } from "../routines/witness";
import { DEFAULT_SCENARIO } from "../scenario";
import { runTask } from "../search";
import { DIFFICULTY_RANKS } from "./difficulty";
import { isDoorUsable } from "./doorGap";
import { measureFit } from "./measureFit";

/**
 * @typedef {object} Assessment
 * @property {"street" | "lot"} siteType
 * @property {import("./measureFit").SpotFit | null} fit Null when the spot is too small.
 * @property {object | null} smallestSpot Then, the lengths that it would need.
 * @property {{ maneuverId: string, advantage: string, fit: object } | null} alternative The other
 *   direction of entry, if it has an advantage: "fits", "easier" or "door".
 */

/** In order of importance. Each tells whether the fit `first` is better than `second`. */
const ADVANTAGES = {
	door: (first, second) => isDoorUsable(first.doorGapM) && !isDoorUsable(second.doorGapM),
	easier: (first, second) =>
		(DIFFICULTY_RANKS[first.difficulty] - DIFFICULTY_RANKS[second.difficulty] ||
			first.correctionCount - second.correctionCount) < 0,
};

const findOtherEntry = (maneuver) =>
	MANEUVERS.find(
		(other) =>
			other.hasApproach &&
			other.entry !== maneuver.entry &&
			["hasApproach", "siteType", "side", "bayAngleDeg"].every(
				(key) => other[key] === maneuver[key],
			),
	);

function* findAlternative(layout, car, ownFit) {
	const maneuverId = findOtherEntry(layout.maneuver)?.id;
	if (!maneuverId) return null;
	const fit = yield* measureFit(
		buildScenarioLayout({ ...layout.scenario, maneuverId }, car, layout.seat),
	);
	if (!fit) return null;
	if (!ownFit) return { maneuverId, advantage: "fits", fit };
	const advantage = Object.keys(ADVANTAGES).find(
		(name) => ADVANTAGES[name](fit, ownFit) || ADVANTAGES[name](ownFit, fit),
	);
	return ADVANTAGES[advantage]?.(fit, ownFit) ? { maneuverId, advantage, fit } : null;
}

function* growSpot(layout) {
	const witness = yield* findSmallestWitness(layout);
	if (!witness) return null;
	const { customSpot = {} } = layout.scenario;
	return Object.fromEntries(
		Object.entries(witness.size)
			// A bay whose length was not measured is long enough.
			.filter(([field]) => field !== "depthMm" || customSpot.depthMm)
			.map(([field, neededMm]) => [field, Math.max(neededMm, customSpot[field] ?? 0)]),
	);
}

/** Returns the lengths of `scenario.customSpot`, each grown as far as `car` needs, or null. */
export const findSmallestSpot = (scenario, car, seat) =>
	runTask(growSpot(buildScenarioLayout(scenario, car, seat)));

/** A task that returns the Assessment of `customSpot`, which depends on no other choice of a scenario. */
export function* assessSpot({ maneuverId, customSpot }, car, seat) {
	const layout = buildScenarioLayout({ ...DEFAULT_SCENARIO, maneuverId, customSpot }, car, seat);
	const fit = yield* measureFit(layout);
	return {
		siteType: layout.siteType,
		fit,
		smallestSpot: fit ? null : yield* growSpot(layout),
		alternative: yield* findAlternative(layout, car, fit),
	};
}
