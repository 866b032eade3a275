import { stepToward, TIME_STEP_S } from "../physics/timeStep";
import { getPointClearanceM } from "../geometry/boxes";
import { clamp } from "../geometry/scalars";
import { BLOCKED_TIMEOUT_S, createBody, getHeadwayM, getLeadM, tryMoveBody } from "./bodies";
import { isEnteringPathZone, ZONE_REACH_M } from "./pathZone";

const RIDING_SPEED_MPS = 4.2;
const ACCELERATION_MPS2 = 3;
const MAX_SWERVE_SLOPE = 0.3;
const TURN_RATE_RAD_PER_S = 2.5;
const MAX_SLIP_RAD = 0.7;
/** In a lot the cyclist is oncoming: from behind, they would miss a car that parks nose first. */
const ENTRIES = { street: { direction: 1, distanceM: 26 }, lot: { direction: -1, distanceM: 23 } };
const EXIT_DISTANCE_M = 40;
const SWERVE_DISTANCE_M = 18;
const STOP_HEADWAY_M = 4;
/** The cyclist returns to the middle of the lane only beyond the path zone. */
const RETURN_LEAD_M = ZONE_REACH_M + 0.5;
/** From the car to the cyclist's center line: a straight path clears it, a swinging nose does not. */
const PASSING_OFFSET_M = 0.85;
const CURB_OFFSET_M = 0.45;
/** From the parked cars to the cyclist's center line, so a car that pulls out has to wait. */
const PARKED_ROW_OFFSET_M = 0.45;

/** Returns a cyclist who passes the learner, or turns back where the car leaves no room. */
export const createCyclist = ({ curbs, lane, roadSign, roadWidthM, siteType }) => {
	const body = createBody("cyclist");
	const laneOffsetM = Math.abs(lane.minY + lane.maxY) / 2;
	const minOffsetM = Math.min(Math.abs(lane.minY), Math.abs(lane.maxY)) + PARKED_ROW_OFFSET_M;
	const maxOffsetM = roadWidthM - CURB_OFFSET_M;
	const entry = ENTRIES[siteType];
	let { direction } = entry;
	let blockedDurationS = 0;

	const getTravelHeadingRad = () => (direction > 0 ? 0 : Math.PI);

	const getTargetY = (learner) => {
		const isPassing =
			getHeadwayM(body, direction, learner) < SWERVE_DISTANCE_M &&
			getLeadM(body, direction, learner) < RETURN_LEAD_M;
		const offsetM = isPassing ? learner.outerOffsetM + PASSING_OFFSET_M : laneOffsetM;
		return roadSign * clamp(offsetM, minOffsetM, maxOffsetM);
	};

	const isRoadClosed = (learner) => {
		const headwayM = getHeadwayM(body, direction, learner);
		const hasRoom = learner.outerOffsetM + PASSING_OFFSET_M <= maxOffsetM;
		return !hasRoom && headwayM > 0 && headwayM < STOP_HEADWAY_M;
	};

	const turnToward = (headingRad) => {
		body.headingRad = stepToward(body.headingRad, headingRad, TURN_RATE_RAD_PER_S);
	};

	const advanceBicycle = (learner) => {
		const travelHeadingRad = getTravelHeadingRad();
		const isFacingBackward = Math.abs(body.headingRad - travelHeadingRad) > MAX_SLIP_RAD;
		// Beside the car there is no room to turn, so the bicycle is first pushed backward.
		if (isFacingBackward && getPointClearanceM(learner.box, body) > body.lengthM) {
			body.speedMps = 0;
			turnToward(travelHeadingRad);
			return true;
		}
		const targetSpeedMps = isRoadClosed(learner) ? 0 : RIDING_SPEED_MPS;
		body.speedMps = stepToward(body.speedMps, targetSpeedMps, ACCELERATION_MPS2);
		const distanceM = body.speedMps * TIME_STEP_S;
		if (distanceM === 0) return false;

		const x = body.x + direction * distanceM;
		const slope = clamp((getTargetY(learner) - body.y) / 2, -MAX_SWERVE_SLOPE, MAX_SWERVE_SLOPE);
		const hasMoved =
			tryMoveBody(body, x, body.y + slope * distanceM, learner) ||
			tryMoveBody(body, x, body.y, learner);
		if (!hasMoved) body.speedMps = 0;
		else if (!isFacingBackward) turnToward(travelHeadingRad + direction * Math.atan(slope));
		return hasMoved;
	};

	return {
		body,
		reset: () => {
			body.isActive = false;
		},
		start: (learner) => {
			({ direction } = entry);
			body.x = (direction > 0 ? learner.minX : learner.maxX) - direction * entry.distanceM;
			body.y = roadSign * laneOffsetM;
			body.headingRad = getTravelHeadingRad();
			body.speedMps = RIDING_SPEED_MPS;
			body.isActive = true;
		},
		update: (learner) => {
			blockedDurationS = advanceBicycle(learner) ? 0 : blockedDurationS + TIME_STEP_S;
			if (blockedDurationS > BLOCKED_TIMEOUT_S) {
				direction = -direction;
				blockedDurationS = 0;
			}
			body.isActive = getLeadM(body, direction, learner) < EXIT_DISTANCE_M;
		},
		canStart: () => !body.isActive,
		// Level with the car is enough: the pedestrian, who is next, needs 3 s to reach the road.
		hasPassed: (learner) => getHeadwayM(body, direction, learner) < 0,
		isHazard: (learner, learnerDirection) =>
			isEnteringPathZone(body, learner, learnerDirection, curbs),
	};
};
