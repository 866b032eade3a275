import { createSurface } from "../../geometry";
import { addGroundRectangle, createPaving, GRASS } from "../ground";
import {
	addDoor,
	addShopFront,
	addWalls,
	addWindow,
	createDecal,
	withSideWalls,
} from "../props/buildingParts";
import { addFence, addLitterBin, addMailbox } from "../props/furniture";
import { addConifer, addHedge, addShrub, addTree, FOLIAGE } from "../props/plants";
import { addGabledRoof } from "../props/roofs";
import { createCycle, getPlots } from "../scenery";

const GARDEN_Y = 2.3;
const PLOT_WIDTH_M = 14;
const HOUSE_WIDTH_M = 7.8;
const DRIVEWAY = createPaving(0xbfa78c);
const CHIMNEY = createSurface(0xa8604a);
const TREE_SHADES = [FOLIAGE.green, FOLIAGE.blossom, FOLIAGE.lime, FOLIAGE.green, FOLIAGE.copper];

const HOUSE_STYLES = [
	{
		wallColor: 0xf4dfae,
		roofColor: 0xb9553c,
		accentColor: 0x3f7560,
		floorCount: 2,
		isGableInFront: true,
	},
	{
		wallColor: 0xa9c6d8,
		roofColor: 0x55606f,
		accentColor: 0x2f4a6e,
		floorCount: 1,
		isGableInFront: false,
	},
	{
		wallColor: 0xc9745a,
		roofColor: 0x5c5150,
		accentColor: 0x33474f,
		floorCount: 1,
		isGableInFront: true,
	},
	{
		wallColor: 0xf3ede0,
		roofColor: 0xc46a42,
		accentColor: 0xb5443a,
		floorCount: 2,
		isGableInFront: false,
	},
	{
		wallColor: 0xb5caa4,
		roofColor: 0x7a5546,
		accentColor: 0x8a4a36,
		floorCount: 2,
		isGableInFront: true,
	},
	{
		wallColor: 0xf0c3a6,
		roofColor: 0x96493c,
		accentColor: 0x46708f,
		floorCount: 1,
		isGableInFront: true,
	},
];

const addHouse = (scenery, minX, y, style, isNear) => {
	const { wallColor, accentColor, floorCount, isGableInFront } = style;
	const block = {
		minX,
		maxX: minX + HOUSE_WIDTH_M,
		minY: y,
		maxY: y + 7.5,
		heightM: 0.5 + 2.6 * floorCount,
	};
	const centerX = minX + HOUSE_WIDTH_M / 2;
	const riseM = floorCount === 1 ? 3.3 : 2.6;
	addWalls(scenery, block, wallColor);
	addGabledRoof(scenery, block, { ...style, riseM });
	scenery.details.addBox(
		[centerX + 1.2, y + 2.6, block.heightM],
		[centerX + 1.9, y + 3.3, block.heightM + riseM + 0.7],
		CHIMNEY,
		{ hasBottom: false },
	);
	addDoor(scenery, centerX, y, accentColor);

	const sideWindow = { widthM: 1.15, heightM: 1.3, isNear };
	const frontWindow = { ...sideWindow, shutterDecal: createDecal(1, accentColor) };
	const sillZs = [0.95, 3.55].slice(0, floorCount);
	for (const z of sillZs) {
		for (const offsetM of [-2.4, 2.4]) addWindow(scenery, centerX + offsetM, y, z, frontWindow);
	}
	if (isGableInFront || floorCount === 2)
		addWindow(scenery, centerX, y, 3.75, { widthM: 0.85, heightM: 1.1, isNear });
	withSideWalls(scenery, block, (halfWidthM) => {
		for (const z of sillZs) {
			for (const ratio of [-0.5, 0.5]) addWindow(scenery, ratio * halfWidthM, 0, z, sideWindow);
		}
	});
	if (!isNear) return;
	const porch = {
		minX: centerX - 0.85,
		maxX: centerX + 0.85,
		minY: y - 0.8,
		maxY: y,
		heightM: 2.5,
	};
	addGabledRoof(scenery, porch, { ...style, riseM: 0.6, isGableInFront: true, eaveM: 0.2 });
};

const addGarage = (scenery, minX, y, style) => {
	const block = { minX, maxX: minX + 3.5, minY: y, maxY: y + 5, heightM: 2.6 };
	addWalls(scenery, block, style.wallColor);
	addGabledRoof(scenery, block, { ...style, riseM: 1, isGableInFront: true, eaveM: 0.25 });
	addDoor(scenery, minX + 1.75, y, style.accentColor, 2.6);
};

const addProperty = (scenery, { minX, maxX, isNear }, style, treeShades) => {
	const { random } = scenery;
	const houseX = minX + 1.4;
	const houseY = random.getNumber(7, 8.4);
	const doorX = houseX + HOUSE_WIDTH_M / 2;
	const drivewayX = houseX + HOUSE_WIDTH_M + 0.3;
	addHouse(scenery, houseX, houseY, style, isNear);
	addTree(scenery, minX + 0.6, 4.6, {
		radiusM: random.getNumber(1.6, 2.1),
		shades: treeShades,
		isNear,
	});
	addConifer(scenery, maxX, random.getNumber(16, 20), random.getNumber(8, 11));
	for (const span of [
		{ minX: minX - 1, maxX: doorX - 0.7, isNear },
		{ minX: doorX + 0.7, maxX: drivewayX - 0.2, isNear },
	]) {
		if (isNear && !style.isGableInFront) {
			addFence(scenery, span, GARDEN_Y + 0.2, {
				heightM: 0.9,
				postSpacingM: 0.28,
				railZs: [0.3, 0.7],
			});
		} else {
			addHedge(scenery, span.minX, span.maxX, GARDEN_Y + 0.2, style.floorCount === 1 ? 0.7 : 0.9);
		}
	}
	if (!isNear) return;
	addGarage(scenery, houseX + HOUSE_WIDTH_M, houseY + 3.5, style);
	addGroundRectangle(scenery, drivewayX, GARDEN_Y, drivewayX + 2.9, houseY + 3.5, DRIVEWAY);
	addGroundRectangle(scenery, doorX - 0.55, GARDEN_Y, doorX + 0.55, houseY, DRIVEWAY);
	addMailbox(scenery, doorX + 0.9, GARDEN_Y - 0.15, style.accentColor);
	addLitterBin(scenery, drivewayX + 0.4, houseY);
	addShrub(scenery, doorX - 2.2, houseY - 0.7, 0.65, FOLIAGE.lime);
	addShrub(
		scenery,
		doorX + 2.4,
		houseY - 0.7,
		0.6,
		random.getItem([FOLIAGE.magenta, FOLIAGE.blossom]),
	);
};

const addProperties = (scenery, range) => {
	const getStyle = createCycle(scenery.random, HOUSE_STYLES);
	const getTreeShades = createCycle(scenery.random, TREE_SHADES);
	for (const plot of getPlots(range, PLOT_WIDTH_M))
		addProperty(scenery, plot, getStyle(), getTreeShades());
};

/** Residential: gabled houses with front gardens, hedges and driveways. */
export const HOUSE_FRONTAGE = {
	lampColor: 0x2f4a40,
	strips: [
		{ endY: GARDEN_Y, surface: createPaving(0xaa9f8e) },
		{ endY: 16, surface: GRASS },
		{ endY: 50, surface: GRASS },
	],
	addBuildings: addProperties,
	addTree: (scenery, x, y, isNear) =>
		addTree(scenery, x, y, { radiusM: 1.5, shades: scenery.random.getItem(TREE_SHADES), isNear }),
};

/** The neighborhood market that a residential parking lot belongs to, between houses. */
export const MARKET_FRONTAGE = {
	...HOUSE_FRONTAGE,
	addBuildings: (scenery, range) => {
		const block = { minX: -11, maxX: 11, minY: GARDEN_Y, maxY: 14, heightM: 4.6 };
		const colors = { wallColor: 0xf1e4c8, roofColor: 0xb9553c };
		addWalls(scenery, { ...block, hasShop: true }, colors.wallColor);
		addGabledRoof(scenery, block, { ...colors, riseM: 3.4 });
		addShopFront(scenery, { ...block, centerX: 0, isNear: true }, GARDEN_Y, {
			name: "MARKET",
			color: 0x2f6b4c,
			awningColor: 0x3c9463,
		});
		addProperties(scenery, { minX: range.minX - 8, maxX: block.minX - 1, isDistant: true });
		addProperties(scenery, { minX: block.maxX + 2, maxX: range.maxX + 9, isDistant: true });
	},
};
