// The own car in a sweep: where it starts, and the Orbit of geometry/orbits.js that it follows.
import { CORNER_SIGNS, getInnerHalfLengthM, getInnerHalfWidthM } from "../geometry/boxes";
import { getCenterOffsetM } from "../vehicle";
import { MIRROR_REACH_M } from "./doorMirrors";

const { abs, cos, hypot, max, min, sign, sin, sqrt, tan, PI } = Math;

/** A straight is swept as an arc of this radius, which deviates by 0.05 mm over 10 m. */
const STRAIGHT_RADIUS_M = 1e6;
export const TOLERANCE_M = 0.0005;

/** `mirrorPoints` are the centers of the door mirrors in the car frame. */
export const createSweptBody = (vehicle, mirrorPoints) => {
	const offsetM = getCenterOffsetM(vehicle);
	const extentX = vehicle.lengthM / 2;
	const extentY = vehicle.widthM / 2 + MIRROR_REACH_M;
	return {
		x: 0,
		y: 0,
		cos: 1,
		sin: 0,
		halfX: getInnerHalfLengthM(vehicle),
		halfY: getInnerHalfWidthM(vehicle),
		wheelbaseM: vehicle.wheelbaseM,
		offsetM,
		extentX,
		extentY,
		reachM: hypot(offsetM + extentX, extentY),
		mirrorPoints,
		corners: CORNER_SIGNS.map(() => ({ x: 0, y: 0 })),
		mirrorCenters: mirrorPoints.map(() => ({ x: 0, y: 0 })),
		areCornersMoved: false,
		orbit: null,
	};
};

/** Most sweeps end in the broad phase, so these points follow `body` only on demand. */
export const moveCornersAndMirrors = (body) => {
	if (body.areCornersMoved) return;
	const { corners, mirrorPoints, mirrorCenters, orbit, cos: bodyCos, sin: bodySin } = body;
	body.areCornersMoved = true;
	for (let index = 0; index < corners.length; index++) {
		const x = CORNER_SIGNS[index].x * body.halfX;
		const y = CORNER_SIGNS[index].y * body.halfY;
		corners[index].x = body.x + x * bodyCos - y * bodySin;
		corners[index].y = body.y + x * bodySin + y * bodyCos;
	}
	for (let index = 0; index < mirrorPoints.length; index++) {
		const { x, y } = mirrorPoints[index];
		mirrorCenters[index].x = orbit.x + x * bodyCos - y * bodySin;
		mirrorCenters[index].y = orbit.y + x * bodySin + y * bodyCos;
	}
};

/** Moves `body` to `pose`, and sets its `orbit` to that of a segment, with an extent that holds the car all along it. */
export const startOrbit = (body, { x, y, headingRad }, steerRad, distanceM) => {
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

	const radiusM = steerRad === 0 ? STRAIGHT_RADIUS_M : body.wheelbaseM / tan(steerRad);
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
	body.orbit = {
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

/** A leg is swept for each of its stops, from the same pose and never further than before. */
export const isStartOfOrbit = ({ orbit }, pose, steerRad, distanceM) =>
	orbit?.x === pose.x &&
	orbit.y === pose.y &&
	orbit.headingRad === pose.headingRad &&
	orbit.steerRad === steerRad &&
	distanceM * (orbit.distanceM - distanceM) >= 0;
