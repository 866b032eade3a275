import { clamp } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { MEASURES_M } from "../referencePoints/measures";
import { getCueDistanceM, getTaughtCue, isCueVisible } from "./cues";
import { createPassTest, getMaxLegCount } from "./cueTrials";
import { fitStops } from "./fitCues";
import { createRoutine, createTemplate, PASSING_EXTRA_COST, tryRoutine } from "./templates";

/**
 * One routine serves many spots, so driven exactly it can end a little off or need the spare move.
 * The ideal path then turns up to this far from each cue, which is still on time. The smallest trim
 * is for the last turn alone, which sets where the car ends.
 */
const LAST_TURN_TRIM_M = 0.1;
const TRIMS_M = [0, LAST_TURN_TRIM_M, 0.12, 0.25];
/** Another spot keeps the cues, but may need the car closer to its neighbors or to the row. */
const SIDE_GAP_CHANGES_M = [0, 0.1, -0.1, 0.2, -0.2];
const GAPS_M = [MEASURES_M.handLength, MEASURES_M.handWidth, MEASURES_M.shoeLength];

/**
 * Returns cues that come true up to `trimM` from `cues`, toward the exact points of the template. One
 * that falls short of its point calls `onShortfall`.
 */
const trimCues = (space, { rules, stages, stopStages }, cues, trimM, onShortfall) => {
	const trimCue = ({ ruleId, getDistanceM, isApproach }) => {
		const taughtCue = cues[ruleId];
		const isTrimmed =
			trimM > LAST_TURN_TRIM_M ? !isApproach : trimM > 0 && ruleId === stages.at(-1)?.ruleId;
		const segment = { steerRad: rules[ruleId].steerRad, distanceM: rules[ruleId].direction };
		const getTrimmedDistanceM = (pose) => {
			const cueM = taughtCue ? getCueDistanceM(space, taughtCue, pose, segment) : NaN;
			if (Number.isNaN(cueM)) return getDistanceM(pose);
			if (!isTrimmed) return cueM;
			const exactM = getDistanceM(pose);
			if (Math.abs(exactM - cueM) > trimM) onShortfall();
			return clamp(exactM, cueM - trimM, cueM + trimM);
		};
		return [ruleId, { cueType: "geometric", ruleId, getDistanceM: getTrimmedDistanceM, taughtCue }];
	};
	return Object.fromEntries([...stages, ...stopStages].map(trimCue));
};

const offsetStart = (routine, { maneuver, startOffset }) => {
	if (!maneuver.hasApproach) return routine;
	const { x, y } = routine.startPose;
	return {
		...routine,
		startPose: { x: x + startOffset.x, y: y + startOffset.y, headingRad: startOffset.headingRad },
	};
};

/** Returns the first of `items` whose result costs at most `maxCost`, else the cheapest result. */
export const findCheapEnough = (items, getResult, maxCost) => {
	let best = { cost: Infinity };
	for (const item of items) {
		const result = getResult(item);
		if (result.cost <= maxCost) return result;
		if (result.cost < best.cost) best = result;
	}
	return best;
};

/** Returns `{ fit, template, routine, route, trimM, cost }` for `fit` in `space`, with the smallest trim that will do. */
export const applyFit = (space, fit, template, maxCost, { trimsM = TRIMS_M, ...limits } = {}) => {
	// Once every turn is at its exact point, a larger trim would drive the same route.
	let isExact = false;
	const applyTrim = (trimM) => {
		if (isExact) return { cost: Infinity };
		isExact = trimM > LAST_TURN_TRIM_M;
		const cues = trimCues(space, template, fit.cues, trimM, () => (isExact = false));
		const routine = offsetStart(createRoutine(template, fit.sideGapM, cues), space.layout);
		return { fit, template, routine, trimM, ...tryRoutine(space, routine, limits) };
	};
	return findCheapEnough(trimsM, applyTrim, maxCost);
};

/** A caption with the road's far end also states the angle, so it holds where a van hides the road. */
const isTurnReadable = (space, { rule, cue, startPose, segments: [segment] }) => {
	const taughtCue = getTaughtCue(cue);
	if (!rule.isTurn || !taughtCue.sightLine || taughtCue.cueType === "bearing") return true;
	const distanceM = getCueDistanceM(space, taughtCue, startPose, segment);
	return (
		!Number.isNaN(distanceM) &&
		isCueVisible(
			space,
			taughtCue,
			advancePose(startPose, segment.steerRad, distanceM, space.vehicle.wheelbaseM),
			rule.direction,
		)
	);
};

/**
 * Returns `{ fit, cost, needsFix }` for a `fit` from another site, with the same turn cues. It `needsFix`
 * if its ideal path has one, or avoids it only by the largest trim. A cost above `costLimit` may be given
 * as Infinity.
 * @param {import("./templates").Nominal} nominal That of the new site.
 */
export const adaptFit = (fit, nominal, costLimit) => {
	const { space } = nominal;
	const isSameEntry = nominal.parameters.entryType === fit.parameters.entryType;
	const templates = new Map([[JSON.stringify(nominal.parameters), nominal.template]]);
	const mainParameters = isSameEntry ? [nominal.parameters, fit.parameters] : [fit.parameters];
	const otherParameters = GAPS_M.filter((gapM) => gapM !== fit.parameters.gapM).map((gapM) => ({
		...fit.parameters,
		gapM,
	}));
	const options = (fit.sideGapM ? SIDE_GAP_CHANGES_M : [0]).flatMap((changeM) =>
		[...mainParameters, ...(changeM === 0 ? otherParameters : [])].map((parameters) => ({
			parameters,
			changeM,
		})),
	);
	const maxLegCount = getMaxLegCount(nominal);
	const isPassing = createPassTest(nominal);
	const failingTrimsM = costLimit > nominal.cost + PASSING_EXTRA_COST ? [0] : [];
	const triedKeys = new Set();
	const adaptTo = ({ parameters, changeM }) => {
		const key = JSON.stringify(parameters);
		if (!templates.has(key)) templates.set(key, createTemplate(space, parameters));
		const template = templates.get(key);
		const cues = Object.fromEntries(
			template.stages.map(({ ruleId }) => [ruleId, fit.cues[ruleId]]),
		);
		const gapsM = template.sideGaps.map((sideGap) => sideGap.sideGapM);
		const sideGapM =
			fit.sideGapM && clamp(fit.sideGapM + changeM, Math.min(...gapsM), Math.max(...gapsM));
		if (triedKeys.has(key + sideGapM)) return { cost: Infinity };
		triedKeys.add(key + sideGapM);
		// A trim may only polish cues that pass without it.
		const trimsM = isPassing(template, sideGapM, cues) ? TRIMS_M : failingTrimsM;
		const result = applyFit(space, { parameters, sideGapM, cues }, template, nominal.cost, {
			trimsM,
			costLimit,
			maxLegCount,
		});
		const isTeachable = result.route?.legs.every((leg) => isTurnReadable(space, leg));
		return isTeachable ? result : { cost: Infinity };
	};
	const { cost, template, route, ...result } = findCheapEnough(options, adaptTo, nominal.cost);
	return {
		cost,
		needsFix: result.trimM === TRIMS_M.at(-1) || route?.legs.some(({ rule }) => rule.fixId),
		fit: route && fitStops(space, template, route, { ...result.fit, cues: fit.cues }),
	};
};
