import { buildScenarioLayoutForVehicle } from "./layout";
import { planTemplate } from "./planner";
import { planRecoveryPath } from "./planner/recovery";
import { createPlanningSpace } from "./planner/space";
import { fitRoute, fitSharedRoutes } from "./referencePoints/fitEntry";
import { fitStops } from "./referencePoints/fitStops";
import { createSight } from "./referencePoints/sight";
import { createPlan } from "./referencePoints/steps";

/** These two sizes of a parallel spot share their cues, so that a learner memorizes one routine. */
const PAIRED_SPOT_SIZES = { roomy: "medium", medium: "roomy" };

const fittedSites = new WeakMap();

const createSite = (layout, baseSight) => {
	const space = createPlanningSpace(layout);
	const template = planTemplate(space);
	return template && { space, template, sight: createSight(layout, baseSight) };
};

const fitPairedRoute = (site) => {
	const { scenario, maneuver, vehicle, seat } = site.sight.layout;
	const spotSize = PAIRED_SPOT_SIZES[scenario.spotSize];
	if (maneuver.family !== "parallel" || scenario.customSpot || !spotSize) return null;
	const pairedLayout = buildScenarioLayoutForVehicle({ ...scenario, spotSize }, vehicle, seat);
	const pairedSite = createSite(pairedLayout, site.sight);
	if (!pairedSite) return null;
	return scenario.spotSize === "medium"
		? fitSharedRoutes(site, pairedSite)?.shorterRoute
		: fitSharedRoutes(pairedSite, site)?.longerRoute;
};

const fitSite = (layout) => {
	const site = createSite(layout);
	if (!site) return null;
	return {
		...site,
		path: fitStops(site.space, site.sight, fitPairedRoute(site) ?? fitRoute(site)),
	};
};

const getFittedSite = (layout) => {
	if (!fittedSites.has(layout)) fittedSites.set(layout, fitSite(layout));
	return fittedSites.get(layout);
};

/** Lets `layout` use the fit of `plannedLayout`, which must have the same geometry and seat. */
export const reuseFit = (plannedLayout, layout) => {
	fittedSites.set(layout, getFittedSite(plannedLayout));
};

/** Returns the plan for `layout` with its reference points, or null when the spot is impossible. */
export const planManeuver = (layout) => {
	const site = getFittedSite(layout);
	return site && createPlan(site.sight, { ...site.path, startSteerRad: 0 });
};

/** Returns a plan from `pose` to a passing pose, without steps if `pose` is one, or null. */
export const planRecovery = (layout, { x, y, headingRad }) => {
	const site = getFittedSite(layout);
	const path = site && planRecoveryPath(site, site.sight.orientPose({ x, y, headingRad }));
	return (
		path && { ...createPlan(site.sight, path), strategy: path.isRestart ? "restart" : "continue" }
	);
};
