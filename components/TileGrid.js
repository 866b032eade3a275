import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../theme/metrics";

/** Rows of `columnCount` equal cells; the cells of an incomplete last row share its width. */
export const TileGrid = ({ columnCount, children, ...viewProps }) => (
	<View style={styles.grid} {...viewProps}>
		{Children.map(children, (child) => (
			<View style={[styles.cell, { flexBasis: `${Math.floor(100 / columnCount) - 1}%` }]}>
				{child}
			</View>
		))}
	</View>
);

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -ITEM_GAP / 2 },
	cell: { flexGrow: 1, padding: ITEM_GAP / 2 },
});
