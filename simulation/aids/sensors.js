import { normalizeAngle, toRadians } from "../geometry/angles";
import {
	areBoundsNear,
	getBoxBounds,
	getBoxClearanceM,
	getInnerHalfLengthM,
	getInnerHalfWidthM,
} from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { clamp } from "../geometry/scalars";
import { hasAid } from "../scenario";
import { getVehicleBox } from "../vehicle";

export const SENSOR_RANGE_M = 1.5;
export const CONTINUOUS_TONE_M = 0.3;

/** From left to right: the lateral position as a fraction of the half width, and the outward yaw. */
const SECTORS = [
	{ lateralFraction: 1, yawRad: toRadians(25) },
	{ lateralFraction: 1 / 3, yawRad: 0 },
	{ lateralFraction: -1 / 3, yawRad: 0 },
	{ lateralFraction: -1, yawRad: toRadians(-25) },
];
const BEAM_HALF_ANGLE_RAD = toRadians(45);
/** Below the smallest passing curb distance, so that a well-parked car shows no warning. */
const FLANK_RANGE_M = 0.09;

export const SENSOR_SECTOR_COUNT = SECTORS.length;

/** Returns the time between beeps: null for silence and 0 for a continuous tone. */
export const getBeepIntervalS = (distanceM) =>
	distanceM > SENSOR_RANGE_M
		? null
		: Math.max(0, (distanceM - CONTINUOUS_TONE_M) / (SENSOR_RANGE_M - CONTINUOUS_TONE_M));

/**
 * Returns the parking sensors of `layout.vehicle`; `update(state)` rewrites `readings`. They detect
 * obstacles, high curbs and the active ones of `movingBodies`, but not a normal curb. No beam covers
 * the flanks, so whatever is about to touch one shows in the nearest corner's sector, without a tone.
 */
export const createSensors = ({ scenario, vehicle, obstacles, curbs }, movingBodies) => {
	const readings = {
		front: SECTORS.map(() => Infinity),
		rear: SECTORS.map(() => Infinity),
		nearestM: Infinity,
	};
	// A sensor sits one corner radius inside the outline, so its range less that radius is the gap.
	const createBumperSensors = (gear, endSign, distancesM) =>
		SECTORS.map(({ lateralFraction, yawRad }, sectorIndex) => ({
			x: endSign * getInnerHalfLengthM(vehicle),
			y: lateralFraction * getInnerHalfWidthM(vehicle),
			axisRad: endSign > 0 ? yawRad : Math.PI - yawRad,
			gear,
			distancesM,
			sectorIndex,
		}));
	const sensors = [
		...createBumperSensors("drive", 1, readings.front),
		...createBumperSensors("reverse", -1, readings.rear),
	];
	const isFitted = hasAid(scenario, "beeps");
	const createTarget = (box) => ({ box, bounds: getBoxBounds(box) });
	const movingTargets = movingBodies.map(createTarget);
	const targets = [...obstacles.map(createTarget), ...movingTargets];
	const highCurbs = curbs.filter(({ isHigh }) => isHigh);
	const nearTargets = [];
	const carBox = {};
	const carBounds = {};
	const sensorBounds = {};
	const origin = { x: 0, y: 0, z: 0 };
	const localOrigin = { x: 0, y: 0, z: 0 };
	const flankPoint = { x: 0, y: 0, z: 0 };

	const getEchoM = (axisRad, bearingRad, rangeM) => {
		const gapM = Math.max(0, rangeM - vehicle.cornerRadiusM);
		const isInBeam =
			gapM <= SENSOR_RANGE_M &&
			Math.abs(normalizeAngle(bearingRad - axisRad)) <= BEAM_HALF_ANGLE_RAD;
		return isInBeam ? gapM : Infinity;
	};

	const getBoxEchoM = (axisRad, box) => {
		const { x, y } = toLocalPoint(box, origin, localOrigin);
		const halfLengthM = getInnerHalfLengthM(box);
		const halfWidthM = getInnerHalfWidthM(box);
		const deltaX = clamp(x, -halfLengthM, halfLengthM) - x;
		const deltaY = clamp(y, -halfWidthM, halfWidthM) - y;
		const rangeM = Math.sqrt(deltaX * deltaX + deltaY * deltaY) - box.cornerRadiusM;
		return getEchoM(axisRad, box.headingRad + Math.atan2(deltaY, deltaX), rangeM);
	};

	const measureDistanceM = (sensor) => {
		const axisRad = carBox.headingRad + sensor.axisRad;
		toWorldPoint(carBox, sensor, origin);
		sensorBounds.minX = sensorBounds.maxX = origin.x;
		sensorBounds.minY = sensorBounds.maxY = origin.y;
		let distanceM = Infinity;
		let maxGapM = SENSOR_RANGE_M;
		for (let index = 0; index < nearTargets.length; index++) {
			const { box, bounds } = nearTargets[index];
			if (!areBoundsNear(sensorBounds, bounds, maxGapM + vehicle.cornerRadiusM)) continue;
			const echoM = getBoxEchoM(axisRad, box);
			if (echoM < distanceM) distanceM = maxGapM = echoM;
		}
		for (let index = 0; index < highCurbs.length; index++) {
			const { y, roadSign } = highCurbs[index];
			const echoM = getEchoM(axisRad, (-roadSign * Math.PI) / 2, roadSign * (origin.y - y));
			distanceM = Math.min(distanceM, echoM);
		}
		return distanceM;
	};

	/** Records `gapM`, which was measured at the world point `flankPoint`. */
	const recordFlankGap = (gapM) => {
		if (gapM > FLANK_RANGE_M) return;
		const { x, y } = toLocalPoint(carBox, flankPoint, localOrigin);
		if (Math.abs(y) < getInnerHalfWidthM(vehicle) - FLANK_RANGE_M) return;
		const distancesM = x > 0 ? readings.front : readings.rear;
		const sectorIndex = y > 0 ? 0 : SENSOR_SECTOR_COUNT - 1;
		distancesM[sectorIndex] = clamp(gapM, 0, distancesM[sectorIndex]);
	};

	const measureFlanks = () => {
		for (let index = 0; index < nearTargets.length; index++) {
			const { box, bounds } = nearTargets[index];
			if (areBoundsNear(carBounds, bounds, FLANK_RANGE_M))
				recordFlankGap(getBoxClearanceM(carBox, box, flankPoint));
		}
		for (let curbIndex = 0; curbIndex < highCurbs.length; curbIndex++) {
			const { y, roadSign } = highCurbs[curbIndex];
			for (let index = 0; index < sensors.length; index++) {
				toWorldPoint(carBox, sensors[index], flankPoint);
				recordFlankGap(roadSign * (flankPoint.y - y) - vehicle.cornerRadiusM);
			}
		}
	};

	const collectNearTargets = () => {
		getBoxBounds(carBox, carBounds);
		for (let index = 0; index < movingTargets.length; index++)
			getBoxBounds(movingTargets[index].box, movingTargets[index].bounds);
		nearTargets.length = 0;
		for (let index = 0; index < targets.length; index++) {
			const target = targets[index];
			if (areBoundsNear(carBounds, target.bounds, SENSOR_RANGE_M) && target.box.isActive !== false)
				nearTargets.push(target);
		}
	};

	const update = ({ pose, gear }) => {
		if (!isFitted) return;
		getVehicleBox(vehicle, pose, carBox);
		collectNearTargets();
		readings.nearestM = Infinity;
		for (let index = 0; index < sensors.length; index++) {
			const sensor = sensors[index];
			const distanceM = measureDistanceM(sensor);
			sensor.distancesM[sensor.sectorIndex] = distanceM;
			if (sensor.gear === gear) readings.nearestM = Math.min(readings.nearestM, distanceM);
		}
		measureFlanks();
	};

	return { readings, update };
};
