/** Counts a face that is edge-on but for rounding errors as a back face. */
const MIN_FACING = 1e-9;

const UP = { x: 0, y: 0, z: 1 };

/** Returns the faces of one cluster for one camera: the first `indexCount` of `indices`. */
export const createFaceList = (sourceIndices) => ({
	sourceIndices,
	indices: sourceIndices,
	indexCount: sourceIndices.length,
	frontIndices: null,
	eyeX: 0,
	eyeY: 0,
	eyeZ: 0,
	squaredEyeRange: -1,
});

/** Returns whether the last `selectFrontFaces` of `faceList` holds for `eye`. */
export const isEyeInRange = (faceList, eye) => {
	const x = eye.x - faceList.eyeX;
	const y = eye.y - faceList.eyeY;
	const z = eye.z - faceList.eyeZ;
	return x * x + y * y + z * z <= faceList.squaredEyeRange;
};

/** Returns true if `faceList` has changed. */
export const selectAllFaces = (faceList) => {
	const previousCount = faceList.indexCount;
	faceList.indices = faceList.sourceIndices;
	faceList.indexCount = faceList.indices.length;
	faceList.squaredEyeRange = -1;
	return faceList.indexCount !== previousCount;
};

/**
 * Keeps the faces that show their front to any point in range of the eye of `view`. `center` is
 * that of the cluster. Returns true if `faceList` has changed.
 */
export const selectFrontFaces = (
	faceList,
	positions,
	center,
	{ eye, isOverhead, toleranceM, eyeRangeRatio },
) => {
	const { sourceIndices, indices: previousIndices, indexCount: previousCount } = faceList;
	const indices = (faceList.frontIndices ??= sourceIndices.slice());
	const rangeM = eyeRangeRatio * eye.distanceTo(center);
	// In homogeneous coordinates, an overhead eye is at infinity.
	const { x, y, z } = isOverhead ? UP : eye;
	const w = isOverhead ? 0 : 1;
	const squaredMargin = w * (rangeM + toleranceM) ** 2;
	let indexCount = 0;
	let hasChanged = false;
	for (let offset = 0, end = sourceIndices.length; offset < end; offset += 3) {
		const a = sourceIndices[offset];
		const b = sourceIndices[offset + 1];
		const c = sourceIndices[offset + 2];
		const ax = positions[3 * a];
		const ay = positions[3 * a + 1];
		const az = positions[3 * a + 2];
		const abX = positions[3 * b] - ax;
		const abY = positions[3 * b + 1] - ay;
		const abZ = positions[3 * b + 2] - az;
		const acX = positions[3 * c] - ax;
		const acY = positions[3 * c + 1] - ay;
		const acZ = positions[3 * c + 2] - az;
		const normalX = abY * acZ - abZ * acY;
		const normalY = abZ * acX - abX * acZ;
		const normalZ = abX * acY - abY * acX;
		const facing = normalX * (x - w * ax) + normalY * (y - w * ay) + normalZ * (z - w * az);
		if (facing < MIN_FACING) {
			const squaredLength = normalX * normalX + normalY * normalY + normalZ * normalZ;
			if (facing * facing >= squaredMargin * squaredLength) continue;
		}
		hasChanged ||=
			previousIndices[indexCount] !== a ||
			previousIndices[indexCount + 1] !== b ||
			previousIndices[indexCount + 2] !== c;
		indices[indexCount++] = a;
		indices[indexCount++] = b;
		indices[indexCount++] = c;
	}
	faceList.indices = indices;
	faceList.indexCount = indexCount;
	faceList.eyeX = x;
	faceList.eyeY = y;
	faceList.eyeZ = z;
	faceList.squaredEyeRange = isOverhead ? Infinity : rangeM * rangeM;
	return hasChanged || indexCount !== previousCount;
};
