import { TIME_STEP_S } from "../physics/timeStep";
import { findMinimum } from "../search";
import { BLOCKED_TIMEOUT_S, createBody, tryMoveBody, WALKING_SPEED_MPS } from "./bodies";
import { findCrossings } from "./crossings";
import { isEnteringPathZone } from "./pathZone";

/** From the ends of the bays to the line that the pedestrian walks along. */
const ROW_OFFSET_M = 0.6;
/** Between walks, the pedestrian stands this deep in a free bay, at least this far from the spot. */
const WAITING_DEPTH_M = 2.4;
const MIN_WAITING_DISTANCE_M = 7;
const STRIDE_M = WALKING_SPEED_MPS * TIME_STEP_S;

/** Returns a pedestrian who walks along the row of bays, across the spot's entrance, and turns back at the car. */
export const createAisleWalker = (layout) => {
	const { curbs, roadSign, spot } = layout;
	const body = createBody("pedestrian");
	const crossings = findCrossings(layout, spot.headingRad);
	const [backEnd, frontEnd] = [-1, 1].map((sign) => {
		const crossingX = findMinimum(crossings, (x) =>
			sign * x >= MIN_WAITING_DISTANCE_M ? sign * x : Infinity,
		);
		const getPoint = (y) => ({ x: crossingX + y / Math.tan(spot.headingRad), y });
		return {
			inAisle: getPoint(roadSign * ROW_OFFSET_M),
			inBay: getPoint(-roadSign * WAITING_DEPTH_M),
		};
	});
	/** The points still to reach: out of one bay, along the aisle and into the other bay. */
	let waypoints = [];
	let direction = -1;
	let blockedDurationS = 0;

	const getDestination = () => (direction > 0 ? frontEnd : backEnd);

	const turnAround = () => {
		const origin = getDestination();
		direction = -direction;
		waypoints = [origin.inAisle, getDestination().inAisle, getDestination().inBay];
		blockedDurationS = 0;
	};

	const walk = (learner) => {
		const { x, y } = waypoints[0];
		if (Math.hypot(x - body.x, y - body.y) < STRIDE_M) {
			waypoints.shift();
			return;
		}
		body.headingRad = Math.atan2(y - body.y, x - body.x);
		const nextX = body.x + STRIDE_M * Math.cos(body.headingRad);
		const isInAisle = waypoints.length === 2;
		// Close beside the car, the least drift toward it would block both directions.
		const hasMoved =
			tryMoveBody(body, nextX, body.y + STRIDE_M * Math.sin(body.headingRad), learner) ||
			(isInAisle && tryMoveBody(body, nextX, body.y, learner));
		blockedDurationS = hasMoved ? 0 : blockedDurationS + TIME_STEP_S;
		if (blockedDurationS <= BLOCKED_TIMEOUT_S) return;
		// Blocked between the bay and the aisle, the way back is along the bay, not across the row.
		const remainingCount = waypoints.length;
		turnAround();
		waypoints = waypoints.slice(remainingCount - 1);
	};

	const isOffRoute = (other) =>
		other === body ||
		!other.isActive ||
		other.x < backEnd.inAisle.x ||
		other.x > frontEnd.inAisle.x;

	const isWaiting = () => waypoints.length === 0;

	return {
		body,
		reset: () => {
			direction = -1;
			waypoints = [];
			Object.assign(body, backEnd.inBay, {
				headingRad: (roadSign * Math.PI) / 2,
				speedMps: 0,
				isActive: true,
			});
		},
		start: turnAround,
		update: (learner) => {
			if (!isWaiting()) walk(learner);
			body.speedMps = isWaiting() ? 0 : WALKING_SPEED_MPS;
		},
		canStart: (bodies) => isWaiting() && bodies.every(isOffRoute),
		hasPassed: isWaiting,
		isHazard: (learner, learnerDirection) =>
			isEnteringPathZone(body, learner, learnerDirection, curbs),
	};
};
