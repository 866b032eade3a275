import { advancePose } from "../../simulation/kinematics";
import { DRIVER_ERRORS } from "../../simulation/referencePoints/driverErrors";
import { observeBumperGap, UNLIT_GAP_M } from "../../simulation/routines/bumperGap";
import { getCueDistanceM, getCueErrorLimits, isCueVisible } from "../../simulation/routines/cues";
import { findGapSubject } from "../../simulation/routines/subjects";
import { MAX_STEER_RAD } from "../../simulation/vehicle";

const UPPER_BODY_M = 0.3;
/** How far the gap at a bumper is misjudged where the own light does not show it. An assumption. */
const UNLIT_GAP_ERROR_M = 0.25;

/** The light is judged where the gap `cue` would come true, which can be beyond the end of `segment`. */
const isGapUnlit = (space, cue, pose, { steerRad, distanceM }) => {
	const direction = Math.sign(distanceM);
	const longSegment = {
		steerRad,
		distanceM: distanceM + direction * (UNLIT_GAP_M + UNLIT_GAP_ERROR_M),
	};
	const stopM = getCueDistanceM(space, cue, pose, longSegment);
	if (Number.isNaN(stopM)) return false;
	const stopPose = advancePose(pose, steerRad, stopM, space.vehicle.wheelbaseM);
	return observeBumperGap(space, cue, stopPose, direction)?.lightSubject === null;
};

/** A hidden corner lies below the part of its car that shows, and a hidden bay line between two cars. */
const canInferFeature = (space, cue, pose, direction) =>
	cue.featureId.startsWith("line") || isCueVisible(space, cue, pose, direction, UPPER_BODY_M);

/**
 * Returns a driver for followRoutine who makes every one of DRIVER_ERRORS and uses only what is visible.
 * A hidden reference point becomes an unmarked position if they can infer it, and else the distance
 * that they remember from `demoLegs`. They do not stop for an obstacle that no window or mirror shows.
 * One who `avoidsUnlitGaps` cannot judge a bumper's gap without their light, and then keeps UNLIT_GAP_M.
 */
export const createLearner = (random, cues, demoLegs, { avoidsUnlitGaps = false } = {}) => {
	const estimateM = (distanceM) =>
		distanceM * (1 + random.getError(DRIVER_ERRORS.statedDistanceFraction));

	const recallDistanceM = (cue) => {
		const leg = demoLegs.findLast(({ ruleId }) => cues[ruleId] === cue || ruleId === cue.ruleId);
		return leg ? estimateM(leg.segments[0].distanceM) : NaN;
	};

	const findStopDistanceM = (space, cue, pose, segment, error) => {
		if (avoidsUnlitGaps && isGapUnlit(space, cue, pose, segment)) {
			const errorM = (error / DRIVER_ERRORS.statedDistanceFraction) * UNLIT_GAP_ERROR_M;
			const gapM = Math.max(cue.gapM, UNLIT_GAP_M) + errorM;
			return getCueDistanceM(space, { ...cue, gapM }, pose, segment);
		}
		const distanceM = getCueDistanceM(space, cue, pose, segment, error);
		if (Number.isNaN(distanceM)) return distanceM;
		const stopPose = advancePose(pose, segment.steerRad, distanceM, space.vehicle.wheelbaseM);
		return findGapSubject(space, cue, stopPose, Math.sign(segment.distanceM)).point
			? distanceM
			: NaN;
	};

	const findCueDistanceM = (space, cue, pose, segment, error) => {
		const solve = (cueError) => getCueDistanceM(space, cue, pose, segment, cueError);
		if (!cue.sightLine) return cue.cueType === "geometric" ? recallDistanceM(cue) : solve(error);
		const exactM = solve(0);
		if (Number.isNaN(exactM)) return recallDistanceM(cue);

		const cuePose = advancePose(pose, segment.steerRad, exactM, space.vehicle.wheelbaseM);
		const direction = Math.sign(segment.distanceM);
		if (isCueVisible(space, cue, cuePose, direction)) return solve(error);
		// The caption of a bearing also states the angle.
		if (cue.cueType === "bearing") return solve(random.getError(DRIVER_ERRORS.statedAngleRad));
		return canInferFeature(space, cue, cuePose, direction)
			? solve(error + random.getError(DRIVER_ERRORS.unmarkedRad))
			: recallDistanceM(cue);
	};

	return {
		lockScale: 1 + random.getError(DRIVER_ERRORS.fullLockRad) / MAX_STEER_RAD,
		drawError: (cue) =>
			getCueErrorLimits(cue).reduce((sum, limit) => sum + random.getError(limit), 0),
		drawOverrunM: () => random.getError(DRIVER_ERRORS.stopM),
		estimateM,
		uncertaintyFraction: DRIVER_ERRORS.statedDistanceFraction,
		findStopDistanceM,
		findCueDistanceM,
	};
};
