import { createSurface, getBoxOutline, getEllipseOutline, LAMPS } from "../geometry";
import { getAtmosphere } from "../materials";

const createFalloff = (color, alpha, lamp = LAMPS.always) => ({
	innerSurface: createSurface(color, { alpha, lamp }),
	outerSurface: createSurface(0x000000, { alpha: 0, lamp }),
});

const CONTACT_SHADOW = createFalloff(0x000004, 0.55);
const SUN_SHADOW = createFalloff(0x00081c, 0.32);
const OVERCAST_SHADOW = createFalloff(0x000004, 0.14);
const HEADLIGHT_BEAM = createFalloff(0xb8a870, 0, LAMPS.head);
const TAIL_LIGHT_POOL = createFalloff(0x700400, 0.06, LAMPS.tail);
const REVERSE_LIGHT_POOL = createFalloff(0x505848, 0, LAMPS.reverse);
const LAMP_REFLECTION = createFalloff(0x585850, 0);
const PUDDLE = createFalloff(0x485260, 0);

const isSunny = (scenario) => getAtmosphere(scenario).isSunny;

/** Fills `innerOutline` and fades to nothing at `outerOutline`, which has as many points. */
const addSoftPatch = (builder, innerOutline, outerOutline, { innerSurface, outerSurface }) => {
	const baseIndex = builder.vertexCount;
	const pointCount = innerOutline.length;
	for (let index = 0; index < pointCount; index++) {
		const inner = builder.addVertex(...innerOutline[index], 0, 0, 0, 1, innerSurface);
		const outer = builder.addVertex(...outerOutline[index], 0, 0, 0, 1, outerSurface);
		const nextInner = baseIndex + 2 * ((index + 1) % pointCount);
		builder.addFace(inner, outer, nextInner + 1);
		builder.addFace(inner, nextInner + 1, nextInner);
		if (index > 0 && index < pointCount - 1) builder.addFace(baseIndex, inner, nextInner);
	}
};

const addSoftBox = (builder, box, blurM, falloff) => {
	const getOutline = (marginM) =>
		getBoxOutline(
			{
				...box,
				lengthM: box.lengthM + 2 * marginM,
				widthM: box.widthM + 2 * marginM,
				cornerRadiusM: Math.max(0, box.cornerRadiusM + marginM),
			},
			2,
		);
	addSoftPatch(builder, getOutline(-Math.min(blurM, box.widthM / 3)), getOutline(blurM), falloff);
};

export const addContactShadow = (scenery, box) =>
	addSoftBox(scenery.groundLight, box, Math.min(0.2, box.widthM / 2), CONTACT_SHADOW);

/** Returns the offset from a vehicle to its sun shadow. */
export const getVehicleShadowOffset = ({ shadowSlope }) => ({
	x: 0.7 * shadowSlope.x,
	y: 0.6 * shadowSlope.y,
});

export const addVehicleSunShadow = (scenery, box, offset = getVehicleShadowOffset(scenery)) => {
	if (!isSunny(scenery.scenario)) return;
	addSoftBox(
		scenery.groundLight,
		{ ...box, x: box.x + offset.x, y: box.y + offset.y },
		0.14,
		SUN_SHADOW,
	);
};

/** Adds the shadow of a tree crown or a parasol whose center is `heightM` above (x, y). */
export const addCanopyShadow = (scenery, x, y, heightM, radiusM) => {
	const hasSun = isSunny(scenery.scenario);
	const centerX = x + (hasSun ? scenery.shadowSlope.x * heightM : 0);
	const centerY = y + (hasSun ? scenery.shadowSlope.y * heightM : 0);
	const getOutline = (scale) =>
		getEllipseOutline(centerX, centerY, radiusM * scale, radiusM * scale, 8);
	const falloff = hasSun ? SUN_SHADOW : OVERCAST_SHADOW;
	addSoftPatch(scenery.groundLight, getOutline(hasSun ? 0.7 : 0.2), getOutline(1.2), falloff);
};

/** Adds the sun shadow of a vertical wall between the [x, y] points `start` and `end`. */
const addWallShadow = (scenery, start, end, heightM) => {
	if (!isSunny(scenery.scenario)) return;
	const { x, y } = scenery.shadowSlope;
	// A wall that faces the sun casts its shadow into its own building.
	if (x * (end[1] - start[1]) - y * (end[0] - start[0]) <= 0) return;
	const projectPoint = (point, z) => [point[0] + x * z, point[1] + y * z, 0];
	scenery.groundLight.addPolygon(
		[
			projectPoint(start, 0),
			projectPoint(start, heightM),
			projectPoint(end, heightM),
			projectPoint(end, 0),
		],
		SUN_SHADOW.innerSurface,
	);
};

/** Adds the sun shadow of a prism with the counterclockwise `outline`. */
export const addPrismShadow = (scenery, outline, heightM) =>
	outline.forEach((point, index) =>
		addWallShadow(scenery, point, outline[(index + 1) % outline.length], heightM),
	);

export const addPoleShadow = (scenery, x, y, radiusM, heightM) =>
	addPrismShadow(scenery, getEllipseOutline(x, y, radiusM, radiusM, 3), heightM);

const addBeam = (scenery, originX, y, reachM, halfWidthM, falloff) => {
	const lengthM = Math.abs(reachM);
	addSoftPatch(
		scenery.groundLight,
		getEllipseOutline(originX + 0.3 * reachM, y, 0.22 * lengthM, 0.3 * halfWidthM, 12),
		getEllipseOutline(originX + 0.48 * reachM, y, 0.52 * lengthM, halfWidthM, 12),
		falloff,
	);
};

/** Adds the headlight beams of a car whose front bumper is at `frontX`. */
export const addHeadlightBeams = (scenery, frontX) => {
	if (!scenery.scenario.night) return;
	for (const y of [-0.65, 0.65]) addBeam(scenery, frontX, y, 14, 2.4, HEADLIGHT_BEAM);
};

/** Adds the light of the own car's tail and reversing lamps behind its bumper at `rearX`. */
export const addRearLight = (scenery, rearX) => {
	if (!scenery.scenario.night) return;
	addBeam(scenery, rearX + 0.3, 0, -2.8, 1.7, TAIL_LIGHT_POOL);
	addBeam(scenery, rearX + 0.3, 0, -6, 2.4, REVERSE_LIGHT_POOL);
};

/** Adds the mirror image, in a glossy floor, of the lamp whose outline is `box` at the height `z`. */
export const addLampReflection = ({ groundLight }, box, z) =>
	groundLight.withTransform({ z: -z }, () => addSoftBox(groundLight, box, 0.55, LAMP_REFLECTION));

/** Adds puddles to the lane, away from the curb and the lines that the learner has to read. */
export const addPuddles = (scenery, { bounds, lane }) => {
	const { random } = scenery;
	for (let x = bounds.minX; x < bounds.maxX + 12; x += random.getNumber(3.5, 6.5)) {
		const y = random.getNumber(lane.minY + 0.8, lane.maxY - 0.8);
		const shore = getEllipseOutline(0, 0, random.getNumber(0.8, 1.6), 0.5, 9).map((point) => {
			const scale = random.getNumber(0.75, 1.15);
			return [point[0] * scale, point[1] * scale];
		});
		const getOutline = (scale) =>
			shore.map((point) => [x + point[0] * scale, y + point[1] * scale]);
		addSoftPatch(scenery.groundLight, getOutline(0.65), getOutline(1.1), PUDDLE);
	}
};
