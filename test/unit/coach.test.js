import * as fc from "fast-check";
import { createLesson, planRecovery, SITUATIONS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { toRadians } from "../../simulation/geometry/angles";
import { roundToMultiple } from "../../simulation/geometry/scalars";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { isParked } from "../../simulation/rules/passChecks";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import {
	holdThrottleFor,
	recordEvents,
	releaseThrottle,
	startAttempt,
	startAttemptAt,
} from "./support/attempts";
import {
	createSampleLesson,
	createSizedScenarios,
	MANEUVER_IDS,
	sampleCars,
} from "./support/cases";
import {
	advanceFor,
	advanceUntil,
	driveDistance,
	driveSegments,
	followCoach,
	obeyInstruction,
} from "./support/driving";

jest.mock("../../simulation/plans", () => {
	const plans = jest.requireActual("../../simulation/plans");
	return { ...plans, planRecovery: jest.fn(plans.planRecovery) };
});

const followCoachUntil = (simulation, isExpectedStep) => {
	advanceUntil(simulation, () => {
		if (isExpectedStep(simulation.state.step)) return true;
		obeyInstruction(simulation);
		return false;
	});
	releaseThrottle(simulation);
};

describe("Guided", () => {
	test("the coach names the gear, stops on the reference point and waits for a new press", () => {
		const simulation = startAttempt("guided");
		const [firstStep, secondStep] = simulation.lesson.plan.steps;
		expect(simulation.getSnapshot()).toMatchObject({ instruction: "prepare", needsGear: "drive" });

		holdThrottleFor(simulation, "drive", 15);
		expect(getHorizontalDistanceM(simulation.state.pose, firstStep.triggerPose)).toBeLessThan(
			0.001,
		);
		expect(simulation.getSnapshot()).toMatchObject({ instruction: "release", stepNumber: 2 });
		expect(simulation.isIdle()).toBe(true);

		releaseThrottle(simulation);
		holdThrottleFor(simulation, "reverse", 15);
		releaseThrottle(simulation);
		expect(getHorizontalDistanceM(simulation.state.pose, secondStep.triggerPose)).toBeLessThan(
			0.001,
		);
		expect(simulation.getSnapshot()).toMatchObject({
			instruction: "prepare",
			needsGear: null,
			needsWheel: "right",
		});
		expect(simulation.state.targetWheelRad).toBeCloseTo(-MAX_WHEEL_RAD);
	});

	test.each([
		["wrongWay", MAX_WHEEL_RAD, "reverse", "turnWrongWay"],
		["partialLock", 0, "reverse", "turnLate"],
		["wrongGear", -MAX_WHEEL_RAD, "drive", expect.not.stringMatching("none")],
	])(
		"the coach brakes, names the mistake %s and talks the learner in",
		(expectedMistake, wheelRad, gear, cause) => {
			const simulation = startAttempt("guided");
			followCoachUntil(simulation, ({ wheel }) => wheel === "fullRight");
			const turnPose = { ...simulation.state.pose };
			simulation.input.wheelRad = wheelRad;
			holdThrottleFor(simulation, gear, 5);
			const { mistake, recovery, plan } = simulation.getSnapshot();

			expect(getHorizontalDistanceM(simulation.state.pose, turnPose)).toBeLessThan(0.6);
			expect(mistake).toBe(expectedMistake);
			expect(recovery).not.toBeNull();
			expect(getHorizontalDistanceM(plan.startPose, simulation.state.pose)).toBeCloseTo(0, 6);
			followCoach(simulation);
			expect(simulation.finish()).toMatchObject({ passed: true, diagnosis: { cause } });
		},
	);

	test.each([
		[0, "reverse"],
		[1, "drive"],
	])(
		"the wrong gear on straight step %d keeps the lesson's reference points",
		(stepIndex, gear) => {
			const simulation = startAttempt("guided");
			followCoachUntil(simulation, ({ index }) => index === stepIndex);
			const startPose = { ...simulation.state.pose };
			holdThrottleFor(simulation, gear, 5);

			expect(getHorizontalDistanceM(simulation.state.pose, startPose)).toBeLessThan(0.6);
			expect(simulation.getSnapshot()).toMatchObject({ mistake: "wrongGear", recovery: null });
			followCoach(simulation);
			expect(simulation.getSnapshot()).toMatchObject({
				mistake: null,
				plan: simulation.lesson.plan,
			});
			expect(simulation.finish()).toMatchObject({
				passed: true,
				turnTimings: Array(3).fill({ deltaM: expect.closeTo(0) }),
			});
		},
	);

	test.each(MANEUVER_IDS)(
		"%s is driven without contact by a learner who steers only until the coach is satisfied",
		(maneuverId) => {
			for (const obstacle of ["none", "post", "highCurb"]) {
				const simulation = startAttempt("guided", { maneuverId, obstacle, spotSize: "veryTight" });
				const { input } = simulation;
				advanceUntil(simulation, () => {
					const { instruction, needsWheel } = simulation.getSnapshot();
					const { wheelRad } = input;
					obeyInstruction(simulation);
					input.wheelRad = wheelRad + toRadians({ left: 1.9, right: -1.9 }[needsWheel] ?? 0);
					return instruction === "finish";
				});

				expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
			}
		},
	);

	test("where no recovery plan exists, the coach has the learner back off and then plans", () => {
		const simulation = startAttempt("guided");
		planRecovery.mockReturnValueOnce(null);
		simulation.input.wheelRad = MAX_WHEEL_RAD;
		holdThrottleFor(simulation, "drive", 5);
		releaseThrottle(simulation);
		const { travelledM } = simulation.state;
		expect(simulation.getSnapshot()).toMatchObject({
			instruction: "backOff",
			needsGear: "reverse",
			step: null,
		});

		followCoachUntil(simulation, (step) => step !== null);
		expect(travelledM - simulation.state.travelledM).toBeCloseTo(0.45, 1);
		followCoach(simulation);
		expect(simulation.finish().passed).toBe(true);
	});

	test("turns made on a recovery plan are not timed against the first plan", () => {
		const simulation = startAttempt("guided");
		followCoach(simulation, { getTurnErrorM: (turnIndex) => (turnIndex === 0 ? -0.4 : 0) });

		expect(simulation.finish()).toMatchObject({
			turnTimings: [{ deltaM: -0.4 }],
			diagnosis: { cause: "turnEarly", outcome: "passed" },
		});
	});

	test("after a tire touches the curb, the coach leads away from it", () => {
		const lesson = createSampleLesson();
		const simulation = startAttemptAt(lesson, { x: 2.4, y: 0.8, headingRad: 0.6 }, "guided");
		holdThrottleFor(simulation, "reverse", 0.1);
		driveDistance(simulation, { distanceM: -1, steerRad: 0 });
		expect(simulation.getSnapshot()).toMatchObject({
			contact: { target: "curb", backOffGear: "drive" },
			needsGear: "drive",
		});

		followCoach(simulation);
		expect(isParked(lesson.layout, simulation.state.pose)).toBe(true);
		expect(simulation.finish().contacts).toHaveLength(1);
	});

	test("a learner who drives out of a finished position gets new steps", () => {
		const simulation = startAttempt("guided", { maneuverId: "angled-right" });
		followCoach(simulation);
		driveDistance(simulation, { distanceM: -2, steerRad: 0 });

		expect(simulation.getSnapshot()).toMatchObject({ instruction: "prepare", needsGear: "drive" });
	});

	test.each(["none", "highCurb", "post"])(
		"a slow, coarse thumb can follow an unwind (%s)",
		(obstacle) => {
			for (const reactionTimeS of [0.3, 0.7, 1.5]) {
				const simulation = startAttempt("guided", {
					maneuverId: "forwardParallel-right",
					obstacle,
				});
				const { input, state } = simulation;
				const replanEvents = recordEvents(simulation, "replanned");
				followCoachUntil(simulation, ({ wheel }) => wheel === "unwind");
				input.isThrottlePressed = true;
				advanceUntil(simulation, () => {
					input.wheelRad = roundToMultiple(state.targetWheelRad, toRadians(40));
					advanceFor(simulation, reactionTimeS);
					return state.step?.wheel !== "unwind";
				});

				expect(replanEvents).toEqual([]);
				expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
			}
		},
	);

	test("a driver with errors of up to ±0.5 m on each entry turn ends parked in 95% of runs", () => {
		const scenarios = MANEUVER_IDS.flatMap((maneuverId) => createSizedScenarios({ maneuverId }));
		const cars = sampleCars(3 * scenarios.length, 5);
		const errorsCm = fc.sample(fc.noBias(fc.integer({ min: -50, max: 50 })), {
			numRuns: 3 * cars.length,
			seed: 6,
		});
		const parkedCars = cars.filter((car, index) => {
			const obstacle =
				SITUATIONS[(index + Math.floor(index / scenarios.length)) % SITUATIONS.length];
			const lesson = createLesson({ ...scenarios[index % scenarios.length], obstacle }, car);
			const simulation = createAttemptSimulation({ lesson, level: "guided" });
			followCoach(simulation, { getTurnErrorM: () => errorsCm.pop() / 100 });
			return isParked(lesson.layout, simulation.state.pose);
		});

		expect(parkedCars.length / cars.length).toBeGreaterThanOrEqual(0.95);
	});
});

describe("Cues", () => {
	test("the pulse builds over the last half meter, and nothing brakes", () => {
		const simulation = startAttempt("cues");
		const { state } = simulation;
		const [step] = simulation.lesson.plan.steps;
		const intensities = [-0.6, -0.25, 0, 0.6].map((offsetM) => {
			driveDistance(simulation, {
				distanceM: step.distanceM + offsetM - state.travelledM,
				steerRad: 0,
			});
			return state.cueIntensity;
		});

		expect(intensities).toEqual([0, expect.closeTo(0.5), expect.closeTo(1), 0]);
		expect(simulation.getSnapshot().instruction).toBeNull();
		expect(state.targetWheelRad).toBeNull();
	});

	test.each(MANEUVER_IDS)("%s pulses once at each reference point", (maneuverId) => {
		const simulation = startAttempt("cues", { maneuverId, spotSize: "veryTight" });
		const { steps, segments } = simulation.lesson.plan;
		const reachedEvents = recordEvents(simulation, "stepReached");
		driveSegments(simulation, segments);

		expect(reachedEvents.map(({ step }) => step.index)).toEqual(steps.map(({ index }) => index));
	});

	test("the pulses come again after the learner pulls out and starts over", () => {
		const simulation = startAttempt("cues");
		const [approach, reverse, swing] = simulation.lesson.plan.steps;
		const retrace = (step) => ({ ...step, distanceM: -step.distanceM });
		driveSegments(simulation, [approach, reverse, swing, retrace(swing), retrace(reverse)]);
		const reachedEvents = recordEvents(simulation, "stepReached");
		driveSegments(simulation, [{ ...reverse, distanceM: reverse.distanceM - 0.4 }, swing]);

		expect(reachedEvents.map(({ step }) => step.index)).toEqual([reverse.index, swing.index]);
	});
});

test("Test level shows no step, mark or pulse", () => {
	const simulation = startAttempt("test");
	driveDistance(simulation, simulation.lesson.plan.steps[0]);

	expect(simulation.state).toMatchObject({ step: null, targetWheelRad: null, cueIntensity: 0 });
});
