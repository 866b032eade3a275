import { describeFailures, describeMetrics } from "../../captions/checkText";
import { LANGUAGES } from "../../locales";
import { createRange } from "../../simulation/geometry/scalars";
import { CRITERIA } from "../../simulation/rules/criteria";
import { createCheck } from "../../simulation/rules/passChecks";
import { ROAD_TEST_CRITERIA } from "../../simulation/rules/roadTestCriteria";
import { parseLengthMm, UNIT_SYSTEMS } from "../../utils/units";
import { createFormat } from "./support/format";

const describeCheck = (format, ...parameters) =>
	describeMetrics(format.t, format, [createCheck(...parameters)])[0];

describe.each(Object.keys(LANGUAGES))("%s", (language) => {
	test.each(UNIT_SYSTEMS)(
		"a distance in %s units is within its shown limits only if it passed",
		(units) => {
			const format = createFormat(language, units);
			const limits = [
				{ min: 10, max: 30 },
				{ min: 5, max: 60 },
				{ min: 50, max: 200 },
			];
			const isContradictory = ({ value, limit, passed }) => {
				const [minText, maxText] = limit.split("–");
				const minUnit = /\d$/.test(minText) ? maxText.match(/\D+$/)[0] : "";
				const [valueMm, minMm, maxMm] = [value, minText + minUnit, maxText].map((text) =>
					parseLengthMm(text, units),
				);
				return (valueMm >= minMm && valueMm <= maxMm) !== passed;
			};
			const metrics = limits.flatMap((limit) =>
				createRange(0, 220, 1).map((valueCm) => describeCheck(format, "curb", valueCm, limit)),
			);

			expect(metrics.filter(isContradictory)).toEqual([]);
		},
	);

	test("every criterion of a lesson has its strings", () => {
		const format = createFormat(language);
		const checks = Object.keys(CRITERIA)
			.filter((id) => !ROAD_TEST_CRITERIA[id])
			.map((id) => createCheck(id, 2, { max: 1 }));
		const texts = [
			...describeMetrics(format.t, format, checks),
			...describeFailures(format.t, checks),
		];

		expect(texts).toHaveLength(checks.length);
		expect(JSON.stringify(texts)).not.toMatch(/check\.|review\.|units\.|\{\{/);
	});
});

test.each([
	["curb", 30, { min: 10, max: 30 }, "12 in", "4–12 in"],
	["curb", 31, { min: 10, max: 30 }, "12.2 in", "3.9–11.8 in"],
	["curb", 9, { min: 10, max: 30 }, "3.5 in", "3.9–11.8 in"],
	["center", 21, { max: 20 }, "8.3 in", "up to 7.9 in"],
])("%s of %p cm with the limit %j shows as %p and %p", (id, valueCm, limit, ...expectedTexts) => {
	const metric = describeCheck(createFormat("en", "imperial"), id, valueCm, limit);

	expect([metric.value, metric.limit].map((text) => text.replace(/\s/g, " "))).toEqual(
		expectedTexts,
	);
});

test.each([
	["en", ["Moves", "Move", "Moves"]],
	["de", ["Züge", "Zug", "Züge"]],
	["es", ["Maniobras", "Maniobra", "Maniobras"]],
])("in %s, 0, 1 and 2 moves are named %j", (language, expectedNames) => {
	const getName = (count) => describeCheck(createFormat(language), "moves", count, { max: 4 }).name;

	expect([0, 1, 2].map(getName)).toEqual(expectedNames);
});
