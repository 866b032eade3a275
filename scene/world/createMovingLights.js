import { Matrix4 } from "three";
import { createMovingSection, MeshBuilder } from "../geometry";

/** Returns the shadows and the light that move over the ground of `scenery`. */
export const createMovingLights = (scenery) => {
	/** The part matrices of the ground light; the first is that of everything static. */
	const partMatrices = [new Matrix4()];
	const sections = [];

	/** Makes the ground light that `addShapes(scenery)` adds follow `matrix`. */
	const addLight = (matrix, addShapes, isDrawn) => {
		const groundLight = new MeshBuilder();
		groundLight.withPart(partMatrices.push(matrix) - 1, () =>
			addShapes({ ...scenery, groundLight }),
		);
		sections.push(createMovingSection(groundLight, { matrix, isDrawn }));
	};

	return { partMatrices, sections, addLight };
};
