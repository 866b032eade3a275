import { CRITERIA } from "../rules/criteria";
import { listFaultGrades, sumFaultWeights } from "../rules/faultGrades";
import { getElapsedS } from "../rules/roadTestCriteria";
import { findMinimum } from "../search";

/**
 * @typedef {import("../rules/criteria").Occurrence & object} Fault
 * @property {import("../rules/passChecks").Check} check
 * @property {string} grade A key of FAILING_FAULT_COUNTS.
 * @property {number} elapsedS The time on the test's clock.
 * @property {string} letter Its mark on the replay, which the faults of one moment share.
 */

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** A fault without an occurrence shows at the end of the attempt. */
const listCheckFaults = ({ path, events }, check) =>
	listFaultGrades(check).map((grade, index) => {
		const occurrence = check.occurrences?.[index];
		const timeS = occurrence ? path[occurrence.pathIndex].t : events.at(-1).timeS;
		return {
			pathIndex: path.length - 1,
			...occurrence,
			check,
			grade,
			elapsedS: getElapsedS(events, timeS),
		};
	});

/**
 * Returns the `assessedChecks` of a road test, their `faults` in time order, and the `worstCheck`,
 * which is the one to practice. A collision ends the test, so the final position is then not assessed.
 */
export const getScoreSheet = (attempt) => {
	const assessedChecks = attempt.checks.filter(
		({ id }) => !attempt.collided || !CRITERIA[id].measureFinalPose,
	);
	const faults = assessedChecks
		.flatMap((check) => listCheckFaults(attempt, check))
		.sort((first, second) => first.pathIndex - second.pathIndex);
	const pathIndexes = [...new Set(faults.map(({ pathIndex }) => pathIndex))];

	return {
		assessedChecks,
		faults: faults.map((fault) => ({
			...fault,
			letter: LETTERS[pathIndexes.indexOf(fault.pathIndex) % LETTERS.length],
		})),
		worstCheck:
			faults.find(({ contact }) => contact?.isCollision)?.check ??
			faults.find(({ check }) => check.id === "completion")?.check ??
			findMinimum(faults, ({ check }) => -sumFaultWeights([check]))?.check,
	};
};
