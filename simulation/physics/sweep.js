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

const { abs, cos, max, min, sign, sin, sqrt, tan, PI } = Math;

/** A straight is swept as an arc of this radius, which deviates by 0.05 mm over 10 m. */
const STRAIGHT_RADIUS_M = 1e6;
const TOLERANCE_M = 0.0005;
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
		body: {
			...createShape(getVehicleBox(vehicle, { x: 0, y: 0, headingRad: 0 })),
			mirrorCenters: mirrorProbe.points.map(() => ({ x: 0, y: 0 })),
			offsetM: getCenterOffsetM(vehicle),
			extentX: vehicle.lengthM / 2,
			extentY: vehicle.widthM / 2 + MIRROR_REACH_M,
			reachM: Math.hypot(
				vehicle.lengthM - vehicle.rearOverhangM,
				vehicle.widthM / 2 + MIRROR_REACH_M,
			),
			orbit: null,
			areCornersMoved: false,
		},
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

const moveCornersAndMirrors = ({ body, mirrorProbe: { points } }, pose) => {
	const { corners, mirrorCenters, cos: bodyCos, sin: bodySin } = body;
	body.areCornersMoved = true;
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

/** Moves `body` to `pose`, and returns the Orbit of a segment with an extent that holds the car all along it. */
const startOrbit = ({ body, vehicle }, { x, y, headingRad }, steerRad, distanceM) => {
	const { offsetM, extentX, extentY } = body;
	const startCos = cos(headingRad);
	const startSin = sin(headingRad);
	const startX = x + offsetM * startCos;
	const startY = y + offsetM * startSin;
	body.x = startX;
	body.y = startY;
	body.cos = startCos;
	body.sin = startSin;
	body.areCornersMoved = false;

	const radiusM = steerRad === 0 ? STRAIGHT_RADIUS_M : vehicle.wheelbaseM / tan(steerRad);
	const turnRad = distanceM / radiusM;
	const turnCos = cos(turnRad);
	const turnSin = sin(turnRad);
	const centerX = x - radiusM * startSin;
	const centerY = y + radiusM * startCos;
	const endCos = startCos * turnCos - startSin * turnSin;
	const endSin = startSin * turnCos + startCos * turnSin;
	const endX = centerX + radiusM * endSin + offsetM * endCos;
	const endY = centerY - radiusM * endCos + offsetM * endSin;

	const axleRadiusM = abs(radiusM);
	const maxRadiusM = sqrt((axleRadiusM + extentY) ** 2 + (offsetM + extentX) ** 2);
	// No arc is further than this from its chord.
	const paddingM = (maxRadiusM * turnRad * turnRad) / 8;
	const startExtentX = extentX * abs(startCos) + extentY * abs(startSin);
	const startExtentY = extentX * abs(startSin) + extentY * abs(startCos);
	const endExtentX = extentX * abs(endCos) + extentY * abs(endSin);
	const endExtentY = extentX * abs(endSin) + extentY * abs(endCos);
	return {
		x,
		y,
		headingRad,
		steerRad,
		distanceM,
		centerX,
		centerY,
		axleRadiusM,
		maxRadiusM,
		turnSign: sign(turnRad),
		toleranceRad: TOLERANCE_M / axleRadiusM,
		cos: turnCos,
		sin: turnSin,
		isOverHalfTurn: abs(turnRad) > PI,
		minX: min(startX - startExtentX, endX - endExtentX) - paddingM,
		maxX: max(startX + startExtentX, endX + endExtentX) + paddingM,
		minY: min(startY - startExtentY, endY - endExtentY) - paddingM,
		maxY: max(startY + startExtentY, endY + endExtentY) + paddingM,
	};
};

const hasTargetWithin = ({ shapes, curbProbes }, x, rangeM) =>
	curbProbes.length > 0 ||
	shapes.some(({ bounds }) => bounds.minX - x < rangeM && x - bounds.maxX < rangeM);

const isStartOfOrbit = (orbit, pose, steerRad, distanceM) =>
	orbit?.x === pose.x &&
	orbit.y === pose.y &&
	orbit.headingRad === pose.headingRad &&
	orbit.steerRad === steerRad &&
	distanceM * (orbit.distanceM - distanceM) >= 0;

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
	if (!isStartOfOrbit(body.orbit, pose, steerRad, distanceM)) {
		if (!hasTargetWithin(targets, pose.x, body.reachM + abs(distanceM) + marginM))
			return { distanceM, limit: null };
		body.orbit = startOrbit(targets, pose, steerRad, distanceM);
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
		if (!body.areCornersMoved) moveCornersAndMirrors(targets, pose);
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
