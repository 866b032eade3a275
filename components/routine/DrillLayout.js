import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowClass } from "../../hooks/useWindowClass";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { ContentColumn } from "../ContentColumn";

/** `view` keeps its size whatever the text is, because a new size needs a new GL context. */
export const DrillLayout = ({ view, controls, children }) => {
	const { width, height } = useWindowDimensions();
	const { isShort } = useWindowClass();
	const insets = useSafeAreaInsets();
	const isLandscape = width > height;
	const portraitViewStyle = { height: isShort ? "42%" : "48%" };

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
				<ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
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
