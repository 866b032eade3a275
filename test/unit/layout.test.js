import { buildScenarioLayout, getManeuver, MANEUVERS, SITUATIONS } from "../../simulation";
import { getBoxClearanceM } from "../../simulation/geometry/boxes";
import { mirrorLayout } from "../../simulation/layout/mirrorLayout";
import { countMoves } from "../../simulation/rules/moves";
import { DEFAULT_CAR } from "../../catalog/cars";
import {
	CORNER_CARS,
	createCar,
	createScenario,
	createSizedScenarios,
	MANEUVER_IDS,
} from "./support/cases";

const getSpotLengthsM = (car) =>
	createSizedScenarios().map((scenario) =>
		Number(buildScenarioLayout(scenario, car).spot.lengthM.toFixed(2)),
	);

test("there are 14 variants, and a left one mirrors the steps of the right one", () => {
	expect(MANEUVERS).toHaveLength(14);
	expect(getManeuver("parallel-left-three").steps[1]).toMatchObject({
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

test("the gap between the neighbors is the spot's length", () => {
	const { obstacles, spot } = buildScenarioLayout(createScenario(), DEFAULT_CAR);
	const neighbors = obstacles.filter(({ role }) => role === "frontCar" || role === "rearCar");
	expect(getBoxClearanceM(...neighbors)).toBeCloseTo(spot.lengthM, 9);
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

test.each([
	["parallel-right-three", [4, -1, -3, -2], 3],
	["parallel-right-three", [4, -6, 0.8], 3],
	["parallel-right-three", [4, -6, 0.4, -0.4, 0.3], 4],
	["parallel-right-three", [4, -3, 0.09, -3], 3],
	["parallel-right-two", [4, -6, 0.4, -0.4, 0.3, -0.3], 4],
	["pullOut-right", [-0.5, 8], 1],
	["perpendicular-right-forward", [7, -1.4, 5], 2],
])("countMoves of %s over %j m is %d", (maneuverId, distancesM, expectedCount) => {
	const segments = distancesM.map((distanceM) => ({ distanceM }));
	expect(countMoves(getManeuver(maneuverId), segments)).toBe(expectedCount);
});
