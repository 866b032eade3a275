import { RECENT_ATTEMPT_COUNT } from "./progress";

/**
 * What the attempt index keeps of one of the newest scored attempts.
 * @typedef {object} RecentResult
 * @property {number | null} sequence
 * @property {boolean} passed
 * @property {number | null} seed Null for the typical street.
 * @property {{ cause: string, stepIndex: number | null } | null} diagnosis Null for format version 1.
 */

export const READY_PASS_COUNT = 4;

const BLAMELESS_CAUSES = ["none", "notDriven"];

/**
 * Returns the readiness that `testResults`, newest first, show. `streetCount` is the number of
 * different streets among their passes; a pass without a seed adds none.
 */
export const getReadiness = (testResults = []) => {
	const results = testResults.slice(0, RECENT_ATTEMPT_COUNT);
	const passes = results.filter(({ passed }) => passed);
	const streetCount = new Set(passes.flatMap(({ seed }) => seed ?? [])).size;
	return {
		attemptCount: results.length,
		passedCount: passes.length,
		streetCount,
		isReady: streetCount >= READY_PASS_COUNT,
	};
};

/** `levels` is the entry of one variant in the level progress. */
export const getVariantReadiness = (levels) => getReadiness(levels?.test?.recentResults);

/** Returns the newest results of a variant over all its `levels`, but for those of version 1. */
export const mergeRecentResults = (levels = {}) =>
	Object.values(levels)
		.flatMap(({ recentResults }) => recentResults)
		.filter(({ diagnosis }) => diagnosis)
		.sort((first, second) => second.sequence - first.sequence)
		.slice(0, RECENT_ATTEMPT_COUNT);

/** Returns `{ cause, stepIndex, mistakeCount, attemptCount }` for `diagnosis`, or null if it is no mistake. */
export const countMistake = (results, diagnosis) => {
	if (!diagnosis || BLAMELESS_CAUSES.includes(diagnosis.cause)) return null;
	const { cause, stepIndex } = diagnosis;
	const matches = results.filter(
		(result) => result.diagnosis?.cause === cause && result.diagnosis.stepIndex === stepIndex,
	);
	return { cause, stepIndex, mistakeCount: matches.length, attemptCount: results.length };
};

/** Returns the most frequent mistake of `results`, the newest one among equals, or null. */
export const findFrequentMistake = (results) =>
	results
		.flatMap(({ diagnosis }) => countMistake(results, diagnosis) ?? [])
		.reduce(
			(best, mistake) => (best && best.mistakeCount >= mistake.mistakeCount ? best : mistake),
			null,
		);

/**
 * Returns `{ maneuverId or roadTestId, readiness, mistake }` for each variant and road test that has
 * a result, the most recently driven first.
 */
export const listReadiness = (levelProgress, roadTestProgress) => {
	const getNewestSequence = ({ results }) => results[0]?.sequence ?? -1;
	return [
		...Object.entries(levelProgress).map(([maneuverId, levels]) => ({
			maneuverId,
			readiness: getVariantReadiness(levels),
			results: mergeRecentResults(levels),
		})),
		...Object.entries(roadTestProgress).map(([roadTestId, { recentResults }]) => ({
			roadTestId,
			readiness: getReadiness(recentResults),
			results: recentResults,
		})),
	]
		.sort((first, second) => getNewestSequence(second) - getNewestSequence(first))
		.map(({ results, ...entry }) => ({ ...entry, mistake: findFrequentMistake(results) }));
};
