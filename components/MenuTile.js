import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { Panel } from "./Panel";

/** A pressable cell of TileGrid with an icon above its label. */
export const MenuTile = ({ icon, label, style, ...panelProps }) => (
	<Panel aria-label={label} style={[styles.tile, style]} {...panelProps}>
		<IconTile icon={icon} />
		<AppText variant="secondaryStrong" maxFontSizeMultiplier={1.2} style={styles.label}>
			{label}
		</AppText>
	</Panel>
);

const styles = StyleSheet.create({
	tile: { flexGrow: 1, alignItems: "center", gap: 6, paddingHorizontal: 2, paddingVertical: 11 },
	label: { maxWidth: "100%", textAlign: "center" },
});
