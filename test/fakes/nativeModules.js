// Replaces only the native side of each library, so that its JavaScript runs in tests. Libraries
// look up their module on import, so a test imports this file before any service.
const expoModulesCore = require("expo-modules-core");

const { NativeModule, SharedObject, requireNativeModule } = expoModulesCore;

export const createPermissionResponse = (status, canAskAgain = true) => ({
	status,
	canAskAgain,
	granted: status === "granted",
	expires: "never",
});

const grantPermission = async () => createPermissionResponse("granted");
const resolveVoid = async () => {};

const DEFAULT_METHODS = {
	ExpoAudio: { setAudioModeAsync: resolveVoid },
	ExpoSpeech: {
		getVoices: async () =>
			["en-US", "de-DE"].map((language) => ({ identifier: language, language })),
		speak: resolveVoid,
		stop: resolveVoid,
	},
	ExpoSpeechRecognition: {
		getPermissionsAsync: grantPermission,
		requestPermissionsAsync: grantPermission,
		supportsOnDeviceRecognition: () => false,
		getSupportedLocales: async () => ({ locales: ["en-US", "de-DE"], installedLocales: ["de-DE"] }),
		start: () => nativeModules.ExpoSpeechRecognition.emit("start", null),
		abort: () => {
			setTimeout(() => {
				nativeModules.ExpoSpeechRecognition.emit("error", { error: "aborted", message: "" });
				nativeModules.ExpoSpeechRecognition.emit("end", null);
			});
		},
	},
	ExpoLocation: {
		getForegroundPermissionsAsync: grantPermission,
		requestForegroundPermissionsAsync: grantPermission,
		watchPositionImplAsync: resolveVoid,
		removeWatchAsync: resolveVoid,
	},
	ExponentDeviceMotion: { isAvailableAsync: async () => true, setUpdateInterval: resolveVoid },
	// expo-sensors loads it on Android, and jest-expo has no mock for it.
	ExpoLightSensor: {},
	ExpoCamera: {
		getCameraPermissionsAsync: grantPermission,
		requestCameraPermissionsAsync: grantPermission,
	},
	ExpoKeepAwake: { activate: resolveVoid, deactivate: resolveVoid },
	ExpoNetwork: {
		getNetworkStateAsync: async () => ({
			type: "WIFI",
			isConnected: true,
			isInternetReachable: true,
		}),
	},
};

const mapValues = (object, mapValue) =>
	Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** The Jest mock of each native method, by module name. */
export const nativeMethods = mapValues(DEFAULT_METHODS, (methods) => mapValues(methods, jest.fn));

/** The modules that the libraries receive; `emit(eventName, payload)` sends a native event. */
export const nativeModules = mapValues(nativeMethods, (methods) =>
	Object.assign(new NativeModule(), methods),
);

Object.assign(nativeModules.ExpoAudio, {
	AudioPlayer: class extends SharedObject {},
	AudioRecorder: class extends SharedObject {},
});

expoModulesCore.requireNativeModule = (name) => nativeModules[name] ?? requireNativeModule(name);

beforeEach(() => {
	for (const [moduleName, methods] of Object.entries(DEFAULT_METHODS)) {
		for (const [methodName, implementation] of Object.entries(methods)) {
			nativeMethods[moduleName][methodName].mockReset().mockImplementation(implementation);
		}
	}
});
