import { useBasicScenario } from "../../hooks/useBasicScenario";
import { useLesson } from "../../hooks/useLesson";
import { useStepDescription } from "../../hooks/useStepDescription";
import { createPhotoSubject, findPhotoStep, getPhotoMismatch } from "../../utils/cuePhotos";

/**
 * Returns the step of `photo` at `spotSize` as it is now, for the active car and seat: the `subject`
 * of a retake, the step's `caption`, and the photo's `mismatch` with it.
 */
export const usePhotoStep = (photo, spotSize) => {
	const lesson = useLesson(useBasicScenario({ maneuverId: photo.maneuverId, spotSize }));
	const step = findPhotoStep(lesson, photo);

	return {
		subject: createPhotoSubject(lesson, step),
		caption: useStepDescription(step, lesson.layout).caption,
		mismatch: getPhotoMismatch(lesson, step, photo),
	};
};
