import { createBounds, mergeBounds } from "./bounds";

const MAX_CLUSTER_INDEX_COUNT = 3 * 64;
/** Limits the triangle count of a cluster times the angle that it spans from the origin. */
const MAX_CLUSTER_SPREAD = 16;
/** Cameras move around the origin, so nothing counts as nearer to it than this. */
const MIN_DISTANCE_M = 3;
/** A triangle that enlarges a cluster by less than this factor joins it in any case. */
const MIN_SPLIT_GROWTH = 1.002;
const CHILD_COUNT = 4;

/**
 * @typedef {object} Cluster A run of triangles that is culled as a whole.
 * @property {import("./bounds").Bounds} bounds
 * @property {number} start The offset of its first index.
 * @property {number} end The offset after its last index.
 * @property {?Cluster[]} children The shorter runs that it consists of.
 */

/**
 * Shapes are added one after another, so a run of triangles is compact until the shape ends.
 * `clusterStarts` holds, for each vertex, the `start` of the last cluster that included it.
 */
const readCluster = (
	{ positions, indices, indexCount },
	start,
	clusterStarts,
	{ fineness = 1, marginM = 0 },
) => {
	const maxEnd = Math.min(indexCount, start + MAX_CLUSTER_INDEX_COUNT);
	const first = 3 * indices[start];
	let minX = positions[first];
	let minY = positions[first + 1];
	let minZ = positions[first + 2];
	let maxX = minX;
	let maxY = minY;
	let maxZ = minZ;
	const maxProduct =
		3 * (MAX_CLUSTER_SPREAD / fineness) * (MIN_DISTANCE_M + Math.hypot(minX, minY, minZ));
	let bounds = null;
	let sizeM = -1;
	let end = start;
	for (; end < maxEnd; end += 3) {
		for (let offset = end; offset < end + 3; offset++) {
			const vertexIndex = indices[offset];
			if (clusterStarts[vertexIndex] === start) continue;
			clusterStarts[vertexIndex] = start;
			const positionOffset = 3 * vertexIndex;
			const x = positions[positionOffset];
			const y = positions[positionOffset + 1];
			const z = positions[positionOffset + 2];
			if (x < minX) minX = x;
			else if (x > maxX) maxX = x;
			if (y < minY) minY = y;
			else if (y > maxY) maxY = y;
			if (z < minZ) minZ = z;
			else if (z > maxZ) maxZ = z;
		}
		const nextSizeM = maxX - minX + maxY - minY + maxZ - minZ;
		if (nextSizeM === sizeM) continue;
		if ((end - start) * nextSizeM > maxProduct && nextSizeM > MIN_SPLIT_GROWTH * sizeM) break;
		sizeM = nextSizeM;
		bounds = createBounds(minX, minY, minZ, maxX, maxY, maxZ);
	}
	bounds.halfX += marginM;
	bounds.halfY += marginM;
	bounds.halfZ += marginM;
	return { bounds, start, end, children: null };
};

const mergeClusters = (children) => ({
	bounds: children.map(({ bounds }) => bounds).reduce(mergeBounds),
	start: children[0].start,
	end: children[children.length - 1].end,
	children,
});

/**
 * @param {number} [options.fineness] Shortens the runs, for triangles that each cover many pixels.
 * @param {number} [options.marginM] How far the shader moves a vertex.
 * @returns {?Cluster} The root of the tree over the triangles of `builder`, in their order.
 */
export const buildClusterTree = (builder, options = {}) => {
	const clusterStarts = new Int32Array(builder.vertexCount).fill(-1);
	let clusters = [];
	for (let start = 0; start < builder.indexCount; start = clusters[clusters.length - 1].end) {
		clusters.push(readCluster(builder, start, clusterStarts, options));
	}
	while (clusters.length > 1) {
		const parents = [];
		for (let index = 0; index < clusters.length; index += CHILD_COUNT) {
			parents.push(mergeClusters(clusters.slice(index, index + CHILD_COUNT)));
		}
		clusters = parents;
	}
	return clusters[0] ?? null;
};
