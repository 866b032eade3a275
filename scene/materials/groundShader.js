const SELECT_CHANNEL = /* glsl */ `
float selectChannel(vec4 values, float index) {
	return dot(values, vec4(equal(vec4(index), vec4(1.0, 2.0, 3.0, 4.0))));
}
`;

const vertexShader = /* glsl */ `
${SELECT_CHANNEL}
// Repeats per meter of the asphalt, paving, soil and curb patterns.
const vec4 PATTERN_FREQUENCIES = vec4(0.45, 0.38, 0.2, 0.25);
// The center (xy) and the inverse half size (zw) of the ground that the cabin hides.
uniform vec4 blindArea;
out vec3 shadedColor;
out vec2 patternPoint;
flat out float patternIndex;
// Within the unit square where the pattern is hidden or absent.
out vec2 blindPoint;
#ifdef IS_NIGHT
out vec3 lampLitColor;
out vec4 lampOffsets;
#endif

void main() {
	float hazeRatio = getHazeRatio(position);
	vec3 albedo = color.rgb;
#ifdef IS_RAINING
	// Gloss is how much water the surface holds: it darkens, and mirrors the sky at a low angle.
	float wetness = finish.x / 255.0;
	albedo *= 1.0 - 0.36 * wetness;
	float distanceM = distance(position.xy, cameraPosition.xy);
	hazeRatio = mix(hazeRatio, 1.0, 0.45 * wetness * smoothstep(2.0, 26.0, distanceM / cameraPosition.z));
#endif
	shadedColor = mix(albedo * getDaylight(normalize(normal)), HAZE_COLOR, hazeRatio);
	patternIndex = finish.z;
	patternPoint = position.xy * selectChannel(PATTERN_FREQUENCIES, patternIndex);
	blindPoint = sign(patternIndex) * (toOwnCarFrame(position) - blindArea.xy) * blindArea.zw;
#ifdef IS_NIGHT
	lampLitColor = albedo * STREET_LAMP_LIGHT * (1.0 - hazeRatio);
	lampOffsets = (streetLampRows.xzyw - position.xxyy) / STREET_LAMP_SPACING_M;
#endif
	gl_Position = projectPoint(position);
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
${SELECT_CHANNEL}
uniform sampler2D patternTexture;
in vec3 shadedColor;
in vec2 patternPoint;
flat in float patternIndex;
in vec2 blindPoint;
#ifdef IS_NIGHT
in vec3 lampLitColor;
in vec4 lampOffsets;
#endif
out vec4 outputColor;

void main() {
	vec3 litColor = shadedColor;
#ifdef IS_NIGHT
	vec2 along = fract(lampOffsets.xy + 0.5) - 0.5;
	vec2 falloff = max(1.0 - 4.0 * along * along - 3.0 * lampOffsets.zw * lampOffsets.zw, 0.0);
	litColor += lampLitColor * dot(falloff, falloff);
#endif
	float patternLevel = 0.5;
	// The condition changes only behind the cabin, so each visible lookup has defined derivatives.
	if (max(abs(blindPoint.x), abs(blindPoint.y)) > 1.0) {
		// The negative bias keeps joints visible at a low angle without anisotropic filtering.
		patternLevel = selectChannel(texture(patternTexture, patternPoint, -0.9), patternIndex);
	}
	outputColor = vec4(2.0 * patternLevel * litColor, 1.0);
}
`;

/** The ground writes no depth: its faces cover each other in index order and cannot z-fight. */
export const GROUND_SHADER = { vertexShader, fragmentShader, depthWrite: false };
