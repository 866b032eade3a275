import { useMemo } from "react";
import { useSpotLesson } from "../../hooks/useSpotLesson";
import { useStepDescription } from "../../hooks/useStepDescription";
import { listCuePlacements } from "../../simulation/planner/cuePlacements";
import { createPhotoSubject, getPhotoMismatch, getSubjectStep } from "../../utils/cuePhotos";

/**
 * Returns the `lesson` and the `step` of a photo, or of a subject, in `spot` as they are now, for the
 * active car and seat. Also returns the `subject` of a retake, the step's `caption`, its `placement` if it
 * has one, and the photo's `mismatch` with it.
 */
export const usePhotoStep = (photo, spot = photo) => {
	const lesson = useSpotLesson({ ...spot, maneuverId: photo.maneuverId });
	const photoStep = useMemo(() => {
		const step = getSubjectStep(lesson, photo);
		return {
			step,
			subject: createPhotoSubject(lesson, step),
			mismatch: getPhotoMismatch(lesson, step, photo),
			placement: listCuePlacements(lesson).find(
				(other) => other.step.index === step.index && other.step.gaze === step.gaze,
			),
		};
	}, [lesson, photo]);

	return {
		...photoStep,
		lesson,
		caption: useStepDescription(photoStep.step, lesson.layout).caption,
	};
};
