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
	// Babel's module transform, which is React Native's default, assigns each export. Expo's defines a
	// getter for it, which adds bytecode and a call to every use of an import.
	config.transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: false, inlineRequires: false },
	});
	// On two cores, Metro would otherwise use one.
	config.maxWorkers = Math.max(2, config.maxWorkers);
	return config;
};

module.exports = { createMetroConfig };
