/** Returns a set of listeners. `subscribe` returns the function that removes its listener. */
export const createEmitter = () => {
	const listeners = new Set();

	return {
		emit: (event) => {
			for (const listener of listeners) listener(event);
		},
		subscribe: (listener) => {
			listeners.add(listener);
			return () => {
				listeners.delete(listener);
			};
		},
	};
};
