// Plans from wherever the car stands. Each round tries the closed-form goals, cheapest first, from a
// set of routes; the next round extends those routes by one move. The work per round is bounded.
import { normalizeAngle, toRadians } from "../geometry/angles";
import { getBoxBounds } from "../geometry/boxes";
import { toLocalPoint } from "../geometry/frames";
import { getEndPose } from "../kinematics";
import { isParked } from "../rules/passChecks";
import { findFirstResult } from "../search";
import { getVehicleBox } from "../vehicle";
import { appendSpotExit } from "./pullOut";
import { getRecoveryGoals } from "./recoveryGoals";
import {
	appendClearLegs,
	appendLeg,
	appendLegToLimit,
	createArcLeg,
	FULL_LEFT,
	FULL_RIGHT,
	getLastLegLengthM,
	getLegSegments,
	MIN_LEG_M,
	startRoute,
} from "./routes";
import { MIN_CLEARANCE_M } from "./space";

/** The second value is for a car that is wedged in closer than a plan would go. */
const RECOVERY_CLEARANCES_M = [MIN_CLEARANCE_M, 0.03];
const ROUND_COUNT = 5;
const MAX_ROUTES_PER_ROUND = 20;
const SHORT_MOVES_M = [0.5, 1.5];
const LONG_MOVE_M = 3;
/** A leg below this length is left out; the goal's `finish` absorbs the difference. */
const NEGLIGIBLE_LEG_M = 0.05;
const MAX_ARC_RAD = toRadians(110);
const MAX_STRAIGHT_M = 25;
const COST_PER_METER = 0.15;
const COST_PER_OFFSET_METER = 6;
const GEAR_CHANGE_COST = 1.5;

const getLegsCost = (legs) => {
	let cost = legs.length;
	for (let index = 0; index < legs.length; index++) {
		cost += COST_PER_METER * Math.abs(legs[index].distanceM);
		if (index > 0 && legs[index].distanceM * legs[index - 1].distanceM < 0)
			cost += GEAR_CHANGE_COST;
	}
	return cost;
};

const isInsideBounds = ({ layout, vehicle }, startPose, legs) => {
	let pose = startPose;
	return legs.every((leg) => {
		pose = getEndPose(pose, getLegSegments(leg), vehicle.wheelbaseM);
		const { minX, maxX } = getBoxBounds(getVehicleBox(vehicle, pose));
		return minX > layout.bounds.minX && maxX < layout.bounds.maxX;
	});
};

const extendByOneMove = (space, route, clearanceM) =>
	[1, -1].flatMap((direction) =>
		[FULL_LEFT, 0, FULL_RIGHT].flatMap((steerRad) => {
			if (route.legs.at(-1)?.steerRad === steerRad) return [];
			const createLeg = (lengthM) => ({
				textKey: "reposition",
				steerRad,
				distanceM: direction * lengthM,
			});
			const longest = appendLegToLimit(space, route, createLeg(LONG_MOVE_M), clearanceM);
			const freeM = getLastLegLengthM(longest);
			const shorter = SHORT_MOVES_M.filter((lengthM) => lengthM < freeM - MIN_LEG_M).map(
				(lengthM) => appendLeg(space, route, createLeg(lengthM)),
			);
			return freeM < MIN_LEG_M ? [] : [...shorter, longest];
		}),
	);

/** Leaving a tight gap takes more moves than the rounds would reach, so it is offered whole. */
const getSpotExits = (space, route, clearanceM) => {
	const { siteType, lane } = space.layout;
	const exit =
		siteType === "street" && route.pose.y < lane.minY && appendSpotExit(space, route, clearanceM);
	if (!exit) return [];
	return [35, 50]
		.map((angleDeg) =>
			createArcLeg(space, "reposition", FULL_LEFT, toRadians(angleDeg) - exit.pose.headingRad),
		)
		.filter((arc) => arc.distanceM >= MIN_LEG_M)
		.map((arc) => appendClearLegs(space, exit, [arc], clearanceM))
		.filter(Boolean);
};

/** Returns the cheapest finish from one of `routes`, or `best` when none is cheaper. */
const improveFinish = (lessonSite, startPose, routes, clearanceM, best) => {
	const { space } = lessonSite;
	const maxArcM = MAX_ARC_RAD * space.vehicle.turningRadiusM;
	const isPlausible = (leg) => Math.abs(leg.distanceM) <= (leg.steerRad ? maxArcM : MAX_STRAIGHT_M);
	const options = [];
	for (const route of routes) {
		for (const goal of getRecoveryGoals(lessonSite, route.pose)) {
			if (!goal.legs.every(isPlausible)) continue;
			const legs = goal.legs.filter(({ distanceM }) => Math.abs(distanceM) >= NEGLIGIBLE_LEG_M);
			options.push({
				route,
				goal,
				legs,
				minCost: getLegsCost([...route.legs, ...legs]) + goal.extraCost,
			});
		}
	}

	let result = best;
	for (const { route, goal, legs, minCost } of options.sort(
		(first, second) => first.minCost - second.minCost,
	)) {
		if (result && minCost >= Math.min(result.cost, result.minCost + GEAR_CHANGE_COST * 2)) break;
		const connected = appendClearLegs(space, route, legs, clearanceM);
		const finished = connected && goal.finish(connected, clearanceM);
		if (!finished || !isParked(space.layout, finished.pose)) continue;
		const offsetM = Math.abs(toLocalPoint(space.layout.targetPose, finished.pose).y);
		const cost = getLegsCost(finished.legs) + COST_PER_OFFSET_METER * offsetM;
		if (cost < (result?.cost ?? Infinity) && isInsideBounds(space, startPose, finished.legs)) {
			result = { legs: finished.legs, isRestart: Boolean(goal.isRestart), cost, minCost };
		}
	}
	return result;
};

const searchFinish = (lessonSite, startPose, clearanceM) => {
	const { space } = lessonSite;
	let routes = [startRoute(startPose)];
	let best = null;
	for (let round = 0; round < ROUND_COUNT; round++) {
		best = improveFinish(lessonSite, startPose, routes, clearanceM, best);
		if (best && (round > 0 || !best.isRestart)) break;
		routes = [
			...(round === 0 ? getSpotExits(space, routes[0], clearanceM) : []),
			...routes
				.flatMap((route) => extendByOneMove(space, route, clearanceM))
				// A long move ends in open space, where the goals are most likely to fit.
				.sort((first, second) => getLastLegLengthM(second) - getLastLegLengthM(first)),
		].slice(0, MAX_ROUTES_PER_ROUND);
	}
	return best;
};

/** Joins neighboring legs that have the same steering, and drops legs that go nowhere. */
const mergeLegs = (legs) =>
	legs.reduce((merged, leg) => {
		const previous = merged.at(-1);
		const isContinuation =
			previous?.steerRad === leg.steerRad && !previous.segments && !leg.segments;
		const distanceM = leg.distanceM + (isContinuation ? merged.pop().distanceM : 0);
		return Math.abs(distanceM) < 0.002 ? merged : [...merged, { ...leg, distanceM }];
	}, []);

/** Returns { startPose, legs, isRestart } from `pose` to a passing pose, or null. */
export const planRecoveryPath = (lessonSite, pose) => {
	if (isParked(lessonSite.space.layout, pose))
		return { startPose: pose, legs: [], isRestart: false };
	const normalizedPose = { ...pose, headingRad: normalizeAngle(pose.headingRad) };
	const finish = findFirstResult(RECOVERY_CLEARANCES_M, (clearanceM) =>
		searchFinish(lessonSite, normalizedPose, clearanceM),
	);
	return finish && { startPose: pose, legs: mergeLegs(finish.legs), isRestart: finish.isRestart };
};
