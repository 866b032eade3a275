import { Group, Scene } from "three";
import { createOwnCar } from "./cabin";
import { createCameras } from "./cameras/createCameras";
import { createRingLocator } from "./cameras/createRingLocator";
import { getDriverViewWithTilt } from "./cameras/mirrorTilt";
import { createCueOverlay } from "./overlays/createCueOverlay";
import { createGuidelineOverlay } from "./overlays/createGuidelineOverlay";
import { disposeMesh } from "./overlays/createOverlayMesh";
import { createPathOverlay } from "./overlays/createPathOverlay";
import { createWorld } from "./world";

/**
 * Returns everything that is drawn for `layout`, in drawing order, and the cameras. Children of
 * `carFrame` move with the own car. After `dispose()`, another GL context can draw the graph. This
 * and `setObstacles` are tasks (see runTask), so that a preload can pause between their steps.
 */
export function* createSceneGraph(layout) {
	const driverView = getDriverViewWithTilt(layout, false);
	const tiltedView = getDriverViewWithTilt(layout, true);
	const world = yield* createWorld(layout);
	const { scenario } = layout;
	const ownCar = yield* createOwnCar({ view: driverView, scenario, materials: world.materials });
	const path = createPathOverlay(layout);
	const guidelines = createGuidelineOverlay(layout);
	const cue = createCueOverlay(tiltedView, createRingLocator(layout));

	const carFrame = new Group().add(ownCar.group, guidelines.mesh, cue.mesh);
	// The own car precedes the world, whose program it shares. three draws the overlays last.
	const scene = new Scene().add(path.mesh, carFrame, world.group);
	// Matrices are updated once for each frame, not once for each pass.
	scene.matrixWorldAutoUpdate = false;
	scene.matrixAutoUpdate = false;
	scene.onBeforeRender = (renderer, renderedScene, camera) => {
		world.setCamera(camera);
		ownCar.setCamera(camera);
	};

	const cameras = createCameras(driverView, tiltedView, carFrame);

	const update = (state, { step, isPathVisible }) => {
		const { x, y, headingRad } = state.renderPose;
		carFrame.position.set(x, y, 0);
		carFrame.rotation.z = headingRad;
		world.update(state);
		ownCar.update(state);
		path.update(state, isPathVisible);
		guidelines.update(state);
		cue.update(state, step);
		scene.updateMatrixWorld();
	};

	const dispose = () => {
		[path.mesh, guidelines.mesh, cue.mesh].forEach(disposeMesh);
		ownCar.dispose();
		world.dispose();
	};

	const { groundMeshes, setObstacles } = world;
	return {
		layout,
		driverView,
		scene,
		cameras,
		carFrame,
		cue,
		groundMeshes,
		setObstacles,
		update,
		dispose,
	};
}
