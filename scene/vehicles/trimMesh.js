import {
	getCornerPoint,
	getEndLevel,
	getFlankPoint,
	LAMP_DEPTHS_M,
} from "../../simulation/body/lowerBody";
import { CORNER_RADIUS_M } from "../../simulation/vehicle";
import { getLowerEdgeZ, LAMP_REACH_M } from "./lowerBodyMesh";
import { createRectangle, toCoordinates } from "./shapes";
import { TRIM_SURFACES } from "./surfaces";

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
			createRectangle(u, z, widthM, heightM).map((point) => [x, point[0] * ySign, point[1]]),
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

	addFrontDecal(createTrapezoid(bottomZ, topZ, grilleY - 0.07, grilleY - 0.02), plasticDecal);
	addFrontDecal(createRectangle(0, topZ - 0.05, 2 * grilleY - 0.16, 0.014), chrome);
	addFrontDecal(createTrapezoid(sillZ + 0.1, bumperZ - 0.12, faceY, faceY - 0.1), plasticDecal);
	addEndDecal(builder, body, "rear", createRectangle(0, body.beltZ - 0.1, 0.3, 0.02), chrome);
	addPlate(builder, body, "front");
	addPlate(builder, body, "rear");
};

/** Adds a strip around the left corner; `cellSurfaces` run from the end face to the flank. */
const addLens = (builder, body, end, depthsM, cellSurfaces) => {
	const topZ = end === "front" ? body.noseZ : body.beltZ;
	const rings = depthsM.map((depthM) => {
		const level = getEndLevel(body, end, topZ - depthM);
		// The wall's corner quads are not planar, so a lens needs a real offset besides its layer.
		const raised = { ...level, [end]: level[end] - 0.004, side: level.side - 0.004 };
		const arc = [0, 1, 2, 3, 3.85].map((step) =>
			toCoordinates(getCornerPoint(body, end, (step * Math.PI) / 8, raised)),
		);
		return [[arc[0][0], arc[0][1] - LAMP_REACH_M + 0.02, level.z], ...arc];
	});
	builder.addLoft(end === "front" ? rings : rings.reverse(), (_, column) => cellSurfaces[column]);
};

const addLenses = (builder, body, { headlight, tailLight, reversingLight, turnSignal }) => {
	const { top, bottom } = LAMP_DEPTHS_M;
	const frontCells = [headlight, headlight, headlight, headlight, turnSignal];
	const lowerRearCells = [reversingLight, null, turnSignal, turnSignal, null];
	addLens(builder, body, "front", [bottom - 0.022, top + 0.018], frontCells);
	addLens(builder, body, "rear", [bottom - 0.045, top + 0.012], Array(5).fill(tailLight));
	addLens(builder, body, "rear", [bottom - 0.01, bottom - 0.036], lowerRearCells);
};

const addDoorSeam = (builder, body, x, surface) => {
	const bottomZ = getLowerEdgeZ(body, x) + 0.05;
	const creaseHeights = [LAMP_DEPTHS_M.bottom, LAMP_DEPTHS_M.top, 0].map(
		(depthM) => body.beltZ - depthM,
	);
	const rings = [bottomZ, ...creaseHeights.filter((z) => z > bottomZ)].map((z) => {
		const { y } = getFlankPoint(body, x, z);
		return [1, -1].map((sign) => [x + (sign * SEAM_WIDTH_M) / 2, y, z]);
	});
	builder.addLoft(rings, surface);
};

const addDoorHandle = (builder, body, { x, y, z }) => {
	const recess = createRectangle(x, z - 0.012, 0.2, 0.062).reverse();
	builder.addPolygon(
		recess.map((point) => toCoordinates(getFlankPoint(body, point[0], point[1]))),
		TRIM_SURFACES.plasticDecal,
	);
	const [min, max] = [
		[x - 0.09, y - 0.04, z - 0.016],
		[x + 0.09, y + 0.006, z + 0.016],
	];
	builder.addBox(min, max, TRIM_SURFACES.chrome, { hasBottom: false });
};

/** Adds the lenses, the door seams and the handles of the left half. */
export const addSideTrim = (builder, body, surfaces) => {
	addLenses(builder, body, surfaces);
	for (const x of [body.cowlX - 0.1, body.bPillarX, body.rearDoorX - 0.02]) {
		addDoorSeam(builder, body, x, surfaces.seam);
	}
	addDoorHandle(builder, body, body.features.frontHandleL);
	addDoorHandle(builder, body, body.features.rearHandleL);
};
