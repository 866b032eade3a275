import { Color, Group, PerspectiveCamera } from "three";
import { MIRROR_GAZES } from "../../simulation/body";
import { createMirrorCamera } from "../cameras/createMirrorCamera";
import {
	aimSurroundCamera,
	aimTopDownCamera,
	createOverheadCamera,
} from "../cameras/overheadCameras";
import { aimBackupCamera, aimSeatCamera, createBackupCamera } from "../cameras/perspectiveCameras";
import { getAtmosphere } from "../materials";
import { getLayerMask, WORLD_FAR_M } from "../renderLayers";
import { cullForFixedCameras } from "./cullForFixedCameras";

const CABIN_NEAR_M = 0.04;
const CABIN_FAR_M = 8;
const SEAT_WORLD_NEAR_M = 0.35;
/**
 * Android has a 16-bit depth buffer, too coarse for one frustum from the headrest to the horizon.
 * The cabin takes the depths below this value and the world those above, each with its own frustum.
 */
const CABIN_MAX_DEPTH = 0.25;

const OUTDOOR_MASK = getLayerMask("world", "overhead", "path");
const CUE_MASK = getLayerMask("cue");
const INSETS_MASK = getLayerMask("insets");
const PASS_MASKS = {
	cabin: getLayerMask("cabin"),
	seatWorld: OUTDOOR_MASK | getLayerMask("seatDetail", "windowGlass"),
	mirrorL: OUTDOOR_MASK | getLayerMask("ownExterior"),
	mirrorR: OUTDOOR_MASK | getLayerMask("ownExterior"),
	interior: OUTDOOR_MASK | getLayerMask("rearCabin"),
	camera: OUTDOOR_MASK | getLayerMask("ownExterior", "guidelines"),
	topDown: getLayerMask("world", "ownExterior", "ownWheels", "path"),
	view360: getLayerMask("world", "ownExterior", "ownWheels", "guidelines"),
};

/**
 * Returns the passes over a scene graph. `drawPicture` draws the view that `picture.name` selects
 * into the current target. `picture.hasInsets` adds the insets, and is only valid on the screen.
 */
export const createPasses = (renderer, { layout, driverView, scene, carFrame, ownCar, cue }) => {
	const context = renderer.getContext();
	const cabinCamera = new PerspectiveCamera(90, 1, CABIN_NEAR_M, CABIN_FAR_M);
	const seatCamera = new PerspectiveCamera(90, 1, SEAT_WORLD_NEAR_M, WORLD_FAR_M);
	const backupCamera = createBackupCamera(driverView.backupCamera);
	const surroundCamera = createOverheadCamera();
	const topDownCamera = createOverheadCamera();
	const mirrorCameras = Object.fromEntries(
		MIRROR_GAZES.map((gaze) => [gaze, createMirrorCamera(driverView.mirrors[gaze])]),
	);

	cullForFixedCameras(ownCar.exterior, [
		mirrorCameras.mirrorL,
		mirrorCameras.mirrorR,
		backupCamera,
	]);
	cullForFixedCameras(ownCar.interior, [mirrorCameras.interior]);

	// The cameras share the car's matrix but stay out of the scene, which every pass traverses.
	const cameraFrame = new Group();
	cameraFrame.add(cabinCamera, seatCamera, backupCamera, surroundCamera);
	cameraFrame.add(...Object.values(mirrorCameras));
	cameraFrame.matrixWorld = carFrame.matrixWorld;

	renderer.autoClear = false;
	const hazeColor = new Color(getAtmosphere(layout.scenario).hazeColor);

	/** Selects `renderTarget`, or the screen for null. expo-gl leaves depth undefined until cleared. */
	const clearTarget = (renderTarget, color = hazeColor) => {
		renderer.setRenderTarget(renderTarget);
		renderer.setClearColor(color);
		renderer.clear(true, true, false);
	};

	const drawLayers = (camera, layerMask) => {
		camera.layers.mask = layerMask;
		camera.updateMatrixWorld();
		renderer.render(scene, camera);
	};

	const prepareCueMask = (picture, hasCue) => {
		if (hasCue) cue.fitPicture(picture);
		return hasCue ? CUE_MASK : 0;
	};

	const drawMirror = (picture, state, { step }) => {
		const cueMask = prepareCueMask(picture, step?.gaze === picture.name);
		drawLayers(mirrorCameras[picture.name], PASS_MASKS[picture.name] | cueMask);
	};

	const drawBackupCamera = (picture, state, { step }) => {
		aimBackupCamera(backupCamera, picture);
		drawLayers(backupCamera, PASS_MASKS.camera | prepareCueMask(picture, step?.gaze === "camera"));
	};

	const drawSurroundView = (picture) => {
		aimSurroundCamera(surroundCamera, picture, layout.vehicle);
		drawLayers(surroundCamera, PASS_MASKS.view360);
	};

	const drawTopDownView = (picture, { renderPose }) => {
		aimTopDownCamera(topDownCamera, picture, picture.planRegion, layout.vehicle, renderPose);
		drawLayers(topDownCamera, PASS_MASKS.topDown | (picture.hasInsets ? INSETS_MASK : 0));
	};

	const drawSeatView = (picture, state, { head, step }) => {
		const isCueInWindow = step !== null && step.gaze !== "camera" && !mirrorCameras[step.gaze];
		const overlayMask =
			prepareCueMask(picture, isCueInWindow) | (picture.hasInsets ? INSETS_MASK : 0);
		aimSeatCamera(cabinCamera, head, picture);
		aimSeatCamera(seatCamera, head, picture);
		context.depthRange(0, CABIN_MAX_DEPTH);
		drawLayers(cabinCamera, PASS_MASKS.cabin);
		context.depthRange(CABIN_MAX_DEPTH, 1);
		drawLayers(seatCamera, PASS_MASKS.seatWorld | overlayMask);
		context.depthRange(0, 1);
	};

	const drawFunctions = {
		seat: drawSeatView,
		mirrorL: drawMirror,
		mirrorR: drawMirror,
		interior: drawMirror,
		camera: drawBackupCamera,
		view360: drawSurroundView,
		topDown: drawTopDownView,
	};

	const drawPicture = (picture, state, viewState) =>
		drawFunctions[picture.name](picture, state, viewState);

	const drawInsets = () => drawLayers(topDownCamera, INSETS_MASK);

	/**
	 * Draws every mesh once. Unlike `renderer.compile`, this also uploads the buffers and makes the
	 * blocking queries of a program's first use, so none of that can stall a later frame.
	 */
	const precompileShaders = () => {
		const objectStates = [];
		scene.traverse((object) => {
			objectStates.push([object, { visible: object.visible, frustumCulled: object.frustumCulled }]);
			Object.assign(object, { visible: true, frustumCulled: false });
		});
		renderer.setRenderTarget(null);
		renderer.setScissor(0, 0, 1, 1);
		renderer.setScissorTest(true);
		drawLayers(topDownCamera, ~0);
		renderer.setScissorTest(false);
		objectStates.forEach(([object, objectState]) => Object.assign(object, objectState));
	};

	return { clearTarget, drawPicture, drawInsets, precompileShaders };
};
