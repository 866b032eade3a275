// Clearance along an arc is exact, not sampled: see geometry/orbits.js.
import { getInnerCorners, getInnerHalfLengthM, getInnerHalfWidthM } from "../geometry/boxes";
import { toWorldPoint } from "../geometry/frames";
import { getLineEntryRad, getRectangleEntryRad } from "../geometry/orbits";
import { getTurnCenter } from "../kinematics";
import { getCurbProbe, getVehicleBox } from "../vehicle";
import { getBoxAtMirrorHeight, getMirrorProbe, MIRROR_REACH_M } from "./doorMirrors";

const { abs, cos, max, min, sign, sin, sqrt, tan } = Math;

/** A straight is swept as an arc of this radius, which deviates by 0.05 mm over 10 m. */
const STRAIGHT_RADIUS_M = 1e6;
const TOLERANCE_M = 0.0005;
/** A driver sees a door mirror and what it passes directly, so it keeps this fraction of a clearance. */
const MIRROR_CLEARANCE_FRACTION = 0.5;

const mirrorCenters = [
	{ x: 0, y: 0, z: 0 },
	{ x: 0, y: 0, z: 0 },
];

const createShape = (box, mirrorShape = null) => {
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
		mirrorShape,
	};
};

/** Prepares `obstacles` and `curbs` for sweeps of `vehicle`. */
export const createSweepTargets = ({ vehicle, obstacles, curbs }) => {
	const mirrorProbe = getMirrorProbe(vehicle);
	const createMirrorShape = (obstacle) => {
		const box = mirrorProbe.points.length > 0 && getBoxAtMirrorHeight(obstacle, mirrorProbe);
		return box ? createShape(box) : null;
	};
	return {
		vehicle,
		mirrorProbe,
		shapes: obstacles.map((obstacle) => createShape(obstacle, createMirrorShape(obstacle))),
		curbProbes: curbs.map((curb) => ({
			curb,
			probes: [
				getCurbProbe(vehicle, curb),
				...(curb.heightM > mirrorProbe.bottomZ ? [mirrorProbe] : []),
			],
		})),
	};
};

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
	const { vehicle, mirrorProbe, shapes, curbProbes } = targets;
	const radiusM = steerRad === 0 ? STRAIGHT_RADIUS_M : vehicle.wheelbaseM / tan(steerRad);
	const center = getTurnCenter(pose, radiusM);
	const turnSign = sign(distanceM * radiusM);
	const toleranceRad = TOLERANCE_M / abs(radiusM);
	const orbit = { centerX: center.x, centerY: center.y, turnSign, toleranceRad };
	const body = createShape(getVehicleBox(vehicle, pose));
	const bodyOrbit = getLocalOrbit(body, orbit, -turnSign);
	let freeRad = abs(distanceM / radiusM) - toleranceRad;
	let limit = null;
	for (let index = 0; index < mirrorProbe.points.length; index++)
		toWorldPoint(pose, mirrorProbe.points[index], mirrorCenters[index]);
	const mirrorMarginM =
		MIRROR_CLEARANCE_FRACTION * clearanceM + 2 * TOLERANCE_M + mirrorProbe.radiusM;

	for (let obstacleIndex = 0; obstacleIndex < shapes.length; obstacleIndex++) {
		const shape = shapes[obstacleIndex];
		const deltaX = shape.box.x - body.box.x;
		const deltaY = shape.box.y - body.box.y;
		const rangeM = shape.reachM + body.reachM + clearanceM + bodyOrbit.maxRadiusM * freeRad;
		if (deltaX * deltaX + deltaY * deltaY > rangeM * rangeM) continue;
		const marginM = clearanceM + 2 * TOLERANCE_M + vehicle.cornerRadiusM + shape.box.cornerRadiusM;
		const shapeOrbit = getLocalOrbit(shape, orbit, turnSign);
		if (shapeOrbit.minRadiusM - bodyOrbit.maxRadiusM >= marginM + MIRROR_REACH_M) continue;
		if (bodyOrbit.minRadiusM - shapeOrbit.maxRadiusM >= marginM + MIRROR_REACH_M) continue;
		let entryRad = getCornersEntryRad(body.corners, shape, shapeOrbit, marginM, freeRad);
		entryRad = getCornersEntryRad(shape.corners, body, bodyOrbit, marginM, entryRad);
		const { mirrorShape } = shape;
		if (mirrorShape) {
			entryRad = getCornersEntryRad(
				mirrorCenters,
				mirrorShape,
				getLocalOrbit(mirrorShape, orbit, turnSign),
				mirrorMarginM + mirrorShape.box.cornerRadiusM,
				entryRad,
			);
		}
		if (entryRad < freeRad) {
			freeRad = entryRad;
			limit = shape.box;
		}
	}

	for (let curbIndex = 0; curbIndex < curbProbes.length; curbIndex++) {
		const { curb, probes } = curbProbes[curbIndex];
		if (abs(body.box.y - curb.y) > body.reachM + curbClearanceM + bodyOrbit.maxRadiusM * freeRad)
			continue;
		for (let probeIndex = 0; probeIndex < probes.length; probeIndex++) {
			const { points, radiusM: probeRadiusM } = probes[probeIndex];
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
	}

	return { distanceM: limit ? sign(distanceM) * freeRad * abs(radiusM) : distanceM, limit };
};
