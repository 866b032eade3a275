const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each directory may import only the directories after it. */
const PRODUCT_DIRECTORIES = [
	"navigation",
	"screens",
	"components",
	"scene",
	"hooks",
	"context",
	"store",
	"captions",
	"catalog",
	"utils",
	"theme",
	"locales",
	"simulation",
];
const SIMULATION_DIRECTORIES = [
	"attempt",
	"scoring",
	"coach",
	"traffic",
	"gapDrill",
	"spotFit",
	"planner",
	"routines",
	"referencePoints",
	"aids",
	"physics",
	"layout",
	"roadTests",
	"rules",
	"safety",
	"body",
	"geometry",
];
const TOOLING_DIRECTORIES = ["dev", "test", "scripts"];

const DEVICE_LIBRARIES = [
	"expo-*",
	"!expo-font",
	"!expo-gl",
	"!expo-status-bar",
	"@sentry/*",
	"@react-native-async-storage/*",
];

/** Returns the zones in which each of `names` in `parentDirectory` imports only the later ones. */
const createOrderZones = (parentDirectory, names) => {
	const paths = names.map((name) => `${parentDirectory}/${name}`);
	return paths.slice(1).map((target, index) => ({
		target,
		from: paths.slice(0, index + 1),
		message: `Imports follow the order ${names.join(" → ")}.`,
	}));
};

const importZones = [
	...createOrderZones(".", ["index.js", "App.js", ...PRODUCT_DIRECTORIES]),
	...createOrderZones("simulation", SIMULATION_DIRECTORIES),
	{ target: ["index.js", "App.js", "services", ...PRODUCT_DIRECTORIES], from: TOOLING_DIRECTORIES },
	{ target: ["App.js", ...PRODUCT_DIRECTORIES], from: "services" },
	{ target: "services", from: PRODUCT_DIRECTORIES.slice(0, PRODUCT_DIRECTORIES.indexOf("utils")) },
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
