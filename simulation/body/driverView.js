import { toRadians } from "../geometry/angles";
import { clamp } from "../geometry/scalars";
import { getCarBody } from "./carBody";
import { getPanelPoint } from "./greenhouse";
import { getInterior } from "./interior";
import { createMirrors } from "./mirrors";
import { getMirrorTilt } from "./mirrorTilt";
import { getWindowMiddle } from "./parts";
import { addScaled, createDirection, createPoint } from "../geometry/vectors";
import { SIDES } from "./sides";
import { getOccluders } from "./visibility";

/** The head yaw at which the lean of a shoulder check starts and at which it is complete. */
const LEAN_START_RAD = toRadians(80);
const LEAN_END_RAD = toRadians(105);

/** Looking across the cabin, the driver leans between the seats; else forward, past the pillar. */
const getFullLean = (eye, yawRad) =>
	Math.sign(yawRad) === Math.sign(eye.y)
		? createPoint(0.1, -0.05 * eye.y, 0.02)
		: createPoint(0.02, -0.55 * eye.y, 0.02);

const createBackupCamera = (body) => {
	const pitchRad = toRadians(-34);
	return {
		position: createPoint(body.rearX + 0.06, 0, body.bumperZ + 0.2),
		direction: createDirection(Math.PI, pitchRad),
		pitchRad,
		horizontalFovRad: toRadians(120),
		verticalFovRad: toRadians(98),
	};
};

const getGazeTargets = (body, eye, mirrors) => {
	const ahead = createPoint(eye.x + 10, eye.y, eye.z - 1);
	const targets = { windshield: ahead, camera: ahead, interior: mirrors.interior.center };
	const z = body.beltZ + 0.18;
	for (const { side, sideName, ySign } of SIDES) {
		targets[`sideWindow${side}`] = getWindowMiddle(body.windows[`frontDoor${side}`], z);
		// On the driver's side this is the blind spot; across the cabin it includes the rear window.
		const shoulderX = ySign === Math.sign(eye.y) ? body.bPillarX - 0.12 : body.rearDoorX;
		targets[`shoulder${side}`] = getPanelPoint(body.panels[sideName], shoulderX, z);
		targets[`mirror${side}`] = mirrors[`mirror${side}`].center;
	}
	return targets;
};

/**
 * Returns what the driver of `vehicle` can see from `seat`, in the car frame. With
 * `seat.isCurbMirrorTilted`, the door mirrors are as `maneuver` needs them in reverse.
 */
export const getDriverView = (vehicle, seat, maneuver) => {
	const body = getCarBody(vehicle);
	const interior = getInterior(body, seat);
	const { eye } = interior;
	const mirrors = createMirrors(
		body,
		eye,
		seat.isCurbMirrorTilted && maneuver ? getMirrorTilt(vehicle, body, eye, maneuver) : null,
	);

	const getEyeAtYaw = (yawRad) => {
		const fraction = (Math.abs(yawRad) - LEAN_START_RAD) / (LEAN_END_RAD - LEAN_START_RAD);
		const clamped = clamp(fraction, 0, 1);
		return addScaled(eye, getFullLean(eye, yawRad), clamped * clamped * (3 - 2 * clamped));
	};
	const leanedEyes = { shoulderL: getEyeAtYaw(Math.PI), shoulderR: getEyeAtYaw(-Math.PI) };

	return {
		body,
		seat,
		interior,
		eye,
		getEye: (gaze) => leanedEyes[gaze] ?? eye,
		getEyeAtYaw,
		gazeTargets: getGazeTargets(body, eye, mirrors),
		mirrors,
		backupCamera: createBackupCamera(body),
		occluders: getOccluders(body, interior),
	};
};

/** Returns the center of projection of the view that `gaze` shows. */
export const getViewpoint = (view, gaze) =>
	gaze === "camera"
		? view.backupCamera.position
		: (view.mirrors[gaze]?.virtualEye ?? view.getEye(gaze));

export const getLayoutDriverView = ({ vehicle, seat, maneuver }) =>
	getDriverView(vehicle, seat, maneuver);
