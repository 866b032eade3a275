import { createDemoSimulation } from "../../simulation/attempt";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { holdThrottleFor, startAttempt, startAttemptAt, waitInGear } from "./support/attempts";
import { createSampleLesson } from "./support/cases";
import { advanceUntil, driveDistance, followCoach } from "./support/driving";

const TRAFFIC = { obstacle: "traffic" };
const waitForPedestrianBehindCar = (simulation) => {
	const { actors, pose } = simulation.state;
	const pedestrian = actors.find(({ actorType }) => actorType === "pedestrian");
	simulation.input.gear = "reverse";
	advanceUntil(simulation, () => Math.abs(pedestrian.y - pose.y) < 0.5);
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
