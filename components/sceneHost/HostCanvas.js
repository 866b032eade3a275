import { useLayoutEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { createProgramCache } from "../../scene/createProgramCache";
import { GlSurface } from "../../scene/GlSurface";
import { startWarmUp } from "../../scene/startWarmUp";
import { useForegroundValue } from "../../scene/useForegroundValue";
import { listSceneSizes } from "../driving/layout/listSceneSizes";

const HostSurface = ({ glSurface, programCache, isCovered, preloadLayout, onSurfaceChange }) => {
	const isAppActive = useIsAppActive();
	const surface = useMemo(() => ({ ...glSurface, programCache }), [glSurface, programCache]);

	useLayoutEffect(() => {
		onSurfaceChange(surface);
		return () => {
			onSurfaceChange(null);
			surface.programCache.dispose();
		};
	}, [surface, onSurfaceChange]);

	useLayoutEffect(
		() => (isCovered && isAppActive ? startWarmUp(surface, preloadLayout) : undefined),
		[surface, preloadLayout, isCovered, isAppActive],
	);

	return null;
};

/**
 * SceneHost's canvas, which holds the scene of any level in the current window. Without a
 * `sceneSize` it is covered, and compiles the programs of `preloadLayout`.
 */
export const HostCanvas = ({ sceneSize, preloadLayout, onSurfaceChange, onError }) => {
	const [programCache] = useState(createProgramCache);
	const { width, height } = useWindowDimensions();
	const safeInsets = useSafeAreaInsets();
	const sceneSizes = useForegroundValue(
		useMemo(() => listSceneSizes({ width, height, safeInsets }), [width, height, safeInsets]),
	);

	return (
		sceneSizes && (
			<GlSurface sceneSize={sceneSize ?? sceneSizes[0]} sceneSizes={sceneSizes} onError={onError}>
				{(glSurface) => (
					<HostSurface
						glSurface={glSurface}
						programCache={programCache}
						isCovered={!sceneSize}
						preloadLayout={preloadLayout}
						onSurfaceChange={onSurfaceChange}
					/>
				)}
			</GlSurface>
		)
	);
};
