import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { ServicesContext } from "../../context/ServicesContext";
import { useIdleTask } from "../../hooks/useIdleTask";
import { setAppState } from "./support/actions";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));

const crashReporter = { report: jest.fn() };

const renderIdleTask = (createTask) =>
	renderHook(() => useIdleTask(createTask), {
		wrapper: ({ children }) => (
			<ServicesContext value={{ crashReporter }}>{children}</ServicesContext>
		),
	});

const runIdleCallbacks = () => act(() => jest.runAllTimers());

beforeEach(() => {
	jest.useFakeTimers();
	AppState.currentState = "active";
	globalThis.requestIdleCallback = (callback) => setTimeout(callback);
	globalThis.cancelIdleCallback = clearTimeout;
});

test("an idle task runs after the render and only while the app is active", async () => {
	const signals = [];
	renderIdleTask(function* (signal) {
		yield signals.push(signal);
	});
	await setAppState("background");
	runIdleCallbacks();
	expect(signals).toEqual([]);

	await setAppState("active");
	runIdleCallbacks();
	expect(signals.map(({ aborted }) => aborted)).toEqual([false]);

	await setAppState("background");
	expect(signals.map(({ aborted }) => aborted)).toEqual([true]);
});

test("an error of an idle task is reported and not thrown", () => {
	const error = new Error("planning failed");
	renderIdleTask(function* () {
		yield;
		throw error;
	});
	runIdleCallbacks();

	expect(crashReporter.report.mock.calls).toEqual([[error]]);
});
