import { useIsFocused } from "@react-navigation/native";
import { use, useEffect } from "react";
import { SceneHostContext } from "../scene/sceneHostContexts";
import { runTaskSlice } from "../utils/taskSlices";

function* loadScene(layout, isDriven) {
	const { preloadSceneGraph } = require("../scene/sceneGraphPool");
	yield;
	require("../scene/GlSurface");
	yield;
	yield* preloadSceneGraph(layout);
	if (isDriven) require("./driving/AttemptView");
}

/**
 * Loads the 3D modules and builds the meshes of `lesson` in idle periods, while the user reads the
 * screen. With `isDriven`, SceneHost then compiles its programs for the Simulator and the Demo.
 */
export const useScenePreload = (lesson, { isDriven = true } = {}) => {
	const { preloadScene } = use(SceneHostContext);
	const layout = useIsFocused() && lesson?.plan ? lesson.layout : null;

	useEffect(() => {
		// Safari has no idle callbacks.
		if (!layout || !globalThis.requestIdleCallback) return undefined;
		const task = loadScene(layout, isDriven);
		let cancelPreload;
		const runSlice = () => {
			const { done } = runTaskSlice(task);
			if (!done) callbackId = requestIdleCallback(runSlice);
			else if (isDriven) cancelPreload = preloadScene(layout);
		};
		let callbackId = requestIdleCallback(runSlice);
		return () => {
			cancelIdleCallback(callbackId);
			cancelPreload?.();
		};
	}, [layout, isDriven, preloadScene]);
};
