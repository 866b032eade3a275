import { use } from "react";
import { Text } from "react-native";
import { HyphenationContext } from "../context/HyphenationContext";
import { usePalette } from "../context/PaletteContext";
import { TEXT_STYLES } from "../theme/typography";

const DEFAULT_COLORS = { secondary: "secondaryText", label: "secondaryText" };
const MAX_FONT_SCALE = 2;
/** Headings stop growing at the largest size of body text, where a long word still fits a line. */
const MAX_FONT_SIZE = MAX_FONT_SCALE * TEXT_STYLES.body.fontSize;

/** `variant` is a key of TEXT_STYLES and `color` a palette key. */
export const AppText = ({ variant = "body", color, style, children, ...textProps }) => {
	const palette = usePalette();
	const textStyle = TEXT_STYLES[variant];
	const colorKey = color ?? DEFAULT_COLORS[variant] ?? "primaryText";
	const hyphenateText = use(HyphenationContext);
	const text = hyphenateText && typeof children === "string" ? hyphenateText(children) : children;

	return (
		<Text
			maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / textStyle.fontSize)}
			style={[textStyle, { color: palette[colorKey] }, style]}
			// Android ignores soft hyphens at the default frequency, and a screen reader gets whole words.
			{...(text !== children && {
				android_hyphenationFrequency: "normal",
				accessibilityLabel: children,
			})}
			{...textProps}
		>
			{text}
		</Text>
	);
};
