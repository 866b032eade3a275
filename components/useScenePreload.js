import { use, useCallback } from "react";
import { useIdleTask } from "../hooks/useIdleTask";
import { SceneHostContext } from "../scene/sceneHostContexts";

function* loadScene(layout, preloadScene) {
	if (!layout) return undefined;
	const { findAcquiredSceneGraph, preloadSceneGraph } = require("../scene/sceneGraphPool");
	yield;
	require("../scene/GlSurface");
	yield;
	if (!findAcquiredSceneGraph(layout)) yield* preloadSceneGraph(layout);
	if (!preloadScene) return undefined;
	require("./driving/AttemptView");
	require("./driving/DemoPlayer");
	return preloadScene(layout);
}

/**
 * Loads the 3D modules and builds the meshes of `lesson` in idle periods, while the user reads the
 * screen. With `isDriven`, SceneHost then compiles its programs for the Simulator and the Demo.
 */
export const useScenePreload = (lesson, { isDriven = true } = {}) => {
	const { preloadScene } = use(SceneHostContext);
	const layout = lesson?.plan ? lesson.layout : null;

	useIdleTask(
		useCallback(
			() => loadScene(layout, isDriven ? preloadScene : null),
			[layout, isDriven, preloadScene],
		),
	);
};
