import { Ray, Vector3 } from "three";
import { getLayerMask } from "../../scene/renderLayers";
import { createRange } from "../../simulation/geometry/scalars";
import { createDirection } from "../../simulation/geometry/vectors";
import { createSampleWorld, createTopDownCamera, MIRROR_MASK } from "./support/worldMeshes";

const DOWN = { x: 0, y: 0, z: -1 };

describe.each(["perpendicular-right-reverse", "angled-left"])("the garage of %s", (maneuverId) => {
	const scenario = { setting: "garage", maneuverId, night: true, rain: true };
	const { layout, world, getMesh, getDrawnTriangles } = createSampleWorld(scenario);
	const aisleY = layout.curbs[1].y / 2;

	/** Returns a function that gives the distance along a ray to the nearest front face. */
	const createRayCaster = (layerMask) => {
		const triangles = ["scenery", "ground"].flatMap((name) =>
			getDrawnTriangles(getMesh(name), createTopDownCamera(layerMask)),
		);
		const point = new Vector3();
		return (origin, direction) => {
			const ray = new Ray().set(origin, direction);
			return triangles.reduce(
				(minDistanceM, { a, b, c }) =>
					ray.intersectTriangle(a, b, c, true, point)
						? Math.min(minDistanceM, point.distanceTo(origin))
						: minDistanceM,
				Infinity,
			);
		};
	};
	const castRay = createRayCaster(MIRROR_MASK);

	test("is closed in every direction", () => {
		const directions = createRange(0.01, 2 * Math.PI, Math.PI / 8).flatMap((yawRad) =>
			[-0.6, -0.03, 0.03, 0.6].map((pitchRad) => createDirection(yawRad, pitchRad)),
		);
		for (const x of Object.values(layout.bounds)) {
			const isOpen = (direction) => castRay({ x, y: aisleY, z: 1.2 }, direction) === Infinity;
			expect(directions.filter(isOpen)).toEqual([]);
		}
	});

	test("has its walls on the collision lines and its slab at ceilingHeightM", () => {
		const eye = { x: 16.3, y: aisleY, z: 1.2 };
		for (const { y, roadSign } of layout.curbs) {
			expect(castRay(eye, { x: 0, y: -roadSign, z: 0 })).toBeCloseTo(Math.abs(y - aisleY), 4);
		}
		expect(eye.z + castRay(eye, { x: 0, y: 0, z: 1 })).toBeCloseTo(layout.ceilingHeightM, 4);
	});

	test("shows the floor of the bay and the aisle from above", () => {
		const castRayFromAbove = createRayCaster(getLayerMask("world"));
		for (const { x, y } of [layout.spot, { x: 0.1, y: aisleY }, { x: 3.1, y: aisleY }]) {
			expect(castRayFromAbove({ x, y, z: 40 }, DOWN)).toBeCloseTo(40, 4);
		}
	});

	test("has no rain and no street lamps, whatever the scenario asks for", () => {
		const meshNames = world.group.children.map(({ name }) => name);
		expect(meshNames).toEqual(["scenery", "ground", "groundLight", "lampSpots"]);
	});
});
