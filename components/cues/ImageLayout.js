import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { ITEM_GAP, PANEL_RADIUS } from "../../theme/metrics";

/**
 * An `image` in all the space that `children` leave: above them, or beside them on a phone in
 * landscape. The `notice` is the first text in both orientations.
 */
export const ImageLayout = ({ notice, image, children }) => {
	const palette = usePalette();
	const { isLandscapePhone } = useWindowClass();

	return (
		<View collapsable={false} style={[styles.container, isLandscapePhone && styles.row]}>
			{!isLandscapePhone && notice}
			<View style={[styles.frame, { backgroundColor: palette.trackColor }]}>{image}</View>
			<View collapsable={false} style={[styles.details, isLandscapePhone && styles.sideDetails]}>
				{isLandscapePhone && notice}
				{children}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	container: { flexGrow: 1, gap: ITEM_GAP },
	row: { flexDirection: "row" },
	frame: { flexGrow: 1, minHeight: 140, borderRadius: PANEL_RADIUS, overflow: "hidden" },
	details: { justifyContent: "center", gap: ITEM_GAP },
	sideDetails: { width: "52%" },
});
