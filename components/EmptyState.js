import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { PANEL_RADIUS } from "../theme/metrics";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

/** An empty or error state, with the action that leads out of it. */
export const EmptyState = ({ icon, tone, title, message, actionLabel, onAction }) => {
	const palette = usePalette();

	return (
		<View style={[styles.container, { borderColor: palette.controlBorder }]}>
			<IconTile icon={icon} tone={tone} size={60} />
			<AppText variant="section" style={styles.text}>
				{title}
			</AppText>
			{message && (
				<AppText color="secondaryText" style={styles.text}>
					{message}
				</AppText>
			)}
			{onAction && <ActionButton label={actionLabel} onPress={onAction} style={styles.action} />}
		</View>
	);
};

const styles = StyleSheet.create({
	container: {
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 20,
		paddingVertical: 28,
		borderRadius: PANEL_RADIUS,
		borderWidth: 1,
		borderStyle: "dashed",
	},
	text: { textAlign: "center", maxWidth: "100%" },
	action: { marginTop: 6, maxWidth: "100%", paddingHorizontal: 22 },
});
