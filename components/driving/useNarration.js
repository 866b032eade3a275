import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useCoachVoice } from "../../hooks/useCoachVoice";

const AUDIBLE_OUTCOMES = ["done", "stopped"];
const FAULT_OUTCOMES = ["noVoice", "failed"];
/** About 200 words a minute, after a second to find the caption. */
const READING_DELAY_MS = 1000;
const READING_MS_PER_CHARACTER = 50;

/**
 * Speaks `text` whenever it changes; null is silence. A screen reader announces it only when the
 * coach's voice is off or has failed, so the two never talk at once. `onEnd()` runs when `text` has
 * been spoken, or else has had its reading time. Returns the first fault: "noVoice", "failed" or null.
 */
export const useNarration = (text, onEnd) => {
	const voice = useCoachVoice();
	const [fault, setFault] = useState(null);
	const handleEnd = useEffectEvent(() => onEnd?.());

	useEffect(() => {
		if (!text) {
			voice.stop();
			return undefined;
		}
		const readingEndMs = Date.now() + READING_DELAY_MS + text.length * READING_MS_PER_CHARACTER;
		let isCurrent = true;
		let timeoutId;
		voice.speak(text).then((outcome) => {
			if (!isCurrent) return;
			if (!AUDIBLE_OUTCOMES.includes(outcome)) AccessibilityInfo.announceForAccessibility(text);
			if (FAULT_OUTCOMES.includes(outcome)) setFault((firstFault) => firstFault ?? outcome);
			if (outcome === "done") handleEnd();
			else timeoutId = setTimeout(() => handleEnd(), readingEndMs - Date.now());
		});
		return () => {
			isCurrent = false;
			clearTimeout(timeoutId);
		};
	}, [voice, text]);

	return fault;
};
