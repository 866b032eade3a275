import { clamp } from "../../simulation/geometry/scalars";
import { createSurface, getEllipseOutline, getRectangleOutline, getRing } from "../geometry";
import { GROUND_PATTERNS } from "../materials";
import { DETAIL_RANGE, getRowPositions } from "./scenery";

/** Includes the dark joint that separates the curb stones from the paving in a small mirror. */
export const CURB_WIDTH_M = 0.21;
const CURB_STONE_WIDTH_M = 0.18;
/** The distance in front of a curb over which a pedestrian steps up onto it. */
const CURB_STEP_M = 0.3;

/** Haze is computed per vertex, so strips are divided; shared divisions leave no T-junctions. */
const STRIP_DIVISIONS_X = [-110, -64, -40, -24, -12, -4, 4, 12, 24, 40, 64, 110];

const createAsphalt = (color) =>
	createSurface(color, { pattern: GROUND_PATTERNS.asphalt, gloss: 1 });
export const createPaving = (color) =>
	createSurface(color, { pattern: GROUND_PATTERNS.paving, gloss: 0.7 });
export const createSoil = (color) =>
	createSurface(color, { pattern: GROUND_PATTERNS.soil, gloss: 0.2 });
const createCurbStone = (color) => createSurface(color, { pattern: GROUND_PATTERNS.curb });

export const ASPHALT = createAsphalt(0x5b5e68);
export const GRASS = createSoil(0x74a648);
const WORN_ASPHALT = createAsphalt(0x666972);
const GUTTER_ASPHALT = createAsphalt(0x45474d);
export const ROAD_PAINT = createSurface(0xeeece4, { pattern: GROUND_PATTERNS.asphalt });
const IRON_FRAME = createAsphalt(0x3a3a3e);
const IRON_COVER = createAsphalt(0x57524f);
const CURB_JOINT = createSurface(0x77716a);
const CURB_FACE = createCurbStone(0xa9a8a6);
const CURB_TOP = createCurbStone(0xd0d0d0);
const CURB_STRIPE = createSurface(0x33353b);

/** Returns the height of the ground at `y`. */
export const getGroundZ = (curbs, y) => {
	let z = 0;
	for (let index = 0; index < curbs.length; index++) {
		const curb = curbs[index];
		if (curb.obstacleType === "wall") continue;
		z += curb.heightM * clamp(1 + (curb.roadSign * (curb.y - y)) / CURB_STEP_M, 0, 1);
	}
	return z;
};

export const addGroundPatch = (scenery, outline, surface) =>
	scenery.ground.addPolygon(getRing(outline, 0), surface);

export const addGroundRectangle = (scenery, minX, minY, maxX, maxY, surface) =>
	addGroundPatch(scenery, getRectangleOutline(minX, minY, maxX, maxY), surface);

/** Extrudes the line from `start` to `end` (each { y, z, surface }) along the whole street. */
const addExtrusion = ({ ground }, start, end) => {
	const addVertex = (x, { y, z, surface }) =>
		ground.addVertex(x, y, z, 0, start.z - end.z, end.y - start.y, surface);
	STRIP_DIVISIONS_X.forEach((x, index) => {
		const startIndex = addVertex(x, start);
		const endIndex = addVertex(x, end);
		if (index === 0) return;
		ground.addFace(startIndex - 2, startIndex, endIndex);
		ground.addFace(startIndex - 2, endIndex, endIndex - 2);
	});
};

/** Adds adjoining `strips` ({ endY, surface, endSurface? }) along the whole street. */
export const addGroundStrips = (scenery, startY, strips) =>
	strips.forEach(({ endY, surface, endSurface = surface }, index) =>
		addExtrusion(
			scenery,
			{ y: index === 0 ? startY : strips[index - 1].endY, z: 0, surface },
			{ y: endY, z: 0, surface: endSurface },
		),
	);

/** Adds a curb whose face is at y = 0 and whose top is at z = 0. */
export const addCurb = (scenery, heightM) => {
	addExtrusion(
		scenery,
		{ y: 0, z: -heightM, surface: CURB_FACE },
		{ y: 0, z: 0, surface: CURB_FACE },
	);
	addGroundStrips(scenery, 0, [
		{ endY: CURB_STONE_WIDTH_M, surface: CURB_TOP },
		{ endY: CURB_WIDTH_M, surface: CURB_JOINT },
	]);
};

/** Paints diagonal hazard stripes on the face of a high curb. */
export const addCurbStripes = ({ ground }, heightM) => {
	for (const x of getRowPositions(DETAIL_RANGE, 1)) {
		ground.addPolygon(
			[
				[x, 0, -0.85 * heightM],
				[x + 0.4, 0, -0.85 * heightM],
				[x + 0.65, 0, 0],
				[x + 0.25, 0, 0],
			],
			CURB_STRIPE,
		);
	}
};

export const addMarking = (scenery, { x1, y1, x2, y2, widthM }) => {
	const scale = widthM / 2 / Math.hypot(x2 - x1, y2 - y1);
	const leftX = (y1 - y2) * scale;
	const leftY = (x2 - x1) * scale;
	const outline = [
		[x1 - leftX, y1 - leftY],
		[x2 - leftX, y2 - leftY],
		[x2 + leftX, y2 + leftY],
		[x1 + leftX, y1 + leftY],
	];
	addGroundPatch(scenery, outline, ROAD_PAINT);
};

/** Adds the asphalt between two curbs at `minY` and `maxY`. */
export const addRoadway = (scenery, minY, maxY) =>
	addGroundStrips(scenery, minY - 0.05, [
		{ endY: minY + 0.4, surface: GUTTER_ASPHALT, endSurface: ASPHALT },
		{ endY: (minY + maxY) / 2, surface: ASPHALT, endSurface: WORN_ASPHALT },
		{ endY: maxY - 0.4, surface: WORN_ASPHALT, endSurface: ASPHALT },
		{ endY: maxY + 0.05, surface: ASPHALT, endSurface: GUTTER_ASPHALT },
	]);

/** Adds manhole covers, which show the car's movement on otherwise even asphalt. */
export const addManholes = (scenery, { bounds, lane, roadSign }) => {
	const laneY = (lane.minY + lane.maxY) / 2;
	for (const x of getRowPositions(bounds, 21, 14)) {
		const y = laneY + 0.7 * roadSign;
		addGroundPatch(scenery, getEllipseOutline(x, y, 0.38, 0.38, 12), IRON_FRAME);
		addGroundPatch(scenery, getEllipseOutline(x, y, 0.31, 0.31, 12), IRON_COVER);
	}
};

/** Adds the center line over `range`, and a crosswalk beyond each end of the drivable area. */
export const addStreetMarkings = (scenery, { bounds, lane, roadSign, roadWidthM }, range) => {
	const centerY = roadSign > 0 ? lane.maxY : lane.minY;
	const crosswalkXs = [bounds.minX - 3, bounds.maxX + 3];
	for (const x of getRowPositions(range, 6)) {
		if (crosswalkXs.some((crosswalkX) => Math.abs(x - crosswalkX) < 4)) continue;
		addMarking(scenery, { x1: x - 1.4, y1: centerY, x2: x + 1.4, y2: centerY, widthM: 0.12 });
	}
	for (const x of crosswalkXs) {
		for (let offsetM = 0.75; offsetM < roadWidthM - 0.5; offsetM += 1) {
			const y = roadSign * offsetM;
			addMarking(scenery, { x1: x - 1.7, y1: y, x2: x + 1.7, y2: y, widthM: 0.5 });
		}
	}
};
