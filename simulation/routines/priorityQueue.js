/** Returns a binary heap of items with a numeric `priority`, lowest first. */
export const createPriorityQueue = () => {
	const items = [];
	return {
		peek: () => items[0],
		push: (item) => {
			const { priority } = item;
			let index = items.length;
			while (index > 0 && items[(index - 1) >> 1].priority > priority) {
				items[index] = items[(index - 1) >> 1];
				index = (index - 1) >> 1;
			}
			items[index] = item;
		},
		pop: () => {
			const first = items[0];
			const last = items.pop();
			const { length } = items;
			if (length === 0) return first;
			let index = 0;
			for (let child = 1; child < length; child = 2 * child + 1) {
				if (child + 1 < length && items[child + 1].priority < items[child].priority) child += 1;
				if (items[child].priority > last.priority) break;
				items[index] = items[child];
				index = child;
			}
			items[index] = last;
			return first;
		},
	};
};
