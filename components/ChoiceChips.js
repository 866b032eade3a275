import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";

/**
 * A radio group of pills, named by `label`. An option is `{ value, label }`, with an optional `icon`,
 * `isDisabled` and a `description` for screen readers.
 */
export const ChoiceChips = ({ label, options, value, onChange, style }) => {
	const palette = usePalette();

	return (
		<View role="radiogroup" aria-label={label} style={[styles.group, style]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				const unselectedColor = option.isDisabled ? "secondaryText" : "primaryText";
				const color = isSelected ? "actionForeground" : unselectedColor;
				return (
					<SpringPressable
						key={String(option.value)}
						role="radio"
						aria-label={[option.label, option.description].filter(Boolean).join(", ")}
						aria-checked={isSelected}
						disabled={option.isDisabled}
						onPress={() => onChange(option.value)}
						style={[
							styles.chip,
							{
								backgroundColor: isSelected ? palette.actionBackground : palette.panelBackground,
								borderColor: isSelected ? palette.actionBackground : palette.borderColor,
							},
						]}
					>
						{option.icon && <Icon name={option.icon} size={16} color={color} />}
						<AppText variant="secondaryStrong" color={color} style={styles.label}>
							{option.label}
						</AppText>
					</SpringPressable>
				);
			})}
		</View>
	);
};

const styles = StyleSheet.create({
	group: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: 8 },
	chip: {
		minHeight: MIN_TOUCH_SIZE,
		minWidth: MIN_TOUCH_SIZE,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 15,
		borderRadius: MIN_TOUCH_SIZE / 2,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
});
