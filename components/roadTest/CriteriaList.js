import { describeCheck, getCriterionName } from "../../captions/roadTestText";
import { areChecksPassed } from "../../simulation/rules/passChecks";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { RuleRow } from "./RuleRow";
import { useTextFormat } from "./useTextFormat";

const CriterionRow = ({ check, isAssessed }) => {
	const format = useTextFormat();
	const { t } = format;
	const name = getCriterionName(check.id, format);
	if (!isAssessed) return <RuleRow title={name} detail={t("roadTest.sheet.notAssessed")} />;

	const { requirement, value } = describeCheck(check, format);
	const faultTone = areChecksPassed([check]) ? "warning" : "error";
	const badge = check.passed
		? { tone: "success", icon: "checkmark-circle", label: t("roadTest.sheet.met") }
		: { tone: faultTone, icon: "alert-circle", label: t("roadTest.sheet.fault") };
	return <RuleRow title={value ? `${name}: ${value}` : name} badge={badge} detail={requirement} />;
};

export const CriteriaList = ({ checks, assessedChecks }) => {
	const { t } = useTextFormat();

	return (
		<Section title={t("roadTest.sheet.title")}>
			<RowGroup>
				{checks.map((check) => (
					<CriterionRow key={check.id} check={check} isAssessed={assessedChecks.includes(check)} />
				))}
			</RowGroup>
		</Section>
	);
};
