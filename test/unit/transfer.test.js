import { measureRates } from "../../scripts/transfer/measureRates";
import { createScenario } from "./support/cases";

test("an imprecise learner passes the first lesson on at least 90% of 200 streets", () => {
	const rates = measureRates(createScenario(), { seed: 2027, carCount: 20, streetCount: 10 });

	expect(rates.passed).toBeGreaterThanOrEqual(0.9);
	expect(rates.collided).toBeLessThanOrEqual(0.01);
});
