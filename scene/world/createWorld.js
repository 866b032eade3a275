import { Group } from "three";
import { createMesh, createSceneryMesh } from "../geometry";
import {
	createGroundTexture,
	createSceneMaterials,
	GLOW_SHADER,
	GROUND_LIGHT_SHADER,
	GROUND_SHADER,
	SKY_SHADER,
} from "../materials";
import { createTrafficActors } from "../traffic/createTrafficActors";
import { createRainStreaks } from "../weather/createRainStreaks";
import { createWindshieldDrops } from "../weather/createWindshieldDrops";
import { createOwnCarLight } from "./createOwnCarLight";
import { buildGlows } from "./glows";
import { addPuddles } from "./groundLight";
import { addObstacles } from "./obstacles";
import { createSite } from "./site";
import { buildSky } from "./sky";
import { addSurroundings, getStreetLampRows } from "./surroundings";

/** The own car has a lower order, so that it is drawn first and the depth test skips what it hides. */
const FIRST_RENDER_ORDER = 10;

/** Returns everything around the own car for `layout`. `update` takes the simulation's state. */
export const createWorld = (layout) => {
	const { night, rain, obstacle } = layout.scenario;
	const materials = createSceneMaterials(layout);
	const groundTexture = createGroundTexture();
	const timeUniform = { value: 0 };
	materials.streetLampRows.fromArray(getStreetLampRows(layout));

	const site = createSite(layout);
	addSurroundings(site, layout);
	addObstacles(site, layout.obstacles);
	if (rain) addPuddles(site, layout);
	const moveOwnCarLight = createOwnCarLight(site, layout.vehicle, materials);
	const traffic = obstacle === "traffic" ? createTrafficActors(site, layout, materials) : null;

	const createShaderMesh = (name, builder, shader, layerName) =>
		createMesh(name, builder.createGeometry(), materials.createMaterial(shader), layerName);
	// In drawing order: the sky, the ground and its light write no depth, and cover each other.
	const meshes = [
		traffic?.mesh,
		createSceneryMesh(site, materials.exterior),
		createShaderMesh("sky", buildSky(layout), SKY_SHADER, "overhead"),
		createShaderMesh("ground", site.ground, {
			...GROUND_SHADER,
			uniforms: { patternTexture: { value: groundTexture } },
		}),
		createShaderMesh("groundLight", site.groundLight, {
			...GROUND_LIGHT_SHADER,
			partMatrices: site.lightMatrices,
		}),
		night && createShaderMesh("glows", buildGlows(site), GLOW_SHADER, "seatDetail"),
		rain && createRainStreaks(layout, materials, timeUniform),
		rain && createWindshieldDrops(layout, materials, timeUniform),
	].filter(Boolean);
	meshes.forEach((mesh, index) => {
		mesh.renderOrder = FIRST_RENDER_ORDER + index;
	});

	return {
		group: Object.assign(new Group().add(...meshes), { matrixAutoUpdate: false }),
		materials,
		update: (state) => {
			timeUniform.value = state.timeS;
			materials.updateLamps(state);
			moveOwnCarLight(state.renderPose);
			traffic?.update(state);
		},
		dispose: () => {
			meshes.forEach((mesh) => mesh.geometry.dispose());
			groundTexture.dispose();
			materials.dispose();
		},
	};
};
