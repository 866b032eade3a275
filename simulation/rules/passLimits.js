import { normalizeAngle, toDegrees } from "../geometry/angles";
import { getBoxBounds, getLocalBounds } from "../geometry/boxes";
import { toLocalPoint } from "../geometry/frames";
import { getVehicleBox } from "../vehicle";

export const PASS_LIMITS = {
	curbAngleDeg: 3,
	bayAngleDeg: 4,
	laneAngleDeg: 4,
	minCurbDistanceCm: 10,
	maxCurbDistanceCm: 30,
	maxCenterOffsetCm: 20,
	extraMoveCount: 1,
};

/** Measures the car at `pose` against the spot and the lane of `layout`. */
export const measurePose = (layout, pose) => {
	const { vehicle, spot, lane, roadSign } = layout;
	const box = getVehicleBox(vehicle, pose);
	const worldBounds = getBoxBounds(box);
	const spotBounds = getLocalBounds(spot, box);

	return {
		angleDeg: toDegrees(normalizeAngle(pose.headingRad - spot.headingRad)),
		curbDistanceM: roadSign * box.y - (vehicle.widthM / 2) * Math.abs(Math.cos(pose.headingRad)),
		centerOffsetM: toLocalPoint(spot, box).y,
		isInsideSpot:
			Math.max(spotBounds.maxX, -spotBounds.minX) <= spot.lengthM / 2 &&
			Math.max(spotBounds.maxY, -spotBounds.minY) <= spot.widthM / 2,
		isInsideLane: worldBounds.minY >= lane.minY && worldBounds.maxY <= lane.maxY,
	};
};
