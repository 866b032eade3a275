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

/** Sets `visibleRange` for an orthographic `camera`, relative to its position. */
const updateOrthographicRange = ({ matrixWorld, left, right, top, bottom, far }) => {
	const world = matrixWorld.elements;
	const centerM = world[0] * (left + right) + world[4] * (top + bottom) - world[8] * far;
	const spanM =
		Math.abs(world[0] * (right - left)) +
		Math.abs(world[4] * (top - bottom)) +
		Math.abs(world[8] * far);
	visibleRange.minX = (centerM - spanM) / 2;
	visibleRange.maxX = (centerM + spanM) / 2;
};

/** Sets `visibleRange` for a perspective `camera` between `minY` and `maxY`, relative to its position. */
const updatePerspectiveRange = (camera, minY, maxY) => {
	const world = camera.matrixWorld.elements;
	const projection = camera.projectionMatrix.elements;
	let minRayX = 0;
	let maxRayX = 0;
	let minRayY = Infinity;
	let maxRayY = -Infinity;
	for (let corner = 0; corner < FRUSTUM_CORNER_COUNT; corner++) {
		const across = (projection[8] + (corner & 1 ? 1 : -1)) / projection[0];
		const up = (projection[9] + (corner & 2 ? 1 : -1)) / projection[5];
		const rayX = world[0] * across + world[4] * up - world[8];
		const rayY = world[1] * across + world[5] * up - world[9];
		if (rayX < minRayX) minRayX = rayX;
		if (rayX > maxRayX) maxRayX = rayX;
		if (rayY < minRayY) minRayY = rayY;
		if (rayY > maxRayY) maxRayY = rayY;
	}
	// A camera that looks across the street sees nothing beyond the last row of buildings.
	let depthM = camera.far;
	if (minRayY > 0) depthM = Math.min(depthM, (maxY - world[13]) / minRayY);
	if (maxRayY < 0) depthM = Math.min(depthM, (minY - world[13]) / maxRayY);
	visibleRange.minX = minRayX * depthM;
	visibleRange.maxX = maxRayX * depthM;
};

const getExtentY = (positions) => {
	let minY = Infinity;
	let maxY = -Infinity;
	for (let offset = 1; offset < positions.length; offset += 3) {
		if (positions[offset] < minY) minY = positions[offset];
		if (positions[offset] > maxY) maxY = positions[offset];
	}
	return { minY, maxY };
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

	const { minY, maxY } = getExtentY(positions);
	const mesh = createMesh("scenery", geometry, material);
	mesh.onBeforeRender = (renderer, scene, camera) => {
		const isDetailed = camera.layers.isEnabled(RENDER_LAYERS.seatDetail);
		const { offsets, minXs, maxXs } = isDetailed ? detailedBins : coarseBins;
		if (camera.isOrthographicCamera) updateOrthographicRange(camera);
		else updatePerspectiveRange(camera, minY, maxY);
		const cameraX = camera.matrixWorld.elements[12];
		const minX = cameraX + visibleRange.minX;
		const maxX = cameraX + visibleRange.maxX;
		let startBin = 0;
		let endBin = BIN_COUNT;
		while (startBin < endBin && maxXs[startBin] < minX) startBin++;
		while (endBin > startBin && minXs[endBin - 1] > maxX) endBin--;
		geometry.setDrawRange(offsets[startBin], offsets[endBin] - offsets[startBin]);
	};
	return mesh;
};
