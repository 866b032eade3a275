import { createRandom } from "../../simulation/random";
import { solveLayout } from "../../simulation/routines/solveLayout";
import { WHEEL_SIDES } from "../../simulation/scenario";
import { measureRates } from "./measureRates";
import { createOwnMarksAdapter, MEASURING_ERRORS } from "./ownMarks";
import { createRealCarAdapter, createRealSights, drawDeviations } from "./realCar";

const createMarksMethod = (errors, markType) => (lesson, deviations, random) =>
	createOwnMarksAdapter(lesson, deviations, { random, errors, markType });

/** What the learner drives by. Each returns the `adaptRoutine` for one car. */
const METHODS = {
	assumedCar: () => undefined,
	words: ({ layout }, deviations) => {
		const demo = solveLayout(layout);
		return createRealCarAdapter(demo, createRealSights(demo, deviations));
	},
	tape: createMarksMethod(MEASURING_ERRORS.tape, "sticker"),
	tapeWithoutStickers: createMarksMethod(MEASURING_ERRORS.tape, "nearestEdge"),
	tapeWithoutEdges: createMarksMethod(MEASURING_ERRORS.tape, "unmarked"),
	paces: createMarksMethod(MEASURING_ERRORS.paces, "sticker"),
};

/** For one `seed`, every method gets the same cars, deviations and streets. */
const measureCarPair = (scenario, adaptCar, seed, streetCount) => {
	const [deviationRandom, measuringRandom] = [~seed, seed + 2 ** 30].map(createRandom);
	return measureRates(scenario, {
		seed,
		carCount: WHEEL_SIDES.length,
		streetCount,
		createAdapter: (lesson) => adaptCar(lesson, drawDeviations(deviationRandom), measuringRandom),
	});
};

const averageRates = (samples) =>
	Object.fromEntries(
		Object.keys(samples[0]).map((name) => [
			name,
			samples.reduce((sum, rates) => sum + rates[name], 0) / samples.length,
		]),
	);

/**
 * Returns the result of measureRates for each of `methodNames`, over `pairCount` cars of each wheel side.
 * All methods run on one pair before the next, while its routines are still cached.
 */
export const measureRealCarRates = (
	scenario,
	{ seed, pairCount, streetCount, methodNames = Object.keys(METHODS) },
) => {
	const pairs = Array.from({ length: pairCount }, (_, pairIndex) =>
		methodNames.map((name) =>
			measureCarPair(scenario, METHODS[name], seed * pairCount + pairIndex, streetCount),
		),
	);
	return Object.fromEntries(
		methodNames.map((name, index) => [name, averageRates(pairs.map((rates) => rates[index]))]),
	);
};
