import { createParkedVehicle } from "../../simulation/layout/elements";
import { createSurface, getBoxOutline } from "../geometry";
import { CAR_PAINT_COLORS } from "../vehicles";
import { addGroundStrips, addMarking, ASPHALT, CURB_WIDTH_M, GRASS } from "./ground";
import { addParkedCar } from "./obstacles";
import { addShrub, FOLIAGE } from "./props/plants";
import { createCycle, DETAIL_RANGE, getRowPositions } from "./scenery";

const FOOTPATH_END_Y = 2.1;
const PLANTER_END_Y = 3.5;
const BAY_WIDTH_M = 2.6;
const BAY_DEPTH_M = 5;
const BODY_STYLES = ["hatchback", "sedan", "suv"];
const OCCUPIED_BAYS = [-5, -3, -1, 0, 2, 4, 5, 8];
const ISLAND_WIDTH_M = 3;
const ISLAND_CURB = createSurface(0xd2d0cc);
const ISLAND_GRASS = createSurface(0x74a648, { decalLayer: 1 });

/** The depth of the footpath, the planter, the row of bays and their aisle behind a lot's curb. */
export const OUTER_ROW_DEPTH_M = 14;

export const addDecorativeCar = (scenery, placement, paintColor) => {
	const box = createParkedVehicle("decoration", scenery.random.getItem(BODY_STYLES), placement);
	addParkedCar(scenery, scenery.structures, box, { paintColor, detail: "far" });
};

/** Continues a parking lot behind the curb of the current frame. */
export const addOuterRow = (scenery, frontage) => {
	const { random } = scenery;
	addGroundStrips(scenery, CURB_WIDTH_M, [
		{ endY: FOOTPATH_END_Y, surface: frontage.strips[0].surface },
		{ endY: PLANTER_END_Y, surface: GRASS },
		{ endY: OUTER_ROW_DEPTH_M + 0.1, surface: ASPHALT },
	]);
	for (const x of getRowPositions(DETAIL_RANGE, BAY_WIDTH_M, BAY_WIDTH_M / 2)) {
		addMarking(scenery, {
			x1: x,
			y1: PLANTER_END_Y,
			x2: x,
			y2: PLANTER_END_Y + BAY_DEPTH_M,
			widthM: 0.1,
		});
	}
	const getPaintColor = createCycle(random, CAR_PAINT_COLORS);
	for (const bayIndex of OCCUPIED_BAYS) {
		const placement = {
			x: bayIndex * BAY_WIDTH_M,
			y: PLANTER_END_Y + BAY_DEPTH_M / 2 + random.getNumber(0, 0.3),
			headingRad: random.getItem([-1, -1, 1]) * (Math.PI / 2),
		};
		addDecorativeCar(scenery, placement, getPaintColor());
	}
	const planterY = (FOOTPATH_END_Y + PLANTER_END_Y) / 2;
	for (const x of getRowPositions(DETAIL_RANGE, 16, 4)) {
		frontage.addTree(scenery, x, planterY, true);
		for (const offsetM of [-1.8, 2, 8]) {
			addShrub(
				scenery,
				x + offsetM,
				planterY,
				0.55,
				random.getItem([FOLIAGE.green, FOLIAGE.magenta]),
			);
		}
	}
};

/** Ends the learner's row of bays with a planted island and more cars beyond each bound. */
export const addRowEnds = (scenery, { bounds, curbs, spot }, frontage) => {
	const y = curbs[0].y / 2;
	const getPaintColor = createCycle(scenery.random, CAR_PAINT_COLORS);
	for (const [boundX, direction] of [
		[bounds.minX, -1],
		[bounds.maxX, 1],
	]) {
		const islandX = boundX + direction * (ISLAND_WIDTH_M / 2 + 0.5);
		const getOutline = (insetM) =>
			getBoxOutline(
				{
					x: islandX,
					y,
					headingRad: 0,
					lengthM: ISLAND_WIDTH_M - 2 * insetM,
					widthM: Math.abs(curbs[0].y) - 2 * insetM,
					cornerRadiusM: 1 - insetM,
				},
				3,
			);
		scenery.structures.addPrism(getOutline(0), 0, 0.12, ISLAND_CURB);
		scenery.structures.addPrism(getOutline(CURB_WIDTH_M), 0.12, 0.16, ISLAND_GRASS);
		frontage.addTree(scenery, islandX + direction, y, true);
		for (const offsetM of [4.4, 7.6]) {
			const placement = { x: islandX + direction * offsetM, y, headingRad: spot.headingRad };
			addDecorativeCar(scenery, placement, getPaintColor());
		}
	}
};
