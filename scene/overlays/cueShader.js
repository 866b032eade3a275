/** The index of each quad of the cue, which is the z component of its `position` attribute. */
export const CUE_SHAPES = { LINE: 0, PART_DOT: 1, RING: 2 };

const vertexShader = /* glsl */ `
const float QUAD_RADIUS_PT = 1.3 * RING_RADIUS_PT;
uniform mat4 projectionMatrix;
uniform mat4 modelViewMatrix;
// In the car frame: the feature, the part, and the bottom and top of the line through the part.
uniform vec3 points[4];
// The size of one point in normalized device coordinates.
uniform vec2 pointSize;
in vec3 position;
flat out int shape;
// The offsets in points from the shape's axis and from the ring's center. They are multiplied by
// clipW, which undoes perspective interpolation.
out vec4 scaledOffsets;
out float clipW;
out float lineFraction;

vec4 projectPoint(int index) {
	return projectionMatrix * (modelViewMatrix * vec4(points[index], 1.0));
}

void main() {
	shape = int(position.z);
	bool isLine = shape == LINE;
	vec4 ring = projectPoint(0);
	vec4 center = shape == RING ? ring : projectPoint(isLine ? (position.y > 0.0 ? 3 : 2) : 1);
	vec2 offsetPt = QUAD_RADIUS_PT * position.xy * (isLine ? vec2(0.2, 0.0) : vec2(1.0));
	// A depth of 0 keeps a part that is nearer than the near plane.
	gl_Position = vec4(center.xy + offsetPt * pointSize * center.w, 0.0, center.w);

	vec2 ringPosition = ring.xy / max(ring.w, 0.001);
	scaledOffsets = vec4(offsetPt * center.w, (gl_Position.xy - ringPosition * center.w) / pointSize);
	clipW = center.w;
	lineFraction = position.y;
}
`;

const fragmentShader = /* glsl */ `
const vec3 AMBER = vec3(1.0, 0.69, 0.0);
const vec3 OUTLINE = vec3(0.16, 0.09, 0.0);
// From 0 to 1 as the car nears the reference point.
uniform float intensity;
flat in int shape;
in vec4 scaledOffsets;
in float clipW;
in float lineFraction;
out vec4 outputColor;

void main() {
	float radiusPt = length(scaledOffsets.xy) / clipW;
	// Inside the ring, the dot fades and the line thins, so that they do not hide the feature.
	float ringRatio = smoothstep(0.7, 1.0, length(scaledOffsets.zw) / (clipW * RING_RADIUS_PT));
	float edgePt = abs(radiusPt - RING_RADIUS_PT) - 1.5 - 0.7 * intensity;
	float opacity = 1.0;
	if (shape == PART_DOT) {
		edgePt = radiusPt - 4.5;
		opacity = ringRatio;
	} else if (shape == LINE) {
		edgePt = radiusPt - mix(0.6, 1.4, ringRatio);
		opacity = mix(0.7, 1.0, ringRatio) * (1.0 - smoothstep(0.7, 1.0, abs(lineFraction)));
	}
	float fill = 1.0 - smoothstep(-0.4, 0.4, edgePt);
	float outline = 0.55 * (shape == RING ? 1.0 : ringRatio) * (1.0 - smoothstep(0.6, 1.8, edgePt));
	float coverage = max(fill, outline);
	outputColor = vec4(mix(OUTLINE, AMBER, fill / max(coverage, 0.001)), opacity * coverage);
}
`;

export const CUE_SHADER = {
	vertexShader,
	fragmentShader,
	defines: { ...CUE_SHAPES, RING_RADIUS_PT: "20.0" },
};
