import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { getCriterionName } from "../../captions/roadTestText";
import { CRITERIA } from "../../simulation/rules/criteria";
import { LEVEL_ICONS } from "../../theme/lessonIcons";
import { ITEM_GAP } from "../../theme/metrics";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { CoachingCard } from "../review/CoachingCard";
import { Section } from "../Section";
import { useTextFormat } from "./useTextFormat";

/** The one thing to practice: the step that made `check` fail where the review found it, or else `check`. */
export const PracticeCard = ({ attempt, check }) => {
	const format = useTextFormat();
	const { t } = format;
	const navigation = useNavigation();
	const { scenario, layout, diagnosis } = attempt;
	const isCausedByStep =
		diagnosis.stepIndex !== null &&
		(check.id === "completion" || diagnosis.outcome === CRITERIA[check.id].getCause(check, layout));
	const guidedButton = (
		<ActionButton
			variant="secondary"
			icon={LEVEL_ICONS.guided}
			label={t("roadTest.sheet.practiceGuided")}
			onPress={() => navigation.replace("Simulator", { scenario, level: "guided" })}
		/>
	);

	return (
		<Section title={t("roadTest.sheet.practice")}>
			{isCausedByStep ? (
				<CoachingCard attempt={attempt}>{guidedButton}</CoachingCard>
			) : (
				<Panel style={styles.card}>
					<ListRow icon="bulb-outline" title={getCriterionName(check.id, format)} />
					<AppText>{t(`roadTest.criterion.${check.id}.advice`)}</AppText>
					{guidedButton}
				</Panel>
			)}
		</Section>
	);
};

const styles = StyleSheet.create({
	card: { gap: ITEM_GAP },
});
