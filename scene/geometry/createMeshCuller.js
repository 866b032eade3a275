import { BufferAttribute, BufferGeometry, DynamicDrawUsage, Frustum, Matrix4 } from "three";
import { createUnboundedCluster, listClusters } from "./clusters";
import { VertexWriter } from "./VertexWriter";

/** The four sides of a frustum. They exclude what is behind it, and the sky is beyond its far plane. */
const PLANE_COUNT = 4;
const VISIBLE = PLANE_COUNT;

/**
 * @typedef {object} Section A part of a mesh.
 * @property {VertexWriter} builder
 * @property {import("./clusters").Cluster[]} clusters
 * @property {(layers: import("three").Layers) => boolean} [isDrawn] Selects its cameras.
 */

/** @returns {Section} */
export const createSection = (builder, isDrawn) => ({
	builder,
	clusters: listClusters(builder),
	isDrawn,
});

/** @returns {Section} One whose vertices the shader moves, so that no frustum excludes it. */
export const createMovingSection = (builder, isDrawn) => ({
	builder,
	clusters: [createUnboundedCluster(builder)],
	isDrawn,
});

const clipMatrix = new Matrix4();
const frustum = new Frustum();

/** For each side of `frustum`: its normal, its constant, and the absolute values of the normal. */
const planes = Array.from({ length: PLANE_COUNT }, () => Array(7).fill(0));

const updatePlanes = ({ projectionMatrix, matrixWorldInverse }, { matrixWorld }) => {
	clipMatrix.multiplyMatrices(projectionMatrix, matrixWorldInverse).multiply(matrixWorld);
	frustum.setFromProjectionMatrix(clipMatrix);
	for (let index = 0; index < PLANE_COUNT; index++) {
		const { normal, constant } = frustum.planes[index];
		const plane = normal.toArray(planes[index]);
		plane[3] = constant;
		for (let axis = 0; axis < 3; axis++) plane[4 + axis] = Math.abs(plane[axis]);
	}
};

/**
 * Sets each of `results` in `range` to the index of a plane that excludes its cluster, or to
 * VISIBLE. Returns true when a cluster has entered or left the view. The plane that excluded a
 * cluster before is tested first, so most clusters take one test.
 */
const testClusters = (clusters, results, { startIndex, endIndex }) => {
	let hasChanged = false;
	for (let index = startIndex; index < endIndex; index++) {
		const { x, y, z, halfX, halfY, halfZ } = clusters[index].bounds;
		const previousResult = results[index];
		let result = VISIBLE;
		for (let count = 0; count < PLANE_COUNT; count++) {
			const planeIndex = (previousResult + count) % PLANE_COUNT;
			const plane = planes[planeIndex];
			const distanceM = plane[0] * x + plane[1] * y + plane[2] * z + plane[3];
			if (distanceM < 0 && distanceM + plane[4] * halfX + plane[5] * halfY + plane[6] * halfZ < 0) {
				result = planeIndex;
				break;
			}
		}
		if (result === previousResult) continue;
		results[index] = result;
		hasChanged ||= result === VISIBLE || previousResult === VISIBLE;
	}
	return hasChanged;
};

/**
 * Makes `mesh` draw only the clusters that a camera can see, in their order and in one call. Each
 * camera has its own index buffer over the shared vertices, which is uploaded only when a cluster
 * enters or leaves its view. `cull(camera)` must precede the render, because it sets `mesh.geometry`.
 */
export const createMeshCuller = (mesh) => {
	const selectionsByCamera = new Map();
	let source;
	let clusters;
	let ranges;

	const dispose = () => {
		selectionsByCamera.forEach(({ geometry }) => geometry.dispose());
		selectionsByCamera.clear();
		source?.dispose();
	};

	const setSource = (geometry, sections) => {
		dispose();
		source = mesh.geometry = geometry;
		clusters = [];
		let offset = 0;
		ranges = sections.map((section) => {
			const startIndex = clusters.length;
			for (const { start, end, bounds } of section.clusters) {
				clusters.push({
					bounds,
					indices: source.index.array.subarray(offset + start, offset + end),
				});
			}
			offset += section.clusters.at(-1)?.end ?? 0;
			return { startIndex, endIndex: clusters.length, isDrawn: section.isDrawn };
		});
	};

	/** Replaces the mesh's triangles with those of `sections`. */
	const setSections = (sections) => {
		const writer = new VertexWriter();
		sections.forEach(({ builder }) => writer.append(builder));
		setSource(writer.createGeometry(), sections);
	};

	const addSelection = (camera) => {
		const { array } = source.index;
		const index = new BufferAttribute(new array.constructor(array.length), 1);
		const geometry = new BufferGeometry().setIndex(index.setUsage(DynamicDrawUsage));
		for (const name in source.attributes) geometry.setAttribute(name, source.attributes[name]);
		const selection = { geometry, results: new Uint8Array(clusters.length), layerMask: null };
		selectionsByCamera.set(camera, selection);
		return selection;
	};

	const writeIndices = ({ geometry, results }) => {
		let indexCount = 0;
		for (let index = 0; index < results.length; index++) {
			if (results[index] !== VISIBLE) continue;
			geometry.index.array.set(clusters[index].indices, indexCount);
			indexCount += clusters[index].indices.length;
		}
		geometry.index.needsUpdate = true;
		geometry.setDrawRange(0, indexCount);
	};

	const cull = (camera) => {
		if (!mesh.layers.test(camera.layers)) return;
		const selection = selectionsByCamera.get(camera) ?? addSelection(camera);
		let hasChanged = selection.layerMask !== camera.layers.mask;
		if (hasChanged) selection.results.fill(0);
		selection.layerMask = camera.layers.mask;

		updatePlanes(camera, mesh);
		for (let index = 0; index < ranges.length; index++) {
			if (ranges[index].isDrawn?.(camera.layers) === false) continue;
			if (testClusters(clusters, selection.results, ranges[index])) hasChanged = true;
		}
		if (hasChanged) writeIndices(selection);
		mesh.geometry = selection.geometry;
	};

	const { index, attributes } = mesh.geometry;
	if (index) {
		const triangles = { positions: attributes.position.array, indices: index.array };
		setSource(mesh.geometry, [{ clusters: listClusters(triangles) }]);
	}
	return { mesh, setSections, cull, dispose };
};
