/** Returns `compute` with a cache of its result for each value of its one argument. */
export const memoize = (compute) => {
	const results = new Map();
	return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
};
