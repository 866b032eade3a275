import { createSceneView } from "../../scene/createSceneView";
import { createEmitter } from "../../simulation/emitter";

/** The mutable objects of one driving screen, and the per-frame notification that bypasses React. */
export const createDrivingModel = (simulation) => {
	const { emit, subscribe } = createEmitter();

	return {
		simulation,
		view: createSceneView(),
		notifyFrameListeners: emit,
		subscribeToFrames: subscribe,
	};
};
