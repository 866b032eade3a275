import { createSurface, LAMPS, mixColors, scaleColor } from "../geometry";

/** None is the own car's blue, the cue's amber or a red that would hide the tail lights. */
export const CAR_PAINT_COLORS = [
	0xeeeae2, 0x3f8f86, 0xb4bcc6, 0xd9c39a, 0x56627a, 0x8fae7c, 0x9cc4d6, 0x8a6f9e,
];

export const TRIM_SURFACES = {
	plastic: createSurface(0x25282e),
	plasticDecal: createSurface(0x1b1e23, { decalLayer: 1 }),
	wheelWell: createSurface(0x0d0e11),
	tire: createSurface(0x1e2024),
	sidewall: createSurface(0x2c2f35),
	hubcap: createSurface(0x9a9fa6, { decalLayer: 2 }),
	alloy: createSurface(0xdfe3e8, { gloss: 0.4, decalLayer: 2 }),
	spokeGap: createSurface(0x22252b, { decalLayer: 3 }),
	chrome: createSurface(0xf4f6f8, { gloss: 0.5, decalLayer: 2 }),
	plate: createSurface(0xffffff, { decalLayer: 2 }),
	plateText: createSurface(0x2a3140, { decalLayer: 3 }),
	plateBand: createSurface(0x2456c4, { decalLayer: 3 }),
	glassBottom: createSurface(0x1c2c3e, { gloss: 0.8, decalLayer: 2 }),
	glassTop: createSurface(0x54789a, { gloss: 1, decalLayer: 2 }),
	mirrorGlass: createSurface(0xa9c4da, { gloss: 1, decalLayer: 1 }),
	reflector: createSurface(0x9c1c22, { decalLayer: 2 }),
	loadBed: createSurface(0x3a3e46),
};

const getLampChannels = ({ isOwnCar, areLampsOn }, ySign) => {
	if (isOwnCar) {
		const signal = ySign > 0 ? LAMPS.signalLeft : LAMPS.signalRight;
		return { head: LAMPS.head, tail: LAMPS.tail, reverse: LAMPS.reverse, signal };
	}
	const running = areLampsOn ? LAMPS.always : LAMPS.none;
	return { head: running, tail: running, reverse: LAMPS.none, signal: LAMPS.none };
};

/** Returns the paint and lamp surfaces of the left (`ySign` 1) or right (-1) half of a car. */
export const createCarSurfaces = (options, ySign) => {
	const { paintColor } = options;
	const channels = getLampChannels(options, ySign);
	return {
		paint: createSurface(paintColor, { gloss: 0.6 }),
		lowerPaint: createSurface(scaleColor(paintColor, 0.9), { gloss: 0.5 }),
		shoulderPaint: createSurface(mixColors(paintColor, 0xffffff, 0.07), { gloss: 0.7 }),
		seam: createSurface(scaleColor(paintColor, 0.5), { decalLayer: 1 }),
		pressing: createSurface(scaleColor(paintColor, 0.86), { gloss: 0.6, decalLayer: 1 }),
		headlight: createSurface(0xfffbea, { lamp: channels.head, decalLayer: 2 }),
		tailHousing: createSurface(0x7d1118, { lamp: channels.tail, decalLayer: 1 }),
		tailLight: createSurface(0xf0262c, { lamp: channels.tail, decalLayer: 2 }),
		reversingLight: createSurface(0xe4e6ea, { lamp: channels.reverse, decalLayer: 2 }),
		turnSignal: createSurface(0xe8832a, { lamp: channels.signal, decalLayer: 2 }),
	};
};
