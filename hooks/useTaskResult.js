import { startTransition, useEffect, useState } from "react";
import { startTask } from "../utils/taskSlices";

/** Returns the outcome of `task` instead of throwing from a timer, where no error boundary catches it. */
function* settleTask(task) {
	try {
		return { value: yield* task };
	} catch (error) {
		return { error };
	}
}

/**
 * Runs `createTask(...inputs)` in time slices, unless `isPaused`. `inputs` is memoized. `value` is null
 * without them, and while `isPending` it is that of the previous ones.
 */
export const useTaskResult = (createTask, inputs, isPaused = false) => {
	const [result, setResult] = useState({ inputs: null, value: null });
	const isPending = Boolean(inputs) && inputs !== result.inputs;

	useEffect(() => {
		if (!isPending || isPaused) return undefined;
		// React would render an ordinary update together with the next keystroke.
		return startTask(settleTask(createTask(...inputs)), (outcome) =>
			startTransition(() => setResult({ inputs, ...outcome })),
		);
	}, [createTask, inputs, isPending, isPaused]);

	if (result.error) throw result.error;
	return { value: inputs && result.value, isPending };
};
