import { createSceneGraph } from "../createSceneGraph";
import { createMirrorPictures } from "./createMirrorPictures";
import { createPasses } from "./createPasses";
import { createPictureAtlas } from "./createPictureAtlas";

/**
 * Returns the scene of `layout` with its passes and render targets, ready to draw with `renderer`.
 * The other insets have their own atlas, because a seat view among them samples the mirrors'.
 */
export const createRenderPipeline = (renderer, layout) => {
	const sceneGraph = createSceneGraph(layout);
	const passes = createPasses(renderer, sceneGraph);
	const mirrors = createMirrorPictures(renderer, passes, sceneGraph.driverView);
	const insets = createPictureAtlas(renderer, passes);
	sceneGraph.carFrame.add(mirrors.glassMesh);
	sceneGraph.scene.add(mirrors.insetMesh, insets.mesh);
	passes.precompileShaders();

	const dispose = () => {
		insets.dispose();
		mirrors.dispose();
		sceneGraph.dispose();
	};

	return { sceneGraph, passes, mirrors, insets, dispose };
};
