import { isPointVisible } from "../body";

/** A cell is 4 µm wide, and its key is unique within 128 m to either side of the car. */
const CELLS_PER_M = 2 ** 18;
const CELLS_PER_ROW = 2 ** 26;

/**
 * Returns isPointVisible for `view`, cached by cell. Where a cue comes true, its feature is at the same
 * point of the car frame on many paths and in many sites.
 */
export const createVisibilityCache = (view) => {
	const layersByGaze = {};
	return (gaze, { x, y, z }) => {
		const layers = (layersByGaze[gaze] ??= new Map());
		if (!layers.has(z)) layers.set(z, new Map());
		const cells = layers.get(z);
		const row = Math.round(x * CELLS_PER_M);
		const column = Math.round(y * CELLS_PER_M);
		const key = row * CELLS_PER_ROW + column;
		let isVisible = cells.get(key);
		if (isVisible === undefined) {
			isVisible = isPointVisible(view, gaze, { x: row / CELLS_PER_M, y: column / CELLS_PER_M, z });
			cells.set(key, isVisible);
		}
		return isVisible;
	};
};
