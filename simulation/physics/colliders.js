// A collider is { target, isCollision, getClearanceM(pose, carBox, outputPoint) }. It writes the
// car's nearest point to `outputPoint`, and may return Infinity when the car is far away.
import {
	areBoxesNear,
	getBoxClearanceM,
	getInnerHalfLengthM,
	getInnerHalfWidthM,
} from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { getCornerCenters, getCurbProbe, getVehicleBox } from "../vehicle";

const BROAD_PHASE_MARGIN_M = 1;
/** A contact this close to a rounded corner is named after the corner. */
const CORNER_EXTENT_M = 0.15;

const carBox = {};
const scratchPoint = { x: 0, y: 0, z: 0 };
const contactPoint = { x: 0, y: 0 };

export const createBoxCollider = (target, box) => ({
	target,
	isCollision: true,
	getClearanceM: (pose, vehicleBox, outputPoint) =>
		box.isActive !== false && areBoxesNear(vehicleBox, box, BROAD_PHASE_MARGIN_M)
			? getBoxClearanceM(vehicleBox, box, outputPoint)
			: Infinity,
});

/** The circles at the car-frame `points` stay on the side of `line` that its normal points to. */
const createLineCollider = (target, { points, radiusM }, line) => {
	const getDistanceM = ({ x, y }) => (x - line.x) * line.normalX + (y - line.y) * line.normalY;

	const getLineClearanceM = (pose, vehicleBox, outputPoint) => {
		if (getDistanceM(vehicleBox) > vehicleBox.lengthM) return Infinity;
		let minDistanceM = Infinity;
		for (let index = 0; index < points.length; index++) {
			const distanceM = getDistanceM(toWorldPoint(pose, points[index], scratchPoint));
			if (distanceM >= minDistanceM) continue;
			minDistanceM = distanceM;
			outputPoint.x = scratchPoint.x - radiusM * line.normalX;
			outputPoint.y = scratchPoint.y - radiusM * line.normalY;
		}
		return minDistanceM - radiusM;
	};

	return { target, isCollision: target === "highCurb", getClearanceM: getLineClearanceM };
};

/** Returns the colliders of everything in `layout` that does not move. */
export const createSiteColliders = ({ vehicle, obstacles, curbs, bounds }) => {
	const bodyProbe = { points: getCornerCenters(vehicle), radiusM: vehicle.cornerRadiusM };

	return [
		...obstacles.map((obstacle) => createBoxCollider(obstacle.obstacleType, obstacle)),
		...curbs.map((curb) =>
			createLineCollider(curb.isHigh ? "highCurb" : "curb", getCurbProbe(vehicle, curb), {
				x: 0,
				y: curb.y,
				normalX: 0,
				normalY: curb.roadSign,
			}),
		),
		createLineCollider("bounds", bodyProbe, { x: bounds.minX, y: 0, normalX: 1, normalY: 0 }),
		createLineCollider("bounds", bodyProbe, { x: bounds.maxX, y: 0, normalX: -1, normalY: 0 }),
	];
};

/** Returns the distance from `vehicle` at `pose` to the nearest collider; negative in overlap. */
export const getClearanceM = (colliders, vehicle, pose) => {
	getVehicleBox(vehicle, pose, carBox);
	let minClearanceM = Infinity;
	for (let index = 0; index < colliders.length; index++) {
		const clearanceM = colliders[index].getClearanceM(pose, carBox, contactPoint);
		if (clearanceM < minClearanceM) minClearanceM = clearanceM;
	}
	return minClearanceM;
};

const getCarPart = (isTire) => {
	const { x, y } = toLocalPoint(carBox, contactPoint);
	const isAtEnd = isTire || Math.abs(x) > getInnerHalfLengthM(carBox) - CORNER_EXTENT_M;
	const isAtSide = Math.abs(y) > getInnerHalfWidthM(carBox) + CORNER_EXTENT_M / 3;
	if (!isAtEnd) return y > 0 ? "left" : "right";
	const end = x > 0 ? "front" : "rear";
	return isAtSide ? `${end}${y > 0 ? "Left" : "Right"}` : end;
};

/** Describes where `vehicle` at `pose` meets `colliders[colliderIndex]`. */
export const createContact = (colliders, colliderIndex, vehicle, pose) => {
	const { target, isCollision, getClearanceM: locateContact } = colliders[colliderIndex];
	locateContact(pose, getVehicleBox(vehicle, pose, carBox), contactPoint);
	const carPart = getCarPart(target === "curb");
	return { target, carPart, isCollision, colliderIndex, ...contactPoint };
};
