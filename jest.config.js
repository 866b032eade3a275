const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["immer", "react-redux", "@reduxjs/toolkit", "three"];

const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
	pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
);

const createNodeProject = (directory) => ({
	displayName: directory,
	testEnvironment: "node",
	// A global lookup passes through the sandbox's interceptor, which dominates numeric code.
	sandboxInjectedGlobals: ["Math", "Object", "Array", "Number", "Infinity"],
	transform: {
		"\\.js$": [
			"babel-jest",
			{ configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
		],
	},
	transformIgnorePatterns,
	testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
});

const createNativeProject = (platform, testMatch) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	resolver: "react-native-worklets/jest/resolver.js",
	moduleNameMapper: { "^@react-three/fiber$": "@react-three/fiber/native" },
	setupFiles: ["react-native-gesture-handler/jestSetup"],
	// With the engine named, Babel leaves the syntax that a phone's bundle also keeps.
	transform: {
		"\\.[jt]sx?$": [
			"babel-jest",
			{ caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } },
		],
	},
	transformIgnorePatterns,
	testMatch,
});

module.exports = {
	maxWorkers: 2,
	testSequencer: "./test/sequencer.js",
	// On a cold cache, the first test of a native project also transforms React Native.
	testTimeout: 180_000,
	projects: [
		createNodeProject("unit"),
		createNodeProject("sweeps"),
		createNativeProject("ios", ["<rootDir>/test/{screens,services}/**/*.test.js"]),
		createNativeProject("android", [
			"<rootDir>/test/screens/everyScreen.test.js",
			"<rootDir>/test/services/productionEntry.test.js",
		]),
	],
};
