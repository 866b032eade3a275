import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { HostSurfaceContext, SceneHostContext } from "../../scene/sceneHostContexts";
import { useForegroundValue } from "../../scene/useForegroundValue";
import { DRIVING_PALETTE } from "../../theme/driving";

/** The last frame stays visible while the next screen's transition runs over it. */
const COVER_DELAY_MS = 500;

/** HostCanvas imports three, which Home must not wait for. */
const renderCanvas = (props) => {
	const { HostCanvas } = require("./HostCanvas");
	return <HostCanvas {...props} />;
};

/**
 * Keeps the canvas of the Simulator and the Demo under `children`, from its first use until
 * `isEnabled` turns false, so that its GL context and shader programs serve one lesson after another.
 * A canvas inside a screen cannot: Android destroys its context when that screen is covered.
 */
export const SceneHost = ({ isEnabled, children }) => {
	const { pageBackground } = usePalette();
	const [isCanvasRequested, setIsCanvasRequested] = useState(false);
	const [preloadLayout, setPreloadLayout] = useState(null);
	const [scene, setScene] = useState(null);
	const [surface, setSurface] = useState(null);
	const hasCanvas = useForegroundValue(isCanvasRequested);
	if (isCanvasRequested && !isEnabled) setIsCanvasRequested(false);

	const actions = useMemo(
		() => ({
			mountCanvas: () => setIsCanvasRequested(true),
			preloadScene: (layout) => {
				setPreloadLayout(layout);
				return () => setPreloadLayout(null);
			},
			showScene: (size, onError) => {
				setIsCanvasRequested(true);
				setScene({ size, onError });
				return () => setScene({ size, hasEnded: true });
			},
		}),
		[],
	);

	useEffect(() => {
		if (!scene?.hasEnded) return undefined;
		const coverCanvas = () => setScene((current) => (current === scene ? null : current));
		const timeoutId = setTimeout(coverCanvas, COVER_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, [scene]);

	const handleError = () => {
		setIsCanvasRequested(false);
		scene?.onError?.();
	};

	return (
		<SceneHostContext value={actions}>
			<View collapsable={false} style={[StyleSheet.absoluteFill, styles.container]}>
				{hasCanvas &&
					renderCanvas({
						sceneSize: scene?.size,
						preloadLayout,
						onSurfaceChange: setSurface,
						onError: handleError,
					})}
				{/* Android creates a surface only for a view that it draws, so the canvas is not hidden. */}
				{!scene && <View style={[StyleSheet.absoluteFill, { backgroundColor: pageBackground }]} />}
			</View>
			<HostSurfaceContext value={surface}>{children}</HostSurfaceContext>
		</SceneHostContext>
	);
};

const styles = StyleSheet.create({
	container: {
		overflow: "hidden",
		pointerEvents: "none",
		backgroundColor: DRIVING_PALETTE.pageBackground,
	},
});
