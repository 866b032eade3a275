// Clearance along an arc is exact, not sampled: see geometry/orbits.js. This is the planner's inner
// loop, so it converts between frames with the sine and cosine that each shape keeps.
import {
	CORNER_SIGNS,
	getBoxBounds,
	getInnerCorners,
	getInnerHalfLengthM,
	getInnerHalfWidthM,
} from "../geometry/boxes";
import { getLineEntryRad, getShapeEntryRad } from "../geometry/orbits";
import { getCenterOffsetM, getCurbProbe, getVehicleBox } from "../vehicle";
import { getBoxAtMirrorHeight, getMirrorProbe, MIRROR_REACH_M } from "./doorMirrors";

const { abs, cos, max, min, sign, sin, sqrt, tan } = Math;

/** A straight is swept as an arc of this radius, which deviates by 0.05 mm over 10 m. */
const STRAIGHT_RADIUS_M = 1e6;
const TOLERANCE_M = 0.0005;
/** More than the tolerances of the narrow phase add up to. */
const BROAD_PHASE_MARGIN_M = 0.005;
/** A driver sees a door mirror and what it passes directly, so it keeps this fraction of a clearance. */
const MIRROR_CLEARANCE_FRACTION = 0.5;

const mirrorCenters = [
	{ x: 0, y: 0 },
	{ x: 0, y: 0 },
];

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
		body: createShape(getVehicleBox(vehicle, { x: 0, y: 0, headingRad: 0 })),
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

const moveBody = ({ body, vehicle }, pose) => {
	const offsetM = getCenterOffsetM(vehicle);
	body.cos = cos(pose.headingRad);
	body.sin = sin(pose.headingRad);
	body.x = pose.x + offsetM * body.cos;
	body.y = pose.y + offsetM * body.sin;
};

const moveCornersAndMirrors = ({ body, mirrorProbe: { points } }, pose) => {
	const { corners, cos: bodyCos, sin: bodySin } = body;
	for (let index = 0; index < corners.length; index++) {
		const x = CORNER_SIGNS[index].x * body.halfX;
		const y = CORNER_SIGNS[index].y * body.halfY;
		corners[index].x = body.x + x * bodyCos - y * bodySin;
		corners[index].y = body.y + x * bodySin + y * bodyCos;
	}
	for (let index = 0; index < points.length; index++) {
		const { x, y } = points[index];
		mirrorCenters[index].x = pose.x + x * bodyCos - y * bodySin;
		mirrorCenters[index].y = pose.y + x * bodySin + y * bodyCos;
	}
};

/** Returns an axis-aligned extent that holds the car, its mirrors and `marginM` all along `orbit`. */
const getSweptBounds = ({ body, vehicle }, orbit, marginM) => {
	const halfX = vehicle.lengthM / 2;
	const halfY = vehicle.widthM / 2 + MIRROR_REACH_M;
	const fromX = body.x - orbit.centerX;
	const fromY = body.y - orbit.centerY;
	const endX = orbit.centerX + fromX * orbit.cos - fromY * orbit.sin;
	const endY = orbit.centerY + fromX * orbit.sin + fromY * orbit.cos;
	const startCos = abs(body.cos);
	const startSin = abs(body.sin);
	const endCos = abs(body.cos * orbit.cos - body.sin * orbit.sin);
	const endSin = abs(body.sin * orbit.cos + body.cos * orbit.sin);
	const paddingM =
		marginM + (sqrt(fromX * fromX + fromY * fromY) + halfX + halfY) * orbit.sagittaRatio;
	const startExtentX = halfX * startCos + halfY * startSin + paddingM;
	const startExtentY = halfX * startSin + halfY * startCos + paddingM;
	const endExtentX = halfX * endCos + halfY * endSin + paddingM;
	const endExtentY = halfX * endSin + halfY * endCos + paddingM;
	return {
		minX: min(body.x - startExtentX, endX - endExtentX),
		maxX: max(body.x + startExtentX, endX + endExtentX),
		minY: min(body.y - startExtentY, endY - endExtentY),
		maxY: max(body.y + startExtentY, endY + endExtentY),
	};
};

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
	return getShapeEntryRad(orbit, 1, mirrorCenters, mirrorShape, mirrorMarginM, entryRad);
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
	const { vehicle, body, shapes, curbProbes } = targets;
	moveBody(targets, pose);
	const radiusM = steerRad === 0 ? STRAIGHT_RADIUS_M : vehicle.wheelbaseM / tan(steerRad);
	const turnRad = distanceM / radiusM;
	const orbit = {
		centerX: pose.x - radiusM * body.sin,
		centerY: pose.y + radiusM * body.cos,
		turnSign: sign(turnRad),
		toleranceRad: TOLERANCE_M / abs(radiusM),
		cos: cos(turnRad),
		sin: sin(turnRad),
		sagittaRatio: (turnRad * turnRad) / 8,
	};
	const marginM = max(clearanceM, curbClearanceM) + BROAD_PHASE_MARGIN_M;
	const { minX, maxX, minY, maxY } = getSweptBounds(targets, orbit, marginM);
	let freeRad = abs(turnRad) - orbit.toleranceRad;
	let limit = null;
	let areCornersMoved = false;

	for (let index = 0; index < shapes.length && freeRad > 0; index++) {
		const { bounds, box } = shapes[index];
		if (bounds.minX > maxX || bounds.maxX < minX || bounds.minY > maxY || bounds.maxY < minY)
			continue;
		if (!areCornersMoved) moveCornersAndMirrors(targets, pose);
		areCornersMoved = true;
		const entryRad = getObstacleEntryRad(targets, shapes[index], orbit, clearanceM, freeRad);
		if (entryRad < freeRad) {
			freeRad = entryRad;
			limit = box;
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

	return { distanceM: limit ? sign(distanceM) * freeRad * abs(radiusM) : distanceM, limit };
};
