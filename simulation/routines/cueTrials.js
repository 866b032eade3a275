// A trial drives one set of cues from one start, to the end of the maneuver.
import { EPSILON_M } from "../geometry/scalars";
import { getHorizontalDistanceM } from "../geometry/vectors";
import { advancePose, getTurnCenter } from "../kinematics";
import { getCueDistanceM } from "./cues";
import { createRoutine, PASSING_EXTRA_COST, tryRoutine } from "./templates";

const MAX_TRIAL_COUNT = 8;
export const MAX_SIDE_GAP_TRIAL_COUNT = 3;
/** A route with more legs than this beyond the ideal path has too many moves to pass. */
const MAX_EXTRA_LEG_COUNT = 7;
export const NEAR_MISS_CLEARANCES = { obstacleM: 0.05, curbM: 0.02 };
/** Trials whose last turns lead onto circles this close together end alike. */
const SAME_CIRCLE_M = 0.01;

export const getMaxLegCount = (nominal) => nominal.route.legs.length + MAX_EXTRA_LEG_COUNT;

/** Lists the best of `ranking`, then those with the template's `shiftedCues`, then with every second start. */
export function* listTrials({ shiftedCues }, ranking, starts) {
	const best = [];
	for (const chain of ranking) {
		yield chain;
		best.push(chain);
		if (best.length === MAX_TRIAL_COUNT) break;
	}
	if (shiftedCues)
		yield* best.map(({ start, cues }) => ({ start, cues: { ...cues, ...shiftedCues } }));
	const otherStarts = starts.filter((_, index) => (starts.length - 1 - index) % 2 === 0);
	for (const { cues } of best.slice(0, MAX_SIDE_GAP_TRIAL_COUNT))
		yield* otherStarts.map((start) => ({ start, cues }));
}

const getLastTurnId = ({ rules, stages }) => rules[stages.at(-1).ruleId].next;

const getLastTurnCenter = (space, template, { rules, startPose }) => {
	const { wheelbaseM, turningRadiusM } = space.vehicle;
	const endPose = template.stages.reduce((pose, { ruleId }, index) => {
		const { cue, steerRad, direction } = rules[ruleId];
		const distanceM = getCueDistanceM(space, cue, pose, { steerRad, distanceM: direction });
		// The approach leads to the first cue from either side, but a later one can already be past.
		const isPast = index > 0 && direction * distanceM < 0;
		return isPast ? pose : advancePose(pose, steerRad, distanceM, wheelbaseM);
	}, startPose);
	const { steerRad } = rules[getLastTurnId(template)];
	return getTurnCenter(endPose, Math.sign(steerRad) * turningRadiusM);
};

/** A trial that costs at most this passes. */
export const getPassingCost = (nominal) => nominal.cost + PASSING_EXTRA_COST;

/**
 * Returns a function that gives the cost of turning exactly on `cues`, or Infinity above `costLimit`. It
 * does not repeat a trial.
 */
export const createTrialMeter = (nominal, costLimit) => {
	const { space } = nominal;
	const trials = [];
	const limits = { costLimit, maxLegCount: getMaxLegCount(nominal) };
	return (template, sideGapM, cues) => {
		const routine = createRoutine(template, sideGapM, cues);
		const center = getLastTurnCenter(space, template, routine);
		const sameTrial = trials.find(
			(trial) =>
				trial.rules === template.rules &&
				getHorizontalDistanceM(trial.center, center) <
					(trial.cost < Infinity ? EPSILON_M : SAME_CIRCLE_M),
		);
		if (sameTrial) return sameTrial.cost;
		const result = tryRoutine(space, { ...routine, clearances: NEAR_MISS_CLEARANCES }, limits);
		const cost = result.cost <= costLimit ? result.cost : Infinity;
		const lastTurnId = getLastTurnId(template);
		const endsBeforeTurn = result.route?.legs.every(({ ruleId }) => ruleId !== lastTurnId);
		if (!endsBeforeTurn) trials.push({ rules: template.rules, center, cost });
		return cost;
	};
};
