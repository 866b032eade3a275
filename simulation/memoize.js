/**
 * Returns `compute(owner, ...parameters)` with its results kept for as long as `owner`, an object that never
 * changes. The `parameters` are strings or numbers.
 */
export const memoize = (compute) => {
	const resultsByOwner = new WeakMap();
	return (owner, ...parameters) => {
		if (!resultsByOwner.has(owner)) resultsByOwner.set(owner, new Map());
		const results = resultsByOwner.get(owner);
		const key = parameters.join(" ");
		if (!results.has(key)) results.set(key, compute(owner, ...parameters));
		return results.get(key);
	};
};
