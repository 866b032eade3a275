import * as fc from "fast-check";
import { buildScenarioLayout, DEFAULT_SCENARIO } from "../../simulation";
import { createStaticColliders, getClearanceM } from "../../simulation/physics/colliders";
import { toRadians } from "../../simulation/geometry/angles";
import { toLocalPoint, toWorldPoint } from "../../simulation/geometry/frames";
import { createToyCar, MAX_TRAIL_LENGTH } from "../../simulation/toyCar";
import { getVehicleBox, MAX_STEER_RAD } from "../../simulation/vehicle";
import { DEFAULT_CAR } from "../../catalog/cars";

const layout = buildScenarioLayout(DEFAULT_SCENARIO, DEFAULT_CAR);
const { vehicle } = layout;
const LANE_POSE = { x: 0, y: 4, headingRad: 0 };

const createCarAt = (startPose) => createToyCar({ layout, startPose, goalPose: layout.targetPose });

test("a drag rolls the car by its component along the car, and never sideways", () => {
	const toyCar = createCarAt(LANE_POSE);
	toyCar.push({ x: 1, y: 4 }, { x: 3, y: 7 });

	expect(toyCar.getState().pose).toEqual({ ...LANE_POSE, x: expect.closeTo(2), steerRad: 0 });
});

test("the touched point follows a finger that moves along that point's own circle", () => {
	const toyCar = createCarAt(LANE_POSE);
	const center = { x: 0, y: LANE_POSE.y + vehicle.turningRadiusM };
	const nosePoint = { x: 3, y: -0.5 };
	const getFingerPoint = (headingRad) =>
		toWorldPoint({ ...center, headingRad }, { x: 3, y: -0.5 - vehicle.turningRadiusM });
	toyCar.steerTo(MAX_STEER_RAD);
	for (let index = 0; index < 50; index++) {
		toyCar.push(getFingerPoint(index / 100), getFingerPoint((index + 1) / 100));
	}

	expect(toLocalPoint(toyCar.getState().pose, getFingerPoint(0.5))).toMatchObject({
		x: expect.closeTo(nosePoint.x),
		y: expect.closeTo(nosePoint.y),
	});
});

test("any drags keep the rear axle on its turning circle and the body clear of obstacles", () => {
	const colliders = createStaticColliders(layout);
	const coordinate = fc.integer({ min: -1000, max: 1000 }).map((valueCm) => valueCm / 100);
	const point = fc.record({ x: coordinate, y: coordinate });
	const drag = fc.tuple(fc.integer({ min: -50, max: 50 }), point, point);

	fc.assert(
		fc.property(fc.array(drag, { minLength: 5 }), (drags) => {
			const toyCar = createCarAt(LANE_POSE);
			for (const [steerDeg, fromPoint, toPoint] of drags) {
				toyCar.steerTo(toRadians(steerDeg));
				const previousPose = toyCar.getState().pose;
				toyCar.push(fromPoint, toPoint);
				const { pose } = toyCar.getState();
				const { x, y } = toLocalPoint(previousPose, pose);
				const curvature = Math.tan(pose.steerRad) / vehicle.wheelbaseM;

				expect(Math.abs(pose.steerRad)).toBeLessThanOrEqual(MAX_STEER_RAD);
				expect(curvature * (x ** 2 + y ** 2)).toBeCloseTo(2 * y, 6);
				expect(getClearanceM(colliders, vehicle, pose)).toBeGreaterThanOrEqual(0);
			}
		}),
		{ seed: 1, numRuns: 25 },
	);
});

test("a long drag stops at the rear obstacle and reports the contact until it is cleared", () => {
	const toyCar = createCarAt(layout.targetPose);

	toyCar.roll(-15);
	expect(toyCar.getState()).toMatchObject({
		contact: { target: "car", carPart: "rear" },
		isAtGoal: false,
		pose: { x: expect.closeTo(vehicle.rearOverhangM, 1) },
	});

	toyCar.roll(0.8);
	expect(toyCar.getState()).toMatchObject({ contact: null, isAtGoal: true });
});

test("steering snaps to straight near the center, and small increments can leave it", () => {
	const toyCar = createCarAt(LANE_POSE);

	toyCar.steerBy(toRadians(2));
	expect(toyCar.getState().pose.steerRad).toBe(0);

	toyCar.steerBy(toRadians(2));
	expect(toyCar.getState().pose.steerRad).toBeCloseTo(toRadians(4));
});

test("the car stays inside its region, and returns to its start when a new region excludes it", () => {
	const toyCar = createCarAt(LANE_POSE);
	const region = { minX: -5, maxX: 10, minY: 0, maxY: 8 };

	toyCar.confineTo(region);
	toyCar.roll(20);
	expect(getVehicleBox(vehicle, toyCar.getState().pose).x).toBeCloseTo(10, 1);

	toyCar.confineTo({ ...region, maxX: 6 });
	expect(toyCar.getState().pose).toMatchObject(LANE_POSE);
});

test("the trail keeps only the latest MAX_TRAIL_LENGTH poses", () => {
	const toyCar = createCarAt(LANE_POSE);
	for (const distanceM of [15, -15, 15]) toyCar.roll(distanceM);
	const { trail } = toyCar.getState();

	expect(trail).toHaveLength(MAX_TRAIL_LENGTH);
	expect(trail.at(-1).x).toBeGreaterThan(14.8);
});
