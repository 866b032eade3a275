// The features of a site that a cue can name. They are found by position, so a cue that was learned
// on a car's corner also reads a cone. The spot is on the right.
//   A point feature is { id, point, obstacle?, normal?, spread }.
//   A line feature is { id, line }; `line` is a pose that runs along it for `line.lengthM`.
//   The road is a direction only.
// `spread` is how far the feature moves from one street or lot to the next.
import { toDegrees, toRadians } from "../geometry/angles";
import { getPointClearanceM } from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";
import { findMinimum } from "../search";

const NO_SPREAD = { x: 0, y: 0 };
/** An obstacle further than this from an anchor does not provide its feature. */
const MAX_ANCHOR_DISTANCE_M = 1.2;
const BAY_WIDTH_SPREAD_M = 0.15;
/** Above the roofs of most cars. */
const FIXTURE_EDGE_Z = 1.65;
const MAX_FIXTURE_BAY_COUNT = 2;
/** A tall edge is easier to find than paint between parked cars, so the ranking favors it. */
const FIXTURE_COST = -1;
/** The next bay can be empty, so a turn prefers a line to the car in it. */
const BAY_NEIGHBOR_COST = 1.5;
const CURB_LENGTH_M = 400;
/** The lines that a cue can name. A long car drives as far as the fourth before it backs in. */
const LINE_NUMBERS = { min: -3, max: 4 };

/** An anchor is where the obstacle is expected, and the name and direction of the feature to take. */
const createAnchor = (id, name, { x, y }, facingDeg, spread = NO_SPREAD) => ({
	id,
	name,
	x,
	y,
	facingRad: toRadians(facingDeg),
	spread,
});

const getStreetAnchors = ({ spot }) => {
	const frontX = spot.x + spot.lengthM / 2;
	const y = spot.widthM;
	return [
		createAnchor("frontNeighbor.rearCorner", "corner", { x: frontX, y }, 135),
		createAnchor("frontNeighbor.windshield", "windshield", { x: frontX + 2.5, y }, 90, {
			x: 0.5,
			y: 0,
		}),
		createAnchor("frontNeighbor.frontCorner", "corner", { x: frontX + 2.5, y }, 45, {
			x: 0.7,
			y: 0,
		}),
		createAnchor("rearNeighbor.frontCorner", "corner", { x: frontX - spot.lengthM, y }, 45),
	];
};

/** Returns the frame of the bay whose x axis points to its closed end, and its y axis to the far side. */
const getBayFrame = ({ spot }) => ({
	...spot,
	headingRad: Math.sin(spot.headingRad) > 0 ? spot.headingRad - Math.PI : spot.headingRad,
});

const getLotAnchors = (site) => {
	const bay = getBayFrame(site);
	const bayDeg = toDegrees(bay.headingRad);
	return Object.entries({ nearNeighbor: -1, farNeighbor: 1 }).flatMap(([owner, sideSign]) => {
		const position = toWorldPoint(bay, { x: bay.lengthM / 4, y: sideSign * bay.widthM });
		return [
			createAnchor(`${owner}.endCorner`, "corner", position, bayDeg - 45 * sideSign, {
				x: 0.2,
				y: 0.2,
			}),
			{
				...createAnchor(`${owner}.outerCorner`, "corner", position, bayDeg + 135 * sideSign, {
					x: 0.3,
					y: 0.6,
				}),
				cost: BAY_NEIGHBOR_COST,
			},
			createAnchor(`${owner}.aisleCorner`, "corner", position, bayDeg - 135 * sideSign, {
				x: 0.2,
				y: 0.6,
			}),
			createAnchor(`${owner}.middle`, "middle", position, bayDeg - 90 * sideSign, {
				x: 0.2,
				y: 0.4,
			}),
		];
	});
};

const ANCHOR_GETTERS = { street: getStreetAnchors, lot: getLotAnchors };

const findAnchorFeatures = ({ obstacles }, anchors) =>
	anchors.flatMap((anchor) => {
		const { id, name, facingRad, spread, cost } = anchor;
		const obstacle = findMinimum(obstacles, (box) => {
			const distanceM = getPointClearanceM(box, anchor);
			return distanceM < MAX_ANCHOR_DISTANCE_M ? distanceM : Infinity;
		});
		if (!obstacle) return [];
		const localRad = facingRad - obstacle.headingRad;
		const namedFeatures = OBSTACLE_TYPES[obstacle.obstacleType]
			.getFeatures(obstacle)
			.filter((feature) => (feature.name ?? name) === name);
		if (namedFeatures.length === 0) return [];
		const { point, normal } = findMinimum(namedFeatures, (feature) =>
			feature.normal
				? -feature.normal.x * Math.cos(localRad) - feature.normal.y * Math.sin(localRad)
				: 0,
		);
		const worldNormal = normal && toWorldPoint({ ...obstacle, x: 0, y: 0 }, normal);
		return [
			{ id, obstacle, point: toWorldPoint(obstacle, point), normal: worldNormal, spread, cost },
		];
	});

/** It stands far from where a corner would be, so a cue that was learned on a corner cannot read it. */
const createRoadsideFeatures = (obstacle) => {
	const { isRoadside, getFeatures } = OBSTACLE_TYPES[obstacle.obstacleType];
	if (!isRoadside) return [];
	const point = toWorldPoint(obstacle, getFeatures(obstacle)[0].point);
	return [{ id: "roadsideMarker", obstacle, point, spread: NO_SPREAD }];
};

const createBayLineFeatures = ({ lineNumber, x1, y1, x2, y2 }) => {
	const id = `line${lineNumber}`;
	const spread = { x: BAY_WIDTH_SPREAD_M * (Math.abs(lineNumber) - 0.5), y: 0 };
	const headingRad = Math.atan2(y2 - y1, x2 - x1);
	return [
		{ id, line: { x: x1, y: y1, headingRad, lengthM: Math.hypot(x2 - x1, y2 - y1) }, spread },
		{ id: `${id}.aisleEnd`, point: { x: x1, y: y1, z: 0 }, spread },
		{ id: `${id}.curbEnd`, point: { x: x2, y: y2, z: 0 }, spread },
	];
};

/** Returns the corner toward the aisle and the bay of the nearest wall or pillar on each side. */
const findFixtureFeatures = (site) => {
	const bay = getBayFrame(site);
	return Object.entries({ nearFixture: -1, farFixture: 1 }).flatMap(([owner, sideSign]) => {
		const getOffsetM = (box) => sideSign * toLocalPoint(bay, box).y;
		const obstacle = findMinimum(
			site.obstacles.filter(
				(box) => OBSTACLE_TYPES[box.obstacleType].isFixture && getOffsetM(box) > 0,
			),
			getOffsetM,
		);
		if (!obstacle || getOffsetM(obstacle) > MAX_FIXTURE_BAY_COUNT * bay.widthM) return [];
		const corner = {
			x: -obstacle.lengthM / 2,
			y: (-sideSign * obstacle.widthM) / 2,
			z: FIXTURE_EDGE_Z,
		};
		const spread = { x: (BAY_WIDTH_SPREAD_M * getOffsetM(obstacle)) / bay.widthM, y: 0 };
		return [
			{
				id: `${owner}.innerEdge`,
				obstacle,
				point: toWorldPoint(obstacle, corner),
				spread,
				cost: FIXTURE_COST,
			},
		];
	});
};

/** Returns the features of `layout` by id. */
export const collectFeatures = (layout) => {
	const curbLine = {
		x: -CURB_LENGTH_M / 2,
		y: layout.curbs[0].y,
		headingRad: 0,
		lengthM: CURB_LENGTH_M,
	};
	const features = [
		{ id: "road", spread: NO_SPREAD },
		{ id: "curb", line: curbLine, obstacleType: layout.curbs[0].obstacleType, spread: NO_SPREAD },
		...findFixtureFeatures(layout),
		...findAnchorFeatures(layout, ANCHOR_GETTERS[layout.siteType](layout)),
		...layout.obstacles.flatMap(createRoadsideFeatures),
		...layout.markings
			.filter(({ lineNumber }) => lineNumber >= LINE_NUMBERS.min && lineNumber <= LINE_NUMBERS.max)
			.flatMap(createBayLineFeatures),
	];
	return new Map(features.map((feature) => [feature.id, feature]));
};
