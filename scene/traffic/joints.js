import { Matrix4 } from "three";

/** Returns the parts of one articulated model. `matrices` is the `partMatrices` uniform of its mesh. */
export const createSkeleton = (builder, matrices) => ({
	builder,
	/** Adds a rigid part around its own origin, and returns the matrix that positions it. */
	addPart: (addShapes) => {
		const matrix = new Matrix4();
		builder.withPart(matrices.push(matrix) - 1, addShapes);
		return matrix;
	},
});

/**
 * Sets `matrix` to a hinge at (x, y, z) of `parentMatrix`. A positive `swingRad` swings a limb that
 * hangs from it forward.
 */
export const setJoint = (matrix, parentMatrix, x, y, z, swingRad) =>
	matrix.makeRotationY(-swingRad).setPosition(x, y, z).premultiply(parentMatrix);
