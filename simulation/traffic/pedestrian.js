import { stepToward, TIME_STEP_S } from "../physics/timeStep";
import { findMinimum } from "../search";
import { BLOCKED_TIMEOUT_S, createBody, tryMoveBody, WALKING_SPEED_MPS } from "./bodies";
import { findCrossings } from "./crossings";
import { isEnteringPathZone } from "./pathZone";

const SIDEWALK_OFFSET_M = 1.3;
/** With the walk to the curb, the pedestrian faces the road for 3 s before stepping onto it. */
const LOOK_DURATION_S = 2.2;
/** The pedestrian crosses at the spot, or up to this much further away to be in the car's path. */
const MAX_DETOUR_M = 6;
const MIN_BUMPER_DISTANCE_M = 0.75;

/** Returns a pedestrian who stays in sight on a sidewalk and crosses in the learner's path. */
export const createPedestrian = (layout) => {
	const { curbs, roadSign, siteType, spot } = layout;
	const body = createBody("pedestrian");
	const axisRad = siteType === "lot" ? spot.headingRad : Math.PI / 2;
	const spotEntranceX = siteType === "lot" ? 0 : spot.x;
	const crossings = findCrossings(layout, axisRad);
	const sidewalkYs = curbs.map((curb) => curb.y - curb.roadSign * SIDEWALK_OFFSET_M);
	let phase = "standing";
	let phaseDurationS = 0;
	let crossingX = 0;
	let destinationIndex = 0;

	const enterPhase = (nextPhase) => {
		phase = nextPhase;
		phaseDurationS = 0;
		body.speedMps = phase === "walking" || phase === "crossing" ? WALKING_SPEED_MPS : 0;
	};

	// The route follows the bays' axis between the parked cars and crosses the aisle squarely.
	const getRouteX = (y) => crossingX + (roadSign * y < 0 ? y / Math.tan(axisRad) : 0);

	const isBlockedAt = (x, { minX, maxX }) =>
		x > minX - MIN_BUMPER_DISTANCE_M && x < maxX + MIN_BUMPER_DISTANCE_M;

	const chooseCrossing = (learner) => {
		const leadingSign = (learner.direction || -1) * Math.cos(learner.box.headingRad);
		crossingX = findMinimum(crossings, (x) => {
			if (isBlockedAt(x, learner)) return Infinity;
			const isInPath = leadingSign * (x - learner.box.x) > 0;
			return Math.abs(x - spotEntranceX) + (isInPath ? 0 : MAX_DETOUR_M);
		});
	};

	const faceOtherSidewalk = () => {
		destinationIndex = 1 - destinationIndex;
		body.headingRad = (-curbs[destinationIndex].roadSign * Math.PI) / 2;
	};

	const walkAlongSidewalk = (learner) => {
		const routeX = getRouteX(body.y);
		if (body.x !== routeX) {
			body.headingRad = routeX > body.x ? 0 : Math.PI;
			const x = stepToward(body.x, routeX, WALKING_SPEED_MPS);
			if (!tryMoveBody(body, x, body.y, learner)) enterPhase("standing");
		} else if (isBlockedAt(crossingX, learner)) {
			chooseCrossing(learner);
		} else {
			faceOtherSidewalk();
			enterPhase("looking");
		}
	};

	const crossRoad = (learner) => {
		const y = stepToward(body.y, sidewalkYs[destinationIndex], WALKING_SPEED_MPS);
		if (y === body.y) {
			enterPhase("standing");
			return;
		}
		const x = getRouteX(y);
		body.headingRad = Math.atan2(y - body.y, x - body.x);
		if (tryMoveBody(body, x, y, learner)) {
			phaseDurationS = 0;
		} else if (phaseDurationS > BLOCKED_TIMEOUT_S) {
			faceOtherSidewalk();
			phaseDurationS = 0;
		}
	};

	return {
		body,
		reset: () => {
			// In a lot, the near sidewalk is behind the bays: out of sight and far from the aisle.
			destinationIndex = siteType === "lot" ? 1 : 0;
			body.y = sidewalkYs[destinationIndex];
			body.x = spotEntranceX;
			body.headingRad = 0;
			body.isActive = true;
			enterPhase("standing");
		},
		start: (learner) => {
			chooseCrossing(learner);
			enterPhase("walking");
		},
		update: (learner) => {
			phaseDurationS += TIME_STEP_S;
			if (phase === "walking") walkAlongSidewalk(learner);
			else if (phase === "crossing") crossRoad(learner);
			else if (phase === "looking" && phaseDurationS > LOOK_DURATION_S) enterPhase("crossing");
		},
		canStart: () => phase === "standing",
		hasPassed: () => phase === "standing",
		isHazard: (learner, direction) => isEnteringPathZone(body, learner, direction, curbs),
	};
};
