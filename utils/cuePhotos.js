import { MANEUVERS } from "../simulation/maneuvers";

export const MAX_LABEL_LENGTH = 60;

/** Returns `text` as a label, or null when it is blank or over MAX_LABEL_LENGTH code points. */
export const parseCueLabel = (text) => {
	const label = text.trim();
	return label && [...label].length <= MAX_LABEL_LENGTH ? label : null;
};

const compareNewestFirst = (first, second) =>
	Date.parse(second.createdAt) - Date.parse(first.createdAt);

export const findNewestPhoto = (photos, maneuverId, stepIndex) =>
	photos
		.filter((photo) => photo.maneuverId === maneuverId && photo.stepIndex === stepIndex)
		.sort(compareNewestFirst)[0];

/** Returns `{ photo, isFirstOfManeuver, isFirstOfStep }` for each photo, in the order of the lessons. */
export const groupCuePhotos = (photos) =>
	MANEUVERS.flatMap(({ id }) =>
		photos
			.filter(({ maneuverId }) => maneuverId === id)
			.sort(
				(first, second) => first.stepIndex - second.stepIndex || compareNewestFirst(first, second),
			)
			.map((photo, index, sortedPhotos) => ({
				photo,
				isFirstOfManeuver: index === 0,
				isFirstOfStep: photo.stepIndex !== sortedPhotos[index - 1]?.stepIndex,
			})),
	);

/** A photo that was recovered from its file has no label. */
export const getCueTitle = (t, { label }) => label || t("cues.captureTitle");
