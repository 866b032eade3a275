/** Returns a seeded linear congruential generator, so that a lesson always looks the same. */
export const createRandom = (seed) => {
	let state = seed;
	const getFraction = () => {
		state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
		return state / 4294967296;
	};
	return {
		getFraction,
		getNumber: (min, max) => min + (max - min) * getFraction(),
		getItem: (items) => items[Math.floor(items.length * getFraction())],
	};
};
