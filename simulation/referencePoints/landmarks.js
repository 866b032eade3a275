// A landmark pairs a part of the learner's car with a feature of the world. They line up when the
// feature lies in the vertical plane through the viewpoint and the part.
// Poses and steering are in the planner's frame (spot on the right); features are in the real one.
import { isPointVisible } from "../body";
import { toRadians } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";
import { advancePose } from "../kinematics";
import { isFeatureExposed } from "./features";
import { getWorldViewpoint } from "./sight";

const { abs, atan2, max, min, sqrt, tan } = Math;

/** A pair that lines up this close to the start of an arc is no cue for a later point on it. */
const START_MARGIN_M = 0.15;

/** A line-up that changes more slowly than this per meter driven is harder to time, and costs more. */
const GOOD_BEARING_RATE = toRadians(10);
const MIN_BEARING_RATE = toRadians(1.5);
/** A feature stands this far above the window sill or hood, so that more than its tip shows. */
const SILL_MARGIN_M = 0.03;
const TRAVEL_MARGIN_M = 0.01;

/** Returns the distance of straight driving after which the car-frame `point` is on the line. */
const solveStraight = ({ origin, directionX, directionY }, point, result) => {
	const rangeM = (point.y - origin.y) / directionY;
	result.distanceM = rangeM > 0 ? point.x - origin.x - rangeM * directionX : NaN;
	result.bearingRate = abs(directionY) / rangeM;
};

/** The same for an arc, on which `point` orbits (0, `radiusM`). The first line-up is the one. */
const solveArc = ({ origin, directionX, directionY }, point, radiusM, direction, result) => {
	const pointY = point.y - radiusM;
	const originY = origin.y - radiusM;
	const nearestM = -(origin.x * directionX + originY * directionY);
	const squaredHalfChord =
		nearestM * nearestM +
		point.x * point.x +
		pointY * pointY -
		origin.x * origin.x -
		originY * originY;
	result.distanceM = direction * Infinity;
	if (squaredHalfChord <= 0) return;
	const halfChordM = sqrt(squaredHalfChord);
	for (let sign = -1; sign <= 1; sign += 2) {
		const rangeM = nearestM + sign * halfChordM;
		if (rangeM <= 0) continue;
		const x = origin.x + rangeM * directionX;
		const y = originY + rangeM * directionY;
		const distanceM = radiusM * atan2(x * pointY - y * point.x, x * point.x + y * pointY);
		if (distanceM * direction > -START_MARGIN_M && abs(distanceM) < abs(result.distanceM)) {
			result.distanceM = distanceM;
			result.bearingRate = halfChordM / abs(rangeM * radiusM);
		}
	}
};

/** Returns those of the ranked `sightLines` that pass through the bounding box of `points`. */
const selectCrossingLines = (sightLines, points) => {
	const xs = points.map(({ x }) => x);
	const ys = points.map(({ y }) => y);
	const [minX, maxX, minY, maxY] = [min(...xs), max(...xs), min(...ys), max(...ys)];
	return sightLines.filter(
		({ item: { directionX, directionY, offsetM } }) =>
			abs(directionX * (minY + maxY) - directionY * (minX + maxX) - 2 * offsetM) <=
			abs(directionX) * (maxY - minY) + abs(directionY) * (maxX - minX),
	);
};

/**
 * Returns, for each of `starts` ({ pose, range }), the landmarks that line up within `range` of
 * driving from `pose`, visible or not.
 */
export const findLineUps = (sight, candidates, starts, steerRad) => {
	const { vehicle, roadSign } = sight.layout;
	const getPoses = (rangeKey) =>
		starts.map(({ pose, range }) =>
			sight.orientPose(advancePose(pose, steerRad, range[rangeKey], vehicle.wheelbaseM)),
		);
	const endPoses = [...getPoses("minM"), ...getPoses("maxM")];
	const points = endPoses.map(() => ({}));
	const startPoses = starts.map(({ pose }) => sight.orientPose(pose));
	const radiusM = (roadSign * vehicle.wheelbaseM) / tan(steerRad);
	const solution = { distanceM: NaN, bearingRate: NaN };
	const landmarkLists = starts.map(() => []);

	for (const { feature, cost, sightLines } of candidates) {
		endPoses.forEach((pose, index) => toLocalPoint(pose, feature.point, points[index]));
		// Most features stay on one side of most lines, and testing that is far cheaper than solving.
		for (const { item: sightLine, cost: lineCost } of selectCrossingLines(sightLines, points)) {
			const { directionX, directionY, offsetM } = sightLine;
			for (let index = 0; index < starts.length; index++) {
				const first = points[index];
				const last = points[starts.length + index];
				const firstSideM = directionX * first.y - directionY * first.x - offsetM;
				if (firstSideM * (directionX * last.y - directionY * last.x - offsetM) > 0) continue;

				const { minM, maxM } = starts[index].range;
				const point = toLocalPoint(startPoses[index], feature.point);
				if (steerRad === 0) solveStraight(sightLine, point, solution);
				else solveArc(sightLine, point, radiusM, Math.sign(maxM), solution);
				const { distanceM, bearingRate } = solution;
				if (distanceM >= minM && distanceM <= maxM && bearingRate >= MIN_BEARING_RATE) {
					const rateCost = max(0, GOOD_BEARING_RATE / bearingRate - 1);
					landmarkLists[index].push({
						feature,
						sightLine,
						distanceM,
						cost: cost + lineCost + rateCost,
					});
				}
			}
		}
	}
	return landmarkLists;
};

/** Tells whether the driver sees `landmark` on both sides of its line-up, driving from `startPose`. */
export const isLandmarkVisible = (
	sight,
	{ feature, sightLine, distanceM },
	startPose,
	steerRad,
) => {
	const { view, layout, occluders } = sight;
	const { gaze } = sightLine.part;
	const getPose = (offsetM) =>
		sight.orientPose(
			advancePose(startPose, steerRad, distanceM + offsetM, layout.vehicle.wheelbaseM),
		);
	const isInView = (offsetM, dropM) => {
		const point = toLocalPoint(getPose(offsetM), feature.point);
		point.z -= dropM;
		return isPointVisible(view, gaze, point);
	};
	return (
		isInView(0, SILL_MARGIN_M) &&
		isFeatureExposed(occluders, feature, getWorldViewpoint(view, gaze, getPose(0))) &&
		isInView(-TRAVEL_MARGIN_M, 0) &&
		isInView(TRAVEL_MARGIN_M, 0)
	);
};

/** Returns the best-ranked visible landmark within `range`, or undefined. */
export const findBestLandmark = (sight, candidates, pose, steerRad, range) =>
	findLineUps(sight, candidates, [{ pose, range }], steerRad)[0]
		.sort((first, second) => first.cost - second.cost)
		.find((landmark) => isLandmarkVisible(sight, landmark, pose, steerRad));
