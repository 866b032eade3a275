import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { AppText } from "../AppText";
import { SpringPressable } from "../SpringPressable";

/** A radio group drawn as stops on a scale. `options` is `[{ value, label }]` in order. */
export const StepSelector = ({ title, options, value, onChange }) => {
	const palette = usePalette();
	const trackInset = `${50 / options.length}%`;

	return (
		<View>
			<View style={styles.titleRow}>
				<AppText variant="bodyStrong">{title}</AppText>
				<AppText variant="secondaryStrong" color="actionText">
					{options.find((option) => option.value === value).label}
				</AppText>
			</View>
			<View role="radiogroup" aria-label={title} style={styles.scale}>
				<View
					style={[
						styles.track,
						{ left: trackInset, right: trackInset, backgroundColor: palette.trackColor },
					]}
				/>
				{options.map((option) => (
					<SpringPressable
						key={option.value}
						role="radio"
						aria-label={option.label}
						aria-checked={option.value === value}
						onPress={() => onChange(option.value)}
						style={styles.target}
					>
						<View
							style={[
								styles.stop,
								{ backgroundColor: palette.panelBackground, borderColor: palette.controlBorder },
								option.value === value && [
									styles.selectedStop,
									{ borderColor: palette.actionBackground },
								],
							]}
						/>
					</SpringPressable>
				))}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	titleRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: 12,
	},
	scale: { flexDirection: "row", alignItems: "center" },
	track: { position: "absolute", height: 4 },
	target: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
	stop: { width: 16, height: 16, borderRadius: 14, borderWidth: 2 },
	selectedStop: { width: 28, height: 28, borderWidth: 8 },
});
