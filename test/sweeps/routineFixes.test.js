import { describeFix, describeRoutineStep } from "../../captions/routineText";
import { DEFAULT_CAR } from "../../catalog/cars";
import { LANGUAGES } from "../../locales";
import { createLesson, MANEUVERS } from "../../simulation";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { listFixes } from "../../simulation/planner/fixes";
import { EXACT_DRIVER } from "../../simulation/routines/followRoutine";
import { solveLayout } from "../../simulation/routines/solveLayout";
import { createScenario } from "../unit/support/cases";
import { createFormat } from "../unit/support/format";

const FORMATS = Object.keys(LANGUAGES).map((language) => createFormat(language));
const UNRESOLVED_TEXT = /\b(routine|lesson)\.\w|[{}]|undefined|null|NaN| [ ,:]/;

const createVariantLesson = (maneuverId, spotSize = "roomy") =>
	createLesson(createScenario({ maneuverId, spotSize }), DEFAULT_CAR);

const findFix = (lesson, fixId) => listFixes(lesson).find((fix) => fix.fixId === fixId);

const listControls = ({ steps }) => steps.map(({ gear, wheel }) => `${gear} ${wheel}`);

/** Returns the rule that follows `checkRuleId` for a car `offsetM` to the left of the target. */
const findRuleAfterCheck = (lesson, checkRuleId, offsetM) => {
	const { space, routine } = solveLayout(lesson.layout);
	const { targetPose } = space.layout;
	const pose = { ...targetPose, ...toWorldPoint(targetPose, { x: 0, y: offsetM }) };
	return routine.rules[routine.rules[checkRuleId].getNext(space, pose, EXACT_DRIVER, {})];
};

describe.each(MANEUVERS.flatMap(({ id }) => ["roomy", "veryTight"].map((size) => [id, size])))(
	"%s, %s",
	(maneuverId, spotSize) => {
		test("listFixes has every fixId of the routine's rules", () => {
			const lesson = createVariantLesson(maneuverId, spotSize);
			const rules = Object.values(solveLayout(lesson.layout).routine.rules);
			const canStopShort = rules.some(({ onPassed }) => onPassed);
			const fixIds = listFixes(lesson).map(({ fixId }) => fixId);
			const ruleFixIds = rules.flatMap(({ fixId }) => fixId ?? []);

			expect(fixIds).toEqual(
				expect.arrayContaining(ruleFixIds.filter((fixId) => fixId !== "shortStop")),
			);
			expect(fixIds.includes("shortStop")).toBe(canStopShort);
			expect(fixIds.at(-1)).toBe("restart");
		});

		test("every step and fix has words in every language", () => {
			const lesson = createVariantLesson(maneuverId, spotSize);
			const texts = FORMATS.flatMap((format) => [
				...lesson.plan.steps.map((step) => describeRoutineStep(step, lesson.layout, format)),
				...listFixes(lesson).flatMap((fix) => {
					const { moves, ...description } = describeFix(fix, lesson.layout, format);
					return [description, ...moves];
				}),
			]).flatMap(Object.values);

			expect(texts.filter((text) => text !== null && UNRESOLVED_TEXT.test(text))).toEqual([]);
		});
	},
);

test("the parallel fixes interrupt the step that has their stop, and are mirrored on the left", () => {
	const [rightLesson, leftLesson] = ["right", "left"].map((side) =>
		createVariantLesson(`parallel-${side}-three`),
	);
	const { index } = rightLesson.plan.steps.find(({ ruleId }) => ruleId === "counterSteer");

	for (const fixId of ["tireNearCurb", "noseOut"]) {
		expect(findFix(rightLesson, fixId).stepIndexes).toEqual([index]);
		expect(listControls(findFix(rightLesson, fixId))).toEqual(["drive fullRight"]);
		expect(listControls(findFix(leftLesson, fixId))).toEqual(["drive fullLeft"]);
	}
	expect(findFix(rightLesson, "noseBlocked").resumeStepIndex).toBe(index);
	expect(listControls(findFix(rightLesson, "farFromCurb"))).toEqual([
		"drive straight",
		"reverse fullRight",
		"reverse fullLeft",
	]);
});

test("the run-up of a tuck ends on the light, not after a distance", () => {
	const lesson = createVariantLesson("parallel-right-three", "medium");

	const { moves } = describeFix(findFix(lesson, "farFromCurb"), lesson.layout, createFormat("en"));

	expect(moves[0].text).toMatch(/^Drive forward until your light on the car in front/);
});

test.each([
	["roomy", "farFromCurb", 1, "more than 25\u00a0cm"],
	["tight", "farFromCurb", 1, "more than 25\u00a0cm"],
	["roomy", "closeToCurb", -1, "less than 10\u00a0cm"],
])("in a %s spot, checkCurb begins %s at the stated limit", (spotSize, fixId, sign, text) => {
	const lesson = createVariantLesson("parallel-right-three", spotSize);
	const { targetPose, vehicle } = lesson.layout;
	const fix = findFix(lesson, fixId);
	const limitOffsetM = fix.limitM - (targetPose.y - vehicle.widthM / 2);

	expect(findRuleAfterCheck(lesson, "checkCurb", limitOffsetM + sign * 0.005).fixId).toBe(fixId);
	expect(
		findRuleAfterCheck(lesson, "checkCurb", limitOffsetM - sign * 0.005).fixId,
	).toBeUndefined();
	expect(describeFix(fix, lesson.layout, createFormat("en")).condition).toContain(text);
});

test.each([
	["medium", 0.33, 0, "farFromCurb"],
	["medium", 0.33, 0.3, undefined],
	["medium", 0.4, 0.3, "farFromCurb"],
	["medium", 0.08, 0.3, undefined],
	["medium", 0.06, 0.3, "closeToCurb"],
	["tight", 0.27, 0.3, "farFromCurb"],
])(
	"after a correction in a %s spot, a gap of %s m with uncertaintyFraction %s begins the fix %s",
	(spotSize, gapM, uncertaintyFraction, expectedFixId) => {
		const { space, routine } = solveLayout(
			createVariantLesson("parallel-right-three", spotSize).layout,
		);
		const pose = { ...space.layout.targetPose, y: gapM + space.vehicle.widthM / 2 };
		const driver = { ...EXACT_DRIVER, uncertaintyFraction };

		const ruleId = routine.rules.checkCurb.getNext(space, pose, driver, { correct: 1 });

		expect(routine.rules[ruleId].fixId).toBe(expectedFixId);
	},
);

test.each(["roomy", "veryTight"])(
	"in a %s bay, checkLines begins offCenter when one gap is twice the other and limitM wider",
	(spotSize) => {
		const lesson = createVariantLesson("perpendicular-right-reverse", spotSize);
		const { spot, vehicle } = lesson.layout;
		const { limitM } = findFix(lesson, "offCenter");
		const offsetM = Math.max(limitM / 2 + 0.005, (spot.widthM - vehicle.widthM) / 6);

		expect(findRuleAfterCheck(lesson, "checkLines", offsetM).fixId).toBe("offCenter");
		expect(findRuleAfterCheck(lesson, "checkLines", limitM / 2 - 0.005)).toBeUndefined();
	},
);

test.each(["right", "left"])("a bay on the %s has an offCenter fix toward either gap", (side) => {
	const lesson = createVariantLesson(`perpendicular-${side}-reverse`);
	const descriptions = listFixes(lesson)
		.filter(({ fixId }) => fixId === "offCenter")
		.map((fix) => describeFix(fix, lesson.layout, createFormat("en")));

	expect(descriptions.map(({ title, moves }) => [title, moves[1].controls]).sort()).toEqual([
		["Off center to the left", "R · Full right"],
		["Off center to the right", "R · Full left"],
	]);
});
