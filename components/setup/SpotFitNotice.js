import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { findSmallestSpot } from "../../simulation";
import { MM_PER_INCH } from "../../utils/units";
import { Notice } from "../Notice";

/** The precision that formatLength shows. */
const DISPLAY_INCREMENTS_MM = { metric: 10, imperial: MM_PER_INCH };

/** Says whether the car fits the spot of `lesson`, and otherwise the smallest size that works. */
export const SpotFitNotice = ({ lesson }) => {
	const { t } = useTranslation();
	const { units, formatLength } = useUnitFormat();
	const smallestSpot = useMemo(
		() => (lesson.plan ? null : findSmallestSpot(lesson.scenario, lesson.car)),
		[lesson],
	);
	if (lesson.plan) {
		return <Notice tone="success" message={t("mySpot.fits", { count: lesson.plan.moveCount })} />;
	}

	// Rounding down would name a size that does not work.
	const formatMinimum = (lengthMm) => {
		const incrementMm = DISPLAY_INCREMENTS_MM[units];
		return formatLength((Math.ceil(lengthMm / incrementMm) * incrementMm) / 1000);
	};
	const message =
		lesson.layout.siteType === "lot"
			? t("mySpot.bayTooSmall", {
					width: formatMinimum(smallestSpot.widthMm),
					aisle: formatMinimum(smallestSpot.aisleMm),
				})
			: t("mySpot.gapTooSmall", { length: formatMinimum(smallestSpot.lengthMm) });

	return <Notice maxFontSizeMultiplier={1.3} tone="error" message={message} />;
};
