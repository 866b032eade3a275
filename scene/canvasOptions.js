import { PixelRatio, Platform } from "react-native";
import { WebGLRenderer } from "three";
import { SUPERSAMPLING_FACTOR } from "./passes/renderViews";

/** About two pixels per point on a phone in landscape. */
const MAX_PIXEL_COUNT = 1_400_000;

const originalRenderMethods = new WeakMap();

/**
 * Returns the drawn pixels per device pixel, along one axis. Within MAX_PIXEL_COUNT, supersampling
 * is preferred to multisampling, which Android lacks and a software rasterizer does more slowly.
 */
const getResolutionScale = ({ width, height }) => {
	const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height)) / PixelRatio.get();
	return maxScale >= SUPERSAMPLING_FACTOR ? SUPERSAMPLING_FACTOR : Math.min(1, maxScale);
};

/** Creates the renderer of a Canvas of `size` from the `parameters` of fiber's `gl` factory. */
export const createGlRenderer = (parameters, size) => {
	const antialias = getResolutionScale(size) <= 1;
	const renderer = new WebGLRenderer({ ...parameters, antialias, alpha: false });
	originalRenderMethods.set(renderer, renderer.render);
	return renderer;
};

/** Fiber's native Canvas presents after every `render`, which would show each pass of a frame. */
const restoreRenderMethod = ({ gl }) => {
	gl.render = originalRenderMethods.get(gl);
};

/**
 * Returns the props of a Canvas that covers `width` by `height` points. The native Canvas always
 * uses the device's pixel ratio, so another resolution takes a scaled layout and a transform.
 */
export const getCanvasProps = ({ width, height }) => {
	const scale = getResolutionScale({ width, height });
	const layoutWidth = Math.floor(width * scale);
	const layoutHeight = Math.floor(height * scale);

	return {
		frameloop: "demand",
		// Without color conversion, one shader program serves the screen and the render targets.
		linear: true,
		flat: true,
		legacy: true,
		onCreated: restoreRenderMethod,
		style: {
			position: "absolute",
			left: (width - layoutWidth) / 2,
			top: (height - layoutHeight) / 2,
			width: layoutWidth,
			height: layoutHeight,
			pointerEvents: "none",
			transform: `scaleX(${width / layoutWidth}) scaleY(${height / layoutHeight})`,
		},
		// Fiber's two Canvas components take different props.
		...Platform.select({
			native: { collapsable: false, pointerEvents: "none" },
			default: { dpr: PixelRatio.get(), resize: { offsetSize: true, scroll: false } },
		}),
	};
};
