import { normalizeText } from "./text";

export const VOICE_COMMANDS = ["next", "repeat", "previous", "restart"];

/** Returns the phrases of a comma-separated list in a language file. */
export const splitPhrases = (phraseList) => phraseList.split(",").map((phrase) => phrase.trim());

/** Returns `text` as "<word><word>", without case, accents or punctuation. */
const tokenizeText = (text) =>
	normalizeText(text)
		.split(/[\s.,;:!?¡¿…'’]+/)
		.filter(Boolean)
		.map((word) => `<${word}>`)
		.join("");

/**
 * Returns the command that `transcript` states, or null. `vocabulary` has a phrase list for each of
 * VOICE_COMMANDS and for `filler`. Any other word marks conversation ("next to the van").
 */
export const matchVoiceCommand = (transcript, vocabulary) => {
	const phrases = [...VOICE_COMMANDS, "filler"]
		.flatMap((command) =>
			splitPhrases(vocabulary[command]).map((text) => ({ command, tokens: tokenizeText(text) })),
		)
		.sort((first, second) => second.tokens.length - first.tokens.length);

	const commands = new Set();
	let remainingTokens = tokenizeText(transcript);
	for (const { command, tokens } of phrases) {
		if (command !== "filler" && remainingTokens.includes(tokens)) commands.add(command);
		remainingTokens = remainingTokens.replaceAll(tokens, "");
	}
	// "Again from the beginning" and "back to the start" each state one command.
	if (commands.has("restart")) ["repeat", "previous"].forEach((name) => commands.delete(name));
	return remainingTokens === "" && commands.size === 1 ? [...commands][0] : null;
};
