import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { runTaskSlice } from "../utils/taskSlices";
import { useIsScreenActive } from "./useIsScreenActive";

// Chromium can withhold idle periods for over a second. React Native keeps the low priority either way.
const FIRST_SLICE_OPTIONS = { timeout: 100 };
const NEXT_SLICE_OPTIONS = { timeout: 4 };

/**
 * Runs the task from the memoized `createTask(signal)` in idle periods, each time the screen becomes
 * active. `signal` aborts when the screen is no longer active or `createTask` changes. An error ends the
 * task and is only reported, because the user has not asked for its work.
 */
export const useIdleTask = (createTask) => {
	const { crashReporter } = useServices();
	const isActive = useIsScreenActive();

	useEffect(() => {
		// Safari has no idle callbacks.
		if (!isActive || !globalThis.requestIdleCallback) return undefined;
		const controller = new AbortController();
		const task = createTask(controller.signal);
		const runSlice = () => {
			try {
				if (runTaskSlice(task).done) return;
				callbackId = requestIdleCallback(runSlice, NEXT_SLICE_OPTIONS);
			} catch (error) {
				crashReporter.report(error);
			}
		};
		let callbackId = requestIdleCallback(runSlice, FIRST_SLICE_OPTIONS);
		return () => {
			cancelIdleCallback(callbackId);
			controller.abort();
		};
	}, [createTask, isActive, crashReporter]);
};
