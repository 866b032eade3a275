import { describeAssessment } from "../../captions/spotFitText";
import { DEFAULT_CAR } from "../../catalog/cars";
import { DEFAULT_SEAT } from "../../simulation";
import { validateLength } from "../../utils/units";
import { createSampleLesson } from "./support/cases";
import { GARAGE_BAY, getAssessment } from "./support/customSpots";
import { drivePlan } from "./support/driving";
import { createFormat } from "./support/format";

const BACKING_IN = "perpendicular-right-reverse";
const NOSE_FIRST = "perpendicular-right-forward";

const getAnswer = (maneuverId, customSpot) =>
	describeAssessment(getAssessment(maneuverId, customSpot), createFormat("en", "metric")).replace(
		/\s/g,
		" ",
	);

test("the answer for a garage bay has the plan's moves and the gaps at the mirror and the door", () => {
	const { fit } = getAssessment(BACKING_IN, GARAGE_BAY);
	const sideGapM = (2.3 - 1.79) / 2;

	expect(fit).toMatchObject({
		difficulty: "hard",
		moveCount: createSampleLesson({ maneuverId: BACKING_IN, customSpot: GARAGE_BAY }).plan
			.moveCount,
		clearanceM: expect.closeTo(sideGapM - 0.19),
		doorGapM: expect.closeTo(sideGapM),
		areMirrorsFolded: false,
	});
});

test.each([
	["left", BACKING_IN, NOSE_FIRST],
	["right", NOSE_FIRST, BACKING_IN],
])(
	"with the wheel on the %s, a wall at the door in %s suggests %s",
	(wheelSide, maneuverId, expectedId) => {
		const customSpot = { widthMm: 2500, aisleMm: 6000, rightSide: "wall" };
		const getAlternative = (id) =>
			getAssessment(id, customSpot, DEFAULT_CAR, { ...DEFAULT_SEAT, wheelSide }).alternative;

		expect(getAlternative(maneuverId)).toMatchObject({ maneuverId: expectedId, advantage: "door" });
		expect(getAlternative(expectedId)).toBeNull();
	},
);

test("a gap that is too short for a forward entry says that reversing in works", () => {
	expect(getAnswer("forwardParallel-right", { lengthMm: 5600 })).toMatch(
		/^This spot is too small.* Reversing in works, in 3 moves\.$/,
	);
});

test("a bay that is too short names the length that it needs", () => {
	expect(getAnswer(BACKING_IN, { ...GARAGE_BAY, depthMm: 4300 })).toContain(
		"a bay of 2.3 m × 4.48 m with an aisle of 5.5 m",
	);
});

test("a bay that fits only with folded mirrors says so, and its lesson folds them", () => {
	const customSpot = { ...GARAGE_BAY, widthMm: 2150 };

	expect(getAnswer(BACKING_IN, customSpot)).toContain("only if you fold in the door mirrors");
	expect(drivePlan(createSampleLesson({ maneuverId: BACKING_IN, customSpot }))).toMatchObject({
		passed: true,
		contacts: [],
	});
});

test("the tight nose-first lesson has a 6 m aisle and one correction", () => {
	const { layout, plan } = createSampleLesson({ maneuverId: NOSE_FIRST, spotSize: "tight" });

	expect(layout.roadWidthM).toBe(6);
	expect(plan.correctionCount).toBe(1);
});

test.each([
	["0", "metric", 0],
	["30", "metric", 300],
	[",8", "metric", 800],
	["1,2", "metric", 1200],
	["3", "imperial", 914],
	["30", "imperial", 762],
])("a pillar distance of %j in %s units is %i mm", (text, units, lengthMm) => {
	expect(validateLength(text, units, { min: 0, max: 4640 })).toEqual({ lengthMm });
});
