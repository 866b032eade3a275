const vertexShader = /* glsl */ `
// Repeats per meter of the asphalt, paving, soil and curb patterns.
const vec4 PATTERN_FREQUENCIES = vec4(0.45, 0.38, 0.2, 0.25);
// The center (xy) and the inverse half size (zw) of the road that the cabin hides.
uniform vec4 blindArea;
out vec3 shadedColor;
out vec2 patternPoint;
flat out float patternLayer;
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
	patternLayer = finish.z - 1.0;
	patternPoint = position.xy * dot(PATTERN_FREQUENCIES, vec4(equal(finish.zzzz, vec4(1.0, 2.0, 3.0, 4.0))));
	// Raised ground is hidden if the road on the same sight line is.
	vec3 roadPoint = mix(cameraPosition, position, cameraPosition.z / (cameraPosition.z - position.z));
	blindPoint = sign(finish.z) * (toOwnCarFrame(roadPoint) - blindArea.xy) * blindArea.zw;
#ifdef IS_NIGHT
	lampLitColor = albedo * STREET_LAMP_LIGHT * (1.0 - hazeRatio);
	lampOffsets = (streetLampRows.xzyw - position.xxyy) / STREET_LAMP_SPACING_M;
#endif
	gl_Position = projectPoint(position);
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
uniform lowp sampler2DArray patternTexture;
in vec3 shadedColor;
in vec2 patternPoint;
flat in float patternLayer;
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
		patternLevel = texture(patternTexture, vec3(patternPoint, patternLayer), -0.9).r;
	}
	outputColor = vec4(2.0 * patternLevel * litColor, 1.0);
}
`;

/** The ground writes no depth: its faces cover each other in index order and cannot z-fight. */
export const GROUND_SHADER = { vertexShader, fragmentShader, depthWrite: false };
