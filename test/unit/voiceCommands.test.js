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
	["en", "Can you repeat that?", "repeat"],
	["en", "sorry, could you say that again please", "repeat"],
	["en", "What’s next?", "next"],
	["en", "go to the next step", "next"],
	["en", "Start again", "restart"],
	["en", "let's go back to the start", "restart"],
	["es", "¿Puedes repetirlo?", "repeat"],
	["es", "¿me lo puedes repetir?", "repeat"],
	["es", "otra vez desde el principio", "restart"],
	["de", "Kannst du das bitte wiederholen?", "repeat"],
	["de", "nochmal von vorne", "restart"],
	["en", "start the car again", null],
	["en", "can you see that", null],
	["es", "puedes aparcar", null],
	["de", "von vorn kommt einer", null],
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

	const { common, inCar } = LANGUAGES[language].translation;
	const matchPhrases = (phrases) => phrases.map((phrase) => matchVoiceCommand(phrase, vocabulary));
	const matchQuotedPhrases = (text) =>
		matchPhrases(text.match(/(?<=[“«„])\p{L}[\p{L} ]*(?=[”»“])/gu));

	test("has the phrases that the screens suggest", () => {
		expect(matchQuotedPhrases(inCar.voice.commandList)).toEqual(VOICE_COMMANDS);
		expect(matchQuotedPhrases(inCar.listening)).toEqual(["next", "repeat", "previous"]);
		expect(matchQuotedPhrases(inCar.listeningAtEnd)).toEqual(["previous", "restart"]);
	});

	test("has the label of each button", () => {
		expect(matchPhrases([common.next, inCar.repeat, inCar.previous, inCar.restart])).toEqual(
			VOICE_COMMANDS,
		);
	});

	test("has a locale with a region", () => {
		expect(vocabulary.locale).toMatch(new RegExp(`^${language}-[A-Z]{2}$`));
	});
});
