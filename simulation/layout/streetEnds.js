// What stands at each end of a spot at the curb. An end is built from the spot's edge outward.
import { getBoxBounds } from "../geometry/boxes";
import { interpolate } from "../geometry/scalars";
import { ROW_WIDTH_M } from "../parallelEntry";
import { createNeighbor } from "./elements";

/** @typedef {"car" | "post" | "cone" | "none"} EndType */

const PARKED_SPACING_M = 1.3;
/** Cars stand this far outside a painted box, so the box and not the gap is the limit. */
const MARKED_SPOT_SETBACK_M = 0.25;
const ROW_STYLES = { front: ["hatchback", "suv"], rear: ["sedan", "hatchback"] };
/** A cone's height is that of its pole, which shows above the sill of every window. */
const COLUMN_SIZES = {
	post: { radiusM: 0.06, heightM: 1.15 },
	cone: { radiusM: 0.14, heightM: 1.8 },
	sign: { radiusM: 0.05, heightM: 2.2 },
};
/** Three cones leave no gap that a car fits through. */
const CONE_ROW_FRACTIONS = [0, 0.5, 1];
const INNER_CONE_Y = 0.3;
const SIGN_Y = -0.45;

export const createColumn = (obstacleType, x, y) => {
	const { radiusM, heightM } = COLUMN_SIZES[obstacleType];
	return {
		obstacleType,
		role: obstacleType,
		x,
		y,
		headingRad: 0,
		lengthM: 2 * radiusM,
		widthM: 2 * radiusM,
		cornerRadiusM: radiusM,
		heightM,
	};
};

const createCarRow = ({ end, edgeX, direction }, { maneuver, situation, variation }) => {
	const [nearStyle, farStyle] = ROW_STYLES[end];
	const nearSituation = end === maneuver.passedEnd ? situation : {};
	const vehicles = [
		{
			...createNeighbor(`${end}Car`, nearStyle, nearSituation, variation),
			headingRad: end === "front" ? 0 - (situation.neighborSkewRad ?? 0) : 0,
		},
		createNeighbor("otherCar", farStyle, {}, variation),
	];
	let freeX = edgeX + direction * (situation.isMarked ? MARKED_SPOT_SETBACK_M : 0);

	return vehicles.slice(0, situation.rowCarCount).map((vehicle) => {
		const { maxX: halfExtentX, maxY: halfExtentY } = getBoxBounds(vehicle);
		const x = freeX + direction * halfExtentX;
		freeX = x + direction * (halfExtentX + PARKED_SPACING_M);
		// A skewed car has its nose at the curb and its tail toward the lane.
		const curbDistanceM = vehicle.headingRad === 0 ? variation.getCurbDistanceM() : 0;
		return { ...vehicle, x, y: curbDistanceM + halfExtentY };
	});
};

/** Returns a column in the outer corner of a painted box, or else where a parked car's would be. */
const createCornerColumn = (obstacleType, { edgeX, direction, spotWidthM }, { situation }) => {
	const { radiusM } = COLUMN_SIZES[obstacleType];
	const edgeY = situation.isMarked ? spotWidthM : ROW_WIDTH_M;
	return createColumn(obstacleType, edgeX + direction * radiusM, edgeY - radiusM);
};

const END_BUILDERS = {
	car: createCarRow,
	post: (edge, options) => [
		{
			...createCornerColumn("post", edge, options),
			heightM: COLUMN_SIZES.cone.heightM,
			// In the far corner it would be behind a roof pillar whenever the gap to it matters.
			...(edge.end !== options.maneuver.passedEnd && { y: edge.spotWidthM / 2 }),
		},
	],
	cone: (edge, options) => {
		const cone = createCornerColumn("cone", edge, options);
		return CONE_ROW_FRACTIONS.map((fraction) => ({
			...cone,
			y: interpolate(cone.y, INNER_CONE_Y, fraction),
		}));
	},
	// A line on the road cannot be seen from alongside, so the turn needs a sign at that end.
	none: ({ end, edgeX }, { maneuver }) =>
		end === maneuver.passedEnd ? [createColumn("sign", edgeX, SIGN_Y)] : [],
};

/** @returns {{ front: EndType, rear: EndType }} */
export const getEndTypes = ({ situation, customSpot }) => ({
	front: customSpot?.frontEnd ?? "car",
	rear: customSpot?.rearEnd ?? "car",
	...situation.ends,
});

export const createEndObstacles = (options, ends, spot) =>
	[
		{ end: "front", edgeX: spot.lengthM, direction: 1 },
		{ end: "rear", edgeX: 0, direction: -1 },
	].flatMap((edge) => END_BUILDERS[ends[edge.end]]({ ...edge, spotWidthM: spot.widthM }, options));
