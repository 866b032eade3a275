import { MANEUVERS } from "../simulation/maneuvers";
import { toCameraStep } from "../simulation/planner/cuePlacements";
import { SPOT_SIZES } from "../simulation/scenario";
import { findFirstResult, findMinimum } from "../simulation/search";

/** The results of getPhotoMismatch, from the most useful photo to the least. */
const MISMATCH_ORDER = [null, "otherSpot", "earlierCue", "otherCar"];

/** The djb2 hash, as text that a file name can hold. */
const hashValues = (values) =>
	[...values.join()]
		.reduce((hash, character) => (hash * 33 + character.codePointAt(0)) >>> 0, 5381)
		.toString(36);

/** Identifies the reference point of a step. A change of its inputs outdates every stored photo. */
const getCueHash = ({ textKey, gear, gaze, cue }) => {
	const { cueType, partId, offsetM, featureId, angleDeg, gapM } = cue;
	const condition = [partId, offsetM, featureId, gapM, cueType === "angle" && angleDeg];
	return hashValues([textKey, gear, gaze, cueType, ...condition]);
};

/** A step's reference point can be photographed in its window or mirror, or on the backup camera. */
const showsCue = ({ cueHash }, step) =>
	cueHash === getCueHash(step) ||
	(Boolean(step.cameraCue) && cueHash === getCueHash(toCameraStep(step)));

/** Returns true if `photo` shows the reference point of `step` on the backup camera instead of its gaze. */
export const showsCameraCue = (photo, step) =>
	showsCue(photo, step) && photo.cueHash !== getCueHash(step);

/** A reference point follows from the dimensions, which a custom car can change under one id. */
const getCarHash = ({ car, seat }) =>
	hashValues([car.id, car.lengthMm, car.widthMm, car.wheelbaseMm, seat.wheelSide]);

const getSpotKey = ({ spotSize, customSpot, customSpotId = customSpot?.id }) =>
	customSpotId ?? spotSize;

/** Is equal for the photos of one maneuver and spot. */
export const getLessonKey = (photo) => `${photo.maneuverId} ${getSpotKey(photo)}`;

/** Returns the fields of a photo record that say what it shows. */
export const createPhotoSubject = (lesson, step) => ({
	maneuverId: lesson.scenario.maneuverId,
	spotSize: lesson.scenario.spotSize,
	customSpotId: lesson.scenario.customSpot?.id,
	stepIndex: step.index,
	textKey: step.textKey,
	cueHash: getCueHash(step),
	carHash: getCarHash(lesson),
});

const findNearestStep = (steps, { stepIndex }) =>
	findMinimum(steps, ({ index }) => Math.abs(index - stepIndex));

/**
 * Returns the step of `lesson` that `photo` belongs to: the one with its `textKey`, or else the one
 * nearest to its `stepIndex`. Returns null for another maneuver, and for an extra move of another spot.
 */
export const findPhotoStep = ({ scenario, plan }, photo) => {
	if (photo.maneuverId !== scenario.maneuverId) return null;
	const keySteps = plan.steps.filter(({ textKey }) => textKey === photo.textKey);
	const cueSteps = keySteps.filter((step) => showsCue(photo, step));
	const canMatchByIndex = photo.carHash === null || getSpotKey(photo) === getSpotKey(scenario);
	return findFirstResult([cueSteps, keySteps, canMatchByIndex ? plan.steps : []], (steps) =>
		findNearestStep(steps, photo),
	);
};

/**
 * Returns the step for a retake of `photo`, on the backup camera if it shows that. `lesson` is of its
 * maneuver, and may stand in for a deleted spot.
 */
export const getSubjectStep = (lesson, photo) => {
	const step = findPhotoStep(lesson, photo) ?? findNearestStep(lesson.plan.steps, photo);
	return showsCameraCue(photo, step) ? toCameraStep(step) : step;
};

/** Returns null if `photo` shows the reference point of `step`, or else what it was taken for. */
export const getPhotoMismatch = (lesson, step, photo) => {
	if (photo.carHash === null) return "earlierCue";
	if (photo.carHash !== getCarHash(lesson)) return "otherCar";
	if (showsCue(photo, step)) return null;
	return getSpotKey(photo) === getSpotKey(lesson.scenario) ? "earlierCue" : "otherSpot";
};

const compareNewestFirst = (first, second) =>
	Date.parse(second.photo.createdAt) - Date.parse(first.photo.createdAt);

const compareMismatches = (first, second) =>
	MISMATCH_ORDER.indexOf(first.mismatch) - MISMATCH_ORDER.indexOf(second.mismatch);

const compareMarkedFirst = (first, second) =>
	Number(!first.photo.mark) - Number(!second.photo.mark);

const compareSteps = (first, second) =>
	first.stepIndex - second.stepIndex ||
	SPOT_SIZES.indexOf(first.photo.spotSize) - SPOT_SIZES.indexOf(second.photo.spotSize) ||
	getSpotKey(first.photo).localeCompare(getSpotKey(second.photo));

/** Returns `{ photo, mismatch }` for each photo on the card of `step`, current and marked ones first. */
export const findStepPhotos = (photos, lesson, step) =>
	photos
		.filter((photo) => findPhotoStep(lesson, photo) === step)
		.map((photo) => ({ photo, mismatch: getPhotoMismatch(lesson, step, photo) }))
		.sort(
			(first, second) =>
				compareMismatches(first, second) ||
				compareMarkedFirst(first, second) ||
				showsCameraCue(first.photo, step) - showsCameraCue(second.photo, step) ||
				compareNewestFirst(first, second),
		);

/** Returns the newest photo on which the user marked the cue of `step` in this car, or undefined. */
export const findMarkedPhoto = (photos, lesson, step) =>
	findStepPhotos(photos, lesson, lesson.plan.steps[step.index]).find(
		({ photo, mismatch }) => photo.mark && !mismatch && photo.cueHash === getCueHash(step),
	)?.photo;

const createPhotoRow = (photo, lesson) => {
	if (!lesson) return { photo, stepIndex: photo.stepIndex, mismatch: null };
	const step = getSubjectStep(lesson, photo);
	return {
		photo,
		stepIndex: step.index,
		mismatch: getPhotoMismatch(lesson, step, photo),
		isCameraView: showsCameraCue(photo, step),
	};
};

/**
 * Returns `{ photo, stepIndex, mismatch, isCameraView, isFirstOfManeuver, isFirstOfStep }` for each
 * photo, in the order of the maneuvers and steps. A photo whose getLessonKey is not in `lessons` keeps
 * its stored step.
 */
export const groupCuePhotos = (photos, lessons) =>
	MANEUVERS.flatMap(({ id }) =>
		photos
			.filter(({ maneuverId }) => maneuverId === id)
			.map((photo) => createPhotoRow(photo, lessons[getLessonKey(photo)]))
			.sort(
				(first, second) =>
					compareSteps(first, second) ||
					compareMarkedFirst(first, second) ||
					compareNewestFirst(first, second),
			)
			.map((row, index, rows) => ({
				...row,
				isFirstOfManeuver: index === 0,
				isFirstOfStep: index === 0 || compareSteps(row, rows[index - 1]) !== 0,
			})),
	);
