import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";

/**
 * Listens while `isEnabled`, not `isPaused` and online. Returns "listening", "waiting", "offline",
 * "refused" or "failed". After an error it tries again when any of the three conditions returns, as
 * after each reading, and reports the error until the recognizer works.
 */
export const useVoiceCommands = ({ isEnabled, isPaused, onCommand }) => {
	const { t } = useTranslation();
	const { network, voiceInput } = useServices();
	const [isOnline, setIsOnline] = useState(true);
	const [errorReason, setErrorReason] = useState(null);
	const shouldListen = isEnabled && !isPaused && isOnline;

	useEffect(() => (isEnabled ? network.watch(setIsOnline) : undefined), [isEnabled, network]);

	useEffect(() => {
		if (!shouldListen) return undefined;
		return voiceInput.listen({
			vocabulary: t("voiceCommands", { returnObjects: true }),
			onCommand,
			onReady: () => setErrorReason(null),
			onError: setErrorReason,
		});
	}, [shouldListen, voiceInput, t, onCommand]);

	if (!isOnline) return "offline";
	return errorReason ?? (shouldListen ? "listening" : "waiting");
};
