import {
	CustomBlending,
	DstColorFactor,
	OneFactor,
	OneMinusSrcAlphaFactor,
	OneMinusSrcColorFactor,
	ZeroFactor,
} from "three";
import { BLENDED_FRAGMENT_SHADER } from "./shaderChunks";

/** Alpha blending that, unlike `transparent`, keeps a mesh at its position in the drawing order. */
export const COLOR_ONLY_BLENDING = {
	fragmentShader: BLENDED_FRAGMENT_SHADER,
	depthWrite: false,
	blending: CustomBlending,
	blendSrcAlpha: ZeroFactor,
	blendDstAlpha: OneFactor,
};

/** Multiplies the ground by 1 + rgb - alpha of the vertex color: light and shadow in one draw call. */
export const GROUND_LIGHT_SHADER = {
	...COLOR_ONLY_BLENDING,
	blendSrc: DstColorFactor,
	blendDst: OneMinusSrcAlphaFactor,
	vertexShader: /* glsl */ `
out vec4 shadedColor;

void main() {
	float lampLevel = lampLevels[int(finish.y)];
	// The faces of a lamp that is off collapse to a point and cost no fragments.
	vec3 worldPoint = (getWorldMatrix() * vec4(position * sign(lampLevel), 1.0)).xyz;
	shadedColor = color * lampLevel * (1.0 - getHazeRatio(worldPoint));
	gl_Position = projectPoint(worldPoint);
}
`,
};

/** Screens camera-facing halos over the view. `normal` holds the offset from the lamp, in meters. */
export const GLOW_SHADER = {
	...COLOR_ONLY_BLENDING,
	blendSrc: OneFactor,
	blendDst: OneMinusSrcColorFactor,
	vertexShader: /* glsl */ `
out vec4 shadedColor;

void main() {
	vec3 toCamera = normalize(cameraPosition - position);
	vec3 right = normalize(vec3(-toCamera.y, toCamera.x, 0.0));
	shadedColor = vec4(color.rgb * color.a * (1.0 - getHazeRatio(position)), 0.0);
	gl_Position = projectPoint(position + right * normal.x + vec3(0.0, 0.0, normal.y) + toCamera * normal.z);
}
`,
};
