import { MANEUVERS } from "../simulation/maneuvers";

export const MAX_LABEL_LENGTH = 60;

/** Returns `text` as a label, or null when it is blank or over MAX_LABEL_LENGTH code points. */
export const parseCueLabel = (text) => {
	const label = text.trim();
	return label && [...label].length <= MAX_LABEL_LENGTH ? label : null;
};

const compareNewestFirst = (first, second) =>
	Date.parse(second.createdAt) - Date.parse(first.createdAt);

const getStepPhotos = (photos, maneuverId, stepIndex) =>
	photos
		.filter((photo) => photo.maneuverId === maneuverId && photo.stepIndex === stepIndex)
		.sort(compareNewestFirst);

export const findNewestPhoto = (photos, maneuverId, stepIndex) =>
	getStepPhotos(photos, maneuverId, stepIndex)[0];

/** Returns one list section for each step that has photos, in the order of the lessons. */
export const groupCuePhotos = (photos) =>
	MANEUVERS.flatMap(({ id: maneuverId }) => {
		const maneuverPhotos = photos.filter((photo) => photo.maneuverId === maneuverId);
		return [...new Set(maneuverPhotos.map(({ stepIndex }) => stepIndex))]
			.sort((first, second) => first - second)
			.map((stepIndex, sectionIndex) => ({
				key: `${maneuverId}/${stepIndex}`,
				maneuverId,
				stepIndex,
				isFirstOfManeuver: sectionIndex === 0,
				data: getStepPhotos(maneuverPhotos, maneuverId, stepIndex),
			}));
	});

/** A photo that was recovered from its file has no label. */
export const getCueTitle = (t, { label }) => label || t("cues.captureTitle");
