import { LEVELS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { MAX_STEER_RAD, MAX_WHEEL_RAD } from "../../simulation/vehicle";
import {
	holdThrottleFor,
	recordEvents,
	releaseThrottle,
	startAttempt,
	startAttemptAt,
} from "./support/attempts";
import { createSampleLesson } from "./support/cases";
import { advanceFor, advanceUntil, driveDistance, driveSegments } from "./support/driving";
import { getObstacleClearanceM, runScript } from "./support/inputScripts";
import { getFailedCheckIds } from "./support/results";

describe("time step", () => {
	test("the path is the same at 20 and 120 fps", () => {
		const script = [
			{ gear: "drive", isThrottlePressed: true, durationS: 3.5 },
			{ wheelRad: 4, durationS: 1.25 },
			{ gear: "reverse", wheelRad: -2, durationS: 3 },
		];
		const [slowPath, fastPath] = [20, 120].map(
			(frameRate) => runScript(startAttempt("test"), script, 1 / frameRate).path,
		);

		expect(slowPath.length).toBeGreaterThan(40);
		expect(fastPath).toEqual(slowPath);
	});

	test.each([
		[10, 0.25],
		[-1, 0],
		[NaN, 0],
	])("advance(%p) simulates %p s", (deltaS, expectedTimeS) => {
		const simulation = startAttempt("test");
		simulation.advance(deltaS);

		expect(simulation.state.timeS).toBeCloseTo(expectedTimeS);
	});

	test("renderPose moves in a frame that is shorter than a time step", () => {
		const simulation = startAttempt("test");
		const { pose, renderPose } = simulation.state;
		holdThrottleFor(simulation, "drive", 2);
		const expectedX = (renderPose.x + pose.x) / 2;
		simulation.advance(1 / 120);

		expect(renderPose.x).toBeCloseTo(expectedX, 6);
		expect(renderPose.x).toBeLessThan(pose.x);
	});

	test("isIdle is false from an input until the wheel and the car are at rest", () => {
		const simulation = startAttempt("test");
		expect(simulation.isIdle()).toBe(true);

		simulation.input.wheelRad = 2 * MAX_WHEEL_RAD;
		advanceFor(simulation, 0.2);
		expect(simulation.isIdle()).toBe(false);

		holdThrottleFor(simulation, "drive", 1);
		expect(simulation.isIdle()).toBe(false);

		releaseThrottle(simulation);
		expect(simulation.isIdle()).toBe(true);
		expect(simulation.state.steerRad).toBeCloseTo(MAX_STEER_RAD);
		expect(simulation.state.renderPose).toEqual(simulation.state.pose);
	});

	test.each(LEVELS)("%s publishes nothing between discrete events", (level) => {
		const simulation = startAttempt(level);
		holdThrottleFor(simulation, "drive", 0.5);
		const listener = jest.fn();
		simulation.subscribe(listener);
		advanceFor(simulation, 2);

		expect(simulation.state.speedMps).toBeGreaterThan(0.5);
		expect(listener).not.toHaveBeenCalled();
	});
});

describe("throttle", () => {
	test.each([
		["drive", 8],
		["reverse", -5],
		["neutral", 0],
	])("a sustained hold in %s settles at %p km/h", (gear, expectedKmh) => {
		const simulation = startAttempt("test");
		holdThrottleFor(simulation, gear, 8);

		expect(simulation.state.speedMps * 3.6).toBeCloseTo(expectedKmh, 6);
	});

	test("a press creeps at 1 km/h", () => {
		const simulation = startAttempt("test");
		holdThrottleFor(simulation, "drive", 0.45);

		expect(simulation.state.speedMps * 3.6).toBeCloseTo(1);
	});

	test.each([0.05, 0.15, 0.25])("a tap of %p s moves the car by at most 5 cm", (durationS) => {
		const simulation = startAttempt("test");
		holdThrottleFor(simulation, "drive", durationS);
		releaseThrottle(simulation);

		expect(simulation.state.travelledM).toBeGreaterThan(0);
		expect(simulation.state.travelledM).toBeLessThanOrEqual(0.05);
	});

	test("stop releases the throttle and zeroes the speed", () => {
		const simulation = startAttempt("test");
		holdThrottleFor(simulation, "drive", 3);
		const expectedTravelledM = simulation.state.travelledM;
		simulation.stop();
		advanceFor(simulation, 1);

		expect(simulation.state.travelledM).toBe(expectedTravelledM);
	});
});

describe("contact", () => {
	/** Reverses at the curb in presses of `pressDurationS`; a longer press reaches a higher speed. */
	const reverseIntoCurb = (obstacle, pressDurationS = 1) => {
		const lesson = createSampleLesson({ obstacle });
		const simulation = startAttemptAt(lesson, { x: 3.2, y: 2, headingRad: 1 });
		while (!simulation.getSnapshot().contact) {
			simulation.stop();
			holdThrottleFor(simulation, "reverse", pressDurationS);
		}
		return simulation;
	};

	test("a collision ends a Test attempt as failed", () => {
		const simulation = startAttempt("test", { maneuverId: "pullOut-right", obstacle: "van" });
		holdThrottleFor(simulation, "drive", 5);

		expect(simulation.getSnapshot()).toMatchObject({
			status: "ended",
			contact: { target: "van", carPart: "front" },
		});
		expect(simulation.finish()).toMatchObject({ collided: true, passed: false });
	});

	test.each(["guided", "cues"])("a collision in %s stops the car and lets it back off", (level) => {
		const simulation = startAttempt(level, { maneuverId: "pullOut-right", spotSize: "veryTight" });
		const contactEvents = recordEvents(simulation, "contact");
		holdThrottleFor(simulation, "drive", 5);
		if (level === "guided") {
			// The coach brakes the first press.
			releaseThrottle(simulation);
			holdThrottleFor(simulation, "drive", 5);
		}
		expect(contactEvents).toHaveLength(1);
		expect(getObstacleClearanceM(simulation)).toBeCloseTo(0, 2);
		expect(simulation.isIdle()).toBe(true);

		releaseThrottle(simulation);
		holdThrottleFor(simulation, "reverse", 0.8);
		expect(simulation.getSnapshot()).toMatchObject({ status: "driving", contact: null });
		expect(getFailedCheckIds(simulation.finish())).toContain("collision");
	});

	test("the car cannot tunnel through a post at full speed and 4 fps", () => {
		const lesson = createSampleLesson({ obstacle: "post" });
		const { x, y } = lesson.plan.startPose;
		const post = { ...lesson.layout.obstacles.at(-1), x: x + 14, y: y + 0.85 };
		const layout = { ...lesson.layout, obstacles: [post] };
		const simulation = createAttemptSimulation({ lesson: { ...lesson, layout }, level: "test" });
		const script = [{ gear: "drive", isThrottlePressed: true, durationS: 12 }];

		expect(runScript(simulation, script, 0.25).contacts).toMatchObject([
			{ target: "post", carPart: "frontLeft" },
		]);
	});

	test("a tire against a normal curb stops the car without a collision", () => {
		const simulation = reverseIntoCurb("none");

		expect(simulation.state.speedMps).toBe(0);
		expect(simulation.getSnapshot().status).toBe("driving");
		expect(simulation.finish()).toMatchObject({
			collided: false,
			contacts: [{ target: "curb", carPart: "rearRight" }],
		});
	});

	test.each([
		[2.9, { status: "driving", contact: { target: "curb", isCollision: false } }],
		[3.1, { status: "ended", contact: { target: "curb", isCollision: true } }],
	])("a curb contact at %p km/h gives %j", (speedKmh, expectedSnapshot) => {
		const runUp = startAttempt("test");
		holdThrottleFor(runUp, "reverse", 0);
		advanceUntil(runUp, () => runUp.state.speedMps < -speedKmh / 3.6);
		const lesson = createSampleLesson();
		const tireOffsetM = (lesson.layout.vehicle.widthM / 2) * Math.cos(1);
		const y = tireOffsetM - runUp.state.travelledM * Math.sin(1);
		const simulation = startAttemptAt(lesson, { x: 2.5, y, headingRad: 1 });
		holdThrottleFor(simulation, "reverse", 6);

		expect(simulation.getSnapshot()).toMatchObject(expectedSnapshot);
		expect(simulation.finish().collided).toBe(expectedSnapshot.contact.isCollision);
	});

	test("the body against a high curb is a collision", () => {
		expect(reverseIntoCurb("highCurb").finish()).toMatchObject({
			collided: true,
			contacts: [{ target: "highCurb", carPart: "rearRight" }],
		});
	});

	test("the bounds stop the car without a collision", () => {
		const simulation = startAttempt("test");
		holdThrottleFor(simulation, "drive", 20);

		expect(simulation.state.pose.x).toBeLessThan(simulation.lesson.layout.bounds.maxX);
		expect(simulation.finish()).toMatchObject({
			collided: false,
			contacts: [{ target: "bounds" }],
		});
	});
});

test("the event log has the time and path index of gear changes at a standstill and of contacts", () => {
	const simulation = startAttempt("test", { maneuverId: "pullOut-right" });
	for (const gear of ["reverse", "neutral"]) {
		simulation.input.gear = gear;
		advanceFor(simulation, 1);
	}
	holdThrottleFor(simulation, "drive", 5);
	const { events, contacts, path, durationS } = simulation.finish();
	const end = { timeS: expect.closeTo(path.at(-1).t, 1), pathIndex: path.length - 1 };

	expect(events).toMatchObject([
		{ eventType: "gearChanged", gear: "reverse", timeS: 0.02, pathIndex: 0 },
		{ eventType: "gearChanged", gear: "neutral", timeS: 1.02, pathIndex: 0 },
		{ eventType: "gearChanged", gear: "drive", timeS: 2.02, pathIndex: 0 },
		{ eventType: "contact", isCollision: true, ...end },
		{ eventType: "ended", ...end },
	]);
	expect(contacts).toEqual([events[3]]);
	expect(durationS).toBeCloseTo(events[4].timeS, 0);
});

test("a resumed attempt starts just before the turn, is practice and can pass", () => {
	const lesson = createSampleLesson({ spotSize: "tight" });
	const { steps, moveCount } = lesson.plan;
	const [, step, lastTurnStep] = steps.filter(({ isTurn }) => isTurn);
	const resumePoint = { stepIndex: step.index };
	const simulation = createAttemptSimulation({ lesson, level: "cues", resumePoint });
	const { pose, remainingM, steerRad } = simulation.state;
	expect(getHorizontalDistanceM(pose, step.triggerPose)).toBeCloseTo(1.2, 1);
	expect(simulation.input).toMatchObject({ gear: "reverse", isThrottlePressed: false });

	driveDistance(simulation, { distanceM: -remainingM, steerRad });
	driveSegments(simulation, steps.slice(step.index + 1));
	expect(simulation.finish()).toMatchObject({
		passed: true,
		isPractice: true,
		moves: moveCount,
		turnTimings: [step, lastTurnStep].map(({ index }) => ({ stepIndex: index, deltaM: 0 })),
	});
});
