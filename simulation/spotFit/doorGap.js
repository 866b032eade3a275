import { getProportions } from "../body/proportions";
import { getLocalBounds } from "../geometry/boxes";
import { getCenteredPose } from "../layout/elements";

/** Assumptions: an adult squeezes out through the first gap, and the door opens fully in the second. */
const MIN_DOOR_GAP_M = 0.45;
const FULL_DOOR_GAP_M = 1;

export const isDoorUsable = (doorGapM) => doorGapM >= MIN_DOOR_GAP_M;

/** Returns the room beside the driver's door of a car in the middle of its spot, or Infinity. */
export const measureDoorGapM = ({ vehicle, seat, spot, obstacles }) => {
	const { bPillarX, cowlX, halfWidthM } = getProportions(vehicle);
	const parkedPose = getCenteredPose(vehicle, spot);
	const gapsM = obstacles
		.map((obstacle) => getLocalBounds(parkedPose, obstacle))
		.filter(({ minX, maxX }) => maxX > bPillarX && minX < cowlX)
		.map(({ minY, maxY }) => (seat.wheelSide === "left" ? minY : -maxY) - halfWidthM);
	return Math.min(...gapsM.filter((gapM) => gapM >= 0 && gapM < FULL_DOOR_GAP_M));
};
