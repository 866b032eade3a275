import { acquireSceneGraph, releaseSceneGraph } from "../sceneGraphPool";
import { createMirrorViews } from "./createMirrorViews";
import { createPasses } from "./createPasses";
import { createViewAtlas } from "./createViewAtlas";

/**
 * Returns the scene of `layout` with its passes and render targets, ready to draw with `renderer`.
 * The other insets have their own atlas, because a seat view among them samples the mirrors'.
 */
export const createRenderPipeline = (renderer, layout) => {
	const sceneGraph = acquireSceneGraph(layout);
	const passes = createPasses(renderer, sceneGraph);
	const mirrors = createMirrorViews(renderer, passes, sceneGraph.driverView);
	const insets = createViewAtlas(renderer, passes);
	sceneGraph.carFrame.add(mirrors.glassMesh);
	sceneGraph.scene.add(mirrors.insetMesh, insets.mesh);

	const dispose = () => {
		sceneGraph.carFrame.remove(mirrors.glassMesh);
		sceneGraph.scene.remove(mirrors.insetMesh, insets.mesh);
		insets.dispose();
		mirrors.dispose();
		releaseSceneGraph(sceneGraph);
	};

	return { sceneGraph, passes, mirrors, insets, dispose };
};
