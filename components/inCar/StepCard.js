import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getCardTextStyles } from "../../theme/inCar";
import { joinSentences } from "../../utils/text";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

const CardLine = ({ icon, color = "secondaryText", text, textStyle }) => {
	if (!text) return null;

	return (
		<View style={styles.line}>
			{icon && <Icon name={icon} size={textStyle.lineHeight - 1} color={color} />}
			<AppText color={color} maxFontSizeMultiplier={1.4} style={[textStyle, styles.lineText]}>
				{text}
			</AppText>
		</View>
	);
};

/** One step in large type. `description` comes from useCardDescription. */
export const StepCard = ({ preface, description, textScale }) => {
	const { t } = useTranslation();
	const { caption: captionStyle, detail: lineStyle } = getCardTextStyles(
		useWindowDimensions(),
		textScale,
	);
	const notes = description.notes.map((note) => t("cues.note.quoted", { note }));

	return (
		<Panel style={styles.card}>
			<CardLine
				textStyle={lineStyle}
				text={joinSentences(preface, description.observation, description.preparation)}
			/>
			<CardLine
				textStyle={lineStyle}
				icon="eye-outline"
				color="warningColor"
				text={description.gazeLabel}
			/>
			<AppText maxFontSizeMultiplier={1.3} style={captionStyle}>
				{description.caption}
			</AppText>
			<CardLine textStyle={lineStyle} icon="locate" color="warningColor" text={notes.join("\n")} />
			<CardLine textStyle={lineStyle} color="actionText" text={description.nextAction} />
			<CardLine
				textStyle={lineStyle}
				icon="hand-left-outline"
				color="errorColor"
				text={description.stopRule}
			/>
			<CardLine textStyle={lineStyle} icon="bulb-outline" text={description.lightHint} />
			<CardLine textStyle={lineStyle} icon="videocam-outline" text={description.cameraHint} />
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "center", gap: 8, paddingVertical: 12 },
	line: { flexDirection: "row", gap: 8 },
	lineText: { flex: 1 },
});
