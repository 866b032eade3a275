const which = require("which");

/** Returns Playwright launch options for the Chromium named by CHROMIUM_PATH or found on PATH. */
const getChromiumLaunchOptions = () => ({
	executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
	args: [
		"--enable-unsafe-swiftshader",
		"--use-fake-device-for-media-stream",
		"--disable-background-networking",
		"--disable-component-update",
		"--disable-sync",
	],
});

module.exports = { getChromiumLaunchOptions };
