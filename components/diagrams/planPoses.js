import { getEndPose, sampleSegments } from "../../simulation/kinematics";

export const POSE_SPACING_M = 0.15;

/** Returns the poses of `plan`, with `steerRad` and `isReversing`, from the first turn to the end. */
export const getEntryPoses = ({ startPose, segments }, { wheelbaseM }) => {
	const firstTurnIndex = segments.findIndex(({ steerRad }) => steerRad !== 0);
	const poses = [getEndPose(startPose, segments.slice(0, firstTurnIndex), wheelbaseM)];
	for (const segment of segments.slice(firstTurnIndex)) {
		const samples = sampleSegments(poses.at(-1), [segment], wheelbaseM, POSE_SPACING_M).slice(1);
		const motion = { steerRad: segment.steerRad, isReversing: segment.distanceM < 0 };
		poses.push(...samples.map((pose) => ({ ...pose, ...motion })));
	}
	return poses;
};
