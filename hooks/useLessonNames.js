import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { getManeuver } from "../simulation/maneuvers";
import { isRoadTestAttempt } from "../simulation/roadTests";

const createLessonNames = (t) => {
	const getFamilyName = (family) => t(`names.family.${family}`);
	const getLevelName = (level) => t(`names.level.${level}`);
	const getSpotName = ({ roadTestId, customSpot, spotSize }) =>
		roadTestId
			? t(`roadTest.name.${roadTestId}`)
			: (customSpot?.name ?? t(`names.spot.${spotSize}`));

	const getVariantName = (maneuverId) => {
		const maneuver = getManeuver(maneuverId);
		const qualifiers = [maneuver.side, maneuver.method].filter(Boolean);
		return [
			getFamilyName(maneuver.family),
			...qualifiers.map((qualifier) => t(`names.variant.${qualifier}`)),
		].join(", ");
	};

	return {
		getFamilyName,
		getFamilyTitle: (family) => t(`names.familyTitle.${family}`),
		getVariantName,
		getLevelName,
		getSpotName,
		getLessonSummary: (scenario, level) =>
			`${isRoadTestAttempt({ scenario, level }) ? t("roadTest.title") : getLevelName(level)} · ${getSpotName(scenario)}`,
	};
};

/** Returns the functions that name families, variants, levels and spots in the user's language. */
export const useLessonNames = () => {
	const { t } = useTranslation();

	return useMemo(() => createLessonNames(t), [t]);
};
