import { Mesh, Vector4 } from "three";
import { listWindowOutlines, updateWindowBand } from "./cabinOcclusion";

/** A split costs a draw call for each ground mesh, so it must save this fraction of the view. */
const MIN_SPLIT_SAVING = 0.06;

const viewport = new Vector4();

/**
 * Returns `drawThroughWindows(camera, drawWorld)`, which scissors the world to the rows of the screen
 * that hold a window of `body`. Where the lowest rows hold only one window, `groundMeshes` are drawn
 * in two rectangles.
 */
export const createWindowScissor = (renderer, body, groundMeshes) => {
	const windowOutlines = listWindowOutlines(body);
	const band = {};

	/** Takes fractions of the view. Each edge is rounded to a pixel, so that two rectangles adjoin. */
	const setScissor = (left, right, bottom, top) => {
		const pixelRatio = renderer.getPixelRatio();
		const { x, y, width, height } = renderer.getViewport(viewport).multiplyScalar(pixelRatio);
		const minX = Math.round(x + left * width);
		const minY = Math.round(y + bottom * height);
		viewport.set(
			minX,
			minY,
			Math.round(x + right * width) - minX,
			Math.round(y + top * height) - minY,
		);
		renderer.setScissor(viewport.divideScalar(pixelRatio));
	};

	const selectBand = () => setScissor(0, 1, band.bottom, band.top);

	const selectUpperPart = () => setScissor(0, 1, band.splitHeight, band.top);

	function drawLowerPart(_, scene, camera, geometry, material) {
		setScissor(band.lowerLeft, band.lowerRight, band.bottom, band.splitHeight);
		renderer.renderBufferDirect(camera, scene, geometry, material, this, null);
		selectBand();
	}

	const setMeshCallbacks = (onBeforeRender, onAfterRender) => {
		for (let index = 0; index < groundMeshes.length; index++) {
			groundMeshes[index].onBeforeRender = onBeforeRender;
			groundMeshes[index].onAfterRender = onAfterRender;
		}
	};

	return (camera, drawWorld) => {
		updateWindowBand(band, windowOutlines, camera);
		const saving = (band.splitHeight - band.bottom) * (1 - band.lowerRight + band.lowerLeft);
		if (saving > MIN_SPLIT_SAVING) setMeshCallbacks(selectUpperPart, drawLowerPart);
		selectBand();
		renderer.setScissorTest(true);
		drawWorld();
		renderer.setScissorTest(false);
		setMeshCallbacks(Mesh.prototype.onBeforeRender, Mesh.prototype.onAfterRender);
	};
};
