import { Text } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { TEXT_STYLES } from "../theme/typography";

const DEFAULT_COLORS = { secondary: "secondaryText", label: "secondaryText" };

/** `variant` is a key of TEXT_STYLES and `color` a palette key. */
export const AppText = ({ variant = "body", color, style, ...textProps }) => {
	const palette = usePalette();
	const colorKey = color ?? DEFAULT_COLORS[variant] ?? "primaryText";

	return (
		<Text
			maxFontSizeMultiplier={2}
			style={[TEXT_STYLES[variant], { color: palette[colorKey] }, style]}
			{...textProps}
		/>
	);
};
