/** Returns a cache that keeps the `maxSize` most recently used values. */
export const createCache = (maxSize) => {
	const values = new Map();
	return {
		has: (key) => values.has(key),
		get: (key, compute) => {
			const value = values.has(key) ? values.get(key) : compute();
			values.delete(key);
			values.set(key, value);
			if (values.size > maxSize) values.delete(values.keys().next().value);
			return value;
		},
	};
};
