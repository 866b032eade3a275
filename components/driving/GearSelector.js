import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
	DRIVING_PALETTE,
	HIGHLIGHT_STYLE,
	OVERLAY_RADIUS,
	OVERLAY_STYLE,
} from "../../theme/driving";
import { ControlText } from "./ControlText";
import { GestureButton } from "./GestureButton";
import { getFrameStyle } from "./layout/rectangles";

const GEAR_LETTERS = { drive: "D", neutral: "N", reverse: "R" };

/** D, N and R along the longer side of `frame`; without `onSelect`, it only displays `gear`. */
export const GearSelector = ({ frame, gear, highlightedGears = [], onSelect }) => {
	const { t } = useTranslation();
	const accessibilityProps = onSelect
		? { role: "radiogroup", "aria-label": t("driving.gear.label") }
		: { role: "img", "aria-label": t(`driving.gear.${gear}`), accessible: true };

	const renderOption = ([option, letter]) => {
		const isSelected = option === gear;
		const style = [styles.option, isSelected && styles.selectedOption];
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
		<View
			{...accessibilityProps}
			style={[getFrameStyle(frame), frame.width > frame.height && styles.row]}
		>
			<View style={[StyleSheet.absoluteFill, OVERLAY_STYLE]} />
			{Object.entries(GEAR_LETTERS).map(renderOption)}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	option: {
		flexGrow: 1,
		flexBasis: "25%",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: OVERLAY_RADIUS,
	},
	selectedOption: { backgroundColor: DRIVING_PALETTE.actionBackground },
});
