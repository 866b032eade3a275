import * as fc from "fast-check";
import { advancePose, createVehicle, sampleSegments } from "../../simulation";
import { toRadians } from "../../simulation/geometry/angles";
import { DEFAULT_CAR } from "../../catalog/cars";

const ORIGIN = { x: 0, y: 0, headingRad: 0 };
const WHEELBASE_M = 2.6;

const expectPose = (pose, expectedPose) => {
	for (const key of Object.keys(ORIGIN)) expect(pose[key]).toBeCloseTo(expectedPose[key], 8);
};

test.each([
	[35, 3],
	[35, -5],
	[-35, 7],
	[-2, -12],
])("advancePose follows the closed-form circle at %d° over %d m", (steerDeg, distanceM) => {
	const radiusM = WHEELBASE_M / Math.tan(toRadians(steerDeg));
	const headingRad = distanceM / radiusM;

	expectPose(advancePose(ORIGIN, toRadians(steerDeg), distanceM, WHEELBASE_M), {
		x: radiusM * Math.sin(headingRad),
		y: radiusM * (1 - Math.cos(headingRad)),
		headingRad,
	});
});

test("advancePose moves along the heading with straight wheels", () => {
	const pose = advancePose({ x: 1, y: 2, headingRad: Math.PI / 2 }, 0, -3, WHEELBASE_M);
	expectPose(pose, { x: 1, y: -1, headingRad: Math.PI / 2 });
});

test("advancePose gives the same pose in one call and in a hundred", () => {
	const steerAngles = fc.double({ min: -0.6, max: 0.6, noNaN: true });
	fc.assert(
		fc.property(steerAngles, (steerRad) => {
			const pose = { ...ORIGIN };
			for (let index = 0; index < 100; index++)
				advancePose(pose, steerRad, 0.05, WHEELBASE_M, pose);
			expectPose(pose, advancePose(ORIGIN, steerRad, 5, WHEELBASE_M));
		}),
		{ seed: 1 },
	);
});

test("sampleSegments includes the end of each segment", () => {
	const segments = [1, -0.25].map((distanceM) => ({ distanceM, steerRad: 0 }));
	expect(sampleSegments(ORIGIN, segments, WHEELBASE_M, 0.5).map(({ x }) => x)).toEqual([
		0, 0.5, 1, 0.75,
	]);
});

test("createVehicle derives the turning radius from 35° and splits the overhang 52 to 48", () => {
	const vehicle = createVehicle(DEFAULT_CAR);
	expect(vehicle.turningRadiusM).toBeCloseTo(3.756, 3);
	expect(vehicle.frontOverhangM).toBeCloseTo(0.858, 3);
	expect(vehicle.rearOverhangM).toBeCloseTo(0.792, 3);
});

test("createVehicle rejects a wheelbaseMm that is not less than lengthMm", () => {
	expect(() => createVehicle({ ...DEFAULT_CAR, wheelbaseMm: 4280 })).toThrow(
		/wheelbaseMm \(4280\)/,
	);
});
