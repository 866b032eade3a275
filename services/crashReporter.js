import Constants from "expo-constants";

// The global error handlers, the filter for repeated errors, and the removal of device paths.
const ALLOWED_INTEGRATIONS = ["ReactNativeErrorHandlers", "Dedupe", "RewriteFrames"];

// The stack parser can read a line of a multi-line message as a frame, which then has no column.
const scrubFrames = (frames = []) =>
	frames
		.filter((frame) => frame.colno !== undefined)
		.map((frame) => ({
			filename: frame.filename,
			function: frame.function,
			lineno: frame.lineno,
			colno: frame.colno,
			in_app: frame.in_app,
		}));

/** Copies the allowed fields into a new event. The message is left out because it names values. */
const scrubEvent = (event, hint) => {
	if (!event.exception?.values) return null;
	hint.attachments = [];
	return {
		event_id: event.event_id,
		timestamp: event.timestamp,
		platform: "javascript",
		level: event.level,
		release: event.release,
		// Identifies the bundle's source map.
		debug_meta: event.debug_meta,
		exception: {
			values: event.exception.values.map(({ type, stacktrace }) => ({
				type,
				stacktrace: { frames: scrubFrames(stacktrace?.frames) },
			})),
		},
	};
};

/** Sends the type, stack and app version of each error to `dsn`. Without one, Sentry is not loaded. */
export const createCrashReporter = (dsn) => {
	if (!dsn) return { report: () => {} };

	const Sentry = require("@sentry/react-native");
	const { slug, version } = Constants.expoConfig;
	Sentry.init({
		dsn,
		release: `${slug}@${version}`,
		// The native SDK bypasses beforeSend, adds an installation ID and retries from a cache.
		enableNative: false,
		enableNativeNagger: false,
		enableAutoSessionTracking: false,
		sendClientReports: false,
		sendDefaultPii: false,
		maxBreadcrumbs: 0,
		integrations: (defaults) => defaults.filter(({ name }) => ALLOWED_INTEGRATIONS.includes(name)),
		beforeSend: scrubEvent,
	});

	return {
		report: (error) => {
			Sentry.captureException(error);
		},
	};
};
