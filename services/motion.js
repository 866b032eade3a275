import { createMotionDetector, FIX_WINDOW_MS } from "../utils/motionDetector";

const STATUS_INTERVAL_MS = 250;

/**
 * The motion check on top of `sensors` (see motionSensors.js). Positions stay inside `watch`, whose
 * listener gets each change between "parked", "moving" and "unknown".
 */
export const createMotion = (sensors) => ({
	requestPermission: async () => {
		await sensors.requestPermission().catch(() => {});
	},

	/** Returns the function that stops watching. */
	watch: (onStatus) => {
		const detector = createMotionDetector();
		const fixSubscription = sensors.watchFixes(detector.addFix).catch(() => null);
		const sampleSubscription = sensors
			.watchAcceleration(detector.addAcceleration)
			.catch(() => null);

		let firstFixDeadlineMs = Date.now() + FIX_WINDOW_MS;
		fixSubscription.then((subscription) => {
			if (!subscription) firstFixDeadlineMs = 0;
		});

		let lastStatus = null;
		const intervalId = setInterval(() => {
			const nowMs = Date.now();
			const status = detector.updateStatus(nowMs);
			const isAwaitingFirstFix = !lastStatus && status === "unknown" && nowMs < firstFixDeadlineMs;
			if (status === lastStatus || isAwaitingFirstFix) return;
			lastStatus = status;
			onStatus(status);
		}, STATUS_INTERVAL_MS);

		return () => {
			clearInterval(intervalId);
			for (const pendingSubscription of [fixSubscription, sampleSubscription]) {
				pendingSubscription.then((subscription) => subscription?.remove());
			}
		};
	},
});
