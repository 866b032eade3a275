import { createMesh, MeshBuilder } from "../geometry";
import { BACKDROP_SHADER, SKY_PART_INDEX } from "../materials";
import { RENDER_LAYERS } from "../renderLayers";
import { addSky } from "./sky";

/** Returns the sky and the ground of `scenery` as one mesh. Only the overhead layer includes the sky. */
export const createBackdrop = (scenery, layout, materials, groundTexture) => {
	const builder = new MeshBuilder();
	builder.withPart(SKY_PART_INDEX, () => addSky(builder, layout));
	const skyIndexCount = builder.indexCount;
	builder.append(scenery.ground);

	const geometry = builder.createGeometry();
	const uniforms = { patternTexture: { value: groundTexture } };
	const mesh = createMesh(
		"backdrop",
		geometry,
		materials.createMaterial({ ...BACKDROP_SHADER, uniforms }),
	);
	mesh.onBeforeRender = (renderer, scene, { layers }) => {
		geometry.setDrawRange(layers.isEnabled(RENDER_LAYERS.overhead) ? 0 : skyIndexCount, Infinity);
	};
	return mesh;
};
