import { PASS_LIMITS } from "./passLimits";

/**
 * @typedef {{ min?: number, max?: number, maxOverIdeal?: number } & object} Limit
 * @property {string} [grade] Of a fault: a key of FAILING_FAULT_COUNTS.
 * @property {{ max: number, grade: string }} [severe] The grade beyond a second limit.
 *
 * @typedef {Record<string, Limit>} RuleSet
 * The limits by criterion id, in the order of the review. A criterion without limits is only shown.
 */

const NEVER = { max: 0 };
const MOVE_LIMIT = { maxOverIdeal: PASS_LIMITS.extraMoveCount };

/** @type {Record<string, RuleSet>} */
const LESSON_RULE_SETS = {
	curb: {
		angle: { max: PASS_LIMITS.curbAngleDeg },
		curb: { min: PASS_LIMITS.minCurbDistanceCm, max: PASS_LIMITS.maxCurbDistanceCm },
		moves: MOVE_LIMIT,
		insideSpot: NEVER,
		facing: NEVER,
		entry: NEVER,
		collision: NEVER,
	},
	bay: {
		angle: { max: PASS_LIMITS.bayAngleDeg },
		center: { max: PASS_LIMITS.maxCenterOffsetCm },
		moves: {},
		insideBay: NEVER,
		facing: NEVER,
		collision: NEVER,
	},
	lane: {
		angle: { max: PASS_LIMITS.laneAngleDeg },
		insideLane: NEVER,
		moves: MOVE_LIMIT,
		facing: NEVER,
		farLane: { maxOverIdeal: PASS_LIMITS.extraFarLaneCm },
		collision: NEVER,
	},
};

/** Returns the layout's own `ruleSet`, or else the lesson's for its goal region. */
export const getRuleSet = ({ ruleSet, maneuver }) =>
	ruleSet ?? LESSON_RULE_SETS[maneuver.goalRegion];
