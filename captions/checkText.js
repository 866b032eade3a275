import { clamp } from "../simulation/geometry/scalars";
import { CRITERIA } from "../simulation/rules/criteria";

const UNIT_SUFFIX = /\D*$/;

/** Returns the function that formats both the value and the limits of `check`. */
export const getFormatter = (t, unitFormat, { id, value, limit, passed }) => {
	const { unit } = CRITERIA[id];
	if (unit === "degree") return unitFormat.formatAngle;
	if (unit !== "centimeter") return (count) => t(`units.short.${unit}`, { count });

	const formatCm = (distanceCm) => unitFormat.formatDistance(distanceCm / 100);
	const nearestPassingCm = clamp(value, limit.min ?? 0, limit.max ?? Infinity);
	// Rounded to inches, 31 cm would look like the 30 cm that it exceeds.
	return !passed && formatCm(value) === formatCm(nearestPassingCm)
		? (distanceCm) => unitFormat.formatPreciseDistance(distanceCm / 100)
		: formatCm;
};

/** Returns "10–30 cm" for "10 cm" and "30 cm", and keeps two different units. */
const joinRange = (minText, maxText) => {
	const hasSameUnit = minText.match(UNIT_SUFFIX)[0] === maxText.match(UNIT_SUFFIX)[0];
	return `${hasSameUnit ? minText.replace(UNIT_SUFFIX, "") : minText}–${maxText}`;
};

const describeLimit = (t, format, { id, limit: { min, max, ideal } }) => {
	if (max === undefined) return t("review.metric.ideal", { ideal: format(ideal ?? 0) });
	if (min !== undefined) return joinRange(format(min), format(max));
	return CRITERIA[id].unit === "degree"
		? t("review.metric.angleLimit", { limit: max })
		: t("review.metric.upperLimit", { limit: format(max) });
};

const describeFigure = (t, unitFormat, check) => {
	const format = getFormatter(t, unitFormat, check);
	const value = format(check.value);
	return {
		name: t(`check.${check.id}.name`, { count: check.value }),
		value,
		limit: describeLimit(t, format, check),
		summary: t(`check.${check.id}.summary`, { count: check.value, value }),
	};
};

const describeYesNo = (t, _, { id, passed }) => ({
	name: t(`check.${id}.name`),
	value: t(passed ? "common.yes" : "common.no"),
	limit: t(`check.${id}.limit`),
	summary: null,
});

const METRIC_DESCRIBERS = { figure: describeFigure, yesNo: describeYesNo };

/**
 * Returns `{ id, passed, name, value, limit, summary }`, in words, for each of `checks` that is shown
 * whether or not it passed. `summary` is the short form for a list, or null.
 */
export const describeMetrics = (t, unitFormat, checks) =>
	checks.flatMap((check) => {
		const describeMetric = METRIC_DESCRIBERS[CRITERIA[check.id].display];
		return describeMetric ? { ...check, ...describeMetric(t, unitFormat, check) } : [];
	});

/** Returns a sentence for each failed check that describeMetrics leaves out. */
export const describeFailures = (t, checks) =>
	checks
		.filter(({ id, passed }) => !passed && CRITERIA[id].display === "failure")
		.map(({ id }) => t(`check.${id}.failure`));
