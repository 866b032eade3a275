import { Euler, Matrix4 } from "three";

const IDENTITY = new Matrix4();

/** Shrinks a hidden part below the road; a zero scale would give its vertices undefined normals. */
const HIDDEN = new Matrix4().makeScale(1e-4, 1e-4, 1e-4).setPosition(0, 0, -1);

/**
 * Collects the moving parts of the mesh in `builder`. `matrices` is the material's `partMatrices`
 * uniform, so all parts move within one draw call.
 */
export const createMovingParts = (builder) => {
	const matrices = [IDENTITY];
	const updaters = [];

	const addPart = (updateMatrix, addShapes) => {
		builder.withPart(matrices.length, addShapes);
		matrices.push(new Matrix4());
		updaters.push(updateMatrix);
	};

	return {
		matrices,
		/** Adds shapes that turn by `getAngleRad(state)` about the x axis of `frame`. */
		addRotating: ({ x, y, z, pitchRad = 0 }, getAngleRad, addShapes) => {
			const rotation = new Euler(0, pitchRad, 0, "ZYX");
			let lastAngleRad = null;
			addPart((matrix, state) => {
				const angleRad = getAngleRad(state);
				if (angleRad === lastAngleRad) return;
				lastAngleRad = angleRad;
				rotation.x = angleRad;
				matrix.makeRotationFromEuler(rotation).setPosition(x, y, z);
			}, addShapes);
		},
		/** Adds shapes in `frame` that show while `isShown(state)` is true. */
		addSwitched: (frame, isShown, addShapes) =>
			addPart(
				(matrix, state) => matrix.copy(isShown(state) ? IDENTITY : HIDDEN),
				() => builder.withTransform(frame, addShapes),
			),
		update: (state) => {
			for (let index = 0; index < updaters.length; index++) {
				updaters[index](matrices[index + 1], state);
			}
		},
	};
};
