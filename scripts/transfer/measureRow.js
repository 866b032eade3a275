import { measureRates } from "./measureRates";

const SAMPLE_SIZE = { carCount: 100, streetCount: 10 };

/** Returns the rates of `scenario` as percentages. `options` are those of measureRates. */
export const measureRow = (scenario, options) =>
	Object.fromEntries(
		Object.entries(measureRates(scenario, { ...SAMPLE_SIZE, ...options })).map(([name, rate]) => [
			name,
			`${(100 * rate).toFixed(1)}%`,
		]),
	);
