import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { describeMarkedStep } from "../../captions/markedStepCaptions";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { selectCuePhotos } from "../../store/selectors";

/** Like useStepDescription, but by the user's own marks. */
export const useCardDescription = (step, lesson) => {
	const { t } = useTranslation();
	const unitFormat = useUnitFormat();
	const photos = useSelector(selectCuePhotos);

	return useMemo(
		() => step && describeMarkedStep(step, lesson, photos, { t, ...unitFormat }),
		[step, lesson, photos, t, unitFormat],
	);
};
