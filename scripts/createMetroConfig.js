const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro configuration for `projectRoot`, the repository root or dev/. */
const createMetroConfig = (projectRoot) => {
	const config = getDefaultConfig(projectRoot);
	// Fiber's native entry requires three.cjs, a second copy of three that calls process.emitWarning.
	config.resolver.resolveRequest = (context, moduleName, platform) =>
		context.resolveRequest(
			moduleName === "three" ? { ...context, isESMImport: true } : context,
			moduleName,
			platform,
		);
	return config;
};

module.exports = { createMetroConfig };
