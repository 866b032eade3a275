import { useIsFocused } from "@react-navigation/native";
import {
	use,
	useCallback,
	useDeferredValue,
	useEffectEvent,
	useLayoutEffect,
	useMemo,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { DRIVING_PALETTE } from "../theme/driving";
import { createDrivingRenderer } from "./createDrivingRenderer";
import { FrameLoop } from "./FrameLoop";
import { HostSurfaceContext, SceneHostContext } from "./sceneHostContexts";

/**
 * Advances and draws `simulation` as `view` (from createSceneView) directs, and calls
 * `onFrame(simulation.state)` after each frame. `viewports` holds rectangles in points: one for each
 * inset to show, and `main`, the part of the main view that nothing covers. The scene is drawn on
 * SceneHost's canvas, under the screen, and fills the top `height` points of the window.
 */
export const DrivingScene = ({
	simulation,
	view,
	height,
	viewports,
	onFrame,
	onReady,
	onError,
}) => {
	const { showScene } = use(SceneHostContext);
	const surface = use(HostSurfaceContext);
	const isFocused = useIsFocused();
	const { width } = useWindowDimensions();
	const size = useMemo(() => ({ width, height }), [width, height]);
	// The screen appears first, because building the meshes of a new site blocks the thread.
	const hasScreenAppeared = useDeferredValue(true, false);
	const handleError = useEffectEvent(() => onError?.());
	const isMotionReduced = useReducedMotion();
	const { lesson } = simulation;

	useLayoutEffect(
		() => (isFocused ? showScene(size, () => handleError()) : undefined),
		[isFocused, showScene, size],
	);

	const createSceneRenderer = useCallback(
		(renderer) => {
			const sceneRenderer = createDrivingRenderer(renderer, lesson, isMotionReduced);
			surface.programCache.setScene(sceneRenderer.scene);
			surface.programCache.compileAll(renderer);
			return sceneRenderer;
		},
		[surface, lesson, isMotionReduced],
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

	if (!isFocused) return <View style={styles.placeholder} />;

	return (
		surface &&
		hasScreenAppeared && (
			<FrameLoop
				surface={surface}
				size={size}
				createSceneRenderer={createSceneRenderer}
				subscribe={subscribe}
				drawFrame={drawFrame}
				onReady={onReady}
			/>
		)
	);
};

const styles = StyleSheet.create({
	placeholder: { flex: 1, backgroundColor: DRIVING_PALETTE.pageBackground },
});
