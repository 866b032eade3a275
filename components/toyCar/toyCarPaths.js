import { toWorldPoint } from "../../simulation/geometry/frames";
import { getTurnCenter } from "../../simulation/kinematics";
import { formatCircle, formatPolyline } from "../diagrams/svgPaths";
import { getWheels } from "../diagrams/wheels";

const EMPTY_PATH = "M0 0";
const STRAIGHT_LINE_REACH_M = 40;

/** Returns the circle that the middle of the rear axle follows, or null with straight wheels. */
const getTurningCircle = ({ wheelbaseM }, pose) => {
	if (pose.steerRad === 0) return null;
	const signedRadiusM = wheelbaseM / Math.tan(pose.steerRad);
	return { ...getTurnCenter(pose, signedRadiusM), radiusM: Math.abs(signedRadiusM) };
};

export const formatTurningCircle = (vehicle, pose) => {
	const circle = getTurningCircle(vehicle, pose);
	if (circle) return formatCircle(circle.x, circle.y, circle.radiusM);
	return formatPolyline(
		[-STRAIGHT_LINE_REACH_M, STRAIGHT_LINE_REACH_M].map((x) => toWorldPoint(pose, { x, y: 0 })),
	);
};

/** The line of the rear axle out to the center of the turn, which is always on that line. */
export const formatTurningRadius = (vehicle, pose) => {
	const circle = getTurningCircle(vehicle, pose);
	return circle
		? formatPolyline([pose, circle]) + formatCircle(circle.x, circle.y, 0.11)
		: EMPTY_PATH;
};

const formatTracks = (vehicle, trail, isFront) =>
	getWheels(vehicle)
		.filter((wheel) => wheel.isFront === isFront)
		.map((wheel) => formatPolyline(trail.map((pose) => toWorldPoint(pose, wheel))))
		.join("");

export const formatFrontTracks = (vehicle, trail) => formatTracks(vehicle, trail, true);

export const formatRearTracks = (vehicle, trail) => formatTracks(vehicle, trail, false);
