import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";

const ScrollColumn = ({ cardIndex, children }) => {
	const scrollViewRef = useRef(null);

	useEffect(() => {
		scrollViewRef.current.scrollTo({ y: 0, animated: false });
	}, [cardIndex]);

	return (
		<ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.scrollContent}>
			{children}
		</ScrollView>
	);
};

/**
 * One column in portrait and two in landscape. The controls never scroll, and the rest returns to
 * the top when `cardIndex` changes.
 */
export const MountLayout = ({ cardIndex, card, notices, pictures, controls }) => {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const padding = {
		paddingHorizontal: Math.max(GUTTER, insets.left, insets.right),
		paddingBottom: Math.max(ITEM_GAP, insets.bottom),
	};

	if (width <= height) {
		return (
			<View style={[styles.container, padding]}>
				<ScrollColumn cardIndex={cardIndex}>
					{notices}
					<View>{card}</View>
					{pictures}
				</ScrollColumn>
				{controls}
			</View>
		);
	}

	return (
		<View style={[styles.container, styles.row, padding]}>
			<View style={styles.cardColumn}>
				<ScrollColumn cardIndex={cardIndex}>{card}</ScrollColumn>
			</View>
			<View style={styles.sideColumn}>
				<ScrollColumn>
					{notices}
					{pictures}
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
	scrollContent: { flexGrow: 1, gap: ITEM_GAP },
});
