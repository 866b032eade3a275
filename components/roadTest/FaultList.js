import { StyleSheet, View } from "react-native";
import { describeFault } from "../../captions/roadTestText";
import { useWindowClass } from "../../hooks/useWindowClass";
import { FAILING_FAULT_COUNTS } from "../../simulation/rules/faultGrades";
import { formatDuration } from "../../utils/durations";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { SpringPressable } from "../SpringPressable";
import { StatusBadge } from "../StatusBadge";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { useTextFormat } from "./useTextFormat";

const FaultRow = ({ fault, onShowMoment }) => {
	const format = useTextFormat();
	const { isNarrow } = useWindowClass();
	const { letter, grade, elapsedS, pathIndex } = fault;
	const text = describeFault(fault, format);
	const detail = `${format.t(`roadTest.grade.${grade}`)} · ${formatDuration(elapsedS)}`;

	return (
		<SpringPressable
			aria-label={`${letter}, ${text}, ${detail}`}
			accessibilityHint={format.t("roadTest.sheet.showMoment")}
			onPress={() => onShowMoment({ pathIndex })}
			style={isNarrow ? styles.stack : styles.row}
		>
			<StatusBadge tone={FAILING_FAULT_COUNTS[grade] === 1 ? "error" : "warning"} label={letter} />
			<View style={isNarrow ? styles.stackedTexts : styles.texts}>
				<AppText variant="bodyStrong">{text}</AppText>
				<AppText variant="secondary">{detail}</AppText>
			</View>
			<View style={isNarrow && styles.cornerIcon}>
				<Icon name="play-circle-outline" size={24} color="actionText" />
			</View>
		</SpringPressable>
	);
};

/** Each fault with its grade and its time. A tap shows its moment in the replay. */
export const FaultList = ({ faults, onShowMoment }) => {
	const { t } = useTextFormat();

	return (
		<Section title={t("roadTest.sheet.faultCount", { count: faults.length })}>
			<RowGroup>
				{faults.map((fault, index) => (
					<FaultRow key={index} fault={fault} onShowMoment={onShowMoment} />
				))}
			</RowGroup>
		</Section>
	);
};

const styles = StyleSheet.create({
	row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
	texts: { flex: 1 },
	stack: { alignItems: "flex-start", gap: 4 },
	stackedTexts: { alignSelf: "stretch" },
	cornerIcon: { position: "absolute", top: 8, right: 0 },
});
