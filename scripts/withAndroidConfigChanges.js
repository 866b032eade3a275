const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const ATTRIBUTE_NAME = "android:configChanges";

/** A config plugin that keeps the main activity alive through each of `configChanges`. */
module.exports = (config, configChanges) =>
	withAndroidManifest(config, (manifestConfig) => {
		const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
		const names = new Set([...attributes[ATTRIBUTE_NAME].split("|"), ...configChanges]);
		attributes[ATTRIBUTE_NAME] = [...names].join("|");
		return manifestConfig;
	});
