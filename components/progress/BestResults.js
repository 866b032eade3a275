import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { LEVELS } from "../../simulation/scenario";
import { selectLevelProgress } from "../../store/selectors";
import { getAttemptedVariantIds } from "../../utils/progress";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { BestResultRow, UntriedLevelRow } from "./BestResultRow";
import { CollapsedCardGrid } from "./CollapsedCardGrid";

export const BestResults = ({ summaries, onOpen }) => {
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const levelProgress = useSelector(selectLevelProgress);
	const variantIds = getAttemptedVariantIds(levelProgress, summaries);
	if (variantIds.length === 0) return null;

	return (
		<Section title={t("progress.best")}>
			<CollapsedCardGrid expandLabel={t("progress.showAll", { variantCount: variantIds.length })}>
				{variantIds.map((id) => (
					<Panel key={id} role="group" aria-label={getVariantName(id)} style={styles.card}>
						<AppText variant="bodyStrong">{getVariantName(id)}</AppText>
						{LEVELS.map((level) =>
							levelProgress[id][level] ? (
								<BestResultRow key={level} progress={levelProgress[id][level]} onOpen={onOpen} />
							) : (
								<UntriedLevelRow key={level} level={level} />
							),
						)}
					</Panel>
				))}
			</CollapsedCardGrid>
		</Section>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 10, padding: 14 },
});
