import { OPAQUE_FRAGMENT_SHADER } from "./shaderChunks";

/** The sky is so far away that it has no parallax. It is drawn at the far plane. */
export const SKY_RADIUS_M = 1e6;

const vertexShader = /* glsl */ `
// 1.5 steps of a 16-bit depth buffer, in normalized device coordinates.
const float DECAL_DEPTH_BIAS = 3.0 / 65536.0;
const float DECAL_OFFSET_M = 0.002;
out vec3 shadedColor;

#ifdef IS_NIGHT
float getLampRowLight(vec2 row, vec3 worldPoint, vec3 worldNormal) {
	float along = fract((row.x - worldPoint.x) / STREET_LAMP_SPACING_M + 0.5) - 0.5;
	vec3 toLamp = vec3(along * STREET_LAMP_SPACING_M, row.y - worldPoint.y, STREET_LAMP_HEIGHT_M - worldPoint.z);
	float falloff = max(0.0, 1.0 - dot(toLamp * toLamp, vec3(0.0145, 0.011, 0.006)));
	return falloff * (0.62 + 0.55 * dot(worldNormal, normalize(toLamp)));
}

vec3 getNightLight(vec3 worldPoint, vec3 worldNormal) {
	vec2 offset = worldPoint.xy - ownCarAxis.xy;
	vec2 carPoint = toOwnCarFrame(worldPoint);
	float gapM = abs(carPoint.x) - length(ownCarAxis.zw);
	float beamRatio = clamp(gapM * 8.0, 0.0, 1.0) *
		clamp(1.6 + 0.3 * gapM - abs(carPoint.y), 0.0, 1.0) * clamp(1.9 - worldPoint.z, 0.0, 1.0) *
		clamp(0.3 - dot(worldNormal.xy, offset) / (length(offset) + 0.01), 0.0, 1.0);
	vec3 frontLight = vec3(0.6, 0.57, 0.45) * max(0.0, 1.0 - gapM / 22.0);
	vec3 rearLight = (vec3(0.25, 0.0, 0.0) * lampLevels[TAIL_LAMP] + 0.35 * lampLevels[REVERSE_LAMP]) *
		max(0.0, 1.0 - gapM / 7.0);
	return beamRatio * (carPoint.x > 0.0 ? frontLight : rearLight) + STREET_LAMP_LIGHT * (
		getLampRowLight(streetLampRows.xy, worldPoint, worldNormal) +
		getLampRowLight(streetLampRows.zw, worldPoint, worldNormal));
}
#endif

void main() {
	mat4 worldMatrix = getWorldMatrix();
	vec3 worldPoint = (worldMatrix * vec4(position, 1.0)).xyz;
	// The offset keeps the normal of a degenerate face finite.
	vec3 worldNormal = normalize(mat3(worldMatrix) * normal + vec3(0.0, 0.0, 1e-12));
	vec3 toCamera = normalize(cameraPosition - worldPoint);
	float facing = dot(worldNormal, toCamera);
	vec3 reflection = 2.0 * facing * worldNormal - toCamera;
	bool isSky = length(position) > ${(SKY_RADIUS_M / 2).toFixed(1)};
	float gloss = finish.x / 255.0;
	float lampLevel = lampLevels[int(finish.y)];

#ifdef IS_INTERIOR
	vec3 litColor = color.rgb * (0.7 + 0.26 * worldNormal.z + 0.2 * abs(facing));
	litColor = (litColor + gloss * 0.2 * smoothstep(0.0, 0.9, reflection.z)) * CABIN_LIGHT;
#else
	vec3 light = getDaylight(worldNormal);
#ifdef IS_NIGHT
	light = min(light + getNightLight(worldPoint, worldNormal), 1.1);
#endif
	vec3 environment = mix(0.25 * light, getSkyColor(0.3 * reflection.z), smoothstep(-0.2, 0.15, reflection.z));
	float grazing = 1.0 - abs(facing);
	float highlight = smoothstep(0.7, 1.0, dot(reflection, SUN_DIRECTION));
	vec3 litColor = mix(color.rgb * light, environment, gloss * (0.14 + 0.4 * grazing * grazing));
	litColor += gloss * 0.5 * highlight * SUN_LIGHT;
#endif
	shadedColor = mix(litColor, color.rgb * 1.25 + 0.06, lampLevel);
#ifndef IS_INTERIOR
	// The alpha of a sky vertex is its opacity over the gradient.
	vec4 surfaceColor = isSky ? color : vec4(shadedColor, 1.0 - getHazeRatio(worldPoint));
	shadedColor = mix(getSkyColor(-toCamera.z), surfaceColor.rgb, surfaceColor.a);
#endif

	// Near the camera, subpixel rounding of the vertices causes a larger error than the depth steps.
	gl_Position = projectPoint(worldPoint + toCamera * (finish.z * DECAL_OFFSET_M));
	if (isSky) gl_Position.z = 0.99999 * gl_Position.w;
	gl_Position.z -= finish.z * DECAL_DEPTH_BIAS * gl_Position.w;
}
`;

export const SOLID_SHADER = { vertexShader, fragmentShader: OPAQUE_FRAGMENT_SHADER };
