// A symptom is one thing wrong with a result: { outcome, pathIndex (when it showed), measure,
// observed }. `measure(poses)` gives a number for any drive, and `observed` is the learner's.
import { createStaticColliders, getClearanceM } from "../physics/colliders";
import { toLocalPoint } from "../geometry/frames";
import { CRITERIA } from "../rules/criteria";
import { findCheck } from "../rules/passChecks";
import { measurePose } from "../rules/passLimits";
import { getVehicleBox } from "../vehicle";

const MAX_CLEARANCE_M = 1;

const createContactSymptom = (layout, { isCollision, colliderIndex, pathIndex }) => {
	const colliders = [createStaticColliders(layout)[colliderIndex]];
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

const getSpotOffset = (layout, poses) =>
	toLocalPoint(layout.spot, getVehicleBox(layout.vehicle, poses.at(-1)));

const measureLateralOffset = (layout, poses) => getSpotOffset(layout, poses).y;

const measureAxialOffset = (layout, poses) => getSpotOffset(layout, poses).x;

/** The signed, unrounded measures of the checks that a fault can explain, in order of precedence. */
const CHECK_MEASURES = {
	curb: measureLateralOffset,
	center: measureLateralOffset,
	angle: (layout, poses) => measurePose(layout, poses.at(-1)).angleDeg,
	insideSpot: measureAxialOffset,
	insideBay: measureAxialOffset,
	insideLane: measureLateralOffset,
	farLane: (layout, poses) =>
		Math.max(...poses.map((pose) => measurePose(layout, pose).farLaneOverhangM)),
};

const findCheckSymptom = (layout, trace, checks) => {
	const check = Object.keys(CHECK_MEASURES)
		.map((id) => findCheck(checks, id))
		.find((candidate) => candidate?.passed === false);
	if (!check) return null;

	const measure = (poses) => CHECK_MEASURES[check.id](layout, poses);
	const outcome = CRITERIA[check.id].getCause(check, layout);
	return { outcome, pathIndex: trace.length, observed: measure(trace), measure };
};

/**
 * Returns the symptoms of a drive that met no road user, in the order in which they showed. What
 * follows a collision says nothing about the result.
 */
export const findSymptoms = (layout, trace, { checks, contacts }) => {
	const collision = contacts.find(({ isCollision }) => isCollision);
	const firstContact = contacts.find(({ target }) => target !== "bounds");

	return [
		firstContact !== collision && createContactSymptom(layout, firstContact),
		collision ? createContactSymptom(layout, collision) : findCheckSymptom(layout, trace, checks),
	].filter(Boolean);
};
