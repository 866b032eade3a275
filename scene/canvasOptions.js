import { PixelRatio, Platform } from "react-native";
import { WebGLRenderer } from "three";

/** About two pixels per point on a phone in landscape. */
export const MAX_PIXEL_COUNT = 1_400_000;

const originalRenderMethods = new WeakMap();

/** Creates the renderer of a Canvas from the `parameters` that fiber passes to a `gl` factory. */
export const createGlRenderer = (parameters) => {
	const renderer = new WebGLRenderer({ ...parameters, alpha: false });
	originalRenderMethods.set(renderer, renderer.render);
	return renderer;
};

/** Fiber's native Canvas presents after every `render`, which would show each pass of a frame. */
const restoreRenderMethod = ({ gl }) => {
	gl.render = originalRenderMethods.get(gl);
};

/**
 * Returns the props of a Canvas that covers `width` by `height` points. The native Canvas always
 * uses the device's pixel ratio, so a large one is laid out smaller and scaled up.
 */
export const getCanvasProps = ({ width, height }) => {
	const pixelRatio = PixelRatio.get();
	const scale = Math.max(1, pixelRatio * Math.sqrt((width * height) / MAX_PIXEL_COUNT));
	const layoutWidth = Math.floor(width / scale);
	const layoutHeight = Math.floor(height / scale);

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
			default: { dpr: pixelRatio, resize: { offsetSize: true, scroll: false } },
		}),
	};
};
