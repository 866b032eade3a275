import { MathUtils } from "three";
import { MIRROR_GAZES } from "../../simulation/body";
import {
	getHorizontalDistanceM,
	getLength,
	subtractPoints,
} from "../../simulation/geometry/vectors";
import { normalizeAngle, toRadians } from "../../simulation/geometry/angles";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { getApparentGlassSize } from "./mirrorAspects";
import { getFocalLengthPt } from "./perspectiveCameras";

/** The fraction of the focus, from its center, that the cue stays within. */
const CUE_WIDTH_FRACTION = 0.8;
const CUE_HEIGHT_FRACTION = 0.55;

const SIDE_WINDOW_SIZE = { widthM: 0.85, heightM: 0.42 };
/** The magnification of a window fades out as the feature and the part separate by these angles. */
const NEAR_SEPARATION_RAD = toRadians(12);
const FAR_SEPARATION_RAD = toRadians(55);

const featurePoint = {};

const getPitchRad = (eye, point) => Math.atan2(point.z - eye.z, getHorizontalDistanceM(eye, point));

/** Returns the yaw toward `point` that is within half a turn of `referenceRad`. */
const getYawRad = (eye, point, referenceRad) =>
	referenceRad + normalizeAngle(Math.atan2(point.y - eye.y, point.x - eye.x) - referenceRad);

const clampAround = (value, center, radius) => clamp(value, center - radius, center + radius);

/** Returns a head pose: the car-frame eye, its direction and a factor on the field of view. */
export const createHeadPose = () => ({ x: 0, y: 0, z: 0, yawRad: 0, pitchRad: 0, fieldScale: 1 });

export const moveEye = (head, { x, y, z }) => {
	head.x = x;
	head.y = y;
	head.z = z;
};

/**
 * Returns functions that write into `head` the pose that shows a gaze or a step in `renderView.focus`.
 * A mirror or a side window is magnified until its glass fills `glassFraction` of the focus.
 */
export const createHeadAimer = (driverView, glassFraction) => {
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

	const aimAtGaze = (head, gaze, renderView) => {
		moveEye(head, driverView.getEye(gaze));
		head.yawRad = getYawRad(head, driverView.gazeTargets[gaze], 0);
		head.pitchRad = getPitchRad(head, driverView.gazeTargets[gaze]);
		head.fieldScale = 1;
		if (!glassAngles[gaze]) return;
		const naturalWidthPt = glassAngles[gaze].widthRad * getFocalLengthPt(renderView);
		head.fieldScale = Math.min(1, naturalWidthPt / getGlassWidthPt(gaze, renderView));
	};

	const getWindowFieldScale = (head, gaze, separationRad, renderView) => {
		if (gaze === "windshield") return 1;
		const distanceM = getHorizontalDistanceM(head, driverView.gazeTargets[gaze]);
		const { widthM, heightM } = SIDE_WINDOW_SIZE;
		const metersPerPoint = Math.max(
			widthM / renderView.focus.width,
			heightM / renderView.focus.height,
		);
		const fieldScale =
			(metersPerPoint * getFocalLengthPt(renderView)) / (glassFraction * distanceM);
		return interpolate(
			Math.min(1, fieldScale),
			1,
			MathUtils.smoothstep(separationRad, NEAR_SEPARATION_RAD, FAR_SEPARATION_RAD),
		);
	};

	/**
	 * Faces the point where the cue will line up, and turns from there toward the feature only as far
	 * as it takes to show both from the car's `pose`.
	 */
	const aimAtStep = (head, { gaze, cue, triggerPose }, pose, renderView) => {
		aimAtGaze(head, gaze, renderView);
		if (glassAngles[gaze] || gaze === "camera") return;

		toLocalPoint(triggerPose, cue.featurePoint, featurePoint);
		const alignedYawRad = getYawRad(head, featurePoint, head.yawRad);
		const alignedPitchRad = getPitchRad(head, featurePoint);
		toLocalPoint(pose, cue.featurePoint, featurePoint);
		const featureYawRad = getYawRad(head, featurePoint, alignedYawRad);
		const separationRad = Math.abs(featureYawRad - alignedYawRad);
		head.fieldScale = getWindowFieldScale(head, gaze, separationRad, renderView);

		const focalLengthPt = getFocalLengthPt(renderView) / head.fieldScale;
		const { width, height } = renderView.focus;
		const yawRangeRad = Math.atan((CUE_WIDTH_FRACTION * width) / (2 * focalLengthPt));
		const pitchRangeRad = Math.atan((CUE_HEIGHT_FRACTION * height) / (2 * focalLengthPt));
		if (cue.partPoint) {
			head.pitchRad = clampAround(head.pitchRad, getPitchRad(head, cue.partPoint), pitchRangeRad);
		}
		head.pitchRad = clampAround(head.pitchRad, alignedPitchRad, pitchRangeRad);
		const trackingYawRad = clampAround(alignedYawRad, featureYawRad, yawRangeRad);
		head.yawRad = clampAround(trackingYawRad, alignedYawRad, yawRangeRad);
	};

	return { aimAtGaze, aimAtStep, getGlassWidthPt };
};
