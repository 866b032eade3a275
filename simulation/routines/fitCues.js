import { memoize } from "../memoize";
import { findFirstResult } from "../search";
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
			{
				cue: { cueType: "geometric", ruleId: stage.ruleId, getDistanceM: stage.getDistanceM },
				cost: NO_CUE_COST,
			},
		],
	})),
});

const findChainsWidening = (space, template, starts) => {
	const chains = findCueChains(space, template, starts);
	return chains.length > 0 ? chains : findCueChains(space, widenStages(template), starts);
};

/** Returns the sets of cues that differ from `baseCues` in one stage at most. */
const findShiftedChains = ({ space, template }, starts, baseCues) => {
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
	return template.stages
		.filter(({ featureIds }) => featureIds)
		.flatMap((shiftedStage) => {
			const stages = template.stages.map((stage) =>
				stage === shiftedStage ? shiftCue(stage) : keepCue(stage),
			);
			return findCueChains(space, { ...template, stages }, starts);
		});
};

/**
 * Adds the cues of the stops to `fit`, whose turns `route` follows. A cue that `fit` already has stays
 * if it still holds.
 * @returns {Fit}
 */
export const fitStops = (space, template, route, fit) => {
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
		const chains = findChainsWidening(space, { rules: template.rules, stages: [stopStage] }, [
			{ pose: leg.startPose, cost: 0 },
		]);
		const [best] = rankCues(space, chains);
		cues[ruleId] = best?.cues[ruleId];
	}
	return { ...fit, cues };
};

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
const findPassing = (nominal, chains, starts) => {
	const { space, template } = nominal;
	const measureTrial = getTrialMeter(nominal);
	return findFirstResult(
		listTrials(template, rankCues(space, chains), starts),
		(trial) => measureTrial(template, trial.start.sideGapM, trial.cues) < Infinity && trial,
	);
};

const chooseCues = memoize((nominal) => {
	const { space, template } = nominal;
	const starts = listStarts(nominal);
	const findWideChains = () => findCueChains(space, widenStages(template), starts);
	const nearChains = findCueChains(space, template, starts);
	const chains = nearChains.length > 0 ? nearChains : findWideChains();
	return (
		findPassing(nominal, chains, starts) ??
		(chains === nearChains
			? findPassing(nominal, findWideChains().filter(hasOnlyVisibleCues), starts)
			: null) ??
		rankCues(space, chains).next().value ?? { start: starts[0], cues: {} }
	);
});

const shiftCues = (nominal, baseCues) => {
	const starts = listStarts(nominal);
	return findPassing(nominal, findShiftedChains(nominal, starts, baseCues), starts);
};

/**
 * Returns the cues that survive a driver's errors best. All but one of the optional `baseCues` are kept
 * where that parks the car.
 * @param {import("./templates").Nominal} nominal
 * @returns {Fit}
 */
export const fitCues = (nominal, baseCues) => {
	const { space, parameters, template } = nominal;
	const canShift = baseCues && hasOnlyVisibleCues({ cues: baseCues });
	const { start, cues } = (canShift && shiftCues(nominal, baseCues)) || chooseCues(nominal);
	const route = followRoutine(space, createRoutine(template, start.sideGapM));
	const fit = {
		parameters,
		sideGapM: start.sideGapM,
		cues: { ...(canShift && baseCues), ...cues },
	};
	return fitStops(space, template, route, fit);
};
