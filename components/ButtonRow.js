import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../theme/metrics";

/** Buttons side by side; they stack when their labels do not fit in one row. */
export const ButtonRow = ({ children }) => (
	<View style={styles.row}>
		{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
	</View>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: ITEM_GAP },
	cell: { flexGrow: 1, minWidth: 120, maxWidth: "100%" },
});
