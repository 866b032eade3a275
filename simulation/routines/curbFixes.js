// The two fixes of a parallel car's distance from the curb. Each is a pair of opposite arcs, whose
// sideways travel grows with the square of their length.
import { EPSILON_M } from "../geometry/scalars";
import { MEASURES_M, roundToMeasureM } from "../referencePoints/measures";
import { getCurbDistanceM, getEndGapM, PASS_LIMITS } from "../rules/passLimits";
import { createLateCurbCue } from "./cueOptions";
import { createRollCue, createRule, createStop, FULL_LEFT, FULL_RIGHT } from "./rules";

const MAX_RUN_UP_M = 1.5;
const MAX_FIX_COUNT = 6;
export const MIN_CURB_GAP_M = PASS_LIMITS.minCurbDistanceCm / 100;
/** Short of the pass limit, because a driver who underestimates the gap would else stay too far out. */
const MAX_CURB_GAP_M = 0.25;
/**
 * The fraction of the gap at each end that is left behind the car when a tuck changes lock. A forward
 * arc finishes what the second arc cannot, so the first takes about two thirds of the room.
 */
const LOCK_CHANGE_FRACTION = 0.66;
/** With this multiple of the first arc's length ahead, the car can ease off the curb without reversing. */
const MIN_SIDESTEP_ROOM_FACTOR = 1.2;

/** Returns the stop that keeps the rear tire, or at a high curb the bumper, off the curb. */
export const createCurbStop = ({ layout }, tireGapM, next) =>
	createStop("curb", layout.curbs[0].isHigh ? MEASURES_M.threeFingers : tireGapM, next);

/** Returns the gap to the curb that calls for a fix. A road test can have a lower limit. */
export const getMaxCurbGapM = ({ maxCurbDistanceM }) =>
	Math.min(MAX_CURB_GAP_M, maxCurbDistanceM ?? Infinity);

/** False in a tight spot, where a fix gains so little that several are normal. */
export const hasOneSpareFix = ({ correctionCounts }) => correctionCounts?.max === 0;

const getHalfwayM = (layout) => Math.min(getEndGapM(layout), MEASURES_M.armLength);

/** `gapM` is how near the car comes to its neighbors. */
export const createCurbFixRules = (space, gapM) => {
	const { layout } = space;
	const lockChangeGapM = roundToMeasureM(
		Math.min(LOCK_CHANGE_FRACTION * getEndGapM(layout), MEASURES_M.armLength),
	);
	const farFix = {
		fixId: "farFromCurb",
		hasFault: (pose) => getCurbDistanceM(layout, pose) > getMaxCurbGapM(layout),
	};
	const closeFix = {
		fixId: "closeToCurb",
		hasFault: (pose) => getCurbDistanceM(layout, pose) < MIN_CURB_GAP_M,
	};
	return {
		advanceForFix: createRule("makeRoomBehind", 1, 0, {
			...farFix,
			maxCount: MAX_FIX_COUNT,
			cue: createRollCue(MAX_RUN_UP_M),
			stops: [createStop("front", gapM, "reverseToCurb")],
			next: "reverseToCurb",
		}),
		reverseToCurb: createRule("reverseToCurb", -1, FULL_RIGHT, {
			...farFix,
			maxCount: MAX_FIX_COUNT,
			// At this small angle the curb has to come nearer than on the entry.
			cue: createLateCurbCue(space),
			stops: [
				createStop("rear", lockChangeGapM, "correct"),
				// The tail keeps closing on the curb after the wheel is turned back.
				...(layout.curbs[0].isHigh ? [createStop("curb", MEASURES_M.wideHand, "correct")] : []),
			],
			next: "correct",
		}),
		reverseForFix: createRule("makeRoomAhead", -1, 0, {
			...closeFix,
			cue: createRollCue(MAX_RUN_UP_M),
			stops: [createStop("rear", gapM, "leaveCurb")],
			onCurb: "leaveCurb",
			next: "leaveCurb",
		}),
		leaveCurb: createRule("leaveCurb", 1, FULL_LEFT, {
			...closeFix,
			maxCount: MAX_FIX_COUNT,
			cue: createRollCue(MEASURES_M.armLength),
			stops: [createStop("front", getHalfwayM(layout), "straighten")],
			next: "straighten",
		}),
	};
};

/**
 * Returns the judged gaps between which `driver` leaves the car as it is. Once the spare move is used,
 * another fix fails the attempt, so only a gap that is out of limits beyond doubt calls for one.
 */
const getAcceptedGapsM = (layout, { uncertaintyFraction }, useCounts) => {
	if (!useCounts.correct || !hasOneSpareFix(layout))
		return { minM: MIN_CURB_GAP_M, maxM: getMaxCurbGapM(layout) };
	const maxM = Math.min(PASS_LIMITS.maxCurbDistanceCm / 100, layout.maxCurbDistanceM ?? Infinity);
	return {
		minM: MIN_CURB_GAP_M * (1 - uncertaintyFraction),
		maxM: maxM * (1 + uncertaintyFraction),
	};
};

/** Returns the first rule of the fix that the car at `pose` needs, or null. See CheckRule. */
export const findCurbFixRuleId = ({ layout }, pose, driver, useCounts) => {
	const { minM, maxM } = getAcceptedGapsM(layout, driver, useCounts);
	const distanceM = driver.estimateM(getCurbDistanceM(layout, pose));
	const aheadM = layout.targetPose.x - pose.x;
	const endGapM = getEndGapM(layout);
	const halfwayM = getHalfwayM(layout);
	if (distanceM > maxM + EPSILON_M)
		return endGapM - aheadM > 2 * halfwayM ? "reverseToCurb" : "advanceForFix";
	if (distanceM >= minM) return null;
	return endGapM + aheadM > MIN_SIDESTEP_ROOM_FACTOR * halfwayM ? "leaveCurb" : "reverseForFix";
};
