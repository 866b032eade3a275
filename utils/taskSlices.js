/** After this much work, input and rendering get their turn. */
const SLICE_DURATION_MS = 8;

/** Advances the generator `task` for one time slice, and returns its last `{ done, value }`. */
export const runTaskSlice = (task) => {
	const deadlineMs = performance.now() + SLICE_DURATION_MS;
	let step = task.next();
	while (!step.done && performance.now() < deadlineMs) step = task.next();
	return step;
};
