import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { useCoachVoice } from "../../hooks/useCoachVoice";
import { selectProfile } from "../../store/selectors";

/**
 * Speaks `text` after the lead-in tone, once for each `readingId` and again when the voice is turned
 * on. An interrupted reading starts again when enabled.
 */
export const useReading = (text, readingId, isEnabled) => {
	const { leadInTone } = useServices();
	const voice = useCoachVoice();
	const voiceOn = useSelector((state) => selectProfile(state).voiceOn);
	const [lastReading, setLastReading] = useState({});
	const isReading = lastReading.readingId !== readingId || lastReading.voiceOn !== voiceOn;

	useEffect(() => leadInTone.acquire(), [leadInTone]);

	useEffect(() => {
		if (!isEnabled || !isReading) return undefined;
		let isCurrent = true;

		const readText = async () => {
			if (voiceOn) await leadInTone.play();
			if (!isCurrent) return;
			const outcome = await voice.speak(text);
			if (!isCurrent) return;
			if (outcome !== "done") AccessibilityInfo.announceForAccessibility(text);
			setLastReading({ readingId, voiceOn, outcome });
		};

		readText();
		return () => {
			isCurrent = false;
			voice.stop();
		};
	}, [isEnabled, isReading, readingId, text, voice, voiceOn, leadInTone]);

	return { isReading, outcome: lastReading.outcome };
};
