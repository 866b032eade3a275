import { createSurface } from "../../geometry";
import { createPaving, createSoil } from "../ground";
import {
	addDoor,
	addShopFront,
	addWalls,
	addWindow,
	createDecal,
	TRIM_COLOR,
	withSideWalls,
} from "../props/buildingParts";
import { addPalm, addShrub, FOLIAGE } from "../props/plants";
import { addHippedRoof } from "../props/roofs";
import { createCycle, getPlots, getRowPositions, isInDetailRange } from "../scenery";

const FACADE_Y = 5.4;
const PALM_Y = 2.5;
const FLOOR_HEIGHT_M = 2.9;
const WHITEWASH = createSurface(TRIM_COLOR);
export const PROMENADE_PAVING = createPaving(0xc39b7c);
export const SAND = createSoil(0xe6d2a2);

const VILLA_STYLES = [
	{ wallColor: 0xfaf6ec, accentColor: 0x2f78c0, upperFloorCount: 1 },
	{
		wallColor: 0xf6c1ae,
		accentColor: 0x3d9a96,
		upperFloorCount: 1,
		shop: { name: "GELATO", color: 0x2f9490, awningColor: 0xee7f96 },
	},
	{ wallColor: 0xf8e2a0, accentColor: 0x3f7fb5, upperFloorCount: 2 },
	{
		wallColor: 0xfaf6ec,
		accentColor: 0x2f78c0,
		upperFloorCount: 2,
		shop: { name: "HOTEL", color: 0x235a96, awningColor: 0x2f78c0 },
	},
	{ wallColor: 0xb4dfd8, accentColor: 0xdb6f52, upperFloorCount: 1 },
	{
		wallColor: 0xb9d7ee,
		accentColor: 0x2b5c8c,
		upperFloorCount: 1,
		shop: { name: "SURF", color: 0x24688f, awningColor: 0xe8654e },
	},
];

const addVilla = (scenery, plot, { wallColor, accentColor, upperFloorCount, shop }) => {
	const { centerX, isNear } = plot;
	const y = FACADE_Y + (shop ? 0 : 1.4);
	const groundFloorM = shop ? 4.3 : 3.1;
	const heightM = groundFloorM + upperFloorCount * FLOOR_HEIGHT_M;
	const block = { minX: plot.minX + 1.3, maxX: plot.maxX - 1.3, minY: y, maxY: y + 8, heightM };
	const sideWindow = { widthM: 1, heightM: 1.5, isNear };
	const frontWindow = { ...sideWindow, shutterDecal: createDecal(1, accentColor) };
	const floorZs = [groundFloorM, groundFloorM + FLOOR_HEIGHT_M].slice(0, upperFloorCount);
	addWalls(scenery, { ...block, hasShop: Boolean(shop) }, wallColor);
	addHippedRoof(scenery, block, 2.2, 0xd0724a);
	for (const z of floorZs) {
		for (const offsetM of [-2.9, 0, 2.9])
			addWindow(scenery, centerX + offsetM, y, z + 0.7, frontWindow);
		scenery.details.addBox([centerX - 1.4, y - 0.8, z], [centerX + 1.4, y, z + 0.85], WHITEWASH);
	}
	withSideWalls(scenery, block, (halfWidthM) => {
		for (const z of [0.2, ...floorZs]) {
			for (const ratio of [-0.55, 0.55])
				addWindow(scenery, ratio * halfWidthM, 0, z + 0.7, sideWindow);
		}
	});
	scenery.structures.addBox(
		[plot.minX - 1.3, FACADE_Y + 3, 0],
		[block.minX, FACADE_Y + 3.3, 1.9],
		WHITEWASH,
		{ hasBottom: false },
	);
	if (isNear) addShrub(scenery, plot.minX, FACADE_Y + 2, 1, FOLIAGE.magenta);
	if (shop) {
		addShopFront(scenery, { ...plot, ...block }, y, shop);
		return;
	}
	addDoor(scenery, centerX, y, accentColor);
	for (const offsetM of [-2.9, 2.9]) {
		const x = centerX + offsetM;
		addWindow(scenery, x, y, 0.9, frontWindow);
		scenery.structures.addBox([x - 1.9, 4.4, 0], [x + 1.9, 4.7, 0.6], WHITEWASH, {
			hasBottom: false,
		});
		if (isNear) addShrub(scenery, x, 5.4, 0.75, FOLIAGE.lime);
	}
};

export const addPalmRow = (scenery, range, lampPhaseM) => {
	for (const phaseM of [4.5, 11.5]) {
		for (const x of getRowPositions(range, 16, lampPhaseM + phaseM)) {
			if (phaseM < 8 || isInDetailRange(1.4 * x)) addPalm(scenery, x, PALM_Y, isInDetailRange(x));
		}
	}
};

/** The land side of the seaside: pastel villas, hotels and shops behind palms. */
export const VILLA_FRONTAGE = {
	lampColor: 0x2f6f8f,
	strips: [
		{ endY: 7, surface: PROMENADE_PAVING },
		{ endY: 50, surface: SAND },
	],
	addBuildings: (scenery, range) => {
		const getStyle = createCycle(scenery.random, VILLA_STYLES);
		for (const plot of getPlots(range, 11.6)) addVilla(scenery, plot, getStyle());
	},
	addTree: addPalm,
	addFurniture: addPalmRow,
};
