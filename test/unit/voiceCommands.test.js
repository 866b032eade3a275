import { LANGUAGES } from "../../locales";
import { matchVoiceCommand, splitPhrases, VOICE_COMMANDS } from "../../utils/voiceCommands";

const getVocabulary = (language) => LANGUAGES[language].translation.voiceCommands;

test.each([
	["en", " Next.", "next"],
	["en", "OK, next step please", "next"],
	["en", "next next", "next"],
	["en", "Say that again", "repeat"],
	["en", "go back", "previous"],
	["es", "¡Siguiente!", "next"],
	["es", "repite, por favor", "repeat"],
	["es", "atras", "previous"],
	["de", "Nächster Schritt", "next"],
	["de", "bitte noch mal", "repeat"],
	["en", "", null],
	["en", "okay", null],
	["en", "next to the van", null],
	["en", "against", null],
	["en", "next repeat", null],
	["es", "marcha atrás", null],
	["de", "fahr weiter", null],
])("matchVoiceCommand in %s reads %j as %s", (language, transcript, expected) => {
	expect(matchVoiceCommand(transcript, getVocabulary(language))).toBe(expected);
});

describe.each(Object.keys(LANGUAGES))("the %s vocabulary", (language) => {
	const vocabulary = getVocabulary(language);

	test.each(VOICE_COMMANDS)("maps each phrase of %s to that command", (command) => {
		for (const phrase of splitPhrases(vocabulary[command])) {
			expect([phrase, matchVoiceCommand(phrase, vocabulary)]).toEqual([phrase, command]);
		}
	});

	test("has the words that the screen suggests, and a locale with a region", () => {
		const { listening } = LANGUAGES[language].translation.inCar;
		const quotedWords = listening.match(/(?<=[“«„])\p{L}+(?=[”»“])/gu);

		expect(quotedWords.map((word) => matchVoiceCommand(word, vocabulary))).toEqual(VOICE_COMMANDS);
		expect(vocabulary.locale).toMatch(new RegExp(`^${language}-[A-Z]{2}$`));
	});
});
