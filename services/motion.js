import { createMotionDetector } from "../utils/motionDetector";

const STATUS_INTERVAL_MS = 250;
// How long "unknown" is held back at the start: once for the first fix, and again from that fix on.
const FIRST_STATUS_TIMEOUT_MS = 5000;

/**
 * The motion check on top of `sensors` (see motionSensors.js). Positions stay inside `watch`, whose
 * listener gets each change of the detector's status.
 */
export const createMotion = (sensors) => ({
	requestPermission: async () => {
		await sensors.requestPermission().catch(() => {});
	},

	/** Returns the function that stops watching. */
	watch: (onStatus) => {
		const detector = createMotionDetector();
		let deadlineMs = Date.now() + FIRST_STATUS_TIMEOUT_MS;
		let hasFix = false;

		const handleFix = (fix) => {
			if (!hasFix) deadlineMs = Date.now() + FIRST_STATUS_TIMEOUT_MS;
			hasFix = true;
			detector.addFix(fix);
		};

		const fixSubscription = sensors.watchFixes(handleFix).catch(() => null);
		const sampleSubscription = sensors
			.watchAcceleration(detector.addAcceleration)
			.catch(() => null);
		fixSubscription.then((subscription) => {
			if (!subscription) deadlineMs = 0;
		});

		let lastStatus = null;
		const intervalId = setInterval(() => {
			const nowMs = Date.now();
			const status = detector.updateStatus(nowMs);
			const isAwaitingFixes = !lastStatus && status === "unknown" && nowMs < deadlineMs;
			if (status === lastStatus || isAwaitingFixes) return;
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
