import { getEndPose, sampleSegments } from "../../simulation/kinematics";

export const POSE_SPACING_M = 0.15;

/**
 * Returns the poses of `plan`, with `steerRad` and `isReversing`, from the first turn to the end. A
 * car that leaves a bay is shown from the start, because it is outside the bay by its first turn.
 */
export const getEntryPoses = ({ startPose, segments }, { maneuver, vehicle: { wheelbaseM } }) => {
	const firstIndex = maneuver.parkingEntry
		? 0
		: segments.findIndex(({ steerRad }) => steerRad !== 0);
	const poses = [getEndPose(startPose, segments.slice(0, firstIndex), wheelbaseM)];
	for (const segment of segments.slice(firstIndex)) {
		const samples = sampleSegments(poses.at(-1), [segment], wheelbaseM, POSE_SPACING_M).slice(1);
		const motion = { steerRad: segment.steerRad, isReversing: segment.distanceM < 0 };
		poses.push(...samples.map((pose) => ({ ...pose, ...motion })));
	}
	return poses;
};
