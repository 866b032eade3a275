import { toWorldPoint } from "../geometry/frames";

/**
 * @typedef {object} TurnTiming The wheel change at the end of the step `stepIndex`.
 * @property {number} stepIndex
 * @property {number | null} deltaM Positive is late; null when the turn could not be timed.
 * @property {number | null} pathIndex Where the wheel changed.
 * @property {import("../layout").Pose} [cuePose] Where the cue came true on the learner's path.
 */

export const ON_TIME_LIMIT_M = 0.3;

export const TURN_TIMING_CAUSES = ["turnEarly", "turnLate"];

/** @returns {TurnTiming[]} One for each turn of `steps`. */
export const createTurnTimings = (steps, legs) =>
	steps
		.filter(({ isTurn }) => isTurn)
		.map((step) => {
			const leg = legs.find((candidate) => candidate.step === step);
			if (!leg?.isCompleted || !leg.timing)
				return { stepIndex: step.index, deltaM: null, pathIndex: null };
			return {
				stepIndex: step.index,
				deltaM: leg.timing.deltaM,
				pathIndex: leg.endIndex,
				cuePose: leg.timing.cuePose,
			};
		});

/** Returns `step` with its reference point at `cuePose`. On a line, the watched point moves along. */
export const moveStepEnd = (step, cuePose) => {
	if (!cuePose) return step;
	const { cue } = step;
	const featurePoint =
		cue.cueType === "edge" && cue.featurePoint
			? toWorldPoint(cuePose, cue.partPoint)
			: cue.featurePoint;
	return { ...step, triggerPose: cuePose, cue: { ...cue, featurePoint } };
};

/** Returns the timing of the turn that `diagnosis` calls early or late, or undefined. */
export const findBlamedTiming = ({ diagnosis, turnTimings }) =>
	turnTimings.find(
		({ stepIndex }) =>
			stepIndex === diagnosis.stepIndex && TURN_TIMING_CAUSES.includes(diagnosis.cause),
	);

/** Returns "missed", "early", "onTime" or "late" for a turn's `deltaM`. */
export const classifyDelta = (deltaM) => {
	if (deltaM === null) return "missed";
	if (Math.abs(deltaM) <= ON_TIME_LIMIT_M) return "onTime";
	return deltaM < 0 ? "early" : "late";
};

/**
 * Like classifyDelta, for one of the `turnTimings` of `attempt`. A blamed turn that is on time is
 * "slightlyEarly" or "slightlyLate", and a turn that is not known to be missed is "notTimed".
 */
export const classifyTiming = (attempt, timing) => {
	const { cause, stepIndex } = attempt.diagnosis;
	const deltaClass = classifyDelta(timing.deltaM);
	if (deltaClass === "missed")
		return cause === "turnMissed" && stepIndex === timing.stepIndex ? "missed" : "notTimed";
	if (deltaClass !== "onTime" || timing !== findBlamedTiming(attempt)) return deltaClass;
	return timing.deltaM < 0 ? "slightlyEarly" : "slightlyLate";
};
