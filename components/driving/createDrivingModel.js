import { createSceneView } from "../../scene/createSceneView";

/** The mutable objects of one driving screen, and the per-frame notification that bypasses React. */
export const createDrivingModel = (simulation) => {
	const frameListeners = new Set();
	const callListener = (listener) => listener();

	return {
		simulation,
		view: createSceneView(),
		notifyFrameListeners: () => frameListeners.forEach(callListener),
		subscribeToFrames: (listener) => {
			frameListeners.add(listener);
			return () => {
				frameListeners.delete(listener);
			};
		},
	};
};
