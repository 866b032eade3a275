import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

/**
 * Selects the iOS playback session that speech and beeps share, which the silent switch does not
 * mute. Never rejects: sound in the previous mode is better than none.
 */
export const setPlaybackAudioMode = async () => {
	// On Android, every call turns the speakerphone on, which can take the sound off Bluetooth.
	if (Platform.OS !== "ios") return;
	await setAudioModeAsync({
		playsInSilentMode: true,
		interruptionMode: "mixWithOthers",
		allowsRecording: false,
		shouldPlayInBackground: false,
	}).catch(() => {});
};
