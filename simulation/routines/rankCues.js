// Ranks sets of cues by the expected squared error of where they put the car: the error that they
// have without any mistake, plus the variance that each of a driver's errors adds by itself.
import { advancePose } from "../kinematics";
import { DRIVER_ERRORS } from "../referencePoints/driverErrors";
import { enlargeOccluder } from "../referencePoints/occlusion";
import { MAX_STEER_RAD } from "../vehicle";
import { listCueOptions, selectNearOptions } from "./cueOptions";
import { getCueDistanceM, getCueErrorLimits, isCueVisible } from "./cues";

/** The variance costs a dozen drives per set, so only the most accurate sets get that far. */
const SHORTLIST_LENGTH = 24;
/** Bounds the planning time where wide tolerances give thousands of partial chains. */
const MAX_OPEN_CHAIN_COUNT = 400;
/** The squared error that stands for a cue that does not come true at all. */
const MISSED_CUE_COST = 30;
const HIDING_COST = 1;
const LOW_NEIGHBOR_M = 0.04;
const UNIFORM_VARIANCE = 1 / 3;

/** Chains share their earlier turns, so the answer is kept on the turn. */
const isTurnVisible = (space, turn) =>
	(turn.isVisible ??=
		!turn.cue.sightLine || isCueVisible(space, turn.cue, turn.pose, turn.rule.direction));

const isChainVisible = (space, { turns }) => turns.every((turn) => isTurnVisible(space, turn));

export const compareCosts = (first, second) => first.cost - second.cost;

/** Returns the chains to extend. Few complete chains are ever tested, so the last stage skips that test. */
const selectOpenChains = (space, chains, isLastStage) => {
	if (chains.length <= MAX_OPEN_CHAIN_COUNT)
		return isLastStage ? chains : chains.filter((chain) => isChainVisible(space, chain));
	const openChains = [];
	for (const chain of chains.sort(compareCosts)) {
		if (isChainVisible(space, chain)) openChains.push(chain);
		if (openChains.length === MAX_OPEN_CHAIN_COUNT) break;
	}
	return openChains;
};

/** Returns the chains of one option per stage, as `{ start, turns, pose, cost }`. */
const listChains = (space, { rules, stages }, starts) =>
	stages.reduce(
		(chains, stage) => {
			const rule = rules[stage.ruleId];
			const options = listCueOptions(space, stage, rule);
			return selectOpenChains(space, chains, stage === stages.at(-1)).flatMap(
				({ start, turns, pose, cost, errorCost }) =>
					selectNearOptions(space, options, stage, rule, pose).map((option) => {
						const endPose = advancePose(
							pose,
							rule.steerRad,
							option.distanceM,
							space.vehicle.wheelbaseM,
						);
						const turn = { rule, cue: option.cue, pose: endPose, isVisible: undefined };
						return {
							start,
							turns: [...turns, turn],
							pose: endPose,
							cost: cost + option.cost + option.errorCost,
							errorCost: errorCost + option.errorCost,
						};
					}),
			);
		},
		starts.map((start) => ({ start, turns: [], pose: start.pose, cost: start.cost, errorCost: 0 })),
	);

/** The cost of the cues that a larger or a lower neighbor would hide. */
const getHidingCost = (crowdedSpace, { turns }) => {
	const isHidden = ({ cue, pose, rule }) =>
		cue.sightLine && !isCueVisible(crowdedSpace, cue, pose, rule.direction, -LOW_NEIGHBOR_M);
	return HIDING_COST * turns.filter(isHidden).length;
};

/** Each is one error at its limit. */
const listDisturbances = (space, { turns }) => [
	{ startY: DRIVER_ERRORS.sideGapM },
	{ startRad: DRIVER_ERRORS.headingRad },
	{ lockScale: 1 + DRIVER_ERRORS.fullLockRad / MAX_STEER_RAD },
	...turns.flatMap((turn) => {
		const spread = space.features.get(turn.cue.featureId)?.spread;
		return [
			{ turn, cueError: Math.hypot(...getCueErrorLimits(turn.cue)) },
			{ turn, overrunM: DRIVER_ERRORS.stopM },
			spread?.x && { turn, featureX: spread.x },
			spread?.y && { turn, featureY: spread.y },
		].filter(Boolean);
	}),
];

const measureDisturbed = (space, { measureErrors }, { turns }, disturbance) => {
	const { wheelbaseM } = space.vehicle;
	const { startY = 0, startRad = 0, lockScale = 1 } = disturbance;
	const { x, y, headingRad } = turns[0].pose;
	let pose = { x, y: y + startY, headingRad: headingRad + startRad };
	let firstTurnPose = null;
	for (const turn of turns) {
		const {
			cueError = 0,
			overrunM = 0,
			featureX = 0,
			featureY = 0,
		} = disturbance.turn === turn ? disturbance : {};
		const segment = { steerRad: turn.rule.steerRad * lockScale, distanceM: turn.rule.direction };
		// Moving the feature one way looks the same as moving the car the other way.
		const apparentPose = {
			x: pose.x - featureX,
			y: pose.y - featureY,
			headingRad: pose.headingRad,
		};
		const distanceM = getCueDistanceM(space, turn.cue, apparentPose, segment, cueError);
		pose = advancePose(pose, segment.steerRad, distanceM + overrunM, wheelbaseM);
		firstTurnPose ??= pose;
	}
	return measureErrors(pose, wheelbaseM / Math.tan(MAX_STEER_RAD * lockScale), firstTurnPose);
};

const sumSquares = (values, offsets) =>
	values.reduce((sum, value, index) => sum + (value - (offsets?.[index] ?? 0)) ** 2, 0);

const getVariance = (space, template, chain) =>
	listDisturbances(space, chain).reduce((sum, disturbance) => {
		const squaredError = sumSquares(
			measureDisturbed(space, template, chain, disturbance),
			chain.errors,
		);
		return sum + UNIFORM_VARIANCE * (Number.isNaN(squaredError) ? MISSED_CUE_COST : squaredError);
	}, 0);

/**
 * Returns the visible cues for `template.stages` from any of `starts` ({ pose, cost }), best first, as
 * `{ start, cues }` with `cues` by rule id.
 */
export const rankCues = (space, template, starts) => {
	const chains = listChains(space, template, starts);
	for (const chain of chains) {
		chain.errors = template.measureErrors(
			chain.pose,
			space.vehicle.turningRadiusM,
			chain.turns[0].pose,
		);
		chain.cost += (template.biasWeight ?? 1) * sumSquares(chain.errors);
	}

	const crowdedSpace = { ...space, occluders: space.occluders.map(enlargeOccluder) };
	const shortlist = [];
	const hasSameCues = (first, second) =>
		first.turns.every(({ cue }, index) => cue === second.turns[index].cue);
	for (const chain of chains.sort(compareCosts)) {
		if (shortlist.some((listed) => hasSameCues(listed, chain))) continue;
		if (!isChainVisible(space, chain)) continue;
		shortlist.push({
			...chain,
			cost:
				chain.cost -
				chain.errorCost +
				getVariance(space, template, chain) +
				getHidingCost(crowdedSpace, chain),
		});
		if (shortlist.length === SHORTLIST_LENGTH) break;
	}
	return shortlist.sort(compareCosts).map(({ start, turns, cost }) => ({
		start,
		cost,
		cues: Object.fromEntries(
			template.stages.map(({ ruleId }, index) => [ruleId, turns[index].cue]),
		),
	}));
};
