import { createSurface, getEllipseOutline, getRing, LAMPS } from "../../geometry";
import { STREET_LAMP_HEIGHT_M } from "../../materials";
import { addGlow } from "../glows";
import { addCanopyShadow, addPoleShadow } from "../groundLight";
import { addFacadeRectangle, createDecal, TRIM_COLOR } from "./buildingParts";
import { addLettering } from "./lettering";

/** The distance from the curb to street furniture: beyond the 1.3 m that a car can overhang. */
export const FURNITURE_Y = 1.8;
export const PARKING_SIGN_COLOR = 0x1d55b8;

const IRON = createSurface(0x35414a);
const STEEL = createSurface(0x98a1a8);
const WOOD = createSurface(0xb9824e);
const WHITE_PAINT = createSurface(TRIM_COLOR);
const LANTERN_GLASS = createSurface(0xf5e6bc, { lamp: LAMPS.night });
const METER_HOUSING = createSurface(0x3f6fb0, { gloss: 0.4 });
const METER_DISPLAY = createDecal(1, 0xbfd8c8, { lamp: LAMPS.night });
const BIN_PAINT = createSurface(0x3f7058);
const SIGN_BORDER = createDecal(1, 0xf4f6f8);
const SIGN_FIELD = createDecal(2, PARKING_SIGN_COLOR, { lamp: LAMPS.night });
const SIGN_LETTER = createSurface(0xffffff, { decalLayer: 3, lamp: LAMPS.night });

const addPole = (builder, x, y, heightM, radiusM, surface) =>
	builder.addCylinder([x, y, 0], [x, y, heightM], radiusM, surface, {
		sideCount: 4,
		capSurface: null,
	});

export const addStreetLamp = (scenery, x, color, isNear) => {
	const { structures, details } = scenery;
	const y = FURNITURE_Y;
	const z = STREET_LAMP_HEIGHT_M;
	const paint = createSurface(color);
	const addSection = (builder, startZ, endZ, radiusM, endRadiusM, surface) =>
		builder.addCylinder([x, y, startZ], [x, y, endZ], radiusM, surface, {
			endRadiusM,
			sideCount: isNear ? 6 : 4,
			capSurface: null,
		});
	addSection(structures, 0, z - 0.25, 0.065, 0.04, paint);
	addSection(structures, z - 0.25, z + 0.22, 0.11, 0.25, LANTERN_GLASS);
	addSection(structures, z + 0.2, z + 0.46, 0.32, 0, paint);
	addGlow(scenery, [x, y, z], { color: 0xffcf80, radiusM: 1.5, hasHalo: true });
	if (!isNear) return;
	addSection(details, 0, 0.9, 0.13, 0.065, paint);
	addSection(details, z - 0.42, z - 0.24, 0.04, 0.13, paint);
	addPoleShadow(scenery, x, y, 0.07, z);
};

export const addParkingMeter = (scenery, x) => {
	const { details } = scenery;
	const y = FURNITURE_Y;
	addPole(details, x, y, 1.05, 0.04, STEEL);
	details.addBox([x - 0.11, y - 0.07, 1.05], [x + 0.11, y + 0.07, 1.32], METER_HOUSING);
	details.addCylinder([x, y - 0.07, 1.32], [x, y + 0.07, 1.32], 0.119, METER_HOUSING);
	addFacadeRectangle(details, x - 0.07, x + 0.07, 1.26, 1.37, y - 0.07, METER_DISPLAY);
	addPoleShadow(scenery, x, y, 0.06, 1.4);
};

export const addParkingSymbol = (builder, center, heightM) =>
	addLettering(builder, "P", center, heightM, SIGN_LETTER);

/** Adds a blue "P" sign that can be read from both directions of the street. */
export const addParkingSign = (scenery, x) => {
	const { structures } = scenery;
	addPole(structures, x, FURNITURE_Y, 2.2, 0.04, STEEL);
	for (const headingRad of [-Math.PI / 2, Math.PI / 2]) {
		structures.withTransform({ x, y: FURNITURE_Y, headingRad }, () => {
			addFacadeRectangle(structures, -0.34, 0.34, 2.2, 2.88, 0, SIGN_BORDER);
			addFacadeRectangle(structures, -0.3, 0.3, 2.24, 2.84, 0, SIGN_FIELD);
			addParkingSymbol(structures, [0.01, -0.045, 2.54], 0.36);
		});
	}
	addPoleShadow(scenery, x, FURNITURE_Y, 0.05, 2.8);
};

/** Adds a bench whose seat faces the road. */
export const addBench = ({ details }, x, y) => {
	details.addBox([x - 0.85, y, 0.4], [x + 0.85, y + 0.45, 0.46], WOOD);
	details.addBox([x - 0.85, y + 0.43, 0.56], [x + 0.85, y + 0.48, 0.86], WOOD);
	for (const legX of [x - 0.7, x + 0.7]) {
		addPole(details, legX, y + 0.06, 0.4, 0.04, IRON);
		addPole(details, legX, y + 0.5, 0.84, 0.04, IRON);
	}
};

export const addLitterBin = ({ details }, x, y) =>
	details.addCylinder([x, y, 0], [x, y, 0.85], 0.2, BIN_PAINT, {
		endRadiusM: 0.25,
		capSurface: IRON,
	});

export const addMailbox = ({ details }, x, y, color) => {
	addPole(details, x, y, 1, 0.05, WHITE_PAINT);
	details.addCylinder([x, y - 0.24, 1.1], [x, y + 0.24, 1.1], 0.14, createSurface(color), {
		sideCount: 6,
	});
};

export const addParasol = (scenery, x, y, color) => {
	const { structures } = scenery;
	const surfaces = [createSurface(color), WHITE_PAINT];
	const rim = getRing(getEllipseOutline(x, y, 1.15, 1.15, 8), 1.85);
	addPole(scenery.details, x, y, 2.2, 0.035, WHITE_PAINT);
	rim.forEach((point, index) =>
		structures.addTwoSidedPolygon(
			[point, rim[(index + 1) % rim.length], [x, y, 2.35]],
			surfaces[index % 2],
		),
	);
	addCanopyShadow(scenery, x, y, 2, 1.05);
};

/** Adds a white fence along x: `railZs` are the heights of its rails. */
export const addFence = (scenery, { minX, maxX, isNear }, y, { heightM, postSpacingM, railZs }) => {
	for (const z of railZs) {
		scenery.structures.addCylinder([minX, y, z], [maxX, y, z], 0.035, WHITE_PAINT, {
			sideCount: 3,
			capSurface: null,
		});
	}
	const postCount = Math.round((maxX - minX) / postSpacingM / (isNear ? 1 : 2));
	for (let index = 0; index <= postCount; index++) {
		const x = minX + ((maxX - minX) * index) / postCount;
		(index % 4 === 0 ? scenery.structures : scenery.details).addCylinder(
			[x, y, 0],
			[x, y, heightM],
			0.06,
			WHITE_PAINT,
			{ sideCount: 3, capSurface: null },
		);
	}
};
