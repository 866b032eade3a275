import { StyleSheet, TextInput, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { TEXT_STYLES } from "../theme/typography";
import { AppText } from "./AppText";

/** A labelled input with its `error`, or else its `hint`, below it. */
export const TextField = ({ label, hint, error, style, ...inputProps }) => {
	const palette = usePalette();
	useAnnouncement(error && `${label}: ${error}`);

	return (
		<View style={[styles.field, style]}>
			<AppText variant="secondaryStrong">{label}</AppText>
			<TextInput
				aria-label={label}
				aria-invalid={Boolean(error)}
				maxFontSizeMultiplier={2}
				placeholderTextColor={palette.secondaryText}
				keyboardAppearance={palette.isDark ? "dark" : "light"}
				disableFullscreenUI
				style={[
					styles.input,
					{
						color: palette.primaryText,
						backgroundColor: palette.fieldBackground,
						borderColor: error ? palette.errorColor : palette.controlBorder,
					},
				]}
				{...inputProps}
			/>
			{error ? (
				<AppText variant="secondary" color="errorColor" role="alert">
					{error}
				</AppText>
			) : (
				hint && <AppText variant="secondary">{hint}</AppText>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	field: { gap: 6 },
	input: {
		minHeight: 48,
		paddingHorizontal: 14,
		borderRadius: 14,
		borderWidth: 1,
		fontFamily: TEXT_STYLES.body.fontFamily,
		fontSize: 16,
	},
});
