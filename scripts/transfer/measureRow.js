import { DEFAULT_SCENARIO, SPOT_SIZES } from "../../simulation";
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

/** Returns a row for each of `maneuvers` at each spot size. Each maneuver gets other cars and streets. */
export const measureSizeRows = (maneuvers, { seed, ...options }) =>
	Object.fromEntries(
		maneuvers.flatMap(({ id }, index) =>
			SPOT_SIZES.map((spotSize) => [
				`${id} ${spotSize}`,
				measureRow(
					{ ...DEFAULT_SCENARIO, maneuverId: id, spotSize },
					{ ...options, seed: seed + index },
				),
			]),
		),
	);
