import { clamp, roundToDigits } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { createCueMeter, isObservedStep } from "../planner/cueMeter";
import { getControls, getLengthM, getSamples, hasControls } from "./runs";
import { ON_TIME_LIMIT_M } from "./turnTimings";

/**
 * @typedef {object} Timing Where a stretch of the trace ended, against the cue of its step.
 * @property {number} deltaM Positive is late.
 * @property {number | null} cueIndex The last sample that was not late; null if all were.
 * @property {import("../layout").Pose} cuePose
 */

/** Beyond this, a line that the car hardly approaches gives a distance that means nothing. */
const MAX_EDGE_DELTA_M = 8;
/** A driver who stops this far before a stop rule applies has stopped for it. */
const STOP_ANTICIPATION_M = 0.1;

const getMedianSteerRad = (samples, step) => {
	const ownSamples = samples
		.filter((sample) => hasControls(getControls(step), sample))
		.sort((first, second) => first.steerRad - second.steerRad);
	let remainingM = getLengthM(ownSamples) / 2;
	return (ownSamples.find(({ distanceM }) => (remainingM -= Math.abs(distanceM)) <= 0) ?? step)
		.steerRad;
};

export const createStepTimer = (layout) => {
	const meter = createCueMeter(layout);

	/**
	 * Returns how far `pose` is beyond the end of `step`. The coach and the Cues flash follow the ideal
	 * path, which can turn a little before or after the cue, so all between those two points gives 0.
	 */
	const measureDeltaM = (step, pose, steerRad) => {
		const cueDeltaM = -meter.getDistanceToCueM(step, pose, steerRad);
		const idealDeltaM = -meter.getDistanceToIdealTurnM(step, pose, steerRad);
		return clamp(0, Math.min(cueDeltaM, idealDeltaM), Math.max(cueDeltaM, idealDeltaM));
	};

	const isStopDue = (step, pose) => meter.getDistanceToStopM(step, pose) <= STOP_ANTICIPATION_M;

	/** A cue that never comes true is replaced by its position on the plan, which is no ground for blame. */
	const getMaxDeltaM = (step, pose, steerRad) => {
		if (isObservedStep(step) && !meter.isCueReachable(step, pose, steerRad)) return ON_TIME_LIMIT_M;
		return step.cue.cueType === "edge" ? MAX_EDGE_DELTA_M : Infinity;
	};

	/** @returns {Timing | null} Null for a step that ends on a judged gap, or far from its cue's path. */
	const timeStep = (step, trace, { startIndex, endIndex }) => {
		if (!step.isTurn && !isObservedStep(step)) return null;
		const direction = Math.sign(step.distanceM);
		const steerRad = getMedianSteerRad(getSamples(trace, { startIndex, endIndex }), step);
		const measureSample = (index) => measureDeltaM(step, trace[index], steerRad);
		// A late turn is measured along the path, from its first late sample.
		let index = endIndex;
		while (index > startIndex && measureSample(index - 1) > 0 && measureSample(index) > 0) index--;
		const sampleDeltaM = measureSample(index);
		if (Math.abs(sampleDeltaM) > getMaxDeltaM(step, trace[index], steerRad)) return null;
		const deltaM = getSamples(trace, { startIndex: index, endIndex }).reduce(
			(sumM, { distanceM }) => sumM + direction * distanceM,
			sampleDeltaM,
		);
		const cueIndex = sampleDeltaM > 0 ? index - 1 : index;
		const cueM = direction * meter.getDistanceToCueM(step, trace[index], steerRad);
		return {
			deltaM: roundToDigits(deltaM, 2),
			cueIndex: cueIndex < startIndex ? null : cueIndex,
			cuePose: advancePose(trace[index], steerRad, cueM, layout.vehicle.wheelbaseM),
		};
	};

	return { ...meter, measureDeltaM, isStopDue, timeStep };
};
