const fs = require("node:fs");
const path = require("node:path");
const { version } = require("./package.json");
const withAndroidConfigChanges = require("./scripts/withAndroidConfigChanges");

const LOCALES_DIRECTORY = path.join(__dirname, "locales");

/** The iOS permission prompts by language code, from every directory in locales/. */
const PERMISSION_PROMPTS = Object.fromEntries(
	fs
		.readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
		.filter((entry) => entry.isDirectory())
		.map(({ name: language }) => {
			const { permissions } = require(path.join(LOCALES_DIRECTORY, language, "app.json"));
			const prompts = {
				NSCameraUsageDescription: permissions.camera,
				NSMicrophoneUsageDescription: permissions.microphone,
				NSSpeechRecognitionUsageDescription: permissions.speechRecognition,
				NSLocationWhenInUseUsageDescription: permissions.location,
				NSMotionUsageDescription: permissions.motion,
			};
			return [language, prompts];
		}),
);

// Added by expo-sensors, expo-file-system and Expo's project template, and not used by the app.
const BLOCKED_ANDROID_PERMISSIONS = [
	"android.permission.ACTIVITY_RECOGNITION",
	"android.permission.READ_EXTERNAL_STORAGE",
	"android.permission.WRITE_EXTERNAL_STORAGE",
	"android.permission.SYSTEM_ALERT_WINDOW",
];

// Each would recreate the activity, and expo-speech never restarts the engine that it then shuts down.
const HANDLED_ANDROID_CONFIG_CHANGES = [
	"fontScale",
	"fontWeightAdjustment",
	"density",
	"colorMode",
	"grammaticalGender",
	"mcc",
	"mnc",
	"navigation",
	"touchscreen",
];

// The plugin uploads source maps during a release build, which fails without a Sentry project.
const getSentryPlugins = ({ EXPO_PUBLIC_SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT }) =>
	EXPO_PUBLIC_SENTRY_DSN
		? [["@sentry/react-native/expo", { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
		: [];

/** `projectRoot` is the repository root or dev/, and Expo resolves asset paths against it. */
module.exports = ({ projectRoot }) => {
	const getAssetPath = (fileName) =>
		path.relative(projectRoot, path.join(__dirname, "assets", fileName));

	return {
		name: "ParkMentor",
		slug: "parkmentor",
		scheme: "parkmentor",
		version,
		platforms: ["ios", "android", "web"],
		orientation: "default",
		userInterfaceStyle: "automatic",
		icon: getAssetPath("icon.png"),
		locales: Object.fromEntries(
			Object.entries(PERMISSION_PROMPTS).map(([language, ios]) => [language, { ios }]),
		),
		ios: {
			bundleIdentifier: "app.parkmentor",
			buildNumber: "1",
			supportsTablet: true,
			config: { usesNonExemptEncryption: false },
			infoPlist: {
				...PERMISSION_PROMPTS.en,
				CFBundleAllowMixedLocalizations: true,
				// A backup holds the attempt and photo files, so it needs the records that go with them.
				RCTAsyncStorageExcludeFromBackup: false,
			},
		},
		android: {
			package: "app.parkmentor",
			versionCode: 1,
			allowBackup: false,
			blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
			adaptiveIcon: {
				foregroundImage: getAssetPath("adaptive-icon.png"),
				monochromeImage: getAssetPath("adaptive-icon-monochrome.png"),
				backgroundColor: "#1A6BFF",
			},
		},
		web: { favicon: getAssetPath("favicon.png") },
		plugins: [
			// A build with the iOS 27 SDK asserts at launch without the scene life cycle.
			["expo-build-properties", { ios: { enableSceneSupport: true } }],
			[withAndroidConfigChanges, HANDLED_ANDROID_CONFIG_CHANGES],
			[
				"expo-splash-screen",
				{
					image: getAssetPath("splash-icon.png"),
					imageWidth: 160,
					backgroundColor: "#F0EDE7",
					dark: { image: getAssetPath("splash-icon.png"), backgroundColor: "#060B18" },
				},
			],
			["expo-localization", { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
			["expo-audio", { enableBackgroundPlayback: false }],
			// The prebuilt Android library links ML Kit regardless, so package.json builds it from source.
			["expo-camera", { barcodeScannerEnabled: false }],
			[
				"expo-location",
				{ locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
			],
			"expo-sensors",
			"expo-speech-recognition",
			...getSentryPlugins(process.env),
		],
	};
};
