// Fits a template to the landmarks: a beam search moves each turn, in order, to where a visible
// landmark lines up exactly, and keeps the best-ranked entry from which the rest still works.
import { toRadians } from "../geometry/angles";
import { roundToMultiple } from "../geometry/scalars";
import { findFirstResult, roundStatedDistanceM } from "../planner/routes";
import { completeEntry, extendEntry, getFitClearanceM, startEntry } from "../planner/templates";
import {
	findBestLandmark,
	findLineUps,
	getCandidates,
	getMatchingCandidate,
	isLandmarkVisible,
} from "./landmarks";

/** A later pass runs only when a turn is left without a landmark. */
const SEARCH_PASSES = [
	{ beamWidth: 10, includesReserve: false },
	{ beamWidth: 30, includesReserve: true },
];
/** The cost of a turn that has no landmark, above that of any landmarks together. */
const UNMARKED_COST = 30;
const REPLAY_SLACK_M = 0.5;

const compareCosts = (first, second) => first.cost - second.cost;

const hasAllLandmarks = ({ legs }) =>
	legs.every((leg) => !leg.isTurn || leg.landmark || leg.isAligned);

/** Rounds `distanceM` so that the angle or distance in the caption is exact. */
const roundUnmarkedDistanceM = ({ vehicle }, pose, steerRad, distanceM) => {
	if (steerRad === 0) return roundStatedDistanceM(distanceM);
	const radiusM = Math.sign(steerRad) * vehicle.turningRadiusM;
	const headingRad = roundToMultiple(pose.headingRad + distanceM / radiusM, toRadians(1));
	return radiusM * (headingRad - pose.headingRad);
};

const searchEntries = ({ space, sight, template }, { beamWidth, includesReserve }) =>
	template.stages
		.reduce((entries, stage, stageIndex) => {
			const candidates = getCandidates(sight, stage.textKey, includesReserve);
			const nextStage = template.stages[stageIndex + 1];
			const markedOptions = [];
			const unmarkedOptions = [];
			for (const entry of entries) {
				const range = entry.range ?? stage.getRange(entry.pose);
				if (!range) continue;
				for (const landmark of findLineUps(sight, candidates, entry.pose, stage.steerRad, range)) {
					const { distanceM, cost } = landmark;
					markedOptions.push({ entry, landmark, distanceM, cost: entry.cost + cost });
				}
				const distanceM = roundUnmarkedDistanceM(space, entry.pose, stage.steerRad, range.nominalM);
				unmarkedOptions.push({ entry, distanceM, cost: entry.cost + UNMARKED_COST });
			}

			const takeBest = (options, maxCount) => {
				const extendedEntries = [];
				for (const { entry, landmark, distanceM, cost } of options.sort(compareCosts)) {
					if (landmark && !isLandmarkVisible(sight, landmark, entry.pose, stage.steerRad)) continue;
					const extended = extendEntry(space, entry, stage, distanceM, landmark);
					const range = nextStage?.getRange(extended.pose);
					if (range === null) continue;
					if (extendedEntries.push({ ...extended, cost, range }) === maxCount) break;
				}
				return extendedEntries;
			};
			return [...takeBest(markedOptions, beamWidth), ...takeBest(unmarkedOptions, beamWidth / 2)];
		}, template.starts.map(startEntry))
		.sort(compareCosts);

/** Drives the side gap and the landmarks of `entry` in another spot. Returns that entry, or null. */
const replayEntry = ({ space, sight, template }, entry, offsetX) =>
	entry.legs.reduce((replayed, leg, index) => {
		if (!replayed) return null;
		const expectedM = leg.distanceM + (index === 0 ? offsetX : 0);
		const range = { minM: expectedM - REPLAY_SLACK_M, maxM: expectedM + REPLAY_SLACK_M };
		const candidates = [getMatchingCandidate(sight, leg.landmark)];
		const landmark = findBestLandmark(sight, candidates, replayed.pose, leg.steerRad, range);
		return landmark && landmark.distanceM / leg.distanceM > 0.5
			? extendEntry(space, replayed, template.stages[index], landmark.distanceM, landmark)
			: null;
	}, startEntry(entry.start));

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

/** Returns a route for each of two spots, with the same side gap and landmarks, or null. */
export const fitSharedRoutes = (shorterSite, longerSite) => {
	const clearanceM = getFitClearanceM(shorterSite.template.clearanceM);
	const offsetX = longerSite.space.layout.spot.lengthM - shorterSite.space.layout.spot.lengthM;
	const complete = ({ space, template }, entry) =>
		completeEntry(space, template, entry, clearanceM);

	return findFirstResult(SEARCH_PASSES, (pass) =>
		findFirstResult(searchEntries(shorterSite, pass).filter(hasAllLandmarks), (entry) => {
			const replayed = replayEntry(longerSite, entry, offsetX);
			const shorterRoute = replayed && complete(shorterSite, entry);
			const longerRoute = shorterRoute && complete(longerSite, replayed);
			return longerRoute && { shorterRoute, longerRoute };
		}),
	);
};
