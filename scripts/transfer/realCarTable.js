// Prints the rows of `npm run bench -- --only realCar` for the seed in the first argument.
import { DEFAULT_SCENARIO, MANEUVERS, SPOT_SIZES } from "../../simulation";
import { measureRealCarRates } from "./measureRealCarRates";

const SAMPLE_SIZE = { pairCount: 50, streetCount: 6 };

/** In percent: passed / parked / collided. */
const formatRates = ({ passed, parked, collided }) =>
	[passed, parked, collided].map((rate) => (100 * rate).toFixed(1)).join(" / ");

// With both wheel sides in the sample, a left-side variant is the mirror image of the right-side one.
const rows = MANEUVERS.filter(({ side }) => side === "right").flatMap(({ id: maneuverId }, index) =>
	SPOT_SIZES.map((spotSize) => {
		const methods = measureRealCarRates(
			{ ...DEFAULT_SCENARIO, maneuverId, spotSize },
			{ ...SAMPLE_SIZE, seed: Number(process.argv[2]) + index },
		);
		const cells = Object.entries(methods).map(([name, rates]) => [name, formatRates(rates)]);
		return [`${maneuverId} ${spotSize}`, Object.fromEntries(cells)];
	}),
);
console.log(JSON.stringify(Object.fromEntries(rows)));
