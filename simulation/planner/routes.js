// A route is { pose, legs }: the legs driven so far and the pose after them. A leg becomes one step:
// { textKey, steerRad, distanceM }, with `segments` when the steering varies, and with what ends
// it: a `landmark`, a clearance `limit` or `isAligned`. A function that fails returns null, and
// passes a null route on.
import { roundToMultiple } from "../geometry/scalars";
import { getEndPose } from "../kinematics";
import { MAX_STEER_RAD } from "../vehicle";
import { sweepSegment } from "./space";

export const FULL_LEFT = MAX_STEER_RAD;
export const FULL_RIGHT = -MAX_STEER_RAD;

/** The shortest leg that a plan asks for, unless it ends with the car aligned. */
export const MIN_LEG_M = 0.12;

/** Rounds a distance that a caption states. */
export const roundStatedDistanceM = (distanceM) =>
	roundToMultiple(distanceM, Math.abs(distanceM) < 1 ? 0.05 : 0.1);

export const startRoute = (pose) => ({ pose, legs: [] });

export const getLegSegments = ({ segments, steerRad, distanceM }) =>
	segments ?? [{ distanceM, steerRad }];

/** Returns the full-lock leg that changes the heading by `turnRad`. */
export const createArcLeg = (space, textKey, steerRad, turnRad) => ({
	textKey,
	steerRad,
	distanceM: Math.sign(steerRad) * space.vehicle.turningRadiusM * turnRad,
});

/** Appends `leg` without a clearance check. */
export const appendLeg = (space, route, leg) => ({
	pose: getEndPose(route.pose, getLegSegments(leg), space.vehicle.wheelbaseM),
	legs: [...route.legs, leg],
});

/** Appends `legs`, or returns null when one of them comes closer than `clearanceM` to anything. */
export const appendClearLegs = (space, route, legs, clearanceM) => {
	if (!route) return null;
	let { pose } = route;
	for (const segment of legs.flatMap(getLegSegments)) {
		if (sweepSegment(space, pose, segment, clearanceM).limit) return null;
		pose = getEndPose(pose, [segment], space.vehicle.wheelbaseM);
	}
	return { pose, legs: [...route.legs, ...legs] };
};

/** Appends as much of `leg` as keeps `clearanceM`. */
export const appendLegToLimit = (space, route, leg, clearanceM) => {
	const { distanceM, limit } = sweepSegment(space, route.pose, leg, clearanceM);
	return appendLeg(space, route, limit ? { ...leg, distanceM, limit, isAligned: false } : leg);
};

export const getLastLegLengthM = (route) => Math.abs(route.legs.at(-1).distanceM);
