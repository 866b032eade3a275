import { Vector4 } from "three";

export const SUPERSAMPLING_FACTOR = 1.5;

/**
 * Returns the description of one view to draw, sized in points. `name` selects the pass, and `focus`
 * is the rectangle that the subject is centered in.
 */
export const createRenderView = (name, { width, height }, options) => ({
	name,
	width,
	height,
	focus: { x: 0, y: 0, width, height },
	// Like a mirror, a backup camera shows what is behind on the left at the left.
	isFlipped: name === "camera",
	...options,
});

/**
 * Returns the resolution of the views in a render target for a canvas of `canvasSize` points.
 * expo-gl cannot multisample a render target, so on a coarse screen they are supersampled.
 */
export const getPixelsPerPoint = (renderer, canvasSize) =>
	Math.max(
		SUPERSAMPLING_FACTOR,
		(renderer.getViewport(new Vector4()).width * renderer.getPixelRatio()) / canvasSize.width,
	);
