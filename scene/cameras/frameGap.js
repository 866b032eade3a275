import { toRadians } from "../../simulation/geometry/angles";
import { getYawRad } from "./headPose";
import { getFocalLengthPt } from "./perspectiveCameras";

const HALF_SPAN_RAD = toRadians(40);
/** The end of the longest gap is still in view. */
const FRONT_MARGIN_RAD = toRadians(20);
const PITCH_RAD = toRadians(-4);

/** Turns and widens `head` to show the roadside from the `end` mark of a GapRule rearward. */
export const frameGap = (head, { end }, renderView) => {
	const endYawRad = getYawRad(head, end.corner);
	head.yawRad = endYawRad + Math.sign(endYawRad) * (HALF_SPAN_RAD - FRONT_MARGIN_RAD);
	head.pitchRad = PITCH_RAD;
	head.fieldScale = (2 * Math.tan(HALF_SPAN_RAD) * getFocalLengthPt(renderView)) / renderView.focus.width;
};
