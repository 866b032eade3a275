import { MANEUVERS } from "../simulation/maneuvers";
import { SPOT_SIZES } from "../simulation/scenario";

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

const getCarHash = ({ car, seat }) => hashValues([car.id, seat.wheelSide]);

/** Returns the fields of a photo record that say what it shows. */
export const createPhotoSubject = (lesson, step) => ({
	maneuverId: lesson.scenario.maneuverId,
	spotSize: lesson.scenario.spotSize,
	stepIndex: step.index,
	textKey: step.textKey,
	cueHash: getCueHash(step),
	carHash: getCarHash(lesson),
});

/**
 * Returns the step of `lesson` that `photo` belongs to: the one with its `textKey`, or else the one
 * nearest to its `stepIndex`. Returns null for another maneuver, and for an extra move of another
 * spot size.
 */
export const findPhotoStep = ({ scenario, plan }, photo) => {
	if (photo.maneuverId !== scenario.maneuverId) return null;
	const keySteps = plan.steps.filter(({ textKey }) => textKey === photo.textKey);
	const cueSteps = keySteps.filter((step) => getCueHash(step) === photo.cueHash);
	const canMatchByIndex = photo.carHash === null || photo.spotSize === scenario.spotSize;
	const candidates = [cueSteps, keySteps, canMatchByIndex ? plan.steps : []].find(
		(steps) => steps.length > 0,
	);
	const getOffset = ({ index }) => Math.abs(index - photo.stepIndex);
	return (
		candidates?.reduce((best, step) => (getOffset(step) < getOffset(best) ? step : best)) ?? null
	);
};

/** Returns null if `photo` shows the reference point of `step`, or else what it was taken for. */
export const getPhotoMismatch = (lesson, step, photo) => {
	if (photo.carHash === null) return "earlierCue";
	if (photo.carHash !== getCarHash(lesson)) return "otherCar";
	if (photo.cueHash === getCueHash(step)) return null;
	return photo.spotSize === lesson.scenario.spotSize ? "earlierCue" : "otherSpot";
};

const compareNewestFirst = (first, second) =>
	Date.parse(second.photo.createdAt) - Date.parse(first.photo.createdAt);

const compareMismatches = (first, second) =>
	MISMATCH_ORDER.indexOf(first.mismatch) - MISMATCH_ORDER.indexOf(second.mismatch);

const compareSteps = (first, second) =>
	first.stepIndex - second.stepIndex ||
	SPOT_SIZES.indexOf(first.photo.spotSize) - SPOT_SIZES.indexOf(second.photo.spotSize);

/** Returns `{ photo, mismatch }` for each photo on the card of `step`, the current ones first. */
export const findStepPhotos = (photos, lesson, step) =>
	photos
		.filter((photo) => findPhotoStep(lesson, photo) === step)
		.map((photo) => ({ photo, mismatch: getPhotoMismatch(lesson, step, photo) }))
		.sort((first, second) => compareMismatches(first, second) || compareNewestFirst(first, second));

/** Returns the one of `lessons` with the maneuver and the spot size that `photo` was taken for. */
export const findPhotoLesson = (lessons, { maneuverId, spotSize }) =>
	lessons.find(
		({ scenario }) => scenario.maneuverId === maneuverId && scenario.spotSize === spotSize,
	);

const createPhotoRow = (photo, lesson) => {
	if (!lesson) return { photo, stepIndex: photo.stepIndex, mismatch: null };
	const step = findPhotoStep(lesson, photo);
	return { photo, stepIndex: step.index, mismatch: getPhotoMismatch(lesson, step, photo) };
};

/**
 * Returns `{ photo, stepIndex, mismatch, isFirstOfManeuver, isFirstOfStep }` for each photo, in the
 * order of the maneuvers and steps. A photo whose lesson is not in `lessons` keeps its stored step.
 */
export const groupCuePhotos = (photos, lessons) =>
	MANEUVERS.flatMap(({ id }) =>
		photos
			.filter(({ maneuverId }) => maneuverId === id)
			.map((photo) => createPhotoRow(photo, findPhotoLesson(lessons, photo)))
			.sort((first, second) => compareSteps(first, second) || compareNewestFirst(first, second))
			.map((row, index, rows) => ({
				...row,
				isFirstOfManeuver: index === 0,
				isFirstOfStep: index === 0 || compareSteps(row, rows[index - 1]) !== 0,
			})),
	);
