import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../context/PaletteContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { useColumnStyle } from "../ContentColumn";
import { ScreenLayout } from "../ScreenLayout";

/**
 * A screen whose `preview` stays in view while its choices scroll: above them, or beside them on a
 * phone in landscape. In a short portrait window it scrolls with them.
 */
export const PreviewLayout = ({ preview, children, ...screenProps }) => {
	const palette = usePalette();
	const columnStyle = useColumnStyle();
	const { isLandscapePhone, isShort } = useWindowClass();
	const isPinned = isLandscapePhone || !isShort;
	const insets = useSafeAreaInsets();
	const paddingBottom = ITEM_GAP + (screenProps.footer ? 0 : insets.bottom);

	return (
		<ScreenLayout isScrollable={false} {...screenProps}>
			<View style={[styles.fill, isLandscapePhone && [columnStyle, styles.row]]}>
				{isLandscapePhone && (
					<ScrollView
						tabIndex={0}
						style={styles.sidePreview}
						contentContainerStyle={styles.content}
					>
						{preview}
					</ScrollView>
				)}
				{isPinned && !isLandscapePhone && (
					<View style={[styles.topPreview, { borderColor: palette.borderColor }]}>
						<View style={columnStyle}>{preview}</View>
					</View>
				)}
				<ScrollView
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					style={styles.fill}
					contentContainerStyle={[
						!isLandscapePhone && columnStyle,
						styles.content,
						{ paddingBottom },
					]}
				>
					{!isPinned && preview}
					{children}
				</ScrollView>
			</View>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row", gap: GUTTER },
	topPreview: { paddingVertical: ITEM_GAP, borderBottomWidth: 1 },
	// A ScrollView's own flexGrow of 1 overrides `flex`.
	sidePreview: { flexGrow: 0.8, flexBasis: 0 },
	content: { gap: 14, paddingVertical: ITEM_GAP },
});
