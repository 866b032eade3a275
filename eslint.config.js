const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** A directory may import its own layer and the layers after it. */
const LAYERS = [
	["dev", "test", "scripts"],
	["navigation"],
	["screens"],
	["components", "hooks", "scene"],
	["store", "context"],
	["captions", "catalog"],
	["simulation", "theme", "utils", "locales"],
];
const PRODUCT_DIRECTORIES = LAYERS.slice(1).flat();

const DEVICE_LIBRARIES = [
	"expo-*",
	"!expo-font",
	"!expo-gl",
	"!expo-status-bar",
	"@sentry/*",
	"@react-native-async-storage/*",
];

const importZones = [
	...LAYERS.slice(1).map((layer, index) => ({
		target: layer,
		from: [...LAYERS.slice(0, index + 1).flat(), "services"],
	})),
	{ target: "services", from: LAYERS.slice(0, -1).flat() },
	{ target: ["App.js", "index.js"], from: LAYERS[0] },
	{ target: "simulation", from: ["theme", "utils", "locales"] },
];

const HERMES_RESTRICTIONS = [{ property: "toSorted", message: "Hermes lacks toSorted." }];

module.exports = defineConfig([
	{ ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/", "coverage/"] },
	expoConfig,
	{
		rules: {
			"import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
			"no-restricted-properties": ["error", ...HERMES_RESTRICTIONS],
		},
	},
	{
		files: ["App.js", ...PRODUCT_DIRECTORIES.map((directory) => `${directory}/**`)],
		rules: {
			"no-restricted-globals": ["error", "__DEV__"],
			"no-restricted-imports": [
				"error",
				{ patterns: [{ group: DEVICE_LIBRARIES, message: "Use a service from context." }] },
			],
		},
	},
	{
		files: ["scene/**"],
		rules: {
			"no-restricted-globals": [
				"error",
				"__DEV__",
				"document",
				"window",
				"Image",
				"OffscreenCanvas",
			],
		},
	},
	{
		files: ["simulation/**"],
		rules: {
			"no-restricted-globals": ["error", "__DEV__", "Date", "performance", "setTimeout"],
			"no-restricted-imports": [
				"error",
				{ patterns: [{ regex: "^[^.]", message: "simulation/ imports only itself and data." }] },
			],
			"no-restricted-properties": [
				"error",
				...HERMES_RESTRICTIONS,
				{ object: "Math", property: "random", message: "The simulation is deterministic." },
			],
		},
	},
	{
		files: ["**/*.config.js", "scripts/**", "test/**"],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
]);
