import { Vector3 } from "three";
import { createRandom } from "../../simulation/random";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { createSection, MeshBuilder } from "../geometry";
import { SUN_DIRECTION } from "../materials";
import { hasOverheadLayer, hasSeatDetailLayer, lacksSeatDetailLayer } from "../renderLayers";

/** Scenery outside this stretch of the street, measured from the spot, gets no small parts. */
export const DETAIL_RANGE = { minX: -34, maxX: 34 };

/** Leaves out huts, and the roof of a porch, which has no walls. */
const MIN_OCCLUDER_SIZE_M = 3;
const SOLID_CLUSTER_FINENESS = 2;

export const isInDetailRange = (x) => x > DETAIL_RANGE.minX && x < DETAIL_RANGE.maxX;

/**
 * Returns the builders of the static world and the state that the scenery functions share.
 * `structures` is drawn in every pass, `details` only from the seat, and `proxies` in the others.
 * `ceiling` is left out of the views from above.
 */
export const createScenery = ({ scenario, curbs, roadSign }) => {
	const builders = {
		ground: new MeshBuilder(),
		groundLight: new MeshBuilder(),
		structures: new MeshBuilder(),
		details: new MeshBuilder(),
		proxies: new MeshBuilder(),
		ceiling: new MeshBuilder(),
	};
	const scenery = {
		...builders,
		scenario,
		curbs,
		random: createRandom(2027),
		/** Light sources that get a halo or a reflection at night, in world coordinates. */
		glows: [],
		/** The boxes that hide the sky, in world coordinates. */
		occluders: [],
		/** The displacement of a shadow per meter of height, in the current frame. */
		shadowSlope: {
			x: -SUN_DIRECTION[0] / SUN_DIRECTION[2],
			y: (-roadSign * SUN_DIRECTION[1]) / SUN_DIRECTION[2],
		},
		/** Runs `addShapes` with every builder in `frame` ({ x, y, z, headingRad }). */
		withFrame: (frame, addShapes) => {
			const parentSlope = scenery.shadowSlope;
			scenery.shadowSlope = toLocalPoint(
				{ x: 0, y: 0, headingRad: frame.headingRad ?? 0 },
				parentSlope,
			);
			Object.values(builders).reduce(
				(addInner, builder) => () => builder.withTransform(frame, addInner),
				addShapes,
			)();
			scenery.shadowSlope = parentSlope;
		},
	};
	return scenery;
};

/** Returns the world position of the [x, y, z] `point` of the current frame of `scenery`. */
export const getWorldPosition = ({ structures: { matrix } }, point) => {
	const position = new Vector3().fromArray(point);
	return matrix ? position.applyMatrix4(matrix) : position;
};

/** Records that no camera sees the sky through `block` of the current frame, or under it. */
export const addOccluder = (scenery, { minX, maxX, minY, maxY, heightM }) => {
	if (Math.min(maxX - minX, maxY - minY) < MIN_OCCLUDER_SIZE_M) return;
	const centerY = (minY + maxY) / 2;
	const { x, y, z } = getWorldPosition(scenery, [(minX + maxX) / 2, centerY, heightM]);
	const end = getWorldPosition(scenery, [maxX, centerY, heightM]);
	const headingRad = Math.atan2(end.y - y, end.x - x);
	scenery.occluders.push({ x, y, headingRad, lengthM: maxX - minX, widthM: maxY - minY, topZ: z });
};

/** Returns the mesh sections of everything in `scenery` that stands on the ground. */
export const listSolidSections = ({ structures, details, proxies, ceiling }) =>
	[
		[details, hasSeatDetailLayer],
		[proxies, lacksSeatDetailLayer],
		[structures],
		[ceiling, hasOverheadLayer],
	].map(([builder, isDrawn]) =>
		createSection(builder, { isDrawn, isSolid: true, fineness: SOLID_CLUSTER_FINENESS }),
	);

/** Returns each x = `phaseM` + n × `spacingM` within `range` ({ minX, maxX }). */
export const getRowPositions = ({ minX, maxX }, spacingM, phaseM = 0) => {
	const positions = [];
	const firstX = phaseM + Math.ceil((minX - phaseM) / spacingM) * spacingM;
	for (let x = firstX; x <= maxX; x += spacingM) positions.push(x);
	return positions;
};

/** Divides `range` into equal plots ({ minX, maxX, centerX, isNear }) of about `widthM`. */
export const getPlots = ({ minX, maxX, isDistant }, widthM) => {
	const plotCount = Math.max(1, Math.round((maxX - minX) / widthM));
	const halfWidthM = (maxX - minX) / plotCount / 2;
	return Array.from({ length: plotCount }, (_, index) => {
		const centerX = minX + (2 * index + 1) * halfWidthM;
		const isNear = !isDistant && isInDetailRange(centerX);
		return { minX: centerX - halfWidthM, maxX: centerX + halfWidthM, centerX, isNear };
	});
};

/** Returns a function that cycles through `items` from a random start, so that neighbors differ. */
export const createCycle = (random, items) => {
	let index = Math.floor(random.getNumber(0, items.length));
	return () => items[index++ % items.length];
};
