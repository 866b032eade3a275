import { BufferGeometry, Float32BufferAttribute } from "three";
import { getPanelPoint } from "../../simulation/body/greenhouse";
import { addScaled } from "../../simulation/body/vectors";
import { addMirrorHousing, getGlassOutline, placeOnMirror } from "../vehicles/mirrorHousing";
import { toCoordinates } from "../vehicles/shapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const CORNER_SEGMENT_COUNT = 4;

/** Returns the glass, with uv (0, 0) at its bottom left and (1, 1) at its top right. */
export const createGlassGeometry = (mirror) => {
	const outline = getGlassOutline(mirror, 0, CORNER_SEGMENT_COUNT);
	const uvs = outline.flatMap(([u, v]) => [0.5 + u / mirror.widthM, 0.5 + v / mirror.heightM]);
	return new BufferGeometry()
		.setAttribute("position", new Float32BufferAttribute(placeOnMirror(mirror, outline).flat(), 3))
		.setAttribute("uv", new Float32BufferAttribute(uvs, 2))
		.setIndex(outline.slice(2).flatMap((_, index) => [0, index + 1, index + 2]));
};

export const addDoorMirrorHousings = (builder, { mirrors }, paintSurface) => {
	addMirrorHousing(builder, mirrors.mirrorL, paintSurface, CORNER_SEGMENT_COUNT);
	addMirrorHousing(builder, mirrors.mirrorR, paintSurface, CORNER_SEGMENT_COUNT);
};

export const addInteriorMirrorHousing = (builder, { body, mirrors: { interior: mirror } }) => {
	addMirrorHousing(builder, mirror, CABIN_SURFACES.softTouch, CORNER_SEGMENT_COUNT);
	const { panel, top } = body.windows.windshield;
	builder.addCylinder(
		toCoordinates(addScaled(mirror.center, mirror.normal, -0.03)),
		toCoordinates(getPanelPoint(panel, 0, top.z + 0.012, -0.02)),
		0.009,
		CABIN_SURFACES.lowerTrim,
		{ endRadiusM: 0.016, sideCount: 6 },
	);
};
