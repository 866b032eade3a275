import { StyleSheet } from "react-native";
import { AppText } from "../AppText";

/** A label inside a control of fixed size: large text grows only as far as the control allows. */
export const ControlText = ({ isSmall, style, ...textProps }) => (
	<AppText
		variant="secondaryStrong"
		adjustsFontSizeToFit
		numberOfLines={1}
		maxFontSizeMultiplier={isSmall ? 1 : 1.2}
		style={[styles.text, isSmall && styles.smallText, style]}
		{...textProps}
	/>
);

const styles = StyleSheet.create({
	// adjustsFontSizeToFit does not scale lineHeight, so iOS draws 4-point text in a frame that is any
	// shorter than it, even by a rounding error.
	text: { flexShrink: 1, lineHeight: null, textAlign: "center" },
	smallText: { fontSize: 11 },
});
