/** The index of each quad of the cue, which is the z component of its `position` attribute. */
export const CUE_SHAPES = { LINE: 0, PART_DOT: 1, RING: 2 };

const vertexShader = /* glsl */ `
const float QUAD_RADIUS_PT = 1.5 * RING_RADIUS_PT;
uniform mat4 projectionMatrix;
uniform mat4 modelViewMatrix;
// In the car frame: the feature, the part, and the bottom and top of the line through the part.
uniform vec3 points[4];
// The size of one point in normalized device coordinates.
uniform vec2 pointSize;
in vec3 position;
flat out int shape;
// The offset from the shape's axis in points, multiplied by w to undo perspective interpolation.
out vec3 scaledOffset;
out float lineFraction;

void main() {
	shape = int(position.z);
	bool isLine = shape == LINE;
	int pointIndex = isLine ? (position.y > 0.0 ? 3 : 2) : (shape == RING ? 0 : 1);
	vec2 offsetPt = QUAD_RADIUS_PT * position.xy * (isLine ? vec2(0.25, 0.0) : vec2(1.0));
	vec4 center = projectionMatrix * (modelViewMatrix * vec4(points[pointIndex], 1.0));
	scaledOffset = vec3(offsetPt, 1.0) * center.w;
	lineFraction = position.y;
	// A depth of 0 keeps a part that is nearer than the near plane.
	gl_Position = vec4(center.xy + offsetPt * pointSize * center.w, 0.0, center.w);
}
`;

const fragmentShader = /* glsl */ `
const vec3 AMBER = vec3(1.0, 0.69, 0.0);
const vec3 OUTLINE = vec3(0.16, 0.09, 0.0);
// From 0 to 1 as the car nears the reference point.
uniform float intensity;
flat in int shape;
in vec3 scaledOffset;
in float lineFraction;
out vec4 outputColor;

void main() {
	float radiusPt = length(scaledOffset.xy / scaledOffset.z);
	float edgePt = radiusPt - 4.5;
	float opacity = 1.0;
	if (shape == RING) {
		edgePt = abs(radiusPt - RING_RADIUS_PT) - 1.5 - 0.9 * intensity;
	} else if (shape == LINE) {
		edgePt = radiusPt - 1.4;
		opacity = 1.0 - smoothstep(0.7, 1.0, abs(lineFraction));
	}
	float fill = 1.0 - smoothstep(-0.4, 0.4, edgePt);
	float outline = 0.55 * (1.0 - smoothstep(0.6, 1.8, edgePt));
	outputColor = vec4(mix(OUTLINE, AMBER, fill), opacity * max(fill, outline));
}
`;

export const CUE_SHADER = {
	vertexShader,
	fragmentShader,
	defines: { ...CUE_SHAPES, RING_RADIUS_PT: "17.0" },
};
