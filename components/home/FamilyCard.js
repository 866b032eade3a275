import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { MANEUVERS } from "../../simulation/maneuvers";
import { LEVELS } from "../../simulation/scenario";
import { selectDefaultSide, selectLevelProgress } from "../../store/selectors";
import { listPassedLevels } from "../../utils/progress";
import { getFirstVariant, getVariants } from "../../utils/variants";
import { AppText } from "../AppText";
import { FamilyDiagram } from "../diagrams/FamilyDiagram";
import { Panel } from "../Panel";
import { SegmentBar } from "../progress/SegmentBar";

/**
 * The bar and its label show the highest passed level among the family's variants. Every card gets
 * them with the first pass in any family, so that the cards of a row match. The bar comes last,
 * where a label that wraps cannot move it.
 */
export const FamilyCard = ({ family, isHorizontal, onPress }) => {
	const { t } = useTranslation();
	const { getFamilyName, getLevelName } = useLessonNames();
	const familyName = getFamilyName(family);
	const levelProgress = useSelector(selectLevelProgress);
	const defaultSide = useSelector(selectDefaultSide);
	const passedLevels = listPassedLevels(levelProgress, getVariants(family));
	const hasAnyPass = listPassedLevels(levelProgress, MANEUVERS).length > 0;
	const status =
		passedLevels.length > 0
			? t("home.levelPassed", { level: getLevelName(passedLevels.at(-1)) })
			: t("home.noLevelPassed", { levelCount: LEVELS.length });

	return (
		<Panel
			aria-label={`${familyName}, ${status}`}
			onPress={onPress}
			style={[styles.card, isHorizontal && styles.horizontalCard]}
		>
			<FamilyDiagram
				maneuverId={getFirstVariant(family, defaultSide).id}
				style={[styles.diagram, isHorizontal && styles.horizontalDiagram]}
			/>
			<View style={styles.details}>
				<AppText variant="bodyStrong">{familyName}</AppText>
				{hasAnyPass && (
					<View style={styles.progress}>
						<AppText variant="secondary">{status}</AppText>
						<SegmentBar filledCount={passedLevels.length} segmentCount={LEVELS.length} />
					</View>
				)}
			</View>
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, padding: 6 },
	horizontalCard: { flexDirection: "row", alignItems: "center", gap: 6 },
	diagram: { width: "100%", aspectRatio: 1.9 },
	horizontalDiagram: { width: "46.5%" },
	details: { flexGrow: 1, flexShrink: 1, justifyContent: "space-between", gap: 7, padding: 7 },
	progress: { gap: 4 },
});
