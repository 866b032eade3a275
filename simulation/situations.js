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
 * @property {boolean} [keepsSite] It changes nothing that stands still, so it suits a custom spot.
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
};

export const getSituation = (scenario) => SITUATION_RECORDS[scenario.obstacle];
