import { toRadians } from "../geometry/angles";

/**
 * The limits of an ordinary driver's errors, each uniform. They are assumptions, not measurements of
 * people. Cues are chosen by how little these errors move the car.
 */
export const DRIVER_ERRORS = {
	/** Lining up two visible edges, as an angle of the sight line. */
	edgeRad: toRadians(0.5),
	/** Lining up with an unmarked position, such as the middle of a window. */
	unmarkedRad: toRadians(3),
	stopM: 0.05,
	parallelRad: toRadians(1.5),
	statedAngleRad: toRadians(5),
	statedDistanceFraction: 0.3,
	sideGapM: 0.2,
	headingRad: toRadians(1.5),
	fullLockRad: toRadians(1),
};
