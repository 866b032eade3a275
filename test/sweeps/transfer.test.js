import { measureRates } from "../../scripts/transfer/measureRates";
import { createScenario } from "../unit/support/cases";

const SAMPLE = { seed: 11, carCount: 30, streetCount: 10 };

test("an imprecise learner passes the first lesson on at least 90% of 200 streets", () => {
	const rates = measureRates(createScenario(), { seed: 2027, carCount: 20, streetCount: 10 });

	expect(rates.passed).toBeGreaterThanOrEqual(0.9);
	expect(rates.collided).toBeLessThanOrEqual(0.01);
});

describe.each(["parallel-right-three", "parallel-right-two", "pullOut-right"])(
	"%s",
	(maneuverId) => {
		test.each([
			["roomy", "passed", 0.9, 0.01],
			["medium", "passed", 0.75, 0.01],
			["veryTight", "parked", 0.8, 0.03],
		])(
			"in a %s spot, the rate %s is at least %s",
			(spotSize, rateName, minRate, maxCollisionRate) => {
				const rates = measureRates(createScenario({ maneuverId, spotSize }), SAMPLE);

				expect(rates[rateName]).toBeGreaterThanOrEqual(minRate);
				expect(rates.collided).toBeLessThanOrEqual(maxCollisionRate);
			},
		);

		test("a learner who avoidsUnlitGaps collides in at most 1% of medium spots", () => {
			const scenario = createScenario({ maneuverId, spotSize: "medium" });

			expect(
				measureRates(scenario, { ...SAMPLE, avoidsUnlitGaps: true }).collided,
			).toBeLessThanOrEqual(0.01);
		});
	},
);
