import { buildClusterTree } from "./clusters";
import { addSkyBounds } from "./skyline/skyBounds";

/**
 * @typedef {object} Section A part of a mesh.
 * @property {import("../VertexWriter").VertexWriter} builder
 * @property {?import("./clusters").Cluster} root
 * @property {(layers: import("three").Layers) => boolean} [isDrawn] Selects its cameras.
 * @property {boolean} [isSolid] Whether enough of its faces turn away to be worth culling.
 * @property {boolean} [isSky] Whether it is too distant for parallax, and the skyline hides it.
 */

/** @returns {Section} `options` may also have those of `buildClusterTree`. */
export const createSection = (builder, options) => {
	const root = buildClusterTree(builder, options);
	if (options?.isSky) addSkyBounds(builder, root);
	return { builder, root, ...options };
};

/**
 * @returns {Section} One whose vertices the shader moves, so that it is culled as a whole. They stay
 * within `options.bounds`, by default those of `builder`, which follow `options.matrix` if given.
 */
export const createMovingSection = (builder, options) => {
	const { bounds = buildClusterTree(builder)?.bounds } = options;
	const root = bounds && {
		bounds: { ...bounds },
		start: 0,
		end: builder.indexCount,
		children: null,
	};
	return { builder, root, ...options, bounds };
};
