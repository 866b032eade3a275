import { normalizeAngle } from "../../../../simulation/geometry/angles";
import { getSectorIndex } from "./sectors";

/** @typedef {{ firstIndex, lastIndex, maxSlope }} SkyBounds A range of sectors, up to a slope. */

const getSkyBounds = ({ positions, indices }, { bounds, start, end }) => {
	const centerRad = Math.atan2(bounds.y, bounds.x);
	let minRad = 0;
	let maxRad = 0;
	let maxSlope = 0;
	for (let offset = start; offset < end; offset++) {
		const positionOffset = 3 * indices[offset];
		const x = positions[positionOffset];
		const y = positions[positionOffset + 1];
		const offsetRad = normalizeAngle(Math.atan2(y, x) - centerRad);
		minRad = Math.min(minRad, offsetRad);
		maxRad = Math.max(maxRad, offsetRad);
		maxSlope = Math.max(maxSlope, positions[positionOffset + 2] / Math.hypot(x, y));
	}
	return {
		firstIndex: getSectorIndex(centerRad + minRad),
		lastIndex: getSectorIndex(centerRad + maxRad),
		// An edge is nearest, and so highest, between its ends.
		maxSlope: maxSlope / Math.max(0, Math.cos((maxRad - minRad) / 2)),
	};
};

/** Gives each leaf under `cluster` its `skyBounds`, as seen from the origin. */
export const addSkyBounds = (builder, cluster) => {
	if (cluster.children) cluster.children.forEach((child) => addSkyBounds(builder, child));
	else cluster.skyBounds = getSkyBounds(builder, cluster);
};
