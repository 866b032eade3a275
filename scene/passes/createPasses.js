import { Color } from "three";
import { MIRROR_GAZES } from "../../simulation/body";
import { isMirrorTilted } from "../cameras/mirrorTilt";
import { aimSurroundCamera, aimTopDownCamera } from "../cameras/overheadCameras";
import { aimBackupCamera, aimSeatCamera } from "../cameras/perspectiveCameras";
import { getAtmosphere } from "../materials";
import { getLayerMask } from "../renderLayers";
import { updateBlindArea } from "./cabinOcclusion";
import { createWindowScissor } from "./createWindowScissor";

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

const getInsetsMask = ({ hasInsets }) => (hasInsets ? INSETS_MASK : 0);

/**
 * Returns the passes over a scene graph. `drawView` draws the view that `renderView.name` selects
 * into the current target. `renderView.hasInsets` adds the insets, and is only valid on the screen.
 */
export const createPasses = (
	renderer,
	{ layout, driverView, scene, cameras, cue, groundMeshes },
) => {
	const context = renderer.getContext();
	renderer.autoClear = false;
	renderer.sortObjects = false;
	const hazeColor = new Color(getAtmosphere(layout.scenario).hazeColor);
	const drawThroughWindows = createWindowScissor(renderer, driverView.body, groundMeshes);
	const blindArea = {};
	cameras.seatWorld.userData.blindArea = blindArea;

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

	const prepareCueMask = (renderView, hasCue) => {
		if (hasCue) cue.fitRenderView(renderView);
		return hasCue ? CUE_MASK : 0;
	};

	const drawMirror = (renderView, { gear }, viewState) => {
		const { name } = renderView;
		const isTilted = name in cameras.tiltedMirrors && isMirrorTilted(name, gear, viewState);
		const cueMask = prepareCueMask(renderView, viewState.step?.gaze === name);
		drawLayers(isTilted ? cameras.tiltedMirrors[name] : cameras[name], PASS_MASKS[name] | cueMask);
	};

	const drawBackupCamera = (renderView, state, { step }) => {
		aimBackupCamera(cameras.camera, renderView);
		drawLayers(
			cameras.camera,
			PASS_MASKS.camera |
				prepareCueMask(renderView, step?.gaze === "camera" || Boolean(step?.cameraCue)),
		);
	};

	const drawSurroundView = (renderView) => {
		aimSurroundCamera(cameras.view360, renderView, layout.vehicle);
		drawLayers(cameras.view360, PASS_MASKS.view360 | getInsetsMask(renderView));
	};

	const drawTopDownView = (renderView, { renderPose }) => {
		aimTopDownCamera(
			cameras.topDown,
			renderView,
			renderView.planRegion,
			layout.vehicle,
			renderPose,
		);
		drawLayers(cameras.topDown, PASS_MASKS.topDown | getInsetsMask(renderView));
	};

	const drawSeatWorld = () => drawLayers(cameras.seatWorld, PASS_MASKS.seatWorld);

	const drawSeatView = (renderView, state, { head, step }) => {
		const isCueInWindow =
			step !== null && step.gaze !== "camera" && !MIRROR_GAZES.includes(step.gaze);
		const overlayMask = prepareCueMask(renderView, isCueInWindow) | getInsetsMask(renderView);
		aimSeatCamera(cameras.cabin, head, renderView);
		aimSeatCamera(cameras.seatWorld, head, renderView);
		context.depthRange(0, CABIN_MAX_DEPTH);
		drawLayers(cameras.cabin, PASS_MASKS.cabin);
		context.depthRange(CABIN_MAX_DEPTH, 1);
		updateBlindArea(blindArea, driverView.body, head);
		if (renderView.hasInsets) drawThroughWindows(cameras.seatWorld, drawSeatWorld);
		else drawSeatWorld();
		drawLayers(cameras.seatWorld, overlayMask);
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

	const drawView = (renderView, state, viewState) =>
		drawFunctions[renderView.name](renderView, state, viewState);

	/** Draws a frame that has only the insets, on `backgroundColor`. */
	const drawInsets = (backgroundColor) => {
		clearTarget(null, backgroundColor);
		drawLayers(cameras.topDown, INSETS_MASK);
	};

	return { clearTarget, drawView, drawInsets };
};
