import { normalizeAngle } from "./angles";
import { interpolate } from "./scalars";

export const copyPose = (pose, outputPose = {}) => {
	outputPose.x = pose.x;
	outputPose.y = pose.y;
	outputPose.headingRad = pose.headingRad;
	return outputPose;
};

export const blendPoses = (fromPose, toPose, fraction, outputPose) => {
	outputPose.x = interpolate(fromPose.x, toPose.x, fraction);
	outputPose.y = interpolate(fromPose.y, toPose.y, fraction);
	outputPose.headingRad =
		fromPose.headingRad + fraction * normalizeAngle(toPose.headingRad - fromPose.headingRad);
};
