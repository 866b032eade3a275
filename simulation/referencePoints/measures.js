import { findMinimum } from "../search";

/** The distances that a caption states, because a driver can picture them. */
export const MEASURES_M = {
	oneFinger: 0.017,
	twoFingers: 0.035,
	threeFingers: 0.06,
	handWidth: 0.1,
	wideHand: 0.125,
	handLength: 0.16,
	shoeLength: 0.3,
	armLength: 0.6,
	longArm: 0.75,
	doorWidth: 1,
	wideDoor: 1.2,
};

/** Returns the key of MEASURES_M that is nearest to `distanceM`. */
export const findNearestMeasure = (distanceM) =>
	findMinimum(Object.keys(MEASURES_M), (name) => Math.abs(MEASURES_M[name] - distanceM));

export const roundToMeasureM = (distanceM) => MEASURES_M[findNearestMeasure(distanceM)];
