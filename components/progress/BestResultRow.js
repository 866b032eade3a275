import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLessonNames } from "../../hooks/useLessonNames";
import { useResultText } from "./useResultText";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { countRecentPasses } from "../../utils/progress";
import { AppText } from "../AppText";
import { DisclosureIcon } from "../DisclosureIcon";
import { Icon } from "../Icon";
import { SpringPressable } from "../SpringPressable";

/**
 * The best attempt of one level or road test, and how many of its last five attempts passed. With
 * `isBrief`, it omits that count and the lesson's name, which its card already shows.
 */
export const BestResultRow = ({ progress: { bestSummary, recentResults }, isBrief, onOpen }) => {
	const { t } = useTranslation();
	const { getLessonSummary } = useLessonNames();
	const title = isBrief
		? t("progress.bestResult")
		: getLessonSummary(bestSummary.scenario, bestSummary.level);
	const { outcome, measures } = useResultText(bestSummary);
	const { attemptCount, passedCount } = countRecentPasses(recentResults);
	const recentText = !isBrief && t("progress.recentPasses", { count: attemptCount, passedCount });
	const color = bestSummary.passed ? "successColor" : "errorColor";

	return (
		<SpringPressable
			aria-label={[title, outcome, measures, recentText].filter(Boolean).join(", ")}
			onPress={() => onOpen(bestSummary.id)}
			style={styles.row}
		>
			<Icon
				name={bestSummary.passed ? "checkmark-circle" : "close-circle"}
				size={24}
				color={color}
			/>
			<View style={styles.texts}>
				<AppText variant="secondaryStrong">
					{title} ·{" "}
					<AppText variant="secondaryStrong" color={color}>
						{outcome}
					</AppText>
				</AppText>
				<AppText variant="secondary">{measures}</AppText>
				{recentText && <AppText variant="secondary">{recentText}</AppText>}
			</View>
			<DisclosureIcon />
		</SpringPressable>
	);
};

export const UntriedLevelRow = ({ level }) => {
	const { t } = useTranslation();
	const { getLevelName } = useLessonNames();

	return (
		<View style={[styles.row, styles.untriedRow]}>
			<Icon name="ellipse-outline" size={24} color="controlBorder" />
			<AppText variant="secondary" style={styles.texts}>
				{getLevelName(level)} · {t("progress.notTried")}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
	untriedRow: { minHeight: 0 },
	texts: { flex: 1 },
});
