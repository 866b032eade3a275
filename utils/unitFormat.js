import { INCHES_PER_FOOT, MM_PER_INCH } from "./units";

const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = 2.236936;
/** Shorter imperial distances are given in inches, longer ones in feet. */
const MAX_INCH_COUNT = 35;

const roundMagnitude = (value, digitCount = 0) =>
	Math.round(Math.abs(value) * 10 ** digitCount) / 10 ** digitCount;

const countInches = (distanceM) => roundMagnitude((distanceM * 1000) / MM_PER_INCH);

/** Returns the formatters for `units` in the language of `t`. They format absolute values. */
export const createUnitFormat = (t, units) => {
	const isImperial = units === "imperial";

	const convertDistance = (distanceM) => {
		if (isImperial) {
			const inchCount = countInches(distanceM);
			return inchCount <= MAX_INCH_COUNT
				? { unit: "inch", count: inchCount }
				: { unit: "foot", count: roundMagnitude(inchCount / INCHES_PER_FOOT, 1) };
		}
		const centimeterCount = roundMagnitude(distanceM * 100);
		return centimeterCount < 100
			? { unit: "centimeter", count: centimeterCount }
			: { unit: "meter", count: roundMagnitude(distanceM, 1) };
	};

	/** Distances that differ by 1 cm get different counts. */
	const convertPreciseDistance = (distanceM) =>
		isImperial
			? { unit: "inch", count: roundMagnitude((distanceM * 1000) / MM_PER_INCH, 1) }
			: { unit: "centimeter", count: roundMagnitude(distanceM * 100) };

	const createDistanceFormatter = (style, convert) => (distanceM) => {
		const { unit, count } = convert(distanceM);
		return t(`units.${style}.${unit}`, { count });
	};

	return {
		units,
		formatDistance: createDistanceFormatter("short", convertDistance),
		formatPreciseDistance: createDistanceFormatter("short", convertPreciseDistance),
		formatSpokenDistance: createDistanceFormatter("spoken", convertDistance),
		formatLength: (lengthM) => {
			if (!isImperial) return t("units.short.meter", { count: roundMagnitude(lengthM, 2) });
			const inchCount = countInches(lengthM);
			return `${Math.floor(inchCount / INCHES_PER_FOOT)}' ${inchCount % INCHES_PER_FOOT}"`;
		},
		/** A dimension as a data sheet gives it, and as parseLengthMm reads it back. */
		formatDimension: (lengthMm) =>
			isImperial
				? t("units.short.inch", { count: roundMagnitude(lengthMm / MM_PER_INCH, 1) })
				: t("units.short.millimeter", { count: lengthMm }),
		formatSpeed: (speedMps) =>
			t(`units.speed.${units}`, {
				count: roundMagnitude(speedMps * (isImperial ? MPH_PER_MPS : KMH_PER_MPS), 1),
			}),
		formatAngle: (angleDeg) => t("units.angle", { count: roundMagnitude(angleDeg, 1) }),
	};
};
