import { MathUtils } from "three";
import { toRadians } from "../../simulation/geometry/angles";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { getRowPitchRad, includePitch, includeYaw } from "./focusLimits";
import { getYawRad } from "./headPose";
import { getFocalLengthPt } from "./perspectiveCameras";

/** The fractions of the focus, from its center, that the glass and the subject stay within. */
const GLASS_WIDTH_FRACTION = 0.94;
const GLASS_HEIGHT_FRACTION = 0.88;
const SUBJECT_FRACTION = 0.6;
/** A narrow focus lets the subject go this far to a side, short of a margin for the cue's ring. */
const SUBJECT_RANGE_PT = 135;
const RING_MARGIN_PT = 26;
const MAX_FIELD_SCALE = 1.4;
/** The framing fades out between these angles from the middle of the windshield. */
const FADE_START_RAD = toRadians(30);
const FADE_END_RAD = toRadians(48);

const getSubjectWidthFraction = ({ width }) =>
	Math.max(SUBJECT_FRACTION, Math.min(2 * SUBJECT_RANGE_PT, width - 2 * RING_MARGIN_PT) / width);

/** Returns the focal length at which `spanRad` covers the two fractions of the halves of `lengthPt`. */
const fitFocalLengthPt = (spanRad, lengthPt, firstFraction, secondFraction) =>
	(lengthPt * (firstFraction + secondFraction)) / (4 * Math.tan(Math.abs(spanRad) / 2));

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
	const { focus } = renderView;
	const subjectWidthFraction = getSubjectWidthFraction(focus);
	const leftYawRad = getYawRad(head, topLeft);
	const rightYawRad = getYawRad(head, topRight);
	const subjectYawRad = getYawRad(head, subjectPoint);
	const yawSpanRad = Math.max(leftYawRad, subjectYawRad) - Math.min(rightYawRad, subjectYawRad);
	const topRad = Math.max(getRowPitchRad(head, topLeft), getRowPitchRad(head, topRight));
	const pitchSpanRad = topRad - getRowPitchRad(head, subjectPoint);
	const focalLengthPt = Math.min(
		fitFocalLengthPt(yawSpanRad, focus.width, GLASS_WIDTH_FRACTION, subjectWidthFraction),
		fitFocalLengthPt(pitchSpanRad, focus.height, GLASS_HEIGHT_FRACTION, SUBJECT_FRACTION),
	);
	head.fieldScale = clamp(
		getFocalLengthPt(renderView) / focalLengthPt,
		fieldScale,
		MAX_FIELD_SCALE,
	);

	includeYaw(head, leftYawRad, GLASS_WIDTH_FRACTION, renderView);
	includeYaw(head, rightYawRad, GLASS_WIDTH_FRACTION, renderView);
	includeYaw(head, subjectYawRad, subjectWidthFraction, renderView);
	includePitch(head, topLeft, GLASS_HEIGHT_FRACTION, renderView);
	includePitch(head, topRight, GLASS_HEIGHT_FRACTION, renderView);
	includePitch(head, subjectPoint, SUBJECT_FRACTION, renderView);

	head.yawRad = interpolate(yawRad, head.yawRad, weight);
	head.pitchRad = interpolate(pitchRad, head.pitchRad, weight);
	head.fieldScale = interpolate(fieldScale, head.fieldScale, weight);
};
