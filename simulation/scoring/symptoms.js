// A symptom is the worst thing about a result: { outcome, pathIndex (when it showed), measure,
// observed }. `measure(poses)` gives a number for any drive, and `observed` is the learner's.
import { createSiteColliders, getClearanceM } from "../attempt/colliders";
import { toLocalPoint } from "../geometry/frames";
import { measurePose, PASS_LIMITS } from "../passLimits";
import { getVehicleBox } from "../vehicle";

const MAX_CLEARANCE_M = 1;

const createContactSymptom = (layout, { isCollision, colliderIndex, pathIndex }) => {
	const colliders = [createSiteColliders(layout)[colliderIndex]];
	return {
		outcome: isCollision ? "collision" : "curbTouch",
		pathIndex,
		observed: 0,
		measure: (poses) =>
			poses.reduce(
				(minM, pose) => Math.min(minM, getClearanceM(colliders, layout.vehicle, pose)),
				MAX_CLEARANCE_M,
			),
	};
};

const getPoseOutcome = (layout, { failedChecks, curbDistanceCm }) => {
	if (failedChecks.includes("curb")) {
		return curbDistanceCm > PASS_LIMITS.maxCurbDistanceCm ? "curbFar" : "curbClose";
	}
	if (failedChecks.includes("center")) return "offCenter";
	if (failedChecks.includes("angle")) return "angle";
	if (!failedChecks.includes("position")) return null;
	return layout.maneuver.family === "pullOut" ? "outsideLane" : "outsideSpot";
};

const createPoseSymptom = (layout, trace, outcome) => {
	const measure = (poses) => {
		if (outcome === "angle") return measurePose(layout, poses.at(-1)).angleDeg;
		const offset = toLocalPoint(layout.spot, getVehicleBox(layout.vehicle, poses.at(-1)));
		return outcome === "outsideSpot" ? offset.x : offset.y;
	};
	return { outcome, pathIndex: trace.length, observed: measure(trace), measure };
};

/** Returns the contact that a review talks about: the first collision, else the first curb touch. */
export const findMainContact = (contacts) =>
	contacts.find(({ isCollision }) => isCollision) ??
	contacts.find(({ target }) => target === "curb");

/** Returns the symptom of a drive that met no road user, or null when its path has none. */
export const findSymptom = (layout, trace, verdict) => {
	const contact = findMainContact(verdict.contacts);
	if (contact) return createContactSymptom(layout, contact);
	const outcome = getPoseOutcome(layout, verdict);
	return outcome && createPoseSymptom(layout, trace, outcome);
};
