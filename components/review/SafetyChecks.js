import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { SpringPressable } from "../SpringPressable";
import { groupSafetyChecks } from "./safetyCheckGroups";

const CheckRow = ({ group: { moment, madeCount, dueCount }, onShowMoment }) => {
	const { t } = useTranslation();
	const name = t(`safety.check.${moment.id}`);
	const missedKey = madeCount > 0 ? "partial" : "missed";
	const status = t(`safety.review.${moment.isMade ? "made" : missedKey}`, { madeCount, dueCount });
	const color = moment.isMade ? "successColor" : "warningColor";

	return (
		<SpringPressable
			aria-label={`${name}: ${status}`}
			onPress={() => onShowMoment(moment)}
			style={styles.row}
		>
			<Icon name={moment.isMade ? "checkmark-circle" : "close-circle"} color={color} />
			<AppText variant="secondaryStrong" style={styles.name}>
				{name}
			</AppText>
			<AppText variant="secondaryStrong" color={color}>
				{status}
			</AppText>
		</SpringPressable>
	);
};

/** The signals and looks that the attempt called for. A row shows its moment in the replay. */
export const SafetyChecks = ({ attempt: { safetyChecks, level }, onShowMoment }) => {
	const { t } = useTranslation();
	if (safetyChecks.length === 0) return null;

	return (
		<Section title={t("safety.review.title")}>
			<Panel style={styles.panel}>
				{groupSafetyChecks(safetyChecks, "id").map((group) => (
					<CheckRow key={group.moment.id} group={group} onShowMoment={onShowMoment} />
				))}
			</Panel>
			<AppText variant="secondary">
				{t(level === "guided" ? "safety.review.guidedNote" : "safety.review.note")}
			</AppText>
		</Section>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 0, paddingVertical: 6 },
	row: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		justifyContent: "flex-end",
		columnGap: 10,
		paddingVertical: 4,
	},
	name: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
});
