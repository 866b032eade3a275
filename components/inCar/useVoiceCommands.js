import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";

/**
 * Listens while `isEnabled` and not `isPaused`. Returns "off", "listening", "waiting", "offline",
 * "refused" or "failed". After an error it tries again when the network or `isEnabled` changes.
 */
export const useVoiceCommands = ({ isEnabled, isPaused, onCommand }) => {
	const { t } = useTranslation();
	const { network, voiceInput } = useServices();
	const [errorReason, setErrorReason] = useState(null);
	const isListening = isEnabled && !isPaused && !errorReason;

	useEffect(() => {
		if (!isEnabled) return undefined;
		return network.watch((isOnline) => setErrorReason(isOnline ? null : "offline"));
	}, [isEnabled, network]);

	useEffect(() => {
		if (!isListening) return undefined;
		const vocabulary = t("voiceCommands", { returnObjects: true });
		return voiceInput.listen({ vocabulary, onCommand, onError: setErrorReason });
	}, [isListening, voiceInput, t, onCommand]);

	if (!isEnabled) return "off";
	return errorReason ?? (isListening ? "listening" : "waiting");
};
