import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { Panel } from "./Panel";

/** A panel whose children are rows with dividers between them. */
export const RowGroup = ({ children }) => {
	const { borderColor } = usePalette();

	return (
		<Panel style={styles.panel}>
			{Children.toArray(children).map((child, index) => (
				<View key={child.key} style={[styles.row, index > 0 && [styles.divider, { borderColor }]]}>
					{child}
				</View>
			))}
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { paddingHorizontal: 14, paddingVertical: 2 },
	row: { paddingVertical: 11 },
	divider: { borderTopWidth: 1 },
});
