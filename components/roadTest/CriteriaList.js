import { View } from "react-native";
import { describeCheck, getCriterionName } from "../../captions/roadTestText";
import { areChecksPassed } from "../../simulation/rules/passChecks";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { StatusBadge } from "../StatusBadge";
import { useTextFormat } from "./useTextFormat";

const CriterionRow = ({ check, isAssessed }) => {
	const format = useTextFormat();
	const { t } = format;
	const name = getCriterionName(check.id, format);
	if (!isAssessed) return <ListRow title={name} description={t("roadTest.sheet.notAssessed")} />;

	const { requirement, value } = describeCheck(check, format);
	const faultTone = areChecksPassed([check]) ? "warning" : "error";
	return (
		<View accessible>
			<ListRow title={value ? `${name}: ${value}` : name} description={requirement}>
				{check.passed ? (
					<StatusBadge tone="success" icon="checkmark-circle" label={t("roadTest.sheet.met")} />
				) : (
					<StatusBadge tone={faultTone} icon="alert-circle" label={t("roadTest.sheet.fault")} />
				)}
			</ListRow>
		</View>
	);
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
