import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { selectProfile } from "../../store/selectors";
import { useCoachVoice } from "../../hooks/useCoachVoice";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { useMotionCheck } from "./useMotionCheck";
import { useVoiceCommands } from "./useVoiceCommands";

/**
 * Returns true once the system's prompts are answered. A prompt deactivates the app, so asking on
 * each activation would loop.
 */
const usePermissionPrompts = (voiceCommandsOn) => {
	const { motion, voiceInput } = useServices();
	const [areAnswered, setAreAnswered] = useState(false);

	useEffect(() => {
		motion
			.requestPermission()
			.then(() => voiceCommandsOn && voiceInput.requestPermission())
			.then(() => setAreAnswered(true));
	}, [motion, voiceInput, voiceCommandsOn]);

	return areAnswered;
};

/** Speaks `text` once for each `readingId`. An interrupted reading starts again when enabled. */
const useReading = (text, readingId, isEnabled) => {
	const voice = useCoachVoice();
	const [lastReading, setLastReading] = useState({});
	const isReading = lastReading.readingId !== readingId;

	useEffect(() => {
		if (!isEnabled || !isReading) return undefined;
		let isCurrent = true;
		voice.speak(text).then((outcome) => {
			if (!isCurrent) return;
			if (outcome !== "done") AccessibilityInfo.announceForAccessibility(text);
			setLastReading({ readingId, outcome });
		});
		return () => {
			isCurrent = false;
			voice.stop();
		};
	}, [isEnabled, isReading, readingId, text, voice]);

	return { isReading, outcome: lastReading.outcome };
};

/**
 * Runs the devices of In-car mode while its screen is in front: it reads `text` for each
 * `readingId`, listens only between readings, keeps the screen awake and checks the speed.
 */
export const useCopilot = ({ text, readingId, onCommand }) => {
	const { keepAwake } = useServices();
	const voiceCommandsOn = useSelector((state) => selectProfile(state).voiceCommandsOn);
	const arePromptsAnswered = usePermissionPrompts(voiceCommandsOn);
	const isActive = useIsScreenActive() && arePromptsAnswered;

	const motionCheck = useMotionCheck(isActive);
	const { isReading, outcome } = useReading(text, readingId, isActive && !motionCheck.hasWarning);
	const commandStatus = useVoiceCommands({
		isEnabled: isActive && voiceCommandsOn,
		isPaused: isReading || motionCheck.hasWarning,
		onCommand,
	});

	useEffect(() => (isActive ? keepAwake.acquire() : undefined), [isActive, keepAwake]);

	return { motionCheck, commandStatus, speechOutcome: outcome };
};
