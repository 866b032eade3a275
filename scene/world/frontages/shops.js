import { createSurface, mixColors } from "../../geometry";
import { addGroundRectangle, createPaving, createSoil } from "../ground";
import {
	addShopFront,
	addWalls,
	addWindow,
	SHOP_HEIGHT_M,
	TRIM_COLOR,
} from "../props/buildingParts";
import { addBench, addLitterBin, addParkingMeter, FURNITURE_Y } from "../props/furniture";
import { addTree, FOLIAGE } from "../props/plants";
import {
	addOccluder,
	createCycle,
	DETAIL_RANGE,
	getPlots,
	getRowPositions,
	isInDetailRange,
} from "../scenery";

const FACADE_Y = 4.6;
const DEPTH_M = 11;
const FLOOR_HEIGHT_M = 3;
const TREE_Y = 2;
const SIDEWALK = createPaving(0xa69c90);
const TREE_PIT = createSoil(0x5f4c3c);
const WALL_COLORS = [
	0xc9694c, 0xf0dcb8, 0x8fa9b8, 0xe5b263, 0xa8584a, 0xe9e2d6, 0x9db597, 0xdf9c80,
];
const FLOOR_COUNTS = [3, 2, 4, 3, 2, 3, 5];

/** The names read the same in every language of the app. */
const SHOPS = [
	{ name: "CAFE", color: 0x27574a, awningColor: 0x2f8566 },
	{ name: "HOTEL", color: 0x27344f },
	{ name: "PIZZA", color: 0x8c2f2a, awningColor: 0xd6493c },
	{ name: "FOTO", color: 0x2c6a86, awningColor: 0xd95b4a },
	{ name: "SUSHI", color: 0x33302f },
	{ name: "BISTRO", color: 0x672d42, awningColor: 0xa83a55 },
	{ name: "FLORA", color: 0x4f7a4a },
	{ name: "TAPAS", color: 0xa5552b, awningColor: 0xe57f35 },
	{ name: "DELI", color: 0x2b4a7a, awningColor: 0x3d78b8 },
];

const SETBACKS_M = [0, 0.25, 0.5];

const getHeightM = (floorCount) => SHOP_HEIGHT_M + floorCount * FLOOR_HEIGHT_M + 0.7;

/** Adds everything on the facade of one building, and returns its block for `addWalls`. */
const addFacade = (scenery, plot, wallColor, floorCount, shop) => {
	const { minX, maxX, isNear } = plot;
	const y = FACADE_Y + scenery.random.getItem(SETBACKS_M);
	const heightM = getHeightM(floorCount);
	const molding = createSurface(mixColors(wallColor, TRIM_COLOR, 0.65));
	scenery.structures.addBox(
		[minX, y - 0.45, heightM - 0.3],
		[maxX, y + 0.3, heightM + 0.15],
		molding,
	);
	scenery.details.addBox([minX, y - 0.2, SHOP_HEIGHT_M], [maxX, y, SHOP_HEIGHT_M + 0.22], molding);
	addShopFront(scenery, plot, y, shop);
	const columns = getPlots({ minX: minX + 0.4, maxX: maxX - 0.4 }, floorCount % 2 ? 2.7 : 2.1);
	for (let floor = 0; floor < floorCount; floor++) {
		const z = SHOP_HEIGHT_M + 0.95 + floor * FLOOR_HEIGHT_M;
		for (const { centerX } of columns) {
			addWindow(scenery, centerX, y, z, { widthM: 1.1, heightM: 1.7, isNear: isNear && floor < 2 });
		}
	}
	return { minX, maxX, minY: y, maxY: y + DEPTH_M, heightM, hasShop: true, wallColor };
};

const addTerrace = (scenery, range) => {
	const getWallColor = createCycle(scenery.random, WALL_COLORS);
	const getFloorCount = createCycle(scenery.random, FLOOR_COUNTS);
	const getShop = createCycle(scenery.random, SHOPS);
	const blocks = getPlots(range, 9).map((plot) =>
		addFacade(scenery, plot, getWallColor(), getFloorCount(), getShop()),
	);
	blocks.forEach((block, index) => {
		const neighbors = { leftNeighbor: blocks[index - 1], rightNeighbor: blocks[index + 1] };
		addWalls(scenery, { ...block, ...neighbors }, block.wallColor);
	});
	if (range.isDistant) return;
	// The occluders of two neighbors leave a gap between them.
	const innerY = FACADE_Y + Math.max(...SETBACKS_M);
	const heightM = getHeightM(Math.min(...FLOOR_COUNTS));
	addOccluder(scenery, { ...range, minY: innerY, maxY: FACADE_Y + DEPTH_M, heightM });
};

const addStreetTree = (scenery, x, y, isNear) =>
	addTree(scenery, x, y, { radiusM: 1.3, shades: FOLIAGE.lime, isNear });

/** Downtown: a terrace of tall facades with shops, behind a wide sidewalk with meters and trees. */
export const SHOP_FRONTAGE = {
	lampColor: 0x2f3a42,
	strips: [
		{ endY: 6, surface: SIDEWALK },
		{ endY: 50, surface: SIDEWALK },
	],
	addBuildings: addTerrace,
	addTree: addStreetTree,
	addFurniture: (scenery, range, lampPhaseM) => {
		for (const x of getRowPositions(range, 16, lampPhaseM + 8)) {
			addGroundRectangle(scenery, x - 0.55, TREE_Y - 0.55, x + 0.55, TREE_Y + 0.55, TREE_PIT);
			addStreetTree(scenery, x, TREE_Y, isInDetailRange(x));
		}
		for (const x of getRowPositions(DETAIL_RANGE, 8, lampPhaseM + 2.5)) addParkingMeter(scenery, x);
		for (const x of getRowPositions(DETAIL_RANGE, 32, lampPhaseM + 13)) {
			addBench(scenery, x, FURNITURE_Y);
			addLitterBin(scenery, x + 1.6, FURNITURE_Y + 0.2);
		}
	},
};
