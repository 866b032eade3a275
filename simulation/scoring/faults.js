// A fault is one measured difference between the drive and the plan: { cause, stepIndex, amount,
// severity (1 is the limit of good driving), pathIndex (where it began), startPose, segments,
// laterSteps }. The last three are the counterfactual drive: the plan with this fault alone.
import { measureStepProgress } from "../planner/stepProgress";
import { toDegrees } from "../geometry/angles";
import { toWorldPoint } from "../geometry/frames";
import { advancePose } from "../kinematics";
import { MAX_STEER_RAD } from "../vehicle";
import { ON_TIME_LIMIT_M } from "./turnTimings";

const START_OFFSET_LIMIT_M = 0.25;
const START_ANGLE_LIMIT_DEG = 3;
const LOCK_SHORTFALL_LIMIT = 0.1;
const FULL_LOCK_SHARE = 0.97;

const getStepsAfter = ({ steps }, step) => steps.slice(step.index + 1);

const measureStartFaults = ({ layout, plan }, step, pose) => {
	const { triggerPose } = step;
	const { lateralM, headingErrorRad } = measureStepProgress(step, pose, layout.vehicle.wheelbaseM);
	const angleDeg = Math.abs(toDegrees(headingErrorRad));
	const shared = {
		stepIndex: 0,
		pathIndex: 0,
		segments: [],
		laterSteps: getStepsAfter(plan, step),
	};

	return [
		{
			...shared,
			cause: lateralM * layout.roadSign > 0 ? "startWide" : "startClose",
			amount: Math.abs(lateralM),
			severity: Math.abs(lateralM) / START_OFFSET_LIMIT_M,
			startPose: { ...triggerPose, ...toWorldPoint(triggerPose, { x: 0, y: lateralM }) },
		},
		{
			...shared,
			cause: "startSkewed",
			amount: angleDeg,
			severity: angleDeg / START_ANGLE_LIMIT_DEG,
			startPose: { ...triggerPose, headingRad: triggerPose.headingRad + headingErrorRad },
		},
	];
};

/**
 * Returns the part of `deltaM` that was not inherited from an earlier fault: a step is at fault
 * only as far as it both missed its reference point and had the wrong length.
 */
const getOwnErrorM = (deltaM, step, drivenLengthM) => {
	const lengthErrorM = drivenLengthM - Math.abs(step.distanceM);
	if (deltaM * lengthErrorM <= 0) return 0;
	return Math.sign(deltaM) * Math.min(Math.abs(deltaM), Math.abs(lengthErrorM));
};

const createTimingFault = ({ layout, plan }, step, { action, deltaM, errorM, pathIndex }) => ({
	cause: `${action}${errorM < 0 ? "Early" : "Late"}`,
	stepIndex: step.index,
	amount: Math.abs(deltaM),
	severity: Math.abs(errorM) / ON_TIME_LIMIT_M,
	pathIndex,
	startPose: advancePose(
		step.triggerPose,
		step.segments.at(-1).steerRad,
		Math.sign(step.distanceM) * errorM,
		layout.vehicle.wheelbaseM,
	),
	segments: [],
	laterSteps: getStepsAfter(plan, step),
});

/** Compares the steering over `run` with `step`, leaving out the `errorM` at the step's end. */
const createSteeringFault = ({ plan }, trace, step, run, errorM) => {
	const samples = trace.slice(run.startIndex + 1, run.endIndex + 1);
	const lengthScale = (run.lengthM - errorM) / run.lengthM;
	const lockShares = samples.map(({ steerRad }) => Math.abs(steerRad) / MAX_STEER_RAD);
	const meanLockShare =
		samples.reduce(
			(sum, { distanceM }, index) => sum + Math.abs(distanceM) * lockShares[index],
			0,
		) / run.lengthM;

	return {
		cause: lockShares.some((share) => share >= FULL_LOCK_SHARE) ? "slowSteering" : "partialLock",
		stepIndex: step.index - 1,
		amount: meanLockShare,
		severity: (1 - meanLockShare) / LOCK_SHORTFALL_LIMIT,
		pathIndex: run.startIndex,
		startPose: step.startPose,
		segments: samples.map(({ distanceM, steerRad }) => ({
			distanceM: distanceM * lengthScale,
			steerRad,
		})),
		laterSteps: getStepsAfter(plan, step),
	};
};

/** An unwind has no single turning point, so the learner's steering is replayed as a whole. */
const createUnwindFault = (trace, step, run) => {
	const samples = trace.slice(run.startIndex + 1);
	const reversalIndex = samples.findIndex(({ distanceM }) => distanceM * run.direction < 0);

	return {
		cause: "unevenUnwind",
		stepIndex: step.index - 1,
		amount: null,
		severity: 0.5,
		pathIndex: run.startIndex,
		startPose: step.startPose,
		segments: reversalIndex < 0 ? samples : samples.slice(0, reversalIndex),
		laterSteps: [],
	};
};

/** Returns the faults of the step that follows `turn`: its steering, and where it ended. */
const measureStepFaults = (lesson, trace, { nextStep: step, run }, nextTurn) => {
	if (step.wheel === "unwind") return [createUnwindFault(trace, step, run)];
	const closingRun = nextTurn?.step === step ? nextTurn.run : null;
	const endIndex = closingRun?.startIndex ?? run.endIndex;
	const drivenLengthM = trace
		.slice(run.startIndex + 1, endIndex + 1)
		.reduce((sum, { distanceM }) => sum + distanceM * run.direction, 0);
	const { wheelbaseM } = lesson.layout.vehicle;
	const deltaM = -measureStepProgress(step, trace[endIndex], wheelbaseM).remainingM;
	const errorM = getOwnErrorM(deltaM, step, drivenLengthM);
	const timingFault = createTimingFault(lesson, step, {
		action: closingRun ? "turn" : "stop",
		deltaM,
		errorM,
		// Overrunning the point can cause a contact on this step; stopping short is its effect.
		pathIndex: errorM > 0 ? run.startIndex : endIndex,
	});

	return step.wheel === "straight"
		? [timingFault]
		: [createSteeringFault(lesson, trace, step, run, errorM), timingFault];
};

/** Returns the faults of the entry in driving order. `turns` is the result of `matchTurns`. */
export const measureFaults = (lesson, trace, turns, contacts) =>
	turns.flatMap((turn, index) => {
		const { step, run, deltaM } = turn;
		const hasApproach = index === 0 && lesson.layout.maneuver.family !== "pullOut";
		const startPose = trace[run?.startIndex ?? contacts[0]?.pathIndex];
		const startFaults = hasApproach && startPose ? measureStartFaults(lesson, step, startPose) : [];
		if (!run) return startFaults;

		const stepFaults = measureStepFaults(lesson, trace, turn, turns[index + 1]);
		const previousTurn = turns[index - 1];
		if (previousTurn?.run && previousTurn.nextStep === step) return stepFaults;

		const pathIndex = deltaM > 0 ? 0 : run.startIndex;
		return [
			...startFaults,
			createTimingFault(lesson, step, { action: "turn", deltaM, errorM: deltaM, pathIndex }),
			...stepFaults,
		];
	});
