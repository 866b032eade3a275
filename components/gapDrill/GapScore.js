import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeGapFit, describeGapRule, describeNeededLength } from "../../captions/gapText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { GUTTER } from "../../theme/metrics";
import { joinSentences } from "../../utils/text";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { StatusBadge } from "../StatusBadge";

export const GapScore = ({ street, answers }) => {
	const { gaps } = street;
	const { t } = useTranslation();
	const format = { ...useUnitFormat(), t };
	const correctFlags = gaps.map(({ fits }, index) => answers[index] === fits);
	const correctCount = correctFlags.filter(Boolean).length;
	const isPerfect = correctCount === gaps.length;
	const score = t("gapDrill.score", { correctCount, gapCount: gaps.length });

	useAnnouncement(score);

	return (
		// Without a focusable child, a keyboard could not scroll the page.
		<View tabIndex={0} style={styles.page}>
			<RowGroup>
				<ListRow
					icon={isPerfect ? "ribbon-outline" : "refresh"}
					tone={isPerfect ? "success" : "warning"}
					title={score}
					description={t(isPerfect ? "gapDrill.perfect" : "gapDrill.imperfect")}
				/>
				<ListRow
					icon="resize-outline"
					title={describeNeededLength(street, format)}
					description={joinSentences(
						...Object.values(describeGapRule(street, format)),
						t("gapDrill.caveat"),
					)}
				/>
			</RowGroup>
			<RowGroup>
				{correctFlags.map((isCorrect, index) => (
					<ListRow
						key={gaps[index].startX}
						title={t("gapDrill.gapName", { gapNumber: index + 1 })}
						description={describeGapFit(street, gaps[index], format)}
					>
						<StatusBadge
							label={t(isCorrect ? "gapDrill.correctBadge" : "gapDrill.incorrectBadge")}
							icon={isCorrect ? "checkmark-circle" : "close-circle"}
							tone={isCorrect ? "success" : "error"}
						/>
					</ListRow>
				))}
			</RowGroup>
		</View>
	);
};

const styles = StyleSheet.create({
	page: { gap: GUTTER },
});
