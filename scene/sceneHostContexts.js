import { createContext } from "react";

/**
 * The actions of SceneHost. Each one mounts its canvas.
 *
 * - `preloadScene(layout)` compiles the programs of `layout` while the canvas is covered.
 * - `showScene(sceneSize, onError)` uncovers the canvas. `onError()` reports that there is no GL context.
 *
 * Each returns the function that cancels it. The canvas stays mounted.
 */
export const SceneHostContext = createContext(null);

/** The Surface of SceneHost's canvas with its `programCache`, or null while it has no GL context. */
export const HostSurfaceContext = createContext(null);
