import {
	Color,
	ColorManagement,
	LinearSRGBColorSpace,
	Mesh,
	MeshBasicMaterial,
	SphereGeometry,
	WebGLRenderer,
} from "three";
import { createDrivingRenderer } from "../../../scene/createDrivingRenderer";
import { createSceneView } from "../../../scene/createSceneView";
import { disposeMesh } from "../../../scene/overlays/createOverlayMesh";
import { getLayerMask } from "../../../scene/renderLayers";
import { createAttemptSimulation } from "../../../simulation/attempt";
import { getSampleScreenLayout } from "../../unit/support/screenLayout";

const COLOR_TESTS = {
	marker: (red, green, blue) => red > 235 && green < 40 && blue > 235,
	amber: (red, green, blue) => red > 235 && Math.abs(green - 172) < 14 && blue < 12,
	guideline: (red, green, blue) => red < 85 && green > 195 && blue > 95 && blue < 135,
};

ColorManagement.enabled = false;
const renderer = new WebGLRenderer({ preserveDrawingBuffer: true });
renderer.outputColorSpace = LinearSRGBColorSpace;
document.body.append(renderer.domElement);

const marker = new Mesh(new SphereGeometry(), new MeshBasicMaterial({ color: 0xff00ff }));

let lesson = null;
let drivingRenderer = null;
let viewports = null;

const closeLesson = () => {
	drivingRenderer?.dispose();
	drivingRenderer = null;
	disposeMesh(marker);
};

const openLesson = (nextLesson) => {
	closeLesson();
	lesson = nextLesson;
	drivingRenderer = createDrivingRenderer(renderer, lesson, true);
	drivingRenderer.scene.add(marker);
};

/** Uses the rectangles that the driving screens use in a window of `windowSize`. */
const arrangeViewports = (windowSize, isGuided) => {
	const { frames, enlargedCamera, sceneHeight } = getSampleScreenLayout(
		lesson,
		windowSize,
		isGuided,
	);
	viewports = { ...frames, enlargedCamera, view360: frames.sensors };
	return { width: windowSize.width, height: sceneHeight };
};

/** Draws one frame, with a magenta sphere at the world point `markerPoint` if one is given. */
const drawFrame = ({
	windowSize,
	state,
	gaze,
	step,
	isGuided = false,
	isMirrorTiltEnabled = false,
	mainViewName = step?.gaze === "camera" ? "camera" : "seat",
	markerPoint,
	markerRadiusM,
	markerLayerName = "world",
}) => {
	const canvasSize = arrangeViewports(windowSize, isGuided);
	const simulation = createAttemptSimulation({ lesson, level: "guided" });
	Object.assign(simulation.state, state);

	const view = createSceneView();
	view.setPaused(true);
	view.setPathVisible(isGuided);
	view.setMirrorTiltEnabled(isMirrorTiltEnabled);
	view.setMainView(mainViewName);
	if (gaze) view.lookAtGaze(gaze);
	if (step) view.showStep(step);

	marker.visible = Boolean(markerPoint);
	if (markerPoint) {
		marker.position.copy(markerPoint);
		marker.scale.setScalar(markerRadiusM);
		marker.layers.mask = getLayerMask(markerLayerName);
	}

	renderer.setSize(canvasSize.width, canvasSize.height);
	drivingRenderer.drawFrame(simulation, view.state, viewports, canvasSize, 0);
};

const readPixels = ({ x, y, width, height }) => {
	const context = renderer.getContext();
	const pixels = new Uint8Array(4 * width * height);
	const bottomY = context.drawingBufferHeight - y - height;
	context.readPixels(x, bottomY, width, height, context.RGBA, context.UNSIGNED_BYTE, pixels);
	return pixels;
};

/**
 * Returns the bounds of the pixels of `colorName` in the viewport `viewportName`, in pixels from its
 * top left, with their center as fractions of its size. Returns null when there are none.
 */
const findColor = ({ colorName, viewportName }) => {
	const { width, height } = viewports[viewportName];
	const pixels = readPixels(viewports[viewportName]);

	const hasColor = COLOR_TESTS[colorName];
	const columns = new Set();
	const rows = new Set();
	for (let index = 0; index < width * height; index++) {
		if (!hasColor(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2])) continue;
		columns.add(index % width);
		rows.add(height - 1 - Math.floor(index / width));
	}
	if (columns.size === 0) return null;

	const [left, right] = [Math.min(...columns), Math.max(...columns)];
	const [top, bottom] = [Math.min(...rows), Math.max(...rows)];
	const xFraction = (left + right + 1) / (2 * width);
	const yFraction = (top + bottom + 1) / (2 * height);
	return { left, right, top, bottom, xFraction, yFraction };
};

/** Returns the relative luminance of the pixel at these fractions of the viewport `viewportName`. */
const getLuminance = ({ viewportName, xFraction, yFraction }) => {
	const { x, y, width, height } = viewports[viewportName];
	const pixel = readPixels({
		x: Math.floor(x + xFraction * width),
		y: Math.floor(y + yFraction * height),
		width: 1,
		height: 1,
	});
	const { r, g, b } = new Color()
		.fromArray(pixel)
		.multiplyScalar(1 / 255)
		.convertSRGBToLinear();
	return 0.2126 * r + 0.7152 * g + 0.0722 * b;
};

globalThis.sceneHarness = { openLesson, closeLesson, drawFrame, findColor, getLuminance };
