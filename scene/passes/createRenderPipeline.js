import { createSceneGraph } from "../createSceneGraph";
import { createMirrorViews } from "./createMirrorViews";
import { createPasses } from "./createPasses";
import { createViewAtlas } from "./createViewAtlas";

/**
 * The scene graph of the last disposed pipeline. A rotation, a restart, the review and a retry each
 * need a new GL context for the same layout, and building the meshes is most of that work.
 */
const idleSceneGraphs = new Map();

/**
 * Returns the scene of `layout` with its passes and render targets, ready to draw with `renderer`.
 * The other insets have their own atlas, because a seat view among them samples the mirrors'.
 */
export const createRenderPipeline = (renderer, layout) => {
	const layoutKey = JSON.stringify(layout);
	const sceneGraph = idleSceneGraphs.get(layoutKey) ?? createSceneGraph(layout);
	idleSceneGraphs.clear();
	const passes = createPasses(renderer, sceneGraph);
	const mirrors = createMirrorViews(renderer, passes, sceneGraph.driverView);
	const insets = createViewAtlas(renderer, passes);
	sceneGraph.carFrame.add(mirrors.glassMesh);
	sceneGraph.scene.add(mirrors.insetMesh, insets.mesh);
	passes.precompileShaders();

	const dispose = () => {
		sceneGraph.carFrame.remove(mirrors.glassMesh);
		sceneGraph.scene.remove(mirrors.insetMesh, insets.mesh);
		insets.dispose();
		mirrors.dispose();
		sceneGraph.dispose();
		idleSceneGraphs.set(layoutKey, sceneGraph);
	};

	return { sceneGraph, passes, mirrors, insets, dispose };
};
