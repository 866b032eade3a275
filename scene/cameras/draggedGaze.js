import { MIRROR_GAZES } from "../../simulation/body";
import { toRadians } from "../../simulation/geometry/angles";
import { getPitchRad, getYawRad } from "./headPose";

/** From these yaws, even a phone in portrait shows the blind spot and the rear window. */
const BLIND_SPOT_YAW_RAD = toRadians(90);
const REAR_WINDOW_YAW_RAD = toRadians(155);
/** Below this pitch, the view shows the seats. */
const MIN_PITCH_RAD = toRadians(-32);
const MIRROR_YAW_RANGE_RAD = toRadians(10);
const MIRROR_PITCH_RANGE_RAD = toRadians(20);

/** Returns the shoulder, window or mirror gaze that `head` amounts to, or null. */
export const findDraggedGaze = ({ gazeTargets }, head) => {
	const { yawRad, pitchRad } = head;
	if (pitchRad < MIN_PITCH_RAD) return null;
	if (Math.abs(yawRad) >= REAR_WINDOW_YAW_RAD) return "rearWindow";
	if (Math.abs(yawRad) >= BLIND_SPOT_YAW_RAD) return yawRad > 0 ? "shoulderL" : "shoulderR";
	for (let index = 0; index < MIRROR_GAZES.length; index++) {
		const center = gazeTargets[MIRROR_GAZES[index]];
		const isFaced =
			Math.abs(getYawRad(head, center) - yawRad) < MIRROR_YAW_RANGE_RAD &&
			Math.abs(getPitchRad(head, center) - pitchRad) < MIRROR_PITCH_RANGE_RAD;
		if (isFaced) return MIRROR_GAZES[index];
	}
	return null;
};
