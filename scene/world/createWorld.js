import { Group } from "three";
import { getSituation } from "../../simulation/situations";
import { createMesh, createSceneryMesh } from "../geometry";
import {
	createGroundTexture,
	createSceneMaterials,
	GLOW_SHADER,
	GROUND_LIGHT_SHADER,
} from "../materials";
import { createTrafficActors } from "../traffic/createTrafficActors";
import { createRainStreaks } from "../weather/createRainStreaks";
import { createWindshieldDrops } from "../weather/createWindshieldDrops";
import { createBackdrop } from "./createBackdrop";
import { createOwnCarLight } from "./createOwnCarLight";
import { buildGlows } from "./glows";
import { addPuddles } from "./groundLight";
import { addObstacles } from "./obstacles";
import { createScenery } from "./scenery";
import { addSurroundings, getStreetLampRows } from "./surroundings";

/** Returns everything around the own car for `layout`. `update` takes the simulation's state. */
export const createWorld = (layout) => {
	const { night, rain } = layout.scenario;
	const materials = createSceneMaterials(layout);
	const groundTexture = createGroundTexture();
	const timeUniform = { value: 0 };
	materials.streetLampRows.fromArray(getStreetLampRows(layout));

	const scenery = createScenery(layout);
	addSurroundings(scenery, layout);
	addObstacles(scenery, layout.obstacles);
	if (rain) addPuddles(scenery, layout);
	const moveOwnCarLight = createOwnCarLight(scenery, layout.vehicle, materials);
	const traffic = getSituation(layout.scenario).hasTraffic
		? createTrafficActors(scenery, layout, materials)
		: null;

	const createShaderMesh = (name, builder, shader, layerName) =>
		createMesh(name, builder.createGeometry(), materials.createMaterial(shader), layerName);
	// In drawing order: the backdrop and the light on the ground write no depth, and cover each other.
	const meshes = [
		traffic?.mesh,
		createSceneryMesh(scenery, materials.exterior),
		createBackdrop(scenery, layout, materials, groundTexture),
		createShaderMesh("groundLight", scenery.groundLight, {
			...GROUND_LIGHT_SHADER,
			partMatrices: scenery.lightMatrices,
		}),
		night && createShaderMesh("glows", buildGlows(scenery), GLOW_SHADER, "seatDetail"),
		rain && createRainStreaks(layout, materials, timeUniform),
		rain && createWindshieldDrops(layout, materials, timeUniform),
	].filter(Boolean);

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
