import { describeStep } from "../../../captions/stepCaptions";
import { LANGUAGES } from "../../../locales";
import { createFormat } from "./format";

const UNRESOLVED_PATTERN = /lesson\.|\{\{|undefined|null|NaN/;

const formats = Object.keys(LANGUAGES).map((language) => createFormat(language));

/** Returns the texts of `steps`, in all languages, that show a key or a missing value. */
export const getUnresolvedTexts = (steps, stepLayout) => {
	const distinctSteps = [...new Map(steps.map((step) => [JSON.stringify(step), step])).values()];
	return formats
		.flatMap((format) => distinctSteps.map((step) => describeStep(step, stepLayout, format)))
		.flatMap(Object.values)
		.filter((text) => text && UNRESOLVED_PATTERN.test(text));
};
