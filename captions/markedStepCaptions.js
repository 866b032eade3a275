import { toCameraStep } from "../simulation/planner/cuePlacements";
import { findMarkedPhoto } from "../utils/cuePhotos";
import { describeStep } from "./stepCaptions";

/** The mark keeps the side of the part that it replaces, which tells whose corner a caption names. */
const toMarkCue = (cue) => ({
	...cue,
	partId: `ownMark${/[LR]$/.exec(cue.partId) ?? ""}`,
	offsetM: 0,
});

/**
 * Like describeStep, but where the user has marked the reference point on one of `photos`, the words
 * name that mark and not a part of the assumed car. `notes` are the user's own words for those photos.
 */
export const describeMarkedStep = (step, lesson, photos, format) => {
	const photo = findMarkedPhoto(photos, lesson, step);
	const cameraPhoto = step.cameraCue && findMarkedPhoto(photos, lesson, toCameraStep(step));
	const markedStep = photo && step.cue.partId ? { ...step, cue: toMarkCue(step.cue) } : step;

	return {
		...describeStep(markedStep, lesson.layout, format),
		...(cameraPhoto && { cameraHint: format.t("findPoints.cameraHint") }),
		hasMark: Boolean(photo || cameraPhoto),
		notes: [photo?.note, cameraPhoto?.note].filter(Boolean),
	};
};
