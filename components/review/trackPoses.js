import { interpolatePose } from "../diagrams/poses";

/**
 * Returns a road user's pose at `timeS`. Each of `tracks` is the timed poses of one appearance;
 * between appearances `isActive` is false.
 */
export const getTrackPose = (tracks, timeS) => {
	"worklet";
	for (const poses of tracks) {
		if (timeS < poses[0].timeS || timeS > poses[poses.length - 1].timeS) continue;
		let index = 0;
		while (poses[index].timeS < timeS) index++;
		const endS = poses[index].timeS;
		const remainingFraction = index === 0 ? 0 : (endS - timeS) / (endS - poses[index - 1].timeS);
		return { ...interpolatePose(poses, index - remainingFraction), isActive: true };
	}
	return { ...tracks[0][0], isActive: false };
};
