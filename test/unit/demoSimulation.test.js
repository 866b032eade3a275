import { createDemoSimulation } from "../../simulation/attempt";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { isParked } from "../../simulation/rules/passChecks";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { createSampleLesson, MANEUVER_IDS } from "./support/cases";
import { advanceFor, advanceUntil } from "./support/driving";

describe("createDemoSimulation", () => {
	const playToPause = (demo) => advanceUntil(demo, demo.isIdle);

	test.each(MANEUVER_IDS)("%s pauses on every reference point and ends parked", (maneuverId) => {
		const lesson = createSampleLesson({ maneuverId, spotSize: "tight" });
		const demo = createDemoSimulation(lesson);
		for (const step of lesson.plan.steps) {
			playToPause(demo);
			expect(demo.getSnapshot().step).toBe(step);
			expect(getHorizontalDistanceM(demo.state.pose, step.triggerPose)).toBeLessThan(0.005);
			demo.goToNextStep();
		}

		expect(demo.getSnapshot().status).toBe("finished");
		expect(isParked(lesson.layout, demo.state.pose)).toBe(true);
	});

	test("turns the wheel gradually before the car moves", () => {
		const demo = createDemoSimulation(createSampleLesson({ maneuverId: "angled-right" }));
		playToPause(demo);
		demo.goToNextStep();
		advanceFor(demo, 0.8);

		expect(demo.state.wheelRad).toBeLessThan(0);
		expect(demo.state.wheelRad).toBeGreaterThan(-MAX_WHEEL_RAD);
		expect(demo.state.speedMps).toBe(0);
	});

	test("with isNarrated, holds each step until releaseHold and is idle meanwhile", () => {
		const demo = createDemoSimulation(createSampleLesson(), { isNarrated: true });
		for (const step of demo.lesson.plan.steps) {
			advanceFor(demo, 10);
			expect(getHorizontalDistanceM(demo.state.pose, step.startPose)).toBeLessThan(0.005);
			expect(demo.isIdle()).toBe(true);
			demo.releaseHold();
			playToPause(demo);
			demo.goToNextStep();
		}
		expect(demo.getSnapshot().status).toBe("finished");
	});

	test("with isNarrated, keeps a hazard until releaseHold", () => {
		const demo = createDemoSimulation(createSampleLesson({ obstacle: "traffic" }), {
			isNarrated: true,
		});
		advanceFor(demo, 10);
		expect(demo.getSnapshot().hazard).toBeNull();
		advanceUntil(demo, () => {
			const { hazard, status } = demo.getSnapshot();
			if (status === "paused") demo.goToNextStep();
			if (!hazard) demo.releaseHold();
			return hazard;
		});
		const { hazard } = demo.getSnapshot();
		advanceFor(demo, 20);

		expect(demo.getSnapshot()).toMatchObject({ hazard, isHeld: true });
		expect(demo.state.speedMps).toBe(0);
	});

	test("next, previous, replay and restart move between the steps", () => {
		const lesson = createSampleLesson();
		const [firstStep, secondStep] = lesson.plan.steps;
		const demo = createDemoSimulation(lesson);
		const expectAfter = (navigate, status, stepNumber, expectedPose) => {
			navigate();
			expect(demo.getSnapshot()).toMatchObject({ status, stepNumber });
			expect(getHorizontalDistanceM(demo.state.renderPose, expectedPose)).toBeCloseTo(0, 6);
		};

		expectAfter(demo.goToNextStep, "paused", 1, firstStep.triggerPose);
		expectAfter(demo.goToNextStep, "playing", 2, secondStep.startPose);
		expectAfter(demo.goToNextStep, "paused", 2, secondStep.triggerPose);
		expectAfter(demo.replayStep, "playing", 2, secondStep.startPose);
		expectAfter(demo.goToPreviousStep, "playing", 1, firstStep.startPose);
		playToPause(demo);
		expectAfter(demo.restart, "playing", 1, firstStep.startPose);
	});
});
