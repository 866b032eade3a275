export const MAX_LABEL_LENGTH = 60;

/** Returns `text` as a label, or null when it is blank or over MAX_LABEL_LENGTH code points. */
export const parseCueLabel = (text) => {
	const label = text.trim();
	return label && [...label].length <= MAX_LABEL_LENGTH ? label : null;
};

/**
 * Until the user renames it, a photo has the title of its step in the current language. A stored
 * `textKey` can outlive its step.
 */
export const getCueTitle = (t, { label, textKey }) =>
	label || t([`lesson.stepTitle.${textKey}`, "cues.untitled"]);

/** A step number holds only for one spot size. */
export const getCueStepName = (t, { stepIndex, spotSize }) =>
	`${t("cues.step", { number: stepIndex + 1 })} · ${t(`names.spot.${spotSize}`)}`;
