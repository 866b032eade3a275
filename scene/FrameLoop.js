import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useServices } from "../context/ServicesContext";
import { useIsScreenActive } from "../hooks/useIsScreenActive";
import { isAppActive } from "../utils/appState";
import { setSceneViewport } from "./canvasOptions";

/** The delta of a frame that follows a pause in drawing, however long the pause was. */
const FIRST_DELTA_S = 1 / 60;

/**
 * Draws a scene of `size` points on `surface`, on demand.
 *
 * - `createSceneRenderer(renderer)` runs once for each GL context and returns an object with
 *   `dispose()`.
 * - `drawFrame(sceneRenderer, size, deltaS)` draws, and returns true to get another frame.
 * - `subscribe(requestFrame)` reports other reasons to draw, and returns the unsubscribe function.
 *
 * It belongs to the screen's React tree and not to fiber's, so that a closing screen releases the
 * pooled scene graph before the next screen acquires it.
 */
export const FrameLoop = ({
	surface,
	size,
	createSceneRenderer,
	drawFrame,
	subscribe,
	onReady,
}) => {
	const { renderer, invalidate, subscribeToFrames } = surface;
	const { clock } = useServices();
	const isActive = useIsScreenActive();
	const previousTimeMsRef = useRef(null);
	const isFrameRequestedRef = useRef(false);
	const hasDrawnRef = useRef(false);

	const requestFrame = useCallback(() => {
		isFrameRequestedRef.current = true;
		invalidate();
	}, [invalidate]);

	const runFrame = useEffectEvent((sceneRenderer) => {
		// `isActive` lags by one commit, and a GL query blocks for as long as iOS is inactive.
		if (!isActive || !isAppActive()) return;

		const timeMs = clock.getTimeMs();
		const previousTimeMs = previousTimeMsRef.current;
		const deltaS = previousTimeMs === null ? FIRST_DELTA_S : (timeMs - previousTimeMs) / 1000;

		// expo-gl queues frames without limit. Waiting for the previous one keeps one in flight.
		const context = renderer.getContext();
		context.flushEXP?.();
		isFrameRequestedRef.current = false;
		setSceneViewport(renderer, size);
		if (drawFrame(sceneRenderer, size, deltaS)) requestFrame();
		context.endFrameEXP?.();

		previousTimeMsRef.current = isFrameRequestedRef.current ? timeMs : null;
		if (!hasDrawnRef.current) {
			hasDrawnRef.current = true;
			onReady?.();
		}
	});

	useEffect(() => {
		const sceneRenderer = createSceneRenderer(renderer);
		const unsubscribe = subscribeToFrames(() => runFrame(sceneRenderer));
		return () => {
			unsubscribe();
			sceneRenderer.dispose();
		};
	}, [createSceneRenderer, renderer, subscribeToFrames]);

	useEffect(() => subscribe?.(requestFrame), [subscribe, requestFrame]);

	// A frame requested before the app left the foreground runs when it returns.
	useEffect(() => {
		previousTimeMsRef.current = null;
	}, [isActive]);

	useEffect(requestFrame, [requestFrame, createSceneRenderer, drawFrame, size, isActive]);

	return null;
};
