export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const interpolate = (from, to, fraction) => from + (to - from) * fraction;

export const roundToMultiple = (value, increment) => Math.round(value / increment) * increment;

/** Returns the values from `first` to at most `last` at intervals of `increment`. */
export const createRange = (first, last, increment) =>
	Array.from(
		{ length: Math.floor((last - first) / increment + 1e-9) + 1 },
		(_, index) => first + index * increment,
	);

/** Returns the item with the lowest `getCost(item)`, or null when `items` is empty. */
export const findMinimum = (items, getCost) => {
	let bestItem = null;
	let bestCost = Infinity;
	for (const item of items) {
		const cost = getCost(item);
		if (cost < bestCost) {
			bestItem = item;
			bestCost = cost;
		}
	}
	return bestItem;
};

/** Rounds `value` to `digitCount` decimals. The result is never -0, which JSON does not keep. */
export const roundToDigits = (value, digitCount) => Number(value.toFixed(digitCount)) + 0;
