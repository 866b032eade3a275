import { normalizeAngle } from "../geometry/angles";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { getLength, subtractPoints } from "../geometry/vectors";
import { advancePose } from "../kinematics";
import { sweepSegment } from "../physics/sweep";
import { DRIVER_ERRORS } from "../referencePoints/driverErrors";
import { getLineCrossingM, getPointLineUpM } from "../referencePoints/lineUps";
import { isFeatureExposed } from "../referencePoints/occlusion";
import { getEndGapM, getFrontGapM } from "../rules/passLimits";
import { getCenterOffsetM, getGear } from "../vehicle";

/**
 * What ends a leg.
 * @typedef {object} Cue
 * @property {string} cueType
 *   "landmark": the point feature `featureId` lines up with the part of `sightLine`.
 *   "edge": the line feature `featureId` reaches the road behind the part of `sightLine`.
 *   "bearing": the far end of the road lines up with the part of `sightLine`.
 *   "parallel", "angle": the car is parallel, or at `angleRad`, to its final direction.
 *   "gap": the car is `gapM` from the obstacles or the curb of `targetId`.
 *   "centered": the car is in the middle of the spot's length.
 *   "spacing": the nose is `gapM` behind the front end of the spot.
 *   "pastSpot": the tail is `gapM` beyond the front end of the spot.
 *   "gapStart": the driver is level with the rear end of the spot.
 *   "midLane": the middle of the car, going straight, reaches the middle of the lane.
 *   "roll": the car has moved `distanceM`. Nothing that follows depends on that distance.
 *   "geometric": `getDistanceM(pose)`, the exact point that a visible cue is then fitted to.
 */

/** A part hides the line where they meet, so visibility is tested this far to either side. */
const EDGE_TEST_OFFSETS_M = [0, 0.35, -0.35, 1, -1, 1.5, -1.5];
const ROAD_END_M = 80;
/** The wheel is straightened on the move, so even a centered car rolls this far. */
const MIN_CENTERING_M = 0.08;

const getCurvature = ({ vehicle }, steerRad) => Math.tan(steerRad) / vehicle.wheelbaseM;

const getHeadingDistanceM = (space, { angleRad = 0 }, pose, { steerRad }, errorRad) =>
	normalizeAngle(space.layout.targetPose.headingRad + angleRad + errorRad - pose.headingRad) /
	getCurvature(space, steerRad);

const getEdgeDistanceM = (space, { sightLine, featureId }, pose, { steerRad }, errorRad) => {
	const { line } = space.features.get(featureId);
	const solve = (offsetM) =>
		getLineCrossingM(sightLine.groundPoint, line, offsetM, pose, getCurvature(space, steerRad));
	const distanceM = solve(0);
	if (errorRad === 0) return distanceM;
	// From the height z and the offset y, the line lies in a plane that leans by atan(y / z). The more the
	// sight line runs along the line, the further an error across it turns that plane.
	const endPose = advancePose(pose, steerRad, distanceM, space.vehicle.wheelbaseM);
	const { y, z } = toLocalPoint(line, toWorldPoint(endPose, sightLine.origin));
	const rangeM = getLength(subtractPoints(sightLine.groundPoint, sightLine.origin));
	return solve(y - z * Math.tan(Math.atan2(y, z) + (errorRad * rangeM) / Math.hypot(y, z)));
};

const getSpacingDistanceM = ({ layout }, { gapM }, pose, segment, error) => {
	const direction = Math.sign(segment.distanceM);
	const offsetM = getFrontGapM(layout, pose) - gapM * (1 - error);
	return direction * Math.max(MIN_CENTERING_M, direction * offsetM);
};

/** Each returns a signed distance. `error` is an angle, or a fraction of a distance. */
const CUE_SOLVERS = {
	landmark: (space, { sightLine, featureId }, pose, { steerRad }, errorRad) => {
		const feature = space.features.get(featureId);
		if (!feature) return NaN;
		const bearingRad =
			errorRad && Math.atan2(sightLine.directionY, sightLine.directionX) + errorRad;
		const line = errorRad
			? {
					origin: sightLine.origin,
					directionX: Math.cos(bearingRad),
					directionY: Math.sin(bearingRad),
				}
			: sightLine;
		return getPointLineUpM(line, feature.point, pose, getCurvature(space, steerRad));
	},
	edge: getEdgeDistanceM,
	bearing: (space, { sightLine: { directionX, directionY } }, pose, { steerRad }, errorRad) =>
		normalizeAngle(errorRad - Math.atan2(directionY, directionX) - pose.headingRad) /
		getCurvature(space, steerRad),
	parallel: getHeadingDistanceM,
	angle: getHeadingDistanceM,
	gap: (space, { targetId, gapM }, pose, segment, error) => {
		const { distanceM, limit } = sweepSegment(
			space.targets[targetId],
			pose,
			segment,
			gapM * (1 + error),
		);
		return limit ? distanceM : NaN;
	},
	centered: (space, _, ...parameters) =>
		getSpacingDistanceM(space, { gapM: getEndGapM(space.layout) }, ...parameters),
	spacing: getSpacingDistanceM,
	pastSpot: ({ layout, vehicle }, { gapM }, pose, _, error) =>
		// The driver judges the whole distance from the seat, which is about the middle of the car.
		getFrontGapM(layout, pose) + vehicle.lengthM / 2 + (vehicle.lengthM / 2 + gapM) * (1 + error),
	gapStart: ({ layout: { spot }, sights }, _, pose, __, error) => {
		const eye = toWorldPoint(pose, sights.drive.view.eye);
		// The further the row is from the driver, the harder it is to tell what is level.
		return spot.x - spot.lengthM / 2 - eye.x + error * (eye.y - spot.widthM);
	},
	midLane: ({ layout, vehicle }, _, pose, __, error) =>
		(layout.targetPose.y - pose.y) / Math.sin(pose.headingRad) -
		getCenterOffsetM(vehicle) * (1 - error),
	roll: (_, cue, __, segment, error) => Math.sign(segment.distanceM) * cue.distanceM * (1 + error),
	geometric: (_, cue, pose) => cue.getDistanceM(pose),
};

/**
 * Returns the signed distance from `pose` at which `cue` comes true, or NaN if it never does.
 * `segment` gives the steering, the direction and how far to look for a gap.
 */
export const getCueDistanceM = (space, cue, pose, segment, error = 0) =>
	CUE_SOLVERS[cue.cueType](space, cue, pose, segment, error);

/** Returns the limits of the independent errors that add up to the `error` of `cue`. */
export const getCueErrorLimits = ({ cueType, sightLine }) => {
	// The road's far end is no edge: finding it is as hard as telling what is parallel to the road.
	const featureErrorRad = cueType === "bearing" ? DRIVER_ERRORS.parallelRad : 0;
	if (sightLine) return [sightLine.partErrorRad, sightLine.offsetErrorRad, featureErrorRad];
	if (cueType === "parallel") return [DRIVER_ERRORS.parallelRad];
	return [
		cueType === "angle" ? DRIVER_ERRORS.statedAngleRad : DRIVER_ERRORS.statedDistanceFraction,
	];
};

/** Returns the world point that a `cue` with a sight line is about when the car is at `pose`. */
export const getCuePoint = (space, { cueType, sightLine, featureId }, pose, alongM = 0) => {
	if (cueType === "bearing") {
		const eye = toWorldPoint(pose, sightLine.origin);
		return { x: eye.x + ROAD_END_M, y: eye.y, z: 0 };
	}
	const { point, line } = space.features.get(featureId);
	if (point) return point;
	const x = toLocalPoint(line, toWorldPoint(pose, sightLine.groundPoint)).x + alongM;
	return x >= 0 && x <= line.lengthM ? toWorldPoint(line, { x, y: 0 }) : null;
};

const isInSight = (space, sight, pose, gaze, feature) =>
	sight.isPointVisible(gaze, toLocalPoint(pose, feature.point)) &&
	isFeatureExposed(sight.view, space.occluders, pose, gaze, feature);

/** Tells whether the driver sees a `cue` with a sight line at `pose`, moving in `direction`. */
export const isCueVisible = (space, cue, pose, direction, raiseM = 0) => {
	const sight = space.sights[getGear(direction)];
	const { gaze, onlyCueType } = cue.sightLine;
	if (cue.cueType === "landmark") {
		const { point, normal, obstacle } = space.features.get(cue.featureId);
		const raisedPoint = obstacle && raiseM ? { ...point, z: point.z + raiseM } : point;
		return isInSight(space, sight, pose, gaze, { point: raisedPoint, normal, obstacle });
	}
	const offsetCount = cue.cueType === "bearing" ? 1 : onlyCueType ? EDGE_TEST_OFFSETS_M.length : 3;
	for (let index = 0; index < offsetCount; index++) {
		const point = getCuePoint(space, cue, pose, EDGE_TEST_OFFSETS_M[index]);
		if (!point && index === 0) return false;
		if (point && isInSight(space, sight, pose, gaze, { point })) return true;
	}
	return false;
};

export const areCuesVisible = (space, { legs }) =>
	legs.every(
		({ cue, rule, endPose }) => !cue.sightLine || isCueVisible(space, cue, endPose, rule.direction),
	);

/** Returns the cue that the learner is given for `cue`. */
export const getTaughtCue = (cue) => cue.taughtCue ?? cue;
