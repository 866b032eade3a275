import { MAX_STEER_RAD } from "../vehicle";

/**
 * A routine is a table of rules by id. A rule either drives or looks.
 *
 * @typedef {object} DrivingRule
 * @property {string} textKey Its title and explanation.
 * @property {1 | -1} direction
 * @property {number} steerRad
 * @property {Function} [getSegments] Replaces `steerRad` where the steering varies.
 * @property {import("./cues").Cue} cue
 * @property {string | null} next The rule after `cue`; null ends the routine.
 * @property {{ cue: import("./cues").Cue, next: string }[]} stops Each may end the leg sooner.
 * @property {string} [onPassed] The rule for a car that is already beyond `cue`.
 * @property {string} [onCurb] The rule after a tire has touched the curb.
 * @property {number} [maxCount] After this many uses, the driver starts again.
 * @property {boolean} [isTurn] The wheel changes at `cue`, and the review times that change.
 * @property {string} [fixId] The fault that it corrects; the ideal path avoids such rules.
 * @property {(pose) => boolean} [hasFault] Tells whether a car at `pose` has that fault.
 * @property {string} [observation] The safety check before moving.
 * @property {"left" | "right"} [signal]
 *
 * @typedef {object} CheckRule
 * @property {(space, pose, driver, useCounts) => string | null} getNext `driver.estimateM` judges a
 *   distance to within `driver.uncertaintyFraction`, and `useCounts` is by rule id.
 */

export const FULL_LEFT = MAX_STEER_RAD;
export const FULL_RIGHT = -MAX_STEER_RAD;

/** The `next` of a rule after which the maneuver cannot work. */
export const RESTART = "restart";

/** The cost of a judged position, which is taught only where nothing lines up. */
export const JUDGED_CUE_COST = 20;

export const PARALLEL_CUE = { cueType: "parallel" };

export const createRollCue = (distanceM) => ({ cueType: "roll", distanceM });

export const createAngleCue = (angleRad) => ({ cueType: "angle", angleRad });

export const createStop = (targetId, gapM, next) => ({
	cue: { cueType: "gap", targetId, gapM },
	next,
});

export const createRule = (textKey, direction, steerRad, fields) => ({
	textKey,
	direction,
	steerRad,
	stops: [],
	next: null,
	...fields,
});
