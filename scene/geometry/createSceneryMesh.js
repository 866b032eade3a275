import { BufferAttribute } from "three";
import { RENDER_LAYERS } from "../renderLayers";
import { createMesh } from "./createMesh";
import { VertexWriter } from "./VertexWriter";

const BIN_LENGTH_M = 2.5;
const BIN_COUNT = 64;
const FRUSTUM_CORNER_COUNT = 4;

/**
 * Writes the triangles of `indices` into `outputIndices` from `outputOffset`, sorted into bins along
 * x. Returns each bin's offset, the maximum x up to each bin and the minimum x from each bin on.
 */
const sortTrianglesByX = (positions, indices, outputIndices, outputOffset) => {
	const triangleBins = new Uint8Array(indices.length / 3);
	const offsets = new Uint32Array(BIN_COUNT + 1);
	const minXs = new Float32Array(BIN_COUNT).fill(Infinity);
	const maxXs = new Float32Array(BIN_COUNT).fill(-Infinity);

	for (let triangle = 0, offset = 0; triangle < triangleBins.length; triangle++, offset += 3) {
		const a = positions[indices[offset] * 3];
		const b = positions[indices[offset + 1] * 3];
		const c = positions[indices[offset + 2] * 3];
		const minX = Math.min(a, b, c);
		const maxX = Math.max(a, b, c);
		const bin = Math.max(
			0,
			Math.min(BIN_COUNT - 1, ((minX + maxX) / BIN_LENGTH_M + BIN_COUNT) >> 1),
		);
		triangleBins[triangle] = bin;
		offsets[bin + 1] += 3;
		if (minX < minXs[bin]) minXs[bin] = minX;
		if (maxX > maxXs[bin]) maxXs[bin] = maxX;
	}
	offsets[0] = outputOffset;
	for (let bin = 0; bin < BIN_COUNT; bin++) offsets[bin + 1] += offsets[bin];
	for (let bin = 1, reverseBin = BIN_COUNT - 2; bin < BIN_COUNT; bin++, reverseBin--) {
		maxXs[bin] = Math.max(maxXs[bin], maxXs[bin - 1]);
		minXs[reverseBin] = Math.min(minXs[reverseBin], minXs[reverseBin + 1]);
	}

	const writeOffsets = offsets.slice();
	for (let triangle = 0, offset = 0; triangle < triangleBins.length; triangle++, offset += 3) {
		const writeOffset = writeOffsets[triangleBins[triangle]];
		writeOffsets[triangleBins[triangle]] = writeOffset + 3;
		outputIndices[writeOffset] = indices[offset];
		outputIndices[writeOffset + 1] = indices[offset + 1];
		outputIndices[writeOffset + 2] = indices[offset + 2];
	}
	return { offsets, minXs, maxXs };
};

const visibleRange = { minX: 0, maxX: 0 };

/** Sets `visibleRange` to the world x extent of the frustum, from the camera to its far plane. */
const updateVisibleRange = (camera) => {
	const world = camera.matrixWorld.elements;
	const projection = camera.projectionMatrix.elements;
	const { isOrthographicCamera, far } = camera;
	const centerX = isOrthographicCamera ? -projection[12] : projection[8];
	const centerY = isOrthographicCamera ? -projection[13] : projection[9];
	let minOffsetM = Infinity;
	let maxOffsetM = -Infinity;
	for (let corner = 0; corner < FRUSTUM_CORNER_COUNT; corner++) {
		const lateralOffset =
			(world[0] * (centerX + (corner & 1 ? 1 : -1))) / projection[0] +
			(world[4] * (centerY + (corner & 2 ? 1 : -1))) / projection[5];
		const nearOffsetM = isOrthographicCamera ? lateralOffset : 0;
		const farOffsetM = lateralOffset * (isOrthographicCamera ? 1 : far) - world[8] * far;
		minOffsetM = Math.min(minOffsetM, nearOffsetM, farOffsetM);
		maxOffsetM = Math.max(maxOffsetM, nearOffsetM, farOffsetM);
	}
	visibleRange.minX = world[12] + minOffsetM;
	visibleRange.maxX = world[12] + maxOffsetM;
};

/**
 * Returns one mesh that draws `structures` with `details` for a camera on the seatDetail layer, and
 * with `proxies` for any other. It draws only the range of x that the camera can see: a street is
 * long and narrow, so this culls as well as separate meshes would, in one draw call.
 */
export const createSceneryMesh = ({ details, structures, proxies }, material) => {
	const writer = new VertexWriter();
	[details, structures, proxies].forEach((builder) => writer.append(builder));
	const geometry = writer.createGeometry();
	const positions = geometry.attributes.position.array;
	const indices = geometry.index.array;
	const detailedIndices = indices.subarray(0, details.indexCount + structures.indexCount);
	const coarseIndices = indices.subarray(details.indexCount);
	const sortedIndices = new indices.constructor(detailedIndices.length + coarseIndices.length);
	const detailedBins = sortTrianglesByX(positions, detailedIndices, sortedIndices, 0);
	const coarseBins = sortTrianglesByX(
		positions,
		coarseIndices,
		sortedIndices,
		detailedIndices.length,
	);
	geometry.setIndex(new BufferAttribute(sortedIndices, 1));

	const mesh = createMesh("scenery", geometry, material);
	mesh.onBeforeRender = (renderer, scene, camera) => {
		const isDetailed = camera.layers.isEnabled(RENDER_LAYERS.seatDetail);
		const { offsets, minXs, maxXs } = isDetailed ? detailedBins : coarseBins;
		updateVisibleRange(camera);
		const { minX, maxX } = visibleRange;
		let startBin = 0;
		let endBin = BIN_COUNT;
		while (startBin < endBin && maxXs[startBin] < minX) startBin++;
		while (endBin > startBin && minXs[endBin - 1] > maxX) endBin--;
		geometry.setDrawRange(offsets[startBin], offsets[endBin] - offsets[startBin]);
	};
	return mesh;
};
