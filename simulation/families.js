/**
 * @typedef {object} Family
 * @property {"street" | "lot"} siteType
 * @property {"curb" | "bay" | "lane"} goalRegion Where the car ends; it selects the pass criteria.
 * @property {boolean} hasApproach False when the car starts in the spot.
 * @property {"moves" | "entry" | null} methodField The Maneuver field that tells its methods apart.
 * @property {"front" | "rear"} [passedEnd] On a street, the end of the spot that the path goes around.
 * @property {number} [bayAngleDeg] In a lot, the angle between the aisle and the bays.
 */

/** @type {Record<string, Family>} */
export const FAMILY_RECORDS = {
	parallel: {
		siteType: "street",
		goalRegion: "curb",
		hasApproach: true,
		methodField: "moves",
		passedEnd: "front",
	},
	pullOut: {
		siteType: "street",
		goalRegion: "lane",
		hasApproach: false,
		methodField: null,
		passedEnd: "front",
	},
	forwardParallel: {
		siteType: "street",
		goalRegion: "curb",
		hasApproach: true,
		methodField: null,
		passedEnd: "rear",
	},
	perpendicular: {
		siteType: "lot",
		goalRegion: "bay",
		hasApproach: true,
		methodField: "entry",
		bayAngleDeg: 90,
	},
	angled: {
		siteType: "lot",
		goalRegion: "bay",
		hasApproach: true,
		methodField: null,
		bayAngleDeg: 60,
	},
};
