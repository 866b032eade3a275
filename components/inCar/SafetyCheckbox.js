import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ITEM_GAP, MIN_TOUCH_SIZE } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { SpringPressable } from "../SpringPressable";

export const SafetyCheckbox = ({ isChecked, onChange, style }) => {
	const { t } = useTranslation();

	return (
		<SpringPressable
			role="checkbox"
			aria-checked={isChecked}
			aria-label={t("inCar.safetyCheck")}
			onPress={() => onChange(!isChecked)}
			style={[styles.row, style]}
		>
			<Icon
				name={isChecked ? "checkbox" : "square-outline"}
				size={30}
				color={isChecked ? "actionText" : "controlBorder"}
			/>
			<AppText variant="secondaryStrong" maxFontSizeMultiplier={1.5} style={styles.label}>
				{t("inCar.safetyCheck")}
			</AppText>
		</SpringPressable>
	);
};

const styles = StyleSheet.create({
	row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: ITEM_GAP },
	label: { flex: 1 },
});
