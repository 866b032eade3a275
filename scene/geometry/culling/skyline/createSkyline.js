import { Vector3 } from "three";
import { BOUNDARY_DIRECTIONS, getSectorIndex, SECTOR_COUNT, SECTOR_MASK } from "./sectors";

/** A skyline holds while the eye stays within this distance. */
const EYE_RANGE_M = 0.3;

/**
 * @typedef {object} Occluder An opaque box that stands on the ground.
 * @property {number} x
 * @property {number} y
 * @property {number} headingRad
 * @property {number} lengthM
 * @property {number} widthM
 * @property {number} topZ
 */

/** Raises `slopes` to the top of `occluder` in each sector that it spans. */
const includeOccluder = (slopes, occluder, eye) => {
	const cos = Math.cos(occluder.headingRad);
	const sin = Math.sin(occluder.headingRad);
	const offsetX = occluder.x - eye.x;
	const offsetY = occluder.y - eye.y;
	const centerU = offsetX * cos + offsetY * sin;
	const centerV = offsetY * cos - offsetX * sin;
	// A sight line that meets the shrunken box meets the whole box from any eye in range.
	const halfU = occluder.lengthM / 2 - EYE_RANGE_M;
	const halfV = occluder.widthM / 2 - EYE_RANGE_M;
	const riseM = occluder.topZ - EYE_RANGE_M - eye.z;
	const centerIndex = getSectorIndex(Math.atan2(offsetY, offsetX));

	for (let step = -1; step <= 1; step += 2) {
		for (let index = centerIndex, previousM = Infinity; ; index += step) {
			const { x, y } = BOUNDARY_DIRECTIONS[index & SECTOR_MASK];
			const u = x * cos + y * sin;
			const v = y * cos - x * sin;
			const reachU = u < 0 ? -halfU : halfU;
			const reachV = v < 0 ? -halfV : halfV;
			const entryM = Math.max((centerU - reachU) / u, (centerV - reachV) / v);
			const exitM = Math.min((centerU + reachU) / u, (centerV + reachV) / v);
			if (!(entryM > 0 && entryM < exitM)) break;
			const slope = riseM / Math.max(entryM, previousM);
			const sectorIndex = (step > 0 ? index - 1 : index) & SECTOR_MASK;
			if (slope > slopes[sectorIndex]) slopes[sectorIndex] = slope;
			previousM = entryM;
		}
	}
};

/** Returns the slope in each sector below which `occluders` hide the sky from one eye. */
export const createSkyline = (occluders) => {
	const slopes = new Float64Array(SECTOR_COUNT);
	const center = new Vector3(Infinity, 0, 0);

	/** Makes the skyline hold for any point within `toleranceM` of `eye`. */
	const update = (eye, toleranceM) => {
		if (eye.distanceTo(center) + toleranceM <= EYE_RANGE_M) return;
		center.copy(eye);
		slopes.fill(0);
		for (let index = 0; index < occluders.length; index++) {
			includeOccluder(slopes, occluders[index], eye);
		}
	};

	/** @param {import("./skyBounds").SkyBounds} skyBounds */
	const hidesBounds = ({ firstIndex, lastIndex, maxSlope }) => {
		for (let index = firstIndex; index <= lastIndex; index++) {
			if (!(maxSlope < slopes[index & SECTOR_MASK])) return false;
		}
		return true;
	};

	return { update, hidesBounds };
};
