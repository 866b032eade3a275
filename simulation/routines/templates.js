import { EPSILON_M } from "../geometry/scalars";
import { sampleSegments } from "../kinematics";
import { memoize, memoizeTask } from "../memoize";
import { getEntryDirection } from "../rules/moves";
import { isParked } from "../rules/passChecks";
import { isCenterInSpot, measurePose } from "../rules/passLimits";
import { runTask } from "../search";
import { BAY_TEMPLATE } from "./bay";
import { BAY_EXIT_TEMPLATE } from "./bayExit";
import { countRouteCorrections, driveRoutine } from "./followRoutine";
import { FORWARD_PARALLEL_TEMPLATE } from "./forwardParallel";
import { PARALLEL_TEMPLATE } from "./parallel";
import { createPriorityQueue } from "./priorityQueue";
import { PULL_OUT_TEMPLATE } from "./pullOut";

/**
 * A routine whose reference points are still geometry.
 * @typedef {object} Template
 * @property {Record<string, object>} rules
 * @property {string} firstRuleId
 * @property {{ sideGapM: number, cost: number }[]} sideGaps Best first.
 * @property {(sideGapM: number) => object} getStartPose
 * @property {Stage[]} stages The turns, which are fitted together.
 * @property {number} [biasWeight] Below 1 where a later step takes out an error that is always the same.
 * @property {Stage[]} stopStages The stops whose position hardly matters, each fitted by itself.
 *
 * @typedef {object} Stage A rule that needs a cue.
 * @property {string} ruleId
 * @property {(pose) => number} getDistanceM The signed distance to the exact point.
 * @property {number} toleranceM How far from that point a cue may come true.
 * @property {(pose, radiusM) => number[]} [measureErrors] Those that its turn settles; 1 is a notable error.
 * @property {string[]} [featureIds] Best first.
 * @property {number} [featureRankCost] The cost of each position down `featureIds`.
 * @property {string[]} [gazes]
 * @property {{ cue: object, cost: number }[]} [fixedOptions] Further cues to consider.
 * @property {{ cue: object, cost: number }[]} [fallbackOptions] The same, where no chain is within the tolerances.
 * @property {number} [maxChainCount] Only this many of the best chains up to it are continued.
 * @property {number} [minLengthM] The shortest leg.
 * @property {boolean} [isApproach] A stop before the first turn, which has no effect on the path.
 * @property {number} [errorScaleM] For a stop, the distance that is a notable error.
 *
 * @typedef {object} Nominal The cheapest template of a space, driven exactly.
 * @property {object} space
 * @property {object} parameters
 * @property {Template} template
 * @property {import("./followRoutine").Route} route
 * @property {number} cost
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
/** Of templates that cost the same, the first one listed is chosen. */
const ORDER_COST = 1e-6;
const FIX_COST = 0.6;
export const END_OFFSET_COST = 0.3;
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

const measureTarget = memoize((layout) => measurePose(layout, layout.targetPose));

const getFixCost = (legs) => (legs.some(({ rule }) => rule.fixId) ? FIX_COST : 0);

/**
 * Returns 0 for a route that is as an ideal path should be, and Infinity for one that does not park.
 * Each correction beyond the prescribed ones, or short of them, costs 1.
 */
const getRouteCost = ({ layout }, route) => {
	if (
		route.outcome !== "finished" ||
		!isParked(layout, route.pose) ||
		reversesOutsideSpot(layout, route)
	)
		return Infinity;
	const { maneuver } = layout;
	const { min, max } = getCorrectionCounts(layout);
	const count = countRouteCorrections(maneuver, route);
	const { isInsideSpot, centerOffsetM } = measurePose(layout, route.pose);
	const target = measureTarget(layout);
	const endOffsetM = Math.abs(centerOffsetM - target.centerOffsetM);
	const isOnTarget =
		endOffsetM <= TEMPLATE_TYPES[maneuver.templateId].maxEndOffsetM + EPSILON_M &&
		(isInsideSpot || !target.isInsideSpot);
	return (
		Math.max(0, min - count, count - max) +
		getFixCost(route.legs) +
		(isOnTarget ? 0 : END_OFFSET_COST)
	);
};

/** Returns a cost that the last of `legs` adds to every route that begins with them, or 0. */
const getMinCost = ({ layout }, legs) => {
	const { maneuver } = layout;
	const { fixId, direction } = legs[legs.length - 1].rule;
	const maxCount = getCorrectionCounts(layout).max;
	// A correction takes two legs, and counts with the second.
	if (direction !== getEntryDirection(maneuver) || legs.length <= 2 * (maxCount + 1))
		return fixId ? FIX_COST : 0;
	return Math.max(0, countRouteCorrections(maneuver, { legs }) - maxCount) + getFixCost(legs);
};

/**
 * Continues `drive`, a task of driveRoutine, and returns its `route` and `cost`. It pauses without a route
 * once that is sure to cost more than `costLimit`, or has more than `maxLegCount` legs.
 */
const continueDrive = (space, drive, { costLimit = Infinity, maxLegCount = Infinity } = {}) => {
	for (;;) {
		const { done, value } = drive.next();
		if (done) return { route: value, cost: getRouteCost(space, value) };
		const minCost = value.length > maxLegCount ? Infinity : getMinCost(space, value);
		if (minCost > costLimit || minCost === Infinity) return { minCost, cost: Infinity };
	}
};

/** Returns the `route` of `routine` and its `cost`, which is Infinity beyond the `limits` of continueDrive. */
export const tryRoutine = (space, routine, limits) =>
	continueDrive(space, driveRoutine(space, routine), limits);

/** A task that returns the `template` of `parameters` and the `drive` that follows it exactly. */
function* startTrial(space, parameters) {
	yield;
	const template = yield* buildTemplate(space, parameters);
	const routine = createRoutine(template, template.sideGaps[0].sideGapM);
	return { template, drive: driveRoutine(space, routine) };
}

export const listParameters = memoize((space) =>
	TEMPLATE_TYPES[space.layout.maneuver.templateId].listParameters(space),
);

/** A task that returns the cost of driving the template of `parameters` exactly. */
export function* measureTrialCost(space, parameters) {
	const { drive } = yield* startTrial(space, parameters);
	return continueDrive(space, drive).cost;
}

/** A task that returns the Nominal of `space`, or null. A template is driven only while no other can cost less. */
export const searchTemplates = memoizeTask(function* (space) {
	const queue = createPriorityQueue();
	const pushTrial = (trial, minCost) => {
		trial.priority = minCost + trial.baseCost;
		if (minCost < Infinity) queue.push(trial);
	};
	listParameters(space).forEach((parameters, index) => {
		const { minCorrectionCount = 0, extraCost = 0 } = parameters;
		pushTrial({ parameters, baseCost: extraCost + index * ORDER_COST }, minCorrectionCount);
	});
	for (let trial = queue.pop(); trial; trial = queue.pop()) {
		const { parameters, baseCost, template, result } = trial;
		if (result?.route) return { space, parameters, template, ...result };
		if (!template) Object.assign(trial, yield* startTrial(space, parameters));
		else yield;
		const costLimit = (queue.peek()?.priority ?? Infinity) - baseCost;
		trial.result = continueDrive(space, trial.drive, { costLimit });
		pushTrial(trial, trial.result.minCost ?? trial.result.cost);
	}
	return null;
});

export const findTemplate = (space) => runTask(searchTemplates(space));
