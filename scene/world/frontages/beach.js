import { createSurface, LAMPS } from "../../geometry";
import { addGlow } from "../glows";
import { addGroundPatch, addGroundRectangle, createSoil } from "../ground";
import { addDoor, addWalls, TRIM_COLOR } from "../props/buildingParts";
import { addBench, addFence, addParasol } from "../props/furniture";
import { addGabledRoof } from "../props/roofs";
import { createCycle, DETAIL_RANGE, getPlots, getRowPositions } from "../scenery";
import { addPalmRow, PROMENADE_PAVING, SAND, VILLA_FRONTAGE } from "./villas";

const RAILING_Y = 3.5;
const SHORE_Y = 10;
const BEACH_COLORS = [0xe8574a, 0x2f8fd0, 0xf2bd3c, 0x35a898];
const WHITE = createSurface(TRIM_COLOR);
const RED = createSurface(0xd6453c);
const ROCK = createSurface(0x8f8a82);
const BEACON = createSurface(0xf5e6bc, { lamp: LAMPS.night });
const SHALLOW_WATER = createSurface(0x56cfc8);
const OPEN_WATER = createSurface(0x1b9ac8);
const DEEP_WATER = createSurface(0x0a72bb);

const addBeachHut = (scenery, x, color) => {
	const block = { minX: x - 0.95, maxX: x + 0.95, minY: 5, maxY: 7, heightM: 2.35 };
	addWalls(scenery, block, color);
	addGabledRoof(scenery, block, {
		riseM: 0.7,
		roofColor: TRIM_COLOR,
		wallColor: color,
		isGableInFront: true,
		eaveM: 0.18,
	});
	addDoor(scenery, x, block.minY, TRIM_COLOR, 0.6);
};

const addSailboat = ({ structures, random }, x, y, color) =>
	structures.withTransform(
		{ x, y, headingRad: -Math.atan2(x, y) + random.getNumber(-0.5, 0.5) },
		() => {
			const getHullRing = (scale, z) => [
				[-2 * scale, -0.7 * scale, z],
				[0.6 * scale, -0.8 * scale, z],
				[2.6 * scale, 0, z],
				[0.6 * scale, 0.8 * scale, z],
				[-2 * scale, 0.7 * scale, z],
			];
			const addSail = (clewX, headZ, surface) =>
				structures.addTwoSidedPolygon(
					[
						[clewX, 0, 0.9],
						[0.05 * clewX, 0, 0.9],
						[0, 0, headZ],
					],
					surface,
				);
			structures.addLoft([getHullRing(0.75, 0), getHullRing(1, 0.6)], WHITE, { isClosed: true });
			addSail(-2.1, 5.8, WHITE);
			addSail(2.3, 4.8, createSurface(color));
		},
	);

const addLighthouse = (scenery, x, y) => {
	const { structures } = scenery;
	const addSection = (startZ, endZ, radiusM, endRadiusM, surface, capSurface = null) =>
		structures.addCylinder([x, y, startZ], [x, y, endZ], radiusM, surface, {
			endRadiusM,
			capSurface,
		});
	structures.addEllipsoid([x, y, 0], [4.5, 5.5, 1.6], ROCK, {
		sideCount: 7,
		bandCount: 4,
		isSmooth: false,
	});
	for (let band = 0; band < 5; band++) {
		addSection(
			1 + 1.8 * band,
			2.8 + 1.8 * band,
			1.6 - 0.12 * band,
			1.48 - 0.12 * band,
			band % 2 ? RED : WHITE,
		);
	}
	addSection(10, 10.35, 1.5, 1.5, RED, RED);
	addSection(10.35, 11.6, 0.8, 0.8, BEACON);
	addSection(11.6, 12.7, 1.2, 0, RED, RED);
	addGlow(scenery, [x, y, 11], { color: 0xfff0c0, radiusM: 5, hasHalo: true });
};

const addWaves = (scenery) => {
	const { random } = scenery;
	for (let index = 0; index < 46; index++) {
		const x = random.getNumber(-70, 70);
		const y = SHORE_Y + 1 + 24 * random.getFraction() ** 2;
		const halfLengthM = random.getNumber(1.5, 4);
		// Farther crests are wider, so that they stay about a pixel high from the seat.
		const halfWidthM = 0.0012 * y * y;
		addGroundPatch(
			scenery,
			[
				[x - halfLengthM, y],
				[x, y - halfWidthM],
				[x + halfLengthM, y],
				[x, y + halfWidthM],
			],
			WHITE,
		);
	}
};

/** The sea side of the seaside: a promenade with a railing, then sand and water. */
export const BEACH_FRONTAGE = {
	lampColor: VILLA_FRONTAGE.lampColor,
	isOpen: true,
	strips: [
		{ endY: RAILING_Y + 0.2, surface: PROMENADE_PAVING },
		{ endY: SHORE_Y - 1.6, surface: SAND },
		{ endY: SHORE_Y - 0.6, surface: SAND, endSurface: createSoil(0xc9b488) },
		{ endY: SHORE_Y + 0.6, surface: WHITE, endSurface: SHALLOW_WATER },
		{ endY: 19, surface: SHALLOW_WATER, endSurface: OPEN_WATER },
		{ endY: 60, surface: OPEN_WATER, endSurface: DEEP_WATER },
	],
	addBuildings: (scenery, { aheadSign }) => {
		const { random } = scenery;
		const getColor = createCycle(random, BEACH_COLORS);
		addWaves(scenery);
		addLighthouse(scenery, 62 * aheadSign, 20);
		for (const x of [-22, -24.6, -27.2, -29.8]) addBeachHut(scenery, x * aheadSign, getColor());
		for (const offsetM of [-15, -7, 4, 13, 24, 37]) {
			const x = offsetM * aheadSign;
			const y = random.getNumber(5.6, 7.2);
			addParasol(scenery, x, y, getColor());
			addGroundRectangle(
				scenery,
				x + 0.6,
				y - 0.7,
				x + 1.4,
				y + 1,
				createSurface(random.getItem(BEACH_COLORS)),
			);
		}
		for (const x of [-58, -24, 6, 34, 66])
			addSailboat(scenery, x * aheadSign, random.getNumber(40, 56), getColor());
	},
	addFurniture: (scenery, range, lampPhaseM) => {
		addPalmRow(scenery, range, lampPhaseM);
		for (const plot of getPlots(range, 8)) {
			addFence(scenery, plot, RAILING_Y, { heightM: 0.85, postSpacingM: 2, railZs: [0.42, 0.8] });
		}
		for (const x of getRowPositions(DETAIL_RANGE, 16, lampPhaseM + 8)) addBench(scenery, x, 2.6);
	},
};
