import { stepToward, TIME_STEP_S } from "../physics/timeStep";
import { createBody, getHeadwayM, getLeadM, tryMoveBody } from "./bodies";

const CRUISING_SPEED_MPS = 8;
const ACCELERATION_MPS2 = 3;
const TRAVEL_RANGE_M = 55;
const FAR_CURB_OFFSET_M = 1.3;
/** The car waits this far from a learner in its lane, which leaves room to finish the maneuver. */
const STOP_HEADWAY_M = 7;
const MIN_SIDE_GAP_M = 0.5;
const WARNING_SIDE_GAP_M = 1.5;
const WARNING_HEADWAY_M = 18;

/** Returns a car in the far lane: oncoming, or overtaking on a one-way (left-side) street. */
export const createPassingCar = ({ roadSign, roadWidthM }) => {
	const body = createBody("car");
	const direction = -roadSign;
	const offsetM = roadWidthM - FAR_CURB_OFFSET_M;
	body.y = roadSign * offsetM;
	body.headingRad = direction > 0 ? 0 : Math.PI;

	const getSideGapM = (learner) => offsetM - body.widthM / 2 - learner.outerOffsetM;

	const isYielding = (learner) =>
		getHeadwayM(body, direction, learner) > 0 && getSideGapM(learner) < MIN_SIDE_GAP_M;

	const getSafeSpeedMps = (learner) => {
		if (!isYielding(learner)) return Infinity;
		const brakingDistanceM = Math.max(0, getHeadwayM(body, direction, learner) - STOP_HEADWAY_M);
		return Math.sqrt(2 * ACCELERATION_MPS2 * brakingDistanceM);
	};

	const hasPassed = (learner) => getLeadM(body, direction, learner) > 0;

	return {
		body,
		reset: () => {
			body.isActive = false;
		},
		start: (learner) => {
			body.x = learner.box.x - direction * TRAVEL_RANGE_M;
			body.speedMps = CRUISING_SPEED_MPS;
			body.isActive = true;
		},
		update: (learner) => {
			body.speedMps = Math.min(
				stepToward(body.speedMps, CRUISING_SPEED_MPS, ACCELERATION_MPS2),
				getSafeSpeedMps(learner),
			);
			const x = body.x + direction * body.speedMps * TIME_STEP_S;
			if (!tryMoveBody(body, x, body.y, learner)) body.speedMps = 0;
			body.isActive = getLeadM(body, direction, learner) < TRAVEL_RANGE_M;
		},
		canStart: () => !body.isActive,
		hasPassed,
		isHazard: (learner) =>
			body.isActive &&
			body.speedMps > 0 &&
			!isYielding(learner) &&
			!hasPassed(learner) &&
			getSideGapM(learner) < WARNING_SIDE_GAP_M &&
			getHeadwayM(body, direction, learner) < WARNING_HEADWAY_M,
	};
};
