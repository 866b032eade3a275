import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useWindowClass } from "../../hooks/useWindowClass";
import { getCardTextStyles } from "../../theme/inCar";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ContentColumn } from "../ContentColumn";
import { Icon } from "../Icon";

const MESSAGE_KEYS = {
	moving: "inCar.speedWarning.moving",
	slow: "inCar.speedWarning.moving",
	checking: "inCar.checking",
	unknown: "inCar.speedWarning.unknown",
	parked: "inCar.speedWarning.stopped",
};

/**
 * Only the speed `status` "parked" lets the user resume. Where none can arrive, as in an underground
 * garage, the way back leads through the setup and its safety checkbox.
 */
export const SpeedWarning = ({ status, onResume }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const palette = usePalette();
	const { isShort } = useWindowClass();
	const textStyles = getCardTextStyles(useWindowDimensions());
	const title = t("inCar.speedWarning.title");

	useAnnouncement(useIsFocused() && title);

	return (
		<ScrollView
			style={{ backgroundColor: palette.errorTint }}
			contentContainerStyle={styles.scrollContent}
		>
			<ContentColumn style={[styles.column, { gap: isShort ? ITEM_GAP : GUTTER }]}>
				<Icon name="hand-left" size={isShort ? 44 : 72} color="errorColor" />
				<AppText
					role="alert"
					color="errorColor"
					maxFontSizeMultiplier={1.3}
					style={[textStyles.caption, styles.text]}
				>
					{title}
				</AppText>
				<AppText style={styles.text}>{t(MESSAGE_KEYS[status])}</AppText>
				<ActionButton
					label={t("inCar.speedWarning.resume")}
					disabled={status !== "parked"}
					onPress={onResume}
					style={styles.button}
				/>
				{status === "unknown" && (
					<ActionButton
						variant="secondary"
						label={t("inCar.speedWarning.leave")}
						onPress={() => navigation.popToTop()}
						style={styles.button}
					/>
				)}
			</ContentColumn>
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	scrollContent: { flexGrow: 1, justifyContent: "center", paddingVertical: GUTTER },
	column: { alignItems: "center" },
	text: { textAlign: "center" },
	button: { width: "100%", maxWidth: 360, minHeight: 62 },
});
