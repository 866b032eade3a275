import { normalizeAngle, toRadians } from "../geometry/angles";
import { getControls, hasControls } from "./runs";
import { ON_TIME_LIMIT_M } from "./turnTimings";

/**
 * @typedef {object} DrivenLeg The stretch of the trace that drove one step. It can be empty.
 * @property {import("../planner/steps").Step} step
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {import("./stepTimer").Timing | null} timing
 * @property {boolean} isExcused It ended by a taught rule that the plan lacks, and has no timing.
 * @property {boolean} isCompleted The next step followed.
 *
 * @typedef {object} Match
 * @property {import("./runs").Run[]} setupRuns Before the first turn, where any driving is allowed.
 * @property {boolean} [hasApproach] The first of `legs` ends the approach.
 * @property {DrivenLeg[]} legs From the step of the first turn on, without gaps.
 * @property {import("./runs").Run[]} laterRuns After the drive has left the order of the steps.
 */

/** Lining up stays within this angle, half of the first arc's, and this side distance. */
const MAX_SETUP_ANGLE_RAD = toRadians(20);
const MAX_SETUP_OFFSET_M = 1.2;

/** Returns the index of the steered run with which the car left the approach, or -1. */
const findApproachEnd = (trace, runs, turnStep, arcStep) => {
	const maxAngleRad = Math.min(MAX_SETUP_ANGLE_RAD, Math.abs(arcStep.triggerPose.headingRad) / 2);
	const getAngleRad = (index) => Math.abs(normalizeAngle(trace[index].headingRad));
	const exitIndex = runs.findIndex(
		({ endIndex }) =>
			getAngleRad(endIndex) > maxAngleRad ||
			Math.abs(trace[endIndex].y - turnStep.triggerPose.y) > MAX_SETUP_OFFSET_M,
	);
	let index = exitIndex < 0 ? runs.length - 1 : exitIndex;
	while (index > 0 && getAngleRad(runs[index].startIndex) > maxAngleRad / 2) index--;
	if (runs[index]?.steerSign) return index;
	if (exitIndex < 0) return -1;
	// The car left on a straight: after a very short turn, or because it drifted.
	return runs[index - 1]?.steerSign ? index - 1 : exitIndex + 1;
};

/** Returns the index of the first run that is no part of making room, or -1. */
const findShuffleEnd = (runs, setupSteps, nextStep) =>
	runs.findIndex(
		(run, index) =>
			!setupSteps.some((step) => hasControls(run, step)) &&
			run.direction === getControls(nextStep).direction &&
			(hasControls(runs[index - 1], setupSteps.at(-1)) ||
				(setupSteps.length === 1 && run.steerSign !== 0 && hasControls(run, nextStep))),
	);

/** On an unwind the wheel passes from its lock to straight, so the step lasts until the gear changes. */
const countUnwindRuns = (step, runs) => {
	if (step.wheel !== "unwind") return 0;
	const index = runs.findIndex(({ direction }) => direction !== getControls(step).direction);
	return index < 0 ? runs.length : index;
};

/**
 * True when the learner rightly kept the lock beyond the cue of `step`: the next arc has the same
 * lock, and the straight before it has no length on their path.
 */
const isArcContinued = ({ timer }, [step, nextStep, secondStep], timing, runs) => {
	if (!step.isTurn || !(timing?.deltaM > ON_TIME_LIMIT_M) || timing.cueIndex === null) return false;
	if (step.wheel === "straight" || hasControls(runs[1], step)) return false;
	if (hasControls(getControls(step), nextStep)) return true;
	return (
		nextStep.isTurn &&
		hasControls(getControls(step), secondStep) &&
		(timer.measureDeltaM(nextStep, timing.cuePose) >= -ON_TIME_LIMIT_M ||
			timer.isStopDue(nextStep, timing.cuePose))
	);
};

/** Returns how many of `runs` begin `nextStep`, or null when it does not follow. */
const countNextRuns = ({ timer }, step, nextStep, [run, secondRun]) => {
	if (hasControls(run, nextStep)) return 1;
	if (!step.isTurn || step.wheel === "straight" || nextStep.gear !== step.gear) return null;
	// From one lock to the other, the wheel passes through straight.
	if (nextStep.wheel === "straight")
		return run?.direction === getControls(step).direction ? 0 : null;
	const isChangingLock =
		hasControls(run, { ...step, steerRad: 0 }) && hasControls(secondRun, nextStep);
	return isChangingLock && !timer.hasOmittedRule(step, nextStep) ? 2 : null;
};

/** A step ends early for its own stop rule, or goes on because the next one's forbids the turn. */
const isEndedByStop = ({ trace, timer }, { step, endIndex, timing }, nextStep) =>
	timing?.deltaM > 0
		? Boolean(nextStep) && step.isTurn && timer.isStopDue(nextStep, timing.cuePose)
		: timing?.deltaM < 0 && timer.isStopDue(step, trace[endIndex]);

/** Returns the legs of `steps`, of which the first drove `range`, and takes their runs from `runs`. */
const followSteps = (context, steps, range, runs) => {
	const { trace, timer } = context;
	const [step, nextStep] = steps;
	const takeRuns = (count, { endIndex }) => runs.splice(0, count).at(-1)?.endIndex ?? endIndex;
	const createLeg = (endIndex) => {
		const { startIndex } = range;
		const timing = timer.timeStep(step, trace, { startIndex, endIndex });
		return { step, startIndex, endIndex, timing, isExcused: false, isCompleted: false };
	};
	let leg = createLeg(takeRuns(countUnwindRuns(step, runs), range));
	if (isArcContinued(context, steps, leg.timing, runs)) {
		runs.unshift({ ...getControls(step), startIndex: leg.timing.cueIndex, endIndex: leg.endIndex });
		leg = createLeg(leg.timing.cueIndex);
	}

	const runCount = countNextRuns(context, step, nextStep, runs);
	const isOnTime =
		step.isTurn && runCount !== null && Math.abs(leg.timing?.deltaM) <= ON_TIME_LIMIT_M;
	if (!isOnTime && isEndedByStop(context, leg, nextStep))
		return [{ ...leg, timing: null, isExcused: true }];
	if (runCount === null) {
		const isOmittedRule =
			step.isTurn &&
			timer.hasOmittedRule(step, nextStep) &&
			hasControls(runs[0], { ...step, steerRad: 0 });
		return [isOmittedRule ? { ...leg, timing: null, isExcused: true } : leg];
	}
	const nextRange = { startIndex: leg.endIndex, endIndex: takeRuns(runCount, leg) };
	return [{ ...leg, isCompleted: true }, ...followSteps(context, steps.slice(1), nextRange, runs)];
};

/**
 * Follows the learner's first try at `steps` through `runs`, for as long as it keeps their order.
 * Taught fixes and extra shuffles end up in `laterRuns`.
 * @returns {Match}
 */
export const matchDrive = (context, steps, runs) => {
	const { layout, plan, trace } = context;
	if (steps.length === 0) return { setupRuns: [], legs: [], laterRuns: runs };
	const turnIndex = Math.max(
		0,
		steps.findIndex(({ isTurn }) => isTurn),
	);
	const [turnStep, nextStep = turnStep] = steps.slice(turnIndex);
	const hasApproach =
		layout.maneuver.hasApproach && turnStep === plan.steps.find(({ isTurn }) => isTurn);
	const runIndex = hasApproach
		? findApproachEnd(trace, runs, turnStep, nextStep)
		: findShuffleEnd(runs, steps.slice(0, turnIndex + 1), nextStep);
	const setupRuns = runIndex < 0 ? runs : runs.slice(0, runIndex);
	const laterRuns = runs.slice(setupRuns.length);
	const lastRun = setupRuns.at(-1);
	const endIndex = lastRun?.endIndex ?? 0;
	const hasBegun = hasControls(lastRun, turnStep);
	if (!hasBegun && !hasControls(laterRuns[0], nextStep)) return { setupRuns, legs: [], laterRuns };

	const range = hasBegun ? lastRun : { startIndex: endIndex, endIndex };
	const legs = followSteps(context, steps.slice(turnIndex), range, laterRuns);
	return { setupRuns, legs, laterRuns, hasApproach };
};
