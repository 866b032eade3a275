/** Returns the pose between two neighbors of `poses`; `fractionalIndex` is clamped to the array. */
export const interpolatePose = (poses, fractionalIndex) => {
	"worklet";
	const clampedIndex = Math.min(Math.max(fractionalIndex, 0), poses.length - 1);
	const start = poses[Math.floor(clampedIndex)];
	const end = poses[Math.ceil(clampedIndex)];
	const fraction = clampedIndex % 1;
	const interpolate = (startValue = 0, endValue = 0) =>
		startValue + (endValue - startValue) * fraction;

	return {
		x: interpolate(start.x, end.x),
		y: interpolate(start.y, end.y),
		headingRad: interpolate(start.headingRad, end.headingRad),
		steerRad: interpolate(start.steerRad, end.steerRad),
		timeS: interpolate(start.timeS, end.timeS),
	};
};
