// A feature is a point of an obstacle that a caption can name, in the obstacle's frame. `normal` is
// the direction that it faces; a column has no `name` or `normal`, and stands in for any feature.
import { getCarBody } from "../body";
import { getBodyHeightM } from "../body/proportions";
import { createCache } from "../cache";

/** A corner is a vertical edge, and its upper end is the last part that a window sill hides. */
const CORNER_DEPTH_M = 0.04;
const MAX_COLUMN_FEATURE_Z = 1.05;

/** A turn uses only the ends, because the rest of a car is at a different distance on each one. */
const createVehicleFeatures = (obstacle) => {
	const { features, frontX, rearX, noseZ, beltZ } = getCarBody(obstacle);
	const centerX = (frontX + rearX) / 2;
	const createPair = (name, { x, y, z }, normal) =>
		[1, -1].map((sign) => ({
			name,
			point: { x: x - centerX, y: sign * y, z },
			normal: { x: normal.x, y: sign * normal.y },
		}));
	const createCorners = (end, xSign, topZ) =>
		createPair(
			"corner",
			{ ...features[`${end}CornerL`], z: topZ - CORNER_DEPTH_M },
			{ x: xSign * Math.SQRT1_2, y: Math.SQRT1_2 },
		);
	return [
		...createCorners("front", 1, noseZ),
		...createCorners("rear", -1, beltZ),
		...createPair("windshield", features.aPillarL, { x: 0, y: 1 }),
		...createPair("middle", { ...features.bPillarL, x: centerX }, { x: 0, y: 1 }),
	];
};

/** Every typical site has the same few bodies. */
const featureCache = createCache(16);

const getVehicleFeatures = ({ bodyStyle, lengthM, widthM, wheelbaseM }) =>
	featureCache.get(`${bodyStyle} ${lengthM} ${widthM} ${wheelbaseM}`, () =>
		createVehicleFeatures({ bodyStyle, lengthM, widthM, wheelbaseM }),
	);

const VEHICLE_TYPE = {
	shape: "vehicle",
	getFeatures: getVehicleFeatures,
	getHeightM: getBodyHeightM,
};

const COLUMN_TYPE = {
	shape: "column",
	getFeatures: ({ heightM }) => [
		{ point: { x: 0, y: 0, z: Math.min(heightM ?? Infinity, MAX_COLUMN_FEATURE_Z) } },
	],
	getHeightM: ({ heightM }) => heightM ?? MAX_COLUMN_FEATURE_Z,
};

const WALL_TYPE = {
	shape: "wall",
	isFixture: true,
	getFeatures: ({ lengthM, widthM }) =>
		[1, -1].flatMap((xSign) =>
			[1, -1].map((ySign) => ({
				name: "corner",
				point: { x: (xSign * lengthM) / 2, y: (ySign * widthM) / 2, z: MAX_COLUMN_FEATURE_Z },
				normal: { x: xSign * Math.SQRT1_2, y: ySign * Math.SQRT1_2 },
			})),
		),
	getHeightM: ({ heightM }) => heightM,
};

export const OBSTACLE_TYPES = {
	car: VEHICLE_TYPE,
	van: VEHICLE_TYPE,
	post: COLUMN_TYPE,
	// A fixture belongs to the building, so unlike a neighbor it is in the same position every day.
	pillar: { ...COLUMN_TYPE, isFixture: true },
	cone: COLUMN_TYPE,
	// It marks an open end from the sidewalk, so it is a landmark and nothing to keep a gap to.
	sign: { ...COLUMN_TYPE, isRoadside: true },
	wall: WALL_TYPE,
};
