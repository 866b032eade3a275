import "../fakes/nativeModules";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { createDeviceServices } from "../../services";
import { createFakeServices } from "../fakes/createFakeServices";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("three", () => {
	throw new Error("three must not load outside a 3D screen or an idle callback");
});
jest.mock("../../assets/data/carModels.json", () => {
	throw new Error("carModels.json must not load before My Car opens");
});

// With a cold cache, Jest transforms most of the app for this platform inside the test.
const TIMEOUT_MS = 240_000;
jest.setTimeout(TIMEOUT_MS);

const findButton = (name) => screen.findByRole("button", { name }, { timeout: TIMEOUT_MS / 2 });

test("index.js registers an app that runs on the device services", async () => {
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
	require("../../index");
	const [appKey, getRootComponent] = registerComponent.mock.lastCall;
	const RootComponent = getRootComponent();
	render(<RootComponent />);

	fireEvent.press(await findButton("Accept"));
	fireEvent.press(await findButton("My Cues"));

	expect(appKey).toBe("main");
	expect(await findButton("Open In-car mode")).toBeOnTheScreen();
});

test("the fakes have every service and method of the device", () => {
	const getMemberNames = (services) =>
		Object.entries(services).flatMap(([serviceName, service]) =>
			Object.keys(service ?? {}).map((memberName) => `${serviceName}.${memberName}`),
		);
	// AsyncStorage is passed whole, and the app uses only part of it.
	const { keyValueStorage, ...deviceServices } = createDeviceServices();
	const fakeServices = createFakeServices();

	expect(getMemberNames(fakeServices)).toEqual(
		expect.arrayContaining(getMemberNames(deviceServices)),
	);
	expect(Object.keys(keyValueStorage)).toEqual(
		expect.arrayContaining(["getItem", "setItem", "removeItem"]),
	);
});
