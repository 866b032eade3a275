import { MathUtils } from "three";
import { toRadians } from "../../simulation/geometry/angles";
import { interpolate } from "../../simulation/geometry/scalars";
import { getFocalLengthPt } from "./perspectiveCameras";

const WINDOW_HEIGHT_M = 0.4;
/** The fraction of the focus's height that a side or rear window fills. */
const WINDOW_FRACTION = 0.7;
/** A narrower focus would not show a whole window with the pillars that the cues name. */
const MIN_FOCUS_FOV_RAD = toRadians(44);
/** The magnification sets in between these yaws, as the windshield leaves the view. */
const START_YAW_RAD = toRadians(30);
const END_YAW_RAD = toRadians(75);

/**
 * Returns the factor on the field of view at which the window that `head` faces fills the focus of
 * `renderView`, in place of the roof lining and the seats.
 */
export const getWindowFieldScale = ({ cabinHalfWidthM, deckX }, head, renderView) => {
	const { width, height } = renderView.focus;
	const sin = Math.sin(head.yawRad);
	const cos = Math.cos(head.yawRad);
	const glassDistanceM = Math.min(
		(cabinHalfWidthM - Math.sign(sin) * head.y) / Math.abs(sin),
		cos < 0 ? (deckX - head.x) / cos : Infinity,
	);
	const focalLengthPt = Math.min(
		(WINDOW_FRACTION * height * glassDistanceM) / WINDOW_HEIGHT_M,
		width / (2 * Math.tan(MIN_FOCUS_FOV_RAD / 2)),
	);
	return interpolate(
		1,
		Math.min(1, getFocalLengthPt(renderView) / focalLengthPt),
		MathUtils.smoothstep(Math.abs(head.yawRad), START_YAW_RAD, END_YAW_RAD),
	);
};
