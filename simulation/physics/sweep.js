// Clearance along an arc is exact, not sampled: see geometry/orbits.js.
import { getInnerCorners, getInnerHalfLengthM, getInnerHalfWidthM } from "../geometry/boxes";
import { getLineEntryRad, getRectangleEntryRad } from "../geometry/orbits";
import { getTurnCenter } from "../kinematics";
import { getCurbProbe, getVehicleBox } from "../vehicle";

const { abs, cos, max, min, sign, sin, sqrt, tan } = Math;

/** A straight is swept as an arc of this radius, which deviates by 0.05 mm over 10 m. */
const STRAIGHT_RADIUS_M = 1e6;
const TOLERANCE_M = 0.0005;

const createShape = (box) => {
	const halfX = getInnerHalfLengthM(box);
	const halfY = getInnerHalfWidthM(box);
	return {
		box,
		halfX,
		halfY,
		cos: cos(box.headingRad),
		sin: sin(box.headingRad),
		reachM: sqrt(halfX * halfX + halfY * halfY) + box.cornerRadiusM,
		corners: getInnerCorners(box),
	};
};

/** Prepares `obstacles` and `curbs` for sweeps of `vehicle`. */
export const createSweepTargets = ({ vehicle, obstacles, curbs }) => ({
	vehicle,
	shapes: obstacles.map(createShape),
	curbProbes: curbs.map((curb) => ({ curb, ...getCurbProbe(vehicle, curb) })),
});

/** Returns `orbit` in the frame of `shape`, with the range of radii that the shape covers. */
const getLocalOrbit = (shape, orbit, turnSign) => {
	const deltaX = orbit.centerX - shape.box.x;
	const deltaY = orbit.centerY - shape.box.y;
	const centerX = deltaX * shape.cos + deltaY * shape.sin;
	const centerY = deltaY * shape.cos - deltaX * shape.sin;
	const nearX = max(0, abs(centerX) - shape.halfX);
	const nearY = max(0, abs(centerY) - shape.halfY);
	const farX = abs(centerX) + shape.halfX;
	const farY = abs(centerY) + shape.halfY;
	return {
		centerX,
		centerY,
		turnSign,
		toleranceRad: orbit.toleranceRad,
		minRadiusM: sqrt(nearX * nearX + nearY * nearY),
		maxRadiusM: sqrt(farX * farX + farY * farY),
	};
};

const getCornersEntryRad = (corners, shape, localOrbit, marginM, maxRad) => {
	let entryRad = maxRad;
	for (let index = 0; index < corners.length; index++) {
		const deltaX = corners[index].x - shape.box.x;
		const deltaY = corners[index].y - shape.box.y;
		const x = deltaX * shape.cos + deltaY * shape.sin;
		const y = deltaY * shape.cos - deltaX * shape.sin;
		entryRad = min(
			entryRad,
			getRectangleEntryRad(localOrbit, x, y, shape.halfX, shape.halfY, marginM, entryRad),
		);
	}
	return entryRad;
};

/**
 * Drives a segment from `pose` until the car would come closer than `clearanceM` to an obstacle of
 * `targets` or `curbClearanceM` to a curb. Returns the signed `distanceM` that is free, and as
 * `limit` the obstacle or curb that ends it early, or null. A car that is already closer may move
 * away.
 */
export const sweepSegment = (
	targets,
	pose,
	{ steerRad, distanceM },
	clearanceM,
	curbClearanceM = clearanceM,
) => {
	const { vehicle, shapes, curbProbes } = targets;
	const radiusM = steerRad === 0 ? STRAIGHT_RADIUS_M : vehicle.wheelbaseM / tan(steerRad);
	const center = getTurnCenter(pose, radiusM);
	const turnSign = sign(distanceM * radiusM);
	const toleranceRad = TOLERANCE_M / abs(radiusM);
	const orbit = { centerX: center.x, centerY: center.y, turnSign, toleranceRad };
	const body = createShape(getVehicleBox(vehicle, pose));
	const bodyOrbit = getLocalOrbit(body, orbit, -turnSign);
	let freeRad = abs(distanceM / radiusM) - toleranceRad;
	let limit = null;

	for (let obstacleIndex = 0; obstacleIndex < shapes.length; obstacleIndex++) {
		const shape = shapes[obstacleIndex];
		const deltaX = shape.box.x - body.box.x;
		const deltaY = shape.box.y - body.box.y;
		const rangeM = shape.reachM + body.reachM + clearanceM + bodyOrbit.maxRadiusM * freeRad;
		if (deltaX * deltaX + deltaY * deltaY > rangeM * rangeM) continue;
		const marginM = clearanceM + 2 * TOLERANCE_M + vehicle.cornerRadiusM + shape.box.cornerRadiusM;
		const shapeOrbit = getLocalOrbit(shape, orbit, turnSign);
		if (shapeOrbit.minRadiusM - bodyOrbit.maxRadiusM >= marginM) continue;
		if (bodyOrbit.minRadiusM - shapeOrbit.maxRadiusM >= marginM) continue;
		let entryRad = getCornersEntryRad(body.corners, shape, shapeOrbit, marginM, freeRad);
		entryRad = getCornersEntryRad(shape.corners, body, bodyOrbit, marginM, entryRad);
		if (entryRad < freeRad) {
			freeRad = entryRad;
			limit = shape.box;
		}
	}

	for (let curbIndex = 0; curbIndex < curbProbes.length; curbIndex++) {
		const { curb, points, radiusM: probeRadiusM } = curbProbes[curbIndex];
		if (abs(body.box.y - curb.y) > body.reachM + curbClearanceM + bodyOrbit.maxRadiusM * freeRad)
			continue;
		const lineY = curb.y + curb.roadSign * (curbClearanceM + 2 * TOLERANCE_M + probeRadiusM);
		for (let index = 0; index < points.length; index++) {
			const x = pose.x + points[index].x * body.cos - points[index].y * body.sin;
			const y = pose.y + points[index].x * body.sin + points[index].y * body.cos;
			const entryRad = getLineEntryRad(orbit, x, y, lineY, curb.roadSign);
			if (entryRad < freeRad) {
				freeRad = entryRad;
				limit = curb;
			}
		}
	}

	return { distanceM: limit ? sign(distanceM) * freeRad * abs(radiusM) : distanceM, limit };
};
