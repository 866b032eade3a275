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

/** The same for a task whose only parameter is `owner`. */
export const memoizeTask = (createTask) => {
	const results = new WeakMap();
	return function* (owner) {
		if (!results.has(owner)) results.set(owner, yield* createTask(owner));
		return results.get(owner);
	};
};
