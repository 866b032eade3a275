import { useTranslation } from "react-i18next";
import { describeMetrics } from "../../captions/checkText";
import { useUnitFormat } from "../../hooks/useUnitFormat";

/** Returns the words for an attempt's summary: its outcome, and "1.2° · curb 22 cm · 3 moves". */
export const useResultText = ({ passed, collided, checks }) => {
	const { t } = useTranslation();
	const figures = describeMetrics(t, useUnitFormat(), checks).map(({ summary }) => summary);

	return {
		outcome: t(passed ? "progress.passed" : "progress.failed"),
		measures: [collided && t("progress.collision"), ...figures].filter(Boolean).join(" · "),
	};
};
