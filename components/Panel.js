import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { GUTTER, PANEL_RADIUS } from "../theme/metrics";
import { SpringPressable } from "./SpringPressable";

/** A bordered surface, which is a button when it has `onPress` and tinted while `aria-checked`. */
export const Panel = ({ style, ...containerProps }) => {
	const palette = usePalette();
	const Container = containerProps.onPress ? SpringPressable : View;
	const isChecked = containerProps["aria-checked"];
	const surfaceStyle = {
		backgroundColor: isChecked ? palette.actionTint : palette.panelBackground,
		borderColor: isChecked ? palette.actionBackground : palette.borderColor,
		boxShadow: palette.panelShadow,
	};

	return <Container style={[styles.panel, surfaceStyle, style]} {...containerProps} />;
};

const styles = StyleSheet.create({
	panel: { borderRadius: PANEL_RADIUS, borderWidth: 1, padding: GUTTER },
});
