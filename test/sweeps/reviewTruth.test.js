import { describeDiagnosis } from "../../captions/diagnosisText";
import { describeStep } from "../../captions/stepCaptions";
import { SPOT_SIZES } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { classifyTiming } from "../../simulation/scoring/turnTimings";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { holdThrottleFor, releaseThrottle, startAttempt } from "../unit/support/attempts";
import { createSampleLesson, MANEUVER_IDS } from "../unit/support/cases";
import {
	advanceUntil,
	drivePlan,
	followCoach,
	getTurnSteps,
	obeyInstruction,
} from "../unit/support/driving";
import { createFormat } from "../unit/support/format";
import { driveWithMistakes } from "../unit/support/mistakes";
import { drawMistakes, driveAsLearner } from "../unit/support/randomDrives";
import { findFalseStatements } from "../unit/support/reviewOracle";

const DRIVES_PER_LESSON = 8;

const getCardText = (result) => {
	const format = createFormat("en");
	const step = result.plan.steps[result.diagnosis.stepIndex];
	return describeDiagnosis(
		format.t,
		format,
		result,
		step && describeStep(step, result.layout, format),
	);
};

const getTimingClasses = (result) =>
	result.turnTimings.map((timing) => classifyTiming(result, timing));

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	const lessons = SPOT_SIZES.map((spotSize, index) =>
		createSampleLesson({
			maneuverId,
			spotSize,
			seed: 1000 * MANEUVER_IDS.indexOf(maneuverId) + 100 * index,
		}),
	);
	const clumsyDrives = lessons.flatMap((lesson) =>
		Array.from({ length: DRIVES_PER_LESSON }, (_, index) => ({
			lesson,
			mistakes: drawMistakes(lesson, lesson.scenario.seed + index),
		})),
	);

	test("every statement in the review of a clumsy drive holds for its path", () => {
		for (const { lesson, mistakes } of clumsyDrives) {
			const result = driveWithMistakes(lesson, mistakes);
			const { cause, stepIndex } = result.diagnosis;
			const blamedTimings = result.turnTimings.filter(
				(timing) => timing.stepIndex === stepIndex && /^turn(Early|Late|Missed)/.test(cause),
			);

			expect({ mistakes, statements: findFalseStatements(result) }).toEqual({
				mistakes,
				statements: [],
			});
			expect(blamedTimings.map((timing) => classifyTiming(result, timing))).not.toContain("onTime");
		}
	});

	test("every statement in the review of a simulated learner holds, and no taught fix is blamed", () => {
		for (const lesson of lessons) {
			const result = driveAsLearner(lesson);

			expect(findFalseStatements(result)).toEqual([]);
			expect(result.diagnosis.cause).not.toMatch(
				/^(wrongGear|turnWrongWay|notSteered|notStraight|slowSteering|partialLock)$/,
			);
		}
	});

	test("a drive on every cue has every turn on time and no step blamed", () => {
		for (const lesson of lessons) {
			const startOffsetM = lesson.layout.maneuver.hasApproach ? 0.2 : 0;
			const result = driveWithMistakes(lesson, { startOffsetM, obeysStops: true });

			expect(result.diagnosis.stepIndex).toBeNull();
			expect(result.turnTimings.filter(({ deltaM }) => Math.abs(deltaM) > 0.1)).toEqual([]);
		}
	});

	test("obeying the coach is not blamed, even when stopping short makes it plan again", () => {
		for (const spotSize of ["roomy", "veryTight"]) {
			const lesson = createSampleLesson({ maneuverId, spotSize });
			const simulation = createAttemptSimulation({ lesson, level: "guided" });
			const { state } = simulation;
			advanceUntil(simulation, () => {
				obeyInstruction(simulation);
				if (state.remainingM < 0.025 && state.speedMps !== 0) simulation.stop();
				return simulation.getSnapshot().instruction === "finish" && state.speedMps === 0;
			});
			const result = simulation.finish();

			expect(result.events).toContainEqual(expect.objectContaining({ eventType: "replanned" }));
			expect(result.diagnosis.cause).toBe("none");
			expect(getTimingClasses(result)).toEqual(getTurnSteps(lesson).map(() => "onTime"));
		}
	});
});

test("the oracle rejects a wrong distance, a wrong cause and a wrong outcome", () => {
	const lesson = createSampleLesson();
	const result = driveWithMistakes(lesson, { errorsM: { [getTurnSteps(lesson)[2].index]: -0.5 } });
	const doubleDelta = (timing) => ({ ...timing, deltaM: 2 * timing.deltaM });

	expect(findFalseStatements(result)).toEqual([]);
	for (const changes of [
		{
			turnTimings: result.turnTimings.map(doubleDelta),
			diagnosis: { ...result.diagnosis, amount: 1 },
		},
		{ diagnosis: { ...result.diagnosis, cause: "wrongGear" } },
		{ diagnosis: { ...result.diagnosis, outcome: "curbClose" } },
	]) {
		expect(findFalseStatements({ ...result, ...changes })).toHaveLength(1);
	}
});

describe.each([
	["roomy", 2],
	["veryTight", 1],
])("pulling out of a %s spot", (spotSize, stepNumber) => {
	const lesson = createSampleLesson({ maneuverId: "pullOut-right", spotSize });
	const earlierSteps = lesson.plan.steps.slice(0, stepNumber - 1);
	const swingOut = lesson.plan.steps[stepNumber - 1];

	test.each([
		["without steering", 0, `Step ${stepNumber}: turn the wheel`],
		["toward the curb", -swingOut.steerRad, `Step ${stepNumber}: steer the other way`],
	])("%s names the steering", (_, steerRad, expectedTitle) => {
		for (const leadingSegments of [[], earlierSteps]) {
			const result = drivePlan(lesson, [...leadingSegments, { distanceM: 3, steerRad }]);

			expect(getCardText(result)).toMatchObject({
				title: expectedTitle,
				fix: "Select D and turn the wheel full left.",
			});
			expect(getTimingClasses(result)).toEqual(["notTimed", "notTimed"]);
		}
	});
});

test("reversing first out of a very tight spot names the gear of step 1", () => {
	const lesson = createSampleLesson({ maneuverId: "pullOut-right", spotSize: "veryTight" });

	const { diagnosis } = drivePlan(lesson, [{ distanceM: -1, steerRad: 0 }]);

	expect(diagnosis).toMatchObject({ cause: "wrongGear", stepIndex: 0 });
});

test.each([
	["parallel-right-three", 2.8, "turnLate"],
	["parallel-left-two", 4, "turnLate"],
	["perpendicular-right-reverse", 3, "turnLate"],
	["forwardParallel-right", -2.8, "turnEarly"],
	["angled-left", -3, "turnEarly"],
])("%s with its first turn off by %p m is %s by that distance", (maneuverId, errorM, cause) => {
	const lesson = createSampleLesson({ maneuverId });
	const [{ index }] = getTurnSteps(lesson);
	const result = driveWithMistakes(lesson, { errorsM: { [index]: errorM }, isAiming: false });

	expect(result.diagnosis).toMatchObject({ cause, stepIndex: index, amount: Math.abs(errorM) });
});

test.each([
	["parallel-right-three", 0.11],
	["forwardParallel-right", 0.5],
])("backing into a car after %s is not blamed on a turn %p m late", (maneuverId, errorM) => {
	const lesson = createSampleLesson({ maneuverId });
	const mistakes = { errorsM: { [getTurnSteps(lesson)[0].index]: errorM } };
	const extraSegments = [{ distanceM: -15, steerRad: 0 }];

	expect(driveWithMistakes(lesson, mistakes).passed).toBe(true);
	expect(driveWithMistakes(lesson, { ...mistakes, extraSegments })).toMatchObject({
		diagnosis: { cause: "collision", stepIndex: null },
		resumePoint: null,
	});
});

test.each(["roomy", "veryTight"])(
	"staying in R at the forward step of a %s spot names the gear",
	(spotSize) => {
		const lesson = createSampleLesson({ spotSize });
		const { index } = lesson.plan.steps.find((step) => step.index > 0 && step.gear === "drive");
		const result = driveWithMistakes(lesson, { directions: { [index]: -1 }, isAiming: false });

		expect(getCardText(result)).toMatchObject({
			title: `Step ${index + 1}: select D`,
			message: "You drove in R, but this step needs D. That led to the collision.",
		});
	},
);

test("a blamed turn within ±0.3 m is not shown as plainly on time", () => {
	const lesson = createSampleLesson();
	const result = driveWithMistakes(lesson, { errorsM: { [getTurnSteps(lesson)[2].index]: -0.25 } });

	expect(result.diagnosis).toMatchObject({ cause: "turnEarly", amount: 0.25, outcome: "curbFar" });
	expect(getTimingClasses(result)).toEqual(["onTime", "onTime", "slightlyEarly"]);
});

test("after an early turn, the next turns are timed on the learner's own path", () => {
	const lesson = createSampleLesson();
	const errorsM = { [getTurnSteps(lesson)[1].index]: -0.4 };
	const getLastDeltaM = (isAiming) =>
		driveWithMistakes(lesson, { errorsM, isAiming }).turnTimings.at(-1).deltaM;

	expect(getLastDeltaM(true)).toBe(0);
	expect(getLastDeltaM(false)).toBeLessThan(-0.3);
});

test("a drive on every cue that ends off center is told the fix", () => {
	const lesson = createSampleLesson({ maneuverId: "angled-right" });
	const result = driveWithMistakes(lesson, { errorsM: { 0: 0.09, 1: -0.09 }, startOffsetM: -0.2 });

	expect(result).toMatchObject({ passed: false, diagnosis: { cause: "offCenter" } });
});

describe("a brake of the Guided coach", () => {
	const [{ index: turnIndex }] = getTurnSteps(createSampleLesson());

	test.each([
		["turnWrongWay", MAX_WHEEL_RAD, "reverse"],
		["notSteered", 0, "reverse"],
		["slowSteering", -0.7 * MAX_WHEEL_RAD, "reverse"],
		["wrongGear", -MAX_WHEEL_RAD, "drive"],
	])("is reviewed as %s", (cause, wheelRad, gear) => {
		const simulation = startAttempt("guided");
		advanceUntil(simulation, () => {
			obeyInstruction(simulation);
			return simulation.state.step.index > turnIndex;
		});
		simulation.input.wheelRad = wheelRad;
		releaseThrottle(simulation);
		holdThrottleFor(simulation, gear, 3);
		followCoach(simulation);

		expect(simulation.finish().diagnosis).toMatchObject({
			cause,
			stepIndex: turnIndex + 1,
			outcome: "passed",
		});
	});

	test("after an early turn leaves the coach's own turns untimed", () => {
		const simulation = startAttempt("guided");
		followCoach(simulation, { getTurnErrorM: (index) => (index === 0 ? -0.4 : 0) });
		const result = simulation.finish();

		expect(result.diagnosis).toEqual({
			cause: "turnEarly",
			stepIndex: turnIndex,
			amount: 0.4,
			outcome: "passed",
		});
		expect(getTimingClasses(result)).toEqual(["early", "notTimed", "notTimed"]);
	});
});
