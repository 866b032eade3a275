/** After this much work, input and rendering get their turn. */
const SLICE_DURATION_MS = 8;

/** Advances the generator `task` for one time slice, and returns its last `{ done, value }`. */
export const runTaskSlice = (task) => {
	const deadlineMs = performance.now() + SLICE_DURATION_MS;
	let step = task.next();
	while (!step.done && performance.now() < deadlineMs) step = task.next();
	return step;
};

/** Runs `task` one slice per timer, then calls `onDone(result)`. Returns the function that cancels it. */
export const startTask = (task, onDone) => {
	const runSlice = () => {
		const { done, value } = runTaskSlice(task);
		if (done) onDone(value);
		else timeoutId = setTimeout(runSlice);
	};
	let timeoutId = setTimeout(runSlice);
	return () => clearTimeout(timeoutId);
};
