import { setAudioModeAsync } from "expo-audio";

/**
 * Selects the playback session that speech and beeps share, which the iOS silent switch does not
 * mute. Never rejects: sound in the previous mode is better than none.
 */
export const setPlaybackAudioMode = () =>
	setAudioModeAsync({
		playsInSilentMode: true,
		interruptionMode: "mixWithOthers",
		allowsRecording: false,
		shouldPlayInBackground: false,
	}).catch(() => {});
