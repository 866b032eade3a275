import { CAR_MODELS } from "../../catalog/carCatalog";
import { createLesson, DEFAULT_SEAT, WHEEL_SIDES } from "../../simulation";
import { createRandom } from "../../simulation/random";
import { scoreRun } from "./scoreRun";
import { simulateLearner } from "./simulateLearner";

export const LEARNER_CARS = CAR_MODELS.filter(
	({ lengthMm }) => lengthMm >= 3600 && lengthMm <= 5100,
);

/**
 * Returns the fraction of runs of `scenario` that `passed`, `parked`, `collided` and `touchedCurb`, for
 * `carCount` catalog cars with the wheel on each of `wheelSides` in turn, on `streetCount` streets each.
 * The optional `createAdapter(lesson)` returns each car's `adaptRoutine` for simulateLearner.
 */
export const measureRates = (
	scenario,
	{ seed, carCount, streetCount, wheelSides = WHEEL_SIDES, createAdapter, ...traits },
) => {
	const random = createRandom(seed);
	const scores = Array.from({ length: carCount }).flatMap((_, carIndex) => {
		const car = random.getItem(LEARNER_CARS);
		const seat = { ...DEFAULT_SEAT, wheelSide: wheelSides[carIndex % wheelSides.length] };
		const lesson = createLesson(scenario, car, seat);
		const learner = { ...traits, scenario, car, seat, adaptRoutine: createAdapter?.(lesson) };
		return Array.from({ length: streetCount }, () =>
			scoreRun(
				simulateLearner({ ...learner, seed: Math.floor(random.getNumber(0, 2 ** 32)) }),
				lesson.plan,
			),
		);
	});
	return Object.fromEntries(
		Object.keys(scores[0]).map((name) => [
			name,
			scores.filter((score) => score[name]).length / scores.length,
		]),
	);
};
