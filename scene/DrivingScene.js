import { useCallback } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { createDrivingRenderer } from "./createDrivingRenderer";
import { SceneCanvas } from "./SceneCanvas";

/**
 * Advances and draws `simulation` as `view` (from createSceneView) directs, and calls
 * `onFrame(simulation.state)` after each frame. `viewports` holds rectangles in points: one for each
 * inset to show, and `main`, the part of the main view that nothing covers.
 */
export const DrivingScene = ({ simulation, view, viewports, onFrame, onReady, onError, style }) => {
	const isMotionReduced = useReducedMotion();
	const { lesson } = simulation;

	const createSceneRenderer = useCallback(
		(renderer) => createDrivingRenderer(renderer, lesson, isMotionReduced),
		[lesson, isMotionReduced],
	);

	const subscribe = useCallback(
		(requestFrame) => {
			const unsubscribers = [simulation.subscribe(requestFrame), view.subscribe(requestFrame)];
			return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
		},
		[simulation, view],
	);

	const drawFrame = useCallback(
		(sceneRenderer, size, deltaS) => {
			const isAnimating = sceneRenderer.drawFrame(simulation, view.state, viewports, size, deltaS);
			onFrame?.(simulation.state);
			return isAnimating;
		},
		[simulation, view, viewports, onFrame],
	);

	return (
		<SceneCanvas
			createSceneRenderer={createSceneRenderer}
			subscribe={subscribe}
			drawFrame={drawFrame}
			onReady={onReady}
			onError={onError}
			style={style}
		/>
	);
};
