import { LAMPS } from "../geometry";
import {
	getAtmosphere,
	STREET_LAMP_HEIGHT_M,
	STREET_LAMP_SPACING_M,
	SUN_DIRECTION,
} from "./atmosphere";

const formatFloat = (value) => value.toFixed(4);
const formatVector = (values) => `vec3(${values.map(formatFloat).join(", ")})`;
const formatColor = (color) =>
	formatVector([16, 8, 0].map((shift) => ((color >> shift) & 255) / 255));

/** The atmosphere is constant during a lesson, so it is compiled in and costs no uniform upload. */
export const createAtmosphereDefines = ({ scenario, roadSign }) => {
	const atmosphere = getAtmosphere(scenario);
	return {
		IS_NIGHT: Boolean(scenario.night),
		IS_RAINING: Boolean(scenario.rain),
		ZENITH_COLOR: formatColor(atmosphere.zenithColor),
		HAZE_COLOR: formatColor(atmosphere.hazeColor),
		SKY_LIGHT: formatVector(atmosphere.skyLight),
		BOUNCE_LIGHT: formatVector(atmosphere.bounceLight),
		SUN_LIGHT: formatVector(atmosphere.sunLight),
		CABIN_LIGHT: formatVector(atmosphere.cabinLight),
		SUN_DIRECTION: formatVector([SUN_DIRECTION[0], SUN_DIRECTION[1] * roadSign, SUN_DIRECTION[2]]),
		HAZE_START_M: formatFloat(atmosphere.hazeStartM),
		HAZE_END_M: formatFloat(atmosphere.hazeEndM),
		STREET_LAMP_SPACING_M: formatFloat(STREET_LAMP_SPACING_M),
		STREET_LAMP_HEIGHT_M: formatFloat(STREET_LAMP_HEIGHT_M),
		TAIL_LAMP: LAMPS.tail,
		REVERSE_LAMP: LAMPS.reverse,
		LAMP_COUNT: Object.keys(LAMPS).length,
	};
};

/** Declarations and functions that precede every vertex shader. */
export const VERTEX_PRELUDE = /* glsl */ `
precision highp float;
const vec3 STREET_LAMP_LIGHT = vec3(0.64, 0.48, 0.14);
uniform mat4 viewProjectionMatrix;
uniform mat4 modelMatrix;
uniform vec3 cameraPosition;
uniform float lampLevels[LAMP_COUNT];
// The x and y of one lamp in each of the two rows of street lamps.
uniform vec4 streetLampRows;
// The center (xy) of the own car, and the vector (zw) from there to its front bumper.
uniform vec4 ownCarAxis;
#ifdef PART_COUNT
uniform mat4 partMatrices[PART_COUNT];
#endif
in vec3 position;
in vec3 normal;
in vec4 color;
// Gloss (0 to 255), lamp channel, decal layer or ground pattern, part index.
in vec4 finish;

mat4 getWorldMatrix() {
#ifdef PART_COUNT
	return modelMatrix * partMatrices[int(finish.w)];
#else
	return modelMatrix;
#endif
}

vec4 projectPoint(vec3 worldPoint) {
	return viewProjectionMatrix * vec4(worldPoint, 1.0);
}

// Returns the distances forward and left from the center of the own car.
vec2 toOwnCarFrame(vec3 worldPoint) {
	vec2 offset = worldPoint.xy - ownCarAxis.xy;
	vec2 forward = normalize(ownCarAxis.zw);
	return vec2(dot(offset, forward), offset.y * forward.x - offset.x * forward.y);
}

// The distance is horizontal, so that a camera high above the car sees no haze.
float getHazeRatio(vec3 worldPoint) {
	float distanceM = distance(worldPoint.xy, cameraPosition.xy);
	return clamp((distanceM - HAZE_START_M) / (HAZE_END_M - HAZE_START_M), 0.0, 1.0);
}

vec3 getSkyColor(float elevationSine) {
	float hazeRatio = 1.0 - clamp(elevationSine * 1.5, 0.0, 1.0);
	return mix(ZENITH_COLOR, HAZE_COLOR, hazeRatio * hazeRatio * hazeRatio);
}

vec3 getDaylight(vec3 worldNormal) {
	float sunRatio = clamp(dot(worldNormal, SUN_DIRECTION) * 1.9, 0.0, 0.8);
	return mix(BOUNCE_LIGHT, SKY_LIGHT, 0.6 + 0.4 * worldNormal.z) + SUN_LIGHT * sunRatio;
}
`;

export const OPAQUE_FRAGMENT_SHADER = /* glsl */ `
precision mediump float;
in vec3 shadedColor;
out vec4 outputColor;

void main() {
	outputColor = vec4(shadedColor, 1.0);
}
`;

export const BLENDED_FRAGMENT_SHADER = /* glsl */ `
precision mediump float;
in vec4 shadedColor;
out vec4 outputColor;

void main() {
	outputColor = shadedColor;
}
`;
