import { MathUtils } from "three";
import { MIRROR_GAZES } from "../../simulation/body";
import { getLength, subtractPoints } from "../../simulation/geometry/vectors";
import { toRadians } from "../../simulation/geometry/angles";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { getFarShoulderGaze } from "../../simulation/safety/looks";
import { getPitchRad, getYawRad, moveEye } from "./headPose";
import { getApparentGlassSize } from "./mirrorAspects";
import { getFocalLengthPt } from "./perspectiveCameras";
import { getWindowFieldScale } from "./windowFraming";

/** The fractions of the focus, from its center, that each kind of target stays within. */
const FEATURE_FRACTION = 0.5;
const COMPARISON_FRACTION = 0.8;
const CABIN_MIRROR_FRACTION = 0.85;

/** The head leaves the direction of travel as the feature closes in on the part by these angles. */
const NEAR_SEPARATION_RAD = toRadians(12);
const FAR_SEPARATION_RAD = toRadians(55);
/** The driver leans to see a road user beyond this yaw. */
const SHOULDER_YAW_RAD = toRadians(100);
/** A look back between the seats spans the blind spot and part of the rear window. */
const REAR_GAZE_YAW_RAD = toRadians(144);
const REAR_GAZE_FOV_RAD = toRadians(50);
const REAR_WINDOW_YAW_RAD = toRadians(175);
const REAR_WINDOW_PITCH_RAD = toRadians(-2);
const ACTOR_CENTER_Z_M = 1;

const localPoint = {};

const clampAround = (value, center, radius) => clamp(value, center - radius, center + radius);

/** Returns the angle from the center of the focus to an end of a centered span of `lengthPt`. */
const getHalfAngleRad = (head, renderView, lengthPt) =>
	Math.atan((lengthPt * head.fieldScale) / (2 * getFocalLengthPt(renderView)));

/** Turns `head` by the least angle that brings `yawRad` within `fraction` of the focus. */
const includeYaw = (head, yawRad, fraction, renderView) => {
	const rangeRad = getHalfAngleRad(head, renderView, fraction * renderView.focus.width);
	head.yawRad = clampAround(head.yawRad, yawRad, rangeRad);
};

const includePitch = (head, point, fraction, renderView) => {
	const rangeRad = getHalfAngleRad(head, renderView, fraction * renderView.focus.height);
	head.pitchRad = clampAround(head.pitchRad, getPitchRad(head, point), rangeRad);
};

/**
 * Returns functions that write into `head` the pose that shows a target in `renderView.focus`. A
 * mirror is magnified until its glass fills `glassFraction` of the focus.
 */
export const createHeadAimer = (driverView, glassFraction) => {
	const { topLeft, topRight } = driverView.mirrors.interior.corners;
	const farMirrorCorner = driverView.eye.y > 0 ? topRight : topLeft;
	const rearGaze = getFarShoulderGaze(driverView.seat);
	const glassAngles = Object.fromEntries(
		MIRROR_GAZES.map((gaze) => {
			const mirror = driverView.mirrors[gaze];
			const { widthM, heightM } = getApparentGlassSize(mirror, driverView.eye);
			const distanceM = getLength(subtractPoints(mirror.center, driverView.eye));
			return [gaze, { widthRad: widthM / distanceM, heightRad: heightM / distanceM }];
		}),
	);

	/** Returns the width on screen of the glass of `gaze` while the head looks at it. */
	const getGlassWidthPt = (gaze, { focus }) => {
		const { widthRad, heightRad } = glassAngles[gaze];
		return glassFraction * Math.min(focus.width, (focus.height * widthRad) / heightRad);
	};

	const frameWindow = (head, renderView) => {
		head.fieldScale = getWindowFieldScale(driverView.body, head, renderView);
	};

	const faceFrom = (head, eye, point) => {
		moveEye(head, eye);
		head.yawRad = getYawRad(head, point);
		head.pitchRad = getPitchRad(head, point);
	};

	const aimAtGaze = (head, gaze, renderView) => {
		if (gaze === "rearWindow") {
			aimAtGaze(head, rearGaze, renderView);
			head.yawRad = Math.sign(head.yawRad) * REAR_WINDOW_YAW_RAD;
			head.pitchRad = REAR_WINDOW_PITCH_RAD;
			frameWindow(head, renderView);
			return;
		}
		faceFrom(head, driverView.getEye(gaze), driverView.gazeTargets[gaze]);
		frameWindow(head, renderView);
		if (glassAngles[gaze]) {
			const naturalWidthPt = glassAngles[gaze].widthRad * getFocalLengthPt(renderView);
			head.fieldScale = Math.min(1, naturalWidthPt / getGlassWidthPt(gaze, renderView));
		} else if (gaze === rearGaze) {
			const spanPt = 2 * Math.tan(REAR_GAZE_FOV_RAD / 2) * getFocalLengthPt(renderView);
			head.yawRad = Math.sign(head.yawRad) * REAR_GAZE_YAW_RAD;
			head.fieldScale = Math.max(head.fieldScale, spanPt / renderView.focus.width);
		} else if (gaze === "windshield" && renderView.hasSideInsets) {
			// The cabin's mirror moves clear of the insets, as far as the road ahead allows.
			includeYaw(head, getYawRad(head, farMirrorCorner), CABIN_MIRROR_FRACTION, renderView);
			includePitch(head, farMirrorCorner, CABIN_MIRROR_FRACTION, renderView);
			includeYaw(head, 0, FEATURE_FRACTION, renderView);
			includePitch(head, driverView.gazeTargets[gaze], CABIN_MIRROR_FRACTION, renderView);
		}
	};

	const isCueInWindow = ({ gaze, cue }) =>
		cue.featurePoint && !glassAngles[gaze] && gaze !== "camera";

	/** Faces the point where the cue will line up, and returns the yaw of its feature from `pose`. */
	const faceAlignment = (head, { cue, triggerPose }, pose, renderView) => {
		toLocalPoint(triggerPose, cue.featurePoint, localPoint);
		head.yawRad = getYawRad(head, localPoint, head.yawRad);
		frameWindow(head, renderView);
		if (cue.partPoint) includePitch(head, cue.partPoint, FEATURE_FRACTION, renderView);
		includePitch(head, localPoint, FEATURE_FRACTION, renderView);
		return getYawRad(head, toLocalPoint(pose, cue.featurePoint, localPoint), head.yawRad);
	};

	/** Shows where the cue of `step` lines up, and also its feature from `pose` if both fit. */
	const aimAtAlignment = (head, step, pose, renderView) => {
		aimAtGaze(head, step.gaze, renderView);
		if (!isCueInWindow(step)) return;
		const featureYawRad = faceAlignment(head, step, pose, renderView);
		const alignedYawRad = head.yawRad;
		includeYaw(head, featureYawRad, COMPARISON_FRACTION, renderView);
		includeYaw(head, alignedYawRad, COMPARISON_FRACTION, renderView);
	};

	/** Follows the feature of `step` from `pose` to where it lines up. Going forward, it starts ahead. */
	const aimAtStep = (head, step, pose, renderView) => {
		aimAtGaze(head, "windshield", renderView);
		const { yawRad: aheadYawRad, pitchRad: aheadPitchRad } = head;
		aimAtGaze(head, step.gaze, renderView);
		if (!isCueInWindow(step)) return;
		const featureYawRad = faceAlignment(head, step, pose, renderView);
		if (step.gear === "drive") {
			const separationRad = Math.abs(featureYawRad - head.yawRad);
			const fraction = MathUtils.smoothstep(separationRad, NEAR_SEPARATION_RAD, FAR_SEPARATION_RAD);
			head.yawRad = interpolate(head.yawRad, aheadYawRad, fraction);
			head.pitchRad = interpolate(head.pitchRad, aheadPitchRad, fraction);
		}
		// The magnification depends on the yaw, and the yaw on the magnification.
		const preferredYawRad = head.yawRad;
		includeYaw(head, featureYawRad, FEATURE_FRACTION, renderView);
		frameWindow(head, renderView);
		head.yawRad = preferredYawRad;
		includeYaw(head, featureYawRad, FEATURE_FRACTION, renderView);
		includePitch(
			head,
			toLocalPoint(pose, step.cue.featurePoint, localPoint),
			FEATURE_FRACTION,
			renderView,
		);
	};

	/** Faces `actor`, a road user in world coordinates, from the car's `pose`. */
	const aimAtActor = (head, actor, pose, renderView) => {
		toLocalPoint(pose, actor, localPoint).z = ACTOR_CENTER_Z_M;
		const yawRad = getYawRad(driverView.eye, localPoint);
		const shoulderGaze = yawRad > 0 ? "shoulderL" : "shoulderR";
		const gaze = Math.abs(yawRad) > SHOULDER_YAW_RAD ? shoulderGaze : "windshield";
		faceFrom(head, driverView.getEye(gaze), localPoint);
		frameWindow(head, renderView);
	};

	return { aimAtGaze, aimAtStep, aimAtAlignment, aimAtActor, frameWindow, getGlassWidthPt };
};
