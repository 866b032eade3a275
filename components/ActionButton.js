import { StyleSheet } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { useWindowClass } from "../hooks/useWindowClass";
import { BUTTON_RADIUS } from "../theme/metrics";
import { TONES } from "../theme/palettes";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";

const VARIANTS = {
	primary: { foreground: "actionForeground", background: "actionBackground" },
	secondary: TONES.action,
	destructive: TONES.error,
	disabled: { foreground: "secondaryText", background: "trackColor" },
};

export const ActionButton = ({ label, icon, variant = "primary", disabled, style, ...props }) => {
	const palette = usePalette();
	const { isNarrow } = useWindowClass();
	const { foreground, background } = VARIANTS[disabled ? "disabled" : variant];

	return (
		<SpringPressable
			aria-label={label}
			disabled={disabled}
			style={[
				styles.button,
				isNarrow && styles.narrowButton,
				{ backgroundColor: palette[background] },
				style,
			]}
			{...props}
		>
			{icon && !isNarrow && <Icon name={icon} color={foreground} />}
			<AppText variant="button" color={foreground} maxFontSizeMultiplier={1.5} style={styles.label}>
				{label}
			</AppText>
		</SpringPressable>
	);
};

const styles = StyleSheet.create({
	button: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingHorizontal: 14,
		paddingVertical: 8,
		borderRadius: BUTTON_RADIUS,
	},
	narrowButton: { paddingHorizontal: 6 },
	label: { flexShrink: 1, textAlign: "center" },
});
