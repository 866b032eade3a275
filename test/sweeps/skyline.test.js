import { Ray, Vector3 } from "three";
import { createSkySection } from "../../scene/world/sky";
import { createRange } from "../../simulation/geometry/scalars";
import {
	aimEyeCamera,
	createEyeCamera,
	createSampleWorld,
	getFrustum,
	getTriangles,
	isSky,
	MIRROR_MASK,
	SEAT_MASK,
} from "../unit/support/worldMeshes";

const STARTS = [
	[{ x: 5, y: 3 }, 0.2, SEAT_MASK],
	[{ x: -10, y: 1 }, -1, SEAT_MASK],
	[{ x: 15, y: 5 }, -2.8, MIRROR_MASK],
];
/** Shorter than the range of a skyline, so that most frames reuse one. */
const STEP_M = 0.095;

const getTriangleKey = ({ a, b, c }) => [...a, ...b, ...c].join();

const listSamplePoints = ({ a, b, c }) =>
	[
		[a, b],
		[b, c],
		[c, a],
	].flatMap(([start, end]) => [start, start.clone().lerp(end, 0.5)]);

describe.each([
	["downtown", "parallel-right-three", 300],
	["residential", "parallel-right-three", 10],
	["residential", "perpendicular-right-reverse", 10],
	["seaside", "parallel-right-three", 50],
])("%s, %s", (setting, maneuverId, minCulledPointCount) => {
	const { layout, getMesh, getDrawnTriangles } = createSampleWorld({ setting, maneuverId });
	const skyTriangles = getTriangles(createSkySection(layout).builder.createGeometry());

	test.each(STARTS)(
		"the skyline culls only sky that buildings hide, from %j at a yaw of %d rad",
		(point, yawRad, layerMask) => {
			const camera = createEyeCamera(layerMask, point, yawRad);
			for (const offsetM of createRange(0, 0.5, STEP_M)) {
				aimEyeCamera(camera, { x: point.x - offsetM, y: point.y }, yawRad);
				const drawnTriangles = getDrawnTriangles(getMesh("scenery"), camera);
				const walls = drawnTriangles.filter((face) => !isSky(face) && face.getArea() > 0.5);
				const drawnKeys = new Set(drawnTriangles.filter(isSky).map(getTriangleKey));
				const frustum = getFrustum(camera);
				const culledPoints = skyTriangles
					.filter((triangle) => !drawnKeys.has(getTriangleKey(triangle)))
					.flatMap(listSamplePoints)
					.filter((vertex) => vertex.z > 0 && frustum.containsPoint(vertex));
				const hitPoint = new Vector3();
				const isVisible = (vertex) => {
					const ray = new Ray(camera.position).lookAt(vertex);
					return !walls.some(({ a, b, c }) => ray.intersectTriangle(a, b, c, true, hitPoint));
				};

				expect(culledPoints.length).toBeGreaterThan(minCulledPointCount);
				expect(culledPoints.filter(isVisible)).toEqual([]);
			}
		},
	);
});
