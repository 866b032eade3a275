const RESOLUTION_SCALES = [1, 0.75, 0.55];
const WINDOW_FRAME_COUNT = 45;
/** A window counts as slow or fast when this fraction of its frames is, so that one stall does not. */
const DECISIVE_FRACTION = 0.8;
const SLOW_FRAME_S = 1 / 35;
const FAST_FRAME_S = 1 / 55;
/** Raising the resolution may make the frames slow again, so it waits much longer. */
const RECOVERY_WINDOW_COUNT = 12;

/** Returns the factor on the insets' resolution, which falls while frames stay slow. */
export const createResolutionGovernor = () => {
	let scaleIndex = 0;
	let frameCount = 0;
	let slowFrameCount = 0;
	let fastFrameCount = 0;
	let fastWindowCount = 0;

	const closeWindow = () => {
		const decisiveCount = DECISIVE_FRACTION * WINDOW_FRAME_COUNT;
		fastWindowCount = fastFrameCount >= decisiveCount ? fastWindowCount + 1 : 0;
		if (slowFrameCount >= decisiveCount) {
			scaleIndex = Math.min(scaleIndex + 1, RESOLUTION_SCALES.length - 1);
		} else if (fastWindowCount === RECOVERY_WINDOW_COUNT) {
			scaleIndex = Math.max(scaleIndex - 1, 0);
			fastWindowCount = 0;
		}
		frameCount = 0;
		slowFrameCount = 0;
		fastFrameCount = 0;
	};

	return {
		recordFrame: (deltaS) => {
			frameCount += 1;
			if (deltaS > SLOW_FRAME_S) slowFrameCount += 1;
			if (deltaS < FAST_FRAME_S) fastFrameCount += 1;
			if (frameCount === WINDOW_FRAME_COUNT) closeWindow();
		},
		getScale: () => RESOLUTION_SCALES[scaleIndex],
	};
};
