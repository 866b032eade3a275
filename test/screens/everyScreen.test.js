import fs from "node:fs";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { AccessibilityInfo, ActivityIndicator, Dimensions, StyleSheet, Switch } from "react-native";
import { DEFAULT_SCENARIO } from "../../simulation";
import { finishAttempt } from "../../store/attemptThunks";
import { saveCuePhoto } from "../../store/cuePhotoThunks";
import { createFakeServices } from "../fakes/createFakeServices";
import { renderApp } from "../fakes/renderApp";
import { driveWithMistakes } from "../unit/support/mistakes";
import { createSampleLesson, PHOTO_SUBJECT } from "../unit/support/cases";

// nativeScene.test.js covers the Canvas.
jest.mock("../../scene/SeatComparison", () => ({ SeatComparison: "SeatComparison" }));
jest.mock("../../scene/SceneCanvas", () => ({ SceneCanvas: "SceneCanvas" }));
jest.mock("../../scene/DrivingScene", () => {
	const { useEffect } = require("react");
	return {
		DrivingScene: ({ onReady }) => {
			useEffect(onReady, [onReady]);
			return null;
		},
	};
});
jest.mock("expo-font", () => ({ useFonts: jest.fn() }));

// A real timeout would let VirtualizedList update between two act scopes, which logs an error.
jest.useFakeTimers({
	doNotFake: ["setInterval", "clearInterval", "setImmediate", "nextTick", "queueMicrotask"],
});

const RECORD_ID = "record";
const { maneuverId, spotSize } = DEFAULT_SCENARIO;
const LESSON = { scenario: { ...DEFAULT_SCENARIO, aid: "view360" }, level: "guided" };
const LAYOUT_EVENT = {
	nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 200 } },
	persist: () => {},
};

const ROUTE_PARAMS = {
	ManeuverDetail: { family: "parallel" },
	ScenarioSetup: { maneuverId, spotSize, level: "guided" },
	Simulator: LESSON,
	Demo: LESSON,
	ToyCar: { maneuverId, spotSize },
	GapDrill: { maneuverId },
	Review: { attemptId: RECORD_ID },
	MyRoutine: { maneuverId, spotSize, isInCar: true },
	RecallDrill: { maneuverId, spotSize },
	RoadTest: { roadTestId: "cones" },
	InCar: { maneuverId },
	FindPoints: { maneuverId },
	PointPlacement: { maneuverId, pointIndex: 0 },
	PracticeLayout: { maneuverId },
	CueMark: { photoId: RECORD_ID },
	CueCapture: { subject: PHOTO_SUBJECT },
	CuePhoto: { photoId: RECORD_ID },
};
const SCREEN_NAMES = fs.readdirSync("screens").map((fileName) => fileName.replace("Screen.js", ""));

const result = driveWithMistakes(createSampleLesson(), { errorsM: { 1: 0.6 } });

const prepareStore = async ({ dispatch }) => {
	for (const attemptId of ["earlier", RECORD_ID]) {
		await dispatch(finishAttempt({ attemptId, startedAt: new Date(0).toISOString(), result }));
	}
	await dispatch(saveCuePhoto({ ...PHOTO_SUBJECT, sourceUri: "file:///cache/photo.jpg" }));
};

const findHostElements = (isMatch) =>
	screen.UNSAFE_root.findAll((element) => typeof element.type === "string" && isMatch(element));

/** Renders the screen with the parts that wait for a layout or for the first 3D frame. */
const renderScreen = async (screenName) => {
	const view = await renderApp({
		routes: [{ name: screenName, params: ROUTE_PARAMS[screenName] }],
		profile: { disclaimerAccepted: screenName !== "Disclaimer" },
		services: { ids: { createId: () => RECORD_ID } },
		prepareStore,
	});
	await act(async () => {
		for (const { props } of findHostElements((element) => element.props.onLayout)) {
			props.onLayout(LAYOUT_EVENT);
		}
	});
	return view;
};

/** Each returns true for a host element that works in a browser and fails on a phone. */
const NATIVE_FAULTS = {
	"string outside Text": ({ type, children }) =>
		type !== "Text" && children.some((child) => typeof child === "string"),
	"fractional accessibility value": ({ props }) =>
		["aria-valuemin", "aria-valuemax", "aria-valuenow"].some((name) => props[name] % 1),
	"aria-live on Text": ({ type, props }) => type === "Text" && props["aria-live"],
	"adjustsFontSizeToFit with lineHeight": ({ props }) =>
		props.adjustsFontSizeToFit && StyleSheet.flatten(props.style).lineHeight,
	"flex with minWidth, which Yoga adds to the share": ({ props }) => {
		const style = StyleSheet.flatten(props.style);
		return style?.flex && style.minWidth;
	},
};

const findNativeFaults = () =>
	Object.keys(NATIVE_FAULTS).filter((name) => findHostElements(NATIVE_FAULTS[name]).length > 0);

const setWindowSize = (width, height) =>
	Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });

beforeEach(() => {
	useFonts.mockReturnValue([true]);
	setWindowSize(390, 844);
});

test.each(SCREEN_NAMES)("%s mounts without an error or a browser-only prop", async (screenName) => {
	const logError = jest.spyOn(console, "error").mockClear();
	const { services } = await renderScreen(screenName);
	const Screen = require(`../../screens/${screenName}Screen`)[`${screenName}Screen`];

	expect(services.crashReporter.errors).toEqual([]);
	expect(logError).not.toHaveBeenCalled();
	expect(screen.UNSAFE_queryAllByType(Screen)).toHaveLength(1);
	expect(findNativeFaults()).toEqual([]);
	// Unlike View, these components do not convert aria-label.
	for (const Component of [Switch, ActivityIndicator]) {
		for (const { props } of screen.UNSAFE_queryAllByType(Component)) {
			expect(props.accessibilityLabel).toEqual(expect.any(String));
		}
	}
});

test("InCar has no browser-only prop in its landscape layout", async () => {
	setWindowSize(844, 390);
	await renderScreen("InCar");

	expect(findNativeFaults()).toEqual([]);
});

test("MyCar's result count is a live region", async () => {
	await renderScreen("MyCar");
	fireEvent.changeText(screen.getByRole("searchbox"), "golf");

	expect(findHostElements(({ props }) => props.accessibilityLiveRegion)).toHaveLength(1);
});

test("a field's error is announced with the field's label", async () => {
	await renderScreen("CuePhoto");
	fireEvent.press(screen.getByRole("button", { name: "Rename" }));
	fireEvent.changeText(screen.getByLabelText("Name"), " ");
	fireEvent.press(screen.getByRole("button", { name: "Save" }));

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
		expect.stringMatching(/^Name: .*60/),
	);
});

test.each([
	["loaded", [true]],
	["failed", [false, new Error("Font file not found")]],
])("the splash screen stays until the fonts have %s", async (_, fontState) => {
	// App must load after renderApp has mocked the safe area.
	const { App } = require("../../App");
	const services = createFakeServices();
	useFonts.mockReturnValue([false]);
	render(<App services={services} />);
	await act(async () => {});
	expect(services.splashScreen.hide).not.toHaveBeenCalled();

	useFonts.mockReturnValue(fontState);
	screen.rerender(<App services={services} />);

	expect(services.splashScreen.hide).toHaveBeenCalledTimes(1);
	expect(await screen.findByRole("button", { name: "Accept" })).toBeOnTheScreen();
});
