import { normalizeAngle, toDegrees, toRadians } from "../geometry/angles";
import { toWorldPoint } from "../geometry/frames";
import { sampleSegments } from "../kinematics";
import { measureStepProgress } from "../planner/stepProgress";
import { findMinimum } from "../search";
import { getControls, getLengthM, getLockFraction, getSamples, hasControls } from "./runs";
import { ON_TIME_LIMIT_M } from "./turnTimings";

/**
 * @typedef {object} Fault One measured difference between the drive and the routine.
 * @property {string} cause
 * @property {number} [stepIndex]
 * @property {number} [amount]
 * @property {number} severity 1 is the limit of good driving.
 * @property {boolean} [needsOutcome] It can be a valid choice, so it counts only if it did harm.
 * @property {boolean} [isInherited] The step's length does not account for it; its cue had moved.
 * @property {number} startIndex With `endIndex`, the stretch of the trace that was wrong in itself.
 * @property {number} endIndex
 * @property {{ leg, startPose?, segments?, deltaM?, correctsAllTurns? }} [correction] The changes
 *   to a DrivenLeg that remove the fault.
 */

const START_OFFSET_LIMIT_M = 0.25;
const START_ANGLE_LIMIT_DEG = 3;
const LOCK_SHORTFALL_LIMIT = 0.1;
const FULL_LOCK_FRACTION = 0.97;
const UNWIND_ERROR_LIMIT_RAD = toRadians(10);
/** A shorter leg says little about how the wheel was held. */
const MIN_STEERING_LENGTH_M = 0.5;

const getMean = (samples, getValue) =>
	samples.reduce((sum, sample) => sum + Math.abs(sample.distanceM) * getValue(sample), 0) /
	getLengthM(samples);

/** A seeded start is itself a little off, so only what exceeds the limits counts. */
const measureStartFaults = ({ layout, trace }, leg) => {
	const { step, endIndex } = leg;
	const pose = trace[endIndex];
	const { lateralM } = measureStepProgress(step, pose, layout.vehicle.wheelbaseM);
	const createFault = (cause, amount, limit, poseChanges) => ({
		cause,
		amount,
		severity: amount / limit,
		startIndex: endIndex,
		endIndex,
		correction: { leg, startPose: { ...pose, ...poseChanges }, segments: [] },
	});

	return [
		createFault(
			"startSkewed",
			Math.abs(toDegrees(normalizeAngle(pose.headingRad))),
			START_ANGLE_LIMIT_DEG,
			{ headingRad: 0 },
		),
		createFault(
			lateralM * layout.roadSign > 0 ? "startWide" : "startClose",
			Math.abs(lateralM),
			START_OFFSET_LIMIT_M,
			toWorldPoint(pose, { x: 0, y: -lateralM }),
		),
	].filter(({ severity }) => severity > 1);
};

/** On an unwind the right steering depends only on the car's heading. */
const measureUnwindFault = ({ layout, trace }, leg, samples) => {
	const { startPose, triggerPose, segments } = leg.step;
	const { wheelbaseM } = layout.vehicle;
	const poses = sampleSegments(startPose, segments, wheelbaseM, getLengthM(segments));
	const getErrorRad = ({ headingRad, steerRad }) => {
		const index = findMinimum(segments.keys(), (key) =>
			Math.abs(poses[key].headingRad - headingRad),
		);
		return Math.abs(steerRad - segments[index].steerRad);
	};
	const lengthScale =
		normalizeAngle(trace[leg.startIndex].headingRad - triggerPose.headingRad) /
		(startPose.headingRad - triggerPose.headingRad);
	const scaleSegment = (segment) => ({ ...segment, distanceM: segment.distanceM * lengthScale });

	return {
		cause: "unevenUnwind",
		severity: getMean(samples, getErrorRad) / UNWIND_ERROR_LIMIT_RAD,
		needsOutcome: true,
		correction: { leg, segments: segments.map(scaleSegment) },
	};
};

const measureLockFault = (_, leg, samples) => {
	const { wheel, steerRad } = leg.step;
	const reversalIndex = samples.findIndex(({ distanceM }) => distanceM * samples[0].distanceM < 0);
	const maxFraction = Math.max(
		...samples.slice(0, reversalIndex < 0 ? Infinity : reversalIndex).map(getLockFraction),
	);
	const lockCause = maxFraction < FULL_LOCK_FRACTION ? "partialLock" : "slowSteering";
	// A short straight within the last arc is the taught fix for a corner that would not clear.
	const isOwnSample = (sample) => hasControls(getControls(leg.step), sample);
	const lockIndex = leg.step.isTurn ? Infinity : samples.findIndex(isOwnSample);
	const arcSamples = samples.filter((sample, index) => index < lockIndex || isOwnSample(sample));
	const errorFraction = Math.abs(getLockFraction(leg.step) - getMean(arcSamples, getLockFraction));

	return {
		cause: wheel === "straight" ? "notStraight" : lockCause,
		amount: maxFraction,
		severity: errorFraction / LOCK_SHORTFALL_LIMIT,
		needsOutcome: wheel === "straight",
		correction: { leg, segments: samples.map(({ distanceM }) => ({ distanceM, steerRad })) },
	};
};

const measureSteeringFault = (context, leg) => {
	const samples = getSamples(context.trace, leg);
	if (getLengthM(samples) < MIN_STEERING_LENGTH_M) return [];
	const measureFault = leg.step.wheel === "unwind" ? measureUnwindFault : measureLockFault;
	const { step, startIndex } = leg;
	return {
		...measureFault(context, leg, samples),
		stepIndex: step.index,
		startIndex,
		endIndex: startIndex,
	};
};

const getTimingCause = ({ step, timing, isCompleted }) => {
	const isLate = timing.deltaM > 0;
	if (!step.isTurn) return isLate ? "stopLate" : "stopEarly";
	if (isCompleted) return isLate ? "turnLate" : "turnEarly";
	return timing.deltaM > ON_TIME_LIMIT_M && timing.cueIndex !== null ? "turnMissed" : null;
};

const measureTimingFault = ({ trace }, leg) => {
	const { step, timing, endIndex } = leg;
	const cause = timing && getTimingCause(leg);
	if (!cause) return [];
	const lengthErrorM = getLengthM(getSamples(trace, leg)) - Math.abs(step.distanceM);
	return {
		cause,
		stepIndex: step.index,
		amount: Math.abs(timing.deltaM),
		severity: Math.abs(timing.deltaM) / ON_TIME_LIMIT_M,
		needsOutcome: !step.isTurn,
		isInherited: Math.sign(timing.deltaM) * lengthErrorM < ON_TIME_LIMIT_M,
		startIndex: timing.cueIndex ?? endIndex,
		endIndex,
		...(cause !== "turnMissed" && { correction: { leg, deltaM: 0 } }),
	};
};

/**
 * Returns how each leg of `match` differed from its step, in driving order.
 * @returns {Fault[]}
 */
export const measureLegFaults = (context, { legs, hasApproach }) =>
	legs.flatMap((leg, index) => {
		if (index > 0 || !hasApproach)
			return [measureSteeringFault(context, leg), measureTimingFault(context, leg)].flat();
		return [
			leg.isCompleted ? measureStartFaults(context, leg) : [],
			measureTimingFault(context, leg),
		].flat();
	});
