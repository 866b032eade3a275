import * as fc from "fast-check";
import { LANGUAGES } from "../../locales";
import { createAttemptSimulation } from "../../simulation/attempt";
import { createCueMeter } from "../../simulation/planner/cueMeter";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { describeDiagnosis } from "../../captions/diagnosisText";
import { createSampleLesson, MANEUVER_IDS } from "./support/cases";
import { drivePlan, getTurnSteps } from "./support/driving";
import { createFormat } from "./support/format";
import { driveWithMistakes } from "./support/mistakes";

const getTimingCause = (errorM) => (errorM < 0 ? "turnEarly" : "turnLate");

const getEarliestErrorM = ({ layout }, step) =>
	-Math.min(
		Math.abs(step.distanceM),
		createCueMeter(layout).getDistanceToCueM(step, step.startPose),
	);

/** Drives the plan with the step named `textKey` replaced by `getSegments(step)`. */
const driveWithStep = (lesson, textKey, getSegments) =>
	drivePlan(
		lesson,
		lesson.plan.steps.flatMap((step) =>
			step.textKey === textKey ? getSegments(step) : step.segments,
		),
	);

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	const lessons = ["roomy", "tight"].map((spotSize) =>
		createSampleLesson({ maneuverId, spotSize }),
	);

	const expectDiagnosis = (lesson, mistakes, expectedDiagnosis) => {
		for (const isAiming of [true, false]) {
			const { diagnosis } = driveWithMistakes(lesson, { ...mistakes, isAiming });
			expect(diagnosis).toMatchObject(expectedDiagnosis);
		}
	};

	const forEachTurn = (check) =>
		lessons.forEach((lesson) => getTurnSteps(lesson).forEach((step) => check(lesson, step)));

	test.each([-0.5, 0.5])("the review names each turn that is off by %p m", (errorM) => {
		forEachTurn((lesson, step) => {
			// A step cannot end before it has begun.
			if (getEarliestErrorM(lesson, step) > Math.max(errorM, -0.35)) return;
			expectDiagnosis(
				lesson,
				{ errorsM: { [step.index]: errorM } },
				{ cause: getTimingCause(errorM), stepIndex: step.index },
			);
		});
	});

	test("the review names each turn that was not at full lock", () => {
		forEachTurn((lesson, { index, wheelTarget }) => {
			if (!wheelTarget.startsWith("full")) return;
			expectDiagnosis(
				lesson,
				{ lockFractions: { [index + 1]: 0.7 } },
				{ cause: "partialLock", stepIndex: index + 1, amount: 0.7 },
			);
		});
	});
});

test.each([
	["parallel-right-three", 0.5, "startWide"],
	["parallel-left-two", 0.5, "startWide"],
	["forwardParallel-left", 0.5, "startWide"],
	["perpendicular-right-reverse", 0.5, "startWide"],
	["parallel-left-three", -0.4, "startClose"],
	["perpendicular-right-forward", -0.4, "startClose"],
	["angled-left", -0.4, "startClose"],
])("%s with a start offset of %p m is diagnosed as %s", (maneuverId, startOffsetM, cause) => {
	const result = driveWithMistakes(createSampleLesson({ maneuverId }), { startOffsetM });

	expect(result).toMatchObject({
		diagnosis: { cause, amount: Math.abs(startOffsetM) },
		resumePoint: null,
	});
});

test("a failure with every turn within ±0.3 m is traced to one of those turns", () => {
	const errorsCm = fc.sample(fc.noBias(fc.integer({ min: -29, max: 29 })), {
		numRuns: 600,
		seed: 3,
	});
	const failures = MANEUVER_IDS.flatMap((maneuverId) => Array(8).fill(maneuverId))
		.map((maneuverId) => {
			const lesson = createSampleLesson({ maneuverId, spotSize: "medium" });
			const errorsM = Object.fromEntries(
				getTurnSteps(lesson).map(({ index }) => [index, errorsCm.pop() / 100]),
			);
			const onCueErrorsM = Object.fromEntries(
				Object.entries(errorsM).map(([index, errorM]) => [index, errorM / 1000]),
			);
			// A driver who is within 10 cm of every cue, or who also fails on them, is told the fix instead.
			const isTimingAtFault =
				Object.values(errorsM).some((errorM) => Math.abs(errorM) > 0.1) &&
				driveWithMistakes(lesson, { errorsM: onCueErrorsM }).passed;
			return { errorsM, isTimingAtFault, ...driveWithMistakes(lesson, { errorsM }) };
		})
		.filter(({ passed, isTimingAtFault }) => !passed && isTimingAtFault);
	const tracedFailures = failures.filter(
		({ diagnosis, errorsM }) => diagnosis.cause === getTimingCause(errorsM[diagnosis.stepIndex]),
	);

	expect(failures.length).toBeGreaterThan(20);
	expect(tracedFailures.length / failures.length).toBeGreaterThanOrEqual(0.95);
});

describe("other causes", () => {
	const lesson = createSampleLesson();
	const { steps, segments } = lesson.plan;
	const [firstTurn, secondTurn, thirdTurn] = getTurnSteps(lesson);

	test("notDriven for a finish without movement", () => {
		const result = createAttemptSimulation({ lesson, level: "guided" }).finish();

		expect(result).toMatchObject({ passed: false, diagnosis: { cause: "notDriven" } });
	});

	test("unfinished for a finish before a turn", () => {
		expect(drivePlan(lesson, steps.slice(0, secondTurn.index + 1))).toMatchObject({
			diagnosis: { cause: "unfinished" },
			resumePoint: { stepIndex: secondTurn.index },
		});
	});

	test.each([
		["turnWrongWay", 1, (step) => [{ distanceM: -1, steerRad: -step.steerRad }]],
		["turnMissed", 0, (step) => [{ ...step, steerRad: 0 }]],
		[
			"slowSteering",
			1,
			({ distanceM, steerRad }) => [
				{ distanceM: -1.2, steerRad: steerRad / 2 },
				{ distanceM: distanceM + 1.2, steerRad },
			],
		],
	])("%s at the first turn", (cause, stepOffset, getSegments) => {
		const { diagnosis } = driveWithStep(lesson, "swingIn", getSegments);

		expect(diagnosis).toMatchObject({ cause, stepIndex: firstTurn.index + stepOffset });
	});

	test("startSkewed for a heading error at the first turn", () => {
		const { diagnosis } = driveWithStep(lesson, "pullAlongside", ({ distanceM }) => [
			{ distanceM: distanceM - 0.4, steerRad: 0 },
			{ distanceM: 0.4, steerRad: -MAX_STEER_RAD },
		]);

		expect(diagnosis).toMatchObject({ cause: "startSkewed", amount: expect.closeTo(6.1, 1) });
	});

	test("stopEarly for a short last arc", () => {
		const lastArc = steps[thirdTurn.index + 1];
		const shortArc = { ...lastArc, distanceM: lastArc.distanceM + 0.6 };
		const { diagnosis } = drivePlan(lesson, [...steps.slice(0, lastArc.index), shortArc]);

		expect(diagnosis).toMatchObject({ cause: "stopEarly", stepIndex: lastArc.index, amount: 0.6 });
	});

	test("stopEarly for a short bay entry", () => {
		const bayLesson = createSampleLesson({ maneuverId: "angled-right" });
		const { diagnosis } = driveWithStep(bayLesson, "enterBay", (step) => [
			{ ...step, distanceM: step.distanceM - 1.2 },
		]);

		expect(diagnosis).toMatchObject({ cause: "stopEarly", amount: 1.2, outcome: "outsideSpot" });
	});

	test("unevenUnwind for constant steering in an unwind", () => {
		const forwardLesson = createSampleLesson({ maneuverId: "forwardParallel-right" });
		const { diagnosis } = driveWithStep(forwardLesson, "unwind", (step) => [
			{ ...step, distanceM: 2.7 },
		]);

		expect(diagnosis).toMatchObject({ cause: "unevenUnwind", outcome: "angle" });
	});

	test("collision for a contact after an entry without faults", () => {
		const { diagnosis } = drivePlan(lesson, [...segments, { distanceM: 2, steerRad: 0 }]);

		expect(diagnosis.cause).toBe("collision");
	});

	test("a pass names its largest fault, or none", () => {
		const mistakes = { errorsM: { 0: 0.5 }, isAiming: false };
		const result = driveWithMistakes(
			createSampleLesson({ maneuverId: "forwardParallel-right" }),
			mistakes,
		);

		expect(result).toMatchObject({
			passed: true,
			diagnosis: { cause: "turnLate", outcome: "passed" },
		});
		expect(drivePlan(lesson)).toMatchObject({ diagnosis: { cause: "none" }, resumePoint: null });
	});
});

describe("describeDiagnosis", () => {
	const lesson = createSampleLesson();
	const attempt = drivePlan(lesson);
	const stepIndex = getTurnSteps(lesson)[1].index;
	const describeIn = (language, diagnosis) => {
		const format = createFormat(language);
		const stepDescription = { caption: "Caption.", nextAction: "Action." };
		return describeDiagnosis(
			format.t,
			format,
			{ ...attempt, diagnosis: { stepIndex, amount: 0.4, ...diagnosis } },
			stepDescription,
		);
	};

	test("it states the mistake, its effect and the step's caption as the fix", () => {
		expect(describeIn("en", { cause: "turnEarly", outcome: "curbFar" })).toEqual({
			title: "Step 3: wait longer to turn",
			message: "You straightened 40\u00A0cm early. That left you too far from the curb.",
			fix: "Caption. Action.",
		});
	});

	test("a faultless path with a missed check does not say that there is nothing to correct", () => {
		const format = createFormat("en");
		const getMessage = (isMade) =>
			describeDiagnosis(format.t, format, { ...attempt, safetyChecks: [{ isMade }] }).message;

		expect(getMessage(true)).toBe("Nothing to correct.");
		expect(getMessage(false)).toMatch(/^Your path needs no correction, but you missed/);
	});

	test.each(["guided", "cues"])("a %s pass at a custom spot names no next level", (level) => {
		const format = createFormat("en");
		const getFix = (scenario) =>
			describeDiagnosis(format.t, format, { ...attempt, level, scenario }).fix;

		expect(getFix({})).toMatch(/level/);
		expect(getFix({ customSpot: { lengthMm: 6000 } })).toMatch(/^You can do it in your own spot/);
	});

	test.each(Object.keys(LANGUAGES))("every cause has complete text in %s", (language) => {
		for (const cause of Object.keys(LANGUAGES.en.translation.review.cause)) {
			const text = Object.values(describeIn(language, { cause, outcome: null })).join(" ");
			expect(text).not.toMatch(/review\.|\{\{|undefined|NaN/);
		}
	});
});
