import { StyleSheet } from "react-native";
import { AppText } from "../AppText";

/** A label inside a control of fixed size: large text grows only as far as the control allows. */
export const ControlText = ({ isSmall, style, ...textProps }) => (
	<AppText
		variant="secondaryStrong"
		adjustsFontSizeToFit
		numberOfLines={1}
		maxFontSizeMultiplier={1.2}
		style={[styles.text, isSmall && styles.smallText, style]}
		{...textProps}
	/>
);

const styles = StyleSheet.create({
	text: { flexShrink: 1, textAlign: "center" },
	smallText: { fontSize: 11, lineHeight: 14 },
});
