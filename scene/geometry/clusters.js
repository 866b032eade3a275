/** Shapes are added one after another, so consecutive triangles are close to each other. */
const CLUSTER_INDEX_COUNT = 3 * 40;
/** It exceeds every distance in a scene and, unlike Infinity, can be multiplied by 0. */
const UNBOUNDED_M = 1e9;

/**
 * @typedef {object} Cluster A run of triangles that is drawn or culled as a whole.
 * @property {number} start The offset of its first index.
 * @property {number} end The offset after its last index.
 * @property {object} bounds Its bounding box: { x, y, z, halfX, halfY, halfZ }.
 */

const getBounds = (positions, indices, start, end) => {
	let minX = Infinity;
	let minY = Infinity;
	let minZ = Infinity;
	let maxX = -Infinity;
	let maxY = -Infinity;
	let maxZ = -Infinity;
	for (let offset = start; offset < end; offset++) {
		const positionOffset = 3 * indices[offset];
		const x = positions[positionOffset];
		const y = positions[positionOffset + 1];
		const z = positions[positionOffset + 2];
		if (x < minX) minX = x;
		if (x > maxX) maxX = x;
		if (y < minY) minY = y;
		if (y > maxY) maxY = y;
		if (z < minZ) minZ = z;
		if (z > maxZ) maxZ = z;
	}
	const [halfX, halfY, halfZ] = [(maxX - minX) / 2, (maxY - minY) / 2, (maxZ - minZ) / 2];
	return { x: minX + halfX, y: minY + halfY, z: minZ + halfZ, halfX, halfY, halfZ };
};

/** @returns {Cluster[]} The clusters of the first `indexCount` of `indices`. */
export const listClusters = ({ positions, indices, indexCount = indices.length }) =>
	Array.from({ length: Math.ceil(indexCount / CLUSTER_INDEX_COUNT) }, (_, index) => {
		const start = index * CLUSTER_INDEX_COUNT;
		const end = Math.min(indexCount, start + CLUSTER_INDEX_COUNT);
		return { start, end, bounds: getBounds(positions, indices, start, end) };
	});

/** @returns {Cluster} One that is never culled, for triangles that the vertex shader moves. */
export const createUnboundedCluster = ({ indexCount }) => ({
	start: 0,
	end: indexCount,
	bounds: { x: 0, y: 0, z: 0, halfX: UNBOUNDED_M, halfY: UNBOUNDED_M, halfZ: UNBOUNDED_M },
});
