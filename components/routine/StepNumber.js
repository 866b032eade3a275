import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { AppText } from "../AppText";

/** The number of `step` in a circle, which is filled for a turn. */
export const StepNumber = ({ step: { index, isTurn } }) => {
	const palette = usePalette();

	return (
		<View
			style={[
				styles.circle,
				{ backgroundColor: isTurn ? palette.actionBackground : palette.actionTint },
			]}
		>
			<AppText
				variant="secondaryStrong"
				color={isTurn ? "actionForeground" : "actionText"}
				maxFontSizeMultiplier={1.2}
			>
				{index + 1}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	circle: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 12,
	},
});
