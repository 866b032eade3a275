import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowClass } from "../../hooks/useWindowClass";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { useScrollReset } from "../../hooks/useScrollReset";
import { useTextFit } from "./useTextFit";

/** In portrait the images have this fraction of the window's height, whatever the length of the text. */
const IMAGE_HEIGHT_FRACTION = 0.21;

const ScrollColumn = ({ cardIndex, children, ...scrollViewProps }) => {
	const scrollViewRef = useScrollReset(cardIndex);

	return (
		<ScrollView
			ref={scrollViewRef}
			tabIndex={0}
			contentContainerStyle={styles.scrollContent}
			{...scrollViewProps}
		>
			{children}
		</ScrollView>
	);
};

/**
 * One column in portrait and two in landscape. The controls never scroll, and the rest returns to
 * the top when `cardIndex` changes. A short window starts with the text, unless that `needsImages`.
 */
export const MountLayout = ({ cardIndex, needsImages, renderCard, notices, images, controls }) => {
	const { width, height, fontScale } = useWindowDimensions();
	const isPortrait = width <= height;
	const isTextFirst = useWindowClass().isShort && isPortrait && !needsImages;
	const imageHeight = Math.round(IMAGE_HEIGHT_FRACTION * height);
	// Images below the text need not fit.
	const allowedOverflowPt = isTextFirst ? ITEM_GAP + imageHeight : 0;
	const { textScale, scrollViewProps } = useTextFit(`${cardIndex} ${width}`, allowedOverflowPt);
	// Large text keeps its size.
	const card = renderCard(fontScale > 1 ? 1 : textScale);
	const insets = useSafeAreaInsets();
	const padding = {
		paddingHorizontal: Math.max(GUTTER, insets.left, insets.right),
		paddingBottom: Math.max(ITEM_GAP, insets.bottom),
	};

	if (isPortrait) {
		return (
			<View style={[styles.container, padding]}>
				<ScrollColumn cardIndex={cardIndex} {...scrollViewProps}>
					{notices}
					{isTextFirst && card}
					<View collapsable={false} style={{ height: imageHeight }}>
						{images}
					</View>
					{!isTextFirst && card}
				</ScrollColumn>
				{controls}
			</View>
		);
	}

	return (
		<View style={[styles.container, styles.row, padding]}>
			<View style={styles.cardColumn}>
				<ScrollColumn cardIndex={cardIndex} {...scrollViewProps}>
					{card}
				</ScrollColumn>
			</View>
			<View style={styles.sideColumn}>
				<ScrollColumn>
					{notices}
					<View collapsable={false} style={styles.sideImages}>
						{images}
					</View>
				</ScrollColumn>
				{controls}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	container: { flex: 1, gap: ITEM_GAP, paddingTop: ITEM_GAP },
	row: { flexDirection: "row" },
	cardColumn: { flex: 1 },
	// Unlike CSS, Yoga adds a flex share to minWidth, which would make this the wider column.
	sideColumn: { width: "40%", minWidth: 250, gap: 8 },
	sideImages: { flexGrow: 1, minHeight: 120, maxHeight: 320 },
	scrollContent: { flexGrow: 1, gap: ITEM_GAP },
});
