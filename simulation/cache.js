/** Returns a cache that keeps the `maxSize` most recently used values. */
export const createCache = (maxSize) => {
	const values = new Map();
	const storeValue = (key, value) => {
		values.delete(key);
		values.set(key, value);
		if (values.size > maxSize) values.delete(values.keys().next().value);
		return value;
	};
	return {
		get: (key, compute) => storeValue(key, values.has(key) ? values.get(key) : compute()),
		/** The same as a task, for a value that the task from `createTask()` returns. */
		*load(key, createTask) {
			return storeValue(key, values.has(key) ? values.get(key) : yield* createTask());
		},
	};
};
