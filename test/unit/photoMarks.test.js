import { getCueTitle } from "../../captions/cuePhotoText";
import { applyMarksToFix, describeMarkedStep } from "../../captions/markedStepCaptions";
import { describeFix } from "../../captions/routineText";
import { describeStep } from "../../captions/stepCaptions";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson } from "../../simulation";
import { toCameraStep } from "../../simulation/planner/cuePlacements";
import { listFixes } from "../../simulation/planner/fixes";
import {
	createPhotoSubject,
	findStepPhotos,
	getSubjectStep,
	showsCameraCue,
} from "../../utils/cuePhotos";
import { createMark, getMarkPoint, getPhotoRectangle } from "../../utils/photoFrames";
import { createScenario } from "./support/cases";
import { createFormat } from "./support/format";

const MARK = { xFraction: 0.25, yFraction: 0.9, aspectRatio: 0.5 };
const FRAME_SIZE = { width: 300, height: 200 };

const format = createFormat("en");
const scenario = createScenario({ aid: "guidelines" });
const lesson = createLesson(scenario, DEFAULT_CAR);
const step = lesson.plan.steps.find(({ cameraCue }) => cameraCue);

const createPhoto = (photoStep, fields) => ({
	...createPhotoSubject(lesson, photoStep),
	createdAt: new Date(0).toISOString(),
	mark: MARK,
	note: "",
	...fields,
});

test("a tap becomes a fraction of the photo, not of its frame", () => {
	const rectangle = getPhotoRectangle(FRAME_SIZE, { aspectRatio: 0.5 }, "contain");

	expect(createMark(rectangle, { x: 125, y: 180 })).toEqual(MARK);
	expect(createMark(rectangle, { x: 5, y: 260 })).toMatchObject({ xFraction: 0, yFraction: 1 });
});

test.each([
	[0.9, 140],
	[0.5, 100],
	[0, 0],
])("a cropped photo keeps a mark at yFraction %d in its frame", (yFraction, expectedY) => {
	const mark = { ...MARK, yFraction };

	expect(getMarkPoint(getPhotoRectangle(FRAME_SIZE, mark, "cover"), mark)).toEqual({
		x: 75,
		y: expectedY,
	});
});

test("a marked photo precedes a newer one without a mark", () => {
	const photos = [
		createPhoto(step, { mark: null, createdAt: new Date(1).toISOString() }),
		createPhoto(step),
	];

	expect(findStepPhotos(photos, lesson, step).map(({ photo }) => photo.mark)).toEqual([MARK, null]);
});

test("a mark replaces the assumed part in the caption, and a mark on the camera only the camera's hint", () => {
	const taught = describeStep(step, lesson.layout, format);
	const cameraPhoto = createPhoto(toCameraStep(step), { note: "Second bar" });

	expect(describeMarkedStep(step, lesson, [createPhoto(step)], format)).toMatchObject({
		caption: "Reverse until the foot of the curb is at your mark.",
		cameraHint: taught.cameraHint,
	});
	expect(describeMarkedStep(step, lesson, [cameraPhoto], format)).toMatchObject({
		caption: taught.caption,
		cameraHint: "On the camera, go by your mark.",
		notes: ["Camera: Second bar"],
	});
	expect(getSubjectStep(lesson, cameraPhoto)).toMatchObject({ index: step.index, gaze: "camera" });
});

test("the photo of a step's own gaze comes before that of its camera, which is named as such", () => {
	const photos = [createPhoto(toCameraStep(step)), createPhoto(step)];

	const titles = findStepPhotos(photos, lesson, step).map(({ photo }) =>
		getCueTitle(format.t, photo, showsCameraCue(photo, step)),
	);

	expect(titles).toEqual(["Back in straight", "Camera: Back in straight"]);
});

test.each([
	[[], "a finger's width below your front door handle"],
	[[createPhoto(step)], "a finger's width below your mark"],
])(
	"the tuck to the curb is measured from the user's mark if there is one (%#)",
	(photos, expectedText) => {
		const fix = listFixes(lesson).find(({ fixId }) => fixId === "farFromCurb");

		const { moves } = describeFix(applyMarksToFix(fix, lesson, photos), lesson.layout, format);

		expect(moves[1].text).toContain(expectedText);
	},
);

test.each([{ id: "other" }, { lengthMm: DEFAULT_CAR.lengthMm + 100 }])(
	"a mark does not count in a car with %j",
	(changes) => {
		const otherLesson = createLesson(scenario, { ...DEFAULT_CAR, ...changes });
		const otherStep = otherLesson.plan.steps[step.index];
		const photos = [createPhoto(step, { note: "At the handle" })];

		expect(findStepPhotos(photos, otherLesson, otherStep)).toMatchObject([
			{ mismatch: "otherCar" },
		]);
		expect(describeMarkedStep(otherStep, otherLesson, photos, format)).toEqual({
			...describeStep(otherStep, otherLesson.layout, format),
			hasMark: false,
			notes: [],
		});
	},
);

test("a photo of an extra move in a deleted spot still has a step to be retaken for", () => {
	const photo = createPhoto(step, { customSpotId: "deleted", textKey: "correct", stepIndex: 9 });

	expect(lesson.plan.steps.flatMap((other) => findStepPhotos([photo], lesson, other))).toEqual([]);
	expect(getSubjectStep(lesson, photo)).toBe(lesson.plan.steps.at(-1));
});
