const FIX_INTERVAL_MS = 1000;
const LATITUDE_DEG_PER_METER = 9e-6;

/**
 * Motion sensors that drive north. `speedList` is "unknown", or speeds in km/h separated by commas:
 * one for each second, with the last one held.
 */
export const createSimulatedMotionSensors = (speedList) => {
	const speedsKmh = speedList.split(",").map(Number);
	let latitudeDeg = 0;

	const createFix = () => {
		const speedMps = (speedsKmh.length > 1 ? speedsKmh.shift() : speedsKmh[0]) / 3.6;
		latitudeDeg += speedMps * (FIX_INTERVAL_MS / 1000) * LATITUDE_DEG_PER_METER;
		return { timeMs: Date.now(), latitudeDeg, longitudeDeg: 0, accuracyM: 5, speedMps };
	};

	return {
		requestPermission: async () => {},
		watchAcceleration: async () => null,
		watchFixes: async (onFix) => {
			if (speedList === "unknown") return null;
			onFix(createFix());
			const intervalId = setInterval(() => onFix(createFix()), FIX_INTERVAL_MS);
			return { remove: () => clearInterval(intervalId) };
		},
	};
};
