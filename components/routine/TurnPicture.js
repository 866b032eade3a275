import { useMemo } from "react";
import { useSelector } from "react-redux";
import { selectCuePhotos } from "../../store/selectors";
import { findStepPhotos } from "../../utils/cuePhotos";
import { CueImage } from "../cues/CueImage";
import { StepDiagram } from "../inCar/StepDiagram";

/** The user's own photo of the reference point of `step`, or else its diagram. */
export const TurnPicture = ({ lesson, step, style }) => {
	const photos = useSelector(selectCuePhotos);
	const photo = useMemo(
		() => findStepPhotos(photos, lesson, step).find(({ mismatch }) => !mismatch)?.photo,
		[photos, lesson, step],
	);

	return photo ? (
		<CueImage photo={photo} style={style} />
	) : (
		<StepDiagram layout={lesson.layout} step={step} style={style} />
	);
};
