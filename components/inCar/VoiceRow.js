import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectProfile } from "../../store/selectors";
import { LinkRow } from "../LinkRow";
import { VoiceSettingsSheet } from "./VoiceSettingsSheet";

/** Says whether the coach's voice and the voice commands are on, and opens their switches. */
export const VoiceRow = () => {
	const { t } = useTranslation();
	const { voiceOn, voiceCommandsOn } = useSelector(selectProfile);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const states = [
		!voiceOn && t("inCar.voice.coachOff"),
		t(voiceCommandsOn ? "inCar.voice.commandsOn" : "inCar.voice.commandsOff"),
	];

	return (
		<>
			<LinkRow
				icon={voiceOn ? "volume-high-outline" : "volume-mute-outline"}
				title={t("settings.section.voice")}
				description={states.filter(Boolean).join("\n")}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && <VoiceSettingsSheet onClose={() => setIsSheetOpen(false)} />}
		</>
	);
};
