// Which of a maneuver's routines a site is taught with.
import { buildSite } from "../layout/sites";
import { adaptFit } from "./adaptFit";
import { findCheapEnough } from "./applyFit";
import { fitCues } from "./fitCues";
import { getCached, getDriver, getSiteSpace } from "./layoutSpace";
import { END_OFFSET_COST, findTemplate, PASSING_EXTRA_COST } from "./templates";

/** Three corrections. */
export const MAX_FIXES_COST = PASSING_EXTRA_COST + 2;

const getReferenceFit = (referenceDriver, reference) =>
	getCached("fit", { driver: referenceDriver, ...reference }, ({ driver, base, ...options }) => {
		const nominal = findTemplate(getSiteSpace(driver, buildSite({ ...driver, ...options })));
		return nominal && fitCues(nominal, base && getReferenceFit(driver, base)?.cues);
	});

/** Returns by how much the ideal path may cost more, for the sake of a routine that the learner has. */
const getToleratedCost = ({ correctionCounts, siteType }, isStandard, needsFix) => {
	if (correctionCounts) return END_OFFSET_COST;
	if (isStandard) return MAX_FIXES_COST;
	// The bay of a road test, or one that the user parks in every day, is worth cues that need no fix.
	return siteType === "lot" && needsFix ? -Infinity : PASSING_EXTRA_COST;
};

const selectOnSite = ({ driver, typicalSite, references, isStandard }) => {
	const space = getSiteSpace(driver, typicalSite);
	const nominal = findTemplate(space);
	if (!nominal) return null;
	const costLimit = nominal.cost + getToleratedCost(space.layout, isStandard, false);
	const adaptReference = (reference) => {
		const fit = getReferenceFit(driver, reference);
		return fit ? adaptFit(fit, nominal, costLimit) : { cost: Infinity };
	};
	const known = findCheapEnough(references, adaptReference, nominal.cost + END_OFFSET_COST);
	return known.cost <= nominal.cost + getToleratedCost(space.layout, isStandard, known.needsFix)
		? known
		: { fit: fitCues(nominal), cost: nominal.cost };
};

/**
 * Returns the `fit` that is taught in `space` and the `cost` of its ideal path, or null. It is selected on
 * the typical site, or on this very one if that lacks a feature which those cues name.
 */
export const selectFit = ({ layout: site, features }, fitting) => {
	const driver = getDriver(site);
	const selectOn = (typicalSite) =>
		getCached("selection", { driver, ...fitting, typicalSite }, selectOnSite);
	const selection = selectOn(fitting.typicalSite);
	const lacksFeature = Object.values(selection?.fit.cues ?? {}).some(
		(cue) => cue?.featureId && !features.has(cue.featureId),
	);
	return lacksFeature ? selectOn(site) : selection;
};
