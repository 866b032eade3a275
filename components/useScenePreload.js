import { useEffect, useEffectEvent } from "react";

/** Each task runs in its own idle period, so that a touch waits for at most one of them. */
const PRELOAD_TASKS = [
	() => require("../scene/sceneGraphPool"),
	() => require("./driving/AttemptView"),
	(layout) => require("../scene/sceneGraphPool").preloadSceneGraph(layout),
];

/**
 * Loads the driving view and builds the scene of the first `lesson` that has a plan, while the user
 * reads the screen. A later lesson is built on Start, because each build would delay the next tap.
 */
export const useScenePreload = (lesson) => {
	const hasPlan = Boolean(lesson?.plan);
	const runTask = useEffectEvent((task) => task(lesson.layout));

	useEffect(() => {
		// Safari has no idle callbacks.
		if (!hasPlan || !globalThis.requestIdleCallback) return undefined;
		let callbackId;
		const scheduleTask = (index) => {
			callbackId = requestIdleCallback(() => {
				runTask(PRELOAD_TASKS[index]);
				if (index + 1 < PRELOAD_TASKS.length) scheduleTask(index + 1);
			});
		};
		scheduleTask(0);
		return () => cancelIdleCallback(callbackId);
	}, [hasPlan]);
};
