import { commitQuads, createOverlayMesh } from "./createOverlayMesh";

const vertexShader = /* glsl */ `
const float HEIGHT_M = 0.005;
uniform mat4 projectionMatrix;
uniform mat4 modelViewMatrix;
in vec2 position;
in vec4 color;
out vec4 paintColor;

void main() {
	paintColor = color;
	gl_Position = projectionMatrix * (modelViewMatrix * vec4(position, HEIGHT_M, 1.0));
}
`;

const fragmentShader = /* glsl */ `
in vec4 paintColor;
out vec4 outputColor;

void main() {
	outputColor = paintColor;
}
`;

/**
 * Returns a mesh of flat shapes on the ground. The shapes added since the last `commitShapes`
 * replace the previous ones without allocating. A color is [red, green, blue, alpha] from 0 to 1.
 */
export const createGroundOverlay = (meshOptions) => {
	const mesh = createOverlayMesh({
		attributeSizes: { position: 2, color: 4 },
		vertexShader,
		fragmentShader,
		...meshOptions,
	});
	const positions = mesh.geometry.attributes.position.array;
	const colors = mesh.geometry.attributes.color.array;
	let vertexCount = 0;

	const addVertex = (x, y, color) => {
		positions[2 * vertexCount] = x;
		positions[2 * vertexCount + 1] = y;
		colors.set(color, 4 * vertexCount);
		vertexCount += 1;
	};

	/** Adds the area that the offset (`offsetX`, `offsetY`) and its opposite sweep along a segment. */
	const addParallelogram = (start, end, offsetX, offsetY, color) => {
		addVertex(start.x - offsetX, start.y - offsetY, color);
		addVertex(end.x - offsetX, end.y - offsetY, color);
		addVertex(end.x + offsetX, end.y + offsetY, color);
		addVertex(start.x + offsetX, start.y + offsetY, color);
	};

	const addLine = (start, end, widthM, color) => {
		const deltaX = end.x - start.x;
		const deltaY = end.y - start.y;
		const scale = widthM / (2 * Math.sqrt(deltaX * deltaX + deltaY * deltaY));
		addParallelogram(start, end, -deltaY * scale, deltaX * scale, color);
	};

	const commitShapes = () => {
		commitQuads(mesh, vertexCount / 4);
		vertexCount = 0;
	};

	return { mesh, addParallelogram, addLine, commitShapes };
};
