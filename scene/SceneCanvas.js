import { useIsFocused } from "@react-navigation/native";
import { Canvas } from "@react-three/fiber";
import { useReducer, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../context/ServicesContext";
import { useIsScreenActive } from "../hooks/useIsScreenActive";
import { createGlRenderer, getCanvasProps } from "./canvasOptions";
import { FrameLoop } from "./FrameLoop";
import { useForegroundValue } from "./useForegroundValue";

/**
 * A GL surface that exists while its screen is focused and draws on demand.
 *
 * - `createSceneRenderer(renderer)` runs once for each GL context and returns an object with
 *   `dispose()`.
 * - `drawFrame(sceneRenderer, size, deltaS)` draws, and returns true to get another frame.
 * - `subscribe(requestFrame)` reports other reasons to draw, and returns the unsubscribe function.
 * - `onError()` reports that there is no GL context. The caller must then unmount this component,
 *   before the Canvas rethrows the error to the app's error boundary.
 */
export const SceneCanvas = ({ style, onError, ...frameLoopProps }) => {
	const { clock } = useServices();
	const isActive = useIsScreenActive();
	const [layoutSize, setLayoutSize] = useState(null);
	const [lostContextCount, handleContextLost] = useReducer((count) => count + 1, 0);

	// A new expo-gl context assumes the foreground, and iOS ends an app that draws in the background.
	const isFocused = useForegroundValue(useIsFocused());
	const size = useForegroundValue(layoutSize);
	const contextIndex = useForegroundValue(lostContextCount);

	const handleLayout = ({ nativeEvent: { layout } }) => {
		const { width, height } = layout;
		setLayoutSize(width >= 1 && height >= 1 ? { width, height } : null);
	};

	const createRenderer = (parameters) => {
		try {
			return createGlRenderer(parameters, size);
		} catch (error) {
			onError?.();
			throw error;
		}
	};

	// expo-gl never updates the size of its drawing buffer, so a rotation needs a new context.
	const contextKey = `${size?.width}x${size?.height}-${contextIndex}`;

	return (
		<View collapsable={false} onLayout={handleLayout} style={[styles.container, style]}>
			{isFocused && size && (
				<Canvas key={contextKey} gl={createRenderer} {...getCanvasProps(size)}>
					<FrameLoop
						size={size}
						clock={clock}
						isActive={isActive}
						onContextLost={handleContextLost}
						{...frameLoopProps}
					/>
				</Canvas>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	container: { overflow: "hidden", pointerEvents: "none" },
});
