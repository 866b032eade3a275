import { toRadians } from "./geometry/angles";

export const MAX_STEER_RAD = toRadians(35);
/** The steering wheel angle that gives MAX_STEER_RAD. */
export const MAX_WHEEL_RAD = toRadians(540);
export const WHEEL_RATE_RAD_PER_S = toRadians(1080);
/** With sharp corners, a very tight spot would need 7 to 8 gear changes. */
export const CORNER_RADIUS_M = 0.28;
export const DEFAULT_WHEELBASE_RATIO = 0.6;
export const REAR_OVERHANG_FRACTION = 0.48;

/** The body style that draws each catalog body type that has no mesh of its own. */
const SUBSTITUTE_BODY_STYLES = {
	coupe: "sedan",
	convertible: "sedan",
	wagon: "hatchback",
	minivan: "suv",
};

export const getBodyStyle = (bodyType) => SUBSTITUTE_BODY_STYLES[bodyType] ?? bodyType;

const inferBodyStyle = (lengthM, widthM) => {
	if (lengthM > 5.4) return "van";
	if (lengthM > 4.4) return widthM > 1.88 ? "suv" : "sedan";
	return "hatchback";
};

/** Returns the dimensions in meters that the simulation uses for the CarModel `car`. */
export const createVehicle = (car) => {
	const { lengthMm, widthMm } = car;
	const wheelbaseMm = car.wheelbaseMm ?? DEFAULT_WHEELBASE_RATIO * lengthMm;
	if (!(wheelbaseMm > 0 && wheelbaseMm < lengthMm)) {
		throw new RangeError(
			`wheelbaseMm (${wheelbaseMm}) must be positive and less than lengthMm (${lengthMm})`,
		);
	}
	const lengthM = lengthMm / 1000;
	const widthM = widthMm / 1000;
	const wheelbaseM = wheelbaseMm / 1000;
	const overhangM = lengthM - wheelbaseM;

	return {
		lengthM,
		widthM,
		wheelbaseM,
		rearOverhangM: overhangM * REAR_OVERHANG_FRACTION,
		frontOverhangM: overhangM * (1 - REAR_OVERHANG_FRACTION),
		cornerRadiusM: CORNER_RADIUS_M,
		turningRadiusM: wheelbaseM / Math.tan(MAX_STEER_RAD),
		bodyStyle: car.bodyStyle ?? inferBodyStyle(lengthM, widthM),
	};
};

/** Returns the distance from the rear axle to the center of the outline. */
export const getCenterOffsetM = (vehicle) => vehicle.lengthM / 2 - vehicle.rearOverhangM;

/** Returns the outline of `vehicle` at `pose` as a box. */
export const getVehicleBox = (vehicle, pose, outputBox = {}) => {
	const offsetM = getCenterOffsetM(vehicle);
	outputBox.x = pose.x + offsetM * Math.cos(pose.headingRad);
	outputBox.y = pose.y + offsetM * Math.sin(pose.headingRad);
	outputBox.headingRad = pose.headingRad;
	outputBox.lengthM = vehicle.lengthM;
	outputBox.widthM = vehicle.widthM;
	outputBox.cornerRadiusM = vehicle.cornerRadiusM;
	return outputBox;
};

/** Returns the outer contact point of each tire, in the car frame. */
export const getTirePoints = ({ wheelbaseM, widthM }) =>
	[0, wheelbaseM].flatMap((x) => [1, -1].map((sign) => ({ x, y: (sign * widthM) / 2 })));

/** Returns the center of each rounded corner of the outline, in the car frame. */
export const getCornerCenters = ({ lengthM, widthM, rearOverhangM, cornerRadiusM }) =>
	[cornerRadiusM - rearOverhangM, lengthM - rearOverhangM - cornerRadiusM].flatMap((x) =>
		[1, -1].map((sign) => ({ x, y: sign * (widthM / 2 - cornerRadiusM) })),
	);

/** Returns the radius that the outer corner at `end` ("front" or "rear") sweeps at full lock. */
export const getSweepRadiusM = (vehicle, end, turningRadiusM = vehicle.turningRadiusM) => {
	const { lengthM, widthM, rearOverhangM, cornerRadiusM } = vehicle;
	const leadM = (end === "front" ? lengthM - rearOverhangM : rearOverhangM) - cornerRadiusM;
	return Math.hypot(leadM, turningRadiusM + (widthM / 2 - cornerRadiusM)) + cornerRadiusM;
};

/** Returns the distance from the rear axle to the centers of the front corners. */
export const getNoseLeadM = ({ wheelbaseM, frontOverhangM, cornerRadiusM }) =>
	wheelbaseM + frontOverhangM - cornerRadiusM;

/** Returns the car-frame circles that `curb` stops: the body's corners if high, else the tires. */
export const getCurbProbe = (vehicle, curb) =>
	curb.isHigh
		? { points: getCornerCenters(vehicle), radiusM: vehicle.cornerRadiusM }
		: { points: getTirePoints(vehicle), radiusM: 0 };

export const GEAR_DIRECTIONS = { drive: 1, neutral: 0, reverse: -1 };

/** Returns the gear that drives the signed `distanceM`. */
export const getGear = (distanceM) => (distanceM < 0 ? "reverse" : "drive");

export const toSteerRad = (wheelRad) => (wheelRad / MAX_WHEEL_RAD) * MAX_STEER_RAD;

export const toWheelRad = (steerRad) => (steerRad / MAX_STEER_RAD) * MAX_WHEEL_RAD;
