/** The number of code points that each text of a photo can have. */
export const CUE_TEXT_LIMITS = { label: { min: 1, max: 60 }, note: { min: 0, max: 100 } };

/** Returns `text` as the value of the field `fieldName`, or null when it is outside CUE_TEXT_LIMITS. */
export const parseCueText = (fieldName, text) => {
	const { min, max } = CUE_TEXT_LIMITS[fieldName];
	const value = text.trim();
	const { length } = [...value];
	return length >= min && length <= max ? value : null;
};

/**
 * Until the user renames it, a photo has the title of its step in the current language. A stored
 * `textKey` can outlive its step.
 */
export const getCueTitle = (t, { label, textKey }, isCameraView = false) => {
	const stepTitle = t([`lesson.stepTitle.${textKey}`, "cues.untitled"]);
	return label || (isCameraView ? t("cues.onCamera", { text: stepTitle }) : stepTitle);
};
