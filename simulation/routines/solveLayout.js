import { runTask } from "../search";
import { adoptWitness } from "./adoptWitness";
import { adaptFit, applyFit, findCheapEnough } from "./applyFit";
import { fitCues, MAX_SIDE_GAP_TRIAL_COUNT } from "./fitCues";
import { createLayoutSpace, getCached, getSights, toRightSideGeometry } from "./layoutSpace";
import { createSpace } from "./space";
import { createTemplate, END_OFFSET_COST, findTemplate, PASSING_EXTRA_COST } from "./templates";
import { buildWitnessLayout, findWitness, isMeasured } from "./witness";

/**
 * @typedef {object} Solution With the spot on the right, whatever the layout's side.
 * @property {object} space
 * @property {import("./fitCues").Fit} fit The routine that is taught.
 * @property {object} routine That of the ideal path, for followRoutine.
 * @property {import("./followRoutine").Route} route The ideal path.
 */

/** Three corrections. */
const MAX_FIXES_COST = PASSING_EXTRA_COST + 2;

const fitSite = (layout) => {
	const space = createSpace(layout, getSights(layout));
	const nominal = findTemplate(space);
	return nominal && fitCues(space, nominal);
};

/** Returns the fit that is taught on the last of `referenceSites`, and the cost of its ideal path. */
const selectFit = ({ referenceSites, ...driver }) => {
	const space = createSpace({ ...driver, ...referenceSites.at(-1) }, getSights(driver));
	const nominal = findTemplate(space);
	if (!nominal) return null;
	const adaptSite = (site) => {
		const fit = getCached("fit", { ...driver, ...site }, fitSite);
		return fit ? adaptFit(space, fit, nominal, nominal.cost) : { cost: Infinity };
	};
	const known = findCheapEnough(
		referenceSites.slice(0, -1),
		adaptSite,
		nominal.cost + END_OFFSET_COST,
	);
	// A routine that the learner already has is worth a move, unless the spot's size prescribes them.
	// In a bay, one that needs a fix is aimed at a neighbor.
	const isStrict = space.layout.correctionCounts || (driver.siteType === "lot" && known.hasFix);
	const isKept = known.cost <= nominal.cost + (isStrict ? END_OFFSET_COST : PASSING_EXTRA_COST);
	return isKept ? known : { fit: fitCues(space, nominal), cost: nominal.cost };
};

/** Selects on the typical site, or on this very one if it lacks a feature that those cues name. */
const selectSiteFit = ({ layout: { referenceSites, ...site }, features }) => {
	const { maneuver, seat, vehicle, siteType, roadSign } = site;
	const selectOn = (sites) =>
		getCached(
			"selection",
			{ maneuver, seat, vehicle, siteType, roadSign, referenceSites: sites },
			selectFit,
		);
	const selection = selectOn(referenceSites);
	const lacksFeature = Object.values(selection?.fit.cues ?? {}).some(
		(cue) => cue?.featureId && !features.has(cue.featureId),
	);
	return lacksFeature ? selectOn([...referenceSites, site]) : selection;
};

const solveGeometry = (geometry) => {
	const space = createSpace(geometry, getSights(geometry));
	const selection = selectSiteFit(space);
	if (!selection) return null;
	const { fit, cost } = selection;
	const applied = applyFit(space, fit, createTemplate(space, fit.parameters), cost);
	// A bay has no move limit, so other neighbors are met with the routine's fixes, not with other cues.
	const maxExtraCost =
		geometry.isSeeded && geometry.siteType === "lot" ? MAX_FIXES_COST : END_OFFSET_COST;
	if (applied.cost <= cost + maxExtraCost) return { space, ...applied };

	// Beside an unusual neighbor, the ideal path may have to be planned for this very site.
	const nominal = findTemplate(space);
	if (!nominal || applied.cost <= nominal.cost + END_OFFSET_COST)
		return applied.route ? { space, ...applied } : null;
	const { parameters, template } = nominal;
	const ownFit = parameters.entryType === fit.parameters.entryType ? fit : fitCues(space, nominal);
	const exactFit = { ...ownFit, sideGapM: template.sideGaps[0].sideGapM };
	const trimmed = findCheapEnough(
		[ownFit, ...template.sideGaps.slice(0, MAX_SIDE_GAP_TRIAL_COUNT)],
		({ sideGapM }) => applyFit(space, { ...ownFit, sideGapM }, template, nominal.cost),
		nominal.cost + END_OFFSET_COST,
	);
	const centeredSpace = {
		...space,
		layout: { ...geometry, startOffset: geometry.referenceSites[0].startOffset },
	};
	const best =
		trimmed.cost <= nominal.cost + END_OFFSET_COST
			? trimmed
			: applyFit(centeredSpace, exactFit, template, nominal.cost, { trimsM: [Infinity] });
	return best.route ? { space, ...best } : null;
};

const solveSite = (layout) => getCached("solution", toRightSideGeometry(layout), solveGeometry);

const solveMeasuredSpot = (layout) => {
	const witness = runTask(findWitness(layout));
	if (!witness || (witness.areMirrorsFolded && !layout.vehicle.areMirrorsFolded)) return null;
	const solution = solveSite(layout);
	// The witness has the typical neighbors, so its path proves nothing beside seeded ones.
	if (solution || Number.isInteger(layout.scenario.seed)) return solution;
	return adoptWitness(
		createLayoutSpace(layout),
		createLayoutSpace(buildWitnessLayout(layout, witness)),
	);
};

/** @returns {Solution | null} Null when the spot is impossible. */
export const solveLayout = (layout) =>
	isMeasured(layout) ? getCached("measured", layout, solveMeasuredSpot) : solveSite(layout);
