import { useFrame, useThree } from "@react-three/fiber";
import { useCallback, useEffect, useRef } from "react";
import { isAppActive } from "../utils/appState";

/** The delta of a frame that follows a pause in drawing, however long the pause was. */
const FIRST_DELTA_S = 1 / 60;
/** A positive priority stops fiber from rendering its own scene. */
const FRAME_PRIORITY = 1;

/** Runs the frames of one GL context. SceneCanvas documents the props. */
export const FrameLoop = ({
	createSceneRenderer,
	drawFrame,
	subscribe,
	size,
	clock,
	isActive,
	onReady,
	onContextLost,
}) => {
	const renderer = useThree((state) => state.gl);
	const invalidate = useThree((state) => state.invalidate);
	const sceneRendererRef = useRef(null);
	const previousTimeMsRef = useRef(null);
	const isFrameRequestedRef = useRef(false);
	const hasDrawnRef = useRef(false);

	const requestFrame = useCallback(() => {
		isFrameRequestedRef.current = true;
		invalidate();
	}, [invalidate]);

	useEffect(() => {
		const sceneRenderer = createSceneRenderer(renderer);
		sceneRendererRef.current = sceneRenderer;
		return () => {
			sceneRendererRef.current = null;
			sceneRenderer.dispose();
		};
	}, [createSceneRenderer, renderer]);

	useEffect(() => {
		renderer.domElement.addEventListener("webglcontextlost", onContextLost);
		return () => renderer.domElement.removeEventListener("webglcontextlost", onContextLost);
	}, [renderer, onContextLost]);

	useEffect(() => subscribe?.(requestFrame), [subscribe, requestFrame]);

	// A frame requested before the app left the foreground runs when it returns.
	useEffect(() => {
		previousTimeMsRef.current = null;
	}, [isActive]);

	useEffect(requestFrame, [requestFrame, createSceneRenderer, drawFrame, size, isActive]);

	useFrame(() => {
		// `isActive` lags by one commit, and a GL query blocks for as long as iOS is inactive.
		if (!sceneRendererRef.current || !isActive || !isAppActive()) return;

		const timeMs = clock.getTimeMs();
		const previousTimeMs = previousTimeMsRef.current;
		const deltaS = previousTimeMs === null ? FIRST_DELTA_S : (timeMs - previousTimeMs) / 1000;

		// expo-gl queues frames without limit. Waiting for the previous one keeps one in flight.
		const context = renderer.getContext();
		context.flushEXP?.();
		isFrameRequestedRef.current = false;
		if (drawFrame(sceneRendererRef.current, size, deltaS)) requestFrame();
		context.endFrameEXP?.();

		previousTimeMsRef.current = isFrameRequestedRef.current ? timeMs : null;
		if (!hasDrawnRef.current) {
			hasDrawnRef.current = true;
			onReady?.();
		}
	}, FRAME_PRIORITY);

	return null;
};
