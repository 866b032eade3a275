import { advancePose } from "../../simulation/kinematics";
import { DRIVER_ERRORS } from "../../simulation/referencePoints/driverErrors";
import { getCueDistanceM, getCueErrorLimits, isCueVisible } from "../../simulation/routines/cues";
import { findGapSubject } from "../../simulation/routines/subjects";
import { MAX_STEER_RAD } from "../../simulation/vehicle";

const UPPER_BODY_M = 0.3;

/** A hidden corner lies below the part of its car that shows, and a hidden bay line between two cars. */
const canInferFeature = (space, cue, pose, direction) =>
	cue.featureId.startsWith("line") || isCueVisible(space, cue, pose, direction, UPPER_BODY_M);

/**
 * Returns a driver for followRoutine who makes every one of DRIVER_ERRORS. Where a reference point is
 * hidden, they drive the distance that they remember from `demoLegs`. They do not stop for an
 * obstacle that no window or mirror shows.
 */
export const createLearner = (random, demoLegs) => {
	const estimateM = (distanceM) =>
		distanceM * (1 + random.getError(DRIVER_ERRORS.statedDistanceFraction));
	const recallDistanceM = (cue) => {
		const leg = demoLegs.find(
			(demoLeg) =>
				[demoLeg.cue, demoLeg.cue.taughtCue].includes(cue) || demoLeg.ruleId === cue.ruleId,
		);
		return leg ? estimateM(leg.segments[0].distanceM) : NaN;
	};
	const learner = {
		hiddenCueCount: 0,
		lockScale: 1 + random.getError(DRIVER_ERRORS.fullLockRad) / MAX_STEER_RAD,
		drawError: (cue) =>
			getCueErrorLimits(cue).reduce((sum, limit) => sum + random.getError(limit), 0),
		drawOverrunM: () => random.getError(DRIVER_ERRORS.stopM),
		estimateM,
		findStopDistanceM: (space, cue, pose, segment, error) => {
			const distanceM = getCueDistanceM(space, cue, pose, segment, error);
			if (Number.isNaN(distanceM)) return distanceM;
			const stopPose = advancePose(pose, segment.steerRad, distanceM, space.vehicle.wheelbaseM);
			if (!findGapSubject(space, cue, stopPose, Math.sign(segment.distanceM)).point) {
				(learner.hid ??= []).push("stop:" + cue.targetId);
				return NaN;
			}
			return distanceM;
		},
		findCueDistanceM: (space, cue, pose, segment, error) => {
			const direction = Math.sign(segment.distanceM);
			const getPoseAfter = (distanceM) =>
				advancePose(pose, segment.steerRad, distanceM, space.vehicle.wheelbaseM);
			const distanceM = getCueDistanceM(space, cue, pose, segment, error);
			const exactM = cue.sightLine && getCueDistanceM(space, cue, pose, segment);
			const isHidden = cue.sightLine
				? Number.isNaN(exactM) || !isCueVisible(space, cue, getPoseAfter(exactM), direction)
				: cue.cueType === "geometric";
			if (!isHidden) return distanceM;
			learner.hiddenCueCount += 1;
			(learner.hid ??= []).push(cue.featureId);
			// Its caption also states the angle.
			if (cue.cueType === "bearing")
				return getCueDistanceM(
					space,
					cue,
					pose,
					segment,
					random.getError(DRIVER_ERRORS.statedAngleRad),
				);
			if (
				cue.sightLine &&
				!Number.isNaN(exactM) &&
				canInferFeature(space, cue, getPoseAfter(exactM), direction)
			) {
				return getCueDistanceM(
					space,
					cue,
					pose,
					segment,
					error + random.getError(DRIVER_ERRORS.unmarkedRad),
				);
			}
			learner.hid.push("mem");
			return recallDistanceM(cue);
		},
	};
	return learner;
};
