import { createPermissionResponse, nativeMethods, nativeModules } from "../fakes/nativeModules";
import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Accuracy } from "expo-location";
import { createRef } from "react";
import { Linking } from "react-native";
import { createInCarServices } from "../../services/inCarServices";

const { ExpoCamera, ExpoKeepAwake, ExpoLocation, ExpoNetwork } = nativeMethods;
const { camera, keepAwake, motion, network, systemSettings } = createInCarServices();

jest.useFakeTimers();

describe("motion", () => {
	let statuses;
	let stopWatching;

	const startWatching = async () => {
		statuses = [];
		stopWatching = motion.watch((status) => statuses.push(status));
		await jest.advanceTimersByTimeAsync(1000);
	};

	const emitLocations = async (speedsMps) => {
		const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;
		let latitude = 48;
		for (const speed of speedsMps) {
			latitude += speed / 111_195;
			const coords = { latitude, longitude: 11, accuracy: 5, speed };
			nativeModules.ExpoLocation.emit("Expo.locationChanged", {
				watchId,
				location: { timestamp: Date.now(), coords },
			});
			await jest.advanceTimersByTimeAsync(1000);
		}
	};

	afterEach(() => stopWatching());

	test("reports each change of status from location updates, and no position", async () => {
		await startWatching();
		await emitLocations([0, 0, 8, 8, 8, 8, 0, 0]);
		await jest.advanceTimersByTimeAsync(11_000);

		expect(statuses).toEqual(["parked", "moving", "parked", "unknown"]);
		expect(ExpoLocation.watchPositionImplAsync.mock.lastCall[1]).toMatchObject({
			accuracy: Accuracy.BestForNavigation,
			distanceInterval: 0,
			mayShowUserSettingsDialog: false,
		});
	});

	test.each([0, 3500])(
		"a watch that starts at 50 km/h, with a first fix %i ms late, reports only moving",
		async (delayMs) => {
			await startWatching();
			await jest.advanceTimersByTimeAsync(delayMs);
			await emitLocations(Array(5).fill(50 / 3.6));

			expect(statuses).toEqual(["moving"]);
		},
	);

	test("reports an unknown speed after 5 s without a fix", async () => {
		await startWatching();
		await jest.advanceTimersByTimeAsync(3900);
		expect(statuses).toEqual([]);

		await jest.advanceTimersByTimeAsync(100);
		expect(statuses).toEqual(["unknown"]);
	});

	test("uses acceleration when location is refused", async () => {
		ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(
			createPermissionResponse("denied"),
		);
		await startWatching();
		nativeModules.ExponentDeviceMotion.emit("deviceMotionDidUpdate", { interval: 100 });
		for (let index = 0; index < 30; index++) {
			nativeModules.ExponentDeviceMotion.emit("deviceMotionDidUpdate", {
				acceleration: { x: 0, y: 0, z: 1.2 },
				accelerationIncludingGravity: { x: 0, y: -9.81, z: 1.2 },
				rotationRate: { alpha: 1, beta: 0, gamma: 2 },
			});
			await jest.advanceTimersByTimeAsync(100);
		}

		expect(statuses).toEqual(["unknown", "moving"]);
		expect(ExpoLocation.watchPositionImplAsync).not.toHaveBeenCalled();
	});

	test("reports an unknown speed when location services are off", async () => {
		ExpoLocation.watchPositionImplAsync.mockRejectedValue(new Error("services are disabled"));
		await startWatching();

		expect(statuses).toEqual(["unknown"]);
	});

	test("releases both sensors when stopped before they have started", async () => {
		stopWatching = motion.watch(() => {});
		stopWatching();
		await jest.advanceTimersByTimeAsync(0);

		const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;
		expect(ExpoLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
		expect(nativeModules.ExponentDeviceMotion.listenerCount("deviceMotionDidUpdate")).toBe(0);
	});
});

describe("camera", () => {
	test.each([
		["granted", true, "granted"],
		["undetermined", true, "undetermined"],
		["denied", true, "denied"],
		["denied", false, "blocked"],
	])("maps status %s with canAskAgain %s to %s", async (status, canAskAgain, expected) => {
		const response = createPermissionResponse(status, canAskAgain);
		ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);
		ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(response);

		await expect(camera.getPermission()).resolves.toBe(expected);
		await expect(camera.requestPermission()).resolves.toBe(expected);
	});

	test("treats a failed request as denied", async () => {
		ExpoCamera.requestCameraPermissionsAsync.mockRejectedValue(new Error("no activity"));

		await expect(camera.requestPermission()).resolves.toBe("denied");
	});

	test("takePhoto resolves with the cached file and sets no EXIF option", async () => {
		const takePicture = jest
			.spyOn(CameraView.prototype, "takePictureAsync")
			.mockResolvedValue({ uri: "file:///cache/a.jpg", width: 720, height: 1280, format: "jpg" });
		const previewRef = createRef();
		render(<camera.Preview ref={previewRef} />);

		await expect(previewRef.current.takePhoto()).resolves.toBe("file:///cache/a.jpg");
		expect(Object.keys(takePicture.mock.lastCall[0])).toEqual(["quality", "imageType"]);
	});
});

describe("network", () => {
	const AIRPLANE_MODE = { type: "NONE", isConnected: false, isInternetReachable: false };

	test.each([
		[AIRPLANE_MODE, false],
		[{ type: "WIFI", isConnected: true, isInternetReachable: false }, false],
		[{ type: "CELLULAR", isConnected: true, isInternetReachable: true }, true],
		[{ type: "UNKNOWN" }, true],
	])("reports the initial state %j as online: %s", async (state, expected) => {
		ExpoNetwork.getNetworkStateAsync.mockResolvedValue(state);
		const onChange = jest.fn();
		const stopWatching = network.watch(onChange);
		await jest.advanceTimersByTimeAsync(0);
		stopWatching();

		expect(onChange.mock.calls).toEqual([[expected]]);
	});

	test("reports only changes, prefers an event to the initial state, and stops", async () => {
		const onChange = jest.fn();
		const stopWatching = network.watch(onChange);
		nativeModules.ExpoNetwork.emit("onNetworkStateChanged", AIRPLANE_MODE);
		await jest.advanceTimersByTimeAsync(0);
		nativeModules.ExpoNetwork.emit("onNetworkStateChanged", AIRPLANE_MODE);
		stopWatching();
		nativeModules.ExpoNetwork.emit("onNetworkStateChanged", { type: "WIFI", isConnected: true });

		expect(onChange.mock.calls).toEqual([[false]]);
	});
});

test("keepAwake releases the tag that it acquired, and tolerates rejections", async () => {
	ExpoKeepAwake.activate.mockRejectedValue(new Error("no activity"));
	ExpoKeepAwake.deactivate.mockRejectedValue(new Error("no activity"));
	const release = keepAwake.acquire();
	expect(ExpoKeepAwake.deactivate).not.toHaveBeenCalled();

	release();
	await jest.advanceTimersByTimeAsync(0);
	expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([ExpoKeepAwake.activate.mock.lastCall]);
});

test("systemSettings.open resolves with whether the settings opened", async () => {
	Linking.openSettings.mockResolvedValueOnce().mockRejectedValueOnce(new Error("no activity"));

	await expect(systemSettings.open()).resolves.toBe(true);
	await expect(systemSettings.open()).resolves.toBe(false);
});
