const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["immer", "react-redux", "@reduxjs/toolkit", "three"];

const transformIgnorePatterns = [
	...expoPreset.transformIgnorePatterns.map((pattern) =>
		pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
	),
	// React's renderer is published as plain CommonJS.
	"/node_modules/react-native/Libraries/Renderer/implementations/",
];

/** React Native and Expo rely on their Babel preset, as the app does. */
const BABEL_PACKAGE_PREFIXES = ["react-native/", "@react-native/", "expo", "@expo", "jest-expo/"];

// Other packages need only their modules and JSX converted, which SWC does far faster than Babel.
const packageTransform = {
	[`/node_modules/(?!${BABEL_PACKAGE_PREFIXES.join("|")}).*\\.js$`]: [
		"@swc/jest",
		{
			swcrc: false,
			inputSourceMap: false,
			jsc: {
				parser: { syntax: "ecmascript", jsx: true },
				transform: { react: { runtime: "automatic" } },
			},
		},
	],
};

// A global lookup passes through the sandbox's interceptor, which dominates numeric code and React.
// A module cannot declare a class or constant with one of these names, which rules out Symbol.
const sandboxInjectedGlobals = [
	...["Math", "Object", "Array", "Number", "String", "Boolean", "Infinity"],
	...["Map", "Set", "JSON", "Error", "Float32Array", "Float64Array"],
];

const createNodeProject = (directory) => ({
	displayName: directory,
	testEnvironment: "node",
	sandboxInjectedGlobals,
	transform: {
		...packageTransform,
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
	sandboxInjectedGlobals,
	setupFiles: ["react-native-gesture-handler/jestSetup", "./test/limitStackTraces.js"],
	transform: {
		...packageTransform,
		// With the engine named, Babel leaves the syntax that a phone's bundle also keeps.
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
