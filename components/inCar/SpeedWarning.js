import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getCardTextStyles } from "../../theme/inCar";
import { GUTTER } from "../../theme/metrics";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ContentColumn } from "../ContentColumn";
import { Icon } from "../Icon";

/** Replaces the cards after the car has moved. It cannot be dismissed while `isMoving`. */
export const SpeedWarning = ({ isMoving, onResume }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const textStyles = getCardTextStyles(useWindowDimensions());
	const title = t("inCar.speedWarning.title");

	useAnnouncement(title);

	return (
		<ScrollView
			style={{ backgroundColor: palette.errorTint }}
			contentContainerStyle={styles.scrollContent}
		>
			<ContentColumn style={styles.column}>
				<Icon name="hand-left" size={72} color="errorColor" />
				<AppText
					role="alert"
					color="errorColor"
					maxFontSizeMultiplier={1.3}
					style={[textStyles.caption, styles.text]}
				>
					{title}
				</AppText>
				<AppText style={styles.text}>
					{isMoving ? t("inCar.speedWarning.moving") : t("inCar.speedWarning.stopped")}
				</AppText>
				<ActionButton
					label={t("inCar.speedWarning.resume")}
					disabled={isMoving}
					onPress={onResume}
					style={styles.button}
				/>
			</ContentColumn>
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	scrollContent: { flexGrow: 1, justifyContent: "center", paddingVertical: 2 * GUTTER },
	column: { alignItems: "center", gap: GUTTER },
	text: { textAlign: "center" },
	button: { width: "100%", maxWidth: 360, minHeight: 62 },
});
