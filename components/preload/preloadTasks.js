// These tasks require their modules when they run, so that no screen's first render waits for three.

/** Loads the 3D modules and builds the meshes of `layout`, unless a still view holds them. */
export function* loadMeshes(layout) {
	const { findAcquiredSceneGraph, preloadSceneGraph } = require("../../scene/sceneGraphPool");
	yield;
	require("../../scene/GlSurface");
	yield;
	if (!findAcquiredSceneGraph(layout)) yield* preloadSceneGraph(layout);
}

/** Also loads the driving screens, and has `sceneHost` compile the programs until `signal` aborts. */
export function* loadDrivingScene(layout, sceneHost, signal) {
	yield* loadMeshes(layout);
	signal.addEventListener("abort", sceneHost.preloadScene(layout));
	yield;
	require("../driving/AttemptView");
	yield;
	require("../driving/DemoPlayer");
}
