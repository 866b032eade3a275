import { measureRealCarRates } from "../../scripts/transfer/measureRealCarRates";
import { createScenario } from "../unit/support/cases";

const SAMPLE = { seed: 7, pairCount: 15, streetCount: 6, methodNames: ["words", "tape"] };

test.each(["parallel-right-three", "perpendicular-right-reverse"])(
	"in cars unlike the assumed one, found points meet the goal of %s in a medium spot and beat the taught words",
	(maneuverId) => {
		const { words, tape } = measureRealCarRates(
			createScenario({ maneuverId, spotSize: "medium" }),
			SAMPLE,
		);

		expect(tape.passed).toBeGreaterThanOrEqual(0.75);
		expect(tape.collided).toBeLessThanOrEqual(0.01);
		expect(tape.passed - words.passed).toBeGreaterThan(0.05);
	},
);
