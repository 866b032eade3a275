import { Mesh } from "three";
import { getLayerMask } from "../renderLayers";

/** Returns a mesh that is fixed at the origin, never culled, and on the layer `layerName`. */
export const createMesh = (name, geometry, material, layerName = "world") => {
	const mesh = new Mesh(geometry, material);
	mesh.layers.mask = getLayerMask(layerName);
	return Object.assign(mesh, { name, frustumCulled: false, matrixAutoUpdate: false });
};
