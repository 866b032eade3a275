const { version } = require("./package.json");

module.exports = {
	name: "ParkMentor",
	slug: "parkmentor",
	scheme: "parkmentor",
	version,
	platforms: ["ios", "android", "web"],
	orientation: "default",
	userInterfaceStyle: "automatic",
	ios: { bundleIdentifier: "app.parkmentor", supportsTablet: true },
	android: { package: "app.parkmentor", allowBackup: false },
};
