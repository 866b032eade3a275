import * as fc from "fast-check";
import { createLesson, CUSTOM_SPOT_LIMITS, findSmallestSpot, SITUATIONS } from "../../simulation";
import { DEFAULT_CAR } from "../../catalog/cars";
import { carArbitrary, createScenario, MANEUVER_IDS } from "./support/cases";
import { drivePlan } from "./support/driving";

const createSizeArbitrary = ({ min, max }) => fc.noBias(fc.integer({ min, max }));

const customSpotArbitrary = fc.record({
	lengthMm: fc.oneof(
		createSizeArbitrary(CUSTOM_SPOT_LIMITS.lengthMm),
		createSizeArbitrary({ min: 3000, max: 7500 }),
	),
	widthMm: createSizeArbitrary(CUSTOM_SPOT_LIMITS.widthMm),
	aisleMm: createSizeArbitrary(CUSTOM_SPOT_LIMITS.aisleMm),
});

const scenarioArbitrary = fc
	.record({
		maneuverId: fc.constantFrom(...MANEUVER_IDS),
		obstacle: fc.constantFrom(...SITUATIONS),
		customSpot: customSpotArbitrary,
	})
	.map(createScenario);

test("a custom spot has a plan that passes, or a refusal whose smallest size has one", () => {
	fc.assert(
		fc.property(scenarioArbitrary, carArbitrary, (scenario, car) => {
			const enteredLesson = createLesson(scenario, car);
			const lesson = enteredLesson.plan
				? enteredLesson
				: createLesson({ ...scenario, customSpot: findSmallestSpot(scenario, car) }, car);
			expect(drivePlan(lesson)).toMatchObject({ passed: true, contacts: [] });
		}),
		{ seed: 7, numRuns: 400, endOnFailure: true },
	);
});

test.each(["parallel-right-three", "parallel-left-two", "pullOut-right", "forwardParallel-right"])(
	"%s refuses a gap 5 cm below its smallest one and accepts every longer one",
	(maneuverId) => {
		const scenario = createScenario({ maneuverId });
		const { lengthMm } = findSmallestSpot(scenario, DEFAULT_CAR);
		const isAccepted = (extraMm) =>
			Boolean(
				createLesson({ ...scenario, customSpot: { lengthMm: lengthMm + extraMm } }, DEFAULT_CAR)
					.plan,
			);

		expect(isAccepted(-50)).toBe(false);
		expect(
			[0, 10, 50, 100, 200, 400, 800, 1600, 3200, 9000].filter((extraMm) => !isAccepted(extraMm)),
		).toEqual([]);
	},
);
