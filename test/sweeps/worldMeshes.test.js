import { DEFAULT_CAR } from "../../catalog/cars";
import { getInnerCorners, getPointClearanceM } from "../../simulation/geometry/boxes";
import { createRange } from "../../simulation/geometry/scalars";
import { CORNER_CARS } from "../unit/support/cases";
import {
	createEyeCamera,
	createSampleWorld,
	createTopDownCamera,
	getTriangles,
	isSky,
	MIRROR_MASK,
	SEAT_MASK,
} from "../unit/support/worldMeshes";

/** Covers a car's overhang (1.3 m) and the pedestrian, who walks along that line. */
const CLEAR_SIDEWALK_M = 1.55;
const CLEAR_HEIGHT_M = 2.1;
const TALLEST_VAN_M = 2.35;
/** Door mirrors and handles stand out from the collision outline, above MAX_BODY_Z. */
const DOOR_MIRROR_REACH_M = 0.25;
const MAX_BODY_Z = 0.7;

const WALLED_SPOT = { widthMm: 2300, aisleMm: 5500, leftSide: "wall", rightSide: "pillar" };

/** Every setting as a street and as a lot on both sides, with every situation. */
const CASES = [
	["downtown", "parallel-right-three", "post"],
	["downtown", "pullOut-left", "traffic", { night: true, rain: true }],
	["downtown", "perpendicular-right-reverse", "van", { night: true }],
	["downtown", "angled-left", "markedSpot", {}, CORNER_CARS[3]],
	["residential", "forwardParallel-right", "van", { rain: true }, CORNER_CARS[3]],
	["residential", "parallel-left-two", "angledCar"],
	["residential", "parallel-left-three", "cones"],
	["residential", "angled-right", "post"],
	["residential", "perpendicular-left-forward", "highCurb", {}, CORNER_CARS[0]],
	["seaside", "parallel-right-two", "markedSpot", { night: true }],
	["seaside", "parallel-left-three", "highCurb", {}, CORNER_CARS[0]],
	["seaside", "perpendicular-right-forward", "traffic", { night: true, rain: true }],
	["seaside", "angled-left", "angledCar"],
	["seaside", "angled-right", "none", { customSpot: WALLED_SPOT }],
	["garage", "perpendicular-right-reverse", "traffic"],
	["garage", "angled-left", "van", {}, CORNER_CARS[3]],
	[
		"garage",
		"perpendicular-left-forward",
		"none",
		{ customSpot: { ...WALLED_SPOT, isGarage: true } },
	],
].map(([setting, maneuverId, obstacle, overrides, car = DEFAULT_CAR]) => ({
	scenario: { setting, maneuverId, obstacle, ...overrides },
	car,
}));

const overlapsInterval = ({ a, b, c }, axis, min, max) =>
	Math.max(a[axis], b[axis], c[axis]) > min && Math.min(a[axis], b[axis], c[axis]) < max;

/**
 * Returns the vertices of every triangle above the roadway or low above the clear sidewalk, or in a
 * garage between the walls and below the roof of a van.
 */
const getVerticesInReach = (triangles, { bounds, curbs, ceilingHeightM }) => {
	const minY = Math.min(curbs[0].y, curbs[1].y);
	const maxY = Math.max(curbs[0].y, curbs[1].y);
	const isInReach = (triangle) => {
		if (isSky(triangle)) return false;
		if (ceilingHeightM && !overlapsInterval(triangle, "z", -1, TALLEST_VAN_M)) return false;
		const sidewalkM = overlapsInterval(triangle, "z", -1, CLEAR_HEIGHT_M) ? CLEAR_SIDEWALK_M : 0;
		const marginM = ceilingHeightM ? -0.001 : sidewalkM;
		return (
			overlapsInterval(triangle, "x", bounds.minX, bounds.maxX) &&
			overlapsInterval(triangle, "y", minY - marginM, maxY + marginM)
		);
	};
	return triangles.filter(isInReach).flatMap(({ a, b, c }) => [a, b, c]);
};

/** Returns the largest gap, over all directions, between the hulls of `vertices` and `obstacle`. */
const getOutlineErrorM = (vertices, obstacle) => {
	const errorsM = createRange(0, 2 * Math.PI, Math.PI / 12).map((angleRad) => {
		const cos = Math.cos(obstacle.headingRad + angleRad);
		const sin = Math.sin(obstacle.headingRad + angleRad);
		const getExtentM = (points) =>
			points.reduce((max, { x, y }) => Math.max(max, x * cos + y * sin), -Infinity);
		return Math.abs(
			getExtentM(vertices) - getExtentM(getInnerCorners(obstacle)) - obstacle.cornerRadiusM,
		);
	});
	return Math.max(...errorsM);
};

/** Returns a function that gives the height and the red level of the ground face drawn last. */
const createGroundProbe = ({ geometry }) => {
	const triangles = getTriangles(geometry);
	return (x, y) => {
		const isLeftOf = (from, to) => (to.x - from.x) * (y - from.y) >= (to.y - from.y) * (x - from.x);
		const index = triangles.findLastIndex(
			({ a, b, c }) => isLeftOf(a, b) && isLeftOf(b, c) && isLeftOf(c, a),
		);
		return {
			z: triangles[index].a.z,
			red: geometry.attributes.color.getX(geometry.index.getX(3 * index)),
		};
	};
};

describe.each(CASES)(
	"$scenario.setting, $scenario.maneuverId, $scenario.obstacle",
	({ scenario, car }) => {
		const { layout, world, getMesh, getDrawnIndices, getDrawnTriangles } = createSampleWorld(
			scenario,
			car,
		);
		const probeGround = createGroundProbe(getMesh("ground"));

		test.each([
			["the seat", SEAT_MASK, 0.015],
			["a mirror", MIRROR_MASK, 0.1],
		])(
			"draws only the obstacles in reach of the car, on their collision outlines, for %s",
			(_, layerMask, outerCarToleranceM) => {
				const triangles = getDrawnTriangles(getMesh("scenery"), createTopDownCamera(layerMask));
				let remainingVertices = getVerticesInReach(triangles, layout);
				// A pillar is checked before the cars, because it can stand within reach of a door mirror.
				for (const obstacle of [...layout.obstacles].sort((a, b) => a.lengthM - b.lengthM)) {
					const reachM = obstacle.bodyStyle ? DOOR_MIRROR_REACH_M : 0.005;
					const bodyVertices = [];
					remainingVertices = remainingVertices.filter((vertex) => {
						const isOwnVertex =
							getPointClearanceM(obstacle, vertex) < (vertex.z < MAX_BODY_Z ? 0.015 : reachM);
						if (isOwnVertex && vertex.z < MAX_BODY_Z) bodyVertices.push(vertex);
						return !isOwnVertex;
					});
					const isOuterCar = /^(other|second|third)/.test(obstacle.role);
					expect(getOutlineErrorM(bodyVertices, obstacle)).toBeLessThan(
						isOuterCar ? outerCarToleranceM : 0.015,
					);
				}
				expect(remainingVertices.slice(0, 3)).toEqual([]);
			},
		);

		if (!layout.ceilingHeightM)
			test("draws each curb on its line, at its height, lighter than the road", () => {
				for (const { y, roadSign, heightM } of layout.curbs) {
					const road = probeGround(0.5, y + 0.002 * roadSign);
					const curbTop = probeGround(0.5, y - 0.002 * roadSign);
					expect(road.z).toBeCloseTo(0, 5);
					expect(curbTop.z).toBeCloseTo(heightM, 5);
					expect(curbTop.red).toBeGreaterThan(2 * road.red);
				}
			});

		test("paints each marking at its position and width", () => {
			for (const { x1, y1, x2, y2, widthM } of layout.markings) {
				const widthRatio = widthM / Math.hypot(x2 - x1, y2 - y1);
				const isPainted = (along, across) =>
					probeGround(
						x1 + along * (x2 - x1) + across * widthRatio * (y1 - y2),
						y1 + along * (y2 - y1) + across * widthRatio * (x2 - x1),
					).red > 0.8;
				for (const along of [0.1, 0.9]) {
					expect([-0.55, -0.45, 0.45, 0.55].map((across) => isPainted(along, across))).toEqual([
						false,
						true,
						true,
						false,
					]);
				}
			}
		});

		test.each([
			["ahead from the seat", SEAT_MASK, 0, 7, 13_000],
			["in a mirror", MIRROR_MASK, Math.PI, 4, 6_000],
		])("stays within the budget %s", (_, layerMask, yawRad, maxCallCount, maxTriangleCount) => {
			world.update({ timeS: 0, renderPose: layout.startPose, actors: [] });
			const camera = createEyeCamera(layerMask, layout.startPose, yawRad);
			const meshes = world.group.children.filter(
				(mesh) => mesh.layers.test(camera.layers) && mesh.name !== "lampSpots",
			);
			const indexCount = meshes.reduce(
				(sum, mesh) => sum + getDrawnIndices(mesh, camera).length,
				0,
			);

			expect(meshes.length).toBeLessThanOrEqual(maxCallCount);
			expect(indexCount / 3).toBeLessThanOrEqual(maxTriangleCount);
		});
	},
);
