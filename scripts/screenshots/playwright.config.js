const path = require("node:path");
const testConfig = require("../../playwright.config");

module.exports = {
	...testConfig,
	testDir: ".",
	testMatch: "captureScreenshots.js",
	use: { ...testConfig.use, viewport: { width: 412, height: 892 }, deviceScaleFactor: 2 },
	webServer: testConfig.webServer && {
		...testConfig.webServer,
		cwd: path.join(__dirname, "../.."),
	},
};
