import { CRITERIA } from "./criteria";

/**
 * How many faults of each grade fail an attempt. A fault counts as that fraction of a failure, so
 * grades add up: one "deficient" and five "minor" faults fail.
 */
export const FAILING_FAULT_COUNTS = {
	immediate: 1,
	task: 1,
	serious: 1,
	eliminatory: 1,
	critical: 2,
	deficient: 2,
	marked: 3,
	minor: 10,
	driving: 16,
};

/** No source gives the count of these grades. */
export const ASSUMED_COUNT_GRADES = ["critical", "marked"];

/** The grade of a limit without one, as in a lesson. */
const DEFAULT_GRADE = "task";

/** Returns the grade of each fault of `check`, in the order in which they occurred. */
export const listFaultGrades = ({ id, value, limit, passed }) => {
	if (passed) return [];
	const { max, severe, grade = DEFAULT_GRADE } = limit;
	const getGrade = (amount) => (amount > severe?.max ? severe.grade : grade);
	return CRITERIA[id].isFaultPerOccurrence
		? Array.from({ length: value - max }, (_, index) => getGrade(max + index + 1))
		: [getGrade(value)];
};

/** Returns the fraction of a failure that the faults of `checks` amount to. */
export const sumFaultWeights = (checks) =>
	checks.flatMap(listFaultGrades).reduce((sum, grade) => sum + 1 / FAILING_FAULT_COUNTS[grade], 0);
