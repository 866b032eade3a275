import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceChips } from "../ChoiceChips";
import { Section } from "../Section";

const FIELD_LABEL_KEYS = { family: "roadTest.task", side: "setup.side", method: "setup.method" };

/** Chooses one of `maneuvers`, with a group of chips for each field in which they differ. */
export const TaskPicker = ({ maneuvers, value, onChange }) => {
	const { t } = useTranslation();

	const renderGroup = ([field, labelKey]) => {
		const candidates = maneuvers.filter(
			({ family }) => field === "family" || family === value.family,
		);
		const names = [...new Set(candidates.map((maneuver) => maneuver[field]))];
		const handleChange = (name) => {
			const { side, method } = { ...value, [field]: name };
			const matches = candidates.filter(
				(maneuver) => maneuver[field] === name && maneuver.side === side,
			);
			onChange(matches.find((maneuver) => maneuver.method === method) ?? matches[0]);
		};
		return (
			names.length > 1 && (
				<ChoiceChips
					key={field}
					label={t(labelKey)}
					options={names.map((name) => ({ value: name, label: t(`names.${field}.${name}`) }))}
					value={value[field]}
					onChange={handleChange}
				/>
			)
		);
	};

	return (
		<Section title={t("roadTest.task")}>
			<View style={styles.groups}>{Object.entries(FIELD_LABEL_KEYS).map(renderGroup)}</View>
		</Section>
	);
};

const styles = StyleSheet.create({
	groups: { flexDirection: "row", flexWrap: "wrap", columnGap: 18, rowGap: 12 },
});
