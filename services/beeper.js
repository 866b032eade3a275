import { setPlaybackAudioMode } from "./audioMode";
import { createTonePlayer, releaseTonePlayer } from "./tonePlayer";

const TONE_SOURCES = {
	front: {
		beep: require("../assets/tones/front-beep.wav"),
		continuous: require("../assets/tones/front-continuous.wav"),
	},
	rear: {
		beep: require("../assets/tones/rear-beep.wav"),
		continuous: require("../assets/tones/rear-continuous.wav"),
	},
};
/** The length of the beep files; the interval is the silence between two beeps. */
const BEEP_DURATION_MS = 80;

/**
 * Plays the parking sensor tones. It repeats on its own timer, because no frame is drawn while the
 * car stands next to an obstacle. An audio failure is silent: the distance arcs show the same data.
 */
export const createBeeper = () => {
	const playersBySource = new Map();
	let consumerCount = 0;
	let activeSource = null;
	let activeIntervalS = null;
	let lastBeepTimeMs = -Infinity;
	let timeoutId = null;

	const createPlayers = async () => {
		for (const source of Object.values(TONE_SOURCES).flatMap(Object.values)) {
			playersBySource.set(source, createTonePlayer(source));
		}
	};

	const playSource = async (source, isLooping) => {
		const player = playersBySource.get(source);
		player.loop = isLooping;
		if (isLooping) player.muted = false;
		// A finished player stays at the end of its file.
		await player.seekTo(0);
		if (source === activeSource) player.play();
	};

	const scheduleBeep = () => {
		clearTimeout(timeoutId);
		const beepTimeMs = lastBeepTimeMs + BEEP_DURATION_MS + activeIntervalS * 1000;
		const delayMs = beepTimeMs - performance.now();
		if (delayMs > 0) {
			timeoutId = setTimeout(scheduleBeep, delayMs);
			return;
		}
		lastBeepTimeMs = performance.now();
		playSource(activeSource, false).catch(() => {});
		scheduleBeep();
	};

	const stop = () => {
		clearTimeout(timeoutId);
		const loopingPlayer = activeIntervalS === 0 && playersBySource.get(activeSource);
		if (loopingPlayer) {
			loopingPlayer.pause();
			// expo-audio resumes a player that it paused for the background or a call, even after pause().
			loopingPlayer.muted = true;
			loopingPlayer.loop = false;
		}
		activeSource = null;
		activeIntervalS = null;
	};

	/** `bumper` is "front" or "rear"; an `intervalS` of 0 is a continuous tone. */
	const start = (bumper, intervalS) => {
		const source = TONE_SOURCES[bumper][intervalS === 0 ? "continuous" : "beep"];
		if (source === activeSource && intervalS === activeIntervalS) return;
		if (activeSource === null) setPlaybackAudioMode();
		stop();
		activeSource = source;
		activeIntervalS = intervalS;
		if (intervalS === 0) playSource(source, true).catch(() => {});
		else scheduleBeep();
	};

	const releasePlayers = () => {
		stop();
		for (const player of playersBySource.values()) releaseTonePlayer(player);
		playersBySource.clear();
	};

	/**
	 * Creates the players that `start` needs, and returns the function that releases them. Android
	 * blocks while it creates one, so this belongs before the first frame.
	 */
	const loadTones = () => {
		if (consumerCount++ === 0) createPlayers().catch(() => {});
		return () => {
			if (--consumerCount === 0) releasePlayers();
		};
	};

	return { loadTones, start, stop };
};
