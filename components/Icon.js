import { Ionicons } from "@react-native-vector-icons/ionicons";
import { usePalette } from "../context/PaletteContext";

/** A decorative Ionicons glyph; `color` is a palette key. */
export const Icon = ({ name, size = 20, color = "primaryText" }) => {
	const palette = usePalette();

	return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
};
