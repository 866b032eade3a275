import { createRange } from "../../../simulation/geometry/scalars";
import { isGarageScenario } from "../../../simulation/scenario";
import { createSurface, getBoxOutline, getRing, scaleColor } from "../../geometry";
import { DADO, PLINTH, STRIPE, WALL_COLOR } from "../garage/walls";
import { addContactShadow, addPrismShadow } from "../groundLight";

export const HAZARD_STRIPES = [createSurface(0x2b2c30), createSurface(0xf2cf3d)];

/** Blocks of slightly different shades, two columns wide, show the car's movement along the wall. */
const COLUMN_COUNT = 12;
const BLOCK_SHADES = [1, 0.95, 0.91];
const ARC_POINT_COUNT = 3;
const HAZARD_STRIPE_ZS = createRange(0, 1.4, 0.2);
const GARAGE_BANDS = [PLINTH, DADO, STRIPE, { topZ: Infinity, color: WALL_COLOR }];
const COPING_COLOR = 0xe6e0d4;
const COPING_HEIGHT_M = 0.12;

const getOutdoorBands = (heightM) => [
	{ topZ: 0.3, color: 0x8d8880 },
	...[0.66, 1.02, 1.38, 1.74, 2.1, Infinity].map((topZ, index) => ({
		topZ: Math.min(topZ, heightM - COPING_HEIGHT_M),
		color: 0xd9b894,
		columnShift: 3 * index,
	})),
	{ topZ: Infinity, color: COPING_COLOR },
];

/** Adds a wall on the collision outline of `obstacle`, with hazard stripes on both ends. */
export const addWallObstacle = (scenery, obstacle) => {
	const { structures } = scenery;
	const { x, y, headingRad, heightM } = obstacle;
	const bands = isGarageScenario(scenery.scenario) ? GARAGE_BANDS : getOutdoorBands(heightM);
	const addFaces = (points, zs, getSurface) =>
		structures.addLoft(
			zs.map((z) => getRing(points, Math.min(z, heightM))),
			getSurface,
			{ isSmooth: false },
		);

	const localOutline = getBoxOutline({ ...obstacle, x: 0, y: 0, headingRad: 0 }, ARC_POINT_COUNT);
	const endPoints = localOutline.slice(ARC_POINT_COUNT, 3 * ARC_POINT_COUNT);
	const [endX, sideY] = endPoints[0];
	const sidePoints = createRange(0, COLUMN_COUNT, 1).map((index) => [
		endX * ((2 * index) / COLUMN_COUNT - 1),
		sideY,
	]);
	const topSurface = createSurface(bands.at(-1).color);
	for (const turnRad of [0, Math.PI]) {
		structures.withTransform({ x, y, headingRad: headingRad + turnRad }, () => {
			addFaces(sidePoints, [0, ...bands.map(({ topZ }) => topZ)], (row, column) => {
				const { color, columnShift = 0 } = bands[row];
				const blockIndex = Math.floor((column + columnShift) / 2);
				return createSurface(scaleColor(color, BLOCK_SHADES[blockIndex % BLOCK_SHADES.length]));
			});
			addFaces(endPoints, [...HAZARD_STRIPE_ZS, heightM], (row) =>
				row < HAZARD_STRIPE_ZS.length - 1 ? HAZARD_STRIPES[row % 2] : topSurface,
			);
		});
	}
	structures.addPolygon(getRing(getBoxOutline(obstacle, ARC_POINT_COUNT), heightM), topSurface);
	addContactShadow(scenery, { ...obstacle, widthM: obstacle.widthM + 0.2 });
	addPrismShadow(scenery, getBoxOutline(obstacle, 2), heightM);
};
