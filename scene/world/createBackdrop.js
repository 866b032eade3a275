import { createMesh, createMeshCuller, createSection, MeshBuilder } from "../geometry";
import { BACKDROP_SHADER, SKY_PART_INDEX, SKY_RADIUS_M } from "../materials";
import { hasOverheadLayer } from "../renderLayers";
import { addSky } from "./sky";

const SKY_FINENESS = 40;
const GROUND_FINENESS = 5;

/** Returns the culler of the mesh with the sky, which a garage lacks, and the ground of `scenery`. */
export const createBackdrop = (scenery, layout, materials, { groundTexture, blindArea }) => {
	const sky = new MeshBuilder();
	if (!layout.ceilingHeightM) {
		sky.withTransform({ scale: SKY_RADIUS_M }, () =>
			sky.withPart(SKY_PART_INDEX, () => addSky(sky, layout)),
		);
	}
	const uniforms = { patternTexture: { value: groundTexture }, blindArea: { value: blindArea } };
	const material = materials.createMaterial({ ...BACKDROP_SHADER, uniforms });
	const backdrop = createMeshCuller(createMesh("backdrop", undefined, material));
	backdrop.setSections([
		createSection(sky, { isDrawn: hasOverheadLayer, fineness: SKY_FINENESS }),
		createSection(scenery.ground, { fineness: GROUND_FINENESS }),
	]);
	return backdrop;
};
