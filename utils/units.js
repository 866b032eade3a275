import { clamp } from "../simulation/geometry/scalars";

export const UNIT_SYSTEMS = ["metric", "imperial"];
export const MM_PER_INCH = 25.4;
export const INCHES_PER_FOOT = 12;

const MILLIMETER = { sizeMm: 1, pattern: /^(mm|mill?[ií]met\S*)$/ };
const CENTIMETER = { sizeMm: 10, pattern: /^(cm|[cz]ent[ií]met\S*)$/ };
const METER = { sizeMm: 1000, pattern: /^(m|met(er|re|ro)s?)$/, subunit: CENTIMETER };
const INCH = { sizeMm: MM_PER_INCH, pattern: /^(["“”″]|['‘’′]{2}|in|inch(es)?|zoll|pulg\S*)$/ };
const FOOT = {
	sizeMm: MM_PER_INCH * INCHES_PER_FOOT,
	pattern: /^(['‘’′]|ft|foot|feet|fu(ß|ss)|pies?)$/,
	subunit: INCH,
};
const LENGTH_UNITS = [MILLIMETER, CENTIMETER, METER, INCH, FOOT];

const NUMBER = String.raw`\d{1,2}[., ]\d{3}|\d+(?:[.,]\d+)?`;
const UNIT_NAME = String.raw`[^\d .,-]+`;
/** A number with an optional unit, then optionally a second one in the subunit: 13' 9", 4 m 20. */
const LENGTH_PATTERN = new RegExp(
	String.raw`^(${NUMBER})(?: ?(${UNIT_NAME})\.?(?:[ -]*(${NUMBER}) ?(${UNIT_NAME})?\.?)?)?$`,
);

const FRACTION_DIGITS = { "1/4": "25", "1/2": "5", "3/4": "75" };

/** Removes the variants that carry no meaning: case, full-width digits, "5, 6", "~5.6.", "18 ½". */
const normalizeLengthText = (text) =>
	text
		.replace(/[¼½¾]/g, " $&")
		.normalize("NFKC")
		.toLowerCase()
		.replace(/\s+/g, " ")
		.replace(/^[ ~≈]+|[ .,]+$/g, "")
		.replace(/^[.,](?=\d)/, "0.")
		.replace(/(\d) ?([.,]) ?(?=\d)/g, "$1$2")
		.replace(/ (\d)[/⁄](\d)\b/g, (fraction, numerator, denominator) => {
			const digits = FRACTION_DIGITS[`${numerator}/${denominator}`];
			return digits ? `.${digits}` : fraction;
		});

const findUnit = (unitName) => LENGTH_UNITS.find(({ pattern }) => pattern.test(unitName));

const parseNumber = (numberText, unit) => {
	const hasThousandsSeparator =
		(unit === MILLIMETER || unit === CENTIMETER) && /^\d{1,2}\D\d{3}$/.test(numberText);
	return Number(numberText.replace(/[., ]/, hasThousandsSeparator ? "" : "."));
};

/** Cars and spots measure 1 to 25 m, so the magnitude of a bare number identifies its unit. */
const inferUnit = (numberText, units, minSubunitCount = 50) => {
	const value = parseNumber(numberText);
	if (value >= 1000 || /^\d\D\d{3}$/.test(numberText)) return MILLIMETER;
	const mainUnit = units === "imperial" ? FOOT : METER;
	return value < minSubunitCount ? mainUnit : mainUnit.subunit;
};

/** A gap to a curb is less than 1 m, which identifies the unit of a bare number in the same way. */
const inferShortUnit = (numberText, units) => {
	const value = parseNumber(numberText);
	if (units === "imperial") return value < 3 ? FOOT : INCH;
	if (value < 1) return METER;
	return value < 100 ? CENTIMETER : MILLIMETER;
};

/** A position along a bay lies between 0 and 9 m, so "30" means centimeters or inches. */
const inferPositionUnit = (numberText, units) =>
	inferUnit(numberText, units, units === "imperial" ? 18 : 10);

export const isShortRange = ({ max }) => max < METER.sizeMm;

const selectUnitInference = (limits) => {
	if (isShortRange(limits)) return inferShortUnit;
	return limits.min === 0 ? inferPositionUnit : inferUnit;
};

const parseLengthWith = (inferBareUnit, text, units) => {
	const match = LENGTH_PATTERN.exec(normalizeLengthText(text));
	if (!match) return null;

	const [, numberText, unitName, subunitNumberText, subunitName] = match;
	const unit = unitName ? findUnit(unitName) : inferBareUnit(numberText, units);
	if (!unit) return null;

	let lengthMm = parseNumber(numberText, unit) * unit.sizeMm;
	if (subunitNumberText) {
		if (!unit.subunit || (subunitName && findUnit(subunitName) !== unit.subunit)) return null;
		lengthMm += parseNumber(subunitNumberText) * unit.subunit.sizeMm;
	}
	return Number.isFinite(lengthMm) ? Math.round(lengthMm) : null;
};

/** Returns the length in `text` as integer millimeters, or null. `units` applies to bare numbers. */
export const parseLengthMm = (text, units) => parseLengthWith(inferUnit, text, units);

/** Returns `{ lengthMm }` within `limits` (millimeters), or `{ errorType }`. */
export const validateLength = (text, units, { min, max }) => {
	const lengthMm = parseLengthWith(selectUnitInference({ min, max }), text, units);
	if (lengthMm === null) return { errorType: "unreadable" };

	const clampedMm = clamp(lengthMm, min, max);
	// An imperial range is displayed in whole inches, and a displayed limit must be accepted.
	const displayedLimitMm = Math.round(Math.round(clampedMm / MM_PER_INCH) * MM_PER_INCH);
	const isAccepted =
		lengthMm === clampedMm || (units === "imperial" && lengthMm === displayedLimitMm);
	return isAccepted ? { lengthMm: clampedMm } : { errorType: "outOfRange" };
};
