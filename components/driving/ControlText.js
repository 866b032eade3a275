import { StyleSheet } from "react-native";
import { AppText } from "../AppText";

/**
 * adjustsFontSizeToFit does not scale lineHeight, so iOS draws 4-point text in a frame that is any
 * shorter than it, even by a rounding error. react-native-web's StyleSheet.create would drop the null.
 */
const FONT_LINE_HEIGHT_STYLE = { lineHeight: null };

/** A label inside a control of fixed size: large text grows only as far as the control allows. */
export const ControlText = ({ isSmall, style, ...textProps }) => (
	<AppText
		variant="secondaryStrong"
		adjustsFontSizeToFit
		numberOfLines={1}
		maxFontSizeMultiplier={isSmall ? 1 : 1.2}
		style={[styles.text, FONT_LINE_HEIGHT_STYLE, isSmall && styles.smallText, style]}
		{...textProps}
	/>
);

const styles = StyleSheet.create({
	text: { flexShrink: 1, textAlign: "center" },
	smallText: { fontSize: 11 },
});
