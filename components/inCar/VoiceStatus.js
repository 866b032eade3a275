import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectProfile } from "../../store/selectors";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { SpringPressable } from "../SpringPressable";
import { VoiceSettingsSheet } from "./VoiceSettingsSheet";

const LISTENING_LINE = { icon: "mic", color: "successColor", textKey: "inCar.listening" };
const COACH_OFF_LINE = {
	icon: "volume-mute",
	color: "warningColor",
	textKey: "inCar.voice.coachOff",
};
const IDLE_TEXT_KEYS = { off: "inCar.voice.commandsOff", waiting: "inCar.waiting" };

const getCopilotLine = ({ speedStatus, commandStatus }, isLast) => {
	if (speedStatus === "checking") return { icon: "speedometer-outline", textKey: "inCar.checking" };
	if (commandStatus === "listening") {
		return isLast ? { ...LISTENING_LINE, textKey: "inCar.listeningAtEnd" } : LISTENING_LINE;
	}
	const textKey = IDLE_TEXT_KEYS[commandStatus] ?? "inCar.voice.commandsUnavailable";
	return { icon: "mic-off-outline", textKey };
};

/** Says whether the coach speaks and listens, and opens the switches for both. */
export const VoiceStatus = ({ copilot, isLast }) => {
	const { t } = useTranslation();
	const voiceOn = useSelector((state) => selectProfile(state).voiceOn);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const lines = [...(voiceOn ? [] : [COACH_OFF_LINE]), getCopilotLine(copilot, isLast)];

	return (
		<>
			<SpringPressable
				aria-label={[...lines.map(({ textKey }) => t(textKey)), t("inCar.voice.open")].join(", ")}
				onPress={() => setIsSheetOpen(true)}
				style={styles.button}
			>
				<View style={styles.lines}>
					{lines.map(({ icon, color = "secondaryText", textKey }) => (
						<View key={textKey} style={styles.line}>
							<Icon name={icon} size={16} color={color} />
							<AppText
								variant="secondaryStrong"
								color={color}
								maxFontSizeMultiplier={1.2}
								style={styles.text}
							>
								{t(textKey)}
							</AppText>
						</View>
					))}
				</View>
				<Icon name="options-outline" size={22} color="actionText" />
			</SpringPressable>
			{isSheetOpen && <VoiceSettingsSheet onClose={() => setIsSheetOpen(false)} />}
		</>
	);
};

const styles = StyleSheet.create({
	// The touch target extends into the gaps above and below, which leaves their height to the card.
	button: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		marginVertical: -6,
		paddingHorizontal: 6,
	},
	lines: { flex: 1 },
	line: { flexDirection: "row", alignItems: "center", gap: 6 },
	text: { flexShrink: 1 },
});
