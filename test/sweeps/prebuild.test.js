import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

let projectDirectory;

const runCli = (modulePath, ...cliArguments) =>
	execFileSync(process.execPath, [require.resolve(modulePath), ...cliArguments], {
		cwd: projectDirectory,
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		stdio: "pipe",
	});

const readProjectFile = (filePath) =>
	fs.readFileSync(path.join(projectDirectory, filePath), "utf8");

// A temporary project leaves a developer's own ios/ and android/ untouched.
beforeAll(() => {
	projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "parkmentor-prebuild-"));
	const getPaths = (name) =>
		[ROOT_DIRECTORY, projectDirectory].map((root) => path.join(root, name));
	const [configPath, projectConfigPath] = getPaths("app.config.js");
	fs.writeFileSync(projectConfigPath, `module.exports = require(${JSON.stringify(configPath)});`);
	fs.copyFileSync(...getPaths("package.json"));
	fs.symlinkSync(...getPaths("node_modules"), "junction");
	runCli("expo/bin/cli", "prebuild", "--no-install");
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test("the iOS project starts React Native from a scene delegate", () => {
	const appDelegate = readProjectFile("ios/ParkMentor/AppDelegate.swift");

	expect(readProjectFile("ios/ParkMentor/Info.plist")).toMatch(
		/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
	);
	expect(appDelegate).toMatch(/class AppDelegate:.*ExpoReactNativeFactoryProvider/);
	expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
});

test("an iOS backup includes AsyncStorage", () => {
	expect(readProjectFile("ios/ParkMentor/Info.plist")).toMatch(
		/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
	);
});

test("the Android activity survives changes of text, display, language and orientation", () => {
	const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");
	const [, configChanges] = manifest.match(/"\.MainActivity"[^>]*configChanges="([^"]+)"/);

	expect(configChanges.split("|")).toEqual(
		expect.arrayContaining([
			"fontScale",
			"fontWeightAdjustment",
			"density",
			"locale",
			"orientation",
			"uiMode",
		]),
	);
});

test("Android builds expo-camera from source, without ML Kit", () => {
	const { configuration } = JSON.parse(
		runCli("expo/bin/autolinking", "resolve", "--platform", "android", "--json"),
	);

	expect(configuration.buildFromSource).toEqual(["expo-camera"]);
	expect(readProjectFile("android/gradle.properties")).toContain(
		"expo.camera.barcode-scanner-enabled=false",
	);
});
