/** Absorbs floating-point error in a distance that is exactly on a limit. That error differs between engines. */
export const EPSILON_M = 1e-9;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const interpolate = (from, to, fraction) => from + (to - from) * fraction;

export const roundToMultiple = (value, increment) => Math.round(value / increment) * increment;

/** Returns the values from `first` to at most `last` at intervals of `increment`. */
export const createRange = (first, last, increment) =>
	Array.from(
		{ length: Math.floor((last - first) / increment + 1e-9) + 1 },
		(_, index) => first + index * increment,
	);

/** Rounds `value` to `digitCount` decimals. The result is never -0, which JSON does not keep. */
export const roundToDigits = (value, digitCount) => Number(value.toFixed(digitCount)) + 0;
