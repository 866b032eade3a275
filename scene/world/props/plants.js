import {
	createSurface,
	getEllipseOutline,
	getRectangleOutline,
	getRing,
	mixColors,
} from "../../geometry";
import { addCanopyShadow, addPoleShadow, addPrismShadow } from "../groundLight";

const SHADE_COUNT = 6;
const createShades = (darkColor, lightColor) =>
	Array.from({ length: SHADE_COUNT }, (_, index) =>
		createSurface(mixColors(darkColor, lightColor, index / (SHADE_COUNT - 1))),
	);

export const FOLIAGE = {
	green: createShades(0x3f7d46, 0x8fc256),
	lime: createShades(0x5c9140, 0xb9d162),
	blossom: createShades(0xd9809c, 0xf7c6cf),
	copper: createShades(0xbf6236, 0xedaa4e),
	magenta: createShades(0xa83276, 0xec6fae),
	conifer: createShades(0x265c48, 0x4f9160),
};

const BARK = createSurface(0x77583f);
const PALM_BARKS = [createSurface(0xa98a62), createSurface(0x8f7150)];

/** Adds a faceted, irregular ball of leaves that is lighter toward its top. */
const addFoliage = (builder, random, center, radiusM, shades, sideCount = 5) => {
	const elevationsRad = sideCount > 5 ? [-0.75, 0, 0.75] : [-0.45, 0.48];
	const rings = elevationsRad.map((elevationRad, row) =>
		Array.from({ length: sideCount }, (_, column) => {
			const angleRad = (2 * Math.PI * (column + row / 2)) / sideCount + center[0];
			const distanceM = radiusM * random.getNumber(0.9, 1.08);
			return [
				center[0] + distanceM * Math.cos(elevationRad) * Math.cos(angleRad),
				center[1] + distanceM * Math.cos(elevationRad) * Math.sin(angleRad),
				center[2] + 0.9 * distanceM * Math.sin(elevationRad),
			];
		}),
	);
	const bottom = [center[0], center[1], center[2] - 0.8 * radiusM];
	const top = [center[0], center[1], center[2] + 0.9 * radiusM];
	const getShade = (band) =>
		shades[Math.floor((band / rings.length) * (SHADE_COUNT - 2) + random.getNumber(0, 2))];
	rings.forEach((ring, row) => {
		const upperRing = rings[row + 1];
		for (let column = 0; column < sideCount; column++) {
			const next = (column + 1) % sideCount;
			if (row === 0) builder.addPolygon([bottom, ring[next], ring[column]], getShade(0));
			builder.addPolygon([ring[column], ring[next], upperRing?.[column] ?? top], getShade(row + 1));
			if (upperRing)
				builder.addPolygon([ring[next], upperRing[next], upperRing[column]], getShade(row + 1));
		}
	});
};

/** The crown reaches 1.3 × `radiusM` from the trunk. */
export const addTree = (scenery, x, y, { radiusM, shades, isNear }) => {
	const { structures, details, random } = scenery;
	const crownZ = 2.5 + radiusM;
	structures.addCylinder([x, y, 0], [x, y, crownZ], 0.1 * radiusM, BARK, {
		endRadiusM: 0.05 * radiusM,
		sideCount: isNear ? 5 : 3,
		capSurface: null,
	});
	addFoliage(structures, random, [x, y, crownZ], radiusM, shades, isNear ? 7 : 5);
	if (!isNear) return;
	for (const point of getEllipseOutline(x, y, 0.7 * radiusM, 0.7 * radiusM, 3)) {
		const z = crownZ + radiusM * random.getNumber(-0.35, 0.55);
		addFoliage(details, random, [point[0], point[1], z], 0.6 * radiusM, shades);
	}
	addPoleShadow(scenery, x, y, 0.1 * radiusM, crownZ - radiusM);
	addCanopyShadow(scenery, x, y, crownZ, 1.1 * radiusM);
};

export const addConifer = ({ details }, x, y, heightM) => {
	for (let tier = 0; tier < 3; tier++) {
		details.addCylinder(
			[x, y, heightM * 0.27 * tier],
			[x, y, heightM * (0.6 + 0.2 * tier)],
			heightM * (0.26 - 0.055 * tier),
			FOLIAGE.conifer[1 + 2 * tier],
			{ endRadiusM: 0, sideCount: 6, capSurface: null, isSmooth: false },
		);
	}
};

export const addShrub = ({ details, random }, x, y, radiusM, shades) => {
	addFoliage(details, random, [x - 0.3 * radiusM, y, 0.6 * radiusM], 0.85 * radiusM, shades);
	addFoliage(
		details,
		random,
		[x + 0.6 * radiusM, y - 0.2 * radiusM, 0.35 * radiusM],
		0.65 * radiusM,
		FOLIAGE.green,
	);
};

export const addHedge = (scenery, minX, maxX, y, heightM) => {
	const depthM = 0.8;
	const getInsetRing = (insetM, z) =>
		getRing(getRectangleOutline(minX + insetM, y + insetM, maxX - insetM, y + depthM - insetM), z);
	const rings = [
		getInsetRing(0.06, 0),
		getInsetRing(0, 0.3 * heightM),
		getInsetRing(0, heightM - 0.14),
		getInsetRing(0.14, heightM),
	];
	scenery.details.addLoft(rings, (row) => FOLIAGE.green[row], { isClosed: true, isSmooth: false });
	scenery.details.addPolygon(rings[3], FOLIAGE.green[3]);
	scenery.proxies.addPrism(rings[0], 0, heightM, FOLIAGE.green[1], FOLIAGE.green[3]);
	addPrismShadow(scenery, rings[0], heightM);
};

/** Adds a leaf that arcs out from `origin`, folded along its rib. */
const addFrond = (builder, origin, angleRad, lengthM, riseRatio, halfWidthsM) => {
	const cos = Math.cos(angleRad);
	const sin = Math.sin(angleRad);
	const rings = halfWidthsM.map((halfWidthM, index) => {
		const ratio = index / (halfWidthsM.length - 1);
		const x = origin[0] + cos * lengthM * ratio;
		const y = origin[1] + sin * lengthM * ratio;
		const z = origin[2] + lengthM * ratio * (riseRatio - 0.85 * ratio);
		return [
			[x - sin * halfWidthM, y + cos * halfWidthM, z - 0.8 * halfWidthM],
			[x, y, z],
			[x + sin * halfWidthM, y - cos * halfWidthM, z - 0.8 * halfWidthM],
		];
	});
	builder.addLoft(rings, FOLIAGE.green[riseRatio > 0.7 ? 4 : 2]);
	builder.addLoft(rings.reverse(), FOLIAGE.green[1]);
};

const addPalmCrownProxy = (builder, x, y, z) => {
	for (const tip of getEllipseOutline(0, 0, 2, 2, 6)) {
		const getPoint = (ratio, liftM) => [x + ratio * tip[0], y + ratio * tip[1], z + liftM];
		const shoulder = [x + 0.5 * tip[0] - 0.25 * tip[1], y + 0.5 * tip[1] + 0.25 * tip[0], z + 0.6];
		builder.addTwoSidedPolygon([getPoint(0, 0), getPoint(1, -0.6), shoulder], FOLIAGE.green[2]);
	}
};

/** The crown reaches 2.1 m from the trunk across the street. */
export const addPalm = (scenery, x, y, isNear) => {
	const { structures, details, random } = scenery;
	const heightM = random.getNumber(4.6, 6.2);
	const leanM = random.getNumber(-0.8, 0.8);
	const ratios = isNear ? [0, 0.3, 0.55, 0.8, 1] : [0, 0.5, 1];
	const rings = ratios.map((ratio) => {
		const radiusM = 0.2 - 0.09 * Math.sqrt(ratio);
		return getRing(
			getEllipseOutline(x + leanM * ratio * ratio, y, radiusM, radiusM, isNear ? 5 : 3),
			heightM * ratio,
		);
	});
	structures.addLoft(rings, (row) => PALM_BARKS[row % 2], { isClosed: true });
	const frondCount = isNear ? 10 : 7;
	for (let index = 0; index < frondCount; index++) {
		const isUpper = index % 2 === 1;
		addFrond(
			details,
			[x + leanM, y, heightM],
			(2 * Math.PI * index) / frondCount + x,
			isUpper ? 1.8 : 2.1,
			isUpper ? 1.15 : 0.5,
			isNear ? [0.04, 0.33, 0.3, 0.01] : [0.04, 0.4, 0.01],
		);
	}
	addPalmCrownProxy(scenery.proxies, x + leanM, y, heightM);
	if (!isNear) return;
	addPoleShadow(scenery, x, y, 0.17, heightM - 1);
	addCanopyShadow(scenery, x, y, heightM, 1.5);
};
