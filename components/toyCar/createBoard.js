import { createToyCar } from "../../simulation/toyCar";
import { getEntryPoses } from "../diagrams/planPoses";
import { getPathRegion } from "../../simulation/layout/regions";

/** The room to play around the planned path. */
const REGION_MARGIN_M = 2;

/** The toy starts where the lesson's first turn begins, and its goal is where the lesson ends. */
export const createBoard = ({ layout, plan }) => {
	const poses = getEntryPoses(plan, layout);
	const goalPose = poses.at(-1);

	return {
		layout,
		goalPose,
		region: getPathRegion(layout, poses, REGION_MARGIN_M),
		toyCar: createToyCar({ layout, startPose: poses[0], goalPose }),
	};
};
