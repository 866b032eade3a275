import { createSurface, getRectangleOutline, getRing, LAMPS, scaleColor } from "../../geometry";
import { addGlow } from "../glows";
import { addPrismShadow } from "../groundLight";
import { addOccluder } from "../scenery";
import { addLettering } from "./lettering";

// A facade faces -y, toward the road. Its parts stand out by DECAL_STEP_M per decal layer.

const DECAL_STEP_M = 0.015;
/** Walls start below the pavement, because the four sides of a scenery differ in height. */
const FOUNDATION_Z = -0.3;
/** The mirrors aim low, so they miss the upper floors even of distant buildings. */
const MAX_MIRRORED_SILL_Z = 5.5;
export const SHOP_HEIGHT_M = 4.1;
const SHOP_PIER_WIDTH_M = 0.35;
/** The wall continues this far behind a shop front, which stands out from it. */
const SHOP_OVERLAP_M = 0.25;
/** A side wall continues this far into its neighbor, so that no gap shows between them. */
const PARTY_OVERLAP_M = 0.1;
export const TRIM_COLOR = 0xf7f2e8;

const createGradient = (bottomColor, topColor, options) => {
	const bottom = createSurface(bottomColor, options);
	const top = createSurface(topColor, options);
	return [bottom, bottom, top, top];
};

/** Returns the appearance of a rectangle on a facade; a higher `decalLayer` covers a lower one. */
export const createDecal = (decalLayer, color, { topColor = color, lamp } = {}) => ({
	offsetM: decalLayer * DECAL_STEP_M,
	surfaces: createGradient(color, topColor, { decalLayer, lamp }),
});

const FRAME = createDecal(1, TRIM_COLOR);
const MULLION = createDecal(3, TRIM_COLOR);
const DARK_PANES = [
	createDecal(2, 0x34495e, { topColor: 0x7fa6c4 }),
	createDecal(2, 0x2e3f52, { topColor: 0x5f86a6 }),
];
const LIT_PANES = [
	createDecal(2, 0xc08a3c, { topColor: 0xc0ac70, lamp: LAMPS.always }),
	createDecal(2, 0xa86a30, { topColor: 0xc0944c, lamp: LAMPS.always }),
];
const SHOP_PANE = createDecal(2, 0x4a6074, { topColor: 0xb4d6e6 });
/** Muted, so that the amber cue stands out in front of a shop. */
const LIT_SHOP_PANE = createDecal(2, 0x544238, { topColor: 0xb8ac8c, lamp: LAMPS.always });
const SIGN_LETTERS = createSurface(0xfff3d6, { decalLayer: 3, lamp: LAMPS.night });
const POSTERS = [0xe0654f, 0x6f9fd8, 0xf1e6d2, 0x62a98c].map((color) => createDecal(3, color));

export const addFacadeRectangle = (builder, minX, maxX, minZ, maxZ, facadeY, decal) => {
	const y = facadeY - decal.offsetM;
	builder.addPolygon(
		[
			[minX, y, minZ],
			[maxX, y, minZ],
			[maxX, y, maxZ],
			[minX, y, maxZ],
		],
		decal.surfaces,
	);
};

/**
 * Adds the front and side walls of `block` ({ minX, maxX, minY, maxY, heightM }), darker toward the
 * ground. It omits what a shop front covers with `block.hasShop`, and in a terrace what the blocks
 * `block.leftNeighbor` and `block.rightNeighbor` cover.
 */
export const addWalls = (scenery, block, color, roofColor = 0x8d8a88) => {
	const { minX, minY, maxX, maxY, heightM, hasShop, leftNeighbor, rightNeighbor } = block;
	const getSurface = ([, , z]) =>
		createSurface(scaleColor(color, 1 - (0.12 * (heightM - z)) / (heightM - FOUNDATION_Z)));
	const addWall = (start, end, minZ = FOUNDATION_Z) => {
		if (minZ >= heightM) return;
		const corners = [...getRing([start, end], minZ), ...getRing([end, start], heightM)];
		scenery.structures.addPolygon(corners, corners.map(getSurface));
	};
	const outline = getRectangleOutline(minX, minY, maxX, maxY);
	const [left, right, rearRight, rearLeft] = outline;
	const leftPier = [minX + SHOP_PIER_WIDTH_M + SHOP_OVERLAP_M, minY];
	const rightPier = [maxX - SHOP_PIER_WIDTH_M - SHOP_OVERLAP_M, minY];
	addWall(left, right, hasShop ? SHOP_HEIGHT_M - SHOP_OVERLAP_M : FOUNDATION_Z);
	if (hasShop) {
		addWall(left, leftPier);
		addWall(rightPier, right);
	}
	if (rightNeighbor?.minY > minY) addWall(right, [maxX, rightNeighbor.minY + PARTY_OVERLAP_M]);
	if (leftNeighbor?.minY > minY) addWall([minX, leftNeighbor.minY + PARTY_OVERLAP_M], left);
	addWall(right, rearRight, rightNeighbor?.heightM);
	addWall(rearLeft, left, leftNeighbor?.heightM);
	scenery.structures.addPolygon(getRing(outline, block.heightM), createSurface(roofColor));
	addPrismShadow(scenery, outline, block.heightM);
	addOccluder(scenery, block);
};

/** Runs `addParts(halfWidthM)` with the facade at y = 0 on each side wall that faces the spot. */
export const withSideWalls = (scenery, block, addParts) => {
	const y = (block.minY + block.maxY) / 2;
	const addWallParts = () => addParts((block.maxY - block.minY) / 2);
	if (block.minX > -20)
		scenery.withFrame({ x: block.minX, y, headingRad: -Math.PI / 2 }, addWallParts);
	if (block.maxX < 20)
		scenery.withFrame({ x: block.maxX, y, headingRad: Math.PI / 2 }, addWallParts);
};

/** Adds a window whose sill is centered at (x, y, z). */
export const addWindow = (scenery, x, y, z, { widthM, heightM, isNear, shutterDecal }) => {
	const { structures, details, random } = scenery;
	const minX = x - widthM / 2;
	const maxX = x + widthM / 2;
	const topZ = z + heightM;
	const isLit = random.getFraction() < 0.5 && scenery.scenario.night;
	addFacadeRectangle(
		isNear || z < MAX_MIRRORED_SILL_Z ? structures : details,
		minX,
		maxX,
		z,
		topZ,
		y,
		random.getItem(isLit ? LIT_PANES : DARK_PANES),
	);
	addFacadeRectangle(details, minX - 0.11, maxX + 0.11, z - 0.15, topZ + 0.13, y, FRAME);
	if (!isNear) return;
	const transomZ = z + 0.62 * heightM;
	addFacadeRectangle(details, x - 0.035, x + 0.035, z, topZ, y, MULLION);
	addFacadeRectangle(details, minX, maxX, transomZ, transomZ + 0.06, y, MULLION);
	if (!shutterDecal) return;
	addFacadeRectangle(details, minX - 0.52, minX - 0.12, z, topZ, y, shutterDecal);
	addFacadeRectangle(details, maxX + 0.12, maxX + 0.52, z, topZ, y, shutterDecal);
};

export const addDoor = ({ structures, details }, x, y, color, widthM = 1) => {
	const minX = x - widthM / 2;
	const maxX = x + widthM / 2;
	addFacadeRectangle(details, minX - 0.14, maxX + 0.14, 0, 2.3, y, FRAME);
	addFacadeRectangle(structures, minX, maxX, 0, 2.15, y, createDecal(2, color));
};

/** Adds a striped awning that hangs from (y, z) and reaches 1.2 m toward the road. */
const addAwning = ({ structures, details }, { minX, maxX, isNear }, y, z, color) => {
	const profile = [
		[y - 1.2, z - 0.75],
		[y - 1.2, z - 0.52],
		[y, z],
	];
	const getRings = (startX, endX) =>
		profile.map((point) => [
			[startX, ...point],
			[endX, ...point],
		]);
	const canvas = createSurface(color);
	const builder = isNear ? structures : details;
	builder.addLoft(getRings(minX, maxX), canvas, { isSmooth: false });
	builder.addLoft(getRings(maxX, minX), canvas, { isSmooth: false });
	for (const x of [minX, maxX]) {
		builder.addTwoSidedPolygon(
			[...profile, [y, z - 0.75]].map((point) => [x, ...point]),
			canvas,
		);
	}
	if (!isNear) return;
	const stripe = createSurface(TRIM_COLOR, { decalLayer: 1 });
	const stripeWidthM = (maxX - minX) / (2 * Math.round(maxX - minX) + 1);
	details.withTransform({ y: -DECAL_STEP_M, z: DECAL_STEP_M / 2 }, () => {
		for (let x = minX + stripeWidthM; x < maxX - stripeWidthM; x += 2 * stripeWidthM) {
			details.addLoft(getRings(x, x + stripeWidthM), stripe, { isSmooth: false });
		}
	});
};

/** Adds display windows, a door and the sign `name` across `plot`, on the facade at `y`. */
export const addShopFront = (scenery, plot, y, { name, color, awningColor }) => {
	const { structures, details, random } = scenery;
	const { minX, maxX, centerX, isNear } = plot;
	const pane = scenery.scenario.night ? LIT_SHOP_PANE : SHOP_PANE;
	const glazingBar = createDecal(3, color);
	const paneCount = Math.round((maxX - minX) / 2.2);
	const paneWidthM = (maxX - minX - 1.2) / paneCount;
	for (let index = 0; index < paneCount; index++) {
		const startX = minX + 0.6 + index * paneWidthM;
		const isDoor = index === Math.floor(paneCount / 2);
		const marginM = isDoor ? 0.45 : 0.09;
		addFacadeRectangle(
			structures,
			startX + marginM,
			startX + paneWidthM - marginM,
			isDoor ? 0.2 : 0.65,
			2.85,
			y,
			pane,
		);
		if (!isNear) continue;
		const middleX = startX + paneWidthM / 2;
		addFacadeRectangle(details, startX, startX + paneWidthM, 2.15, 2.22, y, glazingBar);
		if (isDoor) {
			addFacadeRectangle(details, startX, startX + paneWidthM, 0.95, 1.1, y, glazingBar);
		} else {
			addFacadeRectangle(details, middleX - 0.03, middleX + 0.03, 0.65, 2.85, y, glazingBar);
			const posterX = middleX + random.getItem([-0.7, 0.25]);
			addFacadeRectangle(details, posterX, posterX + 0.45, 1.15, 1.8, y, random.getItem(POSTERS));
		}
	}
	addFacadeRectangle(
		structures,
		minX + SHOP_PIER_WIDTH_M,
		maxX - SHOP_PIER_WIDTH_M,
		0,
		SHOP_HEIGHT_M,
		y,
		createDecal(1, color),
	);
	if (awningColor)
		addAwning(scenery, { minX: minX + 0.5, maxX: maxX - 0.5, isNear }, y, 3.15, awningColor);
	if (!isNear) return;
	addLettering(details, name, [centerX, y - 3 * DECAL_STEP_M, 3.64], 0.46, SIGN_LETTERS);
	addGlow(scenery, [centerX, y, 2.2], { color: 0xffc878, radiusM: 3, hasHalo: false });
};
