import { Pressable, StyleSheet, Switch } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { ListRow } from "./ListRow";

/** The whole row toggles the switch; a screen reader and the keyboard reach only the switch. */
export const SwitchRow = ({ value, onChange, style, ...rowProps }) => {
	const palette = usePalette();

	return (
		<Pressable accessible={false} tabIndex={-1} style={style} onPress={() => onChange(!value)}>
			<ListRow {...rowProps}>
				<Pressable accessible={false} tabIndex={-1} style={styles.switch}>
					<Switch
						// The native Switch ignores aria-label.
						accessibilityLabel={rowProps.title}
						value={value}
						onValueChange={onChange}
						trackColor={{ false: palette.controlBorder, true: palette.actionBackground }}
						thumbColor={palette.actionForeground}
						activeThumbColor={palette.actionForeground}
					/>
				</Pressable>
			</ListRow>
		</Pressable>
	);
};

const styles = StyleSheet.create({
	switch: { justifyContent: "center" },
});
