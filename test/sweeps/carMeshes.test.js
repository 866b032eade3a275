import { PerspectiveCamera, Raycaster, Triangle, Vector3 } from "three";
import { createOwnCar } from "../../scene/cabin";
import { aimSeatCamera } from "../../scene/cameras/perspectiveCameras";
import { MeshBuilder } from "../../scene/geometry";
import { createSceneMaterials } from "../../scene/materials";
import { createRenderView } from "../../scene/passes/renderViews";
import { getLayerMask } from "../../scene/renderLayers";
import { addCar } from "../../scene/vehicles";
import { createCarSurfaces, TRIM_SURFACES } from "../../scene/vehicles/surfaces";
import { getCarBody, getMirrorRay, isPointVisible } from "../../simulation/body";
import { addScaled, createDirection, subtractPoints } from "../../simulation/geometry/vectors";
import { toDegrees, toRadians } from "../../simulation/geometry/angles";
import { getPointClearanceM } from "../../simulation/geometry/boxes";
import { createRange } from "../../simulation/geometry/scalars";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { getCornerCenters, getVehicleBox, MAX_STEER_RAD } from "../../simulation/vehicle";
import { runTask } from "../../simulation/search";
import { createSampleView, EXTREME_SEATS, SAMPLE_VEHICLES } from "../unit/support/carBodies";

const PAINT_COLOR = 0x3f8f86;
const STILL_STATE = { timeS: 0, steerRad: 0, speedMps: 0, gear: "neutral", signal: null };

const createCarGeometry = (body, detail) => {
	const builder = new MeshBuilder();
	addCar(builder, { body, detail, paintColor: PAINT_COLOR });
	return builder.createGeometry();
};

const createSampleOwnCar = (view, scenario = DEFAULT_SCENARIO) => {
	const materials = createSceneMaterials({ scenario, roadSign: 1 });
	const ownCar = runTask(createOwnCar({ view, scenario, materials }));
	ownCar.update(STILL_STATE);
	return ownCar;
};

const getVertices = ({ attributes: { position } }) =>
	Array.from({ length: position.count }, (_, index) =>
		new Vector3().fromBufferAttribute(position, index),
	);

/** Returns the distance from `point` to the nearest face, counting only `surface` when given. */
const getDistanceToFacesM = (geometry, point, surface) => {
	const { position, color } = geometry.attributes;
	const colorWords = new Int32Array(color.array.buffer);
	const indices = geometry.index.array;
	const [triangle, nearestPoint] = [new Triangle(), new Vector3()];
	let minDistanceM = Infinity;
	for (let offset = 0; offset < indices.length; offset += 3) {
		if (surface && colorWords[indices[offset]] !== surface.colorWord) continue;
		triangle.setFromAttributeAndIndices(position, ...indices.subarray(offset, offset + 3));
		const distanceM = triangle.closestPointToPoint(point, nearestPoint).distanceTo(point);
		if (distanceM < minDistanceM) minDistanceM = distanceM;
	}
	return minDistanceM;
};

const isRayClear = (
	meshes,
	{ origin, direction },
	minDistanceM = 0.01,
	maxDistanceM = Infinity,
) => {
	const raycaster = new Raycaster(
		new Vector3().copy(origin),
		new Vector3().copy(direction),
		minDistanceM,
		maxDistanceM,
	);
	raycaster.layers.enableAll();
	return raycaster.intersectObjects(meshes).length === 0;
};

describe.each(SAMPLE_VEHICLES)("the mesh of a $lengthM m $bodyStyle", (vehicle) => {
	const body = getCarBody(vehicle);

	test("shows each feature at its reference point, in that part's color", () => {
		const geometry = createCarGeometry(body, "near");
		const { headlight, tailLight } = createCarSurfaces({ paintColor: PAINT_COLOR }, 1);
		const { alloy, chrome, mirrorGlass, plate } = TRIM_SURFACES;
		const surfacesByName = Object.entries({
			headlight,
			tailLight,
			Plate: plate,
			Wheel: alloy,
			Handle: chrome,
			Mirror: mirrorGlass,
		});
		const misplacedIds = Object.keys(body.features).filter((featureId) => {
			const surface = surfacesByName.find(([name]) => featureId.includes(name))?.[1];
			return getDistanceToFacesM(geometry, body.features[featureId], surface) > 0.015;
		});
		expect(misplacedIds).toEqual([]);
	});

	test("fills the collision outline within 1 cm, and only its mirrors and handles exceed it", () => {
		const box = getVehicleBox(vehicle, { x: 0, y: 0, headingRad: 0 });
		const protrusions = Object.keys(body.features).filter((id) => /Mirror|Handle/.test(id));
		const vertices = getVertices(createCarGeometry(body, "near")).filter((vertex) =>
			protrusions.every((id) => vertex.distanceTo(body.features[id]) > 0.15),
		);
		const excessM = Math.max(...vertices.map((vertex) => getPointClearanceM(box, vertex)));
		expect(excessM).toBeLessThan(0.01);

		for (const angleDeg of createRange(0, 355, 5)) {
			const { x, y } = createDirection(toRadians(angleDeg), 0);
			const getExtentM = (points) => Math.max(...points.map((point) => point.x * x + point.y * y));
			const expectedM = getExtentM(getCornerCenters(vehicle)) + vehicle.cornerRadiusM;
			expect(expectedM - getExtentM(vertices)).toBeLessThan(0.01);
		}
	});

	test.each([
		["near", 1850],
		["far", 260],
	])("stays finite and within the %s budget of %i triangles", (detail, maxTriangleCount) => {
		const geometry = createCarGeometry(body, detail);
		expect(geometry.index.count / 3).toBeLessThanOrEqual(maxTriangleCount);
		expect(geometry.attributes.position.array.every(Number.isFinite)).toBe(true);
	});
});

describe.each([0, 3, 5, 7])("isPointVisible against ray casts in sample car %i", (index) => {
	const TOLERANCE_RAD = toRadians(1);
	const view = createSampleView(SAMPLE_VEHICLES[index], EXTREME_SEATS[index]);
	const { exterior, interior } = createSampleOwnCar(view);

	/** Returns the rays whose cast disagrees with the prediction, also 1 degree to each side. */
	const findDisagreements = (gazes, meshes, rays) =>
		rays.filter((ray) => {
			const isClear = isRayClear(meshes, ray);
			const yawRad = Math.atan2(ray.direction.y, ray.direction.x);
			const pitchRad = Math.asin(ray.direction.z);
			const offsetsRad = [0, -TOLERANCE_RAD, TOLERANCE_RAD];
			return offsetsRad.every((yawOffsetRad) =>
				offsetsRad.every((pitchOffsetRad) => {
					const direction = createDirection(yawRad + yawOffsetRad, pitchRad + pitchOffsetRad);
					const point = addScaled(ray.origin, direction, 8);
					return gazes.some((gaze) => isPointVisible(view, gaze, point)) !== isClear;
				}),
			);
		});

	/** The windows of a shoulder check start at the B pillar. */
	const getPillarYawDeg = (side) => {
		const { x, y } = subtractPoints(
			view.body.features[`bPillar${side}`],
			view.getEye(`shoulder${side}`),
		);
		return toDegrees(Math.atan2(y, x));
	};

	test.each([
		[["windshield", "sideWindowL", "sideWindowR"], -90, 90],
		[["shoulderL"], getPillarYawDeg("L"), 178],
		[["shoulderR"], -178, getPillarYawDeg("R")],
	])("agrees for %j", (gazes, minYawDeg, maxYawDeg) => {
		const rays = createRange(minYawDeg, maxYawDeg, 5).flatMap((yawDeg, column) =>
			createRange(-20, 10, 6).map((pitchDeg) => ({
				origin: view.getEye(gazes[0]),
				direction: createDirection(toRadians(yawDeg), toRadians(pitchDeg + (column % 6))),
			})),
		);
		expect(findDisagreements(gazes, [exterior, interior], rays)).toEqual([]);
	});

	test.each(["mirrorL", "mirrorR", "interior"])("agrees for %s", (gaze) => {
		const rays = [0.03, 0.1, 0.3, 0.6, 0.95].flatMap((acrossFraction) =>
			[0.05, 0.35, 0.65, 0.95].map((upFraction) =>
				getMirrorRay(view.mirrors[gaze], acrossFraction, upFraction),
			),
		);
		const meshes = gaze === "interior" ? [exterior, interior] : [exterior];
		expect(findDisagreements([gaze], meshes, rays)).toEqual([]);
	});
});

describe("createOwnCar", () => {
	const view = createSampleView();
	const getPartMatrices = (mesh) => mesh.material.uniforms.partMatrices.value;

	test("turns the front wheels and the steering wheel to the left for positive steerRad", () => {
		const ownCar = createSampleOwnCar(view);
		const steerRad = MAX_STEER_RAD / 6;
		ownCar.update({ ...STILL_STATE, steerRad });

		const wheelTop = new Vector3(0, 0, 1).transformDirection(getPartMatrices(ownCar.interior)[1]);
		expect(wheelTop.y).toBeCloseTo(1, 6);
		for (const matrix of getPartMatrices(ownCar.frontWheels).slice(1)) {
			expect(new Vector3(0, 1, 0).transformDirection(matrix).x).toBeCloseTo(-Math.sin(steerRad), 6);
		}
	});

	test.each([true, false])("moves the wipers only in rain (rain: %s)", (rain) => {
		const ownCar = createSampleOwnCar(view, { ...DEFAULT_SCENARIO, rain });
		const wiperMatrix = getPartMatrices(ownCar.interior).at(-1);
		const restMatrix = wiperMatrix.clone();
		ownCar.update({ ...STILL_STATE, timeS: 3.3 });
		expect(wiperMatrix.equals(restMatrix)).toBe(!rain);
	});

	test.each([0, 5, 7])("occludes no mirror glass in sample car %i", (index) => {
		const sampleView = createSampleView(SAMPLE_VEHICLES[index], EXTREME_SEATS[index]);
		const { group } = createSampleOwnCar(sampleView);
		const eye = new Vector3().copy(sampleView.eye);
		for (const mirror of Object.values(sampleView.mirrors)) {
			for (const corner of Object.values(mirror.corners)) {
				const ray = new Vector3().lerpVectors(mirror.center, corner, 0.85).sub(eye);
				const direction = ray.clone().normalize();
				expect(isRayClear([group], { origin: eye, direction }, 0, ray.length())).toBe(true);
			}
		}
	});

	test.each([0, 3, 5, 7])("culls nothing that the driver sees in sample car %i", (index) => {
		const sampleView = createSampleView(SAMPLE_VEHICLES[index], EXTREME_SEATS[index]);
		const [wholeCar, culledCar] = [0, 1].map(() => createSampleOwnCar(sampleView));
		const camera = new PerspectiveCamera();
		camera.layers.mask = getLayerMask("cabin");
		for (const yawRad of [0, 1.2, 2.8, -1.2, -2.8]) {
			const origin = sampleView.getEyeAtYaw(yawRad);
			const head = { ...origin, yawRad, pitchRad: -0.2, fieldScale: 1 };
			aimSeatCamera(camera, head, createRenderView("seat", { width: 844, height: 390 }));
			camera.updateMatrix();
			for (let count = 0; count < 5; count++) culledCar.setCamera(camera);
			const rays = createRange(-0.6, 0.6, 0.15).flatMap((offsetRad) =>
				createRange(-0.35, -0.05, 0.05).map((pitchRad) => ({
					origin,
					direction: createDirection(yawRad + offsetRad, pitchRad),
				})),
			);
			const listClearRays = ({ group }) => rays.filter((ray) => isRayClear([group], ray));

			expect(listClearRays(culledCar)).toEqual(listClearRays(wholeCar));
			expect(culledCar.exterior.geometry.drawRange.count).toBeLessThan(
				wholeCar.exterior.geometry.index.count / 3,
			);
		}
	});

	test("shows the bumper along the bottom of the backup camera's view", () => {
		const { position, pitchRad, verticalFovRad } = view.backupCamera;
		const meshes = [createSampleOwnCar(view).exterior];
		const isClearAt = (fovFraction) =>
			isRayClear(meshes, {
				origin: position,
				direction: createDirection(toRadians(175), pitchRad + fovFraction * verticalFovRad),
			});
		expect([-0.45, -0.35, 0, 0.45].map(isClearAt)).toEqual([false, true, true, true]);
	});
});
