import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { useTurnGrades } from "./useTurnGrades";
import { GradeBadges } from "./GradeBadges";

export const DrillResult = ({ results }) => {
	const { t } = useTranslation();
	const turnGrades = results.map(useTurnGrades());
	const isKnown = turnGrades.flat().every(({ passed }) => passed);

	return (
		<RowGroup>
			<ListRow
				icon={isKnown ? "ribbon-outline" : "refresh"}
				tone={isKnown ? "success" : "warning"}
				title={t(isKnown ? "drill.known" : "drill.notKnown")}
				description={t("drill.score", {
					onTimeCount: turnGrades.filter(([timing]) => timing.passed).length,
					correctCount: turnGrades.filter(([, answer]) => answer.passed).length,
					turnCount: results.length,
				})}
			/>
			{results.map(({ step }, turnIndex) => (
				<View key={step.index} style={styles.turn}>
					<AppText variant="secondaryStrong">
						{t("routine.step", { stepNumber: step.index + 1 })}:{" "}
						{t(`lesson.stepTitle.${step.textKey}`)}
					</AppText>
					<GradeBadges grades={turnGrades[turnIndex]} />
				</View>
			))}
		</RowGroup>
	);
};

const styles = StyleSheet.create({
	turn: { gap: 6 },
});
