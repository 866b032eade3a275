// Closed-form pairs of segments at full lock. Distances are signed, so the gear of each segment follows
// from the geometry. Nothing here checks clearance.
import { normalizeAngle } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";
import { FULL_LEFT } from "./rules";

const SIGNS = [1, -1];

/**
 * Returns the arc–arc and straight–arc pairs from `pose` onto the line through `linePose`. An arc from
 * the heading α to β moves the car R(cos α − cos β) sideways, with R negative at right lock.
 */
export const connectToLine = ({ turningRadiusM }, pose, linePose) => {
	const offsetM = toLocalPoint(linePose, pose).y;
	const headingRad = pose.headingRad - linePose.headingRad;
	const createArc = (steerSign, turnRad) => ({
		steerRad: steerSign * FULL_LEFT,
		distanceM: steerSign * turningRadiusM * normalizeAngle(turnRad),
	});

	return SIGNS.flatMap((steerSign) => {
		const switchRad = Math.acos(
			(1 + Math.cos(headingRad) + (steerSign * offsetM) / turningRadiusM) / 2,
		);
		const straightM =
			(steerSign * turningRadiusM * (1 - Math.cos(headingRad)) - offsetM) / Math.sin(headingRad);
		return [
			...SIGNS.map((rootSign) => [
				createArc(steerSign, rootSign * switchRad - headingRad),
				createArc(-steerSign, -rootSign * switchRad),
			]),
			[{ steerRad: 0, distanceM: straightM }, createArc(steerSign, -headingRad)],
		];
	}).filter(([first]) => Number.isFinite(first.distanceM));
};
