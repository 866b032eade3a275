// Prints the rows of `npm run bench -- --only transfer` for the seed in the first argument.
import { DEFAULT_SCENARIO, MANEUVERS, SPOT_SIZES } from "../../simulation";
import { measureRates } from "./measureRates";

const SAMPLE_SIZE = { carCount: 100, streetCount: 10 };

const formatPercent = (fraction) => `${(100 * fraction).toFixed(1)}%`;

const measureRow = (maneuverId, spotSize, seed) => {
	const rates = measureRates(
		{ ...DEFAULT_SCENARIO, maneuverId, spotSize },
		{ ...SAMPLE_SIZE, seed },
	);
	return Object.fromEntries(
		Object.entries(rates).map(([name, rate]) => [name, formatPercent(rate)]),
	);
};

const rows = MANEUVERS.flatMap(({ id }, index) =>
	SPOT_SIZES.map((spotSize) => [
		`${id} ${spotSize}`,
		measureRow(id, spotSize, Number(process.argv[2]) + index),
	]),
);
console.log(JSON.stringify(Object.fromEntries(rows)));
