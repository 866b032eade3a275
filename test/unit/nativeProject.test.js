import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import createAppConfig from "../../app.config";
import { LANGUAGES } from "../../locales";
import { findBundleErrors } from "../../scripts/checkNativeBundles";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

const IOS_PROMPT_KEYS = [
	"NSCameraUsageDescription",
	"NSLocationWhenInUseUsageDescription",
	"NSMicrophoneUsageDescription",
	"NSMotionUsageDescription",
	"NSSpeechRecognitionUsageDescription",
];
const ANDROID_RUNTIME_PERMISSIONS = [
	"ACCESS_COARSE_LOCATION",
	"ACCESS_FINE_LOCATION",
	"CAMERA",
	"RECORD_AUDIO",
];
const ANDROID_INSTALL_PERMISSIONS = [
	"ACCESS_NETWORK_STATE",
	"ACCESS_WIFI_STATE",
	"INTERNET",
	"MODIFY_AUDIO_SETTINGS",
	"VIBRATE",
];

/** Returns the permissions that Gradle merges in from the manifests of the installed packages. */
const getLibraryPermissions = () =>
	Object.keys(require("../../package-lock.json").packages)
		.map((directory) =>
			path.join(ROOT_DIRECTORY, directory, "android/src/main/AndroidManifest.xml"),
		)
		.filter((manifestPath) => existsSync(manifestPath))
		.flatMap((manifestPath) => [
			...readFileSync(manifestPath, "utf8").matchAll(
				/<uses-permission[^>]*android:name="([^"]+)"/g,
			),
		])
		.map(([, name]) => name);

describe("the app config after its plugins have run", () => {
	let config;

	beforeAll(() => {
		const cliArguments = [
			require.resolve("expo/bin/cli"),
			"config",
			"--type",
			"introspect",
			"--json",
		];
		const env = {
			...process.env,
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_PUBLIC_SENTRY_DSN: "https://public@sentry.invalid/1",
			SENTRY_ORG: "organization",
			SENTRY_PROJECT: "project",
		};
		config = JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: ROOT_DIRECTORY, env }));
	});

	test("Android gets only the listed permissions", () => {
		const entries = config._internal.modResults.android.manifest.manifest["uses-permission"];
		const names = new Set(getLibraryPermissions());
		for (const { $: attributes } of entries) {
			if (attributes["tools:node"] === "remove") names.delete(attributes["android:name"]);
			else names.add(attributes["android:name"]);
		}

		expect([...names].map((name) => name.replace("android.permission.", "")).sort()).toEqual(
			[...ANDROID_RUNTIME_PERMISSIONS, ...ANDROID_INSTALL_PERMISSIONS].sort(),
		);
	});

	test("Android has no backup and no service of its own", () => {
		const [application] = config._internal.modResults.android.manifest.manifest.application;

		expect(application.$["android:allowBackup"]).toBe("false");
		expect(application.service ?? []).toEqual([]);
	});

	test("iOS gets only the listed prompts, in the app's words, and no background mode", () => {
		const { NSLocalNetworkUsageDescription, ...infoPlist } =
			config._internal.modResults.ios.infoPlist;
		const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

		expect(promptKeys.sort()).toEqual(IOS_PROMPT_KEYS);
		expect(infoPlist).toMatchObject(config.locales.en.ios);
		expect(infoPlist.UIBackgroundModes).toBeUndefined();
		// expo-dev-launcher's build phase deletes a prompt with this text from a release build.
		expect(NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");
	});

	test.each(Object.keys(LANGUAGES))("every iOS prompt is translated into %s", (language) => {
		const prompts = config.locales[language].ios;

		expect(Object.keys(prompts).sort()).toEqual(IOS_PROMPT_KEYS);
		expect(Object.values(prompts)).toEqual(
			Object.values(LANGUAGES[language].translation.permissions),
		);
		// Expo writes InfoPlist.strings without escaping.
		expect(Object.values(prompts).join()).not.toMatch(/["\\]/);
	});

	test("the Sentry plugin runs when there is a DSN", () => {
		expect(Object.keys(config._internal.pluginHistory)).toContain("@sentry/react-native");
	});
});

test.each([".", "dev"])(
	"the images of the app config resolve from the project root %s",
	(directory) => {
		const projectRoot = path.join(ROOT_DIRECTORY, directory);
		const imagePaths = JSON.stringify(createAppConfig({ projectRoot })).match(/[^"]+\.png/g);

		expect(
			imagePaths.filter((imagePath) => !existsSync(path.join(projectRoot, imagePath))),
		).toEqual([]);
	},
);

describe("findBundleErrors", () => {
	const THREE_CORE = "/node_modules/three/build/three.core.js";

	test("accepts one copy of three and a package's own dev directory", () => {
		expect(findBundleErrors([THREE_CORE, "/node_modules/expo/dev/index.js", "/App.js"])).toEqual(
			[],
		);
	});

	test.each([
		[["/App.js"]],
		[["/node_modules/three/build/three.cjs"]],
		[[THREE_CORE, `/node_modules/other${THREE_CORE}`]],
		[[THREE_CORE, "/dev/urlParameters.js"]],
		[[THREE_CORE, "/test/fakes/speech.js"]],
	])("rejects %j", (sources) => {
		expect(findBundleErrors(sources)).toHaveLength(1);
	});
});
