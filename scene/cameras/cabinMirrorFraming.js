import { MathUtils } from "three";
import { toRadians } from "../../simulation/geometry/angles";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { getRowPitchRad, includePitch, includeYaw } from "./focusLimits";
import { getYawRad } from "./headPose";
import { getFocalLengthPt } from "./perspectiveCameras";

/** The fractions of the focus, from its center, that the glass and the subject stay within. */
const GLASS_FRACTION = 0.88;
const SUBJECT_FRACTION = 0.6;
const MAX_FIELD_SCALE = 1.25;
/** The framing fades out between these angles from the middle of the windshield. */
const FADE_START_RAD = toRadians(30);
const FADE_END_RAD = toRadians(48);

/**
 * Turns and widens the view of `head` so that the cabin's `mirror` is in the focus, clear of the
 * insets around it, as far as keeping `subjectPoint` in the focus allows.
 */
export const frameCabinMirror = ({ center, corners }, head, subjectPoint, renderView) => {
	const { yawRad, pitchRad, fieldScale } = head;
	const offsetRad = Math.abs(yawRad - getYawRad(head, center) / 2);
	const weight = 1 - MathUtils.smoothstep(offsetRad, FADE_START_RAD, FADE_END_RAD);
	if (weight === 0) return;

	const { topLeft, topRight } = corners;
	const topRad = Math.max(getRowPitchRad(head, topLeft), getRowPitchRad(head, topRight));
	const spanPt = (topRad - getRowPitchRad(head, subjectPoint)) * getFocalLengthPt(renderView);
	const availablePt = (renderView.focus.height * (GLASS_FRACTION + SUBJECT_FRACTION)) / 2;
	head.fieldScale = clamp(spanPt / availablePt, fieldScale, MAX_FIELD_SCALE);

	includeYaw(head, getYawRad(head, topLeft), GLASS_FRACTION, renderView);
	includeYaw(head, getYawRad(head, topRight), GLASS_FRACTION, renderView);
	includeYaw(head, getYawRad(head, subjectPoint), SUBJECT_FRACTION, renderView);
	includePitch(head, topLeft, GLASS_FRACTION, renderView);
	includePitch(head, topRight, GLASS_FRACTION, renderView);
	includePitch(head, subjectPoint, SUBJECT_FRACTION, renderView);

	head.yawRad = interpolate(yawRad, head.yawRad, weight);
	head.pitchRad = interpolate(pitchRad, head.pitchRad, weight);
	head.fieldScale = interpolate(fieldScale, head.fieldScale, weight);
};
