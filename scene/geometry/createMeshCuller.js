import { BufferAttribute, BufferGeometry, DynamicDrawUsage, Frustum, Matrix4 } from "three";
import { listClusters } from "./clusters";
import { VertexWriter } from "./VertexWriter";

/** The four sides of a frustum. They exclude what is behind it, and the sky is beyond its far plane. */
const PLANE_COUNT = 4;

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

const clipMatrix = new Matrix4();
const frustum = new Frustum();

/** Sets each of `flags` to 0 whose cluster is entirely behind `plane`. */
const cullBehindPlane = (clusters, flags, { normal: { x, y, z }, constant }) => {
	const absoluteX = Math.abs(x);
	const absoluteY = Math.abs(y);
	const absoluteZ = Math.abs(z);
	for (let index = 0; index < flags.length; index++) {
		if (flags[index] === 0) continue;
		const { bounds } = clusters[index];
		const distanceM = x * bounds[0] + y * bounds[1] + z * bounds[2] + constant;
		const radiusM = absoluteX * bounds[3] + absoluteY * bounds[4] + absoluteZ * bounds[5];
		if (distanceM < -radiusM) flags[index] = 0;
	}
};

const areFlagsEqual = (flags, otherFlags) => {
	for (let index = 0; index < flags.length; index++) {
		if (flags[index] !== otherFlags[index]) return false;
	}
	return true;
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
	let flags;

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
		flags = new Uint8Array(clusters.length);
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
		geometry.setDrawRange(0, 0);
		const selection = { geometry, drawnFlags: new Uint8Array(flags.length) };
		selectionsByCamera.set(camera, selection);
		return selection;
	};

	const writeIndices = (geometry) => {
		let indexCount = 0;
		for (let index = 0; index < flags.length; index++) {
			if (flags[index] === 0) continue;
			geometry.index.array.set(clusters[index].indices, indexCount);
			indexCount += clusters[index].indices.length;
		}
		geometry.index.needsUpdate = true;
		geometry.setDrawRange(0, indexCount);
	};

	const cull = (camera) => {
		if (!mesh.layers.test(camera.layers)) return;
		for (let index = 0; index < ranges.length; index++) {
			const { isDrawn, startIndex, endIndex } = ranges[index];
			flags.fill(!isDrawn || isDrawn(camera.layers) ? 1 : 0, startIndex, endIndex);
		}
		clipMatrix.multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
		frustum.setFromProjectionMatrix(clipMatrix.multiply(mesh.matrixWorld));
		for (let index = 0; index < PLANE_COUNT; index++) {
			cullBehindPlane(clusters, flags, frustum.planes[index]);
		}

		const { geometry, drawnFlags } = selectionsByCamera.get(camera) ?? addSelection(camera);
		mesh.geometry = geometry;
		if (areFlagsEqual(flags, drawnFlags)) return;
		drawnFlags.set(flags);
		writeIndices(geometry);
	};

	const { index, attributes } = mesh.geometry;
	if (index) {
		const triangles = { positions: attributes.position.array, indices: index.array };
		setSource(mesh.geometry, [{ clusters: listClusters(triangles) }]);
	}
	return { mesh, setSections, cull, dispose };
};
