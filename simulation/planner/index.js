import { mirrorPose } from "../geometry/frames";
import { copyPose } from "../geometry/poses";
import { countRouteCorrections } from "../routines/followRoutine";
import { findRecoveryRoute } from "../routines/recovery";
import { searchSolution, solveLayout } from "../routines/solveLayout";
import { countDrivenMoves } from "../rules/moves";
import { runTask } from "../search";
import { createSteps } from "./steps";

/**
 * @typedef {object} Plan
 * @property {import("../layout").Pose} startPose
 * @property {{ distanceM: number, steerRad: number }[]} segments
 * @property {import("./steps").Step[]} steps
 * @property {number} moveCount
 * @property {number} correctionCount
 */

const createPlan = (layout, solution, route, startPose, firstIndex) => {
	const steps = createSteps(layout, solution, route.legs, firstIndex);
	const segments = steps.flatMap((step) => step.segments);
	return {
		startPose,
		segments,
		steps,
		moveCount: countDrivenMoves({ layout, startPose, segments }),
		correctionCount: countRouteCorrections(layout.maneuver, route),
	};
};

/** Converts between the layout's side and the right, in either direction. */
const orientPose = ({ roadSign }, pose) => (roadSign < 0 ? mirrorPose(pose) : pose);

/** planManeuver as a task. */
export function* searchPlan(layout) {
	const solution = yield* searchSolution(layout);
	if (!solution) return null;
	yield;
	const startPose = orientPose(layout, solution.routine.startPose);
	return createPlan(layout, solution, solution.route, startPose);
}

/** @returns {Plan | null} The routine as driven in `layout`, or null when the spot is impossible. */
export const planManeuver = (layout) => runTask(searchPlan(layout));

/**
 * Returns a plan from `pose` to a passing pose, without steps if nothing is left to do, or null. It
 * goes on with the rule `ruleId` where that works, and numbers its steps from `firstIndex`.
 * @returns {Plan | null}
 */
export const planRecovery = (layout, pose, { ruleId = null, firstIndex = 0 } = {}) => {
	const solution = solveLayout(layout);
	const startPose = copyPose(pose);
	const route = solution && findRecoveryRoute(solution, orientPose(layout, startPose), ruleId);
	return route && createPlan(layout, solution, route, startPose, firstIndex);
};
