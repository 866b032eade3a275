import { getRoadTestTask } from "../simulation/roadTests";
import { CRITERIA } from "../simulation/rules/criteria";
import { formatDuration } from "../utils/durations";
import { joinSentences } from "../utils/text";
import { getFormatter } from "./checkText";
import { describeContact } from "./contactText";

/** `format` is the result of createUnitFormat together with its `t`, here and below. */
const createValueFormatter = (check, format) => {
	if (CRITERIA[check.id].unit === "second") return formatDuration;
	return CRITERIA[check.id].unit ? getFormatter(format.t, format, check) : String;
};

export const getCriterionName = (id, { t }) => t(`roadTest.criterion.${id}.name`);

const describeLimit = ({ id, limit }, formatValue, { t }) =>
	t(`roadTest.criterion.${id}.rule`, {
		context: limit.minDurationS ? "timed" : limit.max > 0 ? "tolerant" : undefined,
		min: formatValue(limit.min ?? 0),
		max: formatValue(limit.max),
		seconds: limit.minDurationS,
	});

/** Returns what the criterion `id` asks for, and how a fault against `limit` is graded. */
export const describeRule = (id, limit, format) => {
	const { t } = format;
	const check = { id, limit, value: 0, passed: true };
	const formatValue = createValueFormatter(check, format);
	const grade = t(`roadTest.grade.${limit.grade}`);
	return {
		requirement: describeLimit(check, formatValue, format),
		grading: limit.severe
			? t("roadTest.severeGrade", {
					grade,
					limit: formatValue(limit.severe.max),
					severeGrade: t(`roadTest.grade.${limit.severe.grade}`),
				})
			: t("roadTest.plainGrade", { grade }),
	};
};

/** Returns the `requirement` of `check` and its `value`, which is null without a tolerance to compare it with. */
export const describeCheck = (check, format) => {
	const formatValue = createValueFormatter(check, format);
	const hasFigure = CRITERIA[check.id].unit && check.limit.max > 0;
	return {
		requirement: describeLimit(check, formatValue, format),
		value: hasFigure ? formatValue(check.value) : null,
	};
};

export const describeFault = ({ check, safetyCheckId, contact }, format) => {
	const { t } = format;
	if (contact) return describeContact(t, contact);
	return safetyCheckId
		? t("roadTest.missedCheck", { name: t(`safety.check.${safetyCheckId}`) })
		: t(`roadTest.criterion.${check.id}.fault`, {
				value: createValueFormatter(check, format)(check.value),
			});
};

const getSiteKey = ({ siteType, ends, obstacles }) => {
	if (siteType === "lot") return obstacles.length > 0 ? "bay" : "markedBay";
	if (ends.front === "cone") return "box";
	return ends.rear === "none" ? "singleCar" : "gap";
};

/** Returns the `text` that describes the site of a road test's `layout`, and whether it `isAssumed`. */
export const describeSite = (layout, { t, formatLength }) => ({
	text: t(`roadTest.site.${getSiteKey(layout)}`, {
		length: formatLength(layout.spot.lengthM),
		width: formatLength(layout.spot.widthM),
	}),
	isAssumed: Boolean(getRoadTestTask(layout.scenario).site.isAssumed),
});

/** Returns all that the examiner says. */
export const describeTask = (layout, t) => {
	const { siteType, maneuver, ruleSet } = layout;
	const taskKey = siteType === "lot" ? `${maneuver.entry}Bay` : getSiteKey(layout);
	return joinSentences(
		t(`roadTest.examiner.${taskKey}`, { side: t(`roadTest.examiner.${maneuver.side}`) }),
		ruleSet.time && t("roadTest.examiner.clock"),
		t("roadTest.examiner.finish", { button: t("driving.finish") }),
	);
};
