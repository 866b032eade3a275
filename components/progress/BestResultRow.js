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

/** The best attempt of one level or road test, and how many of its last five attempts passed. */
export const BestResultRow = ({ progress: { bestSummary, recentResults }, onOpen }) => {
	const { t } = useTranslation();
	const title = useLessonNames().getLessonSummary(bestSummary.scenario, bestSummary.level);
	const { outcome, measures } = useResultText(bestSummary);
	const { attemptCount, passedCount } = countRecentPasses(recentResults);
	const recentText = t("progress.recentPasses", { count: attemptCount, passedCount });
	const color = bestSummary.passed ? "successColor" : "errorColor";

	return (
		<SpringPressable
			aria-label={[title, outcome, measures, recentText].join(", ")}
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
				<AppText variant="secondary">{recentText}</AppText>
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
