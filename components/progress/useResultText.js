import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";

/** Returns the words for an attempt's summary: its outcome, and "1.2° · curb 22 cm · 3 moves". */
export const useResultText = (summary) => {
	const { t } = useTranslation();
	const { formatAngle, formatDistance } = useUnitFormat();
	const formatPosition = (key, distanceCm) =>
		distanceCm === null ? null : t(key, { distance: formatDistance(distanceCm / 100) });

	return {
		outcome: t(summary.passed ? "progress.passed" : "progress.failed"),
		measures: [
			formatAngle(summary.finalAngleDeg),
			formatPosition("progress.curb", summary.curbDistanceCm),
			formatPosition("progress.center", summary.centerOffsetCm),
			t("names.moveCount", { count: summary.moves }),
		]
			.filter(Boolean)
			.join(" · "),
	};
};
