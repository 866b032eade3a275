import { CRITERIA } from "./criteria";
import { sumFaultWeights } from "./faultGrades";
import { measurePose } from "./passLimits";
import { getRuleSet } from "./ruleSets";

/**
 * @typedef {object} Check One criterion applied to one attempt.
 * @property {string} id A key of CRITERIA.
 * @property {number | null} value Null when a stored attempt did not record it.
 * @property {{ min?: number, max?: number, ideal?: number }} limit Inclusive.
 * @property {boolean} passed
 * @property {import("./criteria").Occurrence[]} [occurrences] Those beyond the limit.
 */

/** Ten weights of 0.1 add up to slightly less than 1. */
const WEIGHT_TOLERANCE = 1e-9;

const getExcess = (value, { min = -Infinity, max = Infinity }) =>
	Math.max(0, min - value, value - max);

/** @returns {Check} */
export const createCheck = (id, value, limit) => ({
	id,
	value,
	limit,
	passed: getExcess(value, limit) === 0,
});

export const findCheck = (checks, checkId) => checks.find(({ id }) => id === checkId);

/** In a lesson every check has to pass. A road test tolerates some faults of the lower grades. */
export const areChecksPassed = (checks) => sumFaultWeights(checks) < 1 - WEIGHT_TOLERANCE;

/** Returns the checks of the layout's rule set that the final `pose` decides. */
export const checkFinalPose = (layout, pose) => {
	const measurement = measurePose(layout, pose);
	return Object.entries(getRuleSet(layout))
		.filter(([id]) => CRITERIA[id].measureFinalPose)
		.map(([id, limit]) =>
			createCheck(id, CRITERIA[id].measureFinalPose(measurement, layout, pose), limit),
		);
};

export const isParked = (layout, pose) => areChecksPassed(checkFinalPose(layout, pose));

const createDriveCheck = (drive, id, { maxOverIdeal, ...limit }) => {
	const { measureDrive, measureIdeal, listOccurrences } = CRITERIA[id];
	if (measureIdeal) limit.ideal = measureIdeal(drive);
	if (maxOverIdeal !== undefined) limit.max = limit.ideal + maxOverIdeal;
	if (measureDrive) return createCheck(id, measureDrive(drive), limit);
	const occurrences = listOccurrences(drive);
	return {
		...createCheck(id, occurrences.length, limit),
		occurrences: occurrences.slice(limit.max),
	};
};

/**
 * Returns every check of the layout's rule set.
 * @param {import("./criteria").Drive} drive
 */
export const checkDrive = (drive) => {
	const poseChecks = checkFinalPose(drive.layout, drive.trace.at(-1));
	return Object.entries(getRuleSet(drive.layout)).map(
		([id, limit]) => findCheck(poseChecks, id) ?? createDriveCheck(drive, id, limit),
	);
};

/** A value that was not recorded weighs 1 if it failed. */
const sumScaled = (checks, getDifference) =>
	checks.reduce(
		(sum, { id, value, limit, passed }) =>
			sum + (value === null ? Number(!passed) : getDifference(value, limit) / CRITERIA[id].scale),
		0,
	);

/** Returns how far `checks` are from passing, as a sum without a unit. */
export const getLimitExcess = (checks) => sumScaled(checks, getExcess);

/** Returns how far `checks` are from ideal, as a sum without a unit. A range's ideal is its middle. */
export const getIdealDeviation = (checks) =>
	sumScaled(checks, (value, { min, max, ideal = 0 }) =>
		min === undefined ? Math.max(0, value - ideal) : Math.abs(value - (min + (max ?? min)) / 2),
	);
