import { MIRROR_GAZES } from "../../simulation/body";
import { getApparentGlassSize } from "../cameras/mirrorAspects";
import { disposeMesh } from "../overlays/createOverlayMesh";
import { GLASS_CORNER_M } from "../vehicles/mirrorHousing";
import { createViewAtlas } from "./createViewAtlas";
import { createAtlasQuads } from "./createAtlasQuads";
import { createRenderView } from "./renderViews";

/** The width of a mirror that has no inset and that the driver does not look at. */
const MIN_VIEW_WIDTH_PT = 64;

/** Returns the three mirror views, which the cabin's glass and the insets share. */
export const createMirrorViews = (renderer, passes, { mirrors, eye }) => {
	const atlas = createViewAtlas(renderer, passes);
	const glass = createAtlasQuads(atlas.texture, "cabin");

	const getGlassQuad = ({ name, region }) => {
		const { corners, widthM, heightM } = mirrors[name];
		return {
			corners: [corners.bottomLeft, corners.bottomRight, corners.topRight, corners.topLeft],
			region,
			width: widthM,
			height: heightM,
			radius: GLASS_CORNER_M,
		};
	};

	/** `insets` and `glassWidthsPt`, the width on screen of a magnified glass, are keyed by gaze. */
	const arrangeViews = ({ insets, glassWidthsPt, pixelsPerPoint, canvasSize }) => {
		const createMirrorView = (gaze) => {
			const { widthM, heightM } = getApparentGlassSize(mirrors[gaze], eye);
			const inset = insets[gaze];
			const width = Math.max(MIN_VIEW_WIDTH_PT, inset?.width ?? 0, glassWidthsPt[gaze] ?? 0);
			const size = { width, height: (width * heightM) / widthM };
			return createRenderView(gaze, size, { inset, pixelsPerPoint, isFlipped: true });
		};
		const renderViews = atlas.arrangeViews(MIRROR_GAZES.map(createMirrorView), canvasSize);
		glass.setQuads(renderViews.map(getGlassQuad));
	};

	const dispose = () => {
		atlas.dispose();
		disposeMesh(glass.mesh);
	};

	return {
		insetMesh: atlas.mesh,
		glassMesh: glass.mesh,
		arrangeViews,
		drawViews: atlas.drawViews,
		dispose,
	};
};
