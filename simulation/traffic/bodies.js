// A body is the box of one road user at the latest time step. Its behaviour reads the learner's car
// as `learner`: { vehicle, pose, box, minX, maxX, outerOffsetM, direction, speedMps, steerRad,
// targetSteerRad }.
import { getBoxClearanceM, isSmallBoxNear } from "../geometry/boxes";

export const ACTOR_SIZES = {
	car: { lengthM: 4.3, widthM: 1.8 },
	cyclist: { lengthM: 1.8, widthM: 0.6 },
	pedestrian: { lengthM: 0.5, widthM: 0.5 },
};

export const WALKING_SPEED_MPS = 1.4;

/** A pedestrian or a cyclist who is blocked for this long turns back. */
export const BLOCKED_TIMEOUT_S = 1.2;

const BODY_CORNER_RADIUS_M = 0.25;
const MIN_LEARNER_GAP_M = 0.4;

const footprint = { x: 0, y: 0, headingRad: 0, cornerRadiusM: BODY_CORNER_RADIUS_M };

export const createBody = (actorType) => ({
	actorType,
	target: actorType === "car" ? "passingCar" : actorType,
	...ACTOR_SIZES[actorType],
	cornerRadiusM: BODY_CORNER_RADIUS_M,
	x: 0,
	y: 0,
	headingRad: 0,
	speedMps: 0,
	travelledM: 0,
	isActive: false,
});

const getLearnerGapM = (body, x, y, learner) => {
	footprint.x = x;
	footprint.y = y;
	footprint.lengthM = body.lengthM;
	footprint.widthM = body.widthM;
	return isSmallBoxNear(learner.box, footprint, MIN_LEARNER_GAP_M)
		? getBoxClearanceM(footprint, learner.box)
		: Infinity;
};

/** Moves `body` to `x`, `y` and returns true, unless that closes in on the learner's car. */
export const tryMoveBody = (body, x, y, learner) => {
	const gapM = getLearnerGapM(body, x, y, learner);
	if (gapM < MIN_LEARNER_GAP_M && gapM < getLearnerGapM(body, body.x, body.y, learner) - 1e-9) {
		return false;
	}
	body.travelledM += Math.hypot(x - body.x, y - body.y);
	body.x = x;
	body.y = y;
	return true;
};

/** Returns how far `body`, travelling along x in `direction`, is beyond the learner's car. */
export const getLeadM = (body, direction, learner) =>
	(direction > 0 ? body.x - learner.maxX : learner.minX - body.x) - body.lengthM / 2;

/** Returns the gap along x between `body`, travelling in `direction`, and the car ahead of it. */
export const getHeadwayM = (body, direction, learner) => getLeadM(body, -direction, learner);
