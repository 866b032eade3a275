import { StyleSheet, View } from "react-native";
import { describeRule, describeSite, getCriterionName } from "../../captions/roadTestText";
import { ASSUMED_COUNT_GRADES, FAILING_FAULT_COUNTS } from "../../simulation/rules/faultGrades";
import { AppText } from "../AppText";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { StatusBadge } from "../StatusBadge";
import { useTextFormat } from "./useTextFormat";

/** `assumed` is the part of the rule that no source gives, if any. */
const RuleRow = ({ title, text, detail, assumed }) => {
	const { t } = useTextFormat();

	return (
		<View accessible style={styles.row}>
			<View style={styles.heading}>
				<AppText variant="bodyStrong" style={styles.title}>
					{title}
				</AppText>
				{assumed && <StatusBadge tone="warning" label={t(`roadTest.assumed.${assumed}`)} />}
			</View>
			<AppText>{text}</AppText>
			{detail && <AppText variant="secondary">{detail}</AppText>}
		</View>
	);
};

const listGrades = (ruleSet) =>
	Object.keys(FAILING_FAULT_COUNTS).filter((candidate) =>
		Object.values(ruleSet).some(({ grade, severe }) => [grade, severe?.grade].includes(candidate)),
	);

const listSourceHosts = ({ sources }, isAuthority) =>
	sources
		.filter((source) => Boolean(source.isAuthority) === isAuthority)
		.map(({ url }) => url.split("/")[2].replace(/^www\./, ""))
		.join(", ");

/** Every rule by which `roadTest` grades an attempt in `layout`, with its assumptions and sources. */
export const RoadTestRules = ({ roadTest, layout }) => {
	const format = useTextFormat();
	const { t } = format;
	const site = describeSite(layout, format);
	const authorityHosts = listSourceHosts(roadTest, true);

	return (
		<>
			<Section title={t("roadTest.rules")}>
				<AppText variant="secondary">{t("roadTest.assumed.explanation")}</AppText>
				<RowGroup>
					<RuleRow
						title={t("roadTest.site.name")}
						text={site.text}
						assumed={site.isAssumed && "size"}
					/>
					{Object.entries(layout.ruleSet).map(([id, limit]) => {
						const { requirement, grading } = describeRule(id, limit, format);
						return (
							<RuleRow
								key={id}
								title={getCriterionName(id, format)}
								text={requirement}
								detail={grading}
								assumed={limit.assumed}
							/>
						);
					})}
					<RuleRow
						title={t("setup.aid")}
						text={t("roadTest.aidRule")}
						assumed={roadTest.isAidRuleAssumed && "rule"}
					/>
				</RowGroup>
			</Section>
			<Section title={t("roadTest.verdict.title")}>
				<RowGroup>
					{listGrades(layout.ruleSet).map((grade) => (
						<RuleRow
							key={grade}
							title={t(`roadTest.grade.${grade}`)}
							text={t("roadTest.verdict.failingCount", { count: FAILING_FAULT_COUNTS[grade] })}
							assumed={ASSUMED_COUNT_GRADES.includes(grade) && "limit"}
						/>
					))}
				</RowGroup>
				<AppText variant="secondary">{t(`roadTest.note.${roadTest.id}`)}</AppText>
			</Section>
			<Section title={t("roadTest.sources.title")}>
				<RowGroup>
					{authorityHosts !== "" && (
						<RuleRow title={t("roadTest.sources.authority")} text={authorityHosts} />
					)}
					<RuleRow title={t("roadTest.sources.other")} text={listSourceHosts(roadTest, false)} />
				</RowGroup>
			</Section>
		</>
	);
};

const styles = StyleSheet.create({
	row: { gap: 2 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
		rowGap: 2,
	},
	title: { flexShrink: 1 },
});
