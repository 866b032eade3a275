// Faults in which the gear or the side of the wheel did not fit the step.
import { measureStepProgress } from "../planner/stepProgress";
import { getControls, getLockFraction, getSamples, hasControls } from "./runs";
import { ON_TIME_LIMIT_M } from "./turnTimings";

/** From this far before the end of a step, a change of the controls is meant for the next one. */
const NEXT_STEP_RANGE_M = 1;
const MIN_WHEEL_ERROR_FRACTION = 0.01;

const createControlFault = (run, step) => {
	const { direction, steerSign } = getControls(step);
	const lockCause = run.steerSign === 0 ? "notSteered" : "turnWrongWay";
	const wheelCause = steerSign === 0 ? "notStraight" : lockCause;
	return {
		cause: run.direction === direction ? wheelCause : "wrongGear",
		stepIndex: step.index,
		severity: Infinity,
		startIndex: run.startIndex,
		endIndex: run.endIndex,
	};
};

/** Returns the step that `run` was meant to drive, or null when it backs out of `step`. */
const findIntendedStep = (run, step, nextStep, remainingM) => {
	if (nextStep && remainingM < NEXT_STEP_RANGE_M) {
		const { direction, steerSign } = getControls(nextStep);
		if (run.direction === direction || run.steerSign === steerSign) return nextStep;
	}
	return run.direction === getControls(step).direction ? step : null;
};

/** Lining up and making room are free, so all but the last of `runs` count only if they did harm. */
const findSetupFaults = ({ layout, trace }, steps, runs, hasLegs) => {
	const setupSteps = steps.slice(
		0,
		Math.max(
			0,
			steps.findIndex(({ isTurn }) => isTurn),
		) + 1,
	);
	let [step] = steps;
	return runs.flatMap((run, runIndex) => {
		const nextStep = steps[steps.indexOf(step) + 1];
		const isMovingOff = runIndex === 0 && layout.maneuver.hasApproach;
		const candidates = isMovingOff
			? [step]
			: [step, ...setupSteps.slice(steps.indexOf(step)), ...setupSteps];
		const drivenStep = candidates.find((candidate) => hasControls(run, candidate));
		if (drivenStep) {
			step = drivenStep;
			return [];
		}
		const { remainingM } = measureStepProgress(
			step,
			trace[run.startIndex],
			layout.vehicle.wheelbaseM,
		);
		// However short the first step is, the first run is meant for it. Only a straight can be left out.
		const beginsStep =
			runIndex === 0 &&
			(run.direction === getControls(step).direction || step.wheel !== "straight");
		const intendedStep = beginsStep
			? step
			: (findIntendedStep(run, step, nextStep, remainingM) ?? (runIndex === 0 && step));
		if (!intendedStep || hasControls(run, intendedStep)) return [];
		const isStepSkipped =
			isMovingOff && runs.every(({ direction }) => direction !== getControls(step).direction);
		const isFinal = !hasLegs && run === runs.at(-1);
		return { ...createControlFault(run, intendedStep), needsOutcome: !isFinal && !isStepSkipped };
	});
};

/** After the last turn, and in the other gear at any time, the learner may be making a correction. */
const findDepartureFault = ({ layout, plan, trace, timer }, leg, laterRuns) => {
	const { step, timing, isExcused } = leg;
	const [run] = laterRuns;
	if (!run || isExcused || step.wheel === "unwind") return [];
	const remainingM = timing
		? -timing.deltaM
		: measureStepProgress(step, trace[run.startIndex], layout.vehicle.wheelbaseM).remainingM;
	const intendedStep = findIntendedStep(run, step, plan.steps[step.index + 1], remainingM);
	if (!intendedStep) return [];
	const isStepDone =
		intendedStep === step
			? remainingM < NEXT_STEP_RANGE_M
			: timer.measureDeltaM(intendedStep, trace[run.startIndex]) >= -ON_TIME_LIMIT_M;
	const isShuffling = getSamples(trace, leg).some(
		({ distanceM }) => distanceM * step.distanceM < 0,
	);
	if (!step.isTurn && (isStepDone || isShuffling)) return [];
	const fault = createControlFault(run, intendedStep);
	return [
		{
			...fault,
			needsOutcome: !step.isTurn || (fault.cause === "wrongGear" && laterRuns.length > 1),
		},
	];
};

/** @returns {import("./faults").Fault[]} */
export const findControlFaults = (context, steps, { setupRuns, legs, laterRuns }) =>
	legs.length > 0
		? [
				...findSetupFaults(context, steps, setupRuns, legs[0].isCompleted || laterRuns.length > 0),
				...findDepartureFault(context, legs.at(-1), laterRuns),
			]
		: findSetupFaults(
				context,
				steps,
				steps.length > 0 ? [...setupRuns, ...laterRuns.slice(0, 1)] : [],
				false,
			);

/**
 * Returns the fault for which the Guided coach braked. `legFaults` tell whether it was an early turn.
 * @returns {import("./faults").Fault}
 */
export const createBrakeFault = ({ trace }, steps, legFaults, { stepIndex, ruleId, pathIndex }) => {
	const sample = trace[pathIndex];
	const run = {
		...getControls(sample),
		startIndex: Math.max(0, pathIndex - 1),
		endIndex: pathIndex,
	};
	// A recovery plan has other steps than the review shows.
	const step = steps.find(
		(candidate) => candidate.index === stepIndex && candidate.ruleId === ruleId,
	);
	const fault = { ...run, cause: "leftPlan", severity: Infinity };
	if (!step || pathIndex === 0) return fault;
	const earlyTurn = legFaults.find(
		(other) =>
			other.cause === "turnEarly" && other.stepIndex === stepIndex && other.endIndex < pathIndex,
	);
	if (earlyTurn) return { ...earlyTurn, severity: Infinity };
	if (!hasControls(run, step)) return createControlFault(run, step);
	// With the step's own controls in the trace, the brake came before the car had moved.
	if (Math.abs(getLockFraction(sample) - getLockFraction(step)) < MIN_WHEEL_ERROR_FRACTION)
		return fault;
	const cause = step.wheel === "straight" ? "notStraight" : "slowSteering";
	return step.wheel === "unwind" ? fault : { ...fault, cause, stepIndex };
};
