import { BufferAttribute, BufferGeometry, DynamicDrawUsage } from "three";
import { transformBounds } from "./bounds";
import { createFaceList, isEyeInRange, selectAllFaces, selectFrontFaces } from "./frontFaces";
import { HIDDEN, narrowVolumeMask } from "./hiddenVolumes";

/** Bounds the script time of one update. Clusters beyond it keep their back faces until a later one. */
const MAX_FACING_TEST_INDEX_COUNT = 3 * 1000;
const STALE_VERSION = -1;

const createEmptyGeometry = ({ index: { array }, attributes }) => {
	const index = new BufferAttribute(new array.constructor(array.length), 1);
	const geometry = new BufferGeometry().setIndex(index.setUsage(DynamicDrawUsage));
	for (const name in attributes) geometry.setAttribute(name, attributes[name]);
	geometry.setDrawRange(0, 0);
	return geometry;
};

/**
 * Returns a `geometry` over the vertices of `source`. `update()` fills it with the triangles that
 * the volumes of `view` in `volumeMask` do not hide.
 */
export const createSelection = (source, sections, view, volumeMask) => {
	const geometry = createEmptyGeometry(source);
	const positions = source.attributes.position.array;
	const faceListsByCluster = new Map();
	/** The first `drawnCount` of a part's `faceLists` are drawn. */
	const parts = sections.map(({ root, bounds, matrix, isDrawn, isSolid, isSky, indexOffset }) => ({
		root,
		bounds,
		matrix,
		isDrawn,
		isSolid,
		hasLeafTests: isSolid || isSky,
		indexOffset,
		faceLists: [],
		drawnCount: 0,
		viewVersion: null,
	}));
	let hasChanged = false;
	// The first update, which delays the first frame, makes no facing tests.
	let remainingTestIndexCount = 0;

	const addFaceList = (cluster, { indexOffset }) => {
		const indices = source.index.array.subarray(
			indexOffset + cluster.start,
			indexOffset + cluster.end,
		);
		const faceList = createFaceList(indices);
		faceListsByCluster.set(cluster, faceList);
		return faceList;
	};

	const selectCluster = (cluster, part) => {
		if (cluster.skyBounds && view.skyline.hidesBounds(cluster.skyBounds)) return;
		const faceList = faceListsByCluster.get(cluster) ?? addFaceList(cluster, part);
		if (part.isSolid && !isEyeInRange(faceList, view.eye)) {
			const hasOtherFaces =
				remainingTestIndexCount > 0
					? selectFrontFaces(faceList, positions, cluster.bounds, view)
					: selectAllFaces(faceList);
			hasChanged ||= hasOtherFaces;
			remainingTestIndexCount -= cluster.end - cluster.start;
		}
		hasChanged ||= part.faceLists[part.drawnCount] !== faceList;
		part.faceLists[part.drawnCount++] = faceList;
	};

	const visitCluster = (cluster, part, parentMask) => {
		const mask = parentMask && narrowVolumeMask(parentMask, view, cluster.bounds);
		if (mask === HIDDEN) return;
		const { children } = cluster;
		if (!children || (mask === 0 && !part.hasLeafTests)) return selectCluster(cluster, part);
		for (let index = 0; index < children.length; index++) visitCluster(children[index], part, mask);
	};

	const updatePart = (part) => {
		const viewVersion = part.isDrawn?.(view.layers) === false ? null : view.version;
		if (viewVersion === part.viewVersion && !part.matrix) return;
		const previousCount = part.drawnCount;
		part.drawnCount = 0;
		if (part.matrix) transformBounds(part.root.bounds, part.bounds, part.matrix);
		if (viewVersion !== null) visitCluster(part.root, part, volumeMask);
		hasChanged ||= part.drawnCount !== previousCount;
		const hasPendingTests = part.isSolid && remainingTestIndexCount < 0;
		part.viewVersion = hasPendingTests ? STALE_VERSION : viewVersion;
	};

	const writeIndices = () => {
		const { array } = geometry.index;
		let indexCount = 0;
		for (let partIndex = 0; partIndex < parts.length; partIndex++) {
			const { faceLists, drawnCount } = parts[partIndex];
			for (let index = 0; index < drawnCount; index++) {
				// The next list overwrites the unused end of this one.
				array.set(faceLists[index].indices, indexCount);
				indexCount += faceLists[index].indexCount;
			}
		}
		geometry.index.needsUpdate = true;
		geometry.setDrawRange(0, indexCount);
	};

	const update = () => {
		for (let index = 0; index < parts.length; index++) updatePart(parts[index]);
		if (hasChanged) writeIndices();
		hasChanged = false;
		remainingTestIndexCount = MAX_FACING_TEST_INDEX_COUNT;
	};

	return { geometry, update };
};
