// The nominal geometry of a reverse parallel entry, from which both the routine and the tilt of the
// curb-side mirror follow. R is the turning radius, W the width and θ the angle to the curb.

/** The distance from the curb to the outer side of a typical parked car. */
export const ROW_WIDTH_M = 1.98;

/**
 * The curb distance at which the last arc would end. It is short of the 20 cm that the routine aims
 * for: the arc stops when the tire nears the curb, and straightening forward moves the car out. An
 * entry that is too deep then corrects itself, which one that is too shallow cannot.
 */
export const ARC_CURB_DISTANCE_M = 0.15;

/** With a wider gap the two arcs leave room for a straight between them. */
export const NOMINAL_SIDE_GAPS_M = { two: 0.6, three: 1 };

/** The part of the sideways travel that the straight of the three-move method covers at least. */
const MIN_STRAIGHT_SHIFT_M = 0.1;

/** Two opposite arcs of θ each move the car sideways by 2R(1 − cos θ). */
export const getEntryAngleRad = ({ turningRadiusM }, moves, maxAngleRad) => {
	const getAngleRad = (shiftM) => Math.acos(1 - shiftM / (2 * turningRadiusM));
	const shiftM = ROW_WIDTH_M + NOMINAL_SIDE_GAPS_M[moves] - ARC_CURB_DISTANCE_M;
	return moves === "two"
		? getAngleRad(shiftM)
		: Math.min(maxAngleRad, getAngleRad(shiftM - MIN_STRAIGHT_SHIFT_M));
};

/**
 * Returns how far behind the rear axle the curb crosses the line `sideM` from the car's axis when the
 * last arc has to begin: a sin θ + (sideM + R) cos θ = R + W / 2 + ARC_CURB_DISTANCE_M.
 */
export const getCurbCrossingM = (vehicle, angleRad, sideM) => {
	const { turningRadiusM, widthM } = vehicle;
	const centerY = turningRadiusM + widthM / 2 + ARC_CURB_DISTANCE_M;
	return (centerY - (sideM + turningRadiusM) * Math.cos(angleRad)) / Math.sin(angleRad);
};
