import { MathUtils } from "three";
import { toRadians } from "../../simulation/geometry/angles";
import { interpolate } from "../../simulation/geometry/scalars";
import { getFocalLengthPt } from "./perspectiveCameras";

/** The fraction of the focus's height that a side or rear window fills. */
const WINDOW_FRACTION = 0.8;
/** A narrower focus would not show a whole window with the edges that the cues name. */
const MIN_SIDE_FOV_RAD = toRadians(44);
const MIN_REAR_FOV_RAD = toRadians(36);
/** The windows beyond this yaw are farther from the eye, so MIN_REAR_FOV_RAD spans one. */
const REAR_YAW_RAD = toRadians(125);
/** The magnification sets in between these yaws, as the windshield leaves the view. */
const START_YAW_RAD = toRadians(30);
const END_YAW_RAD = toRadians(75);

/** Returns the horizontal distance from `head` to the side or rear window that it faces. */
const getGlassDistanceM = ({ cabinHalfWidthM, deckX }, head) => {
	const sin = Math.sin(head.yawRad);
	const cos = Math.cos(head.yawRad);
	return Math.min(
		(cabinHalfWidthM - Math.sign(sin) * head.y) / Math.abs(sin),
		cos < 0 ? (deckX - head.x) / cos : Infinity,
	);
};

/** Returns the pitch that is midway between the sill and the top of the window that `head` faces. */
export const getWindowPitchRad = (body, head) => {
	const distanceM = getGlassDistanceM(body, head);
	const { bottom, top } = body.windows.frontDoorL;
	return (Math.atan2(bottom.z - head.z, distanceM) + Math.atan2(top.z - head.z, distanceM)) / 2;
};

/**
 * Returns the factor on the field of view at which the window that `head` faces fills the focus of
 * `renderView`, in place of the roof lining and the seats.
 */
export const getWindowFieldScale = (body, head, renderView) => {
	const { width, height } = renderView.focus;
	const { bottom, top } = body.windows.frontDoorL;
	const turnRad = Math.abs(head.yawRad);
	const rearFraction = MathUtils.smoothstep(turnRad, Math.PI / 2, REAR_YAW_RAD);
	const focalLengthPt = Math.min(
		(WINDOW_FRACTION * height * getGlassDistanceM(body, head)) / (top.z - bottom.z),
		width / (2 * Math.tan(interpolate(MIN_SIDE_FOV_RAD, MIN_REAR_FOV_RAD, rearFraction) / 2)),
	);
	return interpolate(
		1,
		Math.min(1, getFocalLengthPt(renderView) / focalLengthPt),
		MathUtils.smoothstep(turnRad, START_YAW_RAD, END_YAW_RAD),
	);
};
