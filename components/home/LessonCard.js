import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { BUTTON_RADIUS } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

/** The main action of Home, which starts or continues a lesson. */
export const LessonCard = ({ label, title, description, onPress }) => {
	const palette = usePalette();
	const { isNarrow } = useWindowClass();

	return (
		<Panel
			aria-label={`${label}: ${title}, ${description}`}
			onPress={onPress}
			style={[styles.card, !isNarrow && styles.row, { backgroundColor: palette.actionBackground }]}
		>
			<View style={styles.texts}>
				<AppText variant="label" color="actionForeground">
					{label}
				</AppText>
				<AppText variant="section" color="actionForeground">
					{title}
				</AppText>
				<AppText variant="secondary" color="actionForeground">
					{description}
				</AppText>
			</View>
			<View style={[styles.playTile, { backgroundColor: palette.actionForeground }]}>
				<Icon name="play" size={24} color="actionBackground" />
			</View>
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { gap: 12, borderWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
	playTile: {
		width: 50,
		height: 50,
		alignItems: "center",
		justifyContent: "center",
		paddingLeft: 3,
		borderRadius: BUTTON_RADIUS,
	},
});
