import { Vector4, WebGLRenderTarget } from "three";
import { disposeMesh, QUAD_CORNERS } from "../overlays/createOverlayMesh";
import { createAtlasQuads } from "./createAtlasQuads";

/** The smallest MAX_TEXTURE_SIZE that OpenGL ES 3.0 allows. */
const MAX_ATLAS_SIZE_PX = 2048;
const DEFAULT_INSET_RADIUS_PT = 12;
const MIN_INSET_RADIUS_PT = 1;

const getRowSize = (sizes) => ({
	width: sizes.reduce((total, { width }) => total + width, 0),
	height: Math.max(0, ...sizes.map(({ height }) => height)),
});

/** Returns the viewport in pixels of each of `renderViews`, side by side in one row. */
const packViews = (renderViews) => {
	const sizes = renderViews.map(({ width, height, pixelsPerPoint }) => ({
		width: width * pixelsPerPoint,
		height: height * pixelsPerPoint,
	}));
	const rowSize = getRowSize(sizes);
	const scale = Math.min(1, MAX_ATLAS_SIZE_PX / Math.max(rowSize.width, rowSize.height));
	const toPixelCount = (length) => Math.max(1, Math.floor(length * scale));
	let x = 0;
	return sizes.map(({ width, height }) => {
		const viewport = new Vector4(x, 0, toPixelCount(width), toPixelCount(height));
		x += viewport.width;
		return viewport;
	});
};

/** Returns the quad that covers `renderView.inset`; a view of another aspect is cropped. */
const getInsetQuad = (renderView, canvasSize) => {
	const { x, y, width, height, radius = DEFAULT_INSET_RADIUS_PT } = renderView.inset;
	const aspectRatio = (width * renderView.height) / (height * renderView.width);
	return {
		corners: QUAD_CORNERS.map(([signX, signY]) => ({
			x: (2 * x + (1 + signX) * width) / canvasSize.width - 1,
			y: 1 - (2 * y + (1 - signY) * height) / canvasSize.height,
			z: 0,
		})),
		region: {
			...renderView.region,
			extentU: renderView.region.extentU * Math.min(1, aspectRatio),
			extentV: renderView.region.extentV / Math.max(1, aspectRatio),
		},
		width,
		height,
		radius: Math.max(MIN_INSET_RADIUS_PT, radius),
	};
};

/**
 * Returns one render target that holds several views, and the mesh that shows them as insets. Each
 * view needs `pixelsPerPoint`, and appears on the screen in the rectangle `inset` if it has one.
 */
export const createViewAtlas = (renderer, passes) => {
	const renderTarget = new WebGLRenderTarget();
	const { mesh, setQuads } = createAtlasQuads(renderTarget.texture, "insets");
	let arrangedViews = [];

	/** The extent stops half a texel short, so that filtering reads nothing of a neighbor. */
	const getRegion = ({ x, width, height }, isFlipped) => ({
		u: (x + width / 2) / renderTarget.width,
		v: height / 2 / renderTarget.height,
		extentU: ((isFlipped ? -1 : 1) * (width - 1)) / (2 * renderTarget.width),
		extentV: (height - 1) / (2 * renderTarget.height),
	});

	/** Returns `renderViews`, each with its `viewport` in pixels and its texture `region`. */
	const arrangeViews = (renderViews, canvasSize) => {
		const viewports = packViews(renderViews);
		const { width, height } = getRowSize(viewports);
		// The target never shrinks, so changing the gear or the resolution allocates no texture.
		renderTarget.setSize(
			Math.max(width, renderTarget.width),
			Math.max(height, renderTarget.height),
		);

		arrangedViews = renderViews.map((renderView, index) => ({
			...renderView,
			viewport: viewports[index],
			region: getRegion(viewports[index], renderView.isFlipped),
		}));
		setQuads(
			arrangedViews
				.filter(({ inset }) => inset)
				.map((renderView) => getInsetQuad(renderView, canvasSize)),
		);
		return arrangedViews;
	};

	/** The first view clears the whole target, so views are drawn in order. */
	const drawView = (index, state, viewState) => {
		const renderView = arrangedViews[index];
		renderTarget.viewport.copy(renderView.viewport);
		if (index === 0) passes.clearTarget(renderTarget);
		else renderer.setRenderTarget(renderTarget);
		passes.drawView(renderView, state, viewState);
	};

	const drawViews = (state, viewState) => {
		for (let index = 0; index < arrangedViews.length; index++) {
			drawView(index, state, viewState);
		}
	};

	const dispose = () => {
		renderTarget.dispose();
		disposeMesh(mesh);
	};

	return {
		mesh,
		texture: renderTarget.texture,
		arrangeViews,
		drawView,
		drawViews,
		dispose,
	};
};
