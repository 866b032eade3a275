import { runTask } from "../search";
import { adoptWitness } from "./adoptWitness";
import { applyFit, findCheapEnough } from "./applyFit";
import { MAX_SIDE_GAP_TRIAL_COUNT } from "./cueTrials";
import { fitCues } from "./fitCues";
import {
	createLayoutSpace,
	getDriver,
	getSiteSpace,
	loadCached,
	toRightSideGeometry,
} from "./layoutSpace";
import { MAX_FIXES_COST, selectFit } from "./selectFit";
import { createTemplate, END_OFFSET_COST, searchTemplates } from "./templates";
import { buildWitnessLayout, findWitness, isMeasured } from "./witness";

/**
 * @typedef {object} Solution With the spot on the right, whatever the layout's side.
 * @property {object} space
 * @property {import("./fitCues").Fit} fit The routine that is taught.
 * @property {object} routine That of the ideal path, for followRoutine.
 * @property {import("./followRoutine").Route} route The ideal path.
 */

function* solveGeometry({ fitting, isSeeded, ...geometry }) {
	const space = getSiteSpace(getDriver(geometry), geometry);
	const selection = yield* selectFit(space, fitting);
	if (!selection) return null;
	yield;
	const { fit, cost } = selection;
	const applied = applyFit(space, fit, createTemplate(space, fit.parameters), cost);
	// A bay has no move limit, so other neighbors are met with the routine's fixes, not with other cues.
	const maxExtraCost = isSeeded && geometry.siteType === "lot" ? MAX_FIXES_COST : END_OFFSET_COST;
	if (applied.cost <= cost + maxExtraCost) return { space, ...applied };

	// Beside an unusual neighbor, the ideal path may have to be planned for this very site.
	const nominal = yield* searchTemplates(space);
	if (!nominal || applied.cost <= nominal.cost + END_OFFSET_COST)
		return applied.route ? { space, ...applied } : null;
	const { parameters, template } = nominal;
	const ownFit = parameters.entryType === fit.parameters.entryType ? fit : yield* fitCues(nominal);
	const exactFit = { ...ownFit, sideGapM: template.sideGaps[0].sideGapM };
	const costLimit = nominal.cost + END_OFFSET_COST;
	const trimmed = findCheapEnough(
		[ownFit, ...template.sideGaps.slice(0, MAX_SIDE_GAP_TRIAL_COUNT)],
		({ sideGapM }) =>
			applyFit(space, { ...ownFit, sideGapM }, template, nominal.cost, { costLimit }),
		costLimit,
	);
	const centeredSpace = {
		...space,
		layout: { ...geometry, startOffset: fitting.typicalSite.startOffset },
	};
	const best =
		trimmed.cost <= costLimit
			? trimmed
			: applyFit(centeredSpace, exactFit, template, nominal.cost, { trimsM: [Infinity] });
	return best.route ? { space, ...best } : null;
}

const solveSite = (layout) => loadCached("solution", toRightSideGeometry(layout), solveGeometry);

function* solveMeasuredSpot(layout) {
	const witness = yield* findWitness(layout);
	if (!witness || (witness.areMirrorsFolded && !layout.vehicle.areMirrorsFolded)) return null;
	const solution = yield* solveSite(layout);
	// The witness has the typical neighbors, so its path proves nothing beside seeded ones.
	if (solution || Number.isInteger(layout.scenario.seed)) return solution;
	return yield* adoptWitness(
		createLayoutSpace(layout),
		createLayoutSpace(buildWitnessLayout(layout, witness)),
	);
}

/** solveLayout as a task. */
export const searchSolution = (layout) =>
	isMeasured(layout) ? loadCached("measured", layout, solveMeasuredSpot) : solveSite(layout);

/** @returns {Solution | null} Null when the spot is impossible. */
export const solveLayout = (layout) => runTask(searchSolution(layout));
