import { describeRule, describeSite, getCriterionName } from "../../captions/roadTestText";
import { ASSUMED_COUNT_GRADES, FAILING_FAULT_COUNTS } from "../../simulation/rules/faultGrades";
import { AppText } from "../AppText";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { RuleRow } from "./RuleRow";
import { useTextFormat } from "./useTextFormat";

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
	const describeAssumption = (assumed) => (assumed ? t(`roadTest.assumed.${assumed}`) : null);

	return (
		<>
			<Section title={t("roadTest.rules")}>
				<AppText variant="secondary">{t("roadTest.assumed.explanation")}</AppText>
				<RowGroup>
					<RuleRow
						title={t("roadTest.site.name")}
						text={site.text}
						detail={describeAssumption(site.isAssumed && "size")}
					/>
					{Object.entries(layout.ruleSet).map(([id, limit]) => {
						const { requirement, grading } = describeRule(id, limit, format);
						return (
							<RuleRow
								key={id}
								title={getCriterionName(id, format)}
								text={requirement}
								detail={[grading, describeAssumption(limit.assumed)].filter(Boolean).join(" · ")}
							/>
						);
					})}
					<RuleRow
						title={t("setup.aid")}
						text={t("roadTest.aidRule")}
						detail={describeAssumption(roadTest.isAidRuleAssumed && "rule")}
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
							detail={describeAssumption(ASSUMED_COUNT_GRADES.includes(grade) && "limit")}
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
