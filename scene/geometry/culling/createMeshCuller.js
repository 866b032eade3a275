import { VertexWriter } from "../VertexWriter";
import { FRUSTUM_MASK } from "./createCullingView";
import { createSelection } from "./createSelection";

/**
 * Makes `mesh` draw only the triangles that a view can see, in their order and in one call. Each
 * view has its own index buffer over the shared vertices, which is uploaded only when it changes.
 * `cull(view)` must precede the render, because it sets `mesh.geometry` and `mesh.visible`. With
 * `isOccluder`, the view's occluders are a part of the mesh and do not apply to it.
 */
export const createMeshCuller = (mesh, { isOccluder = false } = {}) => {
	const selectionsByView = new Map();
	let source;
	let sections;

	/** Deletes the GL objects, and keeps the selections for the next lesson. */
	const dispose = () => {
		selectionsByView.forEach(({ geometry }) => geometry.dispose());
		source?.dispose();
	};

	/** Replaces the mesh's triangles with those of `nextSections`. */
	const setSections = (nextSections) => {
		dispose();
		selectionsByView.clear();
		const writer = new VertexWriter();
		sections = nextSections
			.filter(({ root }) => root)
			.map(({ builder, ...section }) => {
				const indexOffset = writer.indexCount;
				writer.append(builder);
				return { ...section, indexOffset };
			});
		source = mesh.geometry = writer.createGeometry();
	};

	const cull = (view) => {
		if (!mesh.layers.test(view.layers)) return;
		if (!selectionsByView.has(view)) {
			const volumeMask = isOccluder ? FRUSTUM_MASK : (1 << view.volumes.length) - 1;
			selectionsByView.set(view, createSelection(source, sections, view, volumeMask));
		}
		const { geometry, update } = selectionsByView.get(view);
		update();
		mesh.geometry = geometry;
		mesh.visible = geometry.drawRange.count > 0;
	};

	return { mesh, setSections, cull, dispose };
};
