import { Plane, Vector3 } from "three";
import {
	createCullerGroup,
	createMesh,
	createMeshCuller,
	createSection,
	createSurface,
	DRIVING_TOLERANCE,
	MeshBuilder,
} from "../../scene/geometry";
import { createRandom } from "../../simulation/random";
import { createRange } from "../../simulation/geometry/scalars";
import {
	aimEyeCamera,
	createEyeCamera,
	createSampleWorld,
	createTopDownCamera,
	getFrustum,
	getTriangles,
	MIRROR_MASK,
	SEAT_MASK,
} from "../unit/support/worldMeshes";

/** Enough frames for the facing tests of every cluster in a view. */
const SETTLING_FRAME_COUNT = 20;
/** Reversing at full speed and full lock, at 60 frames a second. */
const FRAME_DISTANCE_M = 0.023;
const TURNING_RADIUS_M = 4;

const { layout, world, getMesh, getDrawnIndices, getDrawnTriangles } = createSampleWorld({
	setting: "downtown",
	obstacle: "traffic",
	night: true,
});
const scenery = getMesh("scenery");

const listTriangleKeys = (indices) =>
	Array.from({ length: indices.length / 3 }, (_, index) =>
		indices.subarray(3 * index, 3 * index + 3).join(),
	);

const settleCamera = (camera) => {
	for (let count = 0; count < SETTLING_FRAME_COUNT; count++) world.setCamera(camera);
	return camera;
};

/** Reverses a camera along an arc, and returns the front faces in its frustum that were culled. */
const listLostTriangles = (mesh, setCamera, yawRad) => {
	const getIndices = (camera) => {
		setCamera(camera);
		return getDrawnIndices(mesh);
	};
	// The first frame of a camera makes no facing tests.
	const allIndices = getIndices(createTopDownCamera(MIRROR_MASK));
	const allTriangles = getTriangles(mesh.geometry, allIndices);
	const allKeys = listTriangleKeys(allIndices);
	const planes = allTriangles.map((triangle) => triangle.getPlane(new Plane()));
	const camera = createEyeCamera(MIRROR_MASK, layout.startPose, yawRad);

	return createRange(0, 0.15, FRAME_DISTANCE_M / TURNING_RADIUS_M).flatMap((turnRad) => {
		const x = layout.startPose.x - TURNING_RADIUS_M * Math.sin(turnRad);
		const y = layout.startPose.y - TURNING_RADIUS_M * (1 - Math.cos(turnRad));
		aimEyeCamera(camera, { x, y }, yawRad + turnRad);
		const drawnKeys = new Set(listTriangleKeys(getIndices(camera)));
		const frustum = getFrustum(camera);
		return allTriangles.filter(
			({ a, b, c }, index) =>
				planes[index].distanceToPoint(camera.position) > 0 &&
				(frustum.containsPoint(a) || frustum.containsPoint(b) || frustum.containsPoint(c)) &&
				!drawnKeys.has(allKeys[index]),
		);
	});
};

describe.each([0, Math.PI, -Math.PI / 2])("a moving camera at a yaw of %d rad", (yawRad) => {
	test("loses no face of the scenery", () => {
		expect(listLostTriangles(scenery, world.setCamera, yawRad).length).toBe(0);
	});

	test("loses no face of tightly bounded clusters between two refreshes of its view", () => {
		const random = createRandom(1);
		const builder = new MeshBuilder();
		for (let count = 0; count < 4000; count++) {
			const center = [random.getNumber(-15, 15), random.getNumber(-15, 15), random.getNumber(0, 3)];
			const getCorner = () => center.map((value) => value + random.getNumber(-0.01, 0.01));
			builder.addPolygon([getCorner(), getCorner(), getCorner()], createSurface(0xffffff));
		}
		const culler = createMeshCuller(createMesh("specks"));
		culler.setSections([createSection(builder, { isSolid: true, fineness: Infinity })]);
		const cullMeshes = createCullerGroup([culler], () => DRIVING_TOLERANCE);
		const setCamera = (camera) => cullMeshes(camera, camera.matrixWorld);

		expect(listLostTriangles(culler.mesh, setCamera, yawRad).length).toBe(0);
	});
});

test("a camera that jumps gets back the faces that it had culled", () => {
	const camera = settleCamera(createEyeCamera(MIRROR_MASK, { x: -15, y: 4 }, 0));
	aimEyeCamera(camera, { x: 20, y: 4 }, Math.PI);
	const countFrontFaces = (view) =>
		getDrawnTriangles(scenery, view).filter(
			(triangle) => triangle.getPlane(new Plane()).distanceToPoint(camera.position) > 0,
		).length;
	expect(countFrontFaces(camera)).toBe(countFrontFaces(camera.clone()));
});

test.each([
	["the seat", () => createEyeCamera(SEAT_MASK, layout.startPose, 0), 0.7],
	["above", () => createTopDownCamera(MIRROR_MASK, -10, 10), 0.5],
])("culling the back faces shortens the view from %s", (_, createCamera, maxRatio) => {
	const camera = createCamera();
	const firstCount = getDrawnIndices(scenery, camera).length;
	expect(getDrawnIndices(scenery, settleCamera(camera)).length).toBeLessThan(maxRatio * firstCount);
});

test("a view from above keeps every face that points up", () => {
	const camera = createTopDownCamera(MIRROR_MASK, -10, 10);
	const countTopFaces = () =>
		getDrawnTriangles(scenery, camera).filter(
			(triangle) => triangle.getArea() * triangle.getNormal(new Vector3()).z > 1e-6,
		).length;
	const expectedCount = countTopFaces();
	settleCamera(camera);
	expect(countTopFaces()).toBe(expectedCount);
});

test("a camera at rest uploads no indices", () => {
	const camera = settleCamera(createEyeCamera(SEAT_MASK, layout.startPose, 0));
	const { version } = scenery.geometry.index;
	settleCamera(camera);
	expect(scenery.geometry.index.version).toBe(version);
});

test.each(["car", "cyclist", "pedestrian"])(
	"the %s is drawn while any part of it is in view, and costs no draw call out of view",
	(actorType) => {
		const mesh = getMesh("traffic");
		const partMatrices = mesh.material.uniforms.partMatrices.value;
		for (const headingRad of createRange(0, 6, 0.5)) {
			const actor = { actorType, x: 0, y: 4, headingRad, travelledM: headingRad, isActive: true };
			world.update({ timeS: 0, renderPose: layout.startPose, actors: [actor] });
			const { position, finish } = mesh.geometry.attributes;
			const getX = (index) =>
				new Vector3()
					.fromBufferAttribute(position, index)
					.applyMatrix4(partMatrices[finish.getW(index)]).x;
			const maxX = Math.max(
				...Array.from(getDrawnIndices(mesh, createTopDownCamera(SEAT_MASK)), getX),
			);

			world.setCamera(createTopDownCamera(SEAT_MASK, maxX - 0.01, maxX + 1));
			expect(mesh.visible).toBe(true);
			world.setCamera(createTopDownCamera(SEAT_MASK, maxX + 2, maxX + 3));
			expect(mesh.visible).toBe(false);
		}
	},
);
