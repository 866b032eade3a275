import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { selectCustomSpot } from "../../store/selectors";

/** A step number holds only for one spot, so the name has both. */
export const useCueStepName = ({ stepIndex, spotSize, customSpotId }) => {
	const { t } = useTranslation();
	const { getSpotName } = useLessonNames();
	const customSpot = useSelector((state) => selectCustomSpot(state, customSpotId));

	return `${t("cues.step", { number: stepIndex + 1 })} · ${getSpotName({ customSpot, spotSize })}`;
};
