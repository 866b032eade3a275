import { planRecovery } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { toRadians } from "../../simulation/geometry/angles";
import { roundToMultiple } from "../../simulation/geometry/scalars";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { isParked } from "../../simulation/rules/passChecks";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import {
	followCoachUntil,
	getOffsetPose,
	holdThrottleFor,
	releaseThrottle,
	startAttempt,
	startAttemptAt,
} from "./support/attempts";
import { createSampleLesson } from "./support/cases";
import { advanceFor, advanceUntil, driveDistance, followCoach } from "./support/driving";

jest.mock("../../simulation/planner", () => {
	const planner = jest.requireActual("../../simulation/planner");
	return { ...planner, planRecovery: jest.fn(planner.planRecovery) };
});

test("the coach names the gear, stops on the reference point and waits for a new press", () => {
	const simulation = startAttempt("guided");
	const [firstStep, secondStep] = simulation.lesson.plan.steps;
	expect(simulation.getSnapshot()).toMatchObject({ instruction: "prepare", needsGear: "drive" });

	holdThrottleFor(simulation, "drive", 15);
	expect(getHorizontalDistanceM(simulation.state.pose, firstStep.triggerPose)).toBeLessThan(0.001);
	expect(simulation.getSnapshot()).toMatchObject({
		instruction: "reached",
		reachedStep: firstStep,
	});
	expect(simulation.isIdle()).toBe(true);

	releaseThrottle(simulation);
	holdThrottleFor(simulation, "reverse", 15);
	releaseThrottle(simulation);
	expect(getHorizontalDistanceM(simulation.state.pose, secondStep.triggerPose)).toBeLessThan(0.001);
	expect(simulation.getSnapshot()).toMatchObject({
		instruction: "prepare",
		needsGear: null,
		needsWheel: "right",
	});
	expect(simulation.state.targetWheelRad).toBeCloseTo(-MAX_WHEEL_RAD);
});

test("the coach also pauses on the last reference point", () => {
	const simulation = startAttempt("guided", { maneuverId: "angled-right" });
	followCoachUntil(simulation, ({ isLast }) => isLast);
	simulation.input.wheelRad = 0;
	advanceFor(simulation, 2);
	holdThrottleFor(simulation, "drive", 15);

	expect(simulation.getSnapshot()).toMatchObject({
		instruction: "reached",
		reachedStep: { isLast: true },
	});
});

test.each([
	["wrongWay", "swingIn", MAX_WHEEL_RAD, "reverse"],
	["partialLock", "swingIn", 0, "reverse"],
	["wrongGear", "swingIn", -MAX_WHEEL_RAD, "drive"],
	["wrongGear", "pullAlongside", 0, "reverse"],
	["wrongGear", "reverseToTurn", 0, "drive"],
	["notStraight", "reverseDiagonally", -MAX_WHEEL_RAD, "reverse"],
])(
	"the coach brakes, names the mistake %s at %s and guides to a pass",
	(mistake, textKey, wheelRad, gear) => {
		const simulation = startAttempt("guided");
		followCoachUntil(simulation, (step) => step.textKey === textKey);
		const startPose = { ...simulation.state.pose };
		simulation.input.wheelRad = wheelRad;
		holdThrottleFor(simulation, gear, 5);

		expect(getHorizontalDistanceM(simulation.state.pose, startPose)).toBeLessThan(0.1);
		expect(simulation.getSnapshot()).toMatchObject({ instruction: "release", mistake });
		followCoach(simulation);
		expect(simulation.getSnapshot()).toMatchObject({ mistake: null, failure: null });
		expect(simulation.finish()).toMatchObject({ passed: true, moves: 3, contacts: [] });
	},
);

describe("a learner who stays in R in front of the car behind", () => {
	const forgetGear = () => {
		const simulation = startAttempt("guided", { spotSize: "medium" });
		followCoachUntil(simulation, ({ gear, index }) => gear === "drive" && index > 0);
		simulation.input.wheelRad = 0;
		holdThrottleFor(simulation, "reverse", 3);
		return simulation;
	};

	test("is stopped before a contact and told why", () => {
		const simulation = forgetGear();

		expect(simulation.getSnapshot()).toMatchObject({ mistake: "wrongGear", nearTarget: "car" });
		followCoach(simulation);
		expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
	});

	test("touches it on a second press, and is told at once that the attempt cannot pass", () => {
		const simulation = forgetGear();
		releaseThrottle(simulation);
		holdThrottleFor(simulation, "reverse", 3);

		expect(simulation.getSnapshot()).toMatchObject({
			contact: { target: "car", backOffGear: "drive" },
			needsGear: "drive",
			failure: "collision",
		});
		followCoach(simulation);
		expect(simulation.getSnapshot()).toMatchObject({ contact: null, failure: "collision" });
	});
});

test.each([
	["farFromCurb", "parallel-right-three", { y: 0.35 }],
	["closeToCurb", "parallel-right-three", { y: -0.15 }],
	["tailOut", "parallel-right-three", { y: -0.03, angleDeg: -4 }],
	["offCenter", "perpendicular-right-reverse", { y: 0.35 }],
])("from a finished position, the coach teaches the fix %s in %s", (fixId, maneuverId, offset) => {
	const lesson = createSampleLesson({ maneuverId });
	const resumePoint = { pose: getOffsetPose(lesson.layout, offset) };
	const simulation = createAttemptSimulation({ lesson, level: "guided", resumePoint });

	expect(simulation.state.step).toMatchObject({ fixId, startsFix: true });
	followCoach(simulation);
	expect(isParked(lesson.layout, simulation.state.pose)).toBe(true);
	expect(simulation.finish().contacts).toEqual([]);
});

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
	expect(travelledM - simulation.state.travelledM).toBeCloseTo(0.7, 1);
	followCoach(simulation);
	expect(simulation.finish().passed).toBe(true);
});

test("after a tire touches the curb, the coach leads away from it", () => {
	const lesson = createSampleLesson();
	const simulation = startAttemptAt(lesson, { x: 2.4, y: 0.8, headingRad: 0.6 }, "guided");
	while (!simulation.getSnapshot().contact) {
		releaseThrottle(simulation);
		holdThrottleFor(simulation, "reverse", 0.4);
	}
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
			followCoachUntil(simulation, ({ wheel }) => wheel === "unwind");
			input.isThrottlePressed = true;
			advanceUntil(simulation, () => {
				input.wheelRad = roundToMultiple(state.targetWheelRad, toRadians(40));
				advanceFor(simulation, reactionTimeS);
				return state.step?.wheel !== "unwind";
			});

			followCoach(simulation);
			expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
		}
	},
);

test.each([
	[[0.6], [1, 2, 3, 1, 2, 3, 4, 5, 6]],
	[
		[0, 0, 0.4],
		[1, 2, 3, 4, 5, null, 6],
	],
])("with turns late by %j m, the steps keep the lesson's numbers", (errorsM, expectedNumbers) => {
	const simulation = startAttempt("guided");
	const stepNumbers = [];
	simulation.subscribe(() => {
		const { step, stepNumber } = simulation.getSnapshot();
		if (step && stepNumber !== stepNumbers.at(-1)) stepNumbers.push(stepNumber);
	});
	followCoach(simulation, { getTurnErrorM: (turnIndex) => errorsM[turnIndex] ?? 0 });

	expect(stepNumbers).toEqual(expectedNumbers);
	expect(simulation.getSnapshot().stepCount).toBe(simulation.lesson.plan.steps.length);
});
