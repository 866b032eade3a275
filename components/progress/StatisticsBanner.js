import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { usePalette } from "../../context/PaletteContext";
import { MANEUVERS } from "../../simulation/maneuvers";
import { selectAttemptTotals, selectLevelProgress } from "../../store/selectors";
import { countLevels } from "../../utils/progress";
import { AppText } from "../AppText";
import { Panel } from "../Panel";

export const StatisticsBanner = () => {
	const { t, i18n } = useTranslation();
	const palette = usePalette();
	const totals = useSelector(selectAttemptTotals);
	const levels = countLevels(useSelector(selectLevelProgress), MANEUVERS);
	const describeCount = (key, count) => ({
		name: t(`progress.statistics.${key}`, { count }),
		value: count.toLocaleString(i18n.language),
	});
	const statistics = [
		describeCount("attempts", totals.attemptCount),
		describeCount("passed", totals.passedCount),
		{ name: t("progress.statistics.levels"), value: `${levels.passedCount}/${levels.levelCount}` },
	];

	return (
		<Panel style={styles.banner}>
			{statistics.map(({ name, value }, index) => (
				<View
					key={name}
					accessible
					role="group"
					aria-label={`${name}: ${value}`}
					style={[styles.cell, index > 0 && styles.divided, { borderColor: palette.borderColor }]}
				>
					<AppText variant="header" maxFontSizeMultiplier={1.3}>
						{value}
					</AppText>
					<AppText variant="secondary" maxFontSizeMultiplier={1.3}>
						{name}
					</AppText>
				</View>
			))}
		</Panel>
	);
};

const styles = StyleSheet.create({
	banner: { flexDirection: "row", paddingHorizontal: 0, paddingVertical: 12 },
	cell: { flex: 1, alignItems: "center" },
	divided: { borderLeftWidth: 1 },
});
