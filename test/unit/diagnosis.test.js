import { LANGUAGES } from "../../locales";
import { createAttemptSimulation } from "../../simulation/attempt";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { describeDiagnosis } from "../../captions/diagnosisText";
import { createSampleLesson } from "./support/cases";
import { drivePlan, getTurnSteps } from "./support/driving";
import { createFormat } from "./support/format";
import { driveWithMistakes } from "./support/mistakes";

/** Drives the plan with the step named `textKey` replaced by `getSegments(step)`. */
const driveWithStep = (lesson, textKey, getSegments) =>
	drivePlan(
		lesson,
		lesson.plan.steps.flatMap((step) =>
			step.textKey === textKey ? getSegments(step) : step.segments,
		),
	);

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
