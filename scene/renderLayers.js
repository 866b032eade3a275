/** The three.js layers that select what each pass draws. A mesh may enable several. */
export const RENDER_LAYERS = {
	/** The ground and whatever stands on it. It is three's default layer, and every pass draws it. */
	world: 0,
	/** The sky and a ceiling, which would hide the road from above. */
	overhead: 1,
	/** The own car from outside: in the door mirrors, the backup camera and the views from above. */
	ownExterior: 2,
	/** The opaque parts of the own car as seen from the seat. */
	cabin: 3,
	/** The parts of the cabin that the interior mirror shows. */
	rearCabin: 4,
	/** Transparent things on the own car's windows, drawn after the cabin and the world. */
	windowGlass: 5,
	/** The blue arrows and the target spot. */
	path: 6,
	guidelines: 7,
	/** The amber highlight, drawn only in the view that the step names. */
	cue: 8,
	/** The rectangles that copy the render targets to the screen. */
	insets: 9,
	/** Scenery too small to matter in a mirror, which only the seat view draws. */
	seatDetail: 10,
	/** The own car's steered wheels, which only the views from above show. */
	ownWheels: 11,
};

/** Returns the `Layers.mask` that enables `layerNames`, which are keys of RENDER_LAYERS. */
export const getLayerMask = (...layerNames) =>
	layerNames.reduce((mask, layerName) => mask | (1 << RENDER_LAYERS[layerName]), 0);

export const hasOverheadLayer = (layers) => layers.isEnabled(RENDER_LAYERS.overhead);

export const hasSeatDetailLayer = (layers) => layers.isEnabled(RENDER_LAYERS.seatDetail);

export const lacksSeatDetailLayer = (layers) => !hasSeatDetailLayer(layers);

/** The far plane of every pass that draws the world in perspective. */
export const WORLD_FAR_M = 200;
