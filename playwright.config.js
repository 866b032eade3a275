const { defineConfig } = require("@playwright/test");
const { getChromiumLaunchOptions } = require("./scripts/chromium");

const STATIC_PORT = 8099;
const staticUrl = `http://127.0.0.1:${STATIC_PORT}`;

// APP_URL points the tests at a running `npm run dev` instead of the export in dev/dist.
const appUrl = process.env.APP_URL;

const ACCEPTANCE_PATTERN = /acceptance check/;

module.exports = defineConfig({
	testDir: "test/e2e",
	fullyParallel: true,
	workers: 3,
	timeout: 180_000,
	expect: { timeout: 30_000 },
	reporter: "list",
	projects: [
		{ name: "acceptance", grep: ACCEPTANCE_PATTERN },
		{ name: "sweeps", grepInvert: ACCEPTANCE_PATTERN },
	],
	use: {
		baseURL: appUrl ?? staticUrl,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-CA",
		launchOptions: getChromiumLaunchOptions(),
	},
	webServer: appUrl
		? undefined
		: { command: `sirv dev/dist --host 127.0.0.1 --port ${STATIC_PORT} --quiet`, url: staticUrl },
});
