import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { useWindowClass } from "../../hooks/useWindowClass";
import { LEVELS } from "../../simulation/scenario";
import { selectLevelProgress } from "../../store/selectors";
import { getAttemptedVariantIds } from "../../utils/progress";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { TileGrid } from "../TileGrid";
import { BestResultRow, UntriedLevelRow } from "./BestResultRow";

/** More cards than this would push the history out of reach. */
const COLLAPSED_VARIANT_COUNT = 2;

export const BestResults = ({ summaries, onOpen }) => {
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const { isWide } = useWindowClass();
	const levelProgress = useSelector(selectLevelProgress);
	const [isExpanded, setIsExpanded] = useState(false);
	const variantIds = getAttemptedVariantIds(levelProgress, summaries);
	if (variantIds.length === 0) return null;

	return (
		<Section title={t("progress.best")}>
			<TileGrid columnCount={isWide ? 2 : 1}>
				{variantIds.slice(0, isExpanded ? undefined : COLLAPSED_VARIANT_COUNT).map((id) => (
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
			</TileGrid>
			{variantIds.length > COLLAPSED_VARIANT_COUNT && (
				<ActionButton
					variant="secondary"
					aria-expanded={isExpanded}
					icon={isExpanded ? "chevron-up" : "chevron-down"}
					label={t(isExpanded ? "progress.showFewer" : "progress.showAll", {
						variantCount: variantIds.length,
					})}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</Section>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 10, padding: 14 },
});
