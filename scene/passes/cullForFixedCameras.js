import { Matrix4, Vector4 } from "three";

/** Returns, for each vertex, one bit for each side of the frustum of `camera` that it is beyond. */
const getOutcodes = (positions, camera) => {
	camera.updateMatrix();
	const clipMatrix = new Matrix4()
		.copy(camera.matrix)
		.invert()
		.premultiply(camera.projectionMatrix);
	const point = new Vector4();
	const outcodes = new Uint8Array(positions.length / 3);
	for (let index = 0, offset = 0; index < outcodes.length; index++, offset += 3) {
		point.set(positions[offset], positions[offset + 1], positions[offset + 2], 1);
		const { x, y, z, w } = point.applyMatrix4(clipMatrix);
		outcodes[index] =
			(x < -w ? 1 : 0) | (x > w ? 2 : 0) | (y < -w ? 4 : 0) | (y > w ? 8 : 0) | (z < -w ? 16 : 0);
	}
	return outcodes;
};

/**
 * Makes each of `cameras` draw only the triangles of `mesh` that can be in its frustum; any other
 * camera draws them all. The mesh and the cameras must be rigid in one coordinate frame.
 */
export const cullForFixedCameras = (mesh, cameras) => {
	const { geometry } = mesh;
	const indices = Array.from(geometry.index.array);
	const fullRange = { start: 0, count: indices.length };
	const rangesByCamera = new Map();

	for (const camera of cameras) {
		const outcodes = getOutcodes(geometry.attributes.position.array, camera);
		const start = indices.length;
		for (let offset = 0; offset < fullRange.count; offset += 3) {
			const a = indices[offset];
			const b = indices[offset + 1];
			const c = indices[offset + 2];
			if ((outcodes[a] & outcodes[b] & outcodes[c]) === 0) indices.push(a, b, c);
		}
		rangesByCamera.set(camera, { start, count: indices.length - start });
	}

	geometry.setIndex(indices);
	mesh.onBeforeRender = (renderer, scene, camera) => {
		const { start, count } = rangesByCamera.get(camera) ?? fullRange;
		geometry.setDrawRange(start, count);
	};
};
