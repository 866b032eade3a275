// Every function here that searches is a task.
import { memoize, memoizeTask } from "../memoize";
import { findCueChains } from "./cueChains";
import { createTrialMeter, getPassingCost, listTrials } from "./cueTrials";
import { followRoutine } from "./followRoutine";
import { rankCues } from "./rankCues";
import { createRoutine } from "./templates";

/**
 * What a learner memorizes.
 * @typedef {object} Fit
 * @property {object} parameters Those of its template.
 * @property {number | null} sideGapM
 * @property {Record<string, import("./cues").Cue>} cues By rule id.
 */

/** Where no visible cue is near a turn, the ranking tries again with these. */
const WIDE_TOLERANCE_FACTOR = 2.5;
const NO_CUE_COST = 100;

const KEPT_STOP_COST = -2;
const KEPT_TURN_COST = -0.3;

const findLastLeg = ({ legs }, ruleId) => legs.findLast((leg) => leg.ruleId === ruleId);

const hasOnlyVisibleCues = ({ cues }) =>
	Object.values(cues).every((cue) => cue && cue.cueType !== "geometric");

const widenStages = (template) => ({
	...template,
	stages: template.stages.map((stage) => ({
		...stage,
		toleranceM: WIDE_TOLERANCE_FACTOR * stage.toleranceM,
		fixedOptions: [
			...(stage.fixedOptions ?? []),
			...(stage.fallbackOptions ?? []),
			{
				cue: { cueType: "geometric", ruleId: stage.ruleId, getDistanceM: stage.getDistanceM },
				cost: NO_CUE_COST,
			},
		],
	})),
});

function* findChainsWidening(space, template, starts) {
	const chains = yield* findCueChains(space, template, starts);
	return chains.length > 0 ? chains : yield* findCueChains(space, widenStages(template), starts);
}

/** Returns the sets of cues that differ from `baseCues` in one stage at most. */
function* findShiftedChains({ space, template }, starts, baseCues) {
	const getKeptOption = ({ ruleId }) => ({ cue: baseCues[ruleId], cost: KEPT_TURN_COST });
	const keepCue = (stage) => ({
		...stage,
		featureIds: [],
		fixedOptions: [getKeptOption(stage)],
		toleranceM: Infinity,
	});
	const shiftCue = (stage) => ({
		...stage,
		fixedOptions: [...(stage.fixedOptions ?? []), getKeptOption(stage)],
		toleranceM: WIDE_TOLERANCE_FACTOR * stage.toleranceM,
	});
	const chains = [];
	for (const shiftedStage of template.stages.filter(({ featureIds }) => featureIds)) {
		const stages = template.stages.map((stage) =>
			stage === shiftedStage ? shiftCue(stage) : keepCue(stage),
		);
		chains.push(...(yield* findCueChains(space, { ...template, stages }, starts)));
	}
	return chains;
}

/**
 * Adds the cues of the stops to `fit`, whose turns `route` follows. A cue that `fit` already has stays
 * if it still holds.
 * @returns {Fit}
 */
export function* fitStops(space, template, route, fit) {
	const cues = { ...fit.cues };
	for (const stage of template.stopStages) {
		const { ruleId, errorScaleM } = stage;
		const leg = findLastLeg(route, ruleId);
		if (!leg) continue;
		const stopStage = {
			...stage,
			fixedOptions: [
				...(stage.fixedOptions ?? []),
				...(cues[ruleId] ? [{ cue: cues[ruleId], cost: KEPT_STOP_COST }] : []),
			],
			measureErrors: (pose) => [stage.getDistanceM(pose) / errorScaleM],
		};
		const chains = yield* findChainsWidening(
			space,
			{ rules: template.rules, stages: [stopStage] },
			[{ pose: leg.startPose, cost: 0 }],
		);
		const [best] = rankCues(space, chains);
		cues[ruleId] = best?.cues[ruleId];
	}
	return { ...fit, cues };
}

const listStarts = ({ space: { layout }, template, route }) =>
	template.sideGaps.map(({ sideGapM, cost }) => ({
		sideGapM,
		cost,
		pose: layout.maneuver.hasApproach
			? template.getStartPose(sideGapM)
			: (findLastLeg(route, template.stages[0].ruleId) ?? route.legs[0]).startPose,
	}));

const getTrialMeter = memoize((nominal) => createTrialMeter(nominal, getPassingCost(nominal)));

/** Returns the best `{ start, cues }` that passes among `chains`, also from one of `starts`, or null. */
function* findPassing(nominal, chains, starts) {
	const { space, template } = nominal;
	const measureTrial = getTrialMeter(nominal);
	for (const trial of listTrials(template, rankCues(space, chains), starts)) {
		yield;
		if (measureTrial(template, trial.start.sideGapM, trial.cues) < Infinity) return trial;
	}
	return null;
}

const chooseCues = memoizeTask(function* (nominal) {
	const { space, template } = nominal;
	const starts = listStarts(nominal);
	const chains = yield* findChainsWidening(space, template, starts);
	return (
		(yield* findPassing(nominal, chains, starts)) ??
		rankCues(space, chains).next().value ?? { start: starts[0], cues: {} }
	);
});

function* shiftCues(nominal, baseCues) {
	const starts = listStarts(nominal);
	return yield* findPassing(nominal, yield* findShiftedChains(nominal, starts, baseCues), starts);
}

/**
 * Returns the cues that survive a driver's errors best. All but one of the optional `baseCues` are kept
 * where that parks the car.
 * @param {import("./templates").Nominal} nominal
 * @returns {Fit}
 */
export function* fitCues(nominal, baseCues) {
	const { space, parameters, template } = nominal;
	const canShift = baseCues && hasOnlyVisibleCues({ cues: baseCues });
	const { start, cues } =
		(canShift && (yield* shiftCues(nominal, baseCues))) || (yield* chooseCues(nominal));
	const route = followRoutine(space, createRoutine(template, start.sideGapM));
	const fit = {
		parameters,
		sideGapM: start.sideGapM,
		cues: { ...(canShift && baseCues), ...cues },
	};
	return yield* fitStops(space, template, route, fit);
}
