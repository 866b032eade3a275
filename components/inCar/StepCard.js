import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getCardTextStyles } from "../../theme/inCar";
import { joinSentences } from "../../utils/text";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

const CardLine = ({ icon, color = "secondaryText", text }) => {
	const { detail } = getCardTextStyles(useWindowDimensions());
	if (!text) return null;

	return (
		<View style={styles.line}>
			{icon && <Icon name={icon} size={detail.lineHeight - 1} color={color} />}
			<AppText color={color} maxFontSizeMultiplier={1.4} style={[detail, styles.lineText]}>
				{text}
			</AppText>
		</View>
	);
};

/** One step in large type. `description` comes from useCardDescription. */
export const StepCard = ({ preface, description }) => {
	const { t } = useTranslation();
	const textStyles = getCardTextStyles(useWindowDimensions());
	const notes = description.notes.map((note) => t("cues.note.quoted", { note }));

	return (
		<Panel style={styles.card}>
			<CardLine text={joinSentences(preface, description.observation, description.preparation)} />
			<CardLine icon="eye-outline" color="warningColor" text={description.gazeLabel} />
			<AppText maxFontSizeMultiplier={1.3} style={textStyles.caption}>
				{description.caption}
			</AppText>
			<CardLine icon="locate" color="warningColor" text={joinSentences(...notes)} />
			<CardLine color="actionText" text={description.nextAction} />
			<CardLine icon="hand-left-outline" color="errorColor" text={description.stopRule} />
			<CardLine icon="bulb-outline" text={description.lightHint} />
			<CardLine icon="videocam-outline" text={description.cameraHint} />
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "center", gap: 8, paddingVertical: 12 },
	line: { flexDirection: "row", gap: 8 },
	lineText: { flex: 1 },
});
