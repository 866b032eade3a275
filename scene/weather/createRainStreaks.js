import { createRandom } from "../../simulation/random";
import { createMesh, createSurface, MeshBuilder } from "../geometry";
import { COLOR_ONLY_BLENDING } from "../materials";

const STREAK_COUNT = 1100;

/** A streak is one triangle, as offsets [across, up] from its lower end. */
const STREAK_CORNERS = [
	[-1, 0],
	[1, 0],
	[0, 1],
];

// `position` is a streak's random offset in the unit cube, and `normal` its corner.
const vertexShader = /* glsl */ `
const vec3 VOLUME_M = vec3(16.0, 16.0, 5.0);
const vec3 STREAK_M = vec3(0.02, 0.035, 0.36);
const float FALL_SPEED_MPS = 7.5;
uniform float timeS;
uniform float carHalfWidthM;
out vec4 shadedColor;

void main() {
	// The volume wraps around the camera, while each streak keeps its position in the world.
	vec3 center = VOLUME_M * vec3(
		fract(position.xy - cameraPosition.xy / VOLUME_M.xy) - 0.5,
		fract(position.z - timeS * FALL_SPEED_MPS / VOLUME_M.z));
	vec3 across = vec3(center.y, -center.x, 0.0) * 0.0016;
	center.xy += cameraPosition.xy;
	vec2 gapM = abs(toOwnCarFrame(center)) - vec2(length(ownCarAxis.zw), carHalfWidthM);
	float size = step(0.2, max(gapM.x, gapM.y));
	shadedColor = vec4(color.rgb, color.a * (1.0 - 0.8 * normal.y));
	gl_Position = projectPoint(center + size * (across * normal.x + STREAK_M * normal.y));
}
`;

/** Returns the rain around the camera; no streak falls within the outline of the own car. */
export const createRainStreaks = ({ scenario, vehicle }, materials, timeUniform) => {
	const builder = new MeshBuilder();
	const random = createRandom(3);
	for (let index = 0; index < STREAK_COUNT; index++) {
		const [x, y, z] = [random.getFraction(), random.getFraction(), random.getFraction()];
		const surface = createSurface(scenario.night ? 0x9fb0cc : 0xeef3f8, {
			alpha: random.getNumber(0.3, 0.65),
		});
		const indices = STREAK_CORNERS.map((corner) =>
			builder.addVertex(x, y, z, corner[0], corner[1], 0, surface),
		);
		builder.addFace(indices[0], indices[1], indices[2]);
	}
	const material = materials.createMaterial({
		...COLOR_ONLY_BLENDING,
		vertexShader,
		uniforms: { timeS: timeUniform, carHalfWidthM: { value: vehicle.widthM / 2 } },
	});
	return createMesh("rainStreaks", builder.createGeometry(), material, "seatDetail");
};
