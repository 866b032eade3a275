import { createRandom } from "../../simulation/random";
import { getCarBody } from "../../simulation/body";
import { getPanelPoint, getWindowEdge } from "../../simulation/body/greenhouse";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { WIPE_DURATION_S, WIPE_PERIOD_S } from "../cabin/wipers";
import { createMesh, createSurface, getEllipseOutline, MeshBuilder, mixColors } from "../geometry";
import { COLOR_ONLY_BLENDING } from "../materials";

const DROP_COUNT = 110;
const DROP_OUTLINE = getEllipseOutline(0, 0, 1, 1.15, 6);

// `position` is relative to the car's center. `normal` holds the times at which a drop is wiped
// away, within the wipers' period, and after which it lands again.
const vertexShader = /* glsl */ `
uniform float timeS;
out vec4 shadedColor;

void main() {
	vec2 forward = normalize(ownCarAxis.zw);
	vec2 worldPoint = ownCarAxis.xy + forward * position.x + vec2(-forward.y, forward.x) * position.y;
	shadedColor = vec4(color.rgb, color.a * step(normal.y, mod(timeS - normal.x, WIPE_PERIOD_S)));
	gl_Position = projectPoint(vec3(worldPoint, position.z));
}
`;

/** Returns the drops that collect on the own windshield between two sweeps of the wipers. */
export const createWindshieldDrops = ({ scenario, vehicle }, materials, timeUniform) => {
	const builder = new MeshBuilder();
	const random = createRandom(5);
	const { windshield } = getCarBody(vehicle).windows;
	// A drop is a lens: it shows the sky at its bottom and the road at its top.
	const surfaces = DROP_OUTLINE.map((point) =>
		createSurface(mixColors(scenario.night ? 0xd8c8a8 : 0xffffff, 0x39424f, 0.5 + point[1] / 2), {
			alpha: 0.55,
		}),
	);
	for (let index = 0; index < DROP_COUNT; index++) {
		const heightRatio = random.getNumber(0.02, 0.98);
		const z = windshield.bottom.z + heightRatio * (windshield.top.z - windshield.bottom.z);
		const y = random.getNumber(-0.98, 0.98) * getWindowEdge(windshield, "max", z);
		const x = getPanelPoint(windshield.panel, y, z).x - getCenterOffsetM(vehicle);
		const radiusM = random.getNumber(0.0025, 0.0055);
		const wipeTimeS = WIPE_PERIOD_S - WIPE_DURATION_S * (0.9 - 0.3 * heightRatio);
		const landingDelayS = random.getNumber(0.6 * WIPE_DURATION_S, WIPE_PERIOD_S);
		const baseIndex = builder.vertexCount;
		DROP_OUTLINE.forEach((point, pointIndex) => {
			builder.addVertex(
				x,
				y - point[0] * radiusM,
				z + point[1] * radiusM,
				wipeTimeS,
				landingDelayS,
				0,
				surfaces[pointIndex],
			);
			if (pointIndex > 1)
				builder.addFace(baseIndex, baseIndex + pointIndex - 1, baseIndex + pointIndex);
		});
	}
	const material = materials.createMaterial({
		...COLOR_ONLY_BLENDING,
		vertexShader,
		defines: { WIPE_PERIOD_S: WIPE_PERIOD_S.toFixed(2) },
		uniforms: { timeS: timeUniform },
	});
	return createMesh("windshieldDrops", builder.createGeometry(), material, "windowGlass");
};
