// Prints the rows of `npm run bench -- --only transfer` for the seed in the first argument.
import { DEFAULT_SCENARIO, MANEUVERS, SPOT_SIZES } from "../../simulation";
import { measureRow } from "./measureRow";

const rows = MANEUVERS.flatMap(({ id }, index) =>
	SPOT_SIZES.map((spotSize) => [
		`${id} ${spotSize}`,
		measureRow(
			{ ...DEFAULT_SCENARIO, maneuverId: id, spotSize },
			{ seed: Number(process.argv[2]) + index },
		),
	]),
);
console.log(JSON.stringify(Object.fromEntries(rows)));
