import { measureStepProgress } from "../coach/stepProgress";
import { findMinimum } from "../geometry/scalars";
import { sampleSegments } from "../kinematics";
import { MIN_ENGAGEMENT_M } from "../moves";
import { measureFaults } from "./faults";
import { roundToDigits } from "./rounding";
import { findMainContact, findSymptom } from "./symptoms";
import { ON_TIME_LIMIT_M } from "./turnTimings";

const ROAD_USER_TARGETS = ["pedestrian", "cyclist", "passingCar"];
const REPLAY_SPACING_M = 0.15;
/** A fault is the cause only if it reproduces at least this share of the symptom by itself. */
const MIN_EXPLAINED_SHARE = 0.3;
/** A smaller fault is within what a driver can see. */
const MIN_SEVERITY = 0.1;
const MAX_OVERRUN_DEVIATION_M = 2;

const createDiagnosis = ({ cause, stepIndex = null, amount = null }, outcome = null) => ({
	cause,
	stepIndex,
	amount: amount === null ? null : roundToDigits(amount, 2),
	outcome,
});

/** Replays the plan with one fault at a time, and returns the one that explains most. */
const findCausingFault = ({ layout, plan }, faults, symptom) => {
	const measureDrive = ({ startPose, segments }) =>
		symptom.measure(
			sampleSegments(startPose, segments, layout.vehicle.wheelbaseM, REPLAY_SPACING_M),
		);
	const idealValue = measureDrive(plan);

	return findMinimum(faults, (fault) => {
		const share = (measureDrive(fault) - idealValue) / (symptom.observed - idealValue);
		return share >= MIN_EXPLAINED_SHARE ? -share : Infinity;
	});
};

const findLargestFault = (faults) =>
	findMinimum(faults, ({ severity }) => (severity > 1 ? -severity : Infinity));

/** Returns the cause for the first turn that was never made, or null when all were made. */
const findMissedTurn = ({ layout }, trace, turns) => {
	const turnIndex = turns.findIndex(({ run }) => !run);
	if (turnIndex < 0) return null;
	const { step, isWrongWay } = turns[turnIndex];
	if (isWrongWay) return { cause: "turnWrongWay", stepIndex: step.index };

	const isBeyondTurn = (sample) => {
		const { remainingM, deviationM } = measureStepProgress(step, sample, layout.vehicle.wheelbaseM);
		return (
			sample.distanceM * step.distanceM > 0 &&
			remainingM < -ON_TIME_LIMIT_M &&
			deviationM < MAX_OVERRUN_DEVIATION_M
		);
	};
	const hasDrivenOn =
		turns.slice(turnIndex).some(({ run }) => run) ||
		trace.slice(turns[turnIndex - 1]?.run.startIndex).some(isBeyondTurn);
	return { cause: hasDrivenOn ? "turnMissed" : "unfinished", stepIndex: step.index };
};

/**
 * Returns the one main cause of a result: `{ cause, stepIndex, amount, outcome }`. `outcome` is what
 * the cause led to, and null when the replay does not show that it led to anything.
 */
export const diagnoseAttempt = (lesson, trace, turns, verdict) => {
	const contact = findMainContact(verdict.contacts);
	if (ROAD_USER_TARGETS.includes(contact?.target)) return createDiagnosis({ cause: "traffic" });

	const drivenM = trace.reduce((sum, { distanceM }) => sum + Math.abs(distanceM), 0);
	if (drivenM < MIN_ENGAGEMENT_M && !contact && !verdict.passed) {
		return createDiagnosis({ cause: "notDriven" });
	}

	const missedTurn = findMissedTurn(lesson, trace, turns);
	const isStoppedByContact = contact && missedTurn?.cause === "unfinished";
	if (missedTurn && !verdict.passed && !isStoppedByContact) return createDiagnosis(missedTurn);

	const symptom = findSymptom(lesson.layout, trace, verdict);
	const faults = measureFaults(lesson, trace, turns).filter(
		({ severity, pathIndex }) =>
			severity >= MIN_SEVERITY && pathIndex < (symptom?.pathIndex ?? Infinity),
	);
	if (symptom) {
		const causingFault = findCausingFault(lesson, faults, symptom);
		if (causingFault) return createDiagnosis(causingFault, symptom.outcome);
		return createDiagnosis({ cause: symptom.outcome });
	}
	if (verdict.passed) {
		// Where the last arc stopped says nothing once the car is parked within the limits.
		const entryFaults = faults.filter(({ cause }) => !cause.startsWith("stop"));
		const fault = findLargestFault(entryFaults);
		return fault ? createDiagnosis(fault, "passed") : createDiagnosis({ cause: "none" });
	}
	const fault = findLargestFault(faults);
	return fault ? createDiagnosis(fault, "extraMoves") : createDiagnosis({ cause: "extraMoves" });
};
