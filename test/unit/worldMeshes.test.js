import { Box3, Frustum, Matrix4, Vector3 } from "three";
import { LAMPS } from "../../scene/geometry";
import { getInnerCorners, getPointClearanceM } from "../../simulation/geometry/boxes";
import { createRange } from "../../simulation/geometry/scalars";
import { DEFAULT_CAR } from "../../catalog/cars";
import { CORNER_CARS } from "./support/cases";
import {
	createEyeCamera,
	createSampleWorld,
	createTopDownCamera,
	getTriangles,
	isSky,
	MIRROR_MASK,
	SEAT_MASK,
} from "./support/worldMeshes";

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

describe("a world with night, rain and traffic", () => {
	const { layout, world, getMesh, getDrawnIndices, getDrawnTriangles } = createSampleWorld({
		setting: "downtown",
		obstacle: "traffic",
		night: true,
		rain: true,
	});
	const STILL_STATE = { timeS: 0, renderPose: layout.startPose, gear: "neutral", actors: [] };

	/** Returns the world positions of the vertices that are drawn for `actor` alone. */
	const getActorVertices = (actor, timeS = 0) => {
		world.update({
			...STILL_STATE,
			timeS,
			actors: [{ headingRad: 0, travelledM: 0, isActive: true, ...actor }],
		});
		const mesh = getMesh("traffic");
		const { position, finish } = mesh.geometry.attributes;
		const partMatrices = mesh.material.uniforms.partMatrices.value;
		return Array.from(getDrawnIndices(mesh, createTopDownCamera(SEAT_MASK)), (index) =>
			new Vector3()
				.fromBufferAttribute(position, index)
				.applyMatrix4(partMatrices[finish.getW(index)]),
		);
	};

	test("culls no scenery that a camera can see", () => {
		const mesh = getMesh("scenery");
		const allTriangles = getDrawnTriangles(mesh, createTopDownCamera(MIRROR_MASK));
		const eyeCameras = [0, 0.9, 2.6, Math.PI, -2.2, -1.5, 1.6].map((yawRad) =>
			createEyeCamera(MIRROR_MASK, layout.startPose, yawRad),
		);
		eyeCameras[2].setViewOffset(200, 100, 150, 0, 100, 100);

		for (const camera of [...eyeCameras, createTopDownCamera(MIRROR_MASK, 2, 14)]) {
			const frustum = new Frustum().setFromProjectionMatrix(
				new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse),
			);
			const countVisible = (triangles) =>
				triangles.filter(({ a, b, c }) => [a, b, c].some((vertex) => frustum.containsPoint(vertex)))
					.length;
			const expectedCount = countVisible(allTriangles);
			expect(expectedCount).toBeGreaterThan(0);
			expect(countVisible(getDrawnTriangles(mesh, camera))).toBe(expectedCount);
		}
	});

	test.each([
		["car", 8, 0],
		["cyclist", 5, 0],
		["pedestrian", 3, 0],
		["pedestrian", -1.3, layout.curbs[0].heightM],
	])("positions the %s at y = %d on the ground at z = %d", (actorType, y, expectedZ) => {
		const bounds = new Box3().setFromPoints(getActorVertices({ actorType, x: 12, y }));
		const center = bounds.getCenter(new Vector3());

		expect(Math.hypot(center.x - 12, center.y - y)).toBeLessThan(0.2);
		expect(Math.abs(bounds.min.z - expectedZ)).toBeLessThan(0.02);
	});

	test.each(["pedestrian", "cyclist"])(
		"moves the limbs of the %s only with travelledM",
		(actorType) => {
			const getVertices = (travelledM, timeS) =>
				getActorVertices({ actorType, x: 0, y: 4, travelledM }, timeS);
			const getMaxShiftM = (from, to) =>
				Math.max(...from.map((vertex, index) => vertex.distanceTo(to[index])));

			expect(getMaxShiftM(getVertices(0.35, 1), getVertices(1.05, 2))).toBeGreaterThan(0.3);
			expect(getMaxShiftM(getVertices(1.05, 3), getVertices(1.05, 4))).toBe(0);
		},
	);

	test("draws no inactive actor", () => {
		expect(getActorVertices({ actorType: "car", x: 0, y: 8, isActive: false })).toEqual([]);
	});

	test("switches the own car's lamps with the gear, the brake and the signal", () => {
		const getLevels = (state) => {
			world.update({ ...STILL_STATE, ...state });
			const lampLevels = world.materials.exterior.uniforms.lampLevels.value;
			return ["reverse", "tail", "signalLeft", "signalRight"].map((name) =>
				Math.floor(lampLevels[LAMPS[name]]),
			);
		};

		expect(getLevels({ gear: "reverse", signal: "right" })).toEqual([1, 0, 0, 1]);
		expect(getLevels({ isBraking: true, signal: "left" })).toEqual([0, 1, 1, 0]);
		expect(getLevels({ signal: "left", timeS: 0.5 })).toEqual([0, 0, 0, 0]);
	});

	test("draws less than half of the scenery for a camera that faces the curb", () => {
		const countTriangles = (camera) => getDrawnTriangles(getMesh("scenery"), camera).length;
		expect(countTriangles(createEyeCamera(SEAT_MASK, layout.startPose, -Math.PI / 2))).toBeLessThan(
			countTriangles(createTopDownCamera(SEAT_MASK)) / 2,
		);
	});

	test("disposes of every geometry, material and texture", () => {
		const liveResources = new Set(
			world.group.children.flatMap(({ geometry, material }) => [
				geometry,
				material,
				...Object.values(material.uniforms)
					.map(({ value }) => value)
					.filter((value) => value?.isTexture),
			]),
		);
		liveResources.add(world.materials.createSolidMaterial({ isInterior: true }));
		liveResources.forEach((resource) =>
			resource.addEventListener("dispose", () => liveResources.delete(resource)),
		);
		world.dispose();

		expect(liveResources.size).toBe(0);
	});
});
