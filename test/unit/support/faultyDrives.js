import { toRadians } from "../../../simulation/geometry/angles";
import { toLocalPoint, toWorldPoint } from "../../../simulation/geometry/frames";
import { getEntryDirection } from "../../../simulation/rules/moves";
import { getFrontGapM } from "../../../simulation/rules/passLimits";
import { getGear, MAX_STEER_RAD } from "../../../simulation/vehicle";
import { advanceFor, driveDistance } from "./driving";
import { driveRoadTest } from "./roadTests";

/** Drives `distanceM` in the entry direction; `lock` is 1 toward the side of the spot. */
export const driveIn = (simulation, distanceM, lock = 0) => {
	const { maneuver, roadSign } = simulation.lesson.layout;
	driveDistance(simulation, {
		distanceM: getEntryDirection(maneuver) * distanceM,
		steerRad: -lock * roadSign * MAX_STEER_RAD,
	});
};

/** Parks `offsetM` to the side. In a bay it drives only the last straight, to clear the neighbors. */
const parkAside = (lesson, offsetM) => {
	const { layout, plan } = lesson;
	const steps = plan.steps.slice(layout.siteType === "lot" ? -1 : 0);
	const { y: planOffsetM } = toLocalPoint(layout.targetPose, steps.at(-1).triggerPose);
	const { x, y } = toWorldPoint(steps[0].startPose, {
		x: 0,
		y: layout.roadSign * offsetM - planOffsetM,
	});
	const startPose = { ...steps[0].startPose, x, y };
	return driveRoadTest({ ...lesson, plan: { ...plan, startPose } }, { steps });
};

const parkAndThen = (driveOn) => (lesson, limit) =>
	driveRoadTest(lesson, { driveOn: (simulation) => driveOn(simulation, limit) });

const rockBackAndForth = parkAndThen((simulation, { max }) => {
	for (let index = 0; index <= 2 * max; index++) driveIn(simulation, index % 2 ? 0.2 : -0.2);
});

const omitCheck = (omittedId) => (lesson) =>
	driveRoadTest(lesson, { isOmitted: ({ checkId }) => checkId === omittedId });

/** Goes straight on from the diagonal, or from the end of a bay, in presses of `pressS` until a contact. */
const driveIntoCurb = (pressS) => (lesson) => {
	const { steps } = lesson.plan;
	const stepCount = steps.findIndex(({ textKey }) => textKey === "swingIn") + 1 || steps.length;
	const driveOn = (simulation) => {
		if (stepCount === steps.length) driveIn(simulation, -2);
		const gear = getGear(getEntryDirection(lesson.layout.maneuver));
		for (let index = 0; index < 100 && !simulation.getSnapshot().contact; index++) {
			Object.assign(simulation.input, { gear, wheelRad: 0, isThrottlePressed: true });
			advanceFor(simulation, pressS);
			simulation.stop();
		}
	};
	return driveRoadTest(lesson, { steps: steps.slice(0, stepCount), driveOn });
};

/** For each criterion, a drive that breaks it: `(lesson, limit) => result`. */
export const FAULTY_DRIVES = {
	completion: (lesson) => driveRoadTest(lesson, { steps: lesson.plan.steps.slice(0, 2) }),
	angle: parkAndThen((simulation, { max }) => {
		const distanceM = simulation.lesson.layout.vehicle.turningRadiusM * toRadians(max + 1);
		driveIn(simulation, -distanceM, -1);
	}),
	curb: (lesson, { max }) => parkAside(lesson, max / 100 - 0.15),
	center: (lesson, { max }) => parkAside(lesson, max / 100 + 0.1),
	insideLines: (lesson) => parkAside(lesson, 0.5),
	// Cars or cones close both ends of most spots, so the car that is beyond one stands beside it.
	insideSpot: (lesson) => driveRoadTest(lesson, { steps: lesson.plan.steps.slice(0, 1) }),
	insideBay: parkAndThen((simulation, { max }) => driveIn(simulation, -max / 100 - 0.7)),
	midway: parkAndThen((simulation, { max }) => driveIn(simulation, max / 100 + 0.15)),
	frontGap: parkAndThen((simulation, { min }) => {
		const { lesson, state } = simulation;
		driveIn(simulation, min / 100 - 0.05 - getFrontGapM(lesson.layout, state.pose));
	}),
	movements: rockBackAndForth,
	directionChanges: rockBackAndForth,
	corrections: rockBackAndForth,
	time: parkAndThen((simulation, { max }) => advanceFor(simulation, max)),
	signals: omitCheck("approachSignal"),
	observation: omitCheck("allAround"),
	curbTouch: driveIntoCurb(1),
	curbStrike: driveIntoCurb(10),
	obstacleContact: parkAndThen((simulation) =>
		driveIn(simulation, -4, simulation.lesson.layout.siteType === "lot" ? 1 : 0),
	),
};
