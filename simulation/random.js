/** Returns the Mulberry32 generator of `seed`. Consecutive seeds give unrelated sequences. */
export const createRandom = (seed) => {
	let state = seed;
	const getFraction = () => {
		state = (state + 0x6d2b79f5) | 0;
		let mixed = Math.imul(state ^ (state >>> 15), state | 1);
		mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
		return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
	};
	return {
		getFraction,
		getNumber: (min, max) => min + (max - min) * getFraction(),
		getError: (limit) => limit * (2 * getFraction() - 1),
		getItem: (items) => items[Math.floor(items.length * getFraction())],
	};
};
