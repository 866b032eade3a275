import { Frustum, Matrix4, OrthographicCamera, PerspectiveCamera, Triangle } from "three";
import { SKY_RADIUS_M } from "../../../scene/materials";
import { getLayerMask, WORLD_FAR_M } from "../../../scene/renderLayers";
import { createWorld } from "../../../scene/world";
import { buildScenarioLayout } from "../../../simulation";
import { runTask } from "../../../simulation/search";
import { DEFAULT_CAR } from "../../../catalog/cars";
import { createScenario } from "./cases";

export const SEAT_MASK = getLayerMask("world", "overhead", "seatDetail", "windowGlass");
export const MIRROR_MASK = getLayerMask("world", "overhead");

export const createSampleWorld = (scenarioOverrides, car = DEFAULT_CAR) => {
	const layout = buildScenarioLayout(createScenario(scenarioOverrides), car);
	const world = runTask(createWorld(layout));
	const getMesh = (name) => world.group.getObjectByName(name);

	/** Returns the vertex indices that `mesh` submits when it is drawn with `camera`. */
	const getDrawnIndices = (mesh, camera) => {
		if (camera) world.setCamera(camera);
		const { start, count } = mesh.geometry.drawRange;
		return mesh.geometry.index.array.subarray(start, start + count);
	};
	const getDrawnTriangles = (mesh, camera) => {
		const indices = getDrawnIndices(mesh, camera);
		return getTriangles(mesh.geometry, indices);
	};

	return { layout, world, getMesh, getDrawnIndices, getDrawnTriangles };
};

export const aimEyeCamera = (camera, { x, y }, yawRad) => {
	camera.up.set(0, 0, 1);
	camera.position.set(x, y, 1.2);
	camera.lookAt(x + Math.cos(yawRad), y + Math.sin(yawRad), 1.1);
	camera.updateMatrixWorld();
};

export const createEyeCamera = (layerMask, point, yawRad) => {
	const camera = new PerspectiveCamera(55, 2, 0.3, WORLD_FAR_M);
	camera.layers.mask = layerMask;
	aimEyeCamera(camera, point, yawRad);
	return camera;
};

export const createTopDownCamera = (layerMask, minX = -200, maxX = 200) => {
	const camera = new OrthographicCamera(minX, maxX, 100, -100, 0, 50);
	camera.layers.mask = layerMask;
	camera.position.z = 40;
	camera.updateMatrixWorld();
	return camera;
};

export const getFrustum = ({ projectionMatrix, matrixWorldInverse }) => {
	const frustum = new Frustum().setFromProjectionMatrix(
		new Matrix4().multiplyMatrices(projectionMatrix, matrixWorldInverse),
	);
	// The sky is beyond the far plane.
	frustum.planes[4].constant = Infinity;
	return frustum;
};

export const isSky = ({ a }) => a.length() > SKY_RADIUS_M / 2;

export const getTriangles = (geometry, indices = geometry.index.array) =>
	Array.from({ length: indices.length / 3 }, (_, index) =>
		new Triangle().setFromAttributeAndIndices(
			geometry.attributes.position,
			indices[3 * index],
			indices[3 * index + 1],
			indices[3 * index + 2],
		),
	);
