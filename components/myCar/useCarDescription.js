import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";

/** Returns `generation` ("Hatchback · 2012–2020", empty outside the catalog) and `size` of `car`. */
export const useCarDescription = ({ bodyType, yearFrom, yearTo, lengthMm, widthMm }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();

	const formatYears = () => {
		if (!yearTo) return t("myCar.sinceYear", { year: yearFrom });
		return yearTo === yearFrom ? `${yearFrom}` : `${yearFrom}–${yearTo}`;
	};

	return {
		generation: bodyType ? `${t(`myCar.bodyType.${bodyType}`)} · ${formatYears()}` : "",
		size: `${formatLength(lengthMm / 1000)} × ${formatLength(widthMm / 1000)}`,
	};
};
