import { Canvas, useFrame } from "@react-three/fiber";
import { useEffect, useReducer, useState } from "react";
import { createEmitter } from "../simulation/emitter";
import { createGlRenderer, getCanvasProps, restoreRenderMethod } from "./canvasOptions";
import { useForegroundValue } from "./useForegroundValue";

/** A positive priority stops fiber from rendering its own scene. */
const FRAME_PRIORITY = 1;

/**
 * @typedef {object} Surface One GL context.
 * @property {import("three").WebGLRenderer} renderer
 * @property {() => void} invalidate Requests a frame.
 * @property {(listener: () => void) => () => void} subscribeToFrames
 */

const FrameListener = ({ onFrame }) => useFrame(onFrame, FRAME_PRIORITY);

const SurfaceCanvas = ({ canvasProps, sceneSizes, onError, onContextLost, children }) => {
	const [frameEmitter] = useState(createEmitter);
	const [surface, setSurface] = useState(null);

	useEffect(() => {
		const canvas = surface?.renderer.domElement;
		canvas?.addEventListener("webglcontextlost", onContextLost);
		return () => canvas?.removeEventListener("webglcontextlost", onContextLost);
	}, [surface, onContextLost]);

	const createRenderer = (parameters) => {
		try {
			return createGlRenderer(parameters, sceneSizes);
		} catch (error) {
			onError?.();
			throw error;
		}
	};

	// Fiber calls this again when Android gives the view a new surface.
	const handleCreated = ({ gl: renderer, invalidate }) => {
		restoreRenderMethod(renderer);
		setSurface({ renderer, invalidate, subscribeToFrames: frameEmitter.subscribe });
	};

	return (
		<>
			<Canvas gl={createRenderer} onCreated={handleCreated} {...canvasProps}>
				<FrameListener onFrame={frameEmitter.emit} />
			</Canvas>
			{surface && children(surface)}
		</>
	);
};

/**
 * A Canvas that shows a scene of `sceneSize` points at the top left of its parent, and keeps its GL
 * context when that changes to another of `sceneSizes`. It renders `children(surface)` once the
 * context exists. Mount it and change `sceneSizes` only in the foreground: a new expo-gl context
 * assumes the foreground, and iOS ends an app that draws in the background.
 *
 * `onError()` reports that there is no GL context. The caller must then unmount this component,
 * before the Canvas rethrows the error to the app's error boundary.
 */
export const GlSurface = ({ sceneSize, sceneSizes = [sceneSize], onError, children }) => {
	const [lostContextCount, handleContextLost] = useReducer((count) => count + 1, 0);
	const contextIndex = useForegroundValue(lostContextCount);
	const canvasProps = getCanvasProps(sceneSize, sceneSizes);
	const { width, height } = canvasProps.style;

	return (
		// expo-gl never updates the size of its drawing buffer, so a rotation needs a new context.
		<SurfaceCanvas
			key={`${width}x${height}-${contextIndex}`}
			canvasProps={canvasProps}
			sceneSizes={sceneSizes}
			onError={onError}
			onContextLost={handleContextLost}
		>
			{children}
		</SurfaceCanvas>
	);
};
