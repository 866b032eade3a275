import { buildParkingLot } from "./parkingLot";

/** Returns the lot that the car was parked in, with the parked pose as the start. */
export const buildBayExitLot = (options) => {
	const { maneuver, vehicle } = options;
	const lot = buildParkingLot({
		...options,
		maneuver: { ...maneuver, entry: maneuver.parkingEntry },
	});
	return {
		...lot,
		startPose: lot.targetPose,
		targetPose: { x: vehicle.turningRadiusM, y: lot.roadWidthM / 2, headingRad: 0 },
	};
};
