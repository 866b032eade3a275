import { advancePose } from "../kinematics";
import { getEntryDirection } from "../rules/moves";
import { isParked } from "../rules/passChecks";
import { findMinimum } from "../search";
import { areCuesVisible } from "./cues";
import { countRouteCorrections, EXACT_DRIVER, followRoutine } from "./followRoutine";
import { findPathToLine } from "./returnToLine";
import { createRule, PARALLEL_CUE } from "./rules";

const RECOVERY_CLEARANCES = { obstacleM: 0.06, curbM: 0.012 };
/** Accepts three quarters of each stated gap, so that a centimeter less does not start a fix. */
const CLOSE_DRIVER = {
	...EXACT_DRIVER,
	drawError: ({ cueType }) => (cueType === "gap" ? -0.25 : 0),
};
/** A maneuver that enters forward starts again at least this far before its first turn. */
const RUN_UP_M = 1;
/** Relative to the cost of one leg. */
const CORRECTION_COST = 5;
/** The coach names the fault with which a fix begins, so the car should have it. */
const FALSE_FAULT_COST = 8;
/** Up to two corrections are worth making even where starting again would be quicker. */
const MAX_FIX_COST = 20;

/** Returns the legs that lead from `startPose` back to the line through `linePose`, or null. */
export const createReturnLegs = (space, startPose, linePose) => {
	const segments = findPathToLine(space, startPose, linePose);
	if (!segments) return null;
	const { maneuver } = space.layout;
	const legs = [];
	const getPose = () => legs.at(-1)?.endPose ?? startPose;
	const appendLeg = (textKey, { steerRad, distanceM }, cue = { cueType: "coach" }) =>
		legs.push({
			ruleId: null,
			rule: createRule(textKey, Math.sign(distanceM), steerRad, { cue, fixId: "restart" }),
			cue,
			segments: [{ steerRad, distanceM }],
			startPose: getPose(),
			endPose: advancePose(getPose(), steerRad, distanceM, space.vehicle.wheelbaseM),
		});

	segments.forEach((segment, index) => {
		if (index === segments.length - 1 && segment.steerRad)
			appendLeg(maneuver.hasApproach ? "returnToLane" : "joinLane", segment, {
				...PARALLEL_CUE,
				isAlongRoad: true,
			});
		else appendLeg("reposition", segment);
	});
	const runUpM = linePose.x - getPose().x;
	if (maneuver.hasApproach && getEntryDirection(maneuver) > 0 && runUpM < RUN_UP_M / 2) {
		appendLeg("reposition", { steerRad: 0, distanceM: runUpM - RUN_UP_M });
	}
	return legs;
};

const followToGoal = ({ space, routine }, startPose, firstRuleId, driver) => {
	const route = followRoutine(space, {
		...routine,
		startPose,
		firstRuleId,
		driver,
		clearances: RECOVERY_CLEARANCES,
	});
	return route.outcome === "finished" && isParked(space.layout, route.pose) ? route : null;
};

const findRestartRoute = (solution, pose) => {
	const { space, routine, route } = solution;
	const { maneuver, targetPose } = space.layout;
	const linePose = maneuver.hasApproach ? { ...route.legs[0].endPose, headingRad: 0 } : targetPose;
	const legs = createReturnLegs(space, pose, linePose);
	const rest =
		legs &&
		followToGoal(
			solution,
			legs.at(-1)?.endPose ?? pose,
			maneuver.hasApproach ? routine.firstRuleId : route.legs.at(-1).ruleId,
		);
	return rest && { ...rest, legs: [...legs, ...rest.legs] };
};

/**
 * Returns a route from `pose` to a passing pose by the rules of the routine, or null. It goes on with
 * `ruleId` if that works, else with whichever rule takes the fewest moves, else it starts again.
 * @param {import("./solveLayout").Solution} solution
 */
export const findRecoveryRoute = (solution, pose, ruleId) => {
	const { space, routine } = solution;
	const { maneuver } = space.layout;
	const continuation = ruleId && followToGoal(solution, pose, ruleId);
	const isPlain = (route) =>
		route?.legs.every(({ rule }) => !rule.fixId || rule.fixId === routine.rules[ruleId].fixId) &&
		countRouteCorrections(maneuver, route) <= countRouteCorrections(maneuver, solution.route) + 1;
	if (ruleId) {
		if (isPlain(continuation)) return continuation;
		const closeRoute = followToGoal(solution, pose, ruleId, CLOSE_DRIVER);
		if (isPlain(closeRoute)) return closeRoute;
	}
	if (isParked(space.layout, pose)) return { legs: [], pose };

	const routes = Object.keys(routine.rules)
		.filter((id) => routine.rules[id].cue || routine.rules[id].getNext)
		.map((id) => followToGoal(solution, pose, id))
		.filter((route) => route && areCuesVisible(space, route));
	// A first leg against the entry direction makes the next entry a correction too.
	const entryLeg = solution.route.legs.find(({ rule }) => rule.isTurn);
	const getCost = (route) =>
		route
			? route.legs.length +
				(route.legs[0]?.rule.hasFault?.(pose) === false ? FALSE_FAULT_COST : 0) +
				CORRECTION_COST * countRouteCorrections(maneuver, { legs: [entryLeg, ...route.legs] })
			: Infinity;
	const best = findMinimum([continuation, ...routes], getCost);
	return getCost(best) < MAX_FIX_COST
		? best
		: findMinimum([best, findRestartRoute(solution, pose)], getCost);
};
