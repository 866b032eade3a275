import { getGaugePartName } from "../body/mirrors";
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

/** Returns the cue on which the line `featureId` reaches the gauge part of the tilted mirror on `side`. */
export const createMirrorCue = ({ sights: { reverse } }, side, featureId, offsetM = 0) => {
	const partId = getGaugePartName(reverse.view.mirrors[`mirror${side}`]) + side;
	const sightLine = reverse.sightLines.find(
		(line) => line.partId === partId && line.offsetM === offsetM,
	);
	getGroundPoint(reverse.view, sightLine);
	return { cueType: "edge", sightLine, featureId };
};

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

/** Returns every pair of a feature and a gaze of `stage` as `{ cue, cost }`, visible or not. */
export const listCueOptions = (space, stage, { direction }) => {
	const { view, sightLines } = space.sights[getGear(direction)];
	const {
		gazes = [],
		featureIds = [],
		fixedOptions = [],
		featureRankCost = FEATURE_RANK_COST,
	} = stage;
	const usableLines = sightLines.filter(
		({ gaze }) => gazes.includes(gaze) && (direction < 0 || FORWARD_GAZES.includes(gaze)),
	);

	const options = featureIds.flatMap((featureId, rank) => {
		const feature = space.features.get(featureId);
		if (!feature) return [];
		const cueType = getCueType(feature);
		return usableLines
			.filter(
				(sightLine) =>
					(sightLine.onlyCueType ?? cueType) === cueType &&
					(!feature.line || getGroundPoint(view, sightLine)),
			)
			.map((sightLine) => ({
				cue: { cueType, sightLine, featureId },
				cost: (feature.cost ?? 0) + rank * featureRankCost + (sightLine.offsetM ? OFFSET_COST : 0),
				errorCost: ERROR_COST_PER_RAD * (sightLine.partErrorRad + sightLine.offsetErrorRad),
			}));
	});
	return [...options, ...fixedOptions];
};

/** Returns those of `options` that come true near the target of `stage`, each with its `distanceM`. */
export const selectNearOptions = (space, options, stage, { direction, steerRad }, pose) => {
	const targetM = stage.getDistanceM(pose);
	const segment = { steerRad, distanceM: direction };
	const nearOptions = [];
	for (const { cue, cost, errorCost = 0 } of options) {
		const distanceM = getCueDistanceM(space, cue, pose, segment);
		const isNear =
			Math.abs(distanceM - targetM) <= stage.toleranceM &&
			direction * distanceM >= (stage.minLengthM ?? -Infinity);
		if (isNear) nearOptions.push({ cue, cost, errorCost, distanceM });
	}
	return nearOptions;
};
