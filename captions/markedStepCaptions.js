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
		notes: [
			photo?.note,
			cameraPhoto?.note && format.t("cues.onCamera", { text: cameraPhoto.note }),
		].filter(Boolean),
	};
};

/** Returns `fix` with each mirror cue measured from the user's mark, where a step has one on that part. */
export const applyMarksToFix = (fix, lesson, photos) => {
	const markedCues = lesson.plan.steps
		.filter((step) => step.cue.cueType === "edge" && findMarkedPhoto(photos, lesson, step))
		.map(({ cue }) => cue);
	const applyMark = (step) => {
		const { partId, offsetM } = step.cue;
		const markedCue = markedCues.find((cue) => cue.partId === partId && cue.offsetM <= offsetM);
		return markedCue
			? { ...step, cue: { ...toMarkCue(step.cue), offsetM: offsetM - markedCue.offsetM } }
			: step;
	};
	return { ...fix, steps: fix.steps.map(applyMark) };
};
