import { MAX_STEER_RAD } from "../vehicle";

/**
 * @typedef {object} Run A stretch of the trace in one direction, with the wheel on one side.
 * @property {1 | -1} direction
 * @property {1 | 0 | -1} steerSign
 * @property {number} startIndex The sample before its first movement.
 * @property {number} endIndex
 */

/** The wheel counts as turned beyond this fraction of full lock. */
const TURNED_LOCK_FRACTION = 0.4;
/** A shorter run is a slip. */
const MIN_RUN_LENGTH_M = 0.15;

export const getLockFraction = ({ steerRad }) => Math.abs(steerRad) / MAX_STEER_RAD;

/** Returns the `direction` and `steerSign` of a sample, a segment or a step. */
export const getControls = (segment) => ({
	direction: Math.sign(segment.distanceM),
	steerSign: getLockFraction(segment) > TURNED_LOCK_FRACTION ? Math.sign(segment.steerRad) : 0,
});

/** True when `run` has the gear and the wheel side of `segment`. Either may be undefined. */
export const hasControls = (run, segment) => {
	if (!run || !segment) return false;
	const { direction, steerSign } = getControls(segment);
	return run.direction === direction && run.steerSign === steerSign;
};

export const getSamples = (trace, { startIndex, endIndex }) =>
	trace.slice(startIndex + 1, endIndex + 1);

export const getLengthM = (segments) =>
	segments.reduce((sumM, { distanceM }) => sumM + Math.abs(distanceM), 0);

/**
 * Splits `trace` up to `lastIndex`. A short run joins the one before, unless it is the straight
 * between opposite locks, or was cut short by `lastIndex` or a contact at one of `contactIndexes`.
 * @returns {Run[]}
 */
export const splitIntoRuns = (trace, lastIndex, contactIndexes) => {
	const runs = [];
	for (let startIndex = 0; startIndex < lastIndex;) {
		const run = { ...getControls(trace[startIndex + 1]), startIndex, endIndex: startIndex + 1 };
		while (run.endIndex < lastIndex && hasControls(run, trace[run.endIndex + 1])) run.endIndex++;
		const isBetweenLocks =
			run.steerSign === 0 &&
			runs.at(-1)?.direction === run.direction &&
			hasControls({ ...run, steerSign: -runs.at(-1).steerSign }, trace[run.endIndex + 1]);
		const isNegligible =
			!isBetweenLocks &&
			getLengthM(getSamples(trace, run)) < MIN_RUN_LENGTH_M &&
			![lastIndex, ...contactIndexes].includes(run.endIndex);
		if (!isNegligible && !hasControls(runs.at(-1), trace[run.endIndex])) runs.push(run);
		else if (runs.length > 0) runs.at(-1).endIndex = run.endIndex;
		startIndex = run.endIndex;
	}
	return runs;
};
