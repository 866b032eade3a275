// A family's planner returns a template, which is a plan together with its slack:
//   clearanceM  the clearance of the nominal plan
//   starts      routes to begin from, each with a `cost` and, on an approach line, a `sideGapM`
//               (optional `reserveStarts` are finer, for cars where no landmark fits these)
//   stages      the entry legs; `getRange(pose)` gives the distances after which the rest can work
//   finish      appends everything after the last stage to a route, or returns null
// An entry is a start with one leg per stage: { start, legs, pose }.
import { findFirstResult } from "../search";
import { getCornerCenters } from "../vehicle";
import { appendClearLegs, appendLeg, startRoute } from "./routes";
import { CLEARANCES_M, MIN_CLEARANCE_M } from "./space";

/** A fitted plan may come one entry of CLEARANCES_M closer than its nominal plan. */
export const getFitClearanceM = (clearanceM) =>
	CLEARANCES_M[CLEARANCES_M.indexOf(clearanceM) + 1] ?? MIN_CLEARANCE_M;

/** Returns the radius that the outer corner at `end` ("front" or "rear") sweeps at full lock. */
export const getSweepRadiusM = (vehicle, end) => {
	const corner = getCornerCenters(vehicle)[end === "front" ? 2 : 0];
	return Math.hypot(corner.x, vehicle.turningRadiusM + corner.y) + vehicle.cornerRadiusM;
};

export const startEntry = (start) => ({ ...startRoute(start.pose), start, cost: start.cost });

export const extendEntry = (space, entry, { textKey, steerRad }, distanceM, landmark) => ({
	...entry,
	...appendLeg(space, entry, { textKey, steerRad, distanceM, landmark, isTurn: true }),
});

/** Checks the clearance of `entry` and finishes it. Returns its route, with `start`, or null. */
export const completeEntry = (space, template, { start, legs }, clearanceM) => {
	// On an approach line, the first leg only sets the x of the first turn.
	const route = start.sideGapM
		? appendClearLegs(space, appendLeg(space, start, legs[0]), legs.slice(1), clearanceM)
		: appendClearLegs(space, start, legs, clearanceM);
	const finished = route && template.finish(route, clearanceM);
	return finished && { ...finished, start };
};

const createNominalEntry = (space, stages, start) =>
	stages.reduce((entry, stage) => {
		const range = entry && stage.getRange(entry.pose);
		return range && extendEntry(space, entry, stage, range.nominalM);
	}, startEntry(start));

const NOMINAL_START_COUNT = 3;

/** Returns `template` with its `nominalRoute`, or null when it has none. */
export const verifyTemplate = (space, template) => {
	const starts = [...template.starts].sort((first, second) => first.cost - second.cost);
	const nominalRoute = findFirstResult(starts.slice(0, NOMINAL_START_COUNT), (start) => {
		const entry = createNominalEntry(space, template.stages, start);
		return entry && completeEntry(space, template, entry, template.clearanceM);
	});
	return nominalRoute && { ...template, nominalRoute };
};
