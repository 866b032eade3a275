import { getGaugePartName } from "../body/mirrors";
import { advancePose } from "../kinematics";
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

/** Returns each `feature` of `stage` with its `options` ({ cue, cost }) in every gaze, visible or not. */
export const listCueOptions = (space, stage, { direction }) => {
	const { view, sightLines } = space.sights[getGear(direction)];
	const { gazes = [], featureIds = [], featureRankCost = FEATURE_RANK_COST } = stage;
	const usableLines = sightLines.filter(
		({ gaze }) => gazes.includes(gaze) && (direction < 0 || FORWARD_GAZES.includes(gaze)),
	);

	return featureIds.flatMap((featureId, rank) => {
		const feature = space.features.get(featureId);
		if (!feature) return [];
		const cueType = getCueType(feature);
		const isUsable = (sightLine) =>
			(sightLine.onlyCueType ?? cueType) === cueType &&
			(!feature.line || getGroundPoint(view, sightLine));
		const options = usableLines.filter(isUsable).map((sightLine) => {
			const cue = { cueType, sightLine, featureId };
			return {
				cue,
				cost: (feature.cost ?? 0) + rank * featureRankCost + (sightLine.offsetM ? OFFSET_COST : 0),
				errorCost: ERROR_COST_PER_RAD * (sightLine.partErrorRad + sightLine.offsetErrorRad),
				coordinates: getSightCoordinates(cue),
			};
		});
		return [{ feature, options }];
	});
};

/**
 * Returns those of `featureOptions` and of the fixed options of `stage` that come true near its target,
 * each with its `distanceM`.
 */
export const selectNearOptions = (space, featureOptions, stage, { direction, steerRad }, pose) => {
	const { toleranceM, minLengthM = -Infinity, fixedOptions = [] } = stage;
	const targetM = stage.getDistanceM(pose);
	const segment = { steerRad, distanceM: direction };
	const nearOptions = [];
	const addIfNear = ({ cue, cost, errorCost = 0 }) => {
		const distanceM = getCueDistanceM(space, cue, pose, segment);
		if (Math.abs(distanceM - targetM) <= toleranceM && direction * distanceM >= minLengthM)
			nearOptions.push({ cue, cost, errorCost, distanceM });
	};

	if (featureOptions.length > 0) {
		const { wheelbaseM } = space.vehicle;
		const firstPose = advancePose(pose, steerRad, targetM - toleranceM, wheelbaseM);
		const lastPose = advancePose(pose, steerRad, targetM + toleranceM, wheelbaseM);
		for (const { feature, options } of featureOptions) {
			const first = getFeatureCoordinates(feature, firstPose);
			const last = getFeatureCoordinates(feature, lastPose);
			// Solving a cue costs ten times as much as telling whether it comes true between two poses.
			for (let index = 0; index < options.length; index++) {
				const { x, y, z } = options[index].coordinates;
				if ((x * first.x + y * first.y + z * first.z) * (x * last.x + y * last.y + z * last.z) <= 0)
					addIfNear(options[index]);
			}
		}
	}
	fixedOptions.forEach(addIfNear);
	return nearOptions;
};
