import { createPermissionResponse, nativeMethods, nativeModules } from "../fakes/nativeModules";
import de from "../../locales/de";
import en from "../../locales/en";
import { createVoiceInput } from "../../services/voiceInput";

const { ExpoAudio, ExpoSpeechRecognition: recognizer } = nativeMethods;

jest.useFakeTimers();

afterEach(() => {
	jest.clearAllTimers();
	for (const eventName of ["start", "result", "error", "end"]) {
		nativeModules.ExpoSpeechRecognition.removeAllListeners(eventName);
	}
});

const emitEvent = (eventName, payload = null) =>
	nativeModules.ExpoSpeechRecognition.emit(eventName, payload);

const emitResult = (transcript, isFinal) =>
	emitEvent("result", { isFinal, results: [{ transcript, confidence: 0.9, segments: [] }] });

const emitError = (error) => {
	emitEvent("error", { error, message: "" });
	emitEvent("end");
};

const startListening = async ({ voiceCommands } = en) => {
	const callbacks = { onCommand: jest.fn(), onReady: jest.fn(), onError: jest.fn() };
	const stopListening = createVoiceInput().listen({ vocabulary: voiceCommands, ...callbacks });
	await jest.advanceTimersByTimeAsync(500);
	return { ...callbacks, stopListening };
};

test("a session has the language's locale and phrases, and the default iOS audio mode", async () => {
	await startListening(de);

	expect(recognizer.start.mock.lastCall[0]).toMatchObject({
		lang: "de-DE",
		contextualStrings: expect.arrayContaining(["weiter", "nochmal"]),
		iosCategory: { category: "playAndRecord", mode: "default" },
		requiresOnDeviceRecognition: false,
	});
});

test.each([
	["de-DE", de, true],
	["en-US", en, false],
])("on-device recognition of %s follows the installed models", async (_, translation, expected) => {
	recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
	await startListening(translation);

	expect(recognizer.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(expected);
});

test("a missing on-device model falls back to the speech service", async () => {
	recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
	const { onError } = await startListening(de);
	emitError("service-not-allowed");
	await jest.advanceTimersByTimeAsync(1000);

	expect(recognizer.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(false);
	expect(onError).not.toHaveBeenCalled();
});

test("the interim and final results of one utterance give one command", async () => {
	const { onCommand } = await startListening();
	emitResult("Next", false);
	emitResult("Next step", false);
	emitResult("Next step", true);
	emitResult(" Next step.", true);
	await jest.advanceTimersByTimeAsync(3000);
	emitResult("repeat", true);

	expect(onCommand.mock.calls).toEqual([["next"], ["repeat"]]);
});

test("a pause ends an utterance that has no final result", async () => {
	const { onCommand } = await startListening();
	emitResult("next", false);
	await jest.advanceTimersByTimeAsync(200);
	emitResult("next to the van", false);
	await jest.advanceTimersByTimeAsync(2000);
	expect(onCommand).not.toHaveBeenCalled();

	emitResult("next", false);
	await jest.advanceTimersByTimeAsync(2000);
	expect(onCommand.mock.calls).toEqual([["next"]]);
});

test("stopping aborts the session, drops late results and restores playback", async () => {
	const { onCommand, stopListening } = await startListening();
	emitResult("next", false);
	stopListening();
	emitResult("next", true);
	await jest.advanceTimersByTimeAsync(60_000);

	expect(onCommand).not.toHaveBeenCalled();
	expect(recognizer.abort).toHaveBeenCalledTimes(1);
	expect(recognizer.start).toHaveBeenCalledTimes(1);
	expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({ allowsRecording: false });
});

test("a session that starts after its abort is aborted again", async () => {
	const { stopListening } = await startListening();
	stopListening();
	emitEvent("start");

	expect(recognizer.abort).toHaveBeenCalledTimes(2);
});

test.each(["no-speech", "speech-timeout", "busy", "interrupted"])(
	"listening continues after any number of %s errors",
	async (error) => {
		const { onError } = await startListening();
		for (let index = 0; index < 10; index++) {
			await jest.advanceTimersByTimeAsync(10_000);
			emitError(error);
		}

		expect(recognizer.start).toHaveBeenCalledTimes(10);
		expect(onError).not.toHaveBeenCalled();
	},
);

test("a command is recognized after a network error", async () => {
	const { onCommand, onError } = await startListening();
	emitError("network");
	await jest.advanceTimersByTimeAsync(1000);
	emitResult("next", true);

	expect(onCommand.mock.calls).toEqual([["next"]]);
	expect(onError).not.toHaveBeenCalled();
});

test("five network timeouts in a row end listening as failed", async () => {
	const { onError } = await startListening();
	for (let index = 0; index < 5; index++) {
		expect(onError).not.toHaveBeenCalled();
		await jest.advanceTimersByTimeAsync(20_000);
		emitError("network");
	}

	expect(onError.mock.calls).toEqual([["failed"]]);
});

test("a session that runs for 2 s is reported as ready", async () => {
	const { onReady } = await startListening();
	expect(onReady).not.toHaveBeenCalled();

	await jest.advanceTimersByTimeAsync(2000);
	expect(onReady).toHaveBeenCalledTimes(1);
});

test("sessions that end at once restart with growing delays and then fail", async () => {
	const startTimesMs = [];
	recognizer.start.mockImplementation(() => {
		startTimesMs.push(Date.now());
		emitError("busy");
	});
	const { onError, onReady } = await startListening();
	await jest.advanceTimersByTimeAsync(60_000);

	expect(onReady).not.toHaveBeenCalled();
	const delaysMs = startTimesMs.slice(1).map((timeMs, index) => timeMs - startTimesMs[index]);
	expect(delaysMs).toEqual([800, 1600, 3200, 6400]);
	expect(onError.mock.calls).toEqual([["failed"]]);
});

test.each([
	["not-allowed", "refused"],
	["service-not-allowed", "failed"],
	["language-not-supported", "failed"],
	["audio-capture", "failed"],
	["bad-grammar", "failed"],
	["client", "failed"],
	["unknown", "failed"],
])("the %s error ends listening as %s", async (error, expectedReason) => {
	const { onError } = await startListening();
	emitError(error);
	await jest.advanceTimersByTimeAsync(60_000);

	expect(onError.mock.calls).toEqual([[expectedReason]]);
	expect(recognizer.start).toHaveBeenCalledTimes(1);
});

test("a refused permission never opens the microphone", async () => {
	recognizer.getPermissionsAsync.mockResolvedValue(createPermissionResponse("denied", false));
	const { onError } = await startListening();

	expect(onError.mock.calls).toEqual([["refused"]]);
	expect(recognizer.start).not.toHaveBeenCalled();
});

test("a missing native module ends listening as failed", async () => {
	await jest.isolateModulesAsync(async () => {
		jest.doMock("expo-speech-recognition", () => {
			throw new Error("Cannot find native module 'ExpoSpeechRecognition'");
		});
		await createVoiceInput().requestPermission();
		const { onError } = await startListening();
		jest.dontMock("expo-speech-recognition");

		expect(onError.mock.calls).toEqual([["failed"]]);
	});
});
