import { installSpeechSynthesis } from "../../../scripts/bench/installSpeechSynthesis";

/**
 * Gives headless Chromium, which has no voices, a speech engine that ends each utterance at once.
 * Call it before `openApp`. Returns a function that resolves with `[{ text, language }]`.
 */
export const recordSpeech = async (page, voiceLanguages = ["en-US", "es-ES", "de-DE"]) => {
	await page.addInitScript(installSpeechSynthesis, voiceLanguages);
	return () => page.evaluate(() => window.spokenUtterances);
};

const replaceSpeechRecognition = () => {
	window.webkitSpeechRecognition = class extends EventTarget {
		start() {
			window.activeRecognition = this;
		}

		abort() {
			window.activeRecognition = null;
		}
	};
};

const emitTranscript = (transcript) => {
	const results = [Object.assign([{ transcript, confidence: 1 }], { isFinal: true })];
	const event = Object.assign(new Event("result"), { resultIndex: 0, results });
	return window.activeRecognition?.dispatchEvent(event);
};

/**
 * Replaces Chromium's recognizer, which needs a network service. Call it before `openApp`. Returns
 * a function that says a transcript as soon as the app listens.
 */
export const simulateMicrophone = async (page) => {
	await page.addInitScript(replaceSpeechRecognition);
	return (transcript) => page.waitForFunction(emitTranscript, transcript);
};
