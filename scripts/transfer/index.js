// Prints the rows of `npm run bench -- --only transfer` for the seed in the first argument.
import { MANEUVERS } from "../../simulation";
import { measureSizeRows } from "./measureRow";

console.log(JSON.stringify(measureSizeRows(MANEUVERS, { seed: Number(process.argv[2]) })));
