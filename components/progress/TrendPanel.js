import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { countRecentPasses, getPassTrend } from "../../utils/progress";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { TrendChart } from "./TrendChart";

export const TrendPanel = ({ summaries }) => {
	const { t } = useTranslation();
	const { attemptCount, passedCount } = countRecentPasses(summaries);
	const hasTrend = attemptCount > 1;

	return (
		<Panel style={styles.panel}>
			<ListRow
				icon="trending-up"
				title={t("progress.recentPasses", { count: attemptCount, passedCount })}
				description={t(hasTrend ? "progress.trend" : "progress.trendPending")}
			/>
			{hasTrend && <TrendChart trend={getPassTrend(summaries)} />}
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 10, padding: 12 },
});
