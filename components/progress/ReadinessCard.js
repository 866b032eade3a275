import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeMistake, describeReadiness } from "../../captions/progressText";
import { READY_PASS_COUNT } from "../../utils/readiness";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { StatusBadge } from "../StatusBadge";
import { SegmentBar } from "./SegmentBar";

/** The readiness of one variant or road test. `children` follow its most frequent `mistake`. */
export const ReadinessCard = ({ title, readiness, mistake, children }) => {
	const { t } = useTranslation();
	const { isReady, streetCount } = readiness;

	return (
		<Panel role="group" aria-label={`${t("readiness.title")}: ${title}`} style={styles.card}>
			<View style={styles.heading}>
				<AppText variant="bodyStrong" style={styles.title}>
					{title}
				</AppText>
				{isReady ? (
					<StatusBadge tone="success" icon="ribbon" label={t("readiness.ready")} />
				) : (
					<StatusBadge
						tone="neutral"
						label={t("readiness.notReady", { streetCount, passCount: READY_PASS_COUNT })}
					/>
				)}
			</View>
			<SegmentBar filledCount={streetCount} segmentCount={READY_PASS_COUNT} />
			<AppText variant="secondary">{describeReadiness(t, readiness)}</AppText>
			{mistake && (
				<View>
					<AppText variant="secondaryStrong">{t("readiness.frequentMistake")}</AppText>
					<AppText variant="secondary">{describeMistake(t, mistake)}</AppText>
				</View>
			)}
			{children}
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 8, padding: 14 },
	heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
	title: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
