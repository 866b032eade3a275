import { followRoutine } from "./followRoutine";
import { compareCosts, rankCues } from "./rankCues";
import { createRoutine, PASSING_EXTRA_COST, tryRoutine } from "./templates";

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
const KEPT_TURN_COST = -0.3;
/** A route with more legs than this beyond the ideal path has too many moves to pass. */
const MAX_EXTRA_LEG_COUNT = 7;
export const NEAR_MISS_CLEARANCES = { obstacleM: 0.05, curbM: 0.02 };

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

const rankWidening = (space, template, starts) => {
	const ranking = rankCues(space, template, starts);
	return ranking.length > 0 ? ranking : rankCues(space, widenStages(template), starts);
};

/** Ranks the sets of cues that differ from `baseCues` in one stage at most. */
const rankShifts = (space, template, starts, baseCues) => {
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
			return rankCues(space, { ...template, stages }, starts);
		})
		.sort(compareCosts);
};

export const getMaxLegCount = (nominal) => nominal.route.legs.length + MAX_EXTRA_LEG_COUNT;

/** Tells whether a learner passes who turns exactly on the cues of `routine`. */
export const isRoutinePassing = (space, routine, nominal) => {
	const limits = {
		costLimit: nominal.cost + PASSING_EXTRA_COST,
		maxLegCount: getMaxLegCount(nominal),
	};
	const { cost } = tryRoutine(space, { ...routine, clearances: NEAR_MISS_CLEARANCES }, limits);
	return cost <= limits.costLimit;
};

/** Returns the best of `ranking`, then those with the template's `shiftedCues`, then with every second start. */
const listTrials = ({ shiftedCues }, ranking, starts) => {
	const best = ranking.slice(0, MAX_TRIAL_COUNT);
	return [
		...best,
		...(shiftedCues
			? best.map(({ start, cues }) => ({ start, cues: { ...cues, ...shiftedCues } }))
			: []),
		...best
			.slice(0, MAX_SIDE_GAP_TRIAL_COUNT)
			.flatMap(({ start: ownStart, cues }) =>
				starts
					.filter((start, index) => start !== ownStart && (starts.length - 1 - index) % 2 === 0)
					.map((start) => ({ start, cues })),
			),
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
 * All but one of the optional `baseCues` are kept where that parks the car.
 * @returns {Fit}
 */
export const fitCues = (space, nominal, baseCues) => {
	const { parameters, template } = nominal;
	const starts = template.sideGaps.map(({ sideGapM, cost }) => ({
		sideGapM,
		cost,
		pose: space.layout.maneuver.hasApproach
			? template.getStartPose(sideGapM)
			: (findLastLeg(nominal.route, template.stages[0].ruleId) ?? nominal.route.legs[0]).startPose,
	}));
	const isPassing = ({ start, cues }) =>
		isRoutinePassing(space, createRoutine(template, start.sideGapM, cues), nominal);
	const findPassing = (candidates) => listTrials(template, candidates, starts).find(isPassing);
	const chooseFreely = () => {
		const ranking = rankCues(space, template, starts);
		const passing = findPassing(ranking);
		if (passing) return passing;
		const wideRanking = rankCues(space, widenStages(template), starts);
		const candidates = ranking.length > 0 ? wideRanking.filter(hasOnlyVisibleCues) : wideRanking;
		return findPassing(candidates) ?? ranking[0] ?? wideRanking[0];
	};
	const canShift = baseCues && hasOnlyVisibleCues({ cues: baseCues });
	const { start = starts[0], cues = {} } =
		(canShift && findPassing(rankShifts(space, template, starts, baseCues))) ||
		chooseFreely() ||
		{};
	const route = followRoutine(space, createRoutine(template, start.sideGapM));
	const fit = {
		parameters,
		sideGapM: start.sideGapM,
		cues: { ...(canShift && baseCues), ...cues },
	};
	return fitStops(space, template, route, fit);
};
