import { createLesson } from "../../simulation";
import { createCar, createScenario, sampleCars } from "./support/cases";

/** About a thousand times the difference between two engines' trigonometric functions. */
const ROUNDING_FACTOR = 1 + 1e-13;

const createCars = (lengthsMm, widthMm) =>
	lengthsMm.map((lengthMm) => createCar(lengthMm, widthMm));

test.each([
	[
		"cues with equal errors",
		{ maneuverId: "forwardParallel-right" },
		createCars([4800, 4900, 5900], 1800),
	],
	[
		"a target on the limit of a fix",
		{ maneuverId: "parallel-right-two", obstacle: "highCurb" },
		sampleCars(20, 3),
	],
	[
		"an angle on its tolerance",
		{ maneuverId: "pullOut-left", spotSize: "tight" },
		createCars([3621, 3631, 3641, 3651], 1852),
	],
])("rounding does not change a plan with %s", (_, overrides, cars) => {
	const listCues = (car) =>
		createLesson(createScenario(overrides), car).plan.steps.map(({ textKey, cue }) => [
			textKey,
			cue.cueType,
			cue.partId,
			cue.offsetM,
		]);

	for (const car of cars) {
		expect(listCues({ ...car, wheelbaseMm: ROUNDING_FACTOR * car.wheelbaseMm })).toEqual(
			listCues(car),
		);
	}
});
