import { setPlaybackAudioMode } from "./audioMode";
import { createTonePlayer, releaseTonePlayer } from "./tonePlayer";

export const LEAD_IN_SOURCE = require("../assets/tones/lead-in.wav");
/** The length of the file. */
const TONE_DURATION_MS = 600;

/**
 * The tone before a spoken card. Idle Bluetooth audio drops sound while it resumes, and then loses
 * the tone instead of the first word. `acquire` loads it and returns the function that releases it.
 * `play` resolves at the end of the tone, also after an audio failure, which must not prevent speech.
 */
export const createLeadInTone = () => {
	let player = null;

	const loadPlayer = async () => {
		player = createTonePlayer(LEAD_IN_SOURCE);
	};

	const startPlayback = async () => {
		// A finished player stays at the end of its file.
		await Promise.all([setPlaybackAudioMode(), player.seekTo(0)]);
		player?.play();
	};

	return {
		acquire: () => {
			loadPlayer().catch(() => {});
			return () => {
				if (player) releaseTonePlayer(player);
				player = null;
			};
		},
		play: async () => {
			await startPlayback().catch(() => {});
			await new Promise((resolve) => setTimeout(resolve, TONE_DURATION_MS));
		},
	};
};
