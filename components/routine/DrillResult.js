import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { useTurnVerdicts } from "./useTurnVerdicts";
import { VerdictBadges } from "./VerdictBadges";

export const DrillResult = ({ results }) => {
	const { t } = useTranslation();
	const turnVerdicts = results.map(useTurnVerdicts());
	const isKnown = turnVerdicts.flat().every(({ passed }) => passed);

	return (
		<RowGroup>
			<ListRow
				icon={isKnown ? "ribbon-outline" : "refresh"}
				tone={isKnown ? "success" : "warning"}
				title={t(isKnown ? "drill.known" : "drill.notKnown")}
				description={t("drill.score", {
					onTimeCount: turnVerdicts.filter(([timing]) => timing.passed).length,
					correctCount: turnVerdicts.filter(([, answer]) => answer.passed).length,
					turnCount: results.length,
				})}
			/>
			{results.map(({ step }, turnIndex) => (
				<View key={step.index} style={styles.turn}>
					<AppText variant="secondaryStrong">
						{t("routine.step", { stepNumber: step.index + 1 })}:{" "}
						{t(`lesson.stepTitle.${step.textKey}`)}
					</AppText>
					<VerdictBadges verdicts={turnVerdicts[turnIndex]} />
				</View>
			))}
		</RowGroup>
	);
};

const styles = StyleSheet.create({
	turn: { gap: 6 },
});
