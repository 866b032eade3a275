import { useMemo } from "react";
import { useSelector } from "react-redux";
import { listCuePlacements } from "../../simulation/planner/cuePlacements";
import { selectCuePhotos } from "../../store/selectors";
import { findMarkedPhoto, findStepPhotos } from "../../utils/cuePhotos";

const getMissingStatus = (photos, lesson, { index }) =>
	findStepPhotos(photos, lesson, lesson.plan.steps[index]).some(
		({ photo, mismatch }) => photo.mark && mismatch === "otherCar",
	)
		? "otherCar"
		: "missing";

/** Returns each Placement of `lesson` with its marked `photo` and a `status`: "found", "otherCar" or "missing". */
export const useCuePoints = (lesson) => {
	const photos = useSelector(selectCuePhotos);

	return useMemo(
		() =>
			listCuePlacements(lesson).map((placement) => {
				const photo = findMarkedPhoto(photos, lesson, placement.step);
				return {
					...placement,
					photo,
					status: photo ? "found" : getMissingStatus(photos, lesson, placement.step),
				};
			}),
		[photos, lesson],
	);
};
