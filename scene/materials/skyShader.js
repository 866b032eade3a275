import { OPAQUE_FRAGMENT_SHADER } from "./shaderChunks";

const vertexShader = /* glsl */ `
out vec3 shadedColor;

void main() {
	shadedColor = mix(getSkyColor(position.z), color.rgb, color.a);
	gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * position, 1.0);
	gl_Position.z = 0.99999 * gl_Position.w;
}
`;

/** Draws unit directions at the far plane. Vertex alpha is the opacity over the sky's gradient. */
export const SKY_SHADER = {
	vertexShader,
	fragmentShader: OPAQUE_FRAGMENT_SHADER,
	depthWrite: false,
};
