import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { TONES } from "../theme/palettes";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export const StatusBadge = ({ label, icon, tone = "action" }) => {
	const palette = usePalette();
	const { foreground, background } = TONES[tone];

	return (
		<View style={[styles.badge, { backgroundColor: palette[background] }]}>
			{icon && <Icon name={icon} size={14} color={foreground} />}
			<AppText variant="secondaryStrong" color={foreground} style={styles.label}>
				{label}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	badge: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingHorizontal: 9,
		paddingVertical: 4,
		borderRadius: 13,
	},
	label: { flexShrink: 1 },
});
