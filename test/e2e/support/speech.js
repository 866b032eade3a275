const replaceSpeechSynthesis = (voiceLanguages) => {
	window.spokenUtterances = [];
	Object.assign(window.speechSynthesis, {
		getVoices: () => voiceLanguages.map((lang) => ({ lang, name: lang, voiceURI: lang })),
		cancel: () => {},
		speak: (utterance) => {
			window.spokenUtterances.push({ text: utterance.text, language: utterance.lang });
			queueMicrotask(() => utterance.dispatchEvent(new Event("end")));
		},
	});
};

/**
 * Gives headless Chromium, which has no voices, a speech engine that ends each utterance at once.
 * Call it before `openApp`. Returns a function that resolves with `[{ text, language }]`.
 */
export const recordSpeech = async (page, voiceLanguages = ["en-US", "es-ES", "de-DE"]) => {
	await page.addInitScript(replaceSpeechSynthesis, voiceLanguages);
	return () => page.evaluate(() => window.spokenUtterances);
};
