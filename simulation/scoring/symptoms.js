import { createStaticColliders, getClearanceM } from "../physics/colliders";
import { measureStepProgress } from "../planner/stepProgress";
import { CRITERIA } from "../rules/criteria";
import { checkFinalPose, createCheck, findCheck } from "../rules/passChecks";

/**
 * @typedef {object} Symptom One thing that is wrong with a result.
 * @property {string} outcome
 * @property {number} pathIndex Where it showed.
 * @property {boolean} [isContact] Something in the way interrupted a step.
 * @property {(poses: object[]) => boolean} [isShownBy] Tests another drive for it. Without this, no
 *   fault explains the symptom.
 */

/** Sampling a path can hide a contact by about this much. */
const CONTACT_TOLERANCE_M = 0.01;
const MIN_SHORTFALL_M = 0.15;
/** The outcomes that a fault can explain, in the order in which the routine fixes them. */
const EXPLAINABLE_OUTCOMES = [
	"outsideLane",
	"angle",
	"curbFar",
	"curbClose",
	"offCenter",
	"outsideSpot",
	"farLane",
];

const createContactSymptom = (layout, { isCollision, colliderIndex, pathIndex }) => {
	const collider = createStaticColliders(layout)[colliderIndex];
	const isTouching = (pose) =>
		getClearanceM([collider], layout.vehicle, pose) < CONTACT_TOLERANCE_M;
	return {
		outcome: isCollision ? "collision" : "curbTouch",
		pathIndex,
		isContact: true,
		isShownBy: (poses) => poses.some(isTouching),
	};
};

const createCheckSymptom = (layout, trace, check) => {
	const { id, limit } = check;
	const { getCause, measureFinalPose, measureDrive } = CRITERIA[id];
	const symptom = { outcome: getCause(check, layout), pathIndex: trace.length - 1 };
	if (id === "farLane") {
		const isShownBy = (poses) =>
			!createCheck(id, measureDrive({ layout, trace: poses }), limit).passed;
		return { ...symptom, isShownBy, pathIndex: trace.findIndex((pose) => isShownBy([pose])) };
	}
	if (!measureFinalPose || !EXPLAINABLE_OUTCOMES.includes(symptom.outcome)) return symptom;
	return {
		...symptom,
		isShownBy: (poses) => !findCheck(checkFinalPose(layout, poses.at(-1)), id).passed,
	};
};

const findCheckSymptoms = (layout, trace, checks) => {
	const symptoms = checks
		.filter(({ passed }) => !passed)
		.map((check) => createCheckSymptom(layout, trace, check))
		.filter(({ outcome }) => outcome !== "none");
	const explainable = EXPLAINABLE_OUTCOMES.flatMap((outcome) =>
		symptoms.filter((symptom) => symptom.outcome === outcome),
	);
	return explainable.length > 0 ? explainable : symptoms;
};

/** Returns the symptom of an arc after the last turn that a stop rule ended well short of the plan. */
const findBlockedArcSymptom = ({ layout, trace, timer }, legs) => {
	const leg = legs.find(({ step }, index) => index > 0 && !step.isTurn);
	if (!leg || !leg.step.wheel.startsWith("full")) return null;
	const { step, endIndex } = leg;
	const isShort = (pose) =>
		measureStepProgress(step, pose, layout.vehicle.wheelbaseM).remainingM > MIN_SHORTFALL_M;
	if (!isShort(trace[endIndex]) || !timer.isStopDue(step, trace[endIndex])) return null;
	const isBlocked = (pose) =>
		isShort(pose) && timer.getDistanceToEndM(step, pose) < CONTACT_TOLERANCE_M;
	return {
		outcome: "noRoom",
		pathIndex: endIndex,
		isContact: true,
		isShownBy: (poses) => poses.some(isBlocked),
	};
};

/**
 * Returns the symptoms that decided a drive that met no road user, then those that came before
 * them. What follows a collision says nothing about the result.
 * @returns {Symptom[]}
 */
export const findSymptoms = (context, legs, { checks, contacts }) => {
	const { layout, trace } = context;
	const collision = contacts.find(({ isCollision }) => isCollision);
	const firstContact = contacts.find(({ target }) => target !== "bounds");
	const mainSymptoms = collision
		? [createContactSymptom(layout, collision)]
		: findCheckSymptoms(layout, trace, checks);

	return [
		...mainSymptoms,
		firstContact !== collision && createContactSymptom(layout, firstContact),
		mainSymptoms.length > 0 && findBlockedArcSymptom(context, legs),
	].filter(Boolean);
};
