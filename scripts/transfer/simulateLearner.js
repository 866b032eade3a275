import { mirrorPose } from "../../simulation/geometry/frames";
import { buildScenarioLayout } from "../../simulation/layout";
import { mirrorSegment } from "../../simulation/planner/steps";
import { createRandom } from "../../simulation/random";
import { DRIVER_ERRORS } from "../../simulation/referencePoints/driverErrors";
import { followRoutine, getRouteSegments } from "../../simulation/routines/followRoutine";
import { createReturnLegs } from "../../simulation/routines/recovery";
import { solveLayout, createLayoutSpace } from "../../simulation/routines/solveLayout";
import { createRoutine, createTemplate } from "../../simulation/routines/templates";
import { createLearner } from "./createLearner";

/** The drive ends 1 cm inside whatever the car hits. A normal curb only stops the tire. */
const CONTACT_CLEARANCES = { obstacleM: -0.01, curbM: 0 };
/** A car that pulls out starts anywhere within the pass limits of a parked one. */
const PARKED_SIDE_ERROR_M = 0.1;

/** Returns `pose` misjudged as seen `runM` further on, where the driver lines up. */
const misjudgePose = (random, pose, sideErrorM, runM) => {
	const headingRad = random.getError(DRIVER_ERRORS.headingRad);
	return { x: pose.x, y: pose.y + random.getError(sideErrorM) - runM * headingRad, headingRad };
};

/**
 * Returns what a learner drives on the street of `seed`, who has memorized the routine that the Demo
 * of `scenario` teaches on the typical street. They start again once if the routine says so; the way
 * back is ordinary driving and is taken to be clear, but it ends on a newly misjudged line.
 */
export const simulateLearner = ({ scenario, car, seat, seed }) => {
	const layout = buildScenarioLayout({ ...scenario, seed }, car, seat);
	const demo = solveLayout(buildScenarioLayout({ ...scenario, seed: null }, car, seat));
	const { parameters, sideGapM, cues } = demo.fit;
	const { hasApproach } = layout.maneuver;
	// The complement of the street's seed gives an unrelated sequence.
	const random = createRandom(~seed);
	const driver = createLearner(random, demo.route.legs);
	const space = createLayoutSpace(layout);
	const routine = createRoutine(createTemplate(space, parameters), sideGapM, cues);
	const driveFrom = (pose) =>
		followRoutine(space, { ...routine, startPose: pose, driver, clearances: CONTACT_CLEARANCES });

	const approachM = hasApproach
		? demo.route.legs[0].segments[0].distanceM
		: layout.vehicle.wheelbaseM / 2;
	const startPose = misjudgePose(
		random,
		routine.startPose,
		hasApproach ? DRIVER_ERRORS.sideGapM : PARKED_SIDE_ERROR_M,
		approachM,
	);
	let route = driveFrom(startPose);
	const linePose = misjudgePose(
		random,
		{ ...routine.startPose, x: startPose.x + approachM },
		DRIVER_ERRORS.sideGapM,
		0,
	);
	const returnLegs =
		route.outcome === "restart" && hasApproach && createReturnLegs(space, route.pose, linePose);
	if (returnLegs) {
		const secondRoute = driveFrom(returnLegs.at(-1)?.endPose ?? route.pose);
		route = { ...secondRoute, legs: [...route.legs, ...returnLegs, ...secondRoute.legs] };
	}

	const isMirrored = layout.roadSign < 0;
	const segments = getRouteSegments(route);
	return {
		route,
		demo,
		driver,
		space,
		layout,
		startPose: isMirrored ? mirrorPose(startPose) : startPose,
		segments: isMirrored ? segments.map(mirrorSegment) : segments,
		collided: route.outcome === "blocked",
		touchedCurb: route.legs.some(({ isCurbTouch }) => isCurbTouch),
		restartCount: returnLegs ? 1 : 0,
		hiddenCueCount: driver.hiddenCueCount,
	};
};
