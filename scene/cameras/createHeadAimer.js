import { getLength, subtractPoints } from "../../simulation/body/vectors";
import { normalizeAngle } from "../../simulation/geometry/angles";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { clamp } from "../../simulation/geometry/scalars";
import { getApparentGlassSize, MIRROR_GAZES } from "./mirrorAspects";
import { getFocalLengthPt } from "./perspectiveCameras";

/** The share of the focus, from its center, that the cue stays within. */
const CUE_WIDTH_FRACTION = 0.8;
const CUE_HEIGHT_FRACTION = 0.55;

const featurePoint = {};

const getPitchRad = (eye, point) =>
	Math.atan2(point.z - eye.z, Math.sqrt((point.x - eye.x) ** 2 + (point.y - eye.y) ** 2));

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
 * Returns functions that write into `head` the pose that shows a gaze or a step in `picture.focus`.
 * A mirror is magnified until its glass fills `glassFraction` of the focus, and a cue in a window is
 * shown with the field of view narrowed to `cueFieldScale`.
 */
export const createHeadAimer = (driverView, { glassFraction, cueFieldScale }) => {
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

	const aimAtGaze = (head, gaze, picture) => {
		moveEye(head, driverView.getEye(gaze));
		head.yawRad = getYawRad(head, driverView.gazeTargets[gaze], 0);
		head.pitchRad = getPitchRad(head, driverView.gazeTargets[gaze]);
		head.fieldScale = 1;
		if (!glassAngles[gaze]) return;
		const naturalWidthPt = glassAngles[gaze].widthRad * getFocalLengthPt(picture);
		head.fieldScale = Math.min(1, naturalWidthPt / getGlassWidthPt(gaze, picture));
	};

	/**
	 * Faces the point where the cue will line up, and turns from there toward the feature only as far
	 * as it takes to show both from the car's `pose`.
	 */
	const aimAtStep = (head, { gaze, cue, triggerPose }, pose, picture) => {
		aimAtGaze(head, gaze, picture);
		if (glassAngles[gaze] || gaze === "camera") return;

		head.fieldScale = cueFieldScale;
		const focalLengthPt = getFocalLengthPt(picture) / cueFieldScale;
		const { width, height } = picture.focus;
		const yawRangeRad = Math.atan((CUE_WIDTH_FRACTION * width) / (2 * focalLengthPt));
		const pitchRangeRad = Math.atan((CUE_HEIGHT_FRACTION * height) / (2 * focalLengthPt));

		toLocalPoint(triggerPose, cue.featurePoint, featurePoint);
		const alignedYawRad = getYawRad(head, featurePoint, head.yawRad);
		if (cue.partPoint) {
			head.pitchRad = clampAround(head.pitchRad, getPitchRad(head, cue.partPoint), pitchRangeRad);
		}
		head.pitchRad = clampAround(head.pitchRad, getPitchRad(head, featurePoint), pitchRangeRad);

		toLocalPoint(pose, cue.featurePoint, featurePoint);
		const featureYawRad = getYawRad(head, featurePoint, alignedYawRad);
		const trackingYawRad = clampAround(alignedYawRad, featureYawRad, yawRangeRad);
		head.yawRad = clampAround(trackingYawRad, alignedYawRad, yawRangeRad);
	};

	return { aimAtGaze, aimAtStep, getGlassWidthPt };
};
