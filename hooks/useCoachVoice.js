import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectLanguage, selectProfile } from "../store/selectors";
import { isAppActive } from "../utils/appState";
import { useIsScreenActive } from "./useIsScreenActive";

/**
 * Returns `{ speak(text), stop() }` for the profile's language. `speak` resolves with the outcome of
 * the speech service, or with "muted" when the voice is off or the screen is not in front.
 */
export const useCoachVoice = () => {
	const { speech } = useServices();
	const navigation = useNavigation();
	const language = useSelector(selectLanguage);
	const voiceOn = useSelector((state) => selectProfile(state).voiceOn);
	const isAudible = useIsScreenActive() && voiceOn;

	// A layout effect's cleanup runs before the next screen's effects, so it cannot stop their speech.
	useLayoutEffect(() => (isAudible ? speech.stop : undefined), [isAudible, speech]);

	return useMemo(
		() => ({
			speak: async (text) =>
				voiceOn && navigation.isFocused() && isAppActive() ? speech.speak(text, language) : "muted",
			stop: speech.stop,
		}),
		[speech, navigation, language, voiceOn],
	);
};
