import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../../hooks/useWindowClass";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";

/** The replay and what belongs to it, then the sections in `children`: side by side in a wide window. */
export const ReviewColumns = ({ replayColumn, children }) => {
	const { isWide } = useWindowClass();
	const columnStyle = isWide && styles.wideColumn;

	return (
		<View style={[styles.sections, isWide && styles.wideRow]}>
			<View style={[styles.group, columnStyle]}>{replayColumn}</View>
			<View style={[styles.sections, columnStyle]}>{children}</View>
		</View>
	);
};

const styles = StyleSheet.create({
	group: { gap: ITEM_GAP },
	sections: { gap: GUTTER },
	wideRow: { flexDirection: "row" },
	wideColumn: { flex: 1 },
});
