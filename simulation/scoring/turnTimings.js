import { measureStepProgress } from "../planner/stepProgress";
import { roundToDigits } from "../geometry/scalars";
import { MAX_STEER_RAD } from "../vehicle";

export const ON_TIME_LIMIT_M = 0.3;
export const TURN_TIMING_CAUSES = ["turnEarly", "turnLate"];

/** The wheel counts as turned beyond this share of full lock. */
const TURNED_LOCK_SHARE = 0.4;
/** A wheel change further than this from a reference point does not belong to it. */
const MAX_MATCH_DISTANCE_M = 2.5;
const MIN_RUN_LENGTH_M = 0.15;

/** Returns "missed", "early", "onTime" or "late" for a turn's `deltaM`. */
export const getTimingVerdict = (deltaM) => {
	if (deltaM === null) return "missed";
	if (Math.abs(deltaM) <= ON_TIME_LIMIT_M) return "onTime";
	return deltaM < 0 ? "early" : "late";
};

/** Returns the 1-based number of the turn that ends step `stepIndex`, or of the last one before. */
export const getTurnNumber = ({ steps }, stepIndex) =>
	steps.filter(({ isTurn, index }) => isTurn && index <= stepIndex).length;

const getSteerSign = (steerRad) =>
	Math.abs(steerRad) > TURNED_LOCK_SHARE * MAX_STEER_RAD ? Math.sign(steerRad) : 0;

/** Splits `trace` wherever the direction changes, or the wheel between left, straight and right. */
const splitIntoRuns = (trace) => {
	const runs = [];
	for (let index = 1; index < trace.length; index++) {
		const { distanceM, steerRad } = trace[index];
		const direction = Math.sign(distanceM);
		const steerSign = getSteerSign(steerRad);
		if (runs.at(-1)?.direction !== direction || runs.at(-1).steerSign !== steerSign) {
			runs.push({ direction, steerSign, startIndex: index - 1, lengthM: 0 });
		}
		runs.at(-1).endIndex = index;
		runs.at(-1).lengthM += Math.abs(distanceM);
	}
	return runs;
};

const hasControls = (run, step, steerSign = getSteerSign(step.steerRad)) =>
	run.direction === Math.sign(step.distanceM) && run.steerSign === steerSign;

/** Returns the run that followed an overrun of `step` which the Guided coach had to stop. */
const findRunAfterOverrun = (runs, step, firstRecovery) => {
	if (firstRecovery?.stepIndex !== step.index + 1) return undefined;
	const index = runs.findIndex(({ endIndex }) => endIndex >= firstRecovery.pathIndex);
	return hasControls(runs[index], step) ? runs[index + 1] : undefined;
};

/** After a recovery the learner turns where the new plan says, so the old points no longer apply. */
const isSuperseded = ({ step, run }, firstRecovery) =>
	firstRecovery !== null &&
	step.index >= firstRecovery.stepIndex &&
	(!run || run.startIndex >= firstRecovery.pathIndex);

/**
 * Finds the learner's first try at each timed turn from `firstStepIndex` on. Returns
 * `{ step, nextStep, run, deltaM, isWrongWay }` for each, where `run` is the stretch of `trace`
 * that follows the wheel change; `run` and `deltaM` are null for a turn that was never made.
 */
export const matchTurns = ({ layout, plan }, trace, firstStepIndex, firstRecovery) => {
	const turns = plan.steps
		.slice(firstStepIndex, -1)
		.filter(({ isTurn }) => isTurn)
		.map((step) => ({ step, nextStep: plan.steps[step.index + 1] }));
	const allRuns = splitIntoRuns(trace);
	let runs = allRuns;

	const measureRunStart = (step, run) =>
		measureStepProgress(step, trace[run.startIndex], layout.vehicle.wheelbaseM);

	const isMatch = ({ step, nextStep }, run, steerSign) => {
		if (!hasControls(run, nextStep, steerSign)) return false;
		const isCutShort = [trace.length - 1, firstRecovery?.pathIndex].includes(run.endIndex);
		const minLengthM = Math.min(MIN_RUN_LENGTH_M, Math.abs(nextStep.distanceM) / 2);
		if (run.lengthM < minLengthM && !isCutShort) return false;
		const { remainingM, deviationM } = measureRunStart(step, run);
		return Math.max(Math.abs(remainingM), deviationM) <= MAX_MATCH_DISTANCE_M;
	};

	const matchTurn = (turn, turnIndex) => {
		const { step, nextStep } = turn;
		const nextTurn = turnIndex > 0 && turns[turnIndex + 1];
		const runAfterOverrun = findRunAfterOverrun(allRuns, step, firstRecovery);
		const isOwnRun = (run) => run === runAfterOverrun || isMatch(turn, run);
		const runIndex = runs.findIndex((run) => isOwnRun(run) || (nextTurn && isMatch(nextTurn, run)));
		const earlierRuns = runIndex < 0 ? runs : runs.slice(0, runIndex);
		const oppositeSign = -getSteerSign(nextStep.steerRad);
		const isWrongWay =
			oppositeSign !== 0 &&
			oppositeSign !== getSteerSign(step.steerRad) &&
			earlierRuns.some((run) => isMatch(turn, run, oppositeSign));
		const createMatch = (run) => ({
			...turn,
			run,
			isWrongWay,
			deltaM: run && roundToDigits(-measureRunStart(step, run).remainingM, 2),
		});

		if (runIndex < 0) return createMatch(null);
		const run = runs[runIndex];
		if (isOwnRun(run)) {
			runs = runs.slice(runIndex + 1);
			return createMatch(run);
		}
		// The next turn came first. The straight between them counts if it was brief or was overrun.
		const arcEndIndex = earlierRuns[0]?.startIndex ?? run.startIndex;
		const match = createMatch({ ...run, startIndex: arcEndIndex, endIndex: run.startIndex });
		const isMade =
			getTimingVerdict(match.deltaM) === "late" ||
			earlierRuns.some((earlierRun) => hasControls(earlierRun, nextStep));
		return isMade && nextStep.wheel === "straight" ? match : createMatch(null);
	};

	return turns.map(matchTurn).filter((turn) => !isSuperseded(turn, firstRecovery));
};
