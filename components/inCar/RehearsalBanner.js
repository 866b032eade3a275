import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { GUTTER } from "../../theme/metrics";
import { AppText } from "../AppText";

/** The cards quote instructions to drive, so this stays above them. */
export const RehearsalBanner = () => {
	const { t } = useTranslation();
	const palette = usePalette();

	return (
		<View style={[styles.banner, { backgroundColor: palette.actionTint }]}>
			<AppText
				variant="secondaryStrong"
				color="actionText"
				maxFontSizeMultiplier={1.3}
				style={styles.text}
			>
				{t("inCar.rehearsal.banner")}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	banner: { paddingHorizontal: GUTTER, paddingVertical: 4 },
	text: { textAlign: "center" },
});
