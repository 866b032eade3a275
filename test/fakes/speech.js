/** Records each utterance in `utterances`. It stays pending until `finish(outcome)` or `stop()`. */
export const createFakeSpeech = () => {
	let resolveUtterance = null;

	const speech = {
		utterances: [],
		isSpeaking: () => resolveUtterance !== null,
		finish: (outcome = "done") => {
			resolveUtterance?.(outcome);
			resolveUtterance = null;
		},
		stop: () => speech.finish("stopped"),
		speak: (text, language) => {
			speech.stop();
			speech.utterances.push({ text, language });
			return new Promise((resolve) => {
				resolveUtterance = resolve;
			});
		},
	};
	return speech;
};
