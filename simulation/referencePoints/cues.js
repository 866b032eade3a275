// Gives each leg the cue that ends it and the gaze that shows the cue. Poses are in the real frame.
import { isPointVisible } from "../body";
import { normalizeAngle, toDegrees } from "../geometry/angles";
import { getBoxClearanceM } from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { interpolate } from "../geometry/scalars";
import { roundStatedDistanceM } from "../planner/routes";
import { findFirstResult } from "../search";
import { getVehicleBox } from "../vehicle";
import { isFeatureExposed } from "./features";
import { getWorldViewpoint } from "./sight";

/** The gazes to try for a cue without a landmark, for a spot on the right. */
const FORWARD_GAZES = ["windshield", "sideWindowR", "sideWindowL", "mirrorR"];
const REVERSE_GAZES = ["mirrorR", "mirrorL", "interior", "shoulderR", "shoulderL", "windshield"];
const REVERSE_GAP_GAZES = ["interior", ...REVERSE_GAZES];
const CURB_OFFSETS_M = [0.5, 1.2, 2, 3, 5, 8];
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

/** Returns the top of `curb` beside and behind the car, which a door mirror shows. */
const getCurbSubject = (curb, pose) => ({
	gazes: REVERSE_GAZES,
	points: CURB_OFFSETS_M.map((offsetM) => ({
		x: pose.x - offsetM * Math.cos(pose.headingRad),
		y: curb.y,
		z: curb.heightM,
	})),
});

/** Returns what the car is aligned with: the curb, the bay's lines, or nothing but the way ahead. */
const getAlignmentSubject = ({ siteType, curbs, markings }, leg, pose) => {
	const isInLane = ["joinLane", "returnToLane"].includes(leg.textKey);
	if (siteType === "street" && !isInLane) return getCurbSubject(curbs[0], pose);
	if (isInLane || leg.distanceM > 0) return null;
	const points = markings
		.filter(({ lineNumber }) => Math.abs(lineNumber) === 1)
		.flatMap(({ x1, y1, x2, y2 }) =>
			[0.5, 0.75, 0.95].map((fraction) =>
				interpolatePoint({ x: x1, y: y1 }, { x: x2, y: y2 }, fraction, 0),
			),
		);
	return { gazes: REVERSE_GAZES, points };
};

const createGapCue = (layout, { obstacleIndex, curbIndex, gapM }, pose, direction) => {
	const obstacle = layout.obstacles[obstacleIndex];
	if (!obstacle) {
		return {
			cue: { cueType: "gap", curbIndex, gapM },
			subject: getCurbSubject(layout.curbs[curbIndex], pose),
		};
	}
	return {
		cue: { cueType: "gap", obstacleIndex, gapM },
		subject: {
			obstacle,
			gazes: direction > 0 ? FORWARD_GAZES : REVERSE_GAP_GAZES,
			points: getObstaclePoints(obstacle, getVehicleBox(layout.vehicle, pose)),
		},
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
		return { cue: { cueType: "parallel" }, subject: getAlignmentSubject(layout, leg, pose) };
	}
	if (direction > 0 && leg.textKey === "center") {
		return createGapCue(layout, measureFrontGap(layout, pose), pose, direction);
	}
	const cue =
		leg.isTurn && leg.steerRad !== 0
			? { cueType: "angle" }
			: { cueType: "distance", distanceM: Math.abs(leg.distanceM) };
	return { cue, subject: null };
};

/** `subject` is what the cue is about: its `points` and the `gazes` to try, both best first. */
const findVisiblePoint = (sight, pose, direction, subject) => {
	const visible = findFirstResult(subject?.gazes.map(sight.orientName) ?? [], (gaze) => {
		const viewpoint = getWorldViewpoint(sight.view, gaze, pose);
		const visiblePoint = subject.points.find(
			(point) =>
				isPointVisible(sight.view, gaze, toLocalPoint(pose, point)) &&
				isFeatureExposed(sight.occluders, { point, obstacle: subject.obstacle }, viewpoint),
		);
		return visiblePoint && { gaze, point: visiblePoint };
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
				featureId: feature.id,
				featurePoint: feature.point,
			},
		};
	}
	const { cue, subject } = createMeasuredCue(sight.layout, leg, pose);
	const { gaze, point } = findVisiblePoint(sight, pose, Math.sign(leg.distanceM), subject);
	return { gaze, cue: { ...cue, angleDeg, featurePoint: point } };
};
