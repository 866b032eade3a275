import { nativeMethods, nativeModules } from "../fakes/nativeModules";
import { createSpeech } from "../../services/speech";

const { ExpoAudio, ExpoSpeech } = nativeMethods;

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSpokenTexts = () => ExpoSpeech.speak.mock.calls.map(([, text]) => text);
const emitSpeechEvent = (eventName, utteranceIndex = 0) =>
	nativeModules.ExpoSpeech.emit(`Exponent.${eventName}`, {
		id: ExpoSpeech.speak.mock.calls[utteranceIndex][0],
	});

test("speak waits for the playback session and passes a language code without a region", async () => {
	let resolveAudioMode;
	ExpoAudio.setAudioModeAsync.mockReturnValue(
		new Promise((resolve) => (resolveAudioMode = resolve)),
	);
	const outcome = createSpeech().speak("Lenke ein", "de");
	await flushPromises();
	expect(ExpoSpeech.speak).not.toHaveBeenCalled();

	resolveAudioMode();
	await flushPromises();
	emitSpeechEvent("speakingDone");

	expect(ExpoAudio.setAudioModeAsync.mock.calls[0][0]).toMatchObject({ playsInSilentMode: true });
	expect(ExpoSpeech.speak.mock.calls[0].slice(1)).toMatchObject(["Lenke ein", { language: "de" }]);
	await expect(outcome).resolves.toBe("done");
});

test("speak stops the current utterance first and ignores its late events", async () => {
	const speech = createSpeech();
	const firstOutcome = speech.speak("first", "en");
	await flushPromises();
	const secondOutcome = speech.speak("second", "en");
	await flushPromises();
	emitSpeechEvent("speakingStopped", 0);
	emitSpeechEvent("speakingDone", 1);

	expect(ExpoSpeech.stop.mock.invocationCallOrder[0]).toBeLessThan(
		ExpoSpeech.speak.mock.invocationCallOrder[1],
	);
	await expect(firstOutcome).resolves.toBe("stopped");
	await expect(secondOutcome).resolves.toBe("done");
});

test("an utterance that is replaced or stopped before the engine is ready is never spoken", async () => {
	const speech = createSpeech();
	speech.speak("replaced", "en");
	speech.speak("stopped", "en");
	speech.stop();
	speech.speak("spoken", "en");
	await flushPromises();

	expect(getSpokenTexts()).toEqual(["spoken"]);
});

test("a language without a voice is not spoken until its voice is installed", async () => {
	const speech = createSpeech();
	await expect(speech.speak("Gira", "es")).resolves.toBe("noVoice");

	ExpoSpeech.getVoices.mockResolvedValue([{ language: "es-MX" }]);
	speech.speak("Endereza", "es");
	await flushPromises();

	expect(getSpokenTexts()).toEqual(["Endereza"]);
});

test("a rejected audio mode does not prevent speech", async () => {
	ExpoAudio.setAudioModeAsync.mockRejectedValue(new Error("session is busy"));
	createSpeech().speak("text", "en");
	await flushPromises();

	expect(getSpokenTexts()).toEqual(["text"]);
});

test("an engine error fails the utterance", async () => {
	const outcome = createSpeech().speak("text", "en");
	await flushPromises();
	emitSpeechEvent("speakingError");

	await expect(outcome).resolves.toBe("failed");
});

test.each([
	["the voice list rejects", () => Promise.reject(new Error("no engine"))],
	["the voice list stays pending", () => new Promise(() => {})],
	["the engine never reports an end", async () => [{ language: "en-GB" }]],
])("speak fails when %s", async (_, getVoices) => {
	ExpoSpeech.getVoices.mockImplementation(getVoices);
	const outcome = createSpeech().speak("text", "en");
	await jest.advanceTimersByTimeAsync(10_000);

	await expect(outcome).resolves.toBe("failed");
});
