// Fits a template to the landmarks: a beam search moves each turn, in order, to where a visible
// landmark lines up exactly, and keeps the best-ranked entry from which the rest still works.
import { toRadians } from "../geometry/angles";
import { roundToMultiple } from "../geometry/scalars";
import { roundStatedDistanceM } from "../planner/routes";
import { completeEntry, extendEntry, getFitClearanceM, startEntry } from "../planner/templates";
import { findFirstResult } from "../search";
import { getCandidates } from "./candidates";
import { findLineUps, isLandmarkVisible } from "./landmarks";

/** A later pass runs only when a turn is left without a landmark. */
const SEARCH_PASSES = [
	{ beamWidth: 14, includesReserve: false },
	{ beamWidth: 36, includesReserve: true },
];
/** The cost of a turn that has no landmark, above that of any landmarks together. */
const UNMARKED_COST = 30;
const DEVIATION_COST_PER_METER = 1;
/** An entry that serves two spots has less slack, so it needs a wider beam. */
const SHARED_SEARCH_PASSES = [
	{ entryCount: 80, includesReserve: false },
	{ entryCount: 120, includesReserve: true },
];

const compareCosts = (first, second) => first.cost - second.cost;

const hasAllLandmarks = ({ legs }) =>
	legs.every((leg) => !leg.isTurn || leg.landmark || leg.isAligned);

/** Rounds `distanceM` so that the angle or distance in the caption is exact. */
const roundUnmarkedDistanceM = ({ vehicle }, { start, legs, pose }, steerRad, distanceM) => {
	// The first leg on an approach line is a position, which no caption states.
	if (start.sideGapM && legs.length === 0) return distanceM;
	if (steerRad === 0) return roundStatedDistanceM(distanceM);
	const radiusM = Math.sign(steerRad) * vehicle.turningRadiusM;
	const headingRad = roundToMultiple(pose.headingRad + distanceM / radiusM, toRadians(1));
	return radiusM * (headingRad - pose.headingRad);
};

/** Returns the best entries that add the stage `stageIndex` to one of `entries`. */
const extendBeam = ({ space, sight, template }, pass, entries, stageIndex) => {
	const { beamWidth, unmarkedWidth = beamWidth / 2, includesReserve } = pass;
	const stage = template.stages[stageIndex];
	const candidates = getCandidates(sight, stage.textKey, includesReserve);
	const nextStage = template.stages[stageIndex + 1];
	const markedOptions = [];
	const unmarkedOptions = [];
	const landmarkLists = findLineUps(sight, candidates, entries, stage.steerRad);
	for (const [index, entry] of entries.entries()) {
		const { range } = entry;
		for (const landmark of landmarkLists[index]) {
			const { distanceM, cost } = landmark;
			const deviationCost = DEVIATION_COST_PER_METER * Math.abs(distanceM - range.nominalM);
			markedOptions.push({
				entry,
				landmark,
				distanceM,
				cost: entry.cost + cost + deviationCost,
			});
		}
		const distanceM = roundUnmarkedDistanceM(space, entry, stage.steerRad, range.nominalM);
		unmarkedOptions.push({ entry, distanceM, cost: entry.cost + UNMARKED_COST });
	}

	const takeBest = (options, maxCount) => {
		const extendedEntries = [];
		for (const { entry, landmark, distanceM, cost } of options.sort(compareCosts)) {
			if (extendedEntries.length === maxCount) break;
			if (landmark && !isLandmarkVisible(sight, landmark, entry.pose, stage.steerRad)) continue;
			const extended = extendEntry(space, entry, stage, distanceM, landmark);
			const range = nextStage?.getRange(extended.pose);
			if (range !== null) extendedEntries.push({ ...extended, cost, range });
		}
		return extendedEntries;
	};
	return [...takeBest(markedOptions, beamWidth), ...takeBest(unmarkedOptions, unmarkedWidth)];
};

const searchEntries = (site, pass) => {
	const { stages, starts, reserveStarts } = site.template;
	const startEntries = ((pass.includesReserve && reserveStarts) || starts)
		.map((start) => ({ ...startEntry(start), range: stages[0].getRange(start.pose) }))
		.filter(({ range }) => range);
	return stages
		.reduce((entries, _, stageIndex) => extendBeam(site, pass, entries, stageIndex), startEntries)
		.sort(compareCosts);
};

/** `site` is { space, sight, template }. Returns the best route that keeps the fit's clearance. */
export const fitRoute = (site) => {
	const { space, template } = site;
	const clearanceM = getFitClearanceM(template.clearanceM);
	let route = null;
	for (const pass of SEARCH_PASSES) {
		route =
			findFirstResult(searchEntries(site, pass), (entry) =>
				completeEntry(space, template, entry, clearanceM),
			) ?? route;
		if (route && hasAllLandmarks(route)) break;
	}
	return route ?? template.nominalRoute;
};

/** Returns `entry` as it is driven in `site`, whose car in front stands `offsetX` further on. */
const translateEntry = ({ space, sight }, { start, legs }, offsetX) =>
	legs.reduce((entry, leg, index) => {
		const feature = sight.featuresById.get(leg.landmark.feature.id);
		const distanceM = leg.distanceM + (index === 0 ? offsetX : 0);
		return extendEntry(space, entry, leg, distanceM, { ...leg.landmark, feature });
	}, startEntry(start));

/**
 * Returns a route for each of two parallel spots, with the same side gap and landmarks, or null.
 * Only landmarks on the car in front hold whatever the length of the gap.
 */
export const fitSharedRoutes = (shorterSite, longerSite) => {
	const { sight, template } = shorterSite;
	const offsetX = longerSite.space.layout.spot.lengthM - shorterSite.space.layout.spot.lengthM;
	const frontFeatures = [...sight.featuresById].filter(([id]) => id.startsWith("frontCar."));
	const searchSite = {
		...shorterSite,
		sight: { ...sight, featuresById: new Map(frontFeatures) },
		template: { ...template, stages: template.createSharedStages() },
	};
	const completeBoth = (entry, clearanceM) => {
		const shorterRoute = completeEntry(shorterSite.space, template, entry, clearanceM);
		const longerRoute =
			shorterRoute &&
			completeEntry(
				longerSite.space,
				longerSite.template,
				translateEntry(longerSite, entry, offsetX),
				clearanceM,
			);
		return longerRoute && { shorterRoute, longerRoute };
	};

	// A van or a high curb leaves so little slack that the wide pass would double the planning time.
	const isPlainSpot = ["none", "traffic"].includes(sight.layout.scenario.obstacle);
	const passes = isPlainSpot ? SHARED_SEARCH_PASSES : SHARED_SEARCH_PASSES.slice(0, 1);

	return findFirstResult(passes, ({ entryCount, includesReserve }) => {
		const beamWidth = entryCount / (template.stages.length - 1);
		const entries = searchEntries(searchSite, { beamWidth, unmarkedWidth: 0, includesReserve });
		return findFirstResult(
			new Set([template.clearanceM, getFitClearanceM(template.clearanceM)]),
			(clearanceM) => findFirstResult(entries, (entry) => completeBoth(entry, clearanceM)),
		);
	});
};
