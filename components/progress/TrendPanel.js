import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLessonNames } from "../../hooks/useLessonNames";
import { countRecentPasses, getPassTrend, groupByLesson } from "../../utils/progress";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { TrendChart } from "./TrendChart";

/** A single attempt has no trend, so its lesson shows only while no other has one. */
const listTrendGroups = (summaries) => {
	const groups = groupByLesson(summaries);
	const trendGroups = groups.filter((group) => group.length > 1);
	return trendGroups.length > 0 ? trendGroups : groups.slice(0, 1);
};

/** The trend of one lesson at a time, beginning with the one driven last. */
export const TrendPanel = ({ summaries }) => {
	const { t } = useTranslation();
	const { getVariantName, getLessonSummary } = useLessonNames();
	const groups = useMemo(() => listTrendGroups(summaries), [summaries]);
	const [groupIndex, setGroupIndex] = useState(0);
	if (groups.length === 0) return null;

	const group = groups[groupIndex % groups.length];
	const [{ scenario, level }] = group;
	const { attemptCount, passedCount } = countRecentPasses(group);
	const hasTrend = attemptCount > 1;

	return (
		<Section title={t("progress.trendTitle")}>
			<Panel style={styles.panel}>
				<ListRow
					title={t("progress.recentPasses", { count: attemptCount, passedCount })}
					description={`${getVariantName(scenario.maneuverId)}\n${getLessonSummary(scenario, level)}`}
				>
					{groups.length > 1 && (
						<IconButton
							icon="swap-horizontal"
							tone="action"
							label={t("progress.nextTrend")}
							onPress={() => setGroupIndex((groupIndex + 1) % groups.length)}
						/>
					)}
				</ListRow>
				{hasTrend && <TrendChart trend={getPassTrend(group)} />}
				<AppText variant="secondary">
					{t(hasTrend ? "progress.trend" : "progress.trendPending")}
				</AppText>
			</Panel>
		</Section>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 10, padding: 14 },
});
