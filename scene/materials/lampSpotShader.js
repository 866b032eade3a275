import { COLOR_ONLY_BLENDING } from "./lightShaders";

/**
 * Draws the spots of one pair of lamps over a surface. Around them it darkens the surface, as the own
 * car shades it from the sky, so that a spot also shows on white paint.
 */
export const LAMP_SPOT_SHADER = {
	...COLOR_ONLY_BLENDING,
	vertexShader: /* glsl */ `
// Above the highest decal layer of the solid shader.
const float DEPTH_BIAS = 15.0 / 65536.0;
const float OFFSET_M = 0.01;
// The position (xyz) of the left lamp from the center of the own car, and the sign (w) of its direction.
uniform vec4 lamp;
// The distances ahead of the lamps, from the car's axis and above the lamps, and the lamp's y.
out vec4 lampPoint;

void main() {
	vec2 carPoint = toOwnCarFrame(position);
	lampPoint = vec4((carPoint.x - lamp.x) * lamp.w, carPoint.y, position.z - lamp.z, lamp.y);
	gl_Position = projectPoint(position + normalize(cameraPosition - position) * OFFSET_M);
	gl_Position.z -= DEPTH_BIAS * gl_Position.w;
}
`,
	fragmentShader: /* glsl */ `
precision mediump float;
const vec3 RIM_COLOR = vec3(1.0, 0.92, 0.42);
// The lens radius (x), the slope (y) and the range (z) of the cone.
uniform vec3 cone;
in vec4 lampPoint;
out vec4 outputColor;

void main() {
	float distanceM = max(lampPoint.x, 0.0);
	float offsetM = length(vec2(abs(lampPoint.y) - lampPoint.w, lampPoint.z));
	float radiusRatio = offsetM / (cone.x + cone.y * distanceM);
	float nearness = max(0.0, 1.0 - distanceM / cone.z) * min(1.0, 20.0 * distanceM);
	float light = min(0.95, 1.45 * nearness * sqrt(nearness)) * (1.0 - smoothstep(0.88, 1.08, radiusRatio));
	float shade = 0.6 * nearness * max(0.0, 1.0 - offsetM / cone.z);
	float alpha = light + shade * (1.0 - light);
	vec3 lightColor = mix(vec3(1.0), RIM_COLOR, min(1.0, radiusRatio));
	outputColor = vec4(lightColor * light / max(alpha, 0.001), alpha);
}
`,
};
