const FIX_INTERVAL_MS = 1000;
const LATITUDE_DEG_PER_METER = 9e-6;

/**
 * Motion sensors that drive north. `speedList` is "unknown", or speeds in km/h separated by commas:
 * one for each second, with the last one held. "lost" is a second without a fix.
 */
export const createSimulatedMotionSensors = (speedList) => {
	const speedsKmh = speedList.split(",").map(Number);
	let latitudeDeg = 0;

	const emitFix = (onFix) => {
		const speedMps = (speedsKmh.length > 1 ? speedsKmh.shift() : speedsKmh[0]) / 3.6;
		if (Number.isNaN(speedMps)) return;
		latitudeDeg += speedMps * (FIX_INTERVAL_MS / 1000) * LATITUDE_DEG_PER_METER;
		onFix({ timeMs: Date.now(), latitudeDeg, longitudeDeg: 0, accuracyM: 5, speedMps });
	};

	return {
		requestPermission: async () => {},
		watchAcceleration: async () => null,
		watchFixes: async (onFix) => {
			if (speedList === "unknown") return null;
			emitFix(onFix);
			const intervalId = setInterval(() => emitFix(onFix), FIX_INTERVAL_MS);
			return { remove: () => clearInterval(intervalId) };
		},
	};
};
