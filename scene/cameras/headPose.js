import { normalizeAngle } from "../../simulation/geometry/angles";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";

/** Returns a head pose: the car-frame eye, its direction and a factor on the field of view. */
export const createHeadPose = () => ({ x: 0, y: 0, z: 0, yawRad: 0, pitchRad: 0, fieldScale: 1 });

export const moveEye = (head, { x, y, z }) => {
	head.x = x;
	head.y = y;
	head.z = z;
};

export const getPitchRad = (eye, point) =>
	Math.atan2(point.z - eye.z, getHorizontalDistanceM(eye, point));

/** Returns the yaw toward `point` that is within half a turn of `referenceRad`. */
export const getYawRad = (eye, point, referenceRad = 0) =>
	referenceRad + normalizeAngle(Math.atan2(point.y - eye.y, point.x - eye.x) - referenceRad);
