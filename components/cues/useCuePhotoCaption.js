import { findPhotoStep } from "../../utils/cuePhotos";
import { useBasicScenario } from "../../hooks/useBasicScenario";
import { useLesson } from "../../hooks/useLesson";
import { useStepDescription } from "../../hooks/useStepDescription";

/** Returns the caption of the reference point in `photo`, or null if the car or the seat has changed it. */
export const useCuePhotoCaption = (photo) => {
	const lesson = useLesson(useBasicScenario(photo));
	return useStepDescription(findPhotoStep(lesson, photo), lesson.layout)?.caption ?? null;
};
