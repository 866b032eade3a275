import { normalizeAngle, toDegrees } from "../geometry/angles";
import { getBoxBounds, getLocalBounds } from "../geometry/boxes";
import { toLocalPoint } from "../geometry/frames";
import { EPSILON_M } from "../geometry/scalars";
import { getVehicleBox } from "../vehicle";

export const PASS_LIMITS = {
	curbAngleDeg: 3,
	bayAngleDeg: 4,
	laneAngleDeg: 4,
	minCurbDistanceCm: 10,
	maxCurbDistanceCm: 30,
	maxCenterOffsetCm: 20,
	extraMoveCount: 1,
	extraFarLaneCm: 50,
};

export const toOverhangCm = (overhangM) => Math.max(0, Math.ceil(100 * (overhangM - EPSILON_M)));

export const isCenterInSpot = ({ vehicle, spot }, pose) => {
	const { x, y } = toLocalPoint(spot, getVehicleBox(vehicle, pose));
	return Math.abs(x) <= spot.lengthM / 2 && Math.abs(y) <= spot.widthM / 2;
};

/** Returns the gap at each end of a car that is centered in its spot. */
export const getEndGapM = ({ spot, vehicle }) => (spot.lengthM - vehicle.lengthM) / 2;

/** Returns the distance from the nose of a parallel car to the front end of a spot at the curb. */
export const getFrontGapM = (layout, pose) =>
	getEndGapM(layout) + layout.spot.x - getVehicleBox(layout.vehicle, pose).x;

/** Returns the distance from the curb to the middle of the car's near side. */
export const getCurbDistanceM = ({ vehicle, roadSign }, pose) =>
	roadSign * getVehicleBox(vehicle, pose).y -
	(vehicle.widthM / 2) * Math.abs(Math.cos(pose.headingRad));

/**
 * Measures the car at `pose` against the spot and the lane of `layout`. An overhang is how far the
 * outline reaches beyond a boundary, and is negative when it stays short of it.
 */
export const measurePose = (layout, pose) => {
	const { vehicle, spot, lane, roadSign } = layout;
	const box = getVehicleBox(vehicle, pose);
	const { minY, maxY } = getBoxBounds(box);
	const spotBounds = getLocalBounds(spot, box);
	const endOverhangM = Math.max(spotBounds.maxX, -spotBounds.minX) - spot.lengthM / 2;
	const sideOverhangM = Math.max(spotBounds.maxY, -spotBounds.minY) - spot.widthM / 2;
	const laneOverhangM = Math.max(lane.minY - minY, maxY - lane.maxY);

	return {
		angleDeg: toDegrees(normalizeAngle(pose.headingRad - layout.targetPose.headingRad)),
		curbDistanceM: getCurbDistanceM(layout, pose),
		centerOffsetM: toLocalPoint(spot, box).y,
		endOverhangM,
		sideOverhangM,
		laneOverhangM,
		bayEntranceOverhangM: roadSign > 0 ? maxY : -minY,
		farLaneOverhangM: roadSign > 0 ? maxY - lane.maxY : lane.minY - minY,
		isInsideSpot: endOverhangM <= 0 && sideOverhangM <= 0,
		isInsideLane: laneOverhangM <= 0,
	};
};
