import { createRandom } from "../../simulation/random";
import { toRadians } from "../../simulation/geometry/angles";
import {
	createSection,
	createSurface,
	getEllipseOutline,
	MeshBuilder,
	mixColors,
} from "../geometry";
import { getAtmosphere, SKY_RADIUS_M } from "../materials";
import { hasOverheadLayer } from "../renderLayers";

// Shapes are drawn in [azimuthDeg, elevationDeg]. They cover each other by their decal layers.

const LAYERS = { dome: 0, star: 1, moon: 2, crater: 3, firstCloud: 1, far: 5, near: 6, skirt: 7 };
/** The sky is culled in single quads, because each of them covers thousands of pixels. */
const CLUSTER_FINENESS = 60;

/** The ground ends above this elevation for every eye height. */
const SKIRT_ELEVATION_DEG = -4;
const DOME_ELEVATIONS_DEG = [0, 6, 13, 23, 40, 90];
const DOME_STEP_DEG = 10;
const HILL_COLUMN_COUNT = 48;
const CLEAR_SKY = createSurface(0x000000, { alpha: 0, decalLayer: LAYERS.dome });
const MOON = createSurface(0xf6f1d8, { decalLayer: LAYERS.moon });
const CRATER = createSurface(0xdedac6, { decalLayer: LAYERS.crater });
const CLOUD_BASES_DEG = [8, 17, 11, 23];
const NIGHT_SILHOUETTE_COLOR = 0x0b1128;

const getDirection = (point) => {
	const azimuthRad = toRadians(point[0]);
	const elevationRad = toRadians(point[1]);
	const radius = Math.cos(elevationRad);
	return [radius * Math.cos(azimuthRad), -radius * Math.sin(azimuthRad), Math.sin(elevationRad)];
};

const addShape = (builder, outline, surfaces) =>
	builder.addPolygon(outline.map(getDirection), surfaces);

/** Adds a quad between two azimuths, from `bottomDeg` up to each of `topDegs`. */
const addColumn = (builder, azimuthDegs, bottomDeg, topDegs, bottomSurface, topSurface) =>
	addShape(
		builder,
		[
			[azimuthDegs[0], bottomDeg],
			[azimuthDegs[1], bottomDeg],
			[azimuthDegs[1], topDegs[1]],
			[azimuthDegs[0], topDegs[0]],
		],
		[bottomSurface, bottomSurface, topSurface, topSurface],
	);

const addRing = (builder, bottomDeg, topDeg, bottomSurface, topSurface = bottomSurface) => {
	for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += DOME_STEP_DEG) {
		const azimuthDegs = [azimuthDeg, (azimuthDeg + DOME_STEP_DEG) % 360];
		addColumn(builder, azimuthDegs, bottomDeg, [topDeg, topDeg], bottomSurface, topSurface);
	}
};

const addStarsAndMoon = ({ builder, random }) => {
	for (let index = 0; index < 150; index++) {
		const radiusDeg = random.getNumber(0.1, 0.2);
		const elevationDeg = 5 + 50 * random.getFraction() ** 1.5;
		addShape(
			builder,
			getEllipseOutline(random.getNumber(0, 360), elevationDeg, radiusDeg, radiusDeg, 4),
			createSurface(0xf2f4ff, { alpha: random.getNumber(0.4, 1), decalLayer: LAYERS.star }),
		);
	}
	addShape(builder, getEllipseOutline(-5, 15.3, 1.35, 1.3, 16), MOON);
	addShape(builder, getEllipseOutline(-5.4, 15.6, 0.42, 0.4, 8), CRATER);
	addShape(builder, getEllipseOutline(-4.5, 14.8, 0.3, 0.28, 8), CRATER);
};

/** A cloud is a row of half ellipses on one base line, shaded by height so that they merge. */
const addClouds = ({ builder, random, scenario }) => {
	const { cloudColor } = getAtmosphere(scenario);
	const cloudCount = scenario.rain ? 16 : 13;
	for (let index = 0; index < cloudCount; index++) {
		const centerDeg = (360 * (index + random.getNumber(0.1, 0.6))) / cloudCount;
		const rowIndex = index % CLOUD_BASES_DEG.length;
		const decalLayer = LAYERS.firstCloud + rowIndex;
		const baseDeg = CLOUD_BASES_DEG[rowIndex] + random.getNumber(-1, 2);
		const sizeDeg = random.getNumber(2.4, 3.6) * (scenario.rain ? 1.7 : 1);
		const stretch = scenario.rain ? 2.2 : 1.15;
		[0.42, 0.75, 1, 0.55].forEach((heightRatio, puffIndex) => {
			const puffDeg = centerDeg + (puffIndex - 1.5) * sizeDeg * stretch * (index % 2 ? 0.9 : -0.9);
			const arc = getEllipseOutline(0, 0, heightRatio * stretch, heightRatio, 14).slice(0, 8);
			addShape(
				builder,
				arc.map((point) => [puffDeg + point[0] * sizeDeg, baseDeg + point[1] * sizeDeg]),
				arc.map((point) =>
					createSurface(cloudColor, {
						alpha: scenario.rain ? point[1] : 0.7 + 0.3 * point[1],
						decalLayer,
					}),
				),
			);
		});
	}
};

const createDistantSurface = ({ night, rain }, color, alpha, decalLayer = LAYERS.skirt) =>
	createSurface(night ? mixColors(color, NIGHT_SILHOUETTE_COLOR, 0.88) : color, {
		alpha: rain ? 0.4 * alpha : alpha,
		decalLayer,
	});

const addHills = (
	{ builder, scenario },
	{ startDeg, endDeg, heightDeg, color, alpha, baseDeg = 0, decalLayer = LAYERS.far },
) => {
	const stepDeg = (endDeg - startDeg) / HILL_COLUMN_COUNT;
	const getTopDeg = (azimuthDeg) => {
		const taper = Math.min(1, (azimuthDeg - startDeg) / 20, (endDeg - azimuthDeg) / 20);
		const relief = 0.22 * Math.sin(azimuthDeg / 9 + heightDeg) + 0.1 * Math.sin(azimuthDeg / 3.7);
		return baseDeg + heightDeg * taper * (0.7 + relief);
	};
	const bottomSurface = createDistantSurface(scenario, color, 0.7 * alpha, decalLayer);
	const topSurface = createDistantSurface(scenario, color, alpha, decalLayer);
	for (let column = 0; column < HILL_COLUMN_COUNT; column++) {
		const azimuthDegs = [startDeg + column * stepDeg, startDeg + (column + 1) * stepDeg];
		addColumn(builder, azimuthDegs, baseDeg, azimuthDegs.map(getTopDeg), bottomSurface, topSurface);
	}
};

const HORIZONS = {
	downtown: ({ builder, random, scenario }) => {
		for (const [alpha, decalLayer] of [
			[0.35, LAYERS.far],
			[0.6, LAYERS.near],
		]) {
			const bottomSurface = createDistantSurface(scenario, 0x7690b4, 0.4 * alpha, decalLayer);
			const topSurface = createDistantSurface(scenario, 0x7690b4, alpha, decalLayer);
			for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += random.getNumber(5, 11)) {
				const topDeg = random.getNumber(10, 15.5) - 5 * alpha;
				const azimuthDegs = [azimuthDeg, azimuthDeg + random.getNumber(2.5, 4.5)];
				addColumn(builder, azimuthDegs, 0, [topDeg, topDeg], bottomSurface, topSurface);
			}
		}
		addRing(builder, SKIRT_ELEVATION_DEG, 2, createDistantSurface(scenario, 0x7690b4, 0.3));
	},
	residential: (sky) => {
		addHills(sky, { startDeg: -100, endDeg: 280, heightDeg: 10, color: 0x6f9cb0, alpha: 0.55 });
		addHills(sky, {
			startDeg: -120,
			endDeg: 260,
			heightDeg: 6,
			color: 0x6ea070,
			alpha: 0.7,
			decalLayer: LAYERS.near,
		});
		addRing(
			sky.builder,
			SKIRT_ELEVATION_DEG,
			0.1,
			createDistantSurface(sky.scenario, 0x6ea070, 0.5),
		);
	},
	seaside: (sky) => {
		const { builder, scenario, roadSign } = sky;
		// The land is on the side of the spot, and azimuth grows to the right.
		const landDeg = 90 * roadSign;
		addHills(sky, {
			startDeg: landDeg - 115,
			endDeg: landDeg + 115,
			heightDeg: 8,
			baseDeg: 1,
			color: 0x6f9aa6,
			alpha: 0.65,
		});
		// A horizon above eye level shows more water from the low seat of a car.
		const seaSurface = createDistantSurface(scenario, 0x1f7fbf, 0.8);
		addRing(
			builder,
			SKIRT_ELEVATION_DEG,
			1.5,
			seaSurface,
			createDistantSurface(scenario, 0x1a66ad, 0.85),
		);
	},
};

/** Returns the mesh section of the clouds or stars, the horizon of the setting and the dome. */
export const createSkySection = ({ scenario, roadSign }) => {
	const builder = new MeshBuilder();
	const sky = { builder, random: createRandom(11), scenario, roadSign };
	builder.withTransform({ scale: SKY_RADIUS_M }, () => {
		if (scenario.night && !scenario.rain) addStarsAndMoon(sky);
		else addClouds(sky);
		HORIZONS[scenario.setting](sky);
		DOME_ELEVATIONS_DEG.slice(1).forEach((topDeg, index) =>
			addRing(builder, DOME_ELEVATIONS_DEG[index], topDeg, CLEAR_SKY),
		);
	});
	return createSection(builder, {
		isDrawn: hasOverheadLayer,
		isSky: true,
		fineness: CLUSTER_FINENESS,
	});
};
