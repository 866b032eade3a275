// A collider is { target, isCollision, isNear(carBox), getClearanceM(pose, carBox, outputPoint) }.
// `isNear` is the broad phase, and `getClearanceM` writes the car's nearest point to `outputPoint`.
// One with `isForMirrors` tests the door mirrors instead of the body.
import {
	areBoxesNear,
	getBoxClearanceM,
	getInnerHalfLengthM,
	getInnerHalfWidthM,
	getPointClearanceM,
	isSmallBoxNear,
} from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { getTargetType } from "../layout/elements";
import { getCornerCenters, getCurbProbe, getVehicleBox } from "../vehicle";
import { getBoxAtMirrorHeight, getMirrorProbe } from "./doorMirrors";

const HARMLESS_TARGETS = ["curb", "bounds"];
const BROAD_PHASE_MARGIN_M = 1;
/** A contact this close to a rounded corner is named after the corner. */
const CORNER_EXTENT_M = 0.15;
/** A tire that meets a normal curb faster than this would be damaged or mount it. */
export const MAX_CURB_TOUCH_SPEED_MPS = 3 / 3.6;

const carBox = {};
const scratchPoint = { x: 0, y: 0, z: 0 };
const contactPoint = { x: 0, y: 0 };

const createBoxCollider = (target, box) => ({
	target,
	isCollision: true,
	isNear: (vehicleBox) => areBoxesNear(vehicleBox, box, BROAD_PHASE_MARGIN_M),
	getClearanceM: (pose, vehicleBox, outputPoint) => getBoxClearanceM(vehicleBox, box, outputPoint),
});

/** A road user's collider only has to detect an overlap. */
export const createBodyCollider = (body) => ({
	...createBoxCollider(body.target, body),
	isNear: (vehicleBox) => body.isActive && isSmallBoxNear(vehicleBox, body, 0),
});

/** The circles at the car-frame `points` stay on the side of `line` that its normal points to. */
const createLineCollider = (target, { points, radiusM }, line) => {
	const getDistanceM = ({ x, y }) => (x - line.x) * line.normalX + (y - line.y) * line.normalY;

	const getLineClearanceM = (pose, vehicleBox, outputPoint) => {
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

	return {
		target,
		isCollision: !HARMLESS_TARGETS.includes(target),
		isNear: (vehicleBox) => getDistanceM(vehicleBox) <= vehicleBox.lengthM,
		getClearanceM: getLineClearanceM,
	};
};

const createCurbCollider = (curb, probe) =>
	createLineCollider(getTargetType(curb), probe, {
		x: 0,
		y: curb.y,
		normalX: 0,
		normalY: curb.roadSign,
	});

/** The circles at the car-frame `points` stay outside `box`. */
const createCircleCollider = (target, { points, radiusM }, box) => ({
	...createBoxCollider(target, box),
	getClearanceM: (pose, vehicleBox, outputPoint) => {
		let minDistanceM = Infinity;
		for (let index = 0; index < points.length; index++) {
			const distanceM = getPointClearanceM(box, toWorldPoint(pose, points[index], scratchPoint));
			if (distanceM >= minDistanceM) continue;
			minDistanceM = distanceM;
			outputPoint.x = scratchPoint.x;
			outputPoint.y = scratchPoint.y;
		}
		return minDistanceM - radiusM;
	},
});

const createMirrorColliders = (vehicle, obstacles, curbs) => {
	const probe = getMirrorProbe(vehicle);
	return [
		...obstacles.flatMap((obstacle) => {
			const box = getBoxAtMirrorHeight(obstacle, probe);
			return box ? [createCircleCollider(obstacle.obstacleType, probe, box)] : [];
		}),
		...curbs
			.filter(({ heightM }) => heightM > probe.bottomZ)
			.map((curb) => createCurbCollider(curb, probe)),
	].map((collider) => ({ ...collider, isForMirrors: true }));
};

/** Returns the colliders of everything in `layout` that does not move. */
export const createStaticColliders = ({ vehicle, obstacles, curbs, bounds }) => {
	const bodyProbe = { points: getCornerCenters(vehicle), radiusM: vehicle.cornerRadiusM };

	return [
		...obstacles.map((obstacle) => createBoxCollider(obstacle.obstacleType, obstacle)),
		...curbs.map((curb) => createCurbCollider(curb, getCurbProbe(vehicle, curb))),
		...createMirrorColliders(vehicle, obstacles, curbs),
		createLineCollider("bounds", bodyProbe, { x: bounds.minX, y: 0, normalX: 1, normalY: 0 }),
		createLineCollider("bounds", bodyProbe, { x: bounds.maxX, y: 0, normalX: -1, normalY: 0 }),
	];
};

/**
 * Returns the distance from `vehicle` at `pose` to the nearest collider: negative in an overlap, and
 * Infinity when none is near.
 */
export const getClearanceM = (colliders, vehicle, pose) => {
	getVehicleBox(vehicle, pose, carBox);
	let minClearanceM = Infinity;
	for (let index = 0; index < colliders.length; index++) {
		if (!colliders[index].isNear(carBox)) continue;
		const clearanceM = colliders[index].getClearanceM(pose, carBox, contactPoint);
		if (clearanceM < minClearanceM) minClearanceM = clearanceM;
	}
	return minClearanceM;
};

const getCarPart = (isTire, isMirror) => {
	const { x, y } = toLocalPoint(carBox, contactPoint);
	if (isMirror) return y > 0 ? "mirrorLeft" : "mirrorRight";
	const isAtEnd = isTire || Math.abs(x) > getInnerHalfLengthM(carBox) - CORNER_EXTENT_M;
	const isAtSide = Math.abs(y) > getInnerHalfWidthM(carBox) + CORNER_EXTENT_M / 3;
	if (!isAtEnd) return y > 0 ? "left" : "right";
	const end = x > 0 ? "front" : "rear";
	return isAtSide ? `${end}${y > 0 ? "Left" : "Right"}` : end;
};

/** Describes where `vehicle` at `pose` meets `colliders[colliderIndex]` at `speedMps`. */
export const createContact = (colliders, colliderIndex, vehicle, pose, speedMps = 0) => {
	const {
		target,
		isCollision,
		isForMirrors,
		getClearanceM: locateContact,
	} = colliders[colliderIndex];
	locateContact(pose, getVehicleBox(vehicle, pose, carBox), contactPoint);
	const carPart = getCarPart(target === "curb", isForMirrors);
	const isCurbStrike = target === "curb" && Math.abs(speedMps) > MAX_CURB_TOUCH_SPEED_MPS;
	return {
		target,
		carPart,
		isCollision: isCollision || isCurbStrike,
		colliderIndex,
		...contactPoint,
	};
};
