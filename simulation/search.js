/** Returns the item with the lowest `getCost(item)`, or null when no cost is finite. */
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

/** Returns the first result of `getResult(item)` that is not null, or null. */
export const findFirstResult = (items, getResult) => {
	for (const item of items) {
		const result = getResult(item);
		if (result) return result;
	}
	return null;
};

/** A task is a generator that yields between short pieces of work. This runs one without a pause. */
export const runTask = (task) => {
	let step = task.next();
	while (!step.done) step = task.next();
	return step.value;
};
