import { toRadians } from "./geometry/angles";

/**
 * What a situation changes in a plain spot. The passed neighbor is the one that the path goes around.
 * @typedef {object} Situation
 * @property {string} [neighborStyle] The body style of the passed neighbor.
 * @property {number} [neighborSkewRad] How far the car in front, or the passed neighbor, is turned.
 * @property {boolean} [hasPost] A post behind the curb, or a pillar on the bay's line.
 * @property {boolean} [hasHighCurb]
 * @property {boolean} [blocksOverhang] The bumpers may not swing over the curb.
 * @property {boolean} [isMarked] Painted lines limit the spot instead of the neighbors.
 * @property {boolean} [hasTraffic]
 * @property {{ front?: string, rear?: string }} [ends] The EndType of each end that is not a car.
 * @property {number} [rowCarCount] The parked cars at each end that has them, if not two.
 * @property {number} [lengthFactor] The spot's length in car lengths, whatever the spot size.
 * @property {(maneuver: object) => boolean} [isOffered] By default, every maneuver has it.
 * @property {boolean} [keepsSite] It changes nothing that stands still, so it suits a custom spot.
 *
 * Only the site of a road test has these:
 * @property {number} [lengthM]
 * @property {number} [widthM]
 * @property {number} [maxCurbDistanceM]
 * @property {boolean} [isCentered] The car ends in the middle of the spot, however long that is.
 */

/** @type {Record<string, Situation>} */
export const SITUATION_RECORDS = {
	none: { keepsSite: true },
	angledCar: { neighborSkewRad: toRadians(6) },
	post: { hasPost: true, blocksOverhang: true },
	van: { neighborStyle: "van" },
	highCurb: { hasHighCurb: true, blocksOverhang: true },
	markedSpot: { isMarked: true },
	traffic: { hasTraffic: true, keepsSite: true },
	cones: {
		ends: { front: "cone", rear: "cone" },
		isOffered: ({ passedEnd }) => passedEnd === "front",
	},
	singleCar: {
		ends: { rear: "none" },
		rowCarCount: 1,
		lengthFactor: 2,
		isOffered: ({ siteType, entry }) => siteType === "street" && entry === "reverse",
	},
};

export const getSituation = (scenario) => SITUATION_RECORDS[scenario.obstacle];

export const isSizedBySpotSize = ({ lengthM, lengthFactor }) => !lengthM && !lengthFactor;
