import { toDegrees } from "../geometry/angles";
import { roundToDigits } from "../geometry/scalars";
import { countMoves } from "../rules/moves";
import { findMinimum } from "../search";
import { diagnoseAttempt } from "./diagnosis";
import { checkFinalPose, getMaxMoves } from "../rules/passChecks";
import { matchTurns, ON_TIME_LIMIT_M, TURN_TIMING_CAUSES } from "./turnTimings";

/** These go wrong on the approach, which a plain retry repeats. */
const START_CAUSES = ["startWide", "startClose", "startSkewed"];

const toPathPoint = ({ timeS, x, y, headingRad }) => ({
	t: roundToDigits(timeS, 2),
	x: roundToDigits(x, 3),
	y: roundToDigits(y, 3),
	headingDeg: roundToDigits(toDegrees(headingRad), 2),
});

/** Returns the timing of the turn that `diagnosis` blames, else of the worst one, or null. */
export const findMistimedTurn = ({ diagnosis, turnTimings }) =>
	TURN_TIMING_CAUSES.includes(diagnosis.cause)
		? turnTimings.find(({ stepIndex }) => stepIndex === diagnosis.stepIndex)
		: findMinimum(turnTimings, ({ deltaM }) =>
				Math.abs(deltaM) > ON_TIME_LIMIT_M ? -Math.abs(deltaM) : Infinity,
			);

const findResumePoint = (diagnosis, turnTimings) => {
	const faultStepIndex = START_CAUSES.includes(diagnosis.cause) ? null : diagnosis.stepIndex;
	const stepIndex = faultStepIndex ?? findMistimedTurn({ diagnosis, turnTimings })?.stepIndex;
	return stepIndex === undefined ? null : { stepIndex };
};

/** Lining up, which is everything before the car first turns, takes no moves. */
const countDrivenMoves = (maneuver, segments) => {
	const turnIndex = segments.findIndex(({ distanceM, steerRad }) => distanceM * steerRad !== 0);
	return turnIndex < 0 ? 0 : countMoves(maneuver, segments.slice(turnIndex));
};

/** Returns the result record of the drive in `trace`, which began at `start`. */
export const scoreAttempt = ({
	lesson,
	level,
	start,
	trace,
	contacts,
	firstRecovery,
	isPractice,
}) => {
	const { scenario, car, seat, layout, plan } = lesson;
	const { failedChecks, ...metrics } = checkFinalPose(layout, trace.at(-1));
	const moves = countDrivenMoves(layout.maneuver, [...start.skippedSegments, ...trace]);
	const maxMoves = getMaxMoves(layout, plan.moveCount);
	const collided = contacts.some(({ isCollision }) => isCollision);
	if (maxMoves !== null && moves > maxMoves) failedChecks.push("moves");
	if (collided) failedChecks.push("collision");

	const verdict = { ...metrics, failedChecks, contacts, passed: failedChecks.length === 0 };
	const turns = matchTurns(lesson, trace, start.stepIndex, firstRecovery);
	const turnTimings = turns.map(({ step, run, deltaM }) => ({
		stepIndex: step.index,
		deltaM,
		pathIndex: run?.startIndex ?? null,
	}));
	const diagnosis = diagnoseAttempt(lesson, trace, turns, {
		...verdict,
		hasRecovered: firstRecovery !== null,
	});

	return {
		...verdict,
		scenario,
		level,
		carId: car.id,
		durationS: roundToDigits(trace.at(-1).timeS, 1),
		moves,
		idealMoves: plan.moveCount,
		maxMoves,
		collided,
		isPractice,
		turnTimings,
		path: trace.map(toPathPoint),
		car,
		seat,
		layout,
		plan: { startPose: plan.startPose, segments: plan.segments, steps: plan.steps },
		diagnosis,
		resumePoint: findResumePoint(diagnosis, turnTimings),
	};
};
