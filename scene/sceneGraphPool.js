import { createSceneGraph } from "./createSceneGraph";

/**
 * The one scene graph that no GL context draws. A rotation, a restart, the review and a retry each
 * draw the same site again, and reuse its meshes.
 */
let idleSceneGraph = null;

/** What a seed varies, and what only the planner and the examiner read. */
const IGNORED_FIELD_NAMES = [
	"seed",
	"obstacles",
	"startOffset",
	"fitting",
	"ruleSet",
	"minSignalLeadS",
];

/** A stored layout has its fields in another order, and null for some that were absent. */
const normalizeFields = (_, value) => {
	if (!value || typeof value !== "object") return value ?? undefined;
	const names = Object.keys(value).filter((name) => !IGNORED_FIELD_NAMES.includes(name));
	return Object.fromEntries(names.sort().map((name) => [name, value[name]]));
};

const getSiteKey = (layout) => JSON.stringify(layout, normalizeFields);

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
