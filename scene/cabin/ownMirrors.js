import { getPanelPoint } from "../../simulation/body/greenhouse";
import { addScaled } from "../../simulation/geometry/vectors";
import { addMirrorHousing } from "../vehicles/mirrorHousing";
import { toCoordinates } from "../vehicles/panelShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const CORNER_SEGMENT_COUNT = 4;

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
