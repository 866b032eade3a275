import { useCallback, useEffect, useState } from "react";
import { useIsAppActive } from "../hooks/useIsAppActive";
import { isAppActive } from "../utils/appState";
import { startTask } from "../utils/taskSlices";
import { createProgramCache } from "./createProgramCache";
import { createStepViewRenderer } from "./createStepViewRenderer";
import { FrameLoop } from "./FrameLoop";
import { getLayerMask } from "./renderLayers";
import { preloadSceneGraph } from "./sceneGraphPool";

/** A view of the backup camera also has guidelines, whose program its first frame links. */
const SEAT_VIEW_MASK = ~getLayerMask("path", "guidelines", "ownWheels");

function* prepareScene(renderer, layout, programCache) {
	yield* preloadSceneGraph(layout);
	programCache.setLayout(renderer, layout, SEAT_VIEW_MASK);
	// A GL query blocks for as long as iOS is inactive, which React learns one commit later.
	do yield;
	while (!isAppActive() || programCache.linkNext(renderer));
}

/**
 * Draws seat views of `layout` on `surface`. It first builds the meshes and links the programs in
 * time slices, so that the screen handles touches meanwhile. FrameLoop documents the other props.
 */
export const StillScene = ({ surface, layout, ...frameLoopProps }) => {
	const [programCache] = useState(createProgramCache);
	const [preparedSurface, setPreparedSurface] = useState(null);
	const isPrepared = preparedSurface === surface;
	const isPreparing = useIsAppActive() && !isPrepared;

	useEffect(() => {
		if (!isPreparing) return undefined;
		const task = prepareScene(surface.renderer, layout, programCache);
		return startTask(task, () => setPreparedSurface(surface));
	}, [isPreparing, surface, layout, programCache]);

	useEffect(() => programCache.dispose, [programCache, surface]);

	const createSceneRenderer = useCallback(
		(renderer) => createStepViewRenderer(renderer, layout),
		[layout],
	);

	return (
		isPrepared && (
			<FrameLoop surface={surface} createSceneRenderer={createSceneRenderer} {...frameLoopProps} />
		)
	);
};
