import { Plane, Vector3 } from "three";
import { getMirrorRay, MIRROR_GAZES } from "../../simulation/body";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { getDriverViewWithTilt } from "./mirrorTilt";

/** The highest row of a mirror's glass, as a fraction from the bottom, that holds a whole ring. */
const MAX_RING_FRACTION = 0.84;
/** A longer shift would take the ring out of the side of the glass. */
const MAX_SHIFT_M = 2.5;

const direction = new Vector3();

/** Returns the plane of the rays through MAX_RING_FRACTION of `mirror`, with its normal upward. */
const createRowPlane = (mirror) => {
	const [inner, outer] = [0, 1].map((across) => getMirrorRay(mirror, across, MAX_RING_FRACTION));
	const plane = new Plane().setFromCoplanarPoints(
		new Vector3().copy(mirror.virtualEye),
		inner.origin,
		outer.origin,
	);
	return plane.normal.z > 0 ? plane : plane.negate();
};

/**
 * Returns `locateRing(step, cue, pose, outputPoint)`, which writes the car-frame center of the ring of
 * `cue`. A curb or a line that is read at the top of a mirror gets its ring lower down on that line.
 */
export const createRingLocator = (layout) => {
	const { mirrors } = getDriverViewWithTilt(layout, true);
	const rowPlanes = Object.fromEntries(
		MIRROR_GAZES.map((gaze) => [gaze, createRowPlane(mirrors[gaze])]),
	);

	return ({ gaze, gear }, cue, pose, outputPoint) => {
		toLocalPoint(pose, cue.featurePoint, outputPoint);
		const rowPlane = cue.cueType === "edge" && gear === "reverse" && rowPlanes[gaze];
		const excessM = rowPlane ? rowPlane.distanceToPoint(outputPoint) : 0;
		if (excessM <= 0) return;

		const lineHeadingRad = cue.featureId === "curb" ? 0 : layout.targetPose.headingRad;
		const angleRad = lineHeadingRad - pose.headingRad;
		direction.set(Math.cos(angleRad), Math.sin(angleRad), 0);
		const shiftM = -excessM / rowPlane.normal.dot(direction);
		if (Math.abs(shiftM) <= MAX_SHIFT_M) outputPoint.addScaledVector(direction, shiftM);
	};
};
