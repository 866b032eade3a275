import { createCullingView } from "./createCullingView";

/**
 * Returns `cullMeshes(camera, cameraMatrix)`, which runs `cullers` before a pass. Their meshes share
 * the frame that `cameraMatrix` is in. Each camera has its own view, with the options of
 * `createCullingView` from `getViewOptions(camera)`.
 */
export const createCullerGroup = (cullers, getViewOptions) => {
	const layerMask = cullers.reduce((mask, { mesh }) => mask | mesh.layers.mask, 0);
	const viewsByCamera = new Map();

	const createView = (camera) =>
		createCullingView(camera, { ...getViewOptions(camera), refreshPhase: viewsByCamera.size });

	return (camera, cameraMatrix) => {
		if (!(camera.layers.mask & layerMask)) return;
		if (!viewsByCamera.has(camera)) viewsByCamera.set(camera, createView(camera));
		const view = viewsByCamera.get(camera);
		view.update(cameraMatrix);
		for (let index = 0; index < cullers.length; index++) cullers[index].cull(view);
	};
};
