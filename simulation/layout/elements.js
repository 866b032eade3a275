import { toWorldPoint } from "../geometry/frames";
import { CORNER_RADIUS_M, getCenterOffsetM } from "../vehicle";

/** The parked cars of a typical site. */
export const PARKED_SIZES = {
	hatchback: { lengthM: 4.2, widthM: 1.78 },
	sedan: { lengthM: 4.6, widthM: 1.8 },
	suv: { lengthM: 4.5, widthM: 1.84 },
	van: { lengthM: 5.9, widthM: 2.05 },
};

export const CEILING_HEIGHT_M = 2.6;
const CURB_HEIGHT_M = 0.12;
const HIGH_CURB_HEIGHT_M = 0.3;
const MARKING_WIDTH_M = 0.1;

export const createParkedVehicle = (role, bodyStyle, placement) => ({
	obstacleType: bodyStyle === "van" ? "van" : "car",
	role,
	bodyStyle,
	x: 0,
	y: 0,
	headingRad: 0,
	...PARKED_SIZES[bodyStyle],
	cornerRadiusM: CORNER_RADIUS_M,
	...placement,
});

/** Returns a parked car of `bodyStyle`, unless `situation` or `variation` has another. */
export const createNeighbor = (role, bodyStyle, { neighborStyle }, variation) =>
	neighborStyle
		? createParkedVehicle(role, neighborStyle)
		: createParkedVehicle(role, bodyStyle, variation.getNeighborBody());

export const createCurb = (y, roadSign, isHigh) => ({
	y,
	roadSign,
	heightM: isHigh ? HIGH_CURB_HEIGHT_M : CURB_HEIGHT_M,
	isHigh,
});

/** A garage has a wall where a lot has a curb. */
export const createWallCurb = (y, roadSign) => ({
	...createCurb(y, roadSign, true),
	heightM: CEILING_HEIGHT_M,
	obstacleType: "wall",
});

/** Returns the name of an obstacle or a curb, as the `target` of a contact. */
export const getTargetType = ({ obstacleType, isHigh }) =>
	obstacleType ?? (isHigh ? "highCurb" : "curb");

export const createMarking = (role, x1, y1, x2, y2) => ({
	role,
	x1,
	y1,
	x2,
	y2,
	widthM: MARKING_WIDTH_M,
});

/** Returns the rear-axle pose of `vehicle` when its outline is centered on `centerPose`. */
export const getCenteredPose = (vehicle, centerPose) => {
	const { x, y } = toWorldPoint(centerPose, { x: -getCenterOffsetM(vehicle), y: 0 });
	return { x, y, headingRad: centerPose.headingRad };
};
