import { LEVELS, SPOT_SIZES } from "../simulation/scenario";

const IDEAL_CURB_DISTANCE_CM = 20;
/** The pass limits allow about 3° and 10 cm, so this makes the two errors comparable. */
const POSITION_ERROR_CM_PER_DEG = 10 / 3;

/** Returns whether the attempt can unlock a level and be a best result. */
export const isRankedAttempt = ({ isPractice, scenario }) => !isPractice && !scenario.customSpot;

/** Returns the level that `attempt` unlocks, or undefined. */
export const getUnlockedLevel = (attempt) =>
	attempt.passed && isRankedAttempt(attempt)
		? LEVELS[LEVELS.indexOf(attempt.level) + 1]
		: undefined;

const getPositionErrorCm = ({ centerOffsetCm, curbDistanceCm }) =>
	Math.abs(
		curbDistanceCm === null ? (centerOffsetCm ?? 0) : curbDistanceCm - IDEAL_CURB_DISTANCE_CM,
	);

/** Returns the ranking criteria in order of precedence; lower is better. */
const getRankKey = (summary) => [
	summary.passed ? 0 : 1,
	-SPOT_SIZES.indexOf(summary.scenario.spotSize),
	Math.max(0, summary.moves - summary.idealMoves),
	Math.abs(summary.finalAngleDeg) * POSITION_ERROR_CM_PER_DEG + getPositionErrorCm(summary),
];

export const isBetterAttempt = (summary, otherSummary) => {
	const otherKey = getRankKey(otherSummary);
	const differences = getRankKey(summary).map((value, index) => value - otherKey[index]);
	return (differences.find((difference) => difference !== 0) ?? 0) < 0;
};
