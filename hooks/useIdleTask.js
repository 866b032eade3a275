import { useEffect } from "react";
import { runTaskSlice } from "../utils/taskSlices";
import { useIsScreenActive } from "./useIsScreenActive";

/**
 * Runs the task from the memoized `createTask(signal)` in idle periods, each time the screen becomes
 * active. `signal` aborts when the screen is no longer active or `createTask` changes.
 */
export const useIdleTask = (createTask) => {
	const isActive = useIsScreenActive();

	useEffect(() => {
		// Safari has no idle callbacks.
		if (!isActive || !globalThis.requestIdleCallback) return undefined;
		const controller = new AbortController();
		const task = createTask(controller.signal);
		const runSlice = () => {
			if (!runTaskSlice(task).done) callbackId = requestIdleCallback(runSlice);
		};
		let callbackId = requestIdleCallback(runSlice);
		return () => {
			cancelIdleCallback(callbackId);
			controller.abort();
		};
	}, [createTask, isActive]);
};
