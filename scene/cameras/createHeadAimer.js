import { MathUtils } from "three";
import { MIRROR_GAZES } from "../../simulation/body";
import { getLength, subtractPoints } from "../../simulation/geometry/vectors";
import { toRadians } from "../../simulation/geometry/angles";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { interpolate } from "../../simulation/geometry/scalars";
import { frameCabinMirror } from "./cabinMirrorFraming";
import { includePitch, includeYaw } from "./focusLimits";
import { getPitchRad, getYawRad, moveEye } from "./headPose";
import { getApparentGlassSize } from "./mirrorAspects";
import { getFocalLengthPt } from "./perspectiveCameras";
import { getWindowFieldScale, getWindowPitchRad } from "./windowFraming";

/** The fractions of the focus, from its center, that each kind of target stays within. */
const FEATURE_FRACTION = 0.5;
const COMPARISON_FRACTION = 0.8;

/** The head leaves the direction of travel as the feature closes in on the part by these angles. */
const NEAR_SEPARATION_RAD = toRadians(12);
const FAR_SEPARATION_RAD = toRadians(55);
/** The driver leans to see a road user beyond this yaw. */
const SHOULDER_YAW_RAD = toRadians(100);
/** A look back between the seats spans the rear side windows, which show the blind spot. */
const REAR_GAZE_YAW_RAD = toRadians(134);
const REAR_WINDOW_YAW_RAD = toRadians(175);
const ACTOR_CENTER_Z_M = 1;

const FORWARD_GAZES = ["windshield", "camera"];

const localPoint = {};

/**
 * Returns functions that write into `head` the pose that shows a target in `renderView.focus`. A
 * mirror is magnified until its glass fills `glassFraction` of the focus.
 */
export const createHeadAimer = (driverView, glassFraction) => {
	const rearGaze = driverView.seat.wheelSide === "left" ? "shoulderR" : "shoulderL";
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

	const uncoverCabinMirror = (head, subjectPoint, renderView) => {
		if (!renderView.hasSideInsets) return;
		frameCabinMirror(driverView.mirrors.interior, head, subjectPoint, renderView);
	};

	const faceGaze = (head, gaze, renderView) => {
		const eyeGaze = gaze === "rearWindow" ? rearGaze : gaze;
		faceFrom(head, driverView.getEye(eyeGaze), driverView.gazeTargets[eyeGaze]);
		if (glassAngles[gaze]) {
			const naturalWidthPt = glassAngles[gaze].widthRad * getFocalLengthPt(renderView);
			head.fieldScale = Math.min(1, naturalWidthPt / getGlassWidthPt(gaze, renderView));
			return;
		}
		if (eyeGaze === rearGaze) {
			const yawRad = gaze === rearGaze ? REAR_GAZE_YAW_RAD : REAR_WINDOW_YAW_RAD;
			head.yawRad = Math.sign(head.yawRad) * yawRad;
		}
		if (!FORWARD_GAZES.includes(gaze)) head.pitchRad = getWindowPitchRad(driverView.body, head);
		frameWindow(head, renderView);
	};

	const aimAtGaze = (head, gaze, renderView) => {
		faceGaze(head, gaze, renderView);
		if (FORWARD_GAZES.includes(gaze)) {
			uncoverCabinMirror(head, driverView.gazeTargets[gaze], renderView);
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
		if (!isCueInWindow(step)) {
			aimAtGaze(head, step.gaze, renderView);
			return;
		}
		faceGaze(head, "windshield", renderView);
		const { yawRad: aheadYawRad, pitchRad: aheadPitchRad } = head;
		faceGaze(head, step.gaze, renderView);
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
		toLocalPoint(pose, step.cue.featurePoint, localPoint);
		includePitch(head, localPoint, FEATURE_FRACTION, renderView);
		uncoverCabinMirror(head, localPoint, renderView);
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
