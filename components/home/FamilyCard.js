import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { usePalette } from "../../context/PaletteContext";
import { useLessonNames } from "../../hooks/useLessonNames";
import { LEVELS } from "../../simulation/scenario";
import { selectDefaultSide, selectLevelProgress } from "../../store/selectors";
import { countLevels, countPassedVariants } from "../../utils/progress";
import { getFirstVariant, getVariants } from "../../utils/variants";
import { AppText } from "../AppText";
import { FamilyDiagram } from "../diagrams/FamilyDiagram";
import { Panel } from "../Panel";

/** One bar for each level fills with the share of the family's variants that passed it. */
export const FamilyCard = ({ family, isHorizontal, onPress }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const familyName = useLessonNames().getFamilyName(family);
	const levelProgress = useSelector(selectLevelProgress);
	const defaultSide = useSelector(selectDefaultSide);
	const variants = getVariants(family);

	const getFillStyle = (level) => ({
		width: `${(100 * countPassedVariants(levelProgress, variants, level)) / variants.length}%`,
		backgroundColor: palette.successColor,
	});

	return (
		<Panel
			aria-label={`${familyName}, ${t("home.levelsPassed", countLevels(levelProgress, variants))}`}
			onPress={onPress}
			style={[styles.card, isHorizontal && styles.horizontalCard]}
		>
			<FamilyDiagram
				maneuverId={getFirstVariant(family, defaultSide).id}
				style={[styles.diagram, isHorizontal && styles.horizontalDiagram]}
			/>
			<View style={styles.details}>
				<AppText variant="bodyStrong">{familyName}</AppText>
				<View style={styles.bars}>
					{LEVELS.map((level) => (
						<View key={level} style={[styles.track, { backgroundColor: palette.trackColor }]}>
							<View style={[styles.fill, getFillStyle(level)]} />
						</View>
					))}
				</View>
			</View>
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, padding: 6 },
	horizontalCard: { flexDirection: "row", alignItems: "center", gap: 6 },
	diagram: { width: "100%", aspectRatio: 1.75 },
	horizontalDiagram: { width: "46.5%" },
	details: { flexGrow: 1, flexShrink: 1, justifyContent: "space-between", gap: 7, padding: 7 },
	bars: { flexDirection: "row", gap: 4 },
	track: { flex: 1, borderRadius: 3, overflow: "hidden" },
	fill: { height: 5, borderRadius: 3 },
});
