import { createContext } from "react";

/**
 * The actions of SceneHost.
 *
 * - `mountCanvas()` creates its GL context ahead of a scene.
 * - `preloadScene(layout)` compiles the programs of `layout` while the canvas is covered.
 * - `showScene(sceneSize, onError)` mounts and uncovers the canvas. `onError()` reports that there is
 *   no GL context.
 *
 * The last two return the function that cancels them. The canvas stays mounted.
 */
export const SceneHostContext = createContext(null);

/** The Surface of SceneHost's canvas with its `programCache`, or null while it has no GL context. */
export const HostSurfaceContext = createContext(null);
