import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { classifyDelta } from "../../simulation/scoring/turnTimings";

const createGrade = (passed, label) => ({
	passed,
	label,
	tone: passed ? "success" : "warning",
	icon: passed ? "checkmark-circle" : "close-circle",
});

/**
 * Returns a function from a result of the recall drill to the StatusBadge props of its timing and,
 * once it has one, of its answer. Each also has `passed`.
 */
export const useTurnGrades = () => {
	const { t } = useTranslation();
	const { formatDistance } = useUnitFormat();

	return ({ step, deltaM, wheel }) => {
		const timing = classifyDelta(deltaM);
		const isCorrect = wheel === step.wheelTarget;
		const timingText = t(`review.timing.${timing}`, { distance: formatDistance(deltaM) });
		const answerText = t(isCorrect ? "drill.correct" : "drill.incorrect", {
			wheel: t(`lesson.wheel.${step.wheelTarget}`),
		});
		return [
			createGrade(timing === "onTime", timingText),
			...(wheel ? [createGrade(isCorrect, answerText)] : []),
		];
	};
};
