// How every maneuver at a curb ends: get parallel, check the curb distance, fix it, center the car.
import { memoize } from "../memoize";
import { MEASURES_M } from "../referencePoints/measures";
import { getEndGapM, getFrontGapM } from "../rules/passLimits";
import { createCurbFixRules, createCurbStop, findCurbFixRuleId } from "./curbFixes";
import {
	createRollCue,
	createRule,
	createStop,
	FULL_LEFT,
	FULL_RIGHT,
	PARALLEL_CUE,
} from "./rules";

/** In a spot with more room than this at each end, the car need not be centered. */
const MAX_CENTERED_END_GAP_M = 1.2;
/** With more room than this at each end, the car behind plays no part in a reverse entry. */
const MAX_NEIGHBOR_END_GAP_M = 2.5;
/** The gap to a single neighbor in front, which leaves room to pull out in one move. */
const SPACING_M = 1.5;
const SETTLING_M = 0.3;

/** Returns the last straight: its `textKey`, its `cue` and the gap that it leaves ahead, if any. */
const getFinalStraight = ({ layout, targets }) => {
	const endGapM = getEndGapM(layout);
	const isBehindOneNeighbor =
		layout.maneuver.entry === "reverse" &&
		targets.front.shapes.length > 0 &&
		(targets.rear.shapes.length === 0 || endGapM > MAX_NEIGHBOR_END_GAP_M);
	if (isBehindOneNeighbor && !layout.isCentered) {
		const gapM = Math.min(endGapM, SPACING_M);
		return { textKey: "setGap", cue: { cueType: "spacing", targetId: "front", gapM }, gapM };
	}
	return endGapM > MAX_CENTERED_END_GAP_M && !layout.isCentered
		? { textKey: "settle", cue: createRollCue(SETTLING_M), gapM: null }
		: { textKey: "center", cue: { cueType: "centered" }, gapM: endGapM };
};

const endsForward = (space, pose) => {
	const { layout } = space;
	const { gapM } = getFinalStraight(space);
	const endGapM = getEndGapM(layout);
	const aheadM = getFrontGapM(layout, pose) - (gapM ?? endGapM);
	// In a long spot either way will do, and going against the entry direction adds no move.
	const hasRoom = gapM === null && endGapM - Math.abs(aheadM) > MAX_CENTERED_END_GAP_M;
	return hasRoom ? layout.maneuver.entry === "reverse" : aheadM > 0;
};

/** Changing both gear and lock keeps the car turning. `steerRad` is the lock in D. */
const createAlignmentRules = (space, [forwardId, reverseId], steerRad, gapM, fields) => ({
	[forwardId]: createRule("straighten", 1, steerRad, {
		...fields,
		cue: PARALLEL_CUE,
		stops: [createStop("front", gapM, reverseId)],
		onCurb: reverseId,
		next: "checkCurb",
	}),
	[reverseId]: createRule("correct", -1, -steerRad, {
		...fields,
		cue: PARALLEL_CUE,
		stops: [
			createStop("rear", gapM, forwardId),
			createStop("front", MEASURES_M.handWidth, forwardId),
			createCurbStop(space, 0.1, forwardId),
		],
		onCurb: forwardId,
		next: "checkCurb",
	}),
});

/** `gapM` is how near the car comes to its neighbors. */
export const getCurbRules = memoize((space, gapM) => {
	const { textKey, cue } = getFinalStraight(space);
	return {
		...createAlignmentRules(space, ["straighten", "correct"], FULL_RIGHT, gapM),
		...createAlignmentRules(space, ["bringNoseOut", "bringTailIn"], FULL_LEFT, gapM, {
			fixId: "tailOut",
		}),
		...createCurbFixRules(space, gapM),
		checkCurb: {
			getNext: (checkedSpace, pose, ...parameters) =>
				findCurbFixRuleId(checkedSpace, pose, ...parameters) ??
				(endsForward(space, pose) ? "center" : "centerBack"),
		},
		center: createRule(textKey, 1, 0, { cue }),
		centerBack: createRule(textKey, -1, 0, { cue }),
	};
});
