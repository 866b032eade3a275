import { sampleSegments } from "../kinematics";
import { getEntryDirection } from "../rules/moves";
import { isParked } from "../rules/passChecks";
import { isCenterInSpot, measurePose } from "../rules/passLimits";
import { runTask } from "../search";
import { BAY_TEMPLATE } from "./bay";
import { BAY_EXIT_TEMPLATE } from "./bayExit";
import { countRouteCorrections, followRoutine } from "./followRoutine";
import { FORWARD_PARALLEL_TEMPLATE } from "./forwardParallel";
import { PARALLEL_TEMPLATE } from "./parallel";
import { PULL_OUT_TEMPLATE } from "./pullOut";

/**
 * A routine whose reference points are still geometry.
 * @typedef {object} Template
 * @property {Record<string, object>} rules
 * @property {string} firstRuleId
 * @property {{ sideGapM: number, cost: number }[]} sideGaps Best first.
 * @property {(sideGapM: number) => object} getStartPose
 * @property {Stage[]} stages The turns, which are fitted together.
 * @property {(pose, radiusM, firstTurnPose) => number[]} measureErrors After the last turn; 1 is a notable error.
 * @property {number} [biasWeight] Below 1 where a later step takes out an error that is always the same.
 * @property {Stage[]} stopStages The stops whose position hardly matters, each fitted by itself.
 *
 * @typedef {object} Stage A rule that needs a cue.
 * @property {string} ruleId
 * @property {(pose) => number} getDistanceM The signed distance to the exact point.
 * @property {number} toleranceM How far from that point a cue may come true.
 * @property {string[]} [featureIds] Best first.
 * @property {number} [featureRankCost] The cost of each position down `featureIds`.
 * @property {string[]} [gazes]
 * @property {{ cue: object, cost: number }[]} [fixedOptions] Further cues to consider.
 * @property {number} [minLengthM] The shortest leg.
 * @property {boolean} [isApproach] A stop before the first turn, which has no effect on the path.
 * @property {number} [errorScaleM] For a stop, the distance that is a notable error.
 */

/**
 * `listParameters(space)` gives the arguments for `createTemplate(space, …)`, best first, and
 * `maxEndOffsetM` how far to the side of the target an ideal path may end.
 */
const TEMPLATE_TYPES = {
	parallel: PARALLEL_TEMPLATE,
	pullOut: PULL_OUT_TEMPLATE,
	forwardParallel: FORWARD_PARALLEL_TEMPLATE,
	bay: BAY_TEMPLATE,
	bayExit: BAY_EXIT_TEMPLATE,
};

const ENTRY_SAMPLE_SPACING_M = 0.1;
const FIX_COST = 0.6;
export const END_OFFSET_COST = 0.3;
/** A route with the prescribed corrections costs less than this, and any other one more. */
const PRESCRIBED_COST_LIMIT = 0.95;
/** A route that costs this much more than the ideal one still passes: it takes one more move. */
export const PASSING_EXTRA_COST = 1.95;

export const createTemplate = (space, parameters, findBase = findTemplate) =>
	TEMPLATE_TYPES[space.layout.maneuver.templateId].createTemplate(space, parameters, findBase);

/** createTemplate as a task. A template that builds on the route of another space is created twice. */
function* buildTemplate(space, parameters) {
	let baseSpace = null;
	const template = createTemplate(space, parameters, (requestedSpace) => {
		baseSpace = requestedSpace;
		return null;
	});
	if (!baseSpace) return template;
	const base = yield* searchTemplates(baseSpace);
	return createTemplate(space, parameters, () => base);
}

/** Returns the arguments of followRoutine for `template`. A stage without one of `cues` is exact. */
export const createRoutine = (template, sideGapM, cues = {}) => {
	const rules = { ...template.rules };
	for (const { ruleId, getDistanceM } of [...template.stages, ...template.stopStages]) {
		rules[ruleId] = {
			...rules[ruleId],
			cue: cues[ruleId] ?? { cueType: "geometric", ruleId, getDistanceM },
		};
	}
	return {
		rules,
		firstRuleId: template.firstRuleId,
		sideGapM,
		startPose: template.getStartPose(sideGapM),
	};
};

/** In a short gap, the fixes of a forward entry can amount to reversing in, which does not pass. */
const reversesOutsideSpot = (layout, { legs }) => {
	const isInside = (pose) => isCenterInSpot(layout, pose);
	return (
		layout.maneuver.passedEnd === "rear" &&
		legs.some(
			({ rule, startPose, segments }) =>
				rule.direction < 0 &&
				!sampleSegments(
					startPose,
					segments,
					layout.vehicle.wheelbaseM,
					ENTRY_SAMPLE_SPACING_M,
				).every(isInside),
		)
	);
};

const getCorrectionCounts = ({ correctionCounts }) => correctionCounts ?? { min: 0, max: 0 };

const getFixCost = (legs) => (legs.some(({ rule }) => rule.fixId) ? FIX_COST : 0);

/**
 * Returns 0 for a route that is as an ideal path should be, and Infinity for one that does not park.
 * Each correction beyond the prescribed ones, or short of them, costs 1.
 */
export const getRouteCost = ({ layout }, route) => {
	if (
		route.outcome !== "finished" ||
		!isParked(layout, route.pose) ||
		reversesOutsideSpot(layout, route)
	)
		return Infinity;
	const { maneuver, targetPose } = layout;
	const { min, max } = getCorrectionCounts(layout);
	const count = countRouteCorrections(maneuver, route);
	const { isInsideSpot, centerOffsetM } = measurePose(layout, route.pose);
	const target = measurePose(layout, targetPose);
	const endOffsetM = Math.abs(centerOffsetM - target.centerOffsetM);
	const isOnTarget =
		endOffsetM <= TEMPLATE_TYPES[maneuver.templateId].maxEndOffsetM &&
		(isInsideSpot || !target.isInsideSpot);
	return (
		Math.max(0, min - count, count - max) +
		getFixCost(route.legs) +
		(isOnTarget ? 0 : END_OFFSET_COST)
	);
};

/** Tells whether the last of `legs` makes every route that begins with them cost more than `costLimit`. */
const exceedsCost = ({ layout }, legs, costLimit) => {
	const { maneuver } = layout;
	const { fixId, direction } = legs.at(-1).rule;
	if (fixId && FIX_COST > costLimit) return true;
	const maxCount = getCorrectionCounts(layout).max;
	// A correction takes two legs, and counts with the second.
	if (direction !== getEntryDirection(maneuver) || legs.length <= 2 * (maxCount + costLimit))
		return false;
	return countRouteCorrections(maneuver, { legs }) - maxCount + getFixCost(legs) > costLimit;
};

/**
 * Returns the `route` of `routine` and its `cost`. A route is abandoned, at the cost Infinity, once it has
 * more than `maxLegCount` legs or is sure to cost more than `costLimit`.
 */
export const tryRoutine = (
	space,
	routine,
	{ costLimit = Infinity, maxLegCount = Infinity } = {},
) => {
	const isHopeless = (legs) => legs.length > maxLegCount || exceedsCost(space, legs, costLimit);
	const route = followRoutine(space, { ...routine, isHopeless });
	return { route, cost: getRouteCost(space, route) };
};

/** Each trial's `run(costLimit)` is a task that drives one template exactly and returns `{ parameters, template, route, cost }`. */
export const listTemplateTrials = (space) =>
	TEMPLATE_TYPES[space.layout.maneuver.templateId].listParameters(space).map((parameters) => ({
		parameters,
		*run(costLimit) {
			yield;
			const template = yield* buildTemplate(space, parameters);
			const routine = createRoutine(template, template.sideGaps[0].sideGapM);
			return { parameters, template, ...tryRoutine(space, routine, { costLimit }) };
		},
	}));

function* searchTrials(space, costLimit) {
	let best = null;
	let bestCost = costLimit;
	for (const { parameters, run } of listTemplateTrials(space)) {
		const { minCorrectionCount = 0, extraCost = 0 } = parameters;
		if (bestCost <= minCorrectionCount + extraCost) continue;
		const result = yield* run(bestCost - extraCost);
		if (result.cost + extraCost >= bestCost) continue;
		best = result;
		bestCost = result.cost + extraCost;
	}
	return best;
}

/** A task that returns the result of the best trial of `space`, or null. */
export function* searchTemplates(space) {
	// Nearly always some trial takes just the prescribed corrections, so none has to be driven further.
	const best = space.layout.correctionCounts && (yield* searchTrials(space, PRESCRIBED_COST_LIMIT));
	return best || (yield* searchTrials(space, Infinity));
}

export const findTemplate = (space) => runTask(searchTemplates(space));
