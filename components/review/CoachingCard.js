import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useStepDescription } from "../../hooks/useStepDescription";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { ITEM_GAP } from "../../theme/metrics";
import { describeDiagnosis } from "../../captions/diagnosisText";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { Panel } from "../Panel";

/** The main cause of the result of `attempt` and its fix; `children` are the actions below them. */
export const CoachingCard = ({ attempt, children }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const unitFormat = useUnitFormat();
	const { diagnosis, plan, layout } = attempt;
	const stepDescription = useStepDescription(plan.steps[diagnosis.stepIndex] ?? null, layout);
	const { title, message, fix } = describeDiagnosis(t, unitFormat, attempt, stepDescription);
	const isFaultless = diagnosis.cause === "none";
	const borderColor = isFaultless ? palette.successColor : palette.actionBackground;

	return (
		<Panel style={[styles.card, { borderColor }]}>
			<View style={styles.titleRow}>
				<IconTile
					icon={isFaultless ? "ribbon-outline" : "bulb-outline"}
					tone={isFaultless ? "success" : "action"}
				/>
				<AppText variant="section" role="heading" aria-level={2} style={styles.title}>
					{title}
				</AppText>
			</View>
			<AppText color="secondaryText">{message}</AppText>
			<AppText>{fix}</AppText>
			{children}
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { gap: ITEM_GAP },
	titleRow: { flexDirection: "row", alignItems: "center", gap: 12 },
	title: { flex: 1 },
});
