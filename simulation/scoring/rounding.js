/** Rounds `value` to `digitCount` decimals. The result is never -0, which JSON does not keep. */
export const roundToDigits = (value, digitCount) => Number(value.toFixed(digitCount)) + 0;
