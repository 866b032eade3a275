/**
 * @typedef {object} Family A Maneuver has these fields too, with those of its method.
 * @property {"street" | "lot"} siteType
 * @property {"curb" | "bay" | "lane"} goalRegion Where the car ends; it selects the pass criteria.
 * @property {string} templateId Selects the routine's template in routines/templates.js.
 * @property {boolean} hasApproach False when the car starts in the spot.
 * @property {boolean} [hasPrescribedMoves] The spot's size sets the ideal number of moves.
 * @property {boolean} [hasGapDrill] It offers the drill of simulation/gapDrill.
 * @property {"front" | "rear"} [passedEnd] On a street, the end of the spot that the path goes around.
 * @property {number} [bayAngleDeg] In a lot, the angle between the aisle and the bays.
 * @property {ReferenceScenario[]} referenceScenarios The sites that its routines are fitted on.
 * @property {{ family: string, method?: string }} [exit] The maneuver that leaves the spot again.
 * @property {Method[]} methods Each gives one maneuver on either side.
 *
 * @typedef {object} ReferenceScenario See layout/references.js.
 * @property {string} spotSize A key of REFERENCE_SIZE_RECORDS.
 * @property {string} obstacle
 * @property {number} [baseIndex] Of the scenario whose cues it keeps, all but one.
 * @property {boolean} [isForObstacle] Only a site with its `obstacle` tries it.
 * @property {string} [firstFor] The sites that try it first.
 *
 * @typedef {object} Method
 * @property {string} [method] Its name, in a family that has several.
 * @property {"forward" | "reverse"} entry The direction of its first turn.
 * @property {"forward" | "reverse"} [parkingEntry] For leaving a bay, how the car was parked in it.
 * @property {"two" | "three"} [moves]
 * @property {string} [aisleType] In a lot, the key of SpotSize.aisleFactors.
 */

const ORDINARY = { spotSize: "ordinary", obstacle: "none" };
const VERY_TIGHT = { spotSize: "veryTight", obstacle: "none" };
const GAP_REFERENCES = [ORDINARY, { ...VERY_TIGHT, baseIndex: 0, firstFor: "tight" }];
/** A narrow aisle takes another entry, which has no cue in common with the ordinary one. */
const BAY_REFERENCES = [ORDINARY, { ...VERY_TIGHT, firstFor: "veryTight" }];

/** @type {Record<string, Family>} */
export const FAMILY_RECORDS = {
	parallel: {
		siteType: "street",
		goalRegion: "curb",
		templateId: "parallel",
		hasApproach: true,
		hasPrescribedMoves: true,
		hasGapDrill: true,
		passedEnd: "front",
		referenceScenarios: [
			...GAP_REFERENCES,
			{ ...VERY_TIGHT, obstacle: "van", baseIndex: 1, isForObstacle: true },
		],
		exit: { family: "pullOut" },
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
		referenceScenarios: GAP_REFERENCES,
		methods: [{ entry: "forward" }],
	},
	forwardParallel: {
		siteType: "street",
		goalRegion: "curb",
		templateId: "forwardParallel",
		hasApproach: true,
		passedEnd: "rear",
		referenceScenarios: [
			VERY_TIGHT,
			{ ...VERY_TIGHT, obstacle: "highCurb", firstFor: "blockedOverhang" },
		],
		exit: { family: "pullOut" },
		methods: [{ entry: "forward" }],
	},
	perpendicular: {
		siteType: "lot",
		goalRegion: "bay",
		templateId: "bay",
		hasApproach: true,
		bayAngleDeg: 90,
		referenceScenarios: [...BAY_REFERENCES, { spotSize: "tight", obstacle: "none" }],
		methods: [
			{
				method: "reverse",
				entry: "reverse",
				aisleType: "reverse",
				exit: { family: "bayExit", method: "forward" },
			},
			{
				method: "forward",
				entry: "forward",
				aisleType: "forward",
				exit: { family: "bayExit", method: "perpendicular" },
			},
		],
	},
	angled: {
		siteType: "lot",
		goalRegion: "bay",
		templateId: "bay",
		hasApproach: true,
		bayAngleDeg: 60,
		referenceScenarios: [...BAY_REFERENCES, { spotSize: "tight", obstacle: "van" }],
		exit: { family: "bayExit", method: "angled" },
		methods: [{ entry: "forward", aisleType: "angled" }],
	},
	bayExit: {
		siteType: "lot",
		goalRegion: "lane",
		templateId: "bayExit",
		hasApproach: false,
		bayAngleDeg: 90,
		// A close van hides the most, so its routine is the likeliest to hold everywhere.
		referenceScenarios: ["van", "none", "markedSpot"].map((obstacle) => ({
			...VERY_TIGHT,
			obstacle,
		})),
		methods: [
			{ method: "perpendicular", entry: "reverse", parkingEntry: "forward", aisleType: "forward" },
			{
				method: "angled",
				entry: "reverse",
				parkingEntry: "forward",
				aisleType: "angled",
				bayAngleDeg: 60,
			},
			{ method: "forward", entry: "forward", parkingEntry: "reverse", aisleType: "reverse" },
		],
	},
};
