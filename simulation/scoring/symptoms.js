// A symptom is one thing wrong with a result: { outcome, pathIndex (when it showed), measure,
// observed }. `measure(poses)` gives a number for any drive, and `observed` is the learner's.
import { createSiteColliders, getClearanceM } from "../physics/colliders";
import { toLocalPoint } from "../geometry/frames";
import { measurePose, PASS_LIMITS } from "../rules/passLimits";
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

/**
 * Returns the symptoms of a drive that met no road user, in the order in which they showed. What
 * follows a collision says nothing about the result.
 */
export const findSymptoms = (layout, trace, verdict) => {
	const collision = verdict.contacts.find(({ isCollision }) => isCollision);
	const firstContact = verdict.contacts.find(({ target }) => target !== "bounds");
	const poseOutcome = !collision && getPoseOutcome(layout, verdict);

	return [
		firstContact?.target === "curb" && createContactSymptom(layout, firstContact),
		collision && createContactSymptom(layout, collision),
		poseOutcome && createPoseSymptom(layout, trace, poseOutcome),
	].filter(Boolean);
};
