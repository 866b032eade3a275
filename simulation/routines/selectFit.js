// Which of a maneuver's routines a site is taught with.
import { buildSite } from "../layout/sites";
import { adaptFit } from "./adaptFit";
import { fitCues } from "./fitCues";
import { getDriver, getSiteSpace, loadCached } from "./layoutSpace";
import { END_OFFSET_COST, PASSING_EXTRA_COST, searchTemplates } from "./templates";

/** Three corrections. */
export const MAX_FIXES_COST = PASSING_EXTRA_COST + 2;

const loadReferenceFit = (driver, reference) =>
	loadCached("fit", { driver, ...reference }, fitReference);

function* fitReference({ driver, base, ...options }) {
	const nominal = yield* searchTemplates(
		getSiteSpace(driver, buildSite({ ...driver, ...options })),
	);
	if (!nominal) return null;
	const baseFit = base && (yield* loadReferenceFit(driver, base));
	return yield* fitCues(nominal, baseFit?.cues);
}

/** Returns by how much the ideal path may cost more, for the sake of a routine that the learner has. */
const getToleratedCost = ({ correctionCounts, siteType }, isStandard, needsFix) => {
	if (correctionCounts) return END_OFFSET_COST;
	if (isStandard) return MAX_FIXES_COST;
	// The bay of a road test, or one that the user parks in every day, is worth cues that need no fix.
	return siteType === "lot" && needsFix ? -Infinity : PASSING_EXTRA_COST;
};

function* selectOnSite({ driver, typicalSite, references, isStandard }) {
	const space = getSiteSpace(driver, typicalSite);
	const nominal = yield* searchTemplates(space);
	if (!nominal) return null;
	const costLimit = nominal.cost + getToleratedCost(space.layout, isStandard, false);
	let known = { cost: Infinity };
	for (const reference of references) {
		const fit = yield* loadReferenceFit(driver, reference);
		const adapted = fit && (yield* adaptFit(fit, nominal, costLimit));
		if (adapted?.cost < known.cost) known = adapted;
		if (known.cost <= nominal.cost + END_OFFSET_COST) break;
	}
	return known.cost <= nominal.cost + getToleratedCost(space.layout, isStandard, known.needsFix)
		? known
		: { fit: yield* fitCues(nominal), cost: nominal.cost };
}

/**
 * A task that returns the `fit` that is taught in `space` and the `cost` of its ideal path, or null. It is
 * selected on the typical site, or on this very one if that lacks a feature which those cues name.
 */
export function* selectFit({ layout: site, features }, fitting) {
	const driver = getDriver(site);
	const selectOn = (typicalSite) =>
		loadCached("selection", { driver, ...fitting, typicalSite }, selectOnSite);
	const selection = yield* selectOn(fitting.typicalSite);
	const lacksFeature = Object.values(selection?.fit.cues ?? {}).some(
		(cue) => cue?.featureId && !features.has(cue.featureId),
	);
	return lacksFeature ? yield* selectOn(site) : selection;
}
