import * as fc from "fast-check";
import { LANGUAGES } from "../../locales";
import { parseLengthMm, UNIT_SYSTEMS, validateLength } from "../../utils/units";
import { createFormat } from "./support/format";

describe.each(UNIT_SYSTEMS)("in %s units", (units) => {
	test.each([
		[
			4200,
			["4200", "4.200", "4,200", "4 200", " 4200MM ", "4.200 mm", "420 cm", "420 centímetros"],
		],
		[4200, ["4,2 m", "4.2m", "4,200 m", "4,20 Meter", "4 m 20", "4m 20cm"]],
		[5600, [" 5 , 6 m", "5, 60 m", "~5.6 m", "5600.", "５.６ｍ"]],
		[5639, ["18 1/2 ft", "18½'", "18 ½ Fuß"]],
		[4201, ["165.4 in", "165,4 Zoll", '165.4"', "165.4 in."]],
		[4191, [`13' 9"`, "13'9", "13’ 9”", "13′9″", "13' 9''", `13'-9"`, "13 ft 9 in", "13.75 feet"]],
	])("parseLengthMm reads %i from %j", (expectedMm, texts) => {
		expect(texts.map((text) => parseLengthMm(text, units))).toEqual(texts.map(() => expectedMm));
	});

	test.each([
		"",
		" ",
		"long",
		"-4200",
		"4.2.0",
		"4e3",
		"4,2 km",
		"4 m 9 in",
		"4200 1800",
		"m",
		"18 1/3 ft",
		"5.6 1/2",
		"½",
	])("parseLengthMm rejects %j", (text) => expect(parseLengthMm(text, units)).toBeNull());

	test("parseLengthMm returns a non-negative integer or null for any text", () => {
		const anyText = fc.string({ unit: fc.constantFrom(..."0129.,'\" -mcinft") });
		const isValidResult = (result) => result === null || (Number.isInteger(result) && result >= 0);
		fc.assert(
			fc.property(anyText, (text) => isValidResult(parseLengthMm(text, units))),
			{ seed: 1, numRuns: 2000 },
		);
	});

	test.each(Object.keys(LANGUAGES))("every length formatted in %s reads back", (language) => {
		const { formatDimension, formatLength } = createFormat(language, units);
		for (let lengthMm = 1400; lengthMm <= 25_000; lengthMm += 137) {
			const getErrorMm = (text) => Math.abs(parseLengthMm(text, units) - lengthMm);
			expect(getErrorMm(formatDimension(lengthMm))).toBeLessThanOrEqual(1);
			expect(getErrorMm(formatLength(lengthMm / 1000))).toBeLessThanOrEqual(13);
		}
	});

	test("validateLength accepts each limit as the range message displays it", () => {
		const { formatLength } = createFormat("en", units);
		for (const limitMm of [1500, 2200, 3000, 6000]) {
			const limits = { min: limitMm, max: limitMm };
			expect(validateLength(formatLength(limitMm / 1000), units, limits)).toEqual({
				lengthMm: limitMm,
			});
		}
	});
});

test.each([
	["4,2", "metric", 4200],
	["180", "metric", 1800],
	["14", "imperial", 4267],
	["180", "imperial", 4572],
	["165.375", "imperial", 4201],
])("parseLengthMm reads the bare number %s in %s units as %i", (text, units, expectedMm) => {
	expect(parseLengthMm(text, units)).toBe(expectedMm);
});

test.each([
	["1499", { errorType: "outOfRange" }],
	["1500", { lengthMm: 1500 }],
	["2200", { lengthMm: 2200 }],
	["2201", { errorType: "outOfRange" }],
	["wide", { errorType: "unreadable" }],
])("validateLength maps %s to %j", (text, expected) => {
	expect(validateLength(text, "metric", { min: 1500, max: 2200 })).toEqual(expected);
});

test.each([
	["formatDistance", -0.284, ["28\u00A0cm", "11\u00A0in", "28\u00A0cm"]],
	["formatDistance", 0.996, ["1\u00A0m", "3.3\u00A0ft", "1\u00A0m"]],
	["formatDistance", 1.24, ["1.2\u00A0m", "4.1\u00A0ft", "1,2\u00A0m"]],
	["formatLength", 5.1, ["5.1\u00A0m", `16' 9"`, "5,1\u00A0m"]],
	["formatLength", 5.48, ["5.48\u00A0m", `18' 0"`, "5,48\u00A0m"]],
	["formatSpokenDistance", 0.28, ["28 centimeters", "11 inches", "28 Zentimeter"]],
	["formatSpokenDistance", 1, ["1 meter", "3.3 feet", "1 Meter"]],
	["formatSpeed", 5 / 3.6, ["5 km/h", "3.1 mph", "5 km/h"]],
	["formatAngle", 5, ["5.0°", "5.0°", "5,0°"]],
])("%s(%d) in English, imperial and German is %j", (formatterName, value, expected) => {
	const formats = [
		createFormat("en", "metric"),
		createFormat("en", "imperial"),
		createFormat("de", "metric"),
	];

	expect(formats.map((format) => format[formatterName](value))).toEqual(expected);
});

test("German names the inch, because its symbol reads as a preposition", () => {
	expect(createFormat("de", "imperial").formatDistance(0.71)).toMatch(/^28\sZoll$/);
});
