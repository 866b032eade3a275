import { roundToDigits } from "../geometry/scalars";
import { CRITERIA } from "../rules/criteria";
import { MIN_ENGAGEMENT_M } from "../rules/moves";
import { isParked } from "../rules/passChecks";
import { isCenterInSpot } from "../rules/passLimits";
import { findMinimum } from "../search";
import { isCauseOf } from "./counterfactual";
import { getControls, getLengthM, hasControls } from "./runs";
import { findSymptoms } from "./symptoms";
import { TURN_TIMING_CAUSES } from "./turnTimings";

/**
 * @typedef {object} Diagnosis The one thing that a review asks the learner to change.
 * @property {string} cause Its strings are `review.cause.<cause>`.
 * @property {number | null} stepIndex
 * @property {number | null} amount Meters, degrees or a fraction of full lock.
 * @property {string | null} outcome What the cause is shown to have led to, "addedUp" or "passed".
 */

const ROAD_USER_TARGETS = ["pedestrian", "cyclist", "passingCar"];
/** A smaller fault is less than a driver can see: 10 cm at a turn. */
const MIN_SEVERITY = 0.34;
/** A larger fault matters more than what followed it. */
const GROSS_SEVERITY = 3;

const createDiagnosis = ({ cause, stepIndex = null, amount = null }, outcome = null) => ({
	cause,
	stepIndex,
	amount: amount === null ? null : roundToDigits(amount, 2),
	outcome,
});

const findFirstMistake = (faults, minSeverity = 1) =>
	faults.find(({ severity, needsOutcome }) => severity > minSeverity && !needsOutcome);

/** Returns the cause of a result that no step explains, or undefined. */
const findPlainCause = ({ layout, trace }, legs, { checks, contacts, passed }) => {
	const collision = contacts.find(({ isCollision }) => isCollision);
	if (ROAD_USER_TARGETS.includes(collision?.target)) return "traffic";
	if (passed) return undefined;
	if (getLengthM(trace) < MIN_ENGAGEMENT_M && contacts.length === 0) return "notDriven";
	const rootCheck = checks.find((check) => !check.passed && CRITERIA[check.id].isRootCause);
	// A failed entry can reach the spot only during a correction, which is no choice of direction.
	if (rootCheck?.id === "entry" && legs[0]?.isCompleted && !isParked(layout, trace.at(-1)))
		return undefined;
	return rootCheck && CRITERIA[rootCheck.id].getCause(rootCheck, layout);
};

/** After the first mistake, only a wrong control or another clear mistake of its own is a new fault. */
const removeConsequences = (faults) => {
	const mistake = findFirstMistake(faults);
	const isConsequence = (fault) =>
		fault.severity < Infinity &&
		(mistake.severity === Infinity || fault.isInherited || !findFirstMistake([fault]));
	return faults.filter(
		(fault, index) => !mistake || index <= faults.indexOf(mistake) || !isConsequence(fault),
	);
};

/** Returns `{ fault, outcome }`: the first cause of a symptom beyond its limit, else the largest. */
const findProvenFault = (context, legs, faults, symptoms) => {
	const causes = faults
		.filter(({ severity }) => severity > MIN_SEVERITY)
		.flatMap((fault) => {
			const symptom = symptoms.find((candidate) => isCauseOf(context, legs, fault, candidate));
			return symptom ? { fault, outcome: symptom.outcome } : [];
		});
	return (
		causes.find(({ fault }) => fault.severity > 1) ??
		findMinimum(causes, ({ fault }) => -fault.severity)
	);
};

/** Returns the largest of several mistimed turns that only together cause a symptom, or null. */
const findLargestContribution = (context, legs, faults, symptoms) => {
	const turnFaults = faults.filter(
		({ cause, amount }) => TURN_TIMING_CAUSES.includes(cause) && amount > 0,
	);
	const fault = findMinimum(turnFaults, ({ severity }) => -severity);
	if (turnFaults.length < 2 || fault.severity <= MIN_SEVERITY || findFirstMistake(faults))
		return null;
	const [first] = turnFaults;
	const jointFault = { ...first, correction: { ...first.correction, correctsAllTurns: true } };
	const isCause = symptoms.some((symptom) => isCauseOf(context, legs, jointFault, symptom));
	return isCause ? { fault, outcome: "addedUp" } : null;
};

/**
 * Returns the last sample before `symptom` at which the car was parked, or -1. Nothing before it is to
 * blame. A car that only rolled through the limits with unchanged controls was not parked.
 */
const findParkedIndex = ({ layout, trace }, { pathIndex }) =>
	trace
		.slice(0, pathIndex)
		.findLastIndex(
			(sample, index) =>
				!hasControls(getControls(sample), trace[index + 1]) && isParked(layout, sample),
		);

/** The fix for a final position presumes that the car is in its spot. */
const getSymptomCause = ({ layout, trace }, { outcome, isContact, isShownBy }) => {
	const isAway = layout.maneuver.goalRegion !== "lane" && !isCenterInSpot(layout, trace.at(-1));
	return isAway && isShownBy && !isContact ? "notInSpot" : outcome;
};

/**
 * @param {import("./analyzeDrive").Analysis} analysis
 * @returns {Diagnosis}
 */
export const diagnoseAttempt = ({ context, legs, faults, unfinishedStep }, score) => {
	const plainCause = findPlainCause(context, legs, score);
	if (plainCause) return createDiagnosis({ cause: plainCause });

	const symptoms = findSymptoms(context, legs, score);
	const [symptom] = symptoms;
	const parkedIndex = symptom?.isShownBy ? findParkedIndex(context, symptom) : -1;
	const openFaults = removeConsequences(faults.filter(({ endIndex }) => endIndex > parkedIndex));
	const proven =
		findProvenFault(context, legs, openFaults, symptoms) ??
		findLargestContribution(context, legs, openFaults, symptoms);
	if (proven) return createDiagnosis(proven.fault, proven.outcome);

	const isUnfinished =
		unfinishedStep && !score.passed && symptom?.isShownBy && !symptom.isContact && parkedIndex < 0;
	const mistake =
		(symptom && findFirstMistake(openFaults, GROSS_SEVERITY)) ||
		(isUnfinished && { cause: "unfinished", stepIndex: unfinishedStep.index }) ||
		findFirstMistake(openFaults);
	if (!symptom)
		return mistake
			? createDiagnosis(mistake, score.passed ? "passed" : null)
			: createDiagnosis({ cause: "none" });
	if (mistake && symptom.outcome === "extraMoves") return createDiagnosis(mistake, "extraMoves");
	return createDiagnosis(
		mistake && symptom.isShownBy ? mistake : { cause: getSymptomCause(context, symptom) },
	);
};
