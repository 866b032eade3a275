import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ChoiceChips } from "../components/ChoiceChips";
import { ColumnList } from "../components/ColumnList";
import { EmptyState } from "../components/EmptyState";
import { AttemptCard } from "../components/progress/AttemptCard";
import { BestResults } from "../components/progress/BestResults";
import { Readiness } from "../components/progress/Readiness";
import { StatisticsBanner } from "../components/progress/StatisticsBanner";
import { TrendPanel } from "../components/progress/TrendPanel";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { useAttemptHistory } from "../components/progress/useAttemptHistory";
import { isRoadTestAttempt } from "../simulation/roadTests";
import { GUTTER, ITEM_GAP } from "../theme/metrics";

const FILTERS = {
	all: { labelKey: "progress.all", isMatch: () => true },
	passed: { labelKey: "progress.passed", isMatch: ({ passed }) => passed },
	failed: { labelKey: "progress.failed", isMatch: ({ passed }) => !passed },
	roadTest: { labelKey: "roadTest.title", isMatch: isRoadTestAttempt },
	mySpot: { labelKey: "names.mySpot", isMatch: ({ scenario }) => Boolean(scenario.customSpot) },
};

export const ProgressScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const [filterName, setFilterName] = useState("all");
	const { summaries, matches, isLoading, loadMore } = useAttemptHistory(
		FILTERS[filterName].isMatch,
	);

	const openReview = useCallback(
		(attemptId) => navigation.navigate("Review", { attemptId }),
		[navigation],
	);

	const headerProps = { title: t("home.progress"), subtitle: t("progress.subtitle") };

	if (summaries.length === 0) {
		return (
			<ScreenLayout {...headerProps}>
				<EmptyState
					icon="stats-chart-outline"
					title={t("progress.emptyTitle")}
					message={t("progress.emptyMessage")}
					actionLabel={t("progress.emptyAction")}
					onAction={() => navigation.popTo("Home")}
				/>
			</ScreenLayout>
		);
	}

	return (
		<ScreenLayout isScrollable={false} {...headerProps}>
			<ColumnList
				data={matches}
				renderItem={({ item }) => <AttemptCard summary={item} onOpen={openReview} />}
				initialNumToRender={4}
				windowSize={7}
				onEndReached={loadMore}
				ListHeaderComponent={
					<View style={styles.overview}>
						<StatisticsBanner />
						<Readiness onOpen={openReview} />
						<TrendPanel summaries={summaries} />
						<BestResults summaries={summaries} onOpen={openReview} />
						<Section title={t("progress.history")}>
							<ChoiceChips
								label={t("progress.filter")}
								options={Object.entries(FILTERS).map(([value, { labelKey }]) => ({
									value,
									label: t(labelKey),
								}))}
								value={filterName}
								onChange={setFilterName}
							/>
						</Section>
					</View>
				}
				ListEmptyComponent={
					isLoading ? null : <EmptyState icon="funnel-outline" title={t("progress.noMatches")} />
				}
				ListFooterComponent={
					isLoading ? <ActivityIndicator accessibilityLabel={t("progress.loading")} /> : null
				}
			/>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	overview: { gap: GUTTER, paddingTop: GUTTER, paddingBottom: ITEM_GAP },
});
