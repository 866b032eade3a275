import { ACTOR_SIZES, createDemoSimulation } from "../../simulation/attempt";
import { getBoxClearanceM } from "../../simulation/geometry/boxes";
import { isInPathZone } from "../../simulation/traffic/pathZone";
import {
	getGear,
	getVehicleBox,
	MAX_STEER_RAD,
	MAX_WHEEL_RAD,
	toWheelRad,
} from "../../simulation/vehicle";
import { holdThrottleFor, startAttempt, startAttemptAt } from "./support/attempts";
import { createSampleLesson, MANEUVER_IDS } from "./support/cases";
import {
	advanceFor,
	advanceUntil,
	driveDistance,
	driveSegments,
	followCoach,
} from "./support/driving";

const TRAFFIC = { obstacle: "traffic" };
const OBSERVATION_DURATION_S = 70;
const SAMPLE_INTERVAL_S = 0.1;

const waitInGear = (simulation, durationS) => {
	simulation.input.gear = "drive";
	advanceFor(simulation, durationS);
};

/** Drives the plan with the throttle held throughout, up to the first contact. */
const driveWithoutYielding = (simulation) => {
	const { input, state, lesson } = simulation;
	let endM = 0;
	for (const { distanceM, steerRad } of lesson.plan.segments) {
		endM += distanceM;
		simulation.stop();
		Object.assign(input, {
			gear: getGear(distanceM),
			wheelRad: toWheelRad(steerRad),
			isThrottlePressed: true,
		});
		advanceUntil(
			simulation,
			() =>
				simulation.getSnapshot().contact || Math.sign(distanceM) * (endM - state.travelledM) <= 0,
		);
	}
};

const waitForPedestrianBehindCar = (simulation) => {
	const { actors, pose } = simulation.state;
	const pedestrian = actors.find(({ actorType }) => actorType === "pedestrian");
	simulation.input.gear = "reverse";
	advanceUntil(simulation, () => Math.abs(pedestrian.y - pose.y) < 0.5);
};

/** Watches the traffic around a car that stands at `pose`, and returns the extremes. */
const observeTraffic = (lesson, pose, gear) => {
	const { vehicle, obstacles, curbs } = lesson.layout;
	const simulation = startAttemptAt(lesson, pose, "guided");
	const { state } = simulation;
	const learner = { vehicle, pose, box: getVehicleBox(vehicle, pose) };
	const hiddenTimesS = state.actors.map(() => 0);
	const extremes = { minGapM: Infinity, minNoticeS: Infinity, maxWaitS: 0 };
	let clearTimeS = 0;
	simulation.input.gear = gear;

	while (state.timeS < OBSERVATION_DURATION_S) {
		simulation.advance(SAMPLE_INTERVAL_S);
		const boxes = [learner.box, ...obstacles];
		state.actors.forEach((actor, index) => {
			if (!actor.isActive) {
				hiddenTimesS[index] = state.timeS;
				return;
			}
			const body = { ...actor, ...ACTOR_SIZES[actor.actorType], cornerRadiusM: 0.25, speedMps: 0 };
			extremes.minGapM = Math.min(
				extremes.minGapM,
				...boxes.map((box) => getBoxClearanceM(body, box)),
			);
			boxes.push(body);
			const isInZoneAt = (steerRad) =>
				[1, -1].some((direction) => isInPathZone(body, { ...learner, steerRad }, direction, curbs));
			if ([-MAX_STEER_RAD, 0, MAX_STEER_RAD].some(isInZoneAt)) {
				extremes.minNoticeS = Math.min(extremes.minNoticeS, state.timeS - hiddenTimesS[index]);
			}
		});
		if (!simulation.getSnapshot().hazard) clearTimeS = state.timeS;
		extremes.maxWaitS = Math.max(extremes.maxWaitS, state.timeS - clearTimeS);
	}
	return extremes;
};

test.each([
	["parallel-right-three", "traffic", ["car", "cyclist", "pedestrian"]],
	["angled-left", "traffic", ["cyclist", "pedestrian"]],
	["parallel-right-three", "none", []],
])("%s with %s has these road users on the move: %p", (maneuverId, obstacle, expectedTypes) => {
	const simulation = startAttempt("test", { maneuverId, obstacle });
	waitInGear(simulation, 40);
	const movedActors = simulation.state.actors.filter(({ travelledM }) => travelledM > 10);

	expect(movedActors.map(({ actorType }) => actorType).sort()).toEqual(expectedTypes);
});

test("reversing while the pedestrian crosses ends a Test attempt", () => {
	const simulation = startAttempt("test", TRAFFIC);
	waitForPedestrianBehindCar(simulation);
	expect(simulation.getSnapshot().contact).toBeNull();
	holdThrottleFor(simulation, "reverse", 0.1);

	const rearBumperX = simulation.state.pose.x - simulation.lesson.layout.vehicle.rearOverhangM;
	expect(simulation.getSnapshot().status).toBe("ended");
	expect(simulation.finish()).toMatchObject({
		collided: true,
		contacts: [{ target: "pedestrian", carPart: "rear", x: expect.closeTo(rearBumperX) }],
		diagnosis: { cause: "traffic" },
	});
});

test("a pedestrian behind the car is outside the path zone in drive", () => {
	const simulation = startAttempt("test", TRAFFIC);
	waitForPedestrianBehindCar(simulation);
	holdThrottleFor(simulation, "drive", 1);

	expect(simulation.state.travelledM).toBeGreaterThan(0.2);
	expect(simulation.finish().collided).toBe(false);
});

test.each([
	["parallel-right-three", "drive", [0, 2, 3, 4, 5, 6], 4],
	["parallel-left-three", "reverse", [0, 3, 5, 6], 2.5],
	["pullOut-right", "reverse", [5, 6, 7], 1.5],
])(
	"in %s, a straight path in %s beside the cyclist is no collision",
	(maneuverId, gear, delaysS, durationS) => {
		for (const delayS of delaysS) {
			const simulation = startAttempt("test", { ...TRAFFIC, maneuverId });
			waitInGear(simulation, delayS);
			holdThrottleFor(simulation, gear, durationS);

			expect(simulation.finish().contacts).toEqual([]);
		}
	},
);

test.each([
	["drive", "left", ["cyclist"]],
	["drive", "straight", []],
	["reverse", "right", ["cyclist"]],
	["reverse", "straight", []],
])(
	"with the cyclist at the front left, %s with the wheel %s meets %j",
	(gear, wheel, expectedTargets) => {
		const simulation = startAttempt("test", TRAFFIC);
		const { actors, pose } = simulation.state;
		const cyclist = actors.find(({ actorType }) => actorType === "cyclist");
		Object.assign(simulation.input, {
			gear,
			wheelRad: { left: 1, straight: 0, right: -1 }[wheel] * MAX_WHEEL_RAD,
		});
		advanceUntil(simulation, () => cyclist.isActive && cyclist.x > pose.x + 2.5);
		holdThrottleFor(simulation, gear, 0.5);

		expect(simulation.finish().contacts.map(({ target }) => target)).toEqual(expectedTargets);
	},
);

test("Guided sets the wait instruction and a zero speed while the pedestrian is a hazard", () => {
	const simulation = startAttempt("guided", TRAFFIC);
	waitForPedestrianBehindCar(simulation);
	holdThrottleFor(simulation, "reverse", 1);
	expect(simulation.getSnapshot()).toMatchObject({
		instruction: "wait",
		hazard: "pedestrian",
		hasMoved: false,
	});

	advanceUntil(simulation, () => simulation.getSnapshot().hasMoved);
	expect(simulation.finish().collided).toBe(false);
});

test("the demo waits for the cyclist and the pedestrian", () => {
	const demo = createDemoSimulation(createSampleLesson(TRAFFIC));
	const awaitedTypes = new Set();
	advanceUntil(demo, () => {
		const { status, hazard } = demo.getSnapshot();
		if (hazard && demo.state.speedMps === 0) awaitedTypes.add(hazard);
		if (status === "paused") demo.goToNextStep();
		return status === "finished";
	});

	expect([...awaitedTypes]).toEqual(expect.arrayContaining(["cyclist", "pedestrian"]));
});

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	test.each([
		["test", (simulation) => driveSegments(simulation, simulation.lesson.plan.segments)],
		["guided", (simulation) => followCoach(simulation)],
	])("a yielding driver passes at %s level after any start delay", (level, drive) => {
		for (const delayS of [0, 5, 11]) {
			const simulation = startAttempt(level, { ...TRAFFIC, maneuverId });
			waitInGear(simulation, delayS);
			drive(simulation);

			expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
		}
	});

	test("a driver that does not yield fails after any delay in neutral", () => {
		for (const delayS of [0, 9]) {
			const simulation = startAttempt("test", { ...TRAFFIC, maneuverId });
			advanceFor(simulation, delayS);
			driveWithoutYielding(simulation);

			expect(simulation.finish()).toMatchObject({ passed: false, diagnosis: { cause: "traffic" } });
		}
	});

	test("road users appear 3 s before the path zone, overlap nothing and block for under 12 s", () => {
		const lesson = createSampleLesson({ ...TRAFFIC, maneuverId, spotSize: "veryTight" });
		for (const { triggerPose, gear } of lesson.plan.steps.filter(
			({ isCorrection }) => !isCorrection,
		)) {
			const { minGapM, minNoticeS, maxWaitS } = observeTraffic(lesson, triggerPose, gear);

			expect(minGapM).toBeGreaterThan(0);
			expect(minNoticeS).toBeGreaterThanOrEqual(3);
			expect(maxWaitS).toBeLessThan(12);
		}
	});
});

test.each(["pullOut-right", "pullOut-left"])(
	"in %s, the passing car stops while the learner is in its lane",
	(maneuverId) => {
		const lesson = createSampleLesson({ ...TRAFFIC, maneuverId });
		const { roadSign } = lesson.layout;
		const simulation = startAttemptAt(
			lesson,
			{ x: 7, y: 5.2 * roadSign, headingRad: 0.6 * roadSign },
			"guided",
		);
		const passingCar = simulation.state.actors.find(({ actorType }) => actorType === "car");
		waitInGear(simulation, 50);
		const waitingX = passingCar.x;
		waitInGear(simulation, 1);
		expect(passingCar).toMatchObject({ isActive: true, x: waitingX });

		driveDistance(simulation, { distanceM: 0.05, steerRad: 0 });
		followCoach(simulation);
		expect(simulation.state.timeS).toBeLessThan(90);
		expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
	},
);
