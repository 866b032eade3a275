import { matchVoiceCommand, splitPhrases, VOICE_COMMANDS } from "../utils/voiceCommands";
import { setPlaybackAudioMode } from "./audioMode";

// Lets the coach's echo fade and the previous session's `end` event arrive before the next start.
const START_DELAY_MS = 400;
// A continuous session may never mark a result as final, so a pause ends the utterance.
const UTTERANCE_PAUSE_MS = 700;
const SHORT_SESSION_MS = 2000;
const MAX_SHORT_SESSION_COUNT = 4;

// An `end` event follows each of these errors and restarts the session.
const TRANSIENT_ERRORS = ["aborted", "no-speech", "speech-timeout", "busy", "interrupted"];
const MISSING_MODEL_ERRORS = ["service-not-allowed", "language-not-supported"];
const ERROR_REASONS = { network: "offline", "not-allowed": "refused" };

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
 * `onError("offline" | "refused" | "failed")`. There is no echo cancellation, so the caller must
 * not listen while the coach speaks.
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
	const listen = ({ vocabulary, onCommand, onError }) => {
		const { locale } = vocabulary;
		let isListening = true;
		let shortSessionCount = 0;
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
				START_DELAY_MS * 2 ** shortSessionCount,
			);
		};

		// Each utterance gets its own session, so its later results cannot repeat the command.
		const finishUtterance = (transcript) => {
			shortSessionCount = 0;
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
				reportError(ERROR_REASONS[errorCode] ?? "failed");
			}
		};

		const createSession = () => {
			const startTimeMs = Date.now();
			let transcript = "";

			return {
				handleError,
				handleResult: ({ results, isFinal }) => {
					transcript = results[0]?.transcript || transcript;
					if (!transcript) return;
					clearTimeout(timeoutId);
					if (isFinal) finishUtterance(transcript);
					else timeoutId = setTimeout(() => finishUtterance(transcript), UTTERANCE_PAUSE_MS);
				},
				handleEnd: () => {
					const isShort = Date.now() - startTimeMs < SHORT_SESSION_MS;
					shortSessionCount = isShort ? shortSessionCount + 1 : 0;
					if (transcript) finishUtterance(transcript);
					else if (shortSessionCount > MAX_SHORT_SESSION_COUNT) reportError("failed");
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
