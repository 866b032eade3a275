import { createAudioPlayer } from "expo-audio";

/** Without `keepAudioSessionActive`, iOS deactivates the session after a tone and cuts off the voice. */
export const createTonePlayer = (source) =>
	createAudioPlayer(source, { keepAudioSessionActive: true });

/** Android keeps a released player registered, and pauses it in the background, until `remove()`. */
export const releaseTonePlayer = (player) => {
	player.remove();
	player.release();
};

/**
 * A sound that plays once per call. `acquire` loads it and returns the function that releases it. Two
 * screens hold it while one replaces the other. `play` resolves when it starts, and never rejects.
 */
export const createTone = (source) => {
	let player = null;
	let consumerCount = 0;

	const loadPlayer = async () => {
		player = createTonePlayer(source);
	};

	const startPlayback = async () => {
		// A finished player stays at the end of its file.
		await player.seekTo(0);
		player?.play();
	};

	return {
		acquire: () => {
			if (consumerCount++ === 0) loadPlayer().catch(() => {});
			return () => {
				if (--consumerCount > 0 || !player) return;
				releaseTonePlayer(player);
				player = null;
			};
		},
		play: () => startPlayback().catch(() => {}),
	};
};
