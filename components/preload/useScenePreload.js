import { use, useCallback } from "react";
import { useIdleTask } from "../../hooks/useIdleTask";
import { SceneHostContext } from "../../scene/sceneHostContexts";
import { loadDrivingScene, loadStillScene } from "./preloadTasks";

/**
 * Preloads the scene of `lesson` in idle periods, while the user reads the screen: with `isDriven` for
 * the Demo, and without it for still views. The task from `createNextTask(layout)` runs afterwards.
 */
export const useScenePreload = (lesson, { isDriven = true, createNextTask } = {}) => {
	const sceneHost = use(SceneHostContext);
	const layout = lesson?.plan ? lesson.layout : null;

	useIdleTask(
		useCallback(
			function* (signal) {
				if (!layout) return;
				yield* isDriven ? loadDrivingScene(layout, sceneHost, signal) : loadStillScene(layout);
				if (createNextTask) yield* createNextTask(layout);
			},
			[layout, isDriven, createNextTask, sceneHost],
		),
	);
};
