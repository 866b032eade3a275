import { buildScenarioLayout, SITUATIONS } from "../../simulation";
import { getBoxClearanceM } from "../../simulation/geometry/boxes";
import { mirrorLayout } from "../../simulation/layout/mirrorLayout";
import { DEFAULT_CAR } from "../../catalog/cars";
import {
	CORNER_CARS,
	createCar,
	createSampleLesson,
	createScenario,
	createSizedScenarios,
	MANEUVER_IDS,
} from "./support/cases";

const getSpotLengthsM = (car) =>
	createSizedScenarios().map((scenario) =>
		Number(buildScenarioLayout(scenario, car).spot.lengthM.toFixed(2)),
	);

test("a left variant mirrors the steps of the right one", () => {
	expect(createSampleLesson({ maneuverId: "parallel-left-three" }).plan.steps[1]).toMatchObject({
		gaze: "shoulderL",
		wheelTarget: "fullLeft",
		signal: "left",
	});
});

test("a parallel spot is the car's length plus the margin of its size", () => {
	expect(getSpotLengthsM(createCar(4200, 1800))).toEqual([6, 5.4, 5.1, 4.9]);
});

test("a parallel spot is at least the car's diagonal plus 0.2 m", () => {
	expect(getSpotLengthsM(createCar(3000, 2200))).toEqual([4.8, 4.2, 3.92, 3.92]);
});

test.each([null, 1, 2, 3])(
	"with the seed %s, the gap along the curb is the spot's length",
	(seed) => {
		const { obstacles, spot } = buildScenarioLayout(createScenario({ seed }), DEFAULT_CAR);
		const [front, rear] = ["frontCar", "rearCar"].map((role) =>
			obstacles.find((obstacle) => obstacle.role === role),
		);
		expect(front.x - rear.x - (front.lengthM + rear.lengthM) / 2).toBeCloseTo(spot.lengthM, 9);
		expect(spot.lengthM).toBeCloseTo(DEFAULT_CAR.lengthMm / 1000 + 1.8, 9);
	},
);

test.each(MANEUVER_IDS)("a seed gives %s its own neighbors, the same every time", (maneuverId) => {
	const [first, repeated, other] = [5, 5, 6].map(
		(seed) => buildScenarioLayout(createScenario({ maneuverId, seed }), DEFAULT_CAR).obstacles,
	);
	expect(repeated).toEqual(first);
	expect(other.map(({ lengthM }) => lengthM)).not.toEqual(first.map(({ lengthM }) => lengthM));
});

test("a left layout is the mirror image of the right one", () => {
	const [right, left] = ["angled-right", "angled-left"].map((maneuverId) =>
		buildScenarioLayout(createScenario({ maneuverId, obstacle: "post" }), DEFAULT_CAR),
	);
	expect(left.spot.y).toBe(-right.spot.y);
	expect(mirrorLayout(left)).toEqual({
		...right,
		scenario: left.scenario,
		maneuver: left.maneuver,
	});
});

test.each(SITUATIONS)("no two obstacles overlap in the situation %s", (obstacle) => {
	const clearancesM = MANEUVER_IDS.flatMap((maneuverId) =>
		createSizedScenarios({ maneuverId, obstacle }),
	)
		.flatMap((scenario) => CORNER_CARS.map((car) => buildScenarioLayout(scenario, car).obstacles))
		.flatMap((boxes) =>
			boxes.flatMap((box, index) =>
				boxes.slice(index + 1).map((other) => getBoxClearanceM(box, other)),
			),
		);
	expect(Math.min(...clearancesM)).toBeGreaterThan(0.02);
});
