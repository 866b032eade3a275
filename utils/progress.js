import { LEVELS } from "../simulation/scenario";

export const RECENT_ATTEMPT_COUNT = 5;
const TREND_ATTEMPT_COUNT = 20;

const countPassedVariants = (levelProgress, variants, level) =>
	variants.filter(({ id }) => levelProgress[id]?.[level]?.passedAt).length;

/** Returns the levels that are passed in at least one of `variants`. */
export const listPassedLevels = (levelProgress, variants) =>
	LEVELS.filter((level) => countPassedVariants(levelProgress, variants, level) > 0);

/** Returns how many levels `variants` have together, and how many of those are passed. */
export const countLevels = (levelProgress, variants) => ({
	levelCount: variants.length * LEVELS.length,
	passedCount: LEVELS.reduce(
		(count, level) => count + countPassedVariants(levelProgress, variants, level),
		0,
	),
});

/** Counts the passes among the RECENT_ATTEMPT_COUNT `summaries` (newest first) from `startIndex`. */
export const countRecentPasses = (summaries, startIndex = 0) => {
	const recentSummaries = summaries.slice(startIndex, startIndex + RECENT_ATTEMPT_COUNT);
	return {
		attemptCount: recentSummaries.length,
		passedCount: recentSummaries.filter(({ passed }) => passed).length,
	};
};

/** Returns the newest attempts, oldest first, each with the moving `passRate` that ends at it. */
export const getPassTrend = (summaries) =>
	summaries
		.slice(0, TREND_ATTEMPT_COUNT)
		.map(({ passed }, index) => {
			const { attemptCount, passedCount } = countRecentPasses(summaries, index);
			return { passed, passRate: passedCount / attemptCount };
		})
		.reverse();

/**
 * Splits `summaries` into groups that are equally hard: the same variant, level and spot. A practice
 * attempt drives only a part of the maneuver and is in none.
 */
export const groupByLesson = (summaries) => {
	const groups = {};
	for (const summary of summaries.filter(({ isPractice }) => !isPractice)) {
		const { maneuverId, spotSize, customSpot, roadTestId } = summary.scenario;
		const key = [maneuverId, summary.level, roadTestId ?? customSpot?.id ?? spotSize].join();
		(groups[key] ??= []).push(summary);
	}
	return Object.values(groups);
};

/** Returns the ids of the variants that have a best result, the most recently driven first. */
export const getAttemptedVariantIds = (levelProgress, summaries) => {
	const recentIds = summaries.map(({ scenario }) => scenario.maneuverId);
	return [...new Set([...recentIds, ...Object.keys(levelProgress)])].filter(
		(id) => id in levelProgress,
	);
};

/** Returns `recentResults`, newest first, with the result of `summary` added. */
export const addRecentResult = (recentResults = [], { sequence, passed, scenario, diagnosis }) =>
	[{ sequence, passed, seed: scenario.seed ?? null, diagnosis }, ...recentResults].slice(
		0,
		RECENT_ATTEMPT_COUNT,
	);
