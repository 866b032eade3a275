import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { SceneHostContext } from "../scene/sceneHostContexts";

/**
 * Loads the driving view, and builds and compiles the scene of the first `lesson` that has a plan,
 * while the user reads the screen. The meshes of a later lesson are built on Start, because each
 * build would delay the next tap.
 */
export const useScenePreload = (lesson) => {
	const { preloadScene } = use(SceneHostContext);
	const isEnabled = useIsFocused() && Boolean(lesson?.plan);
	const getLayout = useEffectEvent(() => lesson.layout);

	useEffect(() => {
		// Safari has no idle callbacks.
		if (!isEnabled || !globalThis.requestIdleCallback) return undefined;
		let callbackId;
		let cancelPreload;
		// Each task runs in its own idle period, so that a touch waits for at most one of them.
		const tasks = [
			() => require("../scene/sceneGraphPool"),
			() => require("./sceneHost/HostCanvas"),
			() => {
				require("../scene/sceneGraphPool").preloadSceneGraph(getLayout());
				cancelPreload = preloadScene(getLayout());
			},
			() => require("./driving/AttemptView"),
		];
		const scheduleTask = (index) => {
			callbackId = requestIdleCallback(() => {
				tasks[index]();
				if (index + 1 < tasks.length) scheduleTask(index + 1);
			});
		};
		scheduleTask(0);
		return () => {
			cancelIdleCallback(callbackId);
			cancelPreload?.();
		};
	}, [isEnabled, preloadScene]);
};
