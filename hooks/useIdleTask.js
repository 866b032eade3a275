import { useEffect } from "react";
import { runTaskSlice } from "../utils/taskSlices";
import { useIsScreenActive } from "./useIsScreenActive";

/**
 * Runs the task from the memoized `createTask()` in idle periods, each time the screen becomes active.
 * A function that the task returns is called when the screen is no longer active or the task changes.
 */
export const useIdleTask = (createTask) => {
	const isActive = useIsScreenActive();

	useEffect(() => {
		// Safari has no idle callbacks.
		if (!isActive || !globalThis.requestIdleCallback) return undefined;
		const task = createTask();
		let cleanUp;
		const runSlice = () => {
			const { done, value } = runTaskSlice(task);
			if (done) cleanUp = value;
			else callbackId = requestIdleCallback(runSlice);
		};
		let callbackId = requestIdleCallback(runSlice);
		return () => {
			cancelIdleCallback(callbackId);
			cleanUp?.();
		};
	}, [createTask, isActive]);
};
