import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { selectProfile } from "../../store/selectors";
import { useRequiredSpeedCheck } from "./SpeedCheckProvider";
import { usePermissionPrompt } from "./usePermissionPrompt";
import { useReading } from "./useReading";
import { useVoiceCommands } from "./useVoiceCommands";

/**
 * Runs the voice of In-car mode while its screen is in front and the speed check is clear: it reads
 * `text` for each `readingId` and listens only between readings.
 */
export const useCopilot = ({ text, readingId, onCommand }) => {
	const { voiceInput } = useServices();
	const voiceCommandsOn = useSelector((state) => selectProfile(state).voiceCommandsOn);
	const { status: speedStatus, isClear, isPromptAnswered } = useRequiredSpeedCheck();
	const canListen = usePermissionPrompt(voiceInput, voiceCommandsOn && isPromptAnswered);
	const isActive = useIsScreenActive();

	const { isReading, outcome } = useReading(text, readingId, isActive && isClear);
	const commandStatus = useVoiceCommands({
		isEnabled: isActive && canListen,
		isPaused: isReading || !isClear,
		onCommand,
	});

	return {
		speedStatus,
		commandStatus: voiceCommandsOn ? commandStatus : "off",
		speechOutcome: outcome,
	};
};
