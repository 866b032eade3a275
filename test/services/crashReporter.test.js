import { createCrashReporter } from "../../services/crashReporter";

jest.mock("expo-constants", () => ({ expoConfig: { slug: "parkmentor", version: "1.2.3" } }));

// The SDK starts an interval on import.
jest.useFakeTimers();

const DSN = "https://public@sentry.invalid/1";
const PRIVATE_VALUE = "private-value";

const fetchMock = jest.fn();
global.fetch = fetchMock;
// On any other engine, the SDK replaces the global Promise.
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

const Sentry = require("@sentry/react-native");

const getRequestBodies = async () => {
	await jest.advanceTimersByTimeAsync(3_600_000);
	return fetchMock.mock.calls.map(([, { body }]) => Buffer.from(body).toString());
};

beforeEach(() => {
	fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Headers() });
});

test("without a DSN, Sentry is not initialized and nothing is sent", async () => {
	const previousClient = Sentry.getClient();
	createCrashReporter(undefined).report(new Error("message"));

	expect(await getRequestBodies()).toEqual([]);
	expect(Sentry.getClient()).toBe(previousClient);
});

test("a report holds the error type, the stack and the app version, and nothing else", async () => {
	const reporter = createCrashReporter(DSN);
	Sentry.withScope((scope) => {
		scope.setUser({ id: PRIVATE_VALUE, ip_address: PRIVATE_VALUE });
		scope.setTag("language", PRIVATE_VALUE);
		scope.setExtra("profile", { activeCarId: PRIVATE_VALUE });
		scope.setContext("car", { model: PRIVATE_VALUE });
		scope.setContext("device", { name: PRIVATE_VALUE });
		scope.setTransactionName(PRIVATE_VALUE);
		scope.addBreadcrumb({ message: PRIVATE_VALUE });
		scope.addAttachment({ filename: "photo.jpg", data: PRIVATE_VALUE });
		scope.addEventProcessor((event) => {
			event.exception.values[0].stacktrace.frames[0].vars = { label: PRIVATE_VALUE };
			return { ...event, server_name: PRIVATE_VALUE, request: { url: PRIVATE_VALUE } };
		});
		const message = `label (${PRIVATE_VALUE})\n${PRIVATE_VALUE}@/${PRIVATE_VALUE}`;
		reporter.report(new RangeError(message, { cause: new Error(PRIVATE_VALUE) }));
	});

	const bodies = await getRequestBodies();
	expect(bodies).toHaveLength(1);
	expect(bodies[0]).not.toContain(PRIVATE_VALUE);

	const [envelopeHeader, , event, ...otherItems] = bodies[0]
		.split("\n")
		.map((line) => JSON.parse(line));
	expect(Object.keys(envelopeHeader)).toEqual(["event_id", "sent_at", "sdk"]);
	expect(otherItems).toEqual([]);
	expect(event).toEqual({
		event_id: expect.any(String),
		timestamp: expect.any(Number),
		platform: "javascript",
		level: "error",
		release: "parkmentor@1.2.3",
		sdk: expect.objectContaining({ settings: { infer_ip: "never" } }),
		exception: { values: [{ type: "RangeError", stacktrace: { frames: expect.any(Array) } }] },
	});
	expect(event.exception.values[0].stacktrace.frames.at(-1).filename).toBe("app:///main.jsbundle");
	expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});

test("an unhandled rejection is reported without its message", async () => {
	createCrashReporter(DSN);
	const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
	onUnhandled(1, new TypeError(PRIVATE_VALUE));

	const [body] = await getRequestBodies();
	expect(body).toContain('"type":"TypeError"');
	expect(body).not.toContain(PRIVATE_VALUE);
});

test("an event without an exception is dropped", async () => {
	createCrashReporter(DSN);
	Sentry.captureEvent({ message: PRIVATE_VALUE });

	expect(await getRequestBodies()).toEqual([]);
});

test.each([
	["is unreachable", () => Promise.reject(new TypeError("Network request failed"))],
	["refuses it", async () => ({ status: 429, headers: new Headers({ "Retry-After": "1" }) })],
])("a report is not retried when Sentry %s", async (_, sendRequest) => {
	fetchMock.mockImplementation(sendRequest);
	createCrashReporter(DSN).report(new Error("message"));

	expect(await getRequestBodies()).toHaveLength(1);
});
