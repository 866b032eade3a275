import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../context/PaletteContext";
import { GUTTER, ITEM_GAP } from "../theme/metrics";
import { ContentColumn } from "./ContentColumn";
import { ScreenHeader } from "./ScreenHeader";

/**
 * A menu screen: header, scrolling column and sticky `footer`. A screen that brings its own list or
 * fills the area passes `isScrollable={false}`.
 */
export const ScreenLayout = ({
	footer,
	isScrollable = true,
	scrollRef,
	children,
	...headerProps
}) => {
	const palette = usePalette();
	const insets = useSafeAreaInsets();

	return (
		<View style={[styles.fill, { backgroundColor: palette.pageBackground }]}>
			<ScreenHeader {...headerProps} />
			{isScrollable ? (
				<ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
					<ContentColumn
						style={[styles.content, { paddingBottom: GUTTER + (footer ? 0 : insets.bottom) }]}
					>
						{children}
					</ContentColumn>
				</ScrollView>
			) : (
				<View style={styles.fill}>{children}</View>
			)}
			{footer && (
				<View
					style={[
						styles.footer,
						{
							paddingBottom: insets.bottom,
							backgroundColor: palette.panelBackground,
							borderColor: palette.borderColor,
						},
					]}
				>
					<ContentColumn style={styles.footerContent}>{footer}</ContentColumn>
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { gap: GUTTER, paddingTop: GUTTER },
	footer: { borderTopWidth: 1 },
	footerContent: { gap: ITEM_GAP, paddingVertical: ITEM_GAP },
});
