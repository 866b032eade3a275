import * as fc from "fast-check";
import { DEFAULT_CAR } from "../../catalog/cars";
import { advancePose, createVehicle } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { createRange } from "../../simulation/geometry/scalars";
import { createParkedVehicle, createWallCurb } from "../../simulation/layout/elements";
import {
	createContact,
	createStaticColliders,
	getClearanceM,
} from "../../simulation/physics/colliders";
import { foldMirrors } from "../../simulation/physics/doorMirrors";
import { createSweepTargets, sweepSegment } from "../../simulation/physics/sweep";
import { createSampleLesson } from "./support/cases";
import { GARAGE_BAY } from "./support/customSpots";
import { driveSegments } from "./support/driving";

const vehicle = createVehicle(DEFAULT_CAR);
const START_POSE = { x: -8, y: 0, headingRad: 0 };
const STRAIGHT = { steerRad: 0, distanceM: 16 };
const PILLAR = {
	obstacleType: "pillar",
	x: 0,
	headingRad: 0,
	lengthM: 0.36,
	widthM: 0.36,
	cornerRadiusM: 0.04,
	heightM: 2.6,
};

/** Returns a site with `obstacle` 12 cm to the left of the body's straight path. */
const createSite = (obstacle) => ({
	vehicle,
	obstacles: [{ ...obstacle, y: (vehicle.widthM + obstacle.widthM) / 2 + 0.12 }],
	curbs: [],
	bounds: { minX: -100, maxX: 100 },
});

test.each([
	["a pillar", createSite(PILLAR), true],
	["a van", createSite(createParkedVehicle("neighbor", "van")), true],
	["a low post", createSite({ ...PILLAR, obstacleType: "post", heightM: 0.8 }), false],
	[
		"a car whose windows are set in",
		createSite(createParkedVehicle("neighbor", "hatchback")),
		false,
	],
	["a pillar, when folded", foldMirrors(createSite(PILLAR)), false],
])("the sweep and the colliders agree on a mirror that passes %s", (_, site, isHit) => {
	const colliders = createStaticColliders(site);
	const isOverlapping = (x) => getClearanceM(colliders, vehicle, { ...START_POSE, x }) < 0;

	expect(Boolean(sweepSegment(createSweepTargets(site), START_POSE, STRAIGHT, 0).limit)).toBe(
		isHit,
	);
	expect(createRange(-8, 8, 0.05).some(isOverlapping)).toBe(isHit);
});

test("a sweep on any arc ends where the colliders first touch", () => {
	const site = { ...createSite(PILLAR), curbs: [createWallCurb(-1.3, 1)] };
	const [colliders, targets] = [createStaticColliders(site), createSweepTargets(site)];
	const pose = { x: -0.5, y: -0.1, headingRad: 0 };
	fc.assert(
		fc.property(
			fc.integer({ min: -60, max: 60 }),
			fc.constantFrom(-4, 4),
			(steerCentirad, maxM) => {
				const steerRad = steerCentirad / 100;
				const { distanceM, limit } = sweepSegment(targets, pose, { steerRad, distanceM: maxM }, 0);
				const clearancesM = createRange(0, 1, 0.02).map((fraction) =>
					getClearanceM(
						colliders,
						vehicle,
						advancePose(pose, steerRad, fraction * distanceM, vehicle.wheelbaseM),
					),
				);
				expect(Math.min(...clearancesM)).toBeGreaterThanOrEqual(0);
				expect(clearancesM.at(-1) < 0.003).toBe(Boolean(limit));
			},
		),
		{ seed: 3 },
	);
});

test("a mirror touches a garage wall before the body does", () => {
	const colliders = createStaticColliders({
		...createSite(PILLAR),
		curbs: [createWallCurb(-1, 1)],
	});
	const index = colliders.findIndex(
		(collider) => getClearanceM([collider], vehicle, START_POSE) < 0,
	);

	expect(createContact(colliders, index, vehicle, START_POSE)).toMatchObject({
		target: "wall",
		carPart: "mirrorRight",
		isCollision: true,
	});
});

test("an attempt that needs folded mirrors hits a mirror without them", () => {
	const lesson = createSampleLesson({
		maneuverId: "perpendicular-right-reverse",
		customSpot: { ...GARAGE_BAY, widthMm: 2150 },
	});

	const simulation = createAttemptSimulation({
		lesson: { ...lesson, layout: { ...lesson.layout, vehicle } },
		level: "test",
	});
	driveSegments(simulation, lesson.plan.segments);

	expect(simulation.getSnapshot().contact).toMatchObject({
		isCollision: true,
		carPart: expect.stringMatching(/^mirror/),
	});
});
