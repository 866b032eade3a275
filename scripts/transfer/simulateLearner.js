import { mirrorPose, toWorldPoint } from "../../simulation/geometry/frames";
import { buildScenarioLayout } from "../../simulation/layout";
import { createStaticColliders, getClearanceM } from "../../simulation/physics/colliders";
import { mirrorSegment } from "../../simulation/planner/steps";
import { createRandom } from "../../simulation/random";
import { DRIVER_ERRORS } from "../../simulation/referencePoints/driverErrors";
import { followRoutine, getRouteSegments } from "../../simulation/routines/followRoutine";
import { createReturnLegs } from "../../simulation/routines/recovery";
import { createLayoutSpace } from "../../simulation/routines/layoutSpace";
import { solveLayout } from "../../simulation/routines/solveLayout";
import { createRoutine, createTemplate } from "../../simulation/routines/templates";
import { createLearner } from "./createLearner";

/** The drive ends 1 cm inside whatever the car hits. A normal curb only stops the tire. */
const CONTACT_CLEARANCES = { obstacleM: -0.01, curbM: 0 };
/** A car that pulls out starts anywhere within the pass limits of a parked one. */
const PARKED_SIDE_ERRORS_M = { street: 0.1, lot: 0.2 };

/** Returns `pose` misjudged as seen `runM` further on, where the driver lines up. */
const misjudgePose = (random, pose, sideErrorM, runM) => {
	const headingRad = random.getError(DRIVER_ERRORS.headingRad);
	const { x, y } = toWorldPoint(pose, { x: 0, y: random.getError(sideErrorM) - runM * headingRad });
	return { x, y, headingRad: pose.headingRad + headingRad };
};

/** Returns a result of `drawPose` that overlaps nothing, because no car can have parked otherwise. */
const drawParkedPose = (layout, drawPose) => {
	const pose = drawPose();
	return getClearanceM(createStaticColliders(layout), layout.vehicle, pose) < 0
		? drawParkedPose(layout, drawPose)
		: pose;
};

/** Returns the learner's `route` and `startPose` with the spot on the right. See simulateLearner. */
export const driveLearner = ({
	scenario,
	car,
	seat,
	seed,
	adaptRoutine = (taught) => taught,
	...traits
}) => {
	const layout = buildScenarioLayout({ ...scenario, seed }, car, seat);
	const demo = solveLayout(buildScenarioLayout({ ...scenario, seed: null }, car, seat));
	if (!demo) throw new RangeError(`scenario (${JSON.stringify(scenario)}) has no plan`);
	const demoLegs = demo.route.legs;
	const { space, cues } = adaptRoutine({
		space: createLayoutSpace(layout),
		cues: demo.fit.cues,
		demoLegs,
	});
	// The complement of the street's seed gives an unrelated sequence.
	const random = createRandom(~seed);
	const driver = createLearner(random, cues, demoLegs, traits);
	const routine = createRoutine(
		createTemplate(space, demo.fit.parameters),
		demo.fit.sideGapM,
		cues,
	);
	const driveFrom = (pose) =>
		followRoutine(space, { ...routine, startPose: pose, driver, clearances: CONTACT_CLEARANCES });

	const { hasApproach } = layout.maneuver;
	const approachM = hasApproach ? demoLegs[0].segments[0].distanceM : layout.vehicle.wheelbaseM / 2;
	const sideErrorM = hasApproach ? DRIVER_ERRORS.sideGapM : PARKED_SIDE_ERRORS_M[layout.siteType];
	const drawStartPose = () => misjudgePose(random, routine.startPose, sideErrorM, approachM);
	const startPose = hasApproach ? drawStartPose() : drawParkedPose(space.layout, drawStartPose);
	const route = driveFrom(startPose);
	const linePose = misjudgePose(
		random,
		{ ...routine.startPose, x: startPose.x + approachM },
		sideErrorM,
		0,
	);
	const returnLegs =
		route.outcome === "restart" && hasApproach && createReturnLegs(space, route.pose, linePose);
	if (returnLegs) {
		const secondRoute = driveFrom(returnLegs.at(-1)?.endPose ?? route.pose);
		Object.assign(route, secondRoute, {
			legs: [...route.legs, ...returnLegs, ...secondRoute.legs],
		});
	}
	return { layout, demo, space, startPose, route, restartCount: returnLegs ? 1 : 0 };
};

/**
 * Returns the street of `seed` and what a learner drives in it, who has memorized the routine that the
 * Demo of `scenario` teaches on the typical street. They start again once if the routine says so; the
 * way back is ordinary driving and is taken to be clear, but it ends on a newly misjudged line.
 * The optional `adaptRoutine({ space, cues, demoLegs })` returns the `space` and `cues` to drive by.
 * Any other option is for createLearner.
 */
export const simulateLearner = (options) => {
	const { layout, startPose, route, restartCount } = driveLearner(options);
	const isMirrored = layout.roadSign < 0;
	const segments = getRouteSegments(route);
	return {
		layout,
		startPose: isMirrored ? mirrorPose(startPose) : startPose,
		segments: isMirrored ? segments.map(mirrorSegment) : segments,
		curbTouchCount: route.legs.filter(({ isCurbTouch }) => isCurbTouch).length,
		restartCount,
	};
};
