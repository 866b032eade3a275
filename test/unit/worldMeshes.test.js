import { Box3, Frustum, Matrix4, Vector3 } from "three";
import { LAMPS } from "../../scene/geometry";
import {
	createEyeCamera,
	createSampleWorld,
	createTopDownCamera,
	MIRROR_MASK,
	SEAT_MASK,
} from "./support/worldMeshes";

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
