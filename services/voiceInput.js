import { matchVoiceCommand, splitPhrases, VOICE_COMMANDS } from "../utils/voiceCommands";
import { setPlaybackAudioMode } from "./audioMode";

// Lets the coach's echo fade and the previous session's `end` event arrive before the next start.
const START_DELAY_MS = 400;
// A continuous session may never mark a result as final, so a pause ends the utterance.
const UTTERANCE_PAUSE_MS = 700;
const SHORT_SESSION_MS = 2000;
const MAX_FAILED_SESSION_COUNT = 4;

// An `end` event follows each of these errors and restarts the session. "network" does not mean
// offline: it also reports a lost connection to the phone's own speech service.
const TRANSIENT_ERRORS = [
	"aborted",
	"no-speech",
	"speech-timeout",
	"busy",
	"interrupted",
	"network",
];
const MISSING_MODEL_ERRORS = ["service-not-allowed", "language-not-supported"];

const SESSION_OPTIONS = {
	// Android beeps at the start and end of every session that is not continuous.
	continuous: true,
	interimResults: true,
	iosTaskHint: "confirmation",
	// The library's default mode, "measurement", lowers the volume of the coach.
	iosCategory: {
		category: "playAndRecord",
		categoryOptions: ["defaultToSpeaker", "allowBluetoothA2DP", "mixWithOthers"],
		mode: "default",
	},
};

/**
 * Spoken commands. `listen` runs until its returned function is called or it reports
 * `onError("refused" | "failed")`, and calls `onReady` whenever a session has run for
 * SHORT_SESSION_MS or recognized a word. There is no echo cancellation, so the caller must not
 * listen while the coach speaks.
 */
export const createVoiceInput = () => {
	const onDeviceSupportByLocale = new Map();
	let recognizer = null;
	let session = null;

	// The import throws where the native module is missing, as in Expo Go.
	const loadRecognizer = () => {
		if (recognizer) return;
		recognizer = require("expo-speech-recognition").ExpoSpeechRecognitionModule;
		recognizer.addListener("result", (event) => session?.handleResult(event));
		recognizer.addListener("error", (event) => session?.handleError(event.error));
		recognizer.addListener("end", () => (session ? session.handleEnd() : setPlaybackAudioMode()));
		// iOS starts asynchronously, so an abort can overtake the start that it was meant to cancel.
		recognizer.addListener("start", () => {
			if (!session) recognizer.abort();
		});
	};

	const abortSession = () => {
		if (!session) return;
		session = null;
		recognizer.abort();
	};

	const hasOnDeviceModel = async (locale) =>
		recognizer.supportsOnDeviceRecognition() &&
		(await recognizer.getSupportedLocales({})).installedLocales.includes(locale);

	const requestPermission = async () => {
		loadRecognizer();
		await recognizer.requestPermissionsAsync();
	};

	/** `vocabulary` is the `voiceCommands` object of a language file. */
	const listen = ({ vocabulary, onCommand, onReady, onError }) => {
		const { locale } = vocabulary;
		let isListening = true;
		let failedSessionCount = 0;
		let timeoutId;

		const stopListening = () => {
			if (!isListening) return;
			isListening = false;
			clearTimeout(timeoutId);
			abortSession();
		};

		const reportError = (reason) => {
			if (!isListening) return;
			stopListening();
			onError(reason);
		};

		const scheduleSession = () => {
			abortSession();
			clearTimeout(timeoutId);
			timeoutId = setTimeout(
				() => startSession().catch(() => reportError("failed")),
				START_DELAY_MS * 2 ** failedSessionCount,
			);
		};

		// Each utterance gets its own session, so its later results cannot repeat the command.
		const finishUtterance = (transcript) => {
			failedSessionCount = 0;
			scheduleSession();
			const command = matchVoiceCommand(transcript, vocabulary);
			if (command) onCommand(command);
		};

		const handleError = (errorCode) => {
			if (TRANSIENT_ERRORS.includes(errorCode)) return;
			if (onDeviceSupportByLocale.get(locale) && MISSING_MODEL_ERRORS.includes(errorCode)) {
				onDeviceSupportByLocale.set(locale, false);
				scheduleSession();
			} else {
				reportError(errorCode === "not-allowed" ? "refused" : "failed");
			}
		};

		const createSession = () => {
			const startTimeMs = Date.now();
			let transcript = "";
			let hasNetworkError = false;
			timeoutId = setTimeout(onReady, SHORT_SESSION_MS);

			return {
				handleError: (errorCode) => {
					hasNetworkError ||= errorCode === "network";
					handleError(errorCode);
				},
				handleResult: ({ results, isFinal }) => {
					transcript = results[0]?.transcript || transcript;
					if (!transcript) return;
					onReady();
					clearTimeout(timeoutId);
					if (isFinal) finishUtterance(transcript);
					else timeoutId = setTimeout(() => finishUtterance(transcript), UTTERANCE_PAUSE_MS);
				},
				handleEnd: () => {
					const hasFailed = hasNetworkError || Date.now() - startTimeMs < SHORT_SESSION_MS;
					failedSessionCount = hasFailed ? failedSessionCount + 1 : 0;
					if (transcript) finishUtterance(transcript);
					else if (failedSessionCount > MAX_FAILED_SESSION_COUNT) reportError("failed");
					else scheduleSession();
				},
			};
		};

		const startSession = async () => {
			loadRecognizer();
			if (!(await recognizer.getPermissionsAsync()).granted) reportError("refused");
			else if (!onDeviceSupportByLocale.has(locale)) {
				onDeviceSupportByLocale.set(locale, await hasOnDeviceModel(locale).catch(() => false));
			}
			if (!isListening) return;
			session = createSession();
			recognizer.start({
				...SESSION_OPTIONS,
				lang: locale,
				requiresOnDeviceRecognition: onDeviceSupportByLocale.get(locale),
				contextualStrings: VOICE_COMMANDS.flatMap((command) => splitPhrases(vocabulary[command])),
			});
		};

		scheduleSession();
		return stopListening;
	};

	// A refusal or a missing recognizer is reported by `listen`.
	return { requestPermission: () => requestPermission().catch(() => {}), listen };
};
