import { Vector3 } from "three";

/*
 * A hidden volume is a convex region that a camera cannot see: an array of planes that face outward.
 * A plane holds its normal (x, y, z), the absolute values of that, and its constant w.
 */

/** The result of `narrowVolumeMask` for a box that one volume contains. */
export const HIDDEN = -1;

/**
 * The weight of z in the length of a normal. A nearly level plane hardly moves while the car drives,
 * so its longer normal gives it a narrower tolerance.
 */
const VERTICAL_WEIGHT = 0.01;

const normal = new Vector3();
const toStart = new Vector3();
const toEnd = new Vector3();

export const createVolume = (planeCount) =>
	Array.from({ length: planeCount }, () => ({ x: 0, y: 0, z: 0, w: 0, absX: 0, absY: 0, absZ: 0 }));

const setPlane = (plane, x, y, z, w, sign = 1) => {
	const scale = sign / Math.sqrt(x * x + y * y + VERTICAL_WEIGHT * z * z);
	plane.x = x * scale;
	plane.y = y * scale;
	plane.z = z * scale;
	plane.w = w * scale;
	plane.absX = Math.abs(plane.x);
	plane.absY = Math.abs(plane.y);
	plane.absZ = Math.abs(plane.z);
};

/** Sets the one plane of `volume` to the outside of side `sideIndex` (0 to 3) of a clip matrix. */
export const setFrustumVolume = (volume, { elements: m }, sideIndex) => {
	const row = sideIndex >> 1;
	const sign = sideIndex & 1 ? 1 : -1;
	setPlane(
		volume[0],
		sign * m[row] + m[3],
		sign * m[row + 4] + m[7],
		sign * m[row + 8] + m[11],
		sign * m[row + 12] + m[15],
	);
};

const setNormal = (origin, start, end) =>
	normal.crossVectors(toStart.subVectors(start, origin), toEnd.subVectors(end, origin));

const setPlaneAtPoint = (plane, point, sign) =>
	setPlane(plane, normal.x, normal.y, normal.z, -normal.dot(point), sign);

/** Sets `volume` to what is behind the convex polygon `corners` as seen from `eye`. */
export const setShadowVolume = (volume, corners, eye) => {
	setNormal(corners[0], corners[1], corners[2]);
	const sign = normal.dot(eye) > normal.dot(corners[0]) ? 1 : -1;
	setPlaneAtPoint(volume[0], corners[0], sign);
	for (let index = 0; index < corners.length; index++) {
		setNormal(eye, corners[index], corners[(index + 1) % corners.length]);
		setPlaneAtPoint(volume[index + 1], eye, sign);
	}
};

/** Returns whether no plane of `nextVolumes` differs from that of `view` by more than its tolerance. */
export const areVolumesInTolerance = ({ volumes, eye, toleranceM, toleranceRad }, nextVolumes) => {
	for (let index = 0; index < volumes.length; index++) {
		for (let planeIndex = 0; planeIndex < volumes[index].length; planeIndex++) {
			const plane = volumes[index][planeIndex];
			const nextPlane = nextVolumes[index][planeIndex];
			const x = nextPlane.x - plane.x;
			const y = nextPlane.y - plane.y;
			const z = nextPlane.z - plane.z;
			const shiftM = Math.abs(x * eye.x + y * eye.y + z * eye.z + nextPlane.w - plane.w);
			const isClose = shiftM <= toleranceM && x * x + y * y + z * z <= toleranceRad * toleranceRad;
			if (!isClose) return false;
		}
	}
	return true;
};

/**
 * Returns the bits of `mask` whose volumes of `view` may contain a part of `bounds`, or HIDDEN if one
 * contains all of it for any planes within the view's tolerance.
 */
export const narrowVolumeMask = (mask, view, { x, y, z, halfX, halfY, halfZ }) => {
	const { volumes, eye } = view;
	for (let index = 0, bit = 1; bit <= mask; index++, bit <<= 1) {
		if (!(mask & bit)) continue;
		const volume = volumes[index];
		let depthM = Infinity;
		for (let planeIndex = 0; planeIndex < volume.length; planeIndex++) {
			const plane = volume[planeIndex];
			const distanceM = plane.x * x + plane.y * y + plane.z * z + plane.w;
			const radiusM = plane.absX * halfX + plane.absY * halfY + plane.absZ * halfZ;
			if (-distanceM - radiusM < depthM) depthM = -distanceM - radiusM;
			if (distanceM < radiusM) continue;
			mask ^= bit;
			break;
		}
		if (depthM <= 0) continue;
		const reachX = (x > eye.x ? x - eye.x : eye.x - x) + halfX;
		const reachY = (y > eye.y ? y - eye.y : eye.y - y) + halfY;
		const reachZ = (z > eye.z ? z - eye.z : eye.z - z) + halfZ;
		const reachM = Math.sqrt(reachX * reachX + reachY * reachY + reachZ * reachZ);
		if (depthM > view.toleranceM + view.toleranceRad * reachM) return HIDDEN;
	}
	return mask;
};
