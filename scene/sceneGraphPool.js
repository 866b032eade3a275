import { runTask } from "../simulation/search";
import { createSceneGraph } from "./createSceneGraph";

/**
 * The one scene graph that no GL context draws, as `{ siteKey, sceneGraph }`, or the `task` that is
 * building it. A rotation, a restart, the review and a retry each draw the same site again.
 */
let idleEntry = null;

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

/** A task that builds the meshes of `layout` ahead of their use. It can be abandoned at any step. */
export function* preloadSceneGraph(layout) {
	const siteKey = getSiteKey(layout);
	if (idleEntry?.siteKey !== siteKey) idleEntry = { siteKey, task: createSceneGraph(layout) };
	const entry = idleEntry;
	entry.sceneGraph ??= yield* entry.task;
	yield* entry.sceneGraph.setObstacles(layout.obstacles);
}

/** Returns a scene graph of `layout`. It builds only what the idle one or its preload lacks. */
export const acquireSceneGraph = (layout) => {
	runTask(preloadSceneGraph(layout));
	const { siteKey, sceneGraph } = idleEntry;
	idleEntry = null;
	return { ...sceneGraph, layout, siteKey };
};

/** Deletes the GL objects of `sceneGraph`, and keeps its meshes for `acquireSceneGraph`. */
export const releaseSceneGraph = (sceneGraph) => {
	sceneGraph.dispose();
	idleEntry = { siteKey: sceneGraph.siteKey, sceneGraph };
};
