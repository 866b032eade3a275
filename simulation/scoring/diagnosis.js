import { measureStepProgress } from "../planner/stepProgress";
import { roundToDigits } from "../geometry/scalars";
import { CRITERIA } from "../rules/criteria";
import { MIN_ENGAGEMENT_M } from "../rules/moves";
import { findMinimum } from "../search";
import { findCausingFault } from "./counterfactual";
import { measureFaults } from "./faults";
import { findSymptoms } from "./symptoms";
import { getTimingVerdict, ON_TIME_LIMIT_M } from "./turnTimings";

const ROAD_USER_TARGETS = ["pedestrian", "cyclist", "passingCar"];
const MAX_OVERRUN_DEVIATION_M = 2;
/** The Guided coach brakes before a fault has grown to the usual limit. */
const MIN_RECOVERY_SEVERITY = 0.3;

const createDiagnosis = ({ cause, stepIndex = null, amount = null }, outcome = null) => ({
	cause,
	stepIndex,
	amount: amount === null ? null : roundToDigits(amount, 2),
	outcome,
});

const findLargestFault = (faults, minSeverity = 1) =>
	findMinimum(faults, ({ severity }) => (severity > minSeverity ? -severity : Infinity));

/** Returns what is still worth improving after a pass without contact. */
const diagnosePass = (turns, faults, missedTurn, hasRecovered) => {
	const wrongWayTurn = hasRecovered && turns.find(({ isWrongWay }) => isWrongWay);
	// Where an arc ended says nothing once the car is parked within the limits.
	const entryFaults = faults.filter(({ cause }) => !cause.startsWith("stop"));
	const fault =
		(wrongWayTurn && { cause: "turnWrongWay", stepIndex: wrongWayTurn.step.index }) ||
		(missedTurn?.cause === "turnMissed" && missedTurn) ||
		findLargestFault(entryFaults, hasRecovered ? MIN_RECOVERY_SEVERITY : 1);

	if (fault) return createDiagnosis(fault, "passed");
	return createDiagnosis({ cause: hasRecovered ? "leftPlan" : "none" });
};

/** Returns the cause for the first turn that was never made, or null when it is not to blame. */
const findMissedTurn = ({ layout }, trace, turns) => {
	const turnIndex = turns.findIndex(({ run }) => !run);
	if (turnIndex < 0) return null;
	const { step, isWrongWay } = turns[turnIndex];
	if (isWrongWay) return { cause: "turnWrongWay", stepIndex: step.index };
	// An earlier fault can use up the whole step, which leaves no room for the turn.
	const nextTurn = turns[turnIndex + 1];
	if (nextTurn?.run && getTimingVerdict(nextTurn.deltaM) !== "early") return null;

	const isPassingTurn = (sample) => {
		const { remainingM, deviationM } = measureStepProgress(step, sample, layout.vehicle.wheelbaseM);
		return (
			sample.distanceM * step.distanceM > 0 &&
			remainingM < -ON_TIME_LIMIT_M &&
			remainingM > -2 * ON_TIME_LIMIT_M &&
			deviationM < MAX_OVERRUN_DEVIATION_M
		);
	};
	const hasPassedTurn =
		turns.slice(turnIndex).some(({ run }) => run) ||
		trace.slice(turns[turnIndex - 1]?.run.startIndex).some(isPassingTurn);
	return { cause: hasPassedTurn ? "turnMissed" : "unfinished", stepIndex: step.index };
};

/**
 * Returns the one main cause of a result: `{ cause, stepIndex, amount, outcome }`. `outcome` is what
 * the cause led to, and null when the replay does not show that it led to anything.
 */
export const diagnoseAttempt = (lesson, trace, turns, score) => {
	const collision = score.contacts.find(({ isCollision }) => isCollision);
	if (ROAD_USER_TARGETS.includes(collision?.target)) return createDiagnosis({ cause: "traffic" });
	const hasContact = score.contacts.some(({ target }) => target !== "bounds");

	const drivenM = trace.reduce((sum, { distanceM }) => sum + Math.abs(distanceM), 0);
	if (drivenM < MIN_ENGAGEMENT_M && !hasContact && !score.passed) {
		return createDiagnosis({ cause: "notDriven" });
	}

	const failedChecks = score.checks.filter(({ passed }) => !passed);
	const getCause = (check) => CRITERIA[check.id].getCause(check, lesson.layout);
	const rootCheck = failedChecks.find(({ id }) => CRITERIA[id].isRootCause);
	if (rootCheck) return createDiagnosis({ cause: getCause(rootCheck) });

	const missedTurn = findMissedTurn(lesson, trace, turns);
	const isStoppedByContact = hasContact && missedTurn?.cause === "unfinished";
	if (missedTurn && !score.passed && !isStoppedByContact) return createDiagnosis(missedTurn);

	const faults = measureFaults(lesson, trace, turns, score.contacts);
	const symptoms = findSymptoms(lesson.layout, trace, score);
	for (const symptom of symptoms) {
		const causingFault = findCausingFault(lesson, faults, symptom);
		if (causingFault) return createDiagnosis(causingFault, symptom.outcome);
	}
	if (symptoms.length > 0) return createDiagnosis({ cause: symptoms.at(-1).outcome });

	if (score.passed) return diagnosePass(turns, faults, missedTurn, score.hasRecovered);
	const cause = getCause(failedChecks[0]);
	const fault = cause === "extraMoves" && findLargestFault(faults);
	return fault ? createDiagnosis(fault, cause) : createDiagnosis({ cause });
};
