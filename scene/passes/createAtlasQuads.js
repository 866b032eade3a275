import { commitQuads, createOverlayMesh, QUAD_CORNERS } from "../overlays/createOverlayMesh";

/** An atlas holds the three mirrors, or the three other insets and the enlarged camera. */
const MAX_QUAD_COUNT = 4;

const vertexShader = /* glsl */ `
uniform mat4 projectionMatrix;
uniform mat4 modelViewMatrix;
in vec3 position;
in vec2 uv;
// In corner radii: the offset from the quad's center, and the offset of a corner's center.
in vec4 outline;
out vec2 atlasUv;
out vec4 quadOutline;

void main() {
	atlasUv = uv;
	quadOutline = outline;
#ifdef IS_INSET
	gl_Position = vec4(position, 1.0);
#else
	gl_Position = projectionMatrix * (modelViewMatrix * vec4(position, 1.0));
#endif
}
`;

const fragmentShader = /* glsl */ `
uniform sampler2D atlas;
in vec2 atlasUv;
in vec4 quadOutline;
out vec4 outputColor;

void main() {
	float cornerDistance = length(max(abs(quadOutline.xy) - quadOutline.zw, 0.0));
	float coverage = clamp(0.5 + (1.0 - cornerDistance) / fwidth(quadOutline.y), 0.0, 1.0);
	outputColor = vec4(texture(atlas, atlasUv).rgb, coverage);
#ifndef IS_INSET
	if (coverage == 0.0) discard;
#endif
}
`;

/**
 * Returns rounded rectangles that show regions of `texture`, in one draw call. On the "insets"
 * layer their corners are in normalized device coordinates, and on "cabin" in the car frame.
 */
export const createAtlasQuads = (texture, layerName) => {
	const isInset = layerName === "insets";
	const mesh = createOverlayMesh({
		layerName,
		quadCount: MAX_QUAD_COUNT,
		attributeSizes: { position: 3, uv: 2, outline: 4 },
		vertexShader,
		fragmentShader,
		defines: { IS_INSET: isInset },
		uniforms: { atlas: { value: texture } },
		depthTest: !isInset,
		depthWrite: !isInset,
	});
	const { position, uv, outline } = mesh.geometry.attributes;

	/** `corners` follow QUAD_CORNERS; `width`, `height` and `radius` share any unit. */
	const setQuads = (quads) => {
		quads.forEach(({ corners, region, width, height, radius }, quadIndex) => {
			const halfWidth = width / (2 * radius);
			const halfHeight = height / (2 * radius);
			QUAD_CORNERS.forEach(([signX, signY], cornerIndex) => {
				const index = 4 * quadIndex + cornerIndex;
				const { x, y, z } = corners[cornerIndex];
				position.setXYZ(index, x, y, z);
				uv.setXY(index, region.u + signX * region.extentU, region.v + signY * region.extentV);
				outline.setXYZW(
					index,
					signX * halfWidth,
					signY * halfHeight,
					halfWidth - 1,
					halfHeight - 1,
				);
			});
		});
		commitQuads(mesh, quads.length);
		mesh.visible = quads.length > 0;
	};

	return { mesh, setQuads };
};
