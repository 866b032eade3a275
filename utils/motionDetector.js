import { toRadians } from "../simulation/geometry/angles";

const WALKING_SPEED_MPS = 7 / 3.6;
const STANDING_SPEED_MPS = 3 / 3.6;
const METERS_PER_DEGREE = 111_195;

const FIX_WINDOW_MS = 10_000;
const MAX_FIX_ERROR_M = 30;
const CONFIRMATION_FIX_COUNT = 3;
// Fixes arrive about once a second, but the first ones can come in a burst with one position.
const MIN_FIX_SPAN_MS = 800;

export const ACCELERATION_INTERVAL_MS = 100;
const ACCELERATION_WINDOW_MS = 3000;
// At this limit, walking speed takes 1.5 s to reach: longer than an arm can push in one direction.
const MAX_ACCELERATION_MPS2 = WALKING_SPEED_MPS / 1.5;
// A car at full lock turns at about 30°/s; anything much faster is a hand.
const MAX_ROTATION_RATE_DEG_S = 60;

const getDistanceM = (from, to) =>
	METERS_PER_DEGREE *
	Math.hypot(
		to.latitudeDeg - from.latitudeDeg,
		(to.longitudeDeg - from.longitudeDeg) * Math.cos(toRadians(from.latitudeDeg)),
	);

const getMeanSpeedMps = (from, to, errorM = 0) =>
	((getDistanceM(from, to) - errorM) * 1000) / (to.timeMs - from.timeMs);

const isAccurate = ({ accuracyM }) => accuracyM > 0 && accuracyM <= MAX_FIX_ERROR_M;

// An unknown speed is negative on iOS, 0 on Android and null in a browser.
const hasSpeed = ({ speedMps }) => speedMps > 0;

// A receiver measures speed apart from position, so only accurate positions can refute it.
const hasFastReportedSpeed = (fixes) =>
	fixes.every((fix) => fix.speedMps > WALKING_SPEED_MPS) &&
	(!fixes.every(isAccurate) || getMeanSpeedMps(fixes[0], fixes.at(-1)) > WALKING_SPEED_MPS / 2);

// A jump in position falls in one half of the window, whereas driving fills both.
const hasFastDisplacement = (fixes) => {
	const [first, middle, last] = [fixes[0], fixes[Math.floor(fixes.length / 2)], fixes.at(-1)];
	return (
		Math.min(
			getMeanSpeedMps(first, last, first.accuracyM + last.accuracyM),
			getMeanSpeedMps(first, middle, middle.accuracyM),
			getMeanSpeedMps(middle, last, middle.accuracyM),
		) > WALKING_SPEED_MPS
	);
};

const isAboveWalkingSpeed = (fixes) =>
	fixes.length >= CONFIRMATION_FIX_COUNT &&
	(hasSpeed(fixes.at(-1))
		? hasFastReportedSpeed(fixes.slice(-CONFIRMATION_FIX_COUNT))
		: hasFastDisplacement(fixes));

/** Both the reported speeds and the displacement of the last second must stay within `limitMps`. */
const isWithinSpeed = (fixes, limitMps) => {
	const lastFix = fixes.at(-1);
	const startIndex = fixes.findLastIndex(
		({ timeMs }) => lastFix.timeMs - timeMs >= MIN_FIX_SPAN_MS,
	);
	return (
		startIndex >= 0 &&
		!fixes.slice(startIndex).some(({ speedMps }) => speedMps > limitMps) &&
		getMeanSpeedMps(fixes[startIndex], lastFix) <= limitMps
	);
};

/** Fixes that prove nothing leave `previousStatus` unchanged. */
const getFixStatus = (fixes, previousStatus) => {
	if (fixes.length === 0) return "unknown";
	if (isAboveWalkingSpeed(fixes)) return "moving";
	if (isWithinSpeed(fixes, STANDING_SPEED_MPS)) return "parked";
	if (previousStatus === "unknown" && isWithinSpeed(fixes, WALKING_SPEED_MPS)) return "slow";
	return previousStatus;
};

const getDotProduct = (first, second) =>
	first.reduce((sum, value, axis) => sum + value * second[axis], 0);

const getHorizontalAcceleration = ({ accelerationMps2, gravityMps2 }) => {
	const verticalShare =
		getDotProduct(accelerationMps2, gravityMps2) / getDotProduct(gravityMps2, gravityMps2);
	const horizontal = accelerationMps2.map(
		(value, axis) => value - verticalShare * gravityMps2[axis],
	);
	const scale = Math.min(1, MAX_ACCELERATION_MPS2 / Math.hypot(...horizontal));
	return horizontal.map((value) => value * scale);
};

const getVelocityChangeMps = (samples) => {
	const velocityMps = [0, 0, 0];
	for (let index = 1; index < samples.length; index += 1) {
		const durationS = (samples[index].timeMs - samples[index - 1].timeMs) / 1000;
		samples[index].horizontalMps2.forEach((value, axis) => {
			velocityMps[axis] += value * durationS;
		});
	}
	return Math.hypot(...velocityMps);
};

/**
 * Decides whether the device stands or moves faster than walking speed. It holds the last
 * FIX_WINDOW_MS of fixes in memory, and uses acceleration only while they prove nothing.
 */
export const createMotionDetector = () => {
	let fixes = [];
	let samples = [];
	let fixStatus = "unknown";

	return {
		/** `fix` is `{ timeMs, latitudeDeg, longitudeDeg, accuracyM, speedMps }`. */
		addFix: (fix) => {
			const isNewest = fixes.every(({ timeMs }) => timeMs < fix.timeMs);
			if (isNewest && (isAccurate(fix) || hasSpeed(fix))) fixes.push(fix);
		},

		/** `sample` is `{ timeMs, accelerationMps2, gravityMps2, rotationRateDegS }` with [x, y, z] vectors. */
		addAcceleration: (sample) => {
			if (sample.rotationRateDegS > MAX_ROTATION_RATE_DEG_S) samples = [];
			samples.push({ timeMs: sample.timeMs, horizontalMps2: getHorizontalAcceleration(sample) });
		},

		/**
		 * Drops expired measurements and returns "moving" (from above walking speed until standing),
		 * "parked" (from standing until moving), "slow" (within walking speed, but not yet seen
		 * standing) or "unknown".
		 */
		updateStatus: (nowMs) => {
			fixes = fixes.filter(({ timeMs }) => Math.abs(nowMs - timeMs) <= FIX_WINDOW_MS);
			samples = samples.filter(({ timeMs }) => nowMs - timeMs <= ACCELERATION_WINDOW_MS);
			fixStatus = getFixStatus(fixes, fixStatus);
			if (fixStatus !== "unknown") return fixStatus;
			return getVelocityChangeMps(samples) > WALKING_SPEED_MPS ? "moving" : "unknown";
		},
	};
};
