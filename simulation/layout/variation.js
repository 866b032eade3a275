// A variation says how a site differs from the typical one. Both kinds have the same methods.
import { toRadians } from "../geometry/angles";
import { createRandom } from "../random";
import { getBodyStyle } from "../vehicle";

const NEIGHBOR_LENGTHS_MM = { min: 3600, max: 5100 };
const PAINT_COUNT = 1000;

let neighborModels = null;

/** The catalog loads on first use, because Home builds layouts too. */
const getNeighborModels = () => {
	neighborModels ??= require("../../assets/data/carModels.json")
		.flatMap(([, , generations]) => generations)
		.filter(
			([, , lengthMm]) =>
				lengthMm >= NEIGHBOR_LENGTHS_MM.min && lengthMm <= NEIGHBOR_LENGTHS_MM.max,
		);
	return neighborModels;
};

export const TYPICAL_VARIATION = {
	getNeighborBody: () => ({}),
	getCurbDistanceM: () => 0.2,
	getBayOffsetM: () => 0,
	getBayEndGapM: () => 0.35,
	isReversed: (rowIndex) => rowIndex === 1,
	getStartOffset: () => ({ x: 0, y: 0, headingRad: 0 }),
};

export const createSeededVariation = (seed) => {
	const random = createRandom(seed);
	return {
		getNeighborBody: () => {
			const [, , lengthMm, widthMm, wheelbaseMm, bodyType] = random.getItem(getNeighborModels());
			return {
				lengthM: lengthMm / 1000,
				widthM: widthMm / 1000,
				wheelbaseM: wheelbaseMm / 1000,
				bodyStyle: getBodyStyle(bodyType),
				paintIndex: Math.floor(random.getNumber(0, PAINT_COUNT)),
			};
		},
		getCurbDistanceM: () => random.getNumber(0.05, 0.3),
		getBayOffsetM: () => random.getError(0.15),
		getBayEndGapM: () => random.getNumber(0.15, 0.55),
		isReversed: () => random.getFraction() < 0.5,
		getStartOffset: () => ({
			x: random.getError(1),
			y: random.getError(0.08),
			headingRad: random.getError(toRadians(0.6)),
		}),
	};
};
