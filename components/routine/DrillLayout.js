import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScrollReset } from "../../hooks/useScrollReset";
import { useWindowClass } from "../../hooks/useWindowClass";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { ContentColumn } from "../ContentColumn";

/**
 * `view` keeps its size whatever the text is, because a new size needs a new GL context. The text
 * scrolls back to its start in each `phase`.
 */
export const DrillLayout = ({ phase, view, controls, children }) => {
	const { width, height } = useWindowDimensions();
	const { isShort, isNarrow } = useWindowClass();
	const insets = useSafeAreaInsets();
	const isLandscape = width > height;
	const regularViewHeight = isShort ? "42%" : "48%";
	const portraitViewStyle = { height: isNarrow ? "34%" : regularViewHeight };
	const scrollViewRef = useScrollReset(phase);

	return (
		<ContentColumn
			collapsable={false}
			style={[
				styles.container,
				isLandscape && styles.row,
				{ paddingBottom: Math.max(GUTTER, insets.bottom) },
			]}
		>
			<View collapsable={false} style={isLandscape ? styles.landscapeView : portraitViewStyle}>
				{view}
			</View>
			<View style={styles.panel}>
				<ScrollView
					ref={scrollViewRef}
					tabIndex={0}
					alwaysBounceVertical={false}
					contentContainerStyle={styles.texts}
				>
					{children}
				</ScrollView>
				{controls}
			</View>
		</ContentColumn>
	);
};

const styles = StyleSheet.create({
	container: { flex: 1, gap: GUTTER, paddingTop: GUTTER },
	row: { flexDirection: "row" },
	landscapeView: { width: "50%" },
	panel: { flex: 1, gap: ITEM_GAP },
	texts: { gap: 8 },
});
