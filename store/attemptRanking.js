import { getIdealDeviation, getLimitExcess } from "../simulation/rules/passChecks";
import { LEVELS, SPOT_SIZES } from "../simulation/scenario";

/** Returns whether the attempt can unlock a level and be a best result. */
export const isRankedAttempt = ({ isPractice, scenario }) =>
	!isPractice && !scenario.customSpot && !scenario.roadTestId;

/** Returns the level that `attempt` unlocks, or undefined. */
export const getUnlockedLevel = (attempt) =>
	attempt.passed && isRankedAttempt(attempt)
		? LEVELS[LEVELS.indexOf(attempt.level) + 1]
		: undefined;

const countExtraMoves = (checks) => getIdealDeviation(checks.filter(({ id }) => id === "moves"));

/** Returns the sort keys in order of precedence; lower is better. */
const getRankKey = ({ passed, collided, checks, scenario }) => {
	const spotRank = -SPOT_SIZES.indexOf(scenario.spotSize);
	return passed
		? [0, spotRank, countExtraMoves(checks), getIdealDeviation(checks)]
		: [1, Number(collided), getLimitExcess(checks), spotRank];
};

export const isBetterAttempt = (summary, otherSummary) => {
	const otherKey = getRankKey(otherSummary);
	const differences = getRankKey(summary).map((value, index) => value - otherKey[index]);
	return (differences.find((difference) => difference !== 0) ?? 0) < 0;
};
