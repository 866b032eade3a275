import { clamp } from "../geometry/scalars";
import { getCueDistanceM } from "./cues";
import { createRoutine, tryRoutine } from "./templates";

/**
 * One routine serves many spots, so driven exactly it can end a little off or need the spare move.
 * The ideal path then turns up to this far from each cue, which is still on time. The smallest trim
 * is for the last turn alone, which sets where the car ends.
 */
const LAST_TURN_TRIM_M = 0.1;
export const TRIMS_M = [0, LAST_TURN_TRIM_M, 0.12, 0.25];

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
