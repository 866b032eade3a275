import {
	getCornerPoint,
	getEndLevel,
	getFlankPoint,
	LAMP_DEPTHS_M,
} from "../../simulation/body/lowerBody";
import { CORNER_RADIUS_M } from "../../simulation/vehicle";
import { getCenteredRectangle, getCircleOutline } from "../geometry";
import { getLowerEdgeZ, LAMP_REACH_M } from "./lowerBodyMesh";
import { toCoordinates } from "./panelShapes";
import { TRIM_SURFACES } from "./surfaces";

/** The height of a lamp at its inner tip and at each point of the corner arc. */
const LAMP_HEIGHT_RATIOS = [0.62, 1, 1, 1, 0.85, 0.4];

/** A door handle is a bar that bows out of the door; these are its sections from rear to front. */
const HANDLE_SECTIONS = [
	{ offsetM: -0.1, insetM: 0.048, scale: 0.8 },
	{ offsetM: -0.06, insetM: 0.01, scale: 1 },
	{ offsetM: 0.05, insetM: 0.012, scale: 0.95 },
	{ offsetM: 0.105, insetM: 0.044, scale: 0.55 },
];

/** A line that reaches the handle's reference point then leaves the flank level with the handle's middle. */
const HANDLE_DROP_M = 0.007;

const SEAM_WIDTH_M = 0.012;
const PLATE_SIZE_M = { width: 0.46, height: 0.11 };
const PLATE_CHARACTER_OFFSETS_M = [-0.13, -0.07, 0.03, 0.09, 0.15];

/** Adds `outline` (u to the viewer's right, z) on the flat face at `end` of the car. */
const addEndDecal = (builder, body, end, outline, surface) => {
	const ySign = end === "front" ? 1 : -1;
	const getX = (z) => getCornerPoint(body, end, 0, getEndLevel(body, end, z)).x;
	builder.addPolygon(
		outline.map(([u, z]) => [getX(z), u * ySign, z]),
		surface,
	);
};

const createTrapezoid = (bottomZ, topZ, bottomHalfWidthM, topHalfWidthM) => [
	[-bottomHalfWidthM, bottomZ],
	[bottomHalfWidthM, bottomZ],
	[topHalfWidthM, topZ],
	[-topHalfWidthM, topZ],
];

const addPlate = (builder, body, end) => {
	const { x, z } = body.features[`${end}Plate`];
	const ySign = end === "front" ? 1 : -1;
	const { width, height } = PLATE_SIZE_M;
	const addRectangle = (u, widthM, heightM, surface) =>
		builder.addPolygon(
			getCenteredRectangle(u, z, widthM, heightM).map((point) => [x, point[0] * ySign, point[1]]),
			surface,
		);
	addRectangle(0, width + 0.03, height + 0.03, TRIM_SURFACES.plasticDecal);
	addRectangle(0, width, height, TRIM_SURFACES.plate);
	addRectangle(0.02 - width / 2, 0.04, height, TRIM_SURFACES.plateBand);
	for (const u of PLATE_CHARACTER_OFFSETS_M) addRectangle(u, 0.032, 0.06, TRIM_SURFACES.plateText);
};

/** Adds the grille, the air intake and the plates, which span both halves. */
export const addEndTrim = (builder, body) => {
	const { bumperZ, noseZ, sillZ } = body;
	const { chrome, plasticDecal } = TRIM_SURFACES;
	const faceY = body.halfWidthM - CORNER_RADIUS_M;
	const grilleY = faceY - LAMP_REACH_M;
	const [bottomZ, topZ] = [noseZ - LAMP_DEPTHS_M.bottom, noseZ - LAMP_DEPTHS_M.top - 0.02];
	const addFrontDecal = (outline, surface) => addEndDecal(builder, body, "front", outline, surface);
	const addRearDecal = (outline, surface) => addEndDecal(builder, body, "rear", outline, surface);

	addFrontDecal(createTrapezoid(bottomZ, topZ, grilleY - 0.08, grilleY + 0.02), plasticDecal);
	addFrontDecal(getCenteredRectangle(0, topZ - 0.05, 2 * grilleY - 0.16, 0.014), chrome);
	addFrontDecal(createTrapezoid(sillZ + 0.1, bumperZ - 0.12, faceY, faceY - 0.1), plasticDecal);
	addRearDecal(getCenteredRectangle(0, body.beltZ - 0.08, 2 * grilleY + 0.04, 0.022), plasticDecal);
	addRearDecal(createTrapezoid(sillZ + 0.1, sillZ + 0.2, faceY, faceY - 0.06), plasticDecal);
	for (const sign of [1, -1]) {
		const reflector = getCenteredRectangle(sign * (faceY - 0.17), sillZ + 0.16, 0.14, 0.022);
		addRearDecal(reflector, TRIM_SURFACES.reflector);
	}
	addPlate(builder, body, "front");
	addPlate(builder, body, "rear");
};

/** Adds a strip around the left corner; `cellSurfaces` run from the end face to the flank. */
const addLens = (builder, body, end, heightFractions, cellSurfaces, marginM = 0.015) => {
	const topZ = (end === "front" ? body.noseZ : body.beltZ) - LAMP_DEPTHS_M.top;
	const rings = heightFractions.map((fraction) =>
		LAMP_HEIGHT_RATIOS.map((ratio, index) => {
			const depthM = (1 - fraction) * ratio * (LAMP_DEPTHS_M.bottom - LAMP_DEPTHS_M.top);
			const level = getEndLevel(body, end, topZ - depthM);
			// The wall's corner quads are not planar, so a lens needs a real offset besides its layer.
			level[end] -= 0.003 + marginM / 5;
			level.side -= 0.003 + marginM / 5;
			const point = getCornerPoint(body, end, (Math.max(0, index - 1) * Math.PI) / 8, level);
			if (index === 0) point.y -= LAMP_REACH_M - marginM - 0.05 * (1 - fraction);
			return toCoordinates(point);
		}),
	);
	builder.addLoft(end === "front" ? rings : rings.reverse(), (_, column) => cellSurfaces[column]);
};

const addLenses = (builder, body, surfaces) => {
	const { headlight, tailHousing, tailLight, reversingLight, turnSignal } = surfaces;
	const fillCells = (surface) => LAMP_HEIGHT_RATIOS.map(() => surface);
	const frontCells = [headlight, headlight, headlight, headlight, turnSignal];
	const lowerRearCells = [reversingLight, reversingLight, turnSignal, turnSignal, null];
	addLens(builder, body, "front", [0, 1], fillCells(TRIM_SURFACES.plasticDecal), 0);
	addLens(builder, body, "front", [0.17, 0.87], frontCells);
	addLens(builder, body, "rear", [0, 1], fillCells(tailHousing), 0);
	addLens(builder, body, "rear", [0.34, 0.92], fillCells(tailLight));
	addLens(builder, body, "rear", [0.08, 0.27], lowerRearCells);
};

const addDoorSeam = (builder, body, x, surface) => {
	const bottomZ = Math.max(getLowerEdgeZ(body, x) + 0.02, body.sillZ + 0.1);
	const creaseHeights = [LAMP_DEPTHS_M.bottom, LAMP_DEPTHS_M.top, 0].map(
		(depthM) => body.beltZ - depthM,
	);
	const rings = [bottomZ, ...creaseHeights.filter((z) => z > bottomZ)].map((z) => {
		const { y } = getFlankPoint(body, x, z);
		return [1, -1].map((sign) => [x + (sign * SEAM_WIDTH_M) / 2, y + 0.001, z]);
	});
	builder.addLoft(rings, surface);
};

const addDoorHandle = (builder, body, { x, y, z }, sideCount) => {
	const recess = getCenteredRectangle(x, z - 0.01, 0.13, 0.058).reverse();
	builder.addPolygon(
		recess.map((point) => toCoordinates(getFlankPoint(body, point[0], point[1]))),
		TRIM_SURFACES.plasticDecal,
	);
	const section = getCircleOutline(0.017, sideCount);
	const rings = HANDLE_SECTIONS.map(({ offsetM, insetM, scale }) =>
		section.map((point) => [
			x + offsetM,
			y - insetM + point[0] * scale,
			z - HANDLE_DROP_M + point[1] * scale,
		]),
	);
	builder.addLoft(rings, TRIM_SURFACES.chrome, { isClosed: true });
};

/** Adds the lenses, the door seams and the handles of the left half. */
export const addSideTrim = (builder, { body, isOwnCar }, surfaces) => {
	addLenses(builder, body, surfaces);
	for (const x of [body.cowlX - 0.1, body.bPillarX, body.rearDoorX - 0.02]) {
		addDoorSeam(builder, body, x, surfaces.seam);
	}
	// The door mirrors show the own car's handles from close by.
	const sideCount = isOwnCar ? 10 : 4;
	addDoorHandle(builder, body, body.features.frontHandleL, sideCount);
	addDoorHandle(builder, body, body.features.rearHandleL, sideCount);
};
