import { TEST_CENTER_LIMITS } from "../../simulation/roadTests";
import { formatDuration, parseDurationS } from "../../utils/durations";
import { validateLength } from "../../utils/units";

test.each([
	[
		120,
		[
			"2",
			" 2 ",
			"2 min",
			"2min.",
			"2 Minuten",
			"2 minutos",
			"2:00",
			"02:00 min",
			"2'",
			"120",
			"２",
		],
	],
	[
		90,
		[
			"1,5",
			"1.5 min",
			"1:30",
			"1 min 30",
			"1m30s",
			"1 minuto y 30 segundos",
			"90 s",
			"90 Sek.",
			"1′30″",
		],
	],
	[null, ["", "two", "-2", "1:75", "2 ft", "1:2:3"]],
])("parseDurationS gives %s for %j", (expected, texts) => {
	expect(texts.map(parseDurationS)).toEqual(texts.map(() => expected));
});

test("formatDuration pads the seconds", () => {
	expect([0, 65, 600].map(formatDuration)).toEqual(["0:00", "1:05", "10:00"]);
});

test.each([
	["18", "imperial", { lengthMm: 457 }],
	["1.5", "imperial", { lengthMm: 457 }],
	['6"', "imperial", { lengthMm: 152 }],
	["45", "metric", { lengthMm: 450 }],
	["0,45", "metric", { lengthMm: 450 }],
	["450", "metric", { lengthMm: 450 }],
	["12 in", "metric", { lengthMm: 305 }],
	["18 ft", "imperial", { errorType: "outOfRange" }],
])("a curb distance of %s in %s units gives %j", (text, units, expected) => {
	expect(validateLength(text, units, TEST_CENTER_LIMITS.curbDistanceMm)).toEqual(expected);
});
