import { FAMILIES, getManeuver } from "../simulation/maneuvers";
import { DEFAULT_SCENARIO, LEVELS } from "../simulation/scenario";
import { countMistake, getReadiness, getVariantReadiness, mergeRecentResults } from "./readiness";
import { getFirstVariant } from "./variants";

/**
 * @typedef {object} Suggestion
 * @property {"demo" | "drive" | "drill" | "routine" | "roadTest" | "inCar"} drillType
 * @property {object} scenario
 * @property {string} level The level to drive, now or after the drill.
 * @property {{ reasonType: string }} reason With the figures that its sentence states.
 */

const MISTAKE_ATTEMPT_COUNT = 4;
const MIN_REPEAT_COUNT = 2;
/** After this many failures in a row for different reasons, another look at the Demo helps most. */
const DEMO_FAILURE_COUNT = 3;
/** The recall drill trains when to turn and which way. */
const DRILL_CAUSES = ["turnEarly", "turnLate", "turnMissed", "turnWrongWay"];

const getCurrentLevel = (levels) =>
	LEVELS.find((level) => !levels?.[level]?.passedAt) ?? LEVELS.at(-1);

/** Returns the mistake that failed the newest attempt, if it is a repeated one. */
const findRepeatedMistake = (levels) => {
	const results = mergeRecentResults(levels).slice(0, MISTAKE_ATTEMPT_COUNT);
	const mistake = results[0]?.passed === false && countMistake(results, results[0].diagnosis);
	return mistake?.mistakeCount >= MIN_REPEAT_COUNT ? mistake : null;
};

const suggestAfterReady = (scenario, levelProgress) => {
	const { side } = getManeuver(scenario.maneuverId);
	const reason = { reasonType: "ready" };
	const variant = FAMILIES.map((family) => getFirstVariant(family, side)).find(
		({ id }) => !getVariantReadiness(levelProgress[id]).isReady,
	);
	if (!variant) return { drillType: "inCar", scenario, level: LEVELS.at(-1), reason };
	const levels = levelProgress[variant.id];
	return {
		drillType: levels ? "drive" : "demo",
		scenario: { ...DEFAULT_SCENARIO, maneuverId: variant.id },
		level: getCurrentLevel(levels),
		reason,
	};
};

const suggestForVariant = (scenario, isAfterDemo, levelProgress) => {
	const levels = levelProgress[scenario.maneuverId];
	const readiness = getVariantReadiness(levels);
	if (readiness.isReady) return suggestAfterReady(scenario, levelProgress);

	const level = getCurrentLevel(levels);
	const suggest = (drillType, reason) => ({ drillType, scenario, level, reason });
	const progress = levels?.[level];
	if (!progress) return suggest("drive", { reasonType: "newLevel", level });

	const mistake = findRepeatedMistake(levels);
	if (mistake) {
		const drillType = DRILL_CAUSES.includes(mistake.cause) ? "drill" : "routine";
		return suggest(drillType, { reasonType: "mistake", ...mistake });
	}
	if (progress.passedAt) return suggest("drive", { reasonType: "notReady", ...readiness });

	const { attemptCount } = progress;
	const isDemoDue = attemptCount % DEMO_FAILURE_COUNT === 0 && !isAfterDemo;
	return suggest(isDemoDue ? "demo" : "drive", { reasonType: "notPassed", level, attemptCount });
};

const suggestForRoadTest = (scenario, progress) => {
	const readiness = getReadiness(progress?.recentResults);
	const reasonType = progress ? "notReady" : "newRoadTest";
	return {
		drillType: readiness.isReady ? "inCar" : "roadTest",
		scenario,
		level: LEVELS.at(-1),
		reason: readiness.isReady ? { reasonType: "ready" } : { reasonType, ...readiness },
	};
};

/** @returns {Suggestion | null} What to practice after `lastLesson`; null before the first one. */
export const suggestDrill = (lastLesson, levelProgress, roadTestProgress) => {
	if (!lastLesson) return null;
	// An attempt in a custom spot is not scored, so it would not bring the learner further.
	const { customSpot, ...scenario } = lastLesson.scenario;
	return scenario.roadTestId
		? suggestForRoadTest(scenario, roadTestProgress[scenario.roadTestId])
		: suggestForVariant(scenario, lastLesson.isDemo, levelProgress);
};
