import { followRoutine } from "./followRoutine";
import { rankCues } from "./rankCues";
import { createRoutine, getRouteCost, PASSING_EXTRA_COST } from "./templates";

/**
 * What a learner memorizes.
 * @typedef {object} Fit
 * @property {object} parameters Those of its template.
 * @property {number | null} sideGapM
 * @property {Record<string, import("./cues").Cue>} cues By rule id.
 */

const MAX_TRIAL_COUNT = 8;
export const MAX_SIDE_GAP_TRIAL_COUNT = 3;
/** Where no visible cue is near a turn, the ranking tries again with these. */
const WIDE_TOLERANCE_FACTOR = 2.5;
const NO_CUE_COST = 100;

const KEPT_STOP_COST = -2;
/** A route with more legs than this beyond the ideal path has too many moves to pass. */
const MAX_EXTRA_LEG_COUNT = 7;
export const NEAR_MISS_CLEARANCES = { obstacleM: 0.05, curbM: 0.02 };

const findLastLeg = ({ legs }, ruleId) => legs.findLast((leg) => leg.ruleId === ruleId);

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

const rankWidening = (space, template, starts) => {
	const ranking = rankCues(space, template, starts);
	return ranking.length > 0 ? ranking : rankCues(space, widenStages(template), starts);
};

export const getMaxLegCount = (nominal) => nominal.route.legs.length + MAX_EXTRA_LEG_COUNT;

/** Tells whether a learner passes who turns exactly on the cues of `routine`. */
export const isRoutinePassing = (space, routine, nominal) => {
	const options = { clearances: NEAR_MISS_CLEARANCES, maxLegCount: getMaxLegCount(nominal) };
	const route = followRoutine(space, { ...routine, ...options });
	return getRouteCost(space, route) <= nominal.cost + PASSING_EXTRA_COST;
};

/** Returns the best of `ranking`, then those with the template's `shiftedCues`, then with other starts. */
const listTrials = ({ shiftedCues }, ranking, starts) => {
	const best = ranking.slice(0, MAX_TRIAL_COUNT);
	return [
		...best,
		...(shiftedCues
			? best.map(({ start, cues }) => ({ start, cues: { ...cues, ...shiftedCues } }))
			: []),
		...best
			.slice(0, MAX_SIDE_GAP_TRIAL_COUNT)
			.flatMap(({ cues }) => starts.map((start) => ({ start, cues }))),
	];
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
		const [best] = rankWidening(
			space,
			{
				rules: template.rules,
				stages: [
					{
						...stage,
						fixedOptions: [
							...(stage.fixedOptions ?? []),
							...(cues[ruleId] ? [{ cue: cues[ruleId], cost: KEPT_STOP_COST }] : []),
						],
					},
				],
				measureErrors: (pose) => [stage.getDistanceM(pose) / errorScaleM],
			},
			[{ pose: leg.startPose, cost: 0 }],
		);
		cues[ruleId] = best?.cues[ruleId];
	}
	return { ...fit, cues };
};

/**
 * Returns the cues that survive a driver's errors best. `nominal` is the result of findTemplate.
 * @returns {Fit}
 */
export const fitCues = (space, nominal) => {
	const { parameters, template } = nominal;
	const starts = template.sideGaps.map(({ sideGapM, cost }) => ({
		sideGapM,
		cost,
		pose: space.layout.maneuver.hasApproach
			? template.getStartPose(sideGapM)
			: (findLastLeg(nominal.route, template.stages[0].ruleId) ?? nominal.route.legs[0]).startPose,
	}));
	const ranking = rankWidening(space, template, starts);
	const isPassing = ({ start, cues }) =>
		isRoutinePassing(space, createRoutine(template, start.sideGapM, cues), nominal);
	const findPassing = (candidates) => listTrials(template, candidates, starts).find(isPassing);
	const hasOnlyVisibleCues = ({ cues }) =>
		Object.values(cues).every(({ cueType }) => cueType !== "geometric");
	const { start, cues } = findPassing(ranking) ??
		findPassing(rankCues(space, widenStages(template), starts).filter(hasOnlyVisibleCues)) ??
		ranking[0] ?? { start: starts[0], cues: {} };
	const route = followRoutine(space, createRoutine(template, start.sideGapM));
	return fitStops(space, template, route, { parameters, sideGapM: start.sideGapM, cues });
};
