import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { BUTTON_RADIUS, GUTTER, PANEL_RADIUS } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";
import { SpringPressable } from "../SpringPressable";

/** The main action of Home, which starts or continues a lesson. `children` is a row below it. */
export const LessonCard = ({ label, title, description, onPress, children }) => {
	const palette = usePalette();
	const { isNarrow } = useWindowClass();

	return (
		<Panel style={styles.frame}>
			<SpringPressable
				aria-label={`${label}: ${title}, ${description}`}
				onPress={onPress}
				style={[
					styles.card,
					!isNarrow && styles.row,
					{ backgroundColor: palette.actionBackground },
				]}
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
			</SpringPressable>
			{children && <View style={styles.footer}>{children}</View>}
		</Panel>
	);
};

const styles = StyleSheet.create({
	frame: { padding: 0 },
	// The margin puts the card over the border of the frame.
	card: { margin: -1, gap: 12, padding: GUTTER, borderRadius: PANEL_RADIUS },
	footer: { paddingHorizontal: 14, paddingVertical: 11 },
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
