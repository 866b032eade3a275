/**
 * @typedef {object} Family A Maneuver has these fields too, with those of its method.
 * @property {"street" | "lot"} siteType
 * @property {"curb" | "bay" | "lane"} goalRegion Where the car ends; it selects the pass criteria.
 * @property {string} templateId Selects the routine's template in routines/templates.js.
 * @property {boolean} hasApproach False when the car starts in the spot.
 * @property {boolean} [hasPrescribedMoves] The spot's size sets the ideal number of moves.
 * @property {"front" | "rear"} [passedEnd] On a street, the end of the spot that the path goes around.
 * @property {number} [bayAngleDeg] In a lot, the angle between the aisle and the bays.
 * @property {Method[]} methods Each gives one maneuver on either side.
 *
 * @typedef {object} Method
 * @property {string} [method] Its name, in a family that has several.
 * @property {"forward" | "reverse"} entry
 * @property {"two" | "three"} [moves]
 * @property {string} [aisleType] In a lot, the key of SpotSize.aisleFactors.
 */

/** @type {Record<string, Family>} */
export const FAMILY_RECORDS = {
	parallel: {
		siteType: "street",
		goalRegion: "curb",
		templateId: "parallel",
		hasApproach: true,
		hasPrescribedMoves: true,
		passedEnd: "front",
		methods: [
			{ method: "three", entry: "reverse", moves: "three" },
			{ method: "two", entry: "reverse", moves: "two" },
		],
	},
	pullOut: {
		siteType: "street",
		goalRegion: "lane",
		templateId: "pullOut",
		hasApproach: false,
		passedEnd: "front",
		methods: [{ entry: "forward" }],
	},
	forwardParallel: {
		siteType: "street",
		goalRegion: "curb",
		templateId: "forwardParallel",
		hasApproach: true,
		passedEnd: "rear",
		methods: [{ entry: "forward" }],
	},
	perpendicular: {
		siteType: "lot",
		goalRegion: "bay",
		templateId: "bay",
		hasApproach: true,
		bayAngleDeg: 90,
		methods: [
			{ method: "reverse", entry: "reverse", aisleType: "reverse" },
			{ method: "forward", entry: "forward", aisleType: "forward" },
		],
	},
	angled: {
		siteType: "lot",
		goalRegion: "bay",
		templateId: "bay",
		hasApproach: true,
		bayAngleDeg: 60,
		methods: [{ entry: "forward", aisleType: "angled" }],
	},
};
