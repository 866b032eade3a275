import {
	BufferAttribute,
	BufferGeometry,
	DoubleSide,
	DynamicDrawUsage,
	GLSL3,
	RawShaderMaterial,
} from "three";
import { createMesh } from "../geometry";

const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** The corners of a quad in drawing order: bottom left, bottom right, top right, top left. */
export const QUAD_CORNERS = [
	[-1, -1],
	[1, -1],
	[1, 1],
	[-1, 1],
];

const SHADER_PRELUDE = "precision highp float;\n";

/**
 * Returns a blended mesh on `layerName` with buffers for `quadCount` quads. `attributeSizes` gives
 * the component count of each attribute by name; the other options go to the material.
 */
export const createOverlayMesh = ({
	layerName,
	quadCount,
	attributeSizes,
	vertexShader,
	fragmentShader,
	...materialParameters
}) => {
	const geometry = new BufferGeometry();
	for (const [name, size] of Object.entries(attributeSizes)) {
		const attribute = new BufferAttribute(new Float32Array(quadCount * 4 * size), size);
		geometry.setAttribute(name, attribute.setUsage(DynamicDrawUsage));
	}
	geometry.setIndex(
		Array.from(
			{ length: quadCount * QUAD_INDICES.length },
			(_, index) =>
				4 * Math.floor(index / QUAD_INDICES.length) + QUAD_INDICES[index % QUAD_INDICES.length],
		),
	);

	const material = new RawShaderMaterial({
		glslVersion: GLSL3,
		vertexShader: SHADER_PRELUDE + vertexShader,
		fragmentShader: SHADER_PRELUDE + fragmentShader,
		transparent: true,
		side: DoubleSide,
		forceSinglePass: true,
		depthTest: false,
		depthWrite: false,
		...materialParameters,
	});

	return createMesh(layerName, geometry, material, layerName);
};

/** Uploads the attributes of `mesh` and draws its first `quadCount` quads. */
export const commitQuads = ({ geometry }, quadCount) => {
	// expo-gl ignores the source range of bufferSubData, so each buffer is uploaded whole.
	for (const name in geometry.attributes) geometry.attributes[name].needsUpdate = true;
	geometry.setDrawRange(0, quadCount * QUAD_INDICES.length);
};

export const disposeMesh = ({ geometry, material }) => {
	geometry.dispose();
	material.dispose();
};
