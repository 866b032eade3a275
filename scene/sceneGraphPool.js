import { createSceneGraph } from "./createSceneGraph";

/**
 * The one scene graph that no GL context draws. A rotation, a restart, the review and a retry each
 * draw the same site again, and reuse its meshes.
 */
let idleSceneGraph = null;

/** Returns equal keys for layouts that differ only in what a seed varies, or in a road test's rules. */
const getSiteKey = (layout) =>
	JSON.stringify({
		...layout,
		scenario: Object.entries(layout.scenario)
			.filter(([name, value]) => name !== "seed" && value !== null)
			.sort(),
		obstacles: null,
		startOffset: null,
		ruleSet: undefined,
		minSignalLeadS: undefined,
	});

/** Returns a scene graph of `layout`. It builds only the obstacles when the idle one has that site. */
export const acquireSceneGraph = (layout) => {
	const sceneGraph = idleSceneGraph;
	idleSceneGraph = null;
	if (!sceneGraph || getSiteKey(sceneGraph.layout) !== getSiteKey(layout)) {
		return createSceneGraph(layout);
	}
	sceneGraph.setObstacles(layout.obstacles);
	return { ...sceneGraph, layout };
};

/** Deletes the GL objects of `sceneGraph`, and keeps its meshes for `acquireSceneGraph`. */
export const releaseSceneGraph = (sceneGraph) => {
	sceneGraph.dispose();
	idleSceneGraph = sceneGraph;
};

/** Builds the meshes of `layout` ahead of their first use. */
export const preloadSceneGraph = (layout) => releaseSceneGraph(acquireSceneGraph(layout));
