import { MIRROR_GAZES } from "../../simulation/body";
import { toRadians } from "../../simulation/geometry/angles";
import { getHalfAngleRad } from "./focusLimits";
import { getPitchRad, getYawRad } from "./headPose";
import { getWindowPitchRad } from "./windowFraming";

/** From these yaws, even a phone in portrait shows the blind spot and the rear window. */
const BLIND_SPOT_YAW_RAD = toRadians(90);
const REAR_WINDOW_YAW_RAD = toRadians(155);
const MIRROR_YAW_RANGE_RAD = toRadians(10);
const MIRROR_PITCH_RANGE_RAD = toRadians(20);

const findWindowGaze = (body, head, renderView) => {
	const { yawRad, pitchRad } = head;
	const pitchRangeRad = getHalfAngleRad(head, renderView, renderView.focus.height);
	if (Math.abs(getWindowPitchRad(body, head) - pitchRad) > pitchRangeRad) return null;
	if (Math.abs(yawRad) >= REAR_WINDOW_YAW_RAD) return "rearWindow";
	return yawRad > 0 ? "shoulderL" : "shoulderR";
};

/**
 * Returns the shoulder, window or mirror gaze that `head` amounts to, or null. A view of the seats or
 * the roof lining, with less than half of the window's height in `renderView.focus`, is none.
 */
export const findDraggedGaze = ({ body, gazeTargets }, head, renderView) => {
	const { yawRad, pitchRad } = head;
	if (Math.abs(yawRad) >= BLIND_SPOT_YAW_RAD) return findWindowGaze(body, head, renderView);
	for (let index = 0; index < MIRROR_GAZES.length; index++) {
		const center = gazeTargets[MIRROR_GAZES[index]];
		const isFaced =
			Math.abs(getYawRad(head, center) - yawRad) < MIRROR_YAW_RANGE_RAD &&
			Math.abs(getPitchRad(head, center) - pitchRad) < MIRROR_PITCH_RANGE_RAD;
		if (isFaced) return MIRROR_GAZES[index];
	}
	return null;
};
