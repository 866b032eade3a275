import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";

/** A radio group of pills. `options` is `[{ value, label }]`, and `label` names the group. */
export const ChoiceChips = ({ label, options, value, onChange, style }) => {
	const palette = usePalette();

	return (
		<View role="radiogroup" aria-label={label} style={[styles.group, style]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<SpringPressable
						key={String(option.value)}
						role="radio"
						aria-label={option.label}
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						style={[
							styles.chip,
							{
								backgroundColor: isSelected ? palette.actionBackground : palette.panelBackground,
								borderColor: isSelected ? palette.actionBackground : palette.borderColor,
							},
						]}
					>
						<AppText
							variant="secondaryStrong"
							color={isSelected ? "actionForeground" : "primaryText"}
						>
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
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 15,
		borderRadius: MIN_TOUCH_SIZE / 2,
		borderWidth: 1,
	},
});
