import { PixelRatio, Platform } from "react-native";
import { Vector2, WebGLRenderer } from "three";
import { SUPERSAMPLING_FACTOR } from "./passes/renderViews";

/** About two pixels per point on a phone in landscape. */
const MAX_PIXEL_COUNT = 1_400_000;

const originalRenderMethods = new WeakMap();
const canvasSize = new Vector2();

/**
 * Returns the drawn pixels per device pixel, along one axis. Within MAX_PIXEL_COUNT, supersampling
 * is preferred to multisampling, which Android lacks and a software rasterizer does more slowly.
 */
const getResolutionScale = ({ width, height }) => {
	const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height)) / PixelRatio.get();
	return maxScale >= SUPERSAMPLING_FACTOR ? SUPERSAMPLING_FACTOR : Math.min(1, maxScale);
};

/** Returns the "width" or "height" in the Canvas's own layout of a scene of `sceneSize` points. */
const getLayoutLength = (sceneSize, dimension) =>
	Math.floor(sceneSize[dimension] * getResolutionScale(sceneSize));

/** Creates the renderer of a Canvas for `sceneSizes` from the `parameters` of fiber's `gl` factory. */
export const createGlRenderer = (parameters, sceneSizes) => {
	const antialias = sceneSizes.some((size) => getResolutionScale(size) <= 1);
	const renderer = new WebGLRenderer({ ...parameters, antialias, alpha: false });
	originalRenderMethods.set(renderer, renderer.render);
	return renderer;
};

/** Fiber's native Canvas presents after every `render`, which would show each pass of a frame. */
export const restoreRenderMethod = (renderer) => {
	renderer.render = originalRenderMethods.get(renderer);
};

/** Selects the part of the Canvas that a scene of `sceneSize` points is drawn in. */
export const setSceneViewport = (renderer, sceneSize) => {
	const height = getLayoutLength(sceneSize, "height");
	const bottom = renderer.getSize(canvasSize).height - height;
	renderer.setViewport(0, bottom, getLayoutLength(sceneSize, "width"), height);
};

/**
 * Returns the props of a Canvas that can hold any of `sceneSizes`, and whose viewport for `sceneSize`
 * covers that many points. The native Canvas always uses the device's pixel ratio, so another
 * resolution takes a scaled layout and a transform.
 */
export const getCanvasProps = (sceneSize, sceneSizes) => {
	const getMaxLength = (dimension) =>
		Math.max(...sceneSizes.map((size) => getLayoutLength(size, dimension)));
	const getScale = (dimension) => sceneSize[dimension] / getLayoutLength(sceneSize, dimension);

	return {
		frameloop: "demand",
		// Without color conversion, one shader program serves the screen and the render targets.
		linear: true,
		flat: true,
		legacy: true,
		style: {
			position: "absolute",
			left: 0,
			top: 0,
			width: getMaxLength("width"),
			height: getMaxLength("height"),
			pointerEvents: "none",
			transformOrigin: "left top",
			transform: `scaleX(${getScale("width")}) scaleY(${getScale("height")})`,
		},
		// Fiber's two Canvas components take different props.
		...Platform.select({
			native: { collapsable: false, pointerEvents: "none" },
			default: { dpr: PixelRatio.get(), resize: { offsetSize: true, scroll: false, debounce: 0 } },
		}),
	};
};
