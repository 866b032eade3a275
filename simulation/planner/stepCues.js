import { normalizeAngle, toDegrees } from "../geometry/angles";
import { getBoxClearanceM } from "../geometry/boxes";
import { getTargetType } from "../layout/elements";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";
import { observeBumperGap } from "../routines/bumperGap";
import { getCuePoint, getTaughtCue, isCueVisible } from "../routines/cues";
import {
	findAlignmentSubject,
	findGapStartSubject,
	findGapSubject,
	findNearestObstacle,
	FORWARD_GAZES,
} from "../routines/subjects";
import { hasAid } from "../scenario";
import { getVehicleBox } from "../vehicle";
import { findCameraCue } from "./cameraCue";

/**
 * A Cue as a caption, a highlight and a stored attempt need it.
 * @typedef {object} StepCue
 * @property {string} cueType That of the Cue, or "guideline" for a camera cue, "coach" where the coach
 *   says when to stop, or "distance" where the site has nothing to line up with.
 * @property {string} [featureId] What to watch.
 * @property {{ x, y, z } | null} [featurePoint] In the world; null when no view shows it.
 * @property {string} [obstacleType] Of the obstacle that has the feature.
 * @property {string} [partId] The part of the own car.
 * @property {{ x, y, z }} [partPoint] In the car frame. For a line, the road behind the part.
 * @property {number} [offsetM] From the part, along the glass.
 * @property {number} [barIndex] Of the guideline's bar, from the bumper.
 * @property {"before" | "at" | "past"} [timing] Where the line is relative to that bar.
 * @property {number} [gapM]
 * @property {boolean} [isLit] The gap is read from the own car's light on its target.
 * @property {number} [distanceM]
 * @property {number} [angleDeg] The car's angle to the road, or for "angle" in a fix to its final direction.
 */

const ALIGNMENT_FEATURE_IDS = { curb: "curb", bay: "bayLines", lane: "road" };

/** No driver's error takes the car this much further than the plan. */
const MAX_BUMPER_STOP_GAP_M = 1.5;

const toStatedDegrees = (angleRad) => Math.round(Math.abs(toDegrees(normalizeAngle(angleRad))));

/** Returns what a caption says of `cue`. */
const describeCue = (space, cue, { rule, endPose, segments }) => {
	const { cueType, sightLine, featureId, targetId, gapM } = cue;
	if (sightLine && space.features.has(featureId)) {
		const feature = space.features.get(featureId);
		const { obstacleType } = feature.obstacle ?? feature;
		return {
			cueType,
			featureId,
			obstacleType,
			partId: sightLine.partId,
			offsetM: sightLine.offsetM,
		};
	}
	if (targetId) {
		const curb = space.targets[targetId].curbProbes[0]?.curb;
		const curbType = curb?.isHigh ? getTargetType(curb) : undefined;
		// A bay has no car in front or behind.
		const isBayNeighbor =
			space.layout.siteType === "lot" && space.targets[targetId].shapes.length > 0;
		return {
			cueType,
			featureId: isBayNeighbor ? "neighbors" : targetId,
			obstacleType: findNearestObstacle(space, targetId, endPose)?.obstacleType ?? curbType,
			gapM,
		};
	}
	if (cueType === "gapStart") {
		const { obstacle } = space.features.get("rearNeighbor.frontCorner") ?? {};
		return { cueType, obstacleType: obstacle?.obstacleType };
	}
	if (cueType === "angle") {
		const baseRad = rule.fixId ? 0 : space.layout.targetPose.headingRad;
		return { cueType, angleDeg: toStatedDegrees(baseRad + cue.angleRad) };
	}
	if (cueType === "parallel") {
		return {
			cueType,
			featureId: cue.isAlongRoad ? "road" : ALIGNMENT_FEATURE_IDS[space.layout.maneuver.goalRegion],
		};
	}
	return sightLine || cueType === "geometric"
		? { cueType: "distance", distanceM: Math.abs(segments[0].distanceM) }
		: { cueType, gapM };
};

const findSubject = (space, cue, { rule: { direction }, endPose }, firstGazes) => {
	if (cue.sightLine && space.features.has(cue.featureId)) {
		const { gaze, point, groundPoint } = cue.sightLine;
		return {
			gaze,
			point:
				cue.cueType !== "bearing" || isCueVisible(space, cue, endPose, direction)
					? getCuePoint(space, cue, endPose)
					: null,
			partPoint: cue.cueType === "edge" ? groundPoint : point,
		};
	}
	if (cue.targetId) {
		const subject = findGapSubject(space, cue, endPose, direction, firstGazes);
		const lightSubject =
			cue.cueType === "gap" &&
			subject.gaze !== "camera" &&
			observeBumperGap(space, cue, endPose, direction)?.lightSubject;
		if (lightSubject) return { ...lightSubject, isLit: true };
		if (direction < 0 || FORWARD_GAZES.includes(subject.gaze)) return subject;
	}
	if (cue.cueType === "gapStart") return findGapStartSubject(space, endPose);
	if (cue.cueType === "centered")
		return findGapSubject(
			space,
			{ targetId: direction > 0 ? "front" : "rear" },
			endPose,
			direction,
			firstGazes,
		);
	if (cue.cueType === "parallel" && !cue.isAlongRoad)
		return findAlignmentSubject(space, endPose, direction, firstGazes);
	return { gaze: direction > 0 ? "windshield" : (firstGazes[0] ?? "interior"), point: null };
};

/** Tells whether a stop's `cue` is for a parked car that the leading bumper can reach on `leg`. */
const isBumperStop = (
	space,
	{ cueType, targetId },
	{ rule: { direction }, startPose, endPose },
) => {
	if (cueType !== "gap" || targetId !== (direction > 0 ? "front" : "rear")) return false;
	const { layout, vehicle } = space;
	if (layout.siteType !== "street") return false;
	const obstacle = findNearestObstacle(space, targetId, endPose);
	const { x } = getVehicleBox(vehicle, startPose);
	const isAlongside =
		direction * (x - layout.spot.x) + vehicle.lengthM / 2 > layout.spot.lengthM / 2;
	return (
		!isAlongside &&
		OBSTACLE_TYPES[obstacle.obstacleType].shape === "vehicle" &&
		getBoxClearanceM(obstacle, getVehicleBox(vehicle, endPose)) < MAX_BUMPER_STOP_GAP_M
	);
};

const hasTarget = ({ targets }, { cueType, targetId }) =>
	cueType !== "roll" &&
	(cueType !== "gap" || targets[targetId].shapes.length + targets[targetId].curbProbes.length > 0);

/** Returns the `gaze`, `cue`, `stopCues` and `cameraCue` of the step for `leg`, with the spot on the right. */
export const createStepCues = (space, leg, aid) => {
	const { rule, endPose } = leg;
	const cue = getTaughtCue(leg.cue);
	const isReversing = rule.direction < 0;
	const usesCamera = isReversing && hasAid({ aid }, "camera");
	const { gaze, point, ...cueFields } = findSubject(space, cue, leg, usesCamera ? ["camera"] : []);
	const describeStop = (stopCue) => {
		const description = describeCue(space, getTaughtCue(stopCue), leg);
		return !usesCamera && isBumperStop(space, stopCue, leg)
			? { ...description, isLit: true }
			: description;
	};
	const cameraCue =
		cue.cueType === "edge" &&
		isReversing &&
		hasAid({ aid }, "guidelines") &&
		findCameraCue(space.vehicle, space.features.get(cue.featureId).line, leg);

	return {
		gaze,
		cue: {
			angleDeg: toStatedDegrees(endPose.headingRad),
			...describeCue(space, cue, leg),
			featurePoint: point,
			...cueFields,
		},
		stopCues: [rule.cue, ...rule.stops.map((stop) => stop.cue)]
			.filter((other) => other !== leg.cue && hasTarget(space, other))
			.map(describeStop)
			.filter(({ cueType }) => cueType !== "distance"),
		cameraCue: cameraCue ? { ...cameraCue, featureId: cue.featureId } : null,
	};
};
