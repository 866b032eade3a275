const { defineConfig } = require("@playwright/test");
const { getChromiumLaunchOptions } = require("./scripts/chromium");

const STATIC_PORT = 8099;
const staticUrl = `http://127.0.0.1:${STATIC_PORT}`;

// APP_URL points the tests at a running `npm run dev` instead of the export in dev/dist.
const appUrl = process.env.APP_URL;

const ACCEPTANCE_PATTERN = /acceptance check/;

const DISABLED_FEATURES = [
	// Chromium would start a renderer for its address bar in the window of each test.
	...["WebUIOmniboxPopup", "WebUIOmniboxAimPopup"],
	// The switch replaces Playwright's own, so these repeat its defaults.
	...["AimEnabled", "AvoidCorsURLLoaderRestartOnRedirect", "AvoidUnnecessaryBeforeUnloadCheckSync"],
	...["DestroyProfileOnBrowserClose", "HttpsFirstBalancedModeAutoEnable", "HttpsUpgrades"],
	...["LensOverlay", "MediaRouter", "NetworkTimeServiceQuerying", "OptimizationHints"],
	...["PaintHolding", "PreconnectToSearch", "ThirdPartyStoragePartitioning"],
];

const { executablePath, args } = getChromiumLaunchOptions();
const launchOptions = {
	executablePath,
	// Debian turns GPU rasterization on, which is slower than the CPU's with a software GPU.
	args: [...args, `--disable-features=${DISABLED_FEATURES}`, "--disable-gpu-rasterization"],
};

module.exports = defineConfig({
	testDir: "test/e2e",
	fullyParallel: true,
	workers: 3,
	timeout: 180_000,
	expect: { timeout: 30_000 },
	reporter: "list",
	projects: [
		// No acceptance check reads pixels, and software rendering dominates their time.
		{ name: "acceptance", grep: ACCEPTANCE_PATTERN, use: { deviceScaleFactor: 0.5 } },
		{ name: "sweeps", grepInvert: ACCEPTANCE_PATTERN },
	],
	use: {
		baseURL: appUrl ?? staticUrl,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-CA",
		launchOptions,
	},
	webServer: appUrl
		? undefined
		: { command: `sirv dev/dist --host 127.0.0.1 --port ${STATIC_PORT} --quiet`, url: staticUrl },
});
