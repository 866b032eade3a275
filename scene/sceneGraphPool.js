import { runTask } from "../simulation/search";
import { createSceneGraph } from "./createSceneGraph";

/**
 * The one scene graph that no GL context draws, with the keys of its layout and the `task` that may
 * still be building it. A rotation, a restart, the review and a retry each draw the same site again.
 */
let idleEntry = null;
const acquiredSceneGraphs = new Set();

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

const getKey = (value) => JSON.stringify(value, normalizeFields);

/** A task that builds the meshes of `layout` ahead of their use. It can be abandoned at any step. */
export function* preloadSceneGraph(layout) {
	const siteKey = getKey(layout);
	const obstaclesKey = getKey(layout.obstacles);
	if (idleEntry?.siteKey !== siteKey) {
		idleEntry = { siteKey, obstaclesKey, task: createSceneGraph(layout) };
	}
	const entry = idleEntry;
	const { task } = entry;
	// An abandoned task is completed first, so that no graph keeps half of a change.
	const builtSceneGraph = yield* task;
	entry.sceneGraph ??= builtSceneGraph;
	const isSuperseded = entry !== idleEntry || entry.task !== task;
	if (isSuperseded || entry.obstaclesKey === obstaclesKey) return;
	entry.obstaclesKey = obstaclesKey;
	entry.task = entry.sceneGraph.setObstacles(layout.obstacles);
	yield* entry.task;
}

/** Returns a scene graph of `layout`. It builds only what the idle one or its preload lacks. */
export const acquireSceneGraph = (layout) => {
	runTask(preloadSceneGraph(layout));
	const poolEntry = idleEntry;
	idleEntry = null;
	const sceneGraph = { ...poolEntry.sceneGraph, layout, poolEntry };
	acquiredSceneGraphs.add(sceneGraph);
	return sceneGraph;
};

/** Returns the graph of the site of `layout` that a screen draws now, and releases when it closes. */
export const findAcquiredSceneGraph = (layout) => {
	const siteKey = getKey(layout);
	return [...acquiredSceneGraphs].find(({ poolEntry }) => poolEntry.siteKey === siteKey);
};

/** Deletes the GL objects of `sceneGraph`, and keeps its meshes for `acquireSceneGraph`. */
export const releaseSceneGraph = (sceneGraph) => {
	acquiredSceneGraphs.delete(sceneGraph);
	sceneGraph.dispose();
	idleEntry = sceneGraph.poolEntry;
};
