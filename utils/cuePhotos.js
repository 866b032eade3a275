import { MANEUVERS } from "../simulation/maneuvers";
import { SPOT_SIZES } from "../simulation/scenario";

export const MAX_LABEL_LENGTH = 60;

/** Returns `text` as a label, or null when it is blank or over MAX_LABEL_LENGTH code points. */
export const parseCueLabel = (text) => {
	const label = text.trim();
	return label && [...label].length <= MAX_LABEL_LENGTH ? label : null;
};

const compareNewestFirst = (first, second) =>
	Date.parse(second.createdAt) - Date.parse(first.createdAt);

const compareSteps = (first, second) =>
	first.stepIndex - second.stepIndex ||
	SPOT_SIZES.indexOf(first.spotSize) - SPOT_SIZES.indexOf(second.spotSize);

/** The djb2 hash, as text that a file name can hold. */
const hashText = (text) =>
	[...text]
		.reduce((hash, character) => (hash * 33 + character.codePointAt(0)) >>> 0, 5381)
		.toString(36);

/**
 * Identifies the reference point of `step` as seen from this car. A step's index does not: the spot
 * size, the car and the seat change both the steps and their landmarks. Stored photos depend on it.
 */
const getCueHash = ({ scenario, car, seat }, { textKey, gear, gaze, cue }) => {
	const { cueType, partId, featureId, angleDeg, gapM, distanceM } = cue;
	const condition =
		cueType === "landmark" ? [partId, featureId] : [angleDeg, (gapM ?? distanceM)?.toFixed(1)];
	return hashText(
		[
			scenario.maneuverId,
			car.id,
			seat.wheelSide,
			textKey,
			gear,
			gaze,
			cueType,
			...condition,
		].join(),
	);
};

/** Returns the fields of a photo record that say what it shows. */
export const createPhotoSubject = (lesson, step) => ({
	maneuverId: lesson.scenario.maneuverId,
	spotSize: lesson.scenario.spotSize,
	stepIndex: step.index,
	textKey: step.textKey,
	cueHash: getCueHash(lesson, step),
});

export const findNewestPhoto = (photos, lesson, step) => {
	const cueHash = getCueHash(lesson, step);
	return photos.filter((photo) => photo.cueHash === cueHash).sort(compareNewestFirst)[0];
};

/** Returns the step of `lesson` that `photo` shows, or null. */
export const findPhotoStep = (lesson, photo) =>
	lesson.plan.steps.find((step) => getCueHash(lesson, step) === photo.cueHash) ?? null;

/** Returns `{ photo, isFirstOfManeuver, isFirstOfStep }` for each photo, in the order of the lessons. */
export const groupCuePhotos = (photos) =>
	MANEUVERS.flatMap(({ id }) =>
		photos
			.filter(({ maneuverId }) => maneuverId === id)
			.sort((first, second) => compareSteps(first, second) || compareNewestFirst(first, second))
			.map((photo, index, sortedPhotos) => ({
				photo,
				isFirstOfManeuver: index === 0,
				isFirstOfStep: index === 0 || compareSteps(photo, sortedPhotos[index - 1]) !== 0,
			})),
	);

/** Until the user renames it, a photo has the title of its step in the current language. */
export const getCueTitle = (t, { label, textKey }) => label || t(`lesson.stepTitle.${textKey}`);

/** A step number holds only for one spot size. */
export const getCueStepName = (t, { stepIndex, spotSize }) =>
	`${t("cues.step", { number: stepIndex + 1 })} · ${t(`names.spot.${spotSize}`)}`;
