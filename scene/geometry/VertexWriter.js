import { BufferAttribute, BufferGeometry, Euler, Matrix4, Vector3 } from "three";

const INITIAL_VERTEX_CAPACITY = 1024;
const MAX_UINT16_VERTEX_COUNT = 65535;

const doubleCapacity = (array) => {
	const grownArray = new array.constructor(array.length * 2);
	grownArray.set(array);
	return grownArray;
};

const getUprightTransform = ({ elements: m }) =>
	m[8] === 0 && m[9] === 0
		? { xx: m[0], xy: m[4], yx: m[1], yy: m[5], zz: m[10], x: m[12], y: m[13], z: m[14] }
		: null;

/** Writes transformed vertices and triangles into the typed arrays of one indexed geometry. */
export class VertexWriter {
	vertexCount = 0;
	indexCount = 0;
	positions = new Float32Array(INITIAL_VERTEX_CAPACITY * 3);
	normals = new Float32Array(INITIAL_VERTEX_CAPACITY * 3);
	colorWords = new Int32Array(INITIAL_VERTEX_CAPACITY);
	finishWords = new Int32Array(INITIAL_VERTEX_CAPACITY);
	indices = new Uint32Array(INITIAL_VERTEX_CAPACITY * 3);
	matrix = null;
	/** The nonzero elements of `matrix` if it keeps z vertical, as most do. */
	uprightTransform = null;
	isMirrored = false;
	partIndex = 0;

	/** Runs `addShapes` in a frame that is mirrored, scaled, rolled, pitched, turned, then moved. */
	withTransform(transform, addShapes) {
		const { x = 0, y = 0, z = 0, headingRad = 0, pitchRad = 0, rollRad = 0 } = transform;
		const { scale = 1, ySign = 1 } = transform;
		const { matrix: parentMatrix, uprightTransform, isMirrored: isParentMirrored } = this;
		this.matrix = new Matrix4()
			.makeRotationFromEuler(new Euler(rollRad, pitchRad, headingRad, "ZYX"))
			.scale(new Vector3(scale, scale * ySign, scale))
			.setPosition(x, y, z);
		if (parentMatrix) this.matrix.premultiply(parentMatrix);
		this.uprightTransform = getUprightTransform(this.matrix);
		this.isMirrored = isParentMirrored !== ySign < 0;
		addShapes();
		this.matrix = parentMatrix;
		this.uprightTransform = uprightTransform;
		this.isMirrored = isParentMirrored;
	}

	/** Runs `addShapes(1)`, then `addShapes(-1)` mirrored in y. */
	withSymmetry(addShapes) {
		addShapes(1);
		this.withTransform({ ySign: -1 }, () => addShapes(-1));
	}

	/** Binds the vertices of `addShapes` to `partMatrices[partIndex]` of an articulated material. */
	withPart(partIndex, addShapes) {
		const parentPartIndex = this.partIndex;
		this.partIndex = partIndex;
		addShapes();
		this.partIndex = parentPartIndex;
	}

	/** Returns the index of the new vertex. The normal may have any non-zero length. */
	addVertex(x, y, z, normalX, normalY, normalZ, surface) {
		const index = this.vertexCount++;
		if (index === this.colorWords.length) this.growVertexArrays();
		const { positions, normals, matrix, uprightTransform } = this;
		const offset = index * 3;
		if (uprightTransform) {
			const { xx, xy, yx, yy, zz } = uprightTransform;
			positions[offset] = xx * x + xy * y + uprightTransform.x;
			positions[offset + 1] = yx * x + yy * y + uprightTransform.y;
			positions[offset + 2] = zz * z + uprightTransform.z;
			normals[offset] = xx * normalX + xy * normalY;
			normals[offset + 1] = yx * normalX + yy * normalY;
			normals[offset + 2] = zz * normalZ;
		} else if (matrix) {
			const m = matrix.elements;
			positions[offset] = m[0] * x + m[4] * y + m[8] * z + m[12];
			positions[offset + 1] = m[1] * x + m[5] * y + m[9] * z + m[13];
			positions[offset + 2] = m[2] * x + m[6] * y + m[10] * z + m[14];
			normals[offset] = m[0] * normalX + m[4] * normalY + m[8] * normalZ;
			normals[offset + 1] = m[1] * normalX + m[5] * normalY + m[9] * normalZ;
			normals[offset + 2] = m[2] * normalX + m[6] * normalY + m[10] * normalZ;
		} else {
			positions[offset] = x;
			positions[offset + 1] = y;
			positions[offset + 2] = z;
			normals[offset] = normalX;
			normals[offset + 1] = normalY;
			normals[offset + 2] = normalZ;
		}
		this.colorWords[index] = surface.colorWord;
		this.finishWords[index] = surface.finishWord | (this.partIndex << 24);
		return index;
	}

	/** Adds a triangle from three vertex indices, counterclockwise seen from its front. */
	addFace(indexA, indexB, indexC) {
		const offset = this.indexCount;
		if (offset === this.indices.length) this.indices = doubleCapacity(this.indices);
		const { indices, isMirrored } = this;
		indices[offset] = indexA;
		indices[offset + 1] = isMirrored ? indexC : indexB;
		indices[offset + 2] = isMirrored ? indexB : indexC;
		this.indexCount = offset + 3;
	}

	/** Appends the contents of the writer `source` unchanged; the current transform does not apply. */
	append(source) {
		const { vertexCount: baseIndex, indexCount: baseOffset } = this;
		const { vertexCount, indexCount, indices: sourceIndices } = source;
		this.vertexCount += vertexCount;
		this.indexCount += indexCount;
		while (this.colorWords.length < this.vertexCount) this.growVertexArrays();
		while (this.indices.length < this.indexCount) this.indices = doubleCapacity(this.indices);
		this.positions.set(source.positions.subarray(0, vertexCount * 3), baseIndex * 3);
		this.normals.set(source.normals.subarray(0, vertexCount * 3), baseIndex * 3);
		this.colorWords.set(source.colorWords.subarray(0, vertexCount), baseIndex);
		this.finishWords.set(source.finishWords.subarray(0, vertexCount), baseIndex);
		const { indices } = this;
		for (let offset = 0; offset < indexCount; offset++) {
			indices[baseOffset + offset] = baseIndex + sourceIndices[offset];
		}
	}

	growVertexArrays() {
		this.positions = doubleCapacity(this.positions);
		this.normals = doubleCapacity(this.normals);
		this.colorWords = doubleCapacity(this.colorWords);
		this.finishWords = doubleCapacity(this.finishWords);
	}

	createGeometry() {
		const { vertexCount } = this;
		const createVectorAttribute = (values) =>
			new BufferAttribute(values.slice(0, vertexCount * 3), 3);
		const createByteAttribute = (words, isNormalized) =>
			new BufferAttribute(new Uint8Array(words.slice(0, vertexCount).buffer), 4, isNormalized);
		const IndexArray = vertexCount > MAX_UINT16_VERTEX_COUNT ? Uint32Array : Uint16Array;
		return new BufferGeometry()
			.setAttribute("position", createVectorAttribute(this.positions))
			.setAttribute("normal", createVectorAttribute(this.normals))
			.setAttribute("color", createByteAttribute(this.colorWords, true))
			.setAttribute("finish", createByteAttribute(this.finishWords, false))
			.setIndex(new BufferAttribute(new IndexArray(this.indices.subarray(0, this.indexCount)), 1));
	}
}
