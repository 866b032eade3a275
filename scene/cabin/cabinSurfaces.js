import { createSurface, LAMPS } from "../geometry";

export const OWN_PAINT_COLOR = 0x1f66e8;

const createDisplaySurface = (color, decalLayer) =>
	createSurface(color, { lamp: LAMPS.always, decalLayer });

export const CABIN_SURFACES = {
	pillar: createSurface(0xe9e4db),
	pillarBase: createSurface(0x9b9996),
	roofRail: createSurface(0xc4bfb7),
	headliner: createSurface(0xf6f1e8),
	sunshade: createSurface(0xa3a19e),
	sunshadePleat: createSurface(0xb8b5b0),
	visor: createSurface(0xfffaf0),
	seal: createSurface(0x16181c),
	softTouch: createSurface(0x33373f, { gloss: 0.25 }),
	lowerTrim: createSurface(0x292c33),
	carpet: createSurface(0x17191d),
	leather: createSurface(0xa9764f, { gloss: 0.2 }),
	leatherInsert: createSurface(0x8f6140, { gloss: 0.1 }),
	leatherSeam: createSurface(0x6d482e),
	wheelLeather: createSurface(0x1f2227, { gloss: 0.8 }),
	pianoBlack: createSurface(0x0d0f13, { gloss: 0.3 }),
	aluminum: createSurface(0xc9ced6, { gloss: 1 }),
	recess: createSurface(0x0c0d10, { decalLayer: 1 }),
	seatBelt: createSurface(0x3a3d44, { decalLayer: 2 }),
	slat: createSurface(0x565c67, { decalLayer: 2 }),
	marking: createSurface(0xc9ced6, { decalLayer: 2 }),
	hazardButton: createSurface(0xd8362f, { lamp: LAMPS.night, decalLayer: 2 }),
	ambientLight: createSurface(0x4f8fe8, { lamp: LAMPS.night }),
	display: createDisplaySurface(0x000510, 1),
	displayPanel: createDisplaySurface(0x14223a, 2),
	displayTile: createDisplaySurface(0x0948b8, 2),
	displayAccent: createDisplaySurface(0x2f74c8, 3),
	displayText: createDisplaySurface(0xaab4c0, 3),
	signalLeft: createSurface(0x1fa85c, { lamp: LAMPS.signalLeft, decalLayer: 2 }),
	signalRight: createSurface(0x1fa85c, { lamp: LAMPS.signalRight, decalLayer: 2 }),
};
