import { getCueTitle } from "../../captions/cuePhotoText";
import { describeStep } from "../../captions/stepCaptions";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createI18n } from "../../locales";
import { createLesson, DEFAULT_SEAT } from "../../simulation";
import {
	createPhotoSubject,
	findPhotoStep,
	findStepPhotos,
	groupCuePhotos,
} from "../../utils/cuePhotos";
import { createUnitFormat } from "../../utils/unitFormat";
import { createScenario, createSizedScenarios, PHOTO_SUBJECT } from "./support/cases";

const CREATED_AT = new Date(0).toISOString();

const createPhotos = (lesson) =>
	lesson.plan.steps.map((step) => ({ ...createPhotoSubject(lesson, step), createdAt: CREATED_AT }));

const getCardPhotos = (photos, lesson) =>
	lesson.plan.steps.map((step) => findStepPhotos(photos, lesson, step));

/** Returns a lesson with one step for each "<textKey>:<featureId>" of `stepNames`. */
const createStepLesson = (stepNames, scenario) => ({
	scenario: createScenario(scenario),
	car: DEFAULT_CAR,
	seat: DEFAULT_SEAT,
	plan: {
		steps: stepNames.map((stepName, index) => {
			const [textKey, featureId] = stepName.split(":");
			return { index, textKey, cue: { cueType: "landmark", featureId } };
		}),
	},
});

/** Returns "<stored stepIndex>:<mismatch>" for each photo of each card. */
const describeCards = (photos, lesson) =>
	getCardPhotos(photos, lesson).map((cardPhotos) =>
		cardPhotos.map(({ photo, mismatch }) => `${photo.stepIndex}:${mismatch}`),
	);

test.each(["parallel-right-three", "perpendicular-left-reverse"])(
	"a card of %s shows a photo as current only for its own reference point, at any size and seat",
	(maneuverId) => {
		const { t } = createI18n("en");
		const format = { t, ...createUnitFormat(t, "metric") };
		// The angle beside a landmark is approximate.
		const getCaption = ({ layout }, step) =>
			describeStep(step, layout, format).caption.replace(/, at about.*/, "");
		const photoLesson = createLesson(createScenario({ maneuverId }), DEFAULT_CAR);
		const photos = createPhotos(photoLesson);
		const seats = [DEFAULT_SEAT, { ...DEFAULT_SEAT, heightStep: -2, positionStep: 2 }];
		const currentPhotos = createSizedScenarios({ maneuverId })
			.flatMap((scenario) => seats.map((seat) => createLesson(scenario, DEFAULT_CAR, seat)))
			.flatMap((lesson) =>
				lesson.plan.steps.flatMap((step) =>
					findStepPhotos(photos, lesson, step)
						.filter(({ mismatch }) => mismatch === null)
						.map(({ photo }) => ({ photo, caption: getCaption(lesson, step) })),
				),
			);

		expect(currentPhotos.length).toBeGreaterThan(photos.length);
		for (const { caption, photo } of currentPhotos) {
			expect(caption).toBe(getCaption(photoLesson, photoLesson.plan.steps[photo.stepIndex]));
		}
	},
);

test("each card has exactly its own photo while nothing changes", () => {
	const lesson = createLesson(createScenario({ spotSize: "veryTight" }), DEFAULT_CAR);
	const photos = createPhotos(lesson);

	expect(getCardPhotos(photos, lesson)).toEqual(photos.map((photo) => [{ photo, mismatch: null }]));
});

test.each([
	["car", { ...DEFAULT_CAR, id: "other", lengthMm: 3600, wheelbaseMm: 2300 }, DEFAULT_SEAT],
	["wheel side", DEFAULT_CAR, { ...DEFAULT_SEAT, wheelSide: "right" }],
])("after a change of %s, every photo is on one card, as taken for another car", (_, car, seat) => {
	const photos = createPhotos(createLesson(createScenario(), DEFAULT_CAR));
	const cardPhotos = getCardPhotos(photos, createLesson(createScenario(), car, seat)).flat();

	expect(cardPhotos).toHaveLength(photos.length);
	expect(cardPhotos).toEqual(
		expect.arrayContaining(photos.map((photo) => ({ photo, mismatch: "otherCar" }))),
	);
});

describe("photos of the steps a, b, c and d", () => {
	const stepNames = ["a:1", "b:1", "c:1", "d:1"];
	const photos = createPhotos(createStepLesson(stepNames));

	test("follow their textKey to a new index, and say when the cue has changed", () => {
		const lesson = createStepLesson(["new:1", "a:1", "b:2", "c:1", "d:1"]);

		expect(describeCards(photos, lesson)).toEqual([
			[],
			["0:null"],
			["1:earlierCue"],
			["2:null"],
			["3:null"],
		]);
	});

	test("go to the nearest index when their textKey is gone, after a current photo", () => {
		expect(describeCards(photos, createStepLesson(["a:1", "c:1", "new:1"]))).toEqual([
			["0:null"],
			["2:null", "1:earlierCue"],
			["3:earlierCue"],
		]);
	});

	test("show at another spot size only on the steps that it shares", () => {
		const lesson = createStepLesson(["a:1", "b:2", "new:1"], { spotSize: "tight" });

		expect(describeCards(photos, lesson)).toEqual([["0:null"], ["1:otherSpot"], []]);
	});

	test("do not show in another maneuver", () => {
		const lesson = createStepLesson(stepNames, { maneuverId: "angled-left" });

		expect(describeCards(photos, lesson).flat()).toEqual([]);
	});

	test.each(["roomy", "tight"])(
		"all show in a %s spot as earlier reference points if they are of format 1",
		(spotSize) => {
			const format1Photos = photos.map((photo) => ({ ...photo, carHash: null }));

			expect(describeCards(format1Photos, createStepLesson(["a:1", "c:1"], { spotSize }))).toEqual([
				["0:earlierCue"],
				["1:earlierCue", "2:earlierCue", "3:earlierCue"],
			]);
		},
	);
});

test("among steps with one textKey, a photo takes the one with its cue, and else the nearest", () => {
	const photo = createPhotos(createStepLesson(["a:1", "a:2", "a:3"]))[2];

	expect(findPhotoStep(createStepLesson(["a:3", "a:4", "a:5"]), photo).index).toBe(0);
	expect(findPhotoStep(createStepLesson(["a:4", "a:5", "b:1"]), photo).index).toBe(1);
});

test("groupCuePhotos separates one step number at two spot sizes", () => {
	const photos = ["tight", "roomy", "tight"].map((spotSize) => ({
		...PHOTO_SUBJECT,
		spotSize,
		createdAt: CREATED_AT,
	}));

	expect(
		groupCuePhotos(photos, {}).map(({ photo, isFirstOfStep }) => [photo.spotSize, isFirstOfStep]),
	).toEqual([
		["roomy", true],
		["tight", true],
		["tight", false],
	]);
});

test.each([
	["swingIn", "Heck einschwenken"],
	["removedStep", "Mein Orientierungspunkt"],
])("a photo of %s without a label has the German title %s", (textKey, expectedTitle) => {
	expect(getCueTitle(createI18n("de").t, { textKey, label: "" })).toBe(expectedTitle);
});
