import { setPlaybackAudioMode } from "./audioMode";
import { createTone } from "./tonePlayer";

export const LEAD_IN_SOURCE = require("../assets/tones/lead-in.wav");
/** The length of the file. */
const TONE_DURATION_MS = 600;

/**
 * The tone before a spoken card. Idle Bluetooth audio drops sound while it resumes, and then loses
 * the tone instead of the first word. `acquire` loads it and returns the function that releases it.
 * `play` resolves at the end of the tone, also after an audio failure, which must not prevent speech.
 */
export const createLeadInTone = () => {
	const tone = createTone(LEAD_IN_SOURCE);

	return {
		acquire: tone.acquire,
		play: async () => {
			await setPlaybackAudioMode();
			await tone.play();
			await new Promise((resolve) => setTimeout(resolve, TONE_DURATION_MS));
		},
	};
};
