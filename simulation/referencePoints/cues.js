// Gives each leg the cue that ends it and the gaze that shows the cue. Poses are in the real frame.
import { isPointVisible } from "../body";
import { normalizeAngle, toDegrees } from "../geometry/angles";
import { getBoxClearanceM } from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { interpolate } from "../geometry/scalars";
import { findFirstResult, roundStatedDistanceM } from "../planner/routes";
import { getVehicleBox } from "../vehicle";

/** The gazes to try for a cue without a landmark, for a spot on the right. */
const FORWARD_GAZES = ["windshield", "sideWindowR", "sideWindowL", "mirrorR"];
const REVERSE_GAZES = ["mirrorR", "mirrorL", "interior", "shoulderR", "shoulderL", "windshield"];
const CURB_OFFSETS_M = [2, 3, 5, 8, 12, 16, 22];
const HORIZON_DISTANCE_M = 12;

const interpolatePoint = (from, to, fraction, z) => ({
	x: interpolate(from.x, to.x, fraction),
	y: interpolate(from.y, to.y, fraction),
	z,
});

/** Returns points from the nearest one on `obstacle` up toward its middle, which shows more easily. */
const getObstaclePoints = (obstacle, vehicleBox) => {
	const nearestPoint = {};
	getBoxClearanceM(obstacle, vehicleBox, nearestPoint);
	return [
		interpolatePoint(nearestPoint, obstacle, 0, 0.6),
		interpolatePoint(nearestPoint, obstacle, 0.1, 0.85),
		interpolatePoint(nearestPoint, obstacle, 0.5, 1.05),
		interpolatePoint(nearestPoint, obstacle, 0.9, 1.35),
	];
};

const getCurbPoints = (curb, pose, direction) =>
	CURB_OFFSETS_M.map((offsetM) => ({
		x: pose.x + direction * offsetM * Math.cos(pose.headingRad),
		y: curb.y,
		z: curb.heightM,
	}));

/** Returns points on what the car is aligned with: the curb, or the bay's lines and axis. */
const getAlignmentPoints = (layout, pose, direction) => {
	if (layout.siteType === "street") return getCurbPoints(layout.curbs[0], pose, direction);
	return layout.markings
		.filter(({ lineNumber }) => direction < 0 && Math.abs(lineNumber) === 1)
		.flatMap(({ x1, y1, x2, y2 }) =>
			[0.5, 0.75, 0.95].map((fraction) =>
				interpolatePoint({ x: x1, y: y1 }, { x: x2, y: y2 }, fraction, 0),
			),
		);
};

const createGapCue = (layout, { obstacleIndex, curbIndex, gapM }, pose, direction) => {
	const obstacle = layout.obstacles[obstacleIndex];
	return obstacle
		? {
				cue: { cueType: "gap", obstacleIndex, gapM },
				points: getObstaclePoints(obstacle, getVehicleBox(layout.vehicle, pose)),
			}
		: {
				cue: { cueType: "gap", curbIndex, gapM },
				points: getCurbPoints(layout.curbs[curbIndex], pose, direction),
			};
};

/** Returns the gap to the car in front at `pose`, as a limit. */
const measureFrontGap = (layout, pose) => {
	const obstacleIndex = layout.obstacles.findIndex(({ role }) => role === "frontCar");
	const gapM = getBoxClearanceM(
		layout.obstacles[obstacleIndex],
		getVehicleBox(layout.vehicle, pose),
	);
	return { obstacleIndex, gapM: roundStatedDistanceM(gapM) };
};

const createMeasuredCue = (layout, leg, pose) => {
	const direction = Math.sign(leg.distanceM);
	if (leg.limit) return createGapCue(layout, leg.limit, pose, direction);
	if (leg.isAligned) {
		return { cue: { cueType: "parallel" }, points: getAlignmentPoints(layout, pose, direction) };
	}
	if (direction > 0 && leg.textKey === "center") {
		return createGapCue(layout, measureFrontGap(layout, pose), pose, direction);
	}
	const cue =
		leg.isTurn && leg.steerRad !== 0
			? { cueType: "angle" }
			: { cueType: "distance", distanceM: Math.abs(leg.distanceM) };
	return { cue, points: [] };
};

const findVisiblePoint = (sight, pose, direction, points) => {
	const gazes = (direction > 0 ? FORWARD_GAZES : REVERSE_GAZES).map(sight.orientName);
	const visible = findFirstResult(gazes, (gaze) => {
		const point = points.find((item) => isPointVisible(sight.view, gaze, toLocalPoint(pose, item)));
		return point && { gaze, point };
	});
	if (visible) return visible;
	// With nothing to point at, the driver looks where the car is going.
	const { eye } = sight.view;
	const point = { x: direction * HORIZON_DISTANCE_M, y: direction > 0 ? eye.y : 0, z: eye.z - 0.2 };
	return { gaze: direction > 0 ? "windshield" : "interior", point: toWorldPoint(pose, point) };
};

/** Returns the `gaze` and the `cue` of `leg`, which ends at `pose`. */
export const createCue = (sight, leg, pose) => {
	const angleDeg = Math.round(Math.abs(toDegrees(normalizeAngle(pose.headingRad))));
	if (leg.landmark) {
		const { feature, sightLine } = leg.landmark;
		return {
			gaze: sightLine.part.gaze,
			cue: {
				cueType: "landmark",
				angleDeg,
				partId: sightLine.part.id,
				partPoint: sightLine.part.point,
				featureId: `${feature.owner}.${feature.name}`,
				featurePoint: feature.point,
			},
		};
	}
	const { cue, points } = createMeasuredCue(sight.layout, leg, pose);
	const { gaze, point } = findVisiblePoint(sight, pose, Math.sign(leg.distanceM), points);
	return { gaze, cue: { ...cue, angleDeg, featurePoint: point } };
};
