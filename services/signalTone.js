import { setPlaybackAudioMode } from "./audioMode";
import { createTone } from "./tonePlayer";

/** The tick and the tock of one flash of the turn signal. */
export const createSignalTone = () => {
	const tone = createTone(require("../assets/tones/turn-signal.wav"));

	return {
		acquire: () => {
			setPlaybackAudioMode();
			return tone.acquire();
		},
		play: tone.play,
	};
};
