// The ways to finish from an arbitrary pose. A goal is { legs, extraCost, finish }: closed-form legs
// whose clearance is not yet checked, and `finish(route, clearanceM)`, which appends the rest.
import { toRadians } from "../geometry/angles";
import { getEndPose, getTurnCenter } from "../kinematics";
import { appendBayEntry } from "./bay";
import { connectToLeftCircle, connectToLine } from "./connections";
import { createUnwindLeg, getUnwindStyles } from "./forwardParallel";
import { appendAlignment, appendCentering } from "./parallelFinish";
import { appendClearLegs, createArcLeg, FULL_LEFT, FULL_RIGHT } from "./routes";

const MAX_ALIGNMENT_CORRECTION_COUNT = 3;
const RESTART_COST = 7;

const markAligned = (legs, textKey) => [
	...legs.slice(0, -1),
	{ ...legs.at(-1), textKey, isAligned: true },
];

/** Goals that end parallel to the target pose: on its line, or wherever one arc leads. */
const getLineGoals = (space, pose, textKey, finish) => {
	const { targetPose } = space.layout;
	const singleArcs = [FULL_LEFT, FULL_RIGHT].map((steerRad) => [
		createArcLeg(space, textKey, steerRad, targetPose.headingRad - pose.headingRad),
	]);
	return [...singleArcs, ...connectToLine(space, pose, targetPose)].map((legs) => ({
		legs: markAligned(legs, textKey),
		extraCost: 1,
		finish: (route, clearanceM) => finish(space, route, clearanceM),
	}));
};

const createAlignmentGoal = (space, legs, direction) => ({
	legs,
	extraCost: 1.5,
	finish: (route, clearanceM) => {
		const aligned = appendAlignment(space, route, {
			direction,
			clearanceM,
			maxCorrectionCount: MAX_ALIGNMENT_CORRECTION_COUNT,
		});
		return aligned && appendCentering(space, aligned, clearanceM);
	},
});

const getParallelGoals = (space, pose, { entryCenter }) => {
	const radiusM = space.vehicle.turningRadiusM;
	// One leg is enough when only the entry circle's distance from the curb is wrong.
	const straightM = (entryCenter.y - getTurnCenter(pose, radiusM).y) / Math.sin(pose.headingRad);
	const arcEndRad = Math.acos((entryCenter.y - getTurnCenter(pose, -radiusM).y) / (2 * radiusM));
	const entries = [
		[],
		[{ textKey: "reposition", steerRad: 0, distanceM: straightM }],
		[createArcLeg(space, "reposition", FULL_RIGHT, arcEndRad - pose.headingRad)],
		...connectToLeftCircle(space, pose, entryCenter),
	];
	return [
		...entries.map((legs) => createAlignmentGoal(space, legs, -1)),
		createAlignmentGoal(space, [], 1),
		...getLineGoals(space, pose, "straighten", appendCentering),
	];
};

const getForwardParallelGoals = (space, pose) => {
	const { vehicle } = space;
	const isOnDiagonal = pose.headingRad < toRadians(-10) && pose.headingRad > toRadians(-45);
	const unwindGoals = (isOnDiagonal ? getUnwindStyles(space) : []).flatMap((style) => {
		const unwind = createUnwindLeg(vehicle, pose.headingRad, style);
		const endY = getEndPose(pose, unwind.segments, vehicle.wheelbaseM).y;
		const distanceM = (style.curbDistanceM + vehicle.widthM / 2 - endY) / Math.sin(pose.headingRad);
		const finish = (route, clearanceM) => appendClearLegs(space, route, [unwind], clearanceM);
		return [[], [{ textKey: "reposition", steerRad: 0, distanceM }]].map((legs) => ({
			legs,
			extraCost: 1,
			finish,
		}));
	});
	return [
		...unwindGoals,
		...[1, -1].map((direction) => createAlignmentGoal(space, [], direction)),
		...getLineGoals(space, pose, "straighten", appendCentering),
	];
};

const getBayGoals = (space, pose) => getLineGoals(space, pose, "straighten", appendBayEntry);

const FAMILY_GOALS = {
	parallel: getParallelGoals,
	pullOut: (space, pose) => getLineGoals(space, pose, "joinLane", (_, route) => route),
	forwardParallel: getForwardParallelGoals,
	perpendicular: getBayGoals,
	angled: getBayGoals,
};

/** Appends the lesson's own `path`, with its landmarks, to a route that ends on its approach line. */
const appendLessonPath = (space, route, path, clearanceM) => {
	const [firstLeg, secondLeg, ...laterLegs] = path.legs;
	const remainingM = path.startPose.x + firstLeg.distanceM - route.pose.x;
	const isReverseEntry = secondLeg.distanceM < 0;
	let legs = [{ ...firstLeg, distanceM: remainingM }, secondLeg];
	if (remainingM < 0 && isReverseEntry) {
		legs = [{ ...secondLeg, distanceM: secondLeg.distanceM + remainingM }];
	} else if (remainingM < 0) {
		const backUp = { textKey: "reposition", steerRad: 0, distanceM: remainingM - 1 };
		legs = [backUp, { ...firstLeg, distanceM: 1 }, secondLeg];
	}
	return appendClearLegs(space, route, [...legs, ...laterLegs], clearanceM);
};

const getRestartGoals = (space, pose, path) =>
	connectToLine(space, pose, path.startPose).map((legs) => ({
		legs: markAligned(legs, "returnToLane"),
		extraCost: RESTART_COST,
		isRestart: true,
		finish: (route, clearanceM) => appendLessonPath(space, route, path, clearanceM),
	}));

/** `template` and `path` are those of the lesson's own plan. */
export const getRecoveryGoals = ({ space, template, path }, pose) => {
	const { family } = space.layout.maneuver;
	return [
		...FAMILY_GOALS[family](space, pose, template),
		...(family === "pullOut" ? [] : getRestartGoals(space, pose, path)),
	];
};
