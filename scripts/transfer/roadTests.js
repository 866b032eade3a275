// Prints the rows of `npm run bench -- --only roadTests` for the seed in the first argument.
import { DEFAULT_SCENARIO } from "../../simulation";
import { mirrorName } from "../../simulation/maneuvers";
import { listRoadTestManeuvers, ROAD_TESTS } from "../../simulation/roadTests";
import { measureRow } from "./measureRow";

const rows = ROAD_TESTS.flatMap((roadTest) =>
	listRoadTestManeuvers(roadTest).map(({ id: maneuverId, side }) => [
		`${roadTest.id} ${maneuverId}`,
		measureRow(
			{ ...DEFAULT_SCENARIO, maneuverId, roadTestId: roadTest.id },
			{ seed: Number(process.argv[2]), wheelSides: [mirrorName(side)] },
		),
	]),
);
console.log(JSON.stringify(Object.fromEntries(rows)));
