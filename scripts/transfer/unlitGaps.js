// Prints the rows of `npm run bench -- --only unlitGaps` for the seed in the first argument.
import { MANEUVERS } from "../../simulation";
import { measureSizeRows } from "./measureRow";

// Only these maneuvers come close to a bumper. With both wheel sides, the left ones are their mirror images.
const maneuvers = MANEUVERS.filter(
	({ passedEnd, side }) => passedEnd === "front" && side === "right",
);
const options = { seed: Number(process.argv[2]), avoidsUnlitGaps: true };
console.log(JSON.stringify(measureSizeRows(maneuvers, options)));
