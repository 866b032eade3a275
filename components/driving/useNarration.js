import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useCoachVoice } from "../../hooks/useCoachVoice";

const AUDIBLE_OUTCOMES = ["done", "stopped"];

/**
 * Speaks `text` whenever it changes; null is silence. A screen reader announces it only when the
 * coach's voice is off or has failed, so the two never talk at once.
 */
export const useNarration = (text) => {
	const voice = useCoachVoice();

	useEffect(() => {
		if (!text) {
			voice.stop();
			return undefined;
		}
		let isCurrent = true;
		voice.speak(text).then((outcome) => {
			if (isCurrent && !AUDIBLE_OUTCOMES.includes(outcome)) {
				AccessibilityInfo.announceForAccessibility(text);
			}
		});
		return () => {
			isCurrent = false;
		};
	}, [voice, text]);
};
