import { createI18n } from "../../locales";
import { createLesson, DEFAULT_SEAT } from "../../simulation";
import { DEFAULT_CAR } from "../../catalog/cars";
import {
	createPhotoSubject,
	findNewestPhoto,
	findPhotoStep,
	getCueTitle,
	groupCuePhotos,
} from "../../utils/cuePhotos";
import { describeStep } from "../../captions/stepCaptions";
import { createUnitFormat } from "../../utils/unitFormat";
import { createScenario, createSizedScenarios, PHOTO_SUBJECT } from "./support/cases";

const CREATED_AT = new Date(0).toISOString();

const createPhotos = (lesson) =>
	lesson.plan.steps.map((step) => ({ ...createPhotoSubject(lesson, step), createdAt: CREATED_AT }));

test.each(["parallel-right-three", "perpendicular-left-reverse"])(
	"a card of %s shows only a photo of its own reference point, at any size and seat",
	(maneuverId) => {
		const { t } = createI18n("en");
		const format = { t, ...createUnitFormat(t, "metric") };
		// The angle beside a landmark is approximate.
		const getCaption = ({ layout }, step) =>
			describeStep(step, layout, format).caption.replace(/, at about.*/, "");
		const photoLesson = createLesson(createScenario({ maneuverId }), DEFAULT_CAR);
		const photos = createPhotos(photoLesson);
		const seats = [DEFAULT_SEAT, { ...DEFAULT_SEAT, heightStep: -2, positionStep: 2 }];
		const cards = createSizedScenarios({ maneuverId })
			.flatMap((scenario) => seats.map((seat) => createLesson(scenario, DEFAULT_CAR, seat)))
			.flatMap((lesson) =>
				lesson.plan.steps.map((step) => ({
					caption: getCaption(lesson, step),
					photo: findNewestPhoto(photos, lesson, step),
				})),
			);
		const photoCards = cards.filter(({ photo }) => photo);

		expect(photoCards.length).toBeGreaterThan(photos.length);
		for (const { caption, photo } of photoCards) {
			expect(caption).toBe(getCaption(photoLesson, photoLesson.plan.steps[photo.stepIndex]));
		}
	},
);

test.each([
	["car", { ...DEFAULT_CAR, id: "other" }, DEFAULT_SEAT],
	["wheel side", DEFAULT_CAR, { ...DEFAULT_SEAT, wheelSide: "right" }],
])("no photo matches a step after a change of %s", (_, car, seat) => {
	const photos = createPhotos(createLesson(createScenario(), DEFAULT_CAR));
	const lesson = createLesson(createScenario(), car, seat);

	expect(photos.filter((photo) => findPhotoStep(lesson, photo))).toEqual([]);
});

test("groupCuePhotos separates one step number at two spot sizes", () => {
	const photos = ["tight", "roomy", "tight"].map((spotSize) => ({
		...PHOTO_SUBJECT,
		spotSize,
		createdAt: CREATED_AT,
	}));

	expect(
		groupCuePhotos(photos).map(({ photo, isFirstOfStep }) => [photo.spotSize, isFirstOfStep]),
	).toEqual([
		["roomy", true],
		["tight", true],
		["tight", false],
	]);
});

test("the title of a photo without a label follows the language", () => {
	const photo = { textKey: "swingIn", label: "" };

	expect(getCueTitle(createI18n("de").t, photo)).toBe("Heck einschwenken");
});
