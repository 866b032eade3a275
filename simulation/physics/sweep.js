// Clearance along an arc is exact, not sampled: see geometry/orbits.js. This is the planner's inner
// loop, so it converts between frames with the sine and cosine that each shape keeps.
import {
	getBoxBounds,
	getInnerCorners,
	getInnerHalfLengthM,
	getInnerHalfWidthM,
} from "../geometry/boxes";
import { getLineEntryRad, getShapeEntryRad } from "../geometry/orbits";
import { getCurbProbe } from "../vehicle";
import { getBoxAtMirrorHeight, getMirrorProbe } from "./doorMirrors";
import {
	createSweptBody,
	isStartOfOrbit,
	moveCornersAndMirrors,
	startOrbit,
	TOLERANCE_M,
} from "./sweptBody";

const { abs, cos, max, sign, sin } = Math;

/** More than the tolerances of the narrow phase add up to. */
const BROAD_PHASE_MARGIN_M = 0.005;
/** A driver sees a door mirror and what it passes directly, so it keeps this fraction of a clearance. */
const MIRROR_CLEARANCE_FRACTION = 0.5;

const createShape = (box, mirrorShape = null) => ({
	box,
	x: box.x,
	y: box.y,
	halfX: getInnerHalfLengthM(box),
	halfY: getInnerHalfWidthM(box),
	cos: cos(box.headingRad),
	sin: sin(box.headingRad),
	corners: getInnerCorners(box),
	bounds: getBoxBounds(box),
	mirrorShape,
	/** Along `clearOrbit` it is known to stay `clearM` away for `clearRad`. */
	clearOrbit: null,
	clearM: 0,
	clearRad: 0,
});

/** Prepares `obstacles` and `curbs` for sweeps of `vehicle`. Each sweep moves `body` to its start. */
export const createSweepTargets = ({ vehicle, obstacles, curbs }) => {
	const mirrorProbe = getMirrorProbe(vehicle);
	const createMirrorShape = (obstacle) => {
		const box = mirrorProbe.points.length > 0 && getBoxAtMirrorHeight(obstacle, mirrorProbe);
		return box ? createShape(box) : null;
	};
	return {
		vehicle,
		mirrorProbe,
		body: createSweptBody(vehicle, mirrorProbe.points),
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

const hasTargetWithin = ({ shapes, curbProbes }, x, rangeM) =>
	curbProbes.length > 0 ||
	shapes.some(({ bounds }) => bounds.minX - x < rangeM && x - bounds.maxX < rangeM);

const getObstacleEntryRad = ({ body, vehicle, mirrorProbe }, shape, orbit, clearanceM, maxRad) => {
	const marginM = clearanceM + 2 * TOLERANCE_M + vehicle.cornerRadiusM + shape.box.cornerRadiusM;
	// No corner of the car is nearer to a round post than the car's outline is to its center.
	const isRound = shape.halfX === 0 && shape.halfY === 0;
	let entryRad = getShapeEntryRad(
		orbit,
		-1,
		isRound ? [shape] : shape.corners,
		body,
		marginM,
		maxRad,
	);
	if (!isRound) entryRad = getShapeEntryRad(orbit, 1, body.corners, shape, marginM, entryRad);
	const { mirrorShape } = shape;
	if (!mirrorShape) return entryRad;
	const mirrorMarginM =
		MIRROR_CLEARANCE_FRACTION * clearanceM +
		2 * TOLERANCE_M +
		mirrorProbe.radiusM +
		mirrorShape.box.cornerRadiusM;
	return getShapeEntryRad(orbit, 1, body.mirrorCenters, mirrorShape, mirrorMarginM, entryRad);
};

const getCurbEntryRad = ({ body }, pose, { curb, probes }, orbit, clearanceM) => {
	let entryRad = Infinity;
	for (let probeIndex = 0; probeIndex < probes.length; probeIndex++) {
		const { points, radiusM } = probes[probeIndex];
		const lineY = curb.y + curb.roadSign * (clearanceM + 2 * TOLERANCE_M + radiusM);
		for (let index = 0; index < points.length; index++) {
			const point = points[index];
			const x = pose.x + point.x * body.cos - point.y * body.sin;
			const y = pose.y + point.x * body.sin + point.y * body.cos;
			const pointRad = getLineEntryRad(orbit, x, y, lineY, curb.roadSign);
			if (pointRad < entryRad) entryRad = pointRad;
		}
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
	const { body, shapes, curbProbes } = targets;
	const marginM = max(clearanceM, curbClearanceM) + BROAD_PHASE_MARGIN_M;
	if (!isStartOfOrbit(body, pose, steerRad, distanceM)) {
		if (!hasTargetWithin(targets, pose.x, body.reachM + abs(distanceM) + marginM))
			return { distanceM, limit: null };
		startOrbit(body, pose, steerRad, distanceM);
	}
	const { orbit } = body;
	const minX = orbit.minX - marginM;
	const maxX = orbit.maxX + marginM;
	const minY = orbit.minY - marginM;
	const maxY = orbit.maxY + marginM;
	let freeRad = (abs(distanceM) - TOLERANCE_M) / orbit.axleRadiusM;
	let limit = null;

	for (let index = 0; index < shapes.length; index++) {
		const shape = shapes[index];
		const { bounds } = shape;
		if (bounds.minX > maxX || bounds.maxX < minX || bounds.minY > maxY || bounds.maxY < minY)
			continue;
		if (shape.clearOrbit === orbit && shape.clearM >= clearanceM && shape.clearRad >= freeRad)
			continue;
		if (freeRad <= 0) break;
		moveCornersAndMirrors(body);
		const entryRad = getObstacleEntryRad(targets, shape, orbit, clearanceM, freeRad);
		shape.clearOrbit = orbit;
		shape.clearM = clearanceM;
		shape.clearRad = entryRad;
		if (entryRad < freeRad) {
			freeRad = entryRad;
			limit = shape.box;
		}
	}

	for (let index = 0; index < curbProbes.length; index++) {
		const { curb } = curbProbes[index];
		if (curb.roadSign > 0 ? curb.y < minY : curb.y > maxY) continue;
		const entryRad = getCurbEntryRad(targets, pose, curbProbes[index], orbit, curbClearanceM);
		if (entryRad < freeRad) {
			freeRad = entryRad;
			limit = curb;
		}
	}

	return { distanceM: limit ? sign(distanceM) * freeRad * orbit.axleRadiusM : distanceM, limit };
};
