import { getGaugePartName } from "../body/mirrors";
import { EPSILON_M } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { memoize } from "../memoize";
import { getFeatureCoordinates, getSightCoordinates } from "../referencePoints/incidence";
import { MEASURES_M } from "../referencePoints/measures";
import { getGroundPoint } from "../referencePoints/sightLines";
import { getGear } from "../vehicle";
import { getCueDistanceM } from "./cues";
import { FORWARD_GAZES } from "./subjects";

/** A plain part is easier to remember than a distance from it. */
const OFFSET_COST = 0.12;
/** A rough stand-in for the variance, which keeps vague cues from filling the shortlist. */
const ERROR_COST_PER_RAD = 15;
/** The cost of each position down a stage's list of features. */
const FEATURE_RANK_COST = 0.08;

const findGaugeLine = memoize(({ view, getSightLines }, side, offsetM) => {
	const gaze = `mirror${side}`;
	const partId = getGaugePartName(view.mirrors[gaze]) + side;
	const sightLine = getSightLines([gaze]).find(
		(line) => line.partId === partId && line.offsetM === offsetM,
	);
	getGroundPoint(view, sightLine);
	return sightLine;
});

/** Returns the cue on which the line `featureId` reaches the gauge part of the tilted mirror on `side`. */
export const createMirrorCue = ({ sights }, side, featureId, offsetM = 0) => ({
	cueType: "edge",
	sightLine: findGaugeLine(sights.reverse, side, offsetM),
	featureId,
});

/** Returns the cue on which the curb has passed the gauge part by the smallest stated distance. */
export const createLateCurbCue = (space) => {
	const { isConvex } = space.sights.reverse.view.mirrors.mirrorR;
	return createMirrorCue(
		space,
		"R",
		"curb",
		isConvex ? MEASURES_M.oneFinger : MEASURES_M.twoFingers,
	);
};

const getCueType = ({ point, line }) => (point && "landmark") ?? (line ? "edge" : "bearing");

const getErrorCost = ({ partErrorRad, offsetErrorRad }) =>
	ERROR_COST_PER_RAD * (partErrorRad + offsetErrorRad);

/** Returns the `{ sightLine, cost, errorCost, coordinates }` in `gazes` that suit `cueType`, cheapest first. */
const getRankedLines = memoize(({ view, getSightLines }, gazes, cueType) =>
	getSightLines(gazes)
		.filter(
			(sightLine) =>
				(sightLine.onlyCueType ?? cueType) === cueType &&
				(cueType !== "edge" || getGroundPoint(view, sightLine)),
		)
		.map((sightLine) => ({
			sightLine,
			cost: sightLine.offsetM ? OFFSET_COST : 0,
			errorCost: getErrorCost(sightLine),
			coordinates: getSightCoordinates({ cueType, sightLine }),
		}))
		.sort((first, second) => first.cost + first.errorCost - second.cost - second.errorCost),
);

/** Returns the `{ cue, cost, errorCost }` on `featureId` in each of `gazes`, visible or not, cheapest first. */
const getOptions = memoize((sight, gazes, featureId, cueType) =>
	getRankedLines(sight, gazes, cueType).map(({ sightLine, cost, errorCost, coordinates }) => ({
		cue: { cueType, sightLine, featureId },
		cost,
		errorCost,
		coordinates,
	})),
);

/**
 * Returns the cues of `stage` as `{ feature, cost, options }`, one group for each feature and one for
 * the fixed options. The `cost` of a group is added to that of each option.
 */
export const listCueGroups = (space, stage, { direction }) => {
	const sight = space.sights[getGear(direction)];
	const { featureIds = [], featureRankCost = FEATURE_RANK_COST, fixedOptions = [] } = stage;
	const gazes = stage.gazes?.filter((gaze) => direction < 0 || FORWARD_GAZES.includes(gaze));
	const featureGroups = featureIds.flatMap((featureId, rank) => {
		const feature = space.features.get(featureId);
		if (!feature) return [];
		const cost = (feature.cost ?? 0) + rank * featureRankCost;
		return [{ feature, cost, options: getOptions(sight, gazes, featureId, getCueType(feature)) }];
	});
	const options = [...fixedOptions].sort((first, second) => first.cost - second.cost);
	return [...featureGroups, { cost: 0, options }].filter((group) => group.options.length > 0);
};

/** Solving a cue costs ten times as much as telling whether it comes true between two poses. */
const findCrossingIndex = (options, firstIndex, first, last) => {
	const { x: firstX, y: firstY, z: firstZ } = first;
	const { x: lastX, y: lastY, z: lastZ } = last;
	for (let index = firstIndex; index < options.length; index++) {
		const { x, y, z } = options[index].coordinates;
		if ((x * firstX + y * firstY + z * firstZ) * (x * lastX + y * lastY + z * lastZ) <= 0)
			return index;
	}
	return -1;
};

/**
 * Returns the next option of `cursor` that comes true near the target of its leg, with its `distanceM` from
 * the start of that leg, or null. They come cheapest first.
 */
export const takeNearOption = (space, cursor) => {
	const { group, leg, first, last } = cursor;
	const { options } = group;
	for (let { index } = cursor; index < options.length; index++) {
		if (first) index = findCrossingIndex(options, index, first, last);
		if (index < 0) break;
		const { cue, cost, errorCost = 0 } = options[index];
		const distanceM = getCueDistanceM(space, cue, leg.pose, leg.segment);
		if (
			Math.abs(distanceM - leg.targetM) <= leg.toleranceM + EPSILON_M &&
			leg.segment.distanceM * distanceM >= leg.minLengthM
		) {
			cursor.index = index + 1;
			return { cue, cost: group.cost + cost, errorCost, distanceM };
		}
	}
	return null;
};

/** Returns a cursor of takeNearOption for each of `groups`, on the leg of `stage` that starts at `pose`. */
export const createOptionCursors = (space, groups, stage, { direction, steerRad }, pose) => {
	const { toleranceM, minLengthM = -Infinity } = stage;
	const { wheelbaseM } = space.vehicle;
	// Any distance is near enough for a cue that is given, so its exact point is not solved.
	const targetM = toleranceM === Infinity ? 0 : stage.getDistanceM(pose);
	const segment = { steerRad, distanceM: direction };
	const leg = { pose, segment, targetM, toleranceM, minLengthM };
	const hasFeature = groups[0]?.feature;
	const firstPose = hasFeature && advancePose(pose, steerRad, targetM - toleranceM, wheelbaseM);
	const lastPose = hasFeature && advancePose(pose, steerRad, targetM + toleranceM, wheelbaseM);
	return groups.map((group) => ({
		group,
		leg,
		index: 0,
		first: group.feature && getFeatureCoordinates(group.feature, firstPose),
		last: group.feature && getFeatureCoordinates(group.feature, lastPose),
	}));
};
