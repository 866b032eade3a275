// Closed-form leg sequences at full lock. Distances are signed, so the gear of each leg follows from
// the geometry. Nothing here checks clearance.
import { normalizeAngle } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";
import { getTurnCenter } from "../kinematics";
import { createArcLeg, FULL_LEFT, FULL_RIGHT } from "./routes";

const SIGNS = [1, -1];
const TEXT_KEY = "reposition";

const createStraight = (distanceM) => ({ textKey: TEXT_KEY, steerRad: 0, distanceM });

const createArc = (space, steerRad, turnRad) =>
	createArcLeg(space, TEXT_KEY, steerRad, normalizeAngle(turnRad));

/** Returns the arc–arc pairs that bring the car from `pose` onto the line through `linePose`. */
export const connectArcsToLine = (space, pose, linePose) => {
	const offsetM = toLocalPoint(linePose, pose).y;
	const headingRad = pose.headingRad - linePose.headingRad;

	return SIGNS.flatMap((steerSign) => {
		const cos =
			(1 + Math.cos(headingRad) + (steerSign * offsetM) / space.vehicle.turningRadiusM) / 2;
		if (Math.abs(cos) > 1) return [];
		return SIGNS.map((rootSign) => {
			const switchRad = rootSign * Math.acos(cos);
			return [
				createArc(space, steerSign * FULL_LEFT, switchRad - headingRad),
				createArc(space, steerSign * FULL_RIGHT, -switchRad),
			];
		});
	});
};

/** Returns the arc–arc and straight–arc pairs from `pose` onto the line through `linePose`. */
export const connectToLine = (space, pose, linePose) => {
	const offsetM = toLocalPoint(linePose, pose).y;
	const headingRad = pose.headingRad - linePose.headingRad;
	const arcOffsetM = space.vehicle.turningRadiusM * (1 - Math.cos(headingRad));
	const straightFirst = SIGNS.map((steerSign) => [
		createStraight((steerSign * arcOffsetM - offsetM) / Math.sin(headingRad)),
		createArc(space, steerSign * FULL_LEFT, -headingRad),
	]);
	return [
		...connectArcsToLine(space, pose, linePose),
		...straightFirst.filter(([straight]) => Number.isFinite(straight.distanceM)),
	];
};

/** Returns the arc–straight and straight–arc pairs from `pose` onto the left-lock circle at `center`. */
export const connectToLeftCircle = (space, pose, center) => {
	const radiusM = space.vehicle.turningRadiusM;

	const arcFirst = SIGNS.flatMap((steerSign) => {
		const firstCenter = getTurnCenter(pose, steerSign * radiusM);
		const deltaX = center.x - firstCenter.x;
		const deltaY = center.y - firstCenter.y;
		const lateralM = (1 - steerSign) * radiusM;
		const squaredLength = deltaX * deltaX + deltaY * deltaY - lateralM * lateralM;
		if (squaredLength < 0) return [];
		return SIGNS.map((direction) => {
			const straightM = direction * Math.sqrt(squaredLength);
			const tangentRad = Math.atan2(deltaY, deltaX) - Math.atan2(lateralM, straightM);
			return [
				createArc(space, steerSign * FULL_LEFT, tangentRad - pose.headingRad),
				createStraight(straightM),
			];
		});
	});

	const localCenter = toLocalPoint(pose, center);
	const cos = (localCenter.y + radiusM) / (2 * radiusM);
	const straightFirst = (Math.abs(cos) > 1 ? [] : SIGNS).map((rootSign) => {
		const turnRad = rootSign * Math.acos(cos);
		return [
			createStraight(localCenter.x + 2 * radiusM * Math.sin(turnRad)),
			createArc(space, FULL_RIGHT, turnRad),
		];
	});
	return [...arcFirst, ...straightFirst];
};
