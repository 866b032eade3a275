import { MEASURES_M } from "../referencePoints/measures";
import { MIN_ROW_GAP_M } from "../routines/bayExitRules";
import { getMaxCurbGapM, hasOneSpareFix, MIN_CURB_GAP_M } from "../routines/curbFixes";
import { RESTART } from "../routines/rules";
import { solveLayout } from "../routines/solveLayout";
import { createSteps } from "./steps";

/**
 * A branch of the routine as the learner reads it: when you see this, do that.
 * @typedef {object} Fix
 * @property {string} fixId
 * @property {number | null} limitM The gap that calls for it.
 * @property {boolean} usesSpareMove A second use fails the attempt.
 * @property {number[]} stepIndexes The steps of the plan that it can interrupt.
 * @property {import("./steps").Step[]} steps What to drive. Their poses mean nothing.
 * @property {number | null} resumeStepIndex The step of the plan that follows it.
 */

/** Names the stops that lead to a rule without a `fixId`, by the site and by what comes close. */
const STOP_FIX_IDS = {
	street: { curb: "tireNearCurb", rear: "noseOut", front: "noseBlocked" },
	lot: { front: "outerCorner", rear: "outerCorner", oppositeCurb: "farSideClose" },
};

/** The faults that a driver looks for in a standing car, with the limits of the check rules. */
const CHECK_LIMITS_M = {
	tailOut: () => null,
	farFromCurb: getMaxCurbGapM,
	closeToCurb: () => MIN_CURB_GAP_M,
	offCenter: () => MEASURES_M.shoeLength,
	closeToBays: () => MIN_ROW_GAP_M,
};

/** Returns the ids of the driving rules that follow from `firstRuleId` when no stop comes first. */
const listRuleChain = (rules, firstRuleId, endRuleIds = []) => {
	const ruleIds = [];
	let ruleId = firstRuleId;
	while (rules[ruleId]?.stops && !ruleIds.includes(ruleId) && !endRuleIds.includes(ruleId)) {
		ruleIds.push(ruleId);
		ruleId = rules[ruleId].next;
	}
	return ruleIds;
};

/** Tells whether `nextRule` goes on turning the car to parallel with the other gear and lock. */
const isAlternation = (rule, nextRule) =>
	rule.cue?.cueType === "parallel" &&
	nextRule?.direction === -rule.direction &&
	nextRule.steerRad === -rule.steerRad;

const getStopFixId = (rules, { siteType }, { cue, next }) =>
	next === RESTART ? RESTART : (rules[next]?.fixId ?? STOP_FIX_IDS[siteType][cue?.targetId]);

/** Returns `{ fixId, ruleId, next, limitM }` for each way in which a main rule leads to a fix. */
const listBranches = (rules, mainRuleIds, layout) =>
	mainRuleIds.flatMap((ruleId) => {
		const rule = rules[ruleId];
		return [...rule.stops, { next: rule.onCurb }, { next: rule.onPassed }]
			.filter(({ next }) => next && next !== rule.next)
			.map((stop) => ({
				fixId: getStopFixId(rules, layout, stop),
				ruleId,
				next: stop.next,
				limitM: stop.cue?.gapM ?? null,
			}))
			.filter(({ fixId }) => fixId);
	});

/** Returns the rules that a driver can reach from `ruleId` without leaving its fix. */
const collectFixRuleIds = (rules, ruleId, ruleIds = new Set()) => {
	const { fixId, next, stops } = rules[ruleId];
	ruleIds.add(ruleId);
	for (const nextId of [next, ...stops.map((stop) => stop.next)]) {
		if (rules[nextId]?.fixId === fixId && !ruleIds.has(nextId))
			collectFixRuleIds(rules, nextId, ruleIds);
	}
	return ruleIds;
};

/** Returns the branches that begin with a look at the standing car instead of a stop. */
const listCheckBranches = (rules, stopBranches, layout) => {
	const listedRuleIds = new Set();
	return Object.entries(rules).flatMap(([ruleId, { fixId }]) => {
		if (!CHECK_LIMITS_M[fixId] || listedRuleIds.has(ruleId)) return [];
		if (stopBranches.some((branch) => branch.fixId === fixId)) return [];
		collectFixRuleIds(rules, ruleId, listedRuleIds);
		return { fixId, next: ruleId, limitM: CHECK_LIMITS_M[fixId](layout) };
	});
};

/** @returns {Fix[]} The fixes of the lesson's routine, in the order in which they can be needed. */
export const listFixes = ({ layout, plan }) => {
	const solution = solveLayout(layout);
	const { rules, firstRuleId } = solution.routine;
	const { targetPose } = solution.space.layout;
	const mainRuleIds = listRuleChain(rules, firstRuleId);
	const stopBranches = listBranches(rules, mainRuleIds, layout);
	const findStepIndex = (ruleId) => plan.steps.find((step) => step.ruleId === ruleId)?.index;
	const findBranch = (fixId) => stopBranches.find((branch) => branch.fixId === fixId);

	const createLeg = (ruleId) => {
		// A stop that leads elsewhere belongs to another fix.
		const stops = rules[ruleId].stops.filter(({ next }) => next === rules[ruleId].next);
		const rule = { ...rules[ruleId], stops };
		const segments = [{ steerRad: rule.steerRad, distanceM: rule.cue.distanceM ?? 0 }];
		return { ruleId, rule, cue: rule.cue, segments, startPose: targetPose, endPose: targetPose };
	};
	const createFix = ({ fixId, next, limitM = null }) => {
		const ruleIds = listRuleChain(rules, next, mainRuleIds);
		const stepIndexes = stopBranches
			.filter((branch) => branch.fixId === fixId)
			.flatMap(({ ruleId }) => findStepIndex(ruleId) ?? []);
		return {
			fixId,
			limitM,
			usesSpareMove: fixId === "farFromCurb" && hasOneSpareFix(layout),
			stepIndexes: [...new Set(stepIndexes)],
			steps: createSteps(layout, solution, ruleIds.map(createLeg)),
			resumeStepIndex: findStepIndex(rules[ruleIds.at(-1)]?.next) ?? null,
		};
	};
	const hasAlternation = Object.values(rules).some((rule) =>
		rule.stops?.some(
			({ next }) => isAlternation(rule, rules[next]) && isAlternation(rules[next], rule),
		),
	);

	return [
		...stopBranches.filter(
			(branch) => branch.fixId !== RESTART && branch === findBranch(branch.fixId),
		),
		...(hasAlternation ? [{ fixId: "outOfRoom" }] : []),
		...listCheckBranches(rules, stopBranches, layout),
		findBranch(RESTART) ?? { fixId: RESTART },
	].map(createFix);
};
