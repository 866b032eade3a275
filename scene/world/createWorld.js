import { Group, Vector4 } from "three";
import { getSituation } from "../../simulation/situations";
import { getCenterOffsetM } from "../../simulation/vehicle";
import {
	createCullerGroup,
	createMesh,
	createMeshCuller,
	createSection,
	DRIVING_TOLERANCE,
} from "../geometry";
import {
	createGroundTexture,
	createSceneMaterials,
	GLOW_SHADER,
	GROUND_LIGHT_SHADER,
	GROUND_SHADER,
} from "../materials";
import { hasOverheadLayer } from "../renderLayers";
import { createTrafficActors } from "../traffic/createTrafficActors";
import { createRainStreaks } from "../weather/createRainStreaks";
import { createWindshieldDrops } from "../weather/createWindshieldDrops";
import { createLampSpots } from "./createLampSpots";
import { createMovingLights } from "./createMovingLights";
import { createOwnCarLight } from "./createOwnCarLight";
import { addGarage } from "./garage";
import { listGlowSections } from "./glows";
import { addPuddles } from "./groundLight";
import { addObstacles } from "./obstacles";
import { createScenery, listSolidSections } from "./scenery";
import { createSkySection } from "./sky";
import { addSurroundings, getStreetLampRows } from "./surroundings";

/** Car-frame ground that no camera sees. `camera.userData.blindArea` can name a larger rectangle. */
const AREA_UNDER_CAR = { minX: 0, maxX: 1.5, minY: -0.5, maxY: 0.5 };

const GROUND_CLUSTER_FINENESS = 8;

const createGroundSection = (builder) =>
	createSection(builder, { fineness: GROUND_CLUSTER_FINENESS });

/**
 * Returns everything around the own car for `layout`. `update` takes the simulation's state,
 * `setCamera` precedes each pass, and `setObstacles` replaces the obstacles and keeps the rest.
 */
export function* createWorld(layout) {
	const { night, rain } = layout.scenario;
	const materials = createSceneMaterials(layout);
	const groundTexture = createGroundTexture();
	const blindArea = new Vector4();
	const timeUniform = { value: 0 };
	materials.streetLampRows.fromArray(getStreetLampRows(layout));
	yield;

	const scenery = createScenery(layout);
	if (layout.ceilingHeightM) yield* addGarage(scenery, layout);
	else yield* addSurroundings(scenery, layout);
	if (rain) addPuddles(scenery, layout);
	yield;

	const movingLights = createMovingLights(scenery);
	const ownCarLight = createOwnCarLight(scenery, movingLights, layout.vehicle, materials);
	const lampSpots = createLampSpots(layout, materials);
	const traffic = getSituation(layout.scenario).hasTraffic
		? createTrafficActors(movingLights, layout, materials)
		: null;
	yield;

	const createShaderCuller = (name, shader, layerName) =>
		createMeshCuller(createMesh(name, undefined, materials.createMaterial(shader), layerName));
	const { partMatrices } = movingLights;
	const solids = createMeshCuller(createMesh("scenery", undefined, materials.exterior));
	const uniforms = { patternTexture: { value: groundTexture }, blindArea: { value: blindArea } };
	const ground = createShaderCuller("ground", { ...GROUND_SHADER, uniforms });
	ground.setSections([createGroundSection(scenery.ground)]);
	const groundLight = createShaderCuller("groundLight", { ...GROUND_LIGHT_SHADER, partMatrices });
	const glows = night ? createShaderCuller("glows", GLOW_SHADER, "seatDetail") : null;
	glows?.setSections(listGlowSections(scenery));
	// In drawing order: the ground and the light on it write no depth, and cover each other.
	const cullers = [traffic?.culler, solids, ground, groundLight, glows].filter(Boolean);
	const meshes = [
		...cullers.map(({ mesh }) => mesh),
		lampSpots.mesh,
		rain && createRainStreaks(layout, materials, timeUniform),
		rain && createWindshieldDrops(layout, materials, timeUniform),
	].filter(Boolean);
	const cullMeshes = createCullerGroup(cullers, ({ layers }) => ({
		...DRIVING_TOLERANCE,
		occluders: hasOverheadLayer(layers) ? scenery.occluders : [],
	}));
	yield;

	const solidSections = listSolidSections(scenery);
	if (!layout.ceilingHeightM) solidSections.push(createSkySection(layout));
	const lightSections = [createGroundSection(scenery.groundLight), ...movingLights.sections];
	yield;

	function* setObstacles(obstacles) {
		const obstacleScenery = createScenery(layout);
		addObstacles(obstacleScenery, obstacles);
		lampSpots.setObstacles(obstacles, obstacleScenery.structures);
		yield;
		solids.setSections([...listSolidSections(obstacleScenery), ...solidSections]);
		groundLight.setSections([createGroundSection(obstacleScenery.groundLight), ...lightSections]);
	}
	yield* setObstacles(layout.obstacles);
	yield;

	const setBlindArea = ({ minX, maxX, minY, maxY }) => {
		const centerX = (minX + maxX) / 2 - getCenterOffsetM(layout.vehicle);
		blindArea.set(centerX, (minY + maxY) / 2, 2 / (maxX - minX), 2 / (maxY - minY));
	};

	return {
		group: Object.assign(new Group().add(...meshes), { matrixAutoUpdate: false }),
		groundMeshes: [ground.mesh, groundLight.mesh],
		materials,
		setObstacles,
		setCamera: (camera) => {
			materials.setCamera(camera);
			lampSpots.setCamera(camera);
			setBlindArea(camera.userData.blindArea ?? AREA_UNDER_CAR);
			cullMeshes(camera, camera.matrixWorld);
		},
		update: (state) => {
			timeUniform.value = state.timeS;
			materials.updateLamps(state);
			ownCarLight.moveTo(state.renderPose);
			lampSpots.update(state);
			traffic?.update(state);
		},
		dispose: () => {
			cullers.forEach((culler) => culler.dispose());
			meshes.forEach((mesh) => mesh.geometry.dispose());
			groundTexture.dispose();
			materials.dispose();
		},
	};
}
