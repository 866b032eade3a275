import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { useWindowClass } from "../hooks/useWindowClass";
import { BUTTON_RADIUS, ITEM_GAP } from "../theme/metrics";
import { TONES } from "../theme/palettes";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TONE_ICONS = {
	action: "information-circle",
	success: "checkmark-circle",
	warning: "warning",
	error: "alert-circle",
};

export const Notice = ({ tone = "action", message, style, ...textProps }) => {
	const palette = usePalette();
	const { isNarrow } = useWindowClass();
	const { foreground, background } = TONES[tone];

	return (
		<View
			role={tone === "error" ? "alert" : "status"}
			style={[
				styles.notice,
				{ backgroundColor: palette[background], borderColor: palette[foreground] },
				style,
			]}
		>
			{!isNarrow && <Icon name={TONE_ICONS[tone]} color={foreground} />}
			<AppText variant="secondaryStrong" style={styles.message} {...textProps}>
				{message}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		gap: ITEM_GAP,
		padding: 12,
		borderRadius: BUTTON_RADIUS,
		borderWidth: 1,
	},
	message: { flex: 1 },
});
