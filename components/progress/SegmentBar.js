import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";

/** A decorative bar of `segmentCount` segments. The text beside it says what they count. */
export const SegmentBar = ({ filledCount, segmentCount }) => {
	const { successColor, trackColor } = usePalette();

	return (
		<View style={styles.bar}>
			{Array.from({ length: segmentCount }, (_, index) => (
				<View
					key={index}
					style={[
						styles.segment,
						{ backgroundColor: index < filledCount ? successColor : trackColor },
					]}
				/>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	bar: { flexDirection: "row", gap: 4 },
	segment: { flex: 1, height: 6, borderRadius: 3 },
});
