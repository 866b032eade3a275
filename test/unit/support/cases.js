import * as fc from "fast-check";
import {
	createLesson,
	DEFAULT_SCENARIO,
	DEFAULT_SEAT,
	MANEUVERS,
	SPOT_SIZES,
} from "../../../simulation";
import { DEFAULT_CAR } from "../../../catalog/cars";

export const MANEUVER_IDS = MANEUVERS.map(({ id }) => id);

export const createCar = (lengthMm, widthMm) => ({
	id: `${lengthMm}x${widthMm}`,
	lengthMm,
	widthMm,
	wheelbaseMm: Math.round(0.6 * lengthMm),
});

/** The corners of the custom car range. */
export const CORNER_CARS = [3000, 6000].flatMap((lengthMm) =>
	[1500, 2200].map((widthMm) => createCar(lengthMm, widthMm)),
);

export const carArbitrary = fc
	.noBias(fc.tuple(fc.integer({ min: 3000, max: 6000 }), fc.integer({ min: 1500, max: 2200 })))
	.map(([lengthMm, widthMm]) => createCar(lengthMm, widthMm));

export const sampleCars = (carCount, seed) => fc.sample(carArbitrary, { numRuns: carCount, seed });

export const createScenario = (overrides) => ({ ...DEFAULT_SCENARIO, ...overrides });

/** Returns the lesson of the default car; both parameters override the defaults. */
export const createSampleLesson = (scenario, seat) =>
	createLesson(createScenario(scenario), DEFAULT_CAR, { ...DEFAULT_SEAT, ...seat });

/** Returns the scenario at each spot size. */
export const createSizedScenarios = (overrides) =>
	SPOT_SIZES.map((spotSize) => createScenario({ ...overrides, spotSize }));

export const getLessonLabel = ({ scenario, car, seat }) =>
	[scenario.maneuverId, scenario.spotSize, scenario.obstacle, car.id, ...Object.values(seat)].join(
		" ",
	);

export const PHOTO_SUBJECT = {
	maneuverId: "parallel-right-three",
	spotSize: "roomy",
	stepIndex: 0,
	textKey: "pullAlongside",
	cueHash: "hash",
	carHash: "car",
};
