import { createSurface, getRectangleOutline, getRing, LAMPS } from "../../geometry";
import { addFacadeRectangle, createDecal } from "../props/buildingParts";
import { addLettering } from "../props/lettering";
import { ACCENT_COLOR, addLitExtrusion, getSpanPositions, HALL_RANGE, SPAN_M } from "./hall";

// Like a facade, a wall is at y = 0 and faces -y. Its signs have no words, so they need no translation.

export const WALL_COLOR = 0xf0ede4;
export const PLINTH = { topZ: 0.16, color: 0x3f444b };
export const DADO = { topZ: 1, color: 0x44507a };
export const STRIPE = { topZ: 1.1, color: ACCENT_COLOR };

const THICKNESS_M = 0.35;
/** The views from above show this much solid ground behind a wall. */
const SURROUND_M = 60;
const WALL_TOP = createSurface(0xc9c8c2);
const SURROUND = createSurface(0x363b42);
const PILASTER = createDecal(1, 0x9d9e9c, { topColor: 0xb9b8b2 });
const DOOR_FRAME = createDecal(1, 0x33383f);
const DOOR_LEAF = createDecal(2, 0x8a3d2c, { topColor: ACCENT_COLOR });
const DOOR_GLASS = createDecal(3, 0xb8b090, { topColor: 0xd0ccb0, lamp: LAMPS.always });
const STEEL = createDecal(3, 0xd8dce0);
const EXIT_SIGN = createDecal(2, 0x0f8a48, { lamp: LAMPS.always });
const CABINET = createDecal(2, 0xb82a22, { topColor: 0xdc3a2e });
const GRILLE = createDecal(2, 0x24282d);
const DAYLIGHT = createDecal(2, 0xa8b4b8, { topColor: 0xd0dce8, lamp: LAMPS.always });
const RAMP = createDecal(3, 0x585c60, { topColor: 0xa8a498, lamp: LAMPS.always });
const BARRIER_STRIPES = [createDecal(4, 0xe0362c), createDecal(4, 0xffffff)];
const ACCENT_PAINT = createSurface(ACCENT_COLOR, { decalLayer: 1 });
const NUMBER_PAINT = createSurface(PLINTH.color, { decalLayer: 1 });
const SIGN_LIGHT = createSurface(0xffffff, { decalLayer: 3, lamp: LAMPS.always });

const addPanel = (builder, x, widthM, minZ, maxZ, decal) =>
	addFacadeRectangle(builder, x - widthM / 2, x + widthM / 2, minZ, maxZ, decal.offsetM, decal);

/** Adds a painted wall as long as the hall, and what the views from above show of it. */
export const addHallWall = ({ structures }, heightM) => {
	const addBand = (color, levels) =>
		addLitExtrusion(
			structures,
			color,
			levels.map((level) => [0, ...level]),
		);
	[PLINTH, DADO, STRIPE].forEach(({ topZ, color }, index, bands) =>
		addBand(color, [
			[bands[index - 1]?.topZ ?? 0, 0.84, 1],
			[topZ, 0.92, 1.16],
		]),
	);
	addBand(WALL_COLOR, [
		[STRIPE.topZ, 0.84, 1.02],
		[heightM - 0.6, 0.8, 1.06],
		[heightM, 0.62, 0.82],
	]);
	const addTop = (minY, maxY, surface) => {
		const outline = getRectangleOutline(HALL_RANGE.minX, minY, HALL_RANGE.maxX, maxY);
		structures.addPolygon(getRing(outline, heightM), surface);
	};
	addTop(0, THICKNESS_M, WALL_TOP);
	addTop(THICKNESS_M, SURROUND_M, SURROUND);
};

export const addBayNumber = ({ structures }, x, bayNumber) =>
	addLettering(structures, `${bayNumber}`, [x, 0, 1.42], 0.28, NUMBER_PAINT);

const addStairDoor = (builder, x) => {
	addPanel(builder, x, 1.16, 0, 2.08, DOOR_FRAME);
	addPanel(builder, x, 1, 0, 2, DOOR_LEAF);
	addPanel(builder, x - 0.2, 0.2, 1.1, 1.8, DOOR_GLASS);
	addPanel(builder, x, 0.84, 0.92, 0.97, STEEL);
	addPanel(builder, x, 0.92, 0.04, 0.24, STEEL);
	addPanel(builder, x + 1, 0.5, 1.82, 2.08, EXIT_SIGN);
	addLettering(builder, "←", [x + 1, 0, 1.95], 0.24, SIGN_LIGHT);
};

const addLevelSign = (builder, x, arrow) =>
	addLettering(builder, `P2${arrow}`, [x, 0, 1.74], 0.7, ACCENT_PAINT);

const addFireCabinet = (builder, x) => {
	addPanel(builder, x, 0.62, 0.8, 1.6, CABINET);
	addPanel(builder, x, 0.4, 1.3, 1.48, STEEL);
	addPanel(builder, x + 0.23, 0.03, 1.02, 1.18, STEEL);
};

const addVent = (builder, x) => {
	addPanel(builder, x, 1.3, 1.5, 2.1, PILASTER);
	for (let z = 1.56; z < 2.02; z += 0.1) addPanel(builder, x, 1.18, z, z + 0.06, GRILLE);
};

const FITTINGS = [addLevelSign, addStairDoor, addVent];

/** Adds the pilasters, doors and signs of the wall across the aisle. `arrow` points to the exit. */
export const addWallFittings = ({ structures }, heightM, arrow) => {
	for (const x of getSpanPositions(SPAN_M / 2)) addPanel(structures, x, 0.4, 0, heightM, PILASTER);
	getSpanPositions().forEach((x, index) => {
		const addFitting = FITTINGS[(index + 1) % FITTINGS.length];
		addFitting(structures, x, arrow);
		if (addFitting === addStairDoor) addFireCabinet(structures, x - 1.5);
	});
};

/** Adds the ramp to the street, with its barrier, to a wall that ends the aisle. */
export const addRampPortal = ({ structures }, widthM, heightM) => {
	addPanel(structures, 0, widthM + 0.4, 0, heightM, DOOR_FRAME);
	addPanel(structures, 0, widthM, 0, heightM - 0.3, DAYLIGHT);
	addPanel(structures, 0, widthM, 0, 0.6 * heightM, RAMP);
	const stripeCount = 9;
	for (let index = 0; index < stripeCount; index++) {
		const x = widthM * ((index + 0.5) / stripeCount - 0.5);
		addPanel(structures, x, widthM / stripeCount, 0.9, 1.04, BARRIER_STRIPES[index % 2]);
	}
};
