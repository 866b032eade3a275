// These tasks require their modules when they run, so that no screen's first render waits for three.

function* loadModules() {
	require("../../scene/sceneGraphPool");
	yield;
	require("../../scene/GlSurface");
	yield;
}

function* buildMeshes(layout) {
	const { findAcquiredSceneGraph, preloadSceneGraph } = require("../../scene/sceneGraphPool");
	if (!findAcquiredSceneGraph(layout)) yield* preloadSceneGraph(layout);
}

/** Loads the 3D modules and builds the meshes of `layout`, unless a still view holds them. */
export function* loadStillScene(layout) {
	yield* loadModules();
	yield* buildMeshes(layout);
}

/** Also loads the driving screens, and has `sceneHost` compile the programs until `signal` aborts. */
export function* loadDrivingScene(layout, sceneHost, signal) {
	yield* loadModules();
	// The GL context takes a few frames to appear.
	sceneHost.mountCanvas();
	yield* buildMeshes(layout);
	signal.addEventListener("abort", sceneHost.preloadScene(layout));
	yield;
	require("../driving/AttemptView");
	yield;
	require("../driving/DemoPlayer");
}
