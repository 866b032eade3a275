import { createSurface, getBoxOutline, getCircleOutline, LAMPS } from "../../geometry";
import { getGroundZ } from "../ground";
import { addContactShadow, addPoleShadow } from "../groundLight";

const RUBBER = createSurface(0x2b2c30);
const ORANGE = createSurface(0xf4511e, { gloss: 0.3, lamp: LAMPS.night });
const WHITE = createSurface(0xf1f2f4, { lamp: LAMPS.night });
const SIGN_RED = createSurface(0xd63a30, { lamp: LAMPS.night });
const SIGN_BLUE = createSurface(0x1d55b8, { decalLayer: 1, lamp: LAMPS.night });
const SIGN_BAR = createSurface(0xd63a30, { decalLayer: 2, lamp: LAMPS.night });

const FOOT_HEIGHT_M = 0.05;
const CONE_HEIGHT_M = 0.65;
const CONE_BAND_COUNT = 3;
const POLE_RADIUS_M = 0.028;
const POLE_BAND_COUNT = 6;
const SIGN_RADIUS_M = 0.3;
const SIGN_BAR_OUTLINE = [
	[-0.2, 0.15],
	[0.15, -0.2],
	[0.2, -0.15],
	[-0.15, 0.2],
];

/** Adds `bandCount` bands between `start` and `end`, which are `[z, radiusM]`; the top one is orange. */
const addBands = (builder, { x, y }, start, end, bandCount) => {
	const getLevel = (band) =>
		start.map((value, index) => value + ((end[index] - value) * band) / bandCount);
	for (let band = 0; band < bandCount; band++) {
		const [startZ, radiusM] = getLevel(band);
		const [endZ, endRadiusM] = getLevel(band + 1);
		const surface = (bandCount - band) % 2 ? ORANGE : WHITE;
		builder.addCylinder([x, y, startZ], [x, y, endZ], radiusM, surface, {
			endRadiusM,
			sideCount: 8,
		});
	}
};

/** Adds a traffic cone with a striped pole in it. Its foot is the collision outline. */
export const addCone = (scenery, cone) => {
	const { structures } = scenery;
	const tip = [CONE_HEIGHT_M, POLE_RADIUS_M];
	structures.addPrism(getBoxOutline(cone, 4), 0, FOOT_HEIGHT_M, RUBBER);
	addBands(structures, cone, [FOOT_HEIGHT_M, 0.95 * cone.cornerRadiusM], tip, CONE_BAND_COUNT);
	addBands(structures, cone, tip, [cone.heightM, POLE_RADIUS_M], POLE_BAND_COUNT);
	addContactShadow(scenery, cone);
	addPoleShadow(scenery, cone.x, cone.y, POLE_RADIUS_M, cone.heightM);
};

/** Adds a round sign on a pole. Both faces are painted, so it suits either side of the road. */
export const addNoParkingSign = (scenery, sign) => {
	const { x, y, heightM, cornerRadiusM } = sign;
	const addFace = (outline, surface) =>
		scenery.structures.addTwoSidedPolygon(
			outline.map(([offsetX, offsetZ]) => [x + offsetX, y, heightM + SIGN_RADIUS_M + offsetZ]),
			surface,
		);
	// The pole is the reference point, and a plain one is lost against a fence.
	addBands(scenery.structures, sign, [0, cornerRadiusM], [heightM, cornerRadiusM], POLE_BAND_COUNT);
	addFace(getCircleOutline(SIGN_RADIUS_M, 16), SIGN_RED);
	addFace(getCircleOutline(0.8 * SIGN_RADIUS_M, 16), SIGN_BLUE);
	addFace(SIGN_BAR_OUTLINE, SIGN_BAR);
	scenery.withFrame({ z: getGroundZ(scenery.curbs, y) }, () =>
		addPoleShadow(scenery, x, y, cornerRadiusM, heightM),
	);
};
