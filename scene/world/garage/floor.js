import { createSurface } from "../../geometry";
import { GROUND_PATTERNS } from "../../materials";
import { addGroundPatch, addGroundRectangle, ROAD_PAINT } from "../ground";
import { getRowPositions } from "../scenery";
import { addLitExtrusion, getSpanPositions, HALL_RANGE, SPAN_M } from "./hall";

const BAY_COLOR = 0x5a616b;
const AISLE_COLOR = 0x777d83;
const WALKWAY_COLOR = 0x4f9474;
const WALKWAY_WIDTH_M = 0.9;
const JOINT = createSurface(0x54595f);
const DRAIN_FRAME = createSurface(0x9a9da0);
const DRAIN_SLOT = createSurface(0x25282c);

const addArrow = (scenery, x, y) => {
	addGroundRectangle(scenery, x - 1.2, y - 0.11, x + 0.3, y + 0.11, ROAD_PAINT);
	const head = [
		[x + 0.3, y - 0.42],
		[x + 1.4, y],
		[x + 0.3, y + 0.42],
	];
	addGroundPatch(scenery, head, ROAD_PAINT);
};

const addDrain = (scenery, x, y) => {
	addGroundRectangle(scenery, x - 0.24, y - 0.24, x + 0.24, y + 0.24, DRAIN_FRAME);
	for (const slotY of [y - 0.15, y - 0.05, y + 0.05, y + 0.15]) {
		addGroundRectangle(scenery, x - 0.19, slotY - 0.03, x + 0.19, slotY + 0.03, DRAIN_SLOT);
	}
};

/** Adds the coated floor of the bays, the aisle and the walkway along the far wall. */
export const addFloor = (scenery, { depthM, aisleM }) => {
	const walkwayY = aisleM - WALKWAY_WIDTH_M;
	const addCoating = (color, profile) =>
		addLitExtrusion(scenery.ground, color, profile, { pattern: GROUND_PATTERNS.soil });
	addCoating(BAY_COLOR, [
		[-depthM - 0.05, 0, 0.66, 0.74],
		[-depthM + 0.6, 0, 0.84, 1],
		[-depthM / 2, 0, 0.9, 1.16],
		[0, 0, 0.9, 1.02],
	]);
	addCoating(AISLE_COLOR, [
		[0, 0, 0.88, 0.98],
		[aisleM / 2, 0, 0.9, 1.16],
		[walkwayY, 0, 0.86, 1.02],
	]);
	addCoating(WALKWAY_COLOR, [
		[walkwayY, 0, 0.92, 1.08],
		[aisleM + 0.05, 0, 0.72, 0.84],
	]);
	for (const x of getSpanPositions(SPAN_M / 2)) {
		addGroundRectangle(scenery, x - 0.012, 0, x + 0.012, walkwayY, JOINT);
		const [minX, maxX] = [x - SPAN_M / 2, x + SPAN_M / 2];
		addGroundRectangle(scenery, minX, walkwayY - 0.04, maxX, walkwayY + 0.04, ROAD_PAINT);
	}
	for (const x of getRowPositions(HALL_RANGE, 2 * SPAN_M, SPAN_M)) {
		addArrow(scenery, x, walkwayY / 2);
		addDrain(scenery, x + SPAN_M / 2, walkwayY / 2);
	}
};
