import { Vector4, WebGLRenderTarget } from "three";
import { disposeMesh, QUAD_CORNERS } from "../overlays/createOverlayMesh";
import { createPictureQuads } from "./createPictureQuads";

/** The smallest MAX_TEXTURE_SIZE that OpenGL ES 3.0 allows. */
const MAX_ATLAS_SIZE_PX = 2048;
const DEFAULT_INSET_RADIUS_PT = 12;
const MIN_INSET_RADIUS_PT = 1;

const getRowSize = (sizes) => ({
	width: sizes.reduce((total, { width }) => total + width, 0),
	height: Math.max(0, ...sizes.map(({ height }) => height)),
});

/** Returns the viewport in pixels of each of `pictures`, side by side in one row. */
const packPictures = (pictures) => {
	const sizes = pictures.map(({ width, height, pixelsPerPoint }) => ({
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

/** Returns the quad that covers `picture.inset`; a picture of another aspect is cropped. */
const getInsetQuad = (picture, canvasSize) => {
	const { x, y, width, height, radius = DEFAULT_INSET_RADIUS_PT } = picture.inset;
	const aspectRatio = (width * picture.height) / (height * picture.width);
	return {
		corners: QUAD_CORNERS.map(([signX, signY]) => ({
			x: (2 * x + (1 + signX) * width) / canvasSize.width - 1,
			y: 1 - (2 * y + (1 - signY) * height) / canvasSize.height,
			z: 0,
		})),
		region: {
			...picture.region,
			extentU: picture.region.extentU * Math.min(1, aspectRatio),
			extentV: picture.region.extentV / Math.max(1, aspectRatio),
		},
		width,
		height,
		radius: Math.max(MIN_INSET_RADIUS_PT, radius),
	};
};

/**
 * Returns one render target that holds several pictures, and the mesh that shows them as insets. Each
 * picture needs `pixelsPerPoint`, and appears on the screen in the rectangle `inset` if it has one.
 */
export const createPictureAtlas = (renderer, passes) => {
	const renderTarget = new WebGLRenderTarget();
	const { mesh, setQuads } = createPictureQuads(renderTarget.texture, "insets");
	let arrangedPictures = [];

	/** The extent stops half a texel short, so that filtering reads nothing of a neighbor. */
	const getRegion = ({ x, width, height }, isFlipped) => ({
		u: (x + width / 2) / renderTarget.width,
		v: height / 2 / renderTarget.height,
		extentU: ((isFlipped ? -1 : 1) * (width - 1)) / (2 * renderTarget.width),
		extentV: (height - 1) / (2 * renderTarget.height),
	});

	/** Returns `pictures`, each with its `viewport` in pixels and its texture `region`. */
	const arrangePictures = (pictures, canvasSize) => {
		const viewports = packPictures(pictures);
		const { width, height } = getRowSize(viewports);
		// The target never shrinks, so changing the gear or the resolution allocates no texture.
		renderTarget.setSize(
			Math.max(width, renderTarget.width),
			Math.max(height, renderTarget.height),
		);

		arrangedPictures = pictures.map((picture, index) => ({
			...picture,
			viewport: viewports[index],
			region: getRegion(viewports[index], picture.isFlipped),
		}));
		setQuads(
			arrangedPictures
				.filter(({ inset }) => inset)
				.map((picture) => getInsetQuad(picture, canvasSize)),
		);
		return arrangedPictures;
	};

	/** The first picture clears the whole target, so pictures are drawn in order. */
	const drawPicture = (index, state, viewState) => {
		const picture = arrangedPictures[index];
		renderTarget.viewport.copy(picture.viewport);
		if (index === 0) passes.clearTarget(renderTarget);
		else renderer.setRenderTarget(renderTarget);
		passes.drawPicture(picture, state, viewState);
	};

	const drawPictures = (state, viewState) => {
		for (let index = 0; index < arrangedPictures.length; index++) {
			drawPicture(index, state, viewState);
		}
	};

	const dispose = () => {
		renderTarget.dispose();
		disposeMesh(mesh);
	};

	return {
		mesh,
		texture: renderTarget.texture,
		arrangePictures,
		drawPicture,
		drawPictures,
		dispose,
	};
};
