import { Euler, Matrix4 } from "three";
import { createMovingSection, MeshBuilder } from "../geometry";

const IDENTITY = new Matrix4();

/** Shrinks a hidden part below the road; a zero scale would give its vertices undefined normals. */
const HIDDEN = new Matrix4().makeScale(1e-4, 1e-4, 1e-4).setPosition(0, 0, -1);

/** Returns the box around every rotation of `builder` about its origin, which is at (x, y, z). */
const getSweptBounds = ({ positions, vertexCount }, { x, y, z }) => {
	let radiusM = 0;
	for (let offset = 0; offset < 3 * vertexCount; offset += 3) {
		const distanceM = Math.hypot(positions[offset], positions[offset + 1], positions[offset + 2]);
		radiusM = Math.max(radiusM, distanceM);
	}
	return { x, y, z, halfX: radiusM, halfY: radiusM, halfZ: radiusM };
};

/**
 * Collects the moving parts of a mesh as its `sections`; `addShapes(builder)` builds one. `matrices`
 * is the material's `partMatrices` uniform, so all parts move within one draw call.
 */
export const createMovingParts = () => {
	const matrices = [IDENTITY];
	const sections = [];
	const updaters = [];

	const addPart = (updateMatrix, addShapes, pivot) => {
		const builder = new MeshBuilder();
		builder.withPart(matrices.length, () => addShapes(builder));
		sections.push(
			createMovingSection(builder, { bounds: pivot && getSweptBounds(builder, pivot) }),
		);
		matrices.push(new Matrix4());
		updaters.push(updateMatrix);
	};

	return {
		matrices,
		sections,
		/** Adds shapes that turn by `getAngleRad(state)` about the x axis of `frame`. */
		addRotating: ({ x, y, z, pitchRad = 0 }, getAngleRad, addShapes) => {
			const rotation = new Euler(0, pitchRad, 0, "ZYX");
			let lastAngleRad = null;
			const updateMatrix = (matrix, state) => {
				const angleRad = getAngleRad(state);
				if (angleRad === lastAngleRad) return;
				lastAngleRad = angleRad;
				rotation.x = angleRad;
				matrix.makeRotationFromEuler(rotation).setPosition(x, y, z);
			};
			addPart(updateMatrix, addShapes, { x, y, z });
		},
		/** Adds shapes in `frame` that show while `isShown(state)` is true. */
		addSwitched: (frame, isShown, addShapes) =>
			addPart(
				(matrix, state) => matrix.copy(isShown(state) ? IDENTITY : HIDDEN),
				(builder) => builder.withTransform(frame, () => addShapes(builder)),
			),
		update: (state) => {
			for (let index = 0; index < updaters.length; index++) {
				updaters[index](matrices[index + 1], state);
			}
		},
	};
};
