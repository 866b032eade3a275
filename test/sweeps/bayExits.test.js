import { CAR_MODELS } from "../../catalog/carCatalog";
import { DEFAULT_CAR } from "../../catalog/cars";
import { measureRates } from "../../scripts/transfer/measureRates";
import { createLesson, getManeuver, MANEUVERS, SITUATIONS } from "../../simulation";
import { createRandom } from "../../simulation/random";
import { CORNER_CARS, createScenario, createSizedScenarios } from "../unit/support/cases";
import { drivePlan } from "../unit/support/driving";

const random = createRandom(17);
const EXIT_IDS = MANEUVERS.filter(({ parkingEntry }) => parkingEntry).map(({ id }) => id);
const ENTRY_IDS = MANEUVERS.filter(({ goalRegion }) => goalRegion === "bay").map(({ id }) => id);
const CARS = [
	DEFAULT_CAR,
	...CORNER_CARS,
	...Array.from({ length: 3 }, () => random.getItem(CAR_MODELS)),
];
const SIDE_TYPES = ["car", "wall", "pillar", "none"];
const GARAGE_BAY = { widthMm: 2300, depthMm: 5000, aisleMm: 5500, isGarage: true };
const CUSTOM_SPOTS = [
	{ ...GARAGE_BAY, leftSide: "wall", rightSide: "pillar" },
	{ ...GARAGE_BAY, leftSide: "pillar", rightSide: "wall" },
	// Only the entry driven backward gets out of these aisles.
	{ widthMm: 2647, aisleMm: 3221, leftSide: "pillar" },
	{ widthMm: 2538, aisleMm: 3628 },
	...Array.from({ length: 8 }, () => ({
		widthMm: Math.round(random.getNumber(2000, 3000)),
		aisleMm: Math.round(random.getNumber(3500, 6500)),
		leftSide: random.getItem(SIDE_TYPES),
		rightSide: random.getItem(SIDE_TYPES),
		isGarage: random.getItem([true, false]),
	})),
];

describe.each(EXIT_IDS)("%s", (maneuverId) => {
	test("a car has at most three turning points over all sizes and situations, and no judged distance", () => {
		const scenarios = SITUATIONS.flatMap((obstacle) =>
			createSizedScenarios({ maneuverId, obstacle }),
		);
		for (const car of CARS) {
			const steps = scenarios.flatMap((scenario) => createLesson(scenario, car).plan.steps);
			const turnCues = steps
				.filter(({ ruleId }) => ruleId === "findTurn")
				.map(({ cue }) => [cue.partId, cue.offsetM, cue.featureId].join());

			expect(turnCues).toHaveLength(scenarios.length);
			expect(new Set(turnCues).size).toBeLessThanOrEqual(3);
			expect(steps.filter(({ cue }) => cue.cueType === "distance")).toEqual([]);
		}
	});

	test.each([
		["roomy", "passed", 0.9, 0.01],
		["veryTight", "parked", 0.8, 0.03],
	])("an imprecise learner leaves a %s bay", (spotSize, rateName, minRate, maxCollisionRate) => {
		const rates = measureRates(createScenario({ maneuverId, spotSize }), {
			seed: 41,
			carCount: 15,
			streetCount: 10,
		});

		expect(rates[rateName]).toBeGreaterThanOrEqual(minRate);
		expect(rates.collided).toBeLessThanOrEqual(maxCollisionRate);
	});
});

test.each(ENTRY_IDS)("a measured bay that %s enters is left again by its exit", (maneuverId) => {
	const createSpotLesson = (id, customSpot) =>
		createLesson(createScenario({ maneuverId: id, customSpot }), DEFAULT_CAR);
	const entries = CUSTOM_SPOTS.map((spot) => createSpotLesson(maneuverId, spot)).filter(
		({ plan }) => plan,
	);
	const unleftSpots = entries.flatMap(({ scenario: { customSpot }, layout }) => {
		const exit = createSpotLesson(getManeuver(maneuverId).exitManeuverId, customSpot);
		expect(exit.layout).toMatchObject({
			obstacles: layout.obstacles,
			startPose: layout.targetPose,
		});
		return exit.plan && drivePlan(exit).passed ? [] : [customSpot];
	});

	expect(entries.length).toBeGreaterThan(2);
	expect(unleftSpots).toEqual([]);
});
