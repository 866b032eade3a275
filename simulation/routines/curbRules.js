// How every maneuver at a curb ends: get parallel, check the curb distance, fix it, center the car.
import { MEASURES_M } from "../referencePoints/measures";
import { getEndGapM, getFrontGapM, measurePose, PASS_LIMITS } from "../rules/passLimits";
import {
	createAngleCue,
	createRollCue,
	createRule,
	createStop,
	FULL_LEFT,
	FULL_RIGHT,
	PARALLEL_CUE,
} from "./rules";
import { createMirrorCue } from "./cueOptions";

/** Two opposite arcs of this angle move a typical car about 7 cm sideways. */
const SIDESTEP_RAD = 0.14;
/** In a spot with more room than this at each end, the car need not be centered. */
const MAX_CENTERED_END_GAP_M = 1.2;
/** With more room than this at each end, the car behind plays no part in a reverse entry. */
const MAX_NEIGHBOR_END_GAP_M = 2.5;
/** The gap to a single neighbor in front, which leaves room to pull out in one move. */
const SPACING_M = 1.5;
const SETTLING_M = 0.3;
const MAX_RUN_UP_M = 1.5;
const MAX_FIX_COUNT = 5;

/** Returns the stop that keeps the rear tire, or at a high curb the bumper, off the curb. */
export const createCurbStop = ({ layout }, tireGapM, next) =>
	createStop("curb", layout.curbs[0].isHigh ? MEASURES_M.threeFingers : tireGapM, next);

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

/**
 * Returns the gap to the curb that calls for a fix. It is short of the pass limit in a tight spot,
 * where a fix gains little, and after a forward entry, where it costs no move. A road test can have a
 * lower limit.
 */
export const getMaxCurbGapM = ({ correctionCounts, maneuver, maxCurbDistanceM }) =>
	Math.min(
		correctionCounts?.min > 0 || maneuver.entry === "forward" ? 0.25 : MEASURES_M.shoeLength,
		maxCurbDistanceM ?? Infinity,
	);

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

const createCurbFixRules = (space, gapM) => {
	const endGapM = getEndGapM(space.layout);
	const halfwayM = Math.min(endGapM, MEASURES_M.armLength);
	return {
		advanceForFix: createRule("makeRoomBehind", 1, 0, {
			fixId: "farFromCurb",
			maxCount: MAX_FIX_COUNT,
			cue: createRollCue(MAX_RUN_UP_M),
			stops: [createStop("front", gapM, "reverseToCurb")],
			next: "reverseToCurb",
		}),
		reverseToCurb: createRule("reverseToCurb", -1, FULL_RIGHT, {
			fixId: "farFromCurb",
			maxCount: MAX_FIX_COUNT,
			cue: createMirrorCue(space, "R", "curb"),
			stops: [
				createStop("rear", halfwayM, "correct"),
				// The tail keeps closing on the curb after the wheel is turned back.
				...(space.layout.curbs[0].isHigh
					? [createStop("curb", MEASURES_M.wideHand, "correct")]
					: []),
			],
			next: "correct",
		}),
		reverseForFix: createRule("makeRoom", -1, 0, {
			fixId: "closeToCurb",
			cue: createRollCue(MAX_RUN_UP_M),
			stops: [createStop("rear", gapM, "leaveCurb")],
			onCurb: "leaveCurb",
			next: "leaveCurb",
		}),
		leaveCurb: createRule("leaveCurb", 1, FULL_LEFT, {
			fixId: "closeToCurb",
			maxCount: MAX_FIX_COUNT,
			cue: createAngleCue(SIDESTEP_RAD),
			stops: [createStop("front", halfwayM, "straighten")],
			next: "straighten",
		}),
		checkCurb: {
			getNext: ({ layout }, pose, estimateM) => {
				const distanceM = estimateM(measurePose(layout, pose).curbDistanceM);
				const aheadM = layout.targetPose.x - pose.x;
				if (distanceM > getMaxCurbGapM(layout)) {
					return endGapM - aheadM > 2 * halfwayM ? "reverseToCurb" : "advanceForFix";
				}
				if (distanceM < PASS_LIMITS.minCurbDistanceCm / 100) {
					return endGapM + aheadM > 2 * halfwayM - gapM ? "leaveCurb" : "reverseForFix";
				}
				return endsForward(space, pose) ? "center" : "centerBack";
			},
		},
	};
};

/** `gapM` is how near the car comes to its neighbors. */
export const createCurbRules = (space, gapM) => {
	const { textKey, cue } = getFinalStraight(space);
	return {
		...createAlignmentRules(space, ["straighten", "correct"], FULL_RIGHT, gapM),
		...createAlignmentRules(space, ["bringNoseOut", "bringTailIn"], FULL_LEFT, gapM, {
			fixId: "tailOut",
		}),
		...createCurbFixRules(space, gapM),
		center: createRule(textKey, 1, 0, { cue }),
		centerBack: createRule(textKey, -1, 0, { cue }),
	};
};
