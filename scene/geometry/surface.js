/** Indices into the `lampLevels` uniform. `head` and the channels after it belong to the own car. */
export const LAMPS = {
	none: 0,
	always: 1,
	night: 2,
	head: 3,
	tail: 4,
	reverse: 5,
	signalLeft: 6,
	signalRight: 7,
};

/** Interpolates linearly from the 0xRRGGBB color `from` (`ratio` 0) to `to` (`ratio` 1). */
export const mixColors = (from, to, ratio) => {
	const red = (from >> 16) + ((to >> 16) - (from >> 16)) * ratio;
	const green = ((from >> 8) & 255) + (((to >> 8) & 255) - ((from >> 8) & 255)) * ratio;
	const blue = (from & 255) + ((to & 255) - (from & 255)) * ratio;
	return (red << 16) | (green << 8) | blue;
};

/** Multiplies each channel of the 0xRRGGBB `color` by `factor`, saturating at 255. */
export const scaleColor = (color, factor) =>
	(Math.min(255, (color >> 16) * factor) << 16) |
	(Math.min(255, ((color >> 8) & 255) * factor) << 8) |
	Math.min(255, (color & 255) * factor);

/**
 * Returns the per-vertex appearance of a face, packed into two little-endian words.
 * `color` is 0xRRGGBB in display space; `gloss` and `alpha` range from 0 to 1. A face with a higher
 * `decalLayer` wins the depth test against a coplanar face, also with a 16-bit depth buffer.
 * `pattern` selects a layer of the ground texture.
 */
export const createSurface = (
	color,
	{ gloss = 0, lamp = LAMPS.none, decalLayer = 0, alpha = 1, pattern = 0 } = {},
) => ({
	colorWord: (color >> 16) | (color & 0xff00) | ((color & 255) << 16) | ((alpha * 255) << 24),
	finishWord: (gloss * 255) | (lamp << 8) | ((decalLayer | pattern) << 16),
});

export const isDecal = (finishWord) => (finishWord & 0xff0000) !== 0;
