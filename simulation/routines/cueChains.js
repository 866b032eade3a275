// A best-first search for the most accurate sets of cues. Wide tolerances allow thousands of them, so a
// cue is solved, and tested for visibility, only once no cheaper chain is left to extend.
import { advancePose } from "../kinematics";
import { createOptionCursors, listCueGroups, takeNearOption } from "./cueOptions";
import { isCueVisible } from "./cues";
import { createPriorityQueue } from "./priorityQueue";

/**
 * @typedef {object} Chain One cue per stage.
 * @property {object} start
 * @property {Record<string, import("./cues").Cue>} cues By rule id.
 * @property {{ stage, rule, cue, pose, errors }[]} turns Each where its cue comes true.
 * @property {number} cost Of its start, of its cues and of the errors that an exact driver is left with.
 */

/** The variance costs a dozen drives per chain, so only the most accurate ones get that far. */
const SHORTLIST_LENGTH = 24;
/** Bounds the planning time where wide tolerances give thousands of partial chains. */
const MAX_CHAIN_COUNT = 400;
const NODE_COUNT_PER_STEP = 64;

const sumSquares = (values) => values.reduce((sum, value) => sum + value * value, 0);

/** Returns a linked list of the stages. `minCost` is the least that a level and all later ones add. */
const createLevels = (space, { rules, stages, biasWeight = 1 }) =>
	stages.reduceRight((next, stage) => {
		const rule = rules[stage.ruleId];
		const groups = listCueGroups(space, stage, rule);
		const minOwnCost = Math.min(
			...groups.map(({ cost, options: [first] }) => cost + first.cost + (first.errorCost ?? 0)),
		);
		const minCost = minOwnCost + (next?.minCost ?? 0);
		const remainingCount = stage.maxChainCount ?? MAX_CHAIN_COUNT;
		return { stage, rule, groups, biasWeight, next, minCost, remainingCount };
	}, null);

/** A node is the last turn of a partial chain. `siblings` is the cursor of the costlier options for that turn. */
const createNode = (space, parent, { cue, cost: cueCost, errorCost, distanceM }, siblings) => {
	const { stage, rule, biasWeight, next } = parent.nextLevel;
	const { wheelbaseM, turningRadiusM } = space.vehicle;
	const pose = advancePose(parent.pose, rule.steerRad, distanceM, wheelbaseM);
	const errors = stage.measureErrors?.(pose, turningRadiusM);
	const cost = parent.cost + cueCost + (errors ? biasWeight * sumSquares(errors) : 0);
	const totalErrorCost = parent.errorCost + errorCost;
	return {
		parent,
		siblings,
		stage,
		rule,
		cue,
		pose,
		errors,
		cost,
		errorCost: totalErrorCost,
		nextLevel: next,
		isVisible: undefined,
		priority: cost + totalErrorCost + (next?.minCost ?? 0),
	};
};

const canContinue = (level) => !level || (level.remainingCount > 0 && canContinue(level.next));

const isChainVisible = (space, node) =>
	(node.isVisible ??=
		isChainVisible(space, node.parent) &&
		(!node.cue.sightLine || isCueVisible(space, node.cue, node.pose, node.rule.direction)));

const hasSameCues = (first, second) =>
	first.cue === second.cue && (!first.parent || hasSameCues(first.parent, second.parent));

const toChain = (lastNode) => {
	const turns = [];
	let node = lastNode;
	for (; node.parent; node = node.parent) turns.unshift(node);
	const cues = Object.fromEntries(turns.map(({ stage, cue }) => [stage.ruleId, cue]));
	return { start: node.start, cues, turns, cost: lastNode.cost };
};

/**
 * A task that returns the most accurate visible Chains for `template.stages`, each from the best of
 * `starts` ({ pose, cost }) for it.
 */
export function* findCueChains(space, template, starts) {
	const queue = createPriorityQueue();
	const pushNextOption = (parent, cursor) => {
		const option = takeNearOption(space, cursor);
		if (option) queue.push(createNode(space, parent, option, cursor));
	};
	const pushAllOptions = (parent, cursor) => {
		for (let option; (option = takeNearOption(space, cursor));)
			queue.push(createNode(space, parent, option));
	};
	const expandNode = (node) => {
		const { stage, rule, groups } = node.nextLevel;
		// With their errors added, the options are no longer in the order of their costs.
		const pushOptions = stage.measureErrors ? pushAllOptions : pushNextOption;
		const cursors = createOptionCursors(space, groups, stage, rule, node.pose);
		for (let index = 0; index < cursors.length; index++) pushOptions(node, cursors[index]);
	};

	const shortlist = [];
	const visitNode = (node) => {
		if (!node.nextLevel) {
			if (!shortlist.some((listed) => hasSameCues(listed, node)) && isChainVisible(space, node))
				shortlist.push(node);
		} else if (canContinue(node.parent.nextLevel)) {
			if (node.siblings) pushNextOption(node.parent, node.siblings);
			// Finding the last cues of a chain costs less than testing a cue, and few reach the shortlist.
			if (node.nextLevel.next && !isChainVisible(space, node)) return;
			node.parent.nextLevel.remainingCount -= 1;
			expandNode(node);
		}
	};

	yield;
	const nextLevel = createLevels(space, template);
	for (const start of starts) {
		const { pose, cost } = start;
		expandNode({ start, pose, cost, errorCost: 0, nextLevel, isVisible: true });
	}
	for (let count = 0; queue.peek() && shortlist.length < SHORTLIST_LENGTH; count++) {
		if (count % NODE_COUNT_PER_STEP === 0) yield;
		visitNode(queue.pop());
	}
	return shortlist.map(toChain);
}
