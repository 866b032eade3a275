import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE } from "../../theme/driving";
import { ButtonGroup, GROUP_ITEM_STYLE } from "./ButtonGroup";
import { ControlText } from "./ControlText";
import { GestureButton } from "./GestureButton";

const GEAR_LETTERS = { drive: "D", neutral: "N", reverse: "R" };

/** D, N and R along the longer side of `frame`; without `onSelect`, it only displays `gear`. */
export const GearSelector = ({ frame, gear, highlightedGears = [], onSelect }) => {
	const { t } = useTranslation();
	const accessibilityProps = onSelect
		? { role: "radiogroup", "aria-label": t("driving.gear.label") }
		: { role: "img", "aria-label": t(`driving.gear.${gear}`), accessible: true };

	const renderOption = ([option, letter]) => {
		const isSelected = option === gear;
		const style = [GROUP_ITEM_STYLE, isSelected && styles.selectedOption];
		const text = (
			<ControlText variant="section" color={isSelected ? "actionForeground" : "secondaryText"}>
				{letter}
			</ControlText>
		);

		return onSelect ? (
			<GestureButton
				key={option}
				role="radio"
				label={t(`driving.gear.${option}`)}
				aria-checked={isSelected}
				onPress={() => onSelect(option)}
				style={[style, highlightedGears.includes(option) && HIGHLIGHT_STYLE]}
			>
				{text}
			</GestureButton>
		) : (
			<View key={option} style={style}>
				{text}
			</View>
		);
	};

	return (
		<ButtonGroup frame={frame} {...accessibilityProps}>
			{Object.entries(GEAR_LETTERS).map(renderOption)}
		</ButtonGroup>
	);
};

const styles = StyleSheet.create({
	selectedOption: { backgroundColor: DRIVING_PALETTE.actionBackground },
});
