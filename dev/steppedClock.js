/**
 * A clock that gains `frameStepMs` on each reading. The scene reads it once per frame, so a drive
 * takes the same number of frames at any frame rate.
 */
export const createSteppedClock = (frameStepMs, initialStopTimeMs) => {
	let timeMs = 0;
	let stopTimeMs = initialStopTimeMs;

	return {
		getTimeMs: () => {
			timeMs = Math.min(timeMs + frameStepMs, stopTimeMs);
			return timeMs;
		},
		/** Stops the clock after `durationMs` more: 0 stops it now and Infinity lets it run. */
		stopAfter: (durationMs) => {
			stopTimeMs = timeMs + durationMs;
		},
		isStopped: () => timeMs === stopTimeMs,
	};
};
