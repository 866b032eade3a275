import * as fc from "fast-check";
import { CAR_MODELS } from "../../catalog/carCatalog";
import { scoreRun } from "../../scripts/transfer/scoreRun";
import { simulateLearner } from "../../scripts/transfer/simulateLearner";
import { createLesson, MANEUVERS } from "../../simulation";
import { createRange } from "../../simulation/geometry/scalars";
import { createScenario } from "../unit/support/cases";
import { customSpotArbitrary, getAssessment } from "../unit/support/customSpots";

test.each(["street", "lot"])(
	"the simulated learner meets the roomy goal in easy %s spots",
	(siteType) => {
		const caseArbitrary = fc.record({
			maneuver: fc.constantFrom(
				...MANEUVERS.filter((maneuver) => maneuver.siteType === siteType && maneuver.hasApproach),
			),
			car: fc.constantFrom(
				...CAR_MODELS.filter(({ lengthMm }) => lengthMm >= 3600 && lengthMm <= 5100),
			),
			spot: customSpotArbitrary,
			marginMm: fc.integer({ min: 600, max: 1100 }),
			aisleMm: fc.integer({ min: 5500, max: 9000 }),
		});
		const scores = fc
			.sample(fc.noBias(caseArbitrary), { seed: 31, numRuns: 50 })
			.flatMap(({ maneuver, car, spot, marginMm, aisleMm }, caseIndex) => {
				const customSpot =
					siteType === "street"
						? { lengthMm: (maneuver.entry === "forward" ? 3 : 1) * car.lengthMm + 2.5 * marginMm }
						: {
								...spot,
								widthMm: car.widthMm + marginMm,
								depthMm: car.lengthMm + marginMm,
								aisleMm,
							};
				if (getAssessment(maneuver.id, customSpot, car).fit?.difficulty !== "easy") return [];
				const scenario = createScenario({ maneuverId: maneuver.id, customSpot });
				const { plan } = createLesson(scenario, car);
				return createRange(1, 15, 1).map((runIndex) =>
					scoreRun(simulateLearner({ scenario, car, seed: 100 * caseIndex + runIndex }), plan),
				);
			});
		const getRate = (name) => scores.filter((score) => score[name]).length / scores.length;

		expect(scores.length).toBeGreaterThanOrEqual(150);
		expect(getRate("passed")).toBeGreaterThanOrEqual(0.9);
		expect(getRate("collided")).toBeLessThanOrEqual(0.01);
	},
);
