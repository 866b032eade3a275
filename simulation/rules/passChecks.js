import { roundToDigits } from "../geometry/scalars";
import { measurePose, PASS_LIMITS } from "./passLimits";

const isPullOut = ({ maneuver }) => maneuver.family === "pullOut";

const isBay = ({ siteType }) => siteType === "lot";

export const getMaxAngleDeg = (layout) => {
	if (isBay(layout)) return PASS_LIMITS.bayAngleDeg;
	return isPullOut(layout) ? PASS_LIMITS.laneAngleDeg : PASS_LIMITS.curbAngleDeg;
};

/** Returns the move limit, or null where there is none. */
export const getMaxMoves = (layout, idealMoves) =>
	isBay(layout) ? null : idealMoves + PASS_LIMITS.extraMoveCount;

/**
 * Returns the metrics of the final `pose` and the checks that it fails. The limits apply to the
 * rounded metrics, so a figure in the review never contradicts its verdict.
 */
export const checkFinalPose = (layout, pose) => {
	const measurement = measurePose(layout, pose);
	const isAtCurb = !isBay(layout) && !isPullOut(layout);
	const finalAngleDeg = roundToDigits(Math.abs(measurement.angleDeg), 1);
	const curbDistanceCm = isAtCurb ? Math.max(0, Math.round(100 * measurement.curbDistanceM)) : null;
	const centerOffsetCm = isBay(layout)
		? Math.round(100 * Math.abs(measurement.centerOffsetM))
		: null;
	const { minCurbDistanceCm, maxCurbDistanceCm, maxCenterOffsetCm } = PASS_LIMITS;
	const failedChecks = [
		finalAngleDeg > getMaxAngleDeg(layout) && "angle",
		isAtCurb &&
			(curbDistanceCm < minCurbDistanceCm || curbDistanceCm > maxCurbDistanceCm) &&
			"curb",
		centerOffsetCm > maxCenterOffsetCm && "center",
		!(isPullOut(layout) ? measurement.isInsideLane : measurement.isInsideSpot) && "position",
	].filter(Boolean);

	return { finalAngleDeg, curbDistanceCm, centerOffsetCm, failedChecks };
};

export const isParked = (layout, pose) => checkFinalPose(layout, pose).failedChecks.length === 0;
