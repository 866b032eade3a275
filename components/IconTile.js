import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { TONES } from "../theme/palettes";
import { Icon } from "./Icon";

export const IconTile = ({ icon, tone = "action", size = 42 }) => {
	const palette = usePalette();
	const { foreground, background } = TONES[tone];

	return (
		<View
			style={[
				styles.tile,
				{ width: size, height: size, borderRadius: size * 0.3 },
				{ backgroundColor: palette[background] },
			]}
		>
			<Icon name={icon} size={size / 2} color={foreground} />
		</View>
	);
};

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});
