import { createAudioPlayer } from "expo-audio";

/** Without `keepAudioSessionActive`, iOS deactivates the session after a tone and cuts off the voice. */
export const createTonePlayer = (source) =>
	createAudioPlayer(source, { keepAudioSessionActive: true });

/** Android keeps a released player registered, and pauses it in the background, until `remove()`. */
export const releaseTonePlayer = (player) => {
	player.remove();
	player.release();
};
