import { MIRROR_GAZES } from "../../simulation/body";
import { getApparentGlassSize } from "../cameras/mirrorAspects";
import { disposeMesh } from "../overlays/createOverlayMesh";
import { GLASS_CORNER_M } from "../vehicles/mirrorHousing";
import { createPictureAtlas } from "./createPictureAtlas";
import { createPictureQuads } from "./createPictureQuads";
import { createPicture } from "./pictures";

/** The width of a mirror that has no inset and that the driver does not look at. */
const MIN_PICTURE_WIDTH_PT = 64;

/** Returns the three mirror pictures, which the cabin's glass and the insets share. */
export const createMirrorPictures = (renderer, passes, { mirrors, eye }) => {
	const atlas = createPictureAtlas(renderer, passes);
	const glass = createPictureQuads(atlas.texture, "cabin");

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
	const arrangePictures = ({ insets, glassWidthsPt, pixelsPerPoint, canvasSize }) => {
		const createMirrorPicture = (gaze) => {
			const { widthM, heightM } = getApparentGlassSize(mirrors[gaze], eye);
			const inset = insets[gaze];
			const width = Math.max(MIN_PICTURE_WIDTH_PT, inset?.width ?? 0, glassWidthsPt[gaze] ?? 0);
			const size = { width, height: (width * heightM) / widthM };
			return createPicture(gaze, size, { inset, pixelsPerPoint, isFlipped: true });
		};
		const pictures = atlas.arrangePictures(MIRROR_GAZES.map(createMirrorPicture), canvasSize);
		glass.setQuads(pictures.map(getGlassQuad));
	};

	const dispose = () => {
		atlas.dispose();
		disposeMesh(glass.mesh);
	};

	return {
		insetMesh: atlas.mesh,
		glassMesh: glass.mesh,
		arrangePictures,
		drawPictures: atlas.drawPictures,
		dispose,
	};
};
