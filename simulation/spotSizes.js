/**
 * @typedef {object} SpotSize
 * @property {number} lengthMarginM A parallel spot's length beyond the car's.
 * @property {number} widthMarginM A bay's width beyond the car's.
 * @property {Record<string, number>} aisleFactors The aisle for each `aisleType` of a maneuver, as
 *   a multiple of the radius that the outer front corner sweeps at full lock.
 * @property {string} [ordinaryAisleType] The `aisleType` that meets an ordinary aisle at this size.
 * @property {{ min: number, max: number }} correctionCounts Those of an ideal reverse parallel park.
 */

/** The width of most aisles between perpendicular bays. */
export const ORDINARY_AISLE_M = 6;

/** @type {Record<string, SpotSize>} */
export const SPOT_SIZE_RECORDS = {
	roomy: {
		lengthMarginM: 1.8,
		widthMarginM: 1,
		aisleFactors: { forward: 1.35, reverse: 1.1, angled: 0.8 },
		correctionCounts: { min: 0, max: 0 },
	},
	medium: {
		lengthMarginM: 1.2,
		widthMarginM: 0.8,
		aisleFactors: { forward: 1.35, reverse: 1, angled: 0.72 },
		correctionCounts: { min: 0, max: 0 },
	},
	tight: {
		lengthMarginM: 0.9,
		widthMarginM: 0.65,
		aisleFactors: { forward: 1, reverse: 0.9, angled: 0.62 },
		ordinaryAisleType: "forward",
		correctionCounts: { min: 1, max: 1 },
	},
	veryTight: {
		lengthMarginM: 0.7,
		widthMarginM: 0.5,
		aisleFactors: { forward: 0.92, reverse: 0.82, angled: 0.6 },
		correctionCounts: { min: 1, max: 2 },
	},
};

export const REFERENCE_SIZE_RECORDS = {
	...SPOT_SIZE_RECORDS,
	/** Its routine serves both roomy and medium: the shorter gap, and a bay between the two. */
	ordinary: { ...SPOT_SIZE_RECORDS.medium, widthMarginM: 0.9 },
};
