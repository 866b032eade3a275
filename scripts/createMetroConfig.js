const { getSentryExpoConfig } = require("@sentry/react-native/metro");

/** Returns the Metro configuration for `projectRoot`, the repository root or dev/. */
const createMetroConfig = (projectRoot) => {
	// Expo's defaults, plus the debug ID that links a crash stack to its source map.
	const config = getSentryExpoConfig(projectRoot, {
		includeWebReplay: false,
		injectReleaseForWeb: false,
		enableSourceContextInDevelopment: false,
	});
	const { resolveRequest } = config.resolver;
	// Fiber's native entry requires three.cjs, a second copy of three that calls process.emitWarning.
	config.resolver.resolveRequest = (context, moduleName, platform) =>
		resolveRequest(
			moduleName === "three" ? { ...context, isESMImport: true } : context,
			moduleName,
			platform,
		);
	return config;
};

module.exports = { createMetroConfig };
