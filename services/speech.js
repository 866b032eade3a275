import * as Speech from "expo-speech";
import { setPlaybackAudioMode } from "./audioMode";

// The voice list can stay pending, and iOS reports no error for an utterance that never ends.
const START_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 200;

/**
 * Text to speech, one utterance at a time. `speak` replaces the current utterance and resolves with
 * "done", "stopped", "noVoice" or "failed". `language` is a code without a region, because Android
 * passes it unparsed to `Locale`.
 */
export const createSpeech = () => {
	const supportedLanguages = new Set();
	let currentUtterance = null;

	// Both platforms silently substitute the device's language for one that has no voice.
	const hasVoice = async (language) => {
		if (!supportedLanguages.has(language)) {
			for (const voice of await Speech.getAvailableVoicesAsync()) {
				supportedLanguages.add(voice.language.split(/[-_]/)[0]);
			}
		}
		return supportedLanguages.has(language);
	};

	const finishUtterance = (utterance, outcome) => {
		if (utterance !== currentUtterance) return;
		currentUtterance = null;
		clearTimeout(utterance.timeoutId);
		utterance.resolve(outcome);
	};

	const cancelUtterance = async (outcome) => {
		if (!currentUtterance) return;
		finishUtterance(currentUtterance, outcome);
		await Speech.stop().catch(() => {});
	};

	const resetTimeout = (utterance, timeoutMs) => {
		clearTimeout(utterance.timeoutId);
		utterance.timeoutId = setTimeout(() => cancelUtterance("failed"), timeoutMs);
	};

	const startUtterance = async (utterance, text, language) => {
		const cancellation = cancelUtterance("stopped");
		currentUtterance = utterance;
		resetTimeout(utterance, START_TIMEOUT_MS);
		// Android's stop() misses utterances queued before the engine is ready; the voices wait for it.
		const [isSupported] = await Promise.all([
			hasVoice(language),
			setPlaybackAudioMode(),
			cancellation,
		]);
		if (utterance !== currentUtterance) return;
		if (!isSupported) {
			finishUtterance(utterance, "noVoice");
			return;
		}
		resetTimeout(utterance, START_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);
		Speech.speak(text, {
			language,
			onDone: () => finishUtterance(utterance, "done"),
			onStopped: () => finishUtterance(utterance, "stopped"),
			onError: () => finishUtterance(utterance, "failed"),
		});
	};

	return {
		speak: (text, language) =>
			new Promise((resolve) => {
				const utterance = { resolve };
				startUtterance(utterance, text, language).catch(() => finishUtterance(utterance, "failed"));
			}),
		stop: () => {
			cancelUtterance("stopped");
		},
	};
};
