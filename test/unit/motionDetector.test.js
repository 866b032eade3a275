import * as fc from "fast-check";
import { createMotionDetector } from "../../utils/motionDetector";

const METERS_PER_DEGREE = 111_195;
const UPRIGHT_GRAVITY_MPS2 = [0, -9.81, 0];

const createFix = (timeS, { northM = 0, eastM = 0, accuracyM = 5, speedMps = 0 }) => ({
	timeMs: timeS * 1000,
	latitudeDeg: 60 + northM / METERS_PER_DEGREE,
	longitudeDeg: 10 + (2 * eastM) / METERS_PER_DEGREE,
	accuracyM,
	speedMps,
});

/** Returns the status after each of `fixes`, which are one second apart. */
const getFixStatuses = (fixes) => {
	const detector = createMotionDetector();
	return fixes.map((fix, timeS) => {
		detector.addFix(createFix(timeS, fix));
		return detector.updateStatus(timeS * 1000);
	});
};

const createDrive = (speedKmh, overrides) =>
	Array.from({ length: 15 }, (_, timeS) => ({
		eastM: (timeS * speedKmh) / 3.6,
		speedMps: speedKmh / 3.6,
		...overrides,
	}));

/** Returns the status after each sample of `getSample(timeS)`, at 10 Hz for 6 s. */
const getAccelerationStatuses = (getSample, detector = createMotionDetector()) =>
	Array.from({ length: 60 }, (_, index) => {
		const timeMs = index * 100;
		const defaults = { timeMs, gravityMps2: UPRIGHT_GRAVITY_MPS2, rotationRateDegS: 0 };
		detector.addAcceleration({ ...defaults, ...getSample(timeMs / 1000) });
		return detector.updateStatus(timeMs);
	});

const createParkedDetector = () => {
	const detector = createMotionDetector();
	[-1, 0].forEach((timeS) => detector.addFix(createFix(timeS, {})));
	detector.updateStatus(0);
	return detector;
};

const DRIVE_STATUSES = ["unknown", "unknown", ...Array(13).fill("moving")];
const STANDING_FIXES = [{}, {}];

describe("location", () => {
	test("7.5 km/h is moving from the third fix on, and 6.5 km/h never is", () => {
		expect(getFixStatuses(createDrive(7.5))).toEqual(DRIVE_STATUSES);
		expect(getFixStatuses(createDrive(6.5))).not.toContain("moving");
	});

	test.each([-1, 0, null])("displacement detects 25 km/h when speedMps is %s", (speedMps) => {
		const statuses = getFixStatuses(createDrive(25, { speedMps }));

		expect(statuses).not.toContain("parked");
		expect(new Set(statuses.slice(4))).toEqual(new Set(["moving"]));
		expect(getFixStatuses(createDrive(6.5, { speedMps }))).not.toContain("moving");
	});

	test("jitter within the stated accuracy and isolated speed spikes leave a car parked", () => {
		const unitInterval = fc.integer({ min: -100, max: 100 }).map((value) => value / 100);
		const noise = fc.array(fc.tuple(unitInterval, unitInterval, unitInterval), { minLength: 30 });

		fc.assert(
			fc.property(noise, fc.integer({ min: 3, max: 30 }), (offsets, accuracyM) => {
				const fixes = offsets.map(([north, east, speed], index) => ({
					northM: north * accuracyM * Math.SQRT1_2,
					eastM: east * accuracyM * Math.SQRT1_2,
					speedMps: speed * (index % 3 === 0 ? 1.5 : 12),
					accuracyM,
				}));
				expect(getFixStatuses(fixes)).not.toContain("moving");
				expect(new Set(getFixStatuses([...STANDING_FIXES, ...fixes]).slice(1))).toEqual(
					new Set(["parked"]),
				);
			}),
			{ seed: 1 },
		);
	});

	test.each([
		["a lasting jump of 200 m", (timeS) => ({ northM: timeS < 6 ? 0 : 200 })],
		["one outlier 200 m away", (timeS) => ({ northM: timeS === 6 ? 200 : 0 })],
		["a stuck speed without displacement", () => ({ speedMps: 5 })],
	])("%s is parked", (_, getFix) => {
		const fixes = Array.from({ length: 20 }, (_, timeS) => getFix(timeS));

		expect(getFixStatuses(fixes)).not.toContain("moving");
	});

	describe.each([65, -1, null])("fixes with accuracyM %s", (accuracyM) => {
		test("are moving when they report 50 km/h, even with a frozen position", () => {
			expect(getFixStatuses(createDrive(50, { accuracyM }))).toEqual(DRIVE_STATUSES);
			expect(getFixStatuses(createDrive(50, { accuracyM, eastM: 0 }))).toEqual(DRIVE_STATUSES);
		});

		test.each([-1, 0, null])("and speedMps %s leave the speed unknown", (speedMps) => {
			const fixes = createDrive(0, { accuracyM, speedMps });

			expect(new Set(getFixStatuses(fixes))).toEqual(new Set(["unknown"]));
		});
	});

	describe("after a drive at 50 km/h", () => {
		const drive = createDrive(50);
		const getLaterStatuses = (fixes) =>
			getFixStatuses([
				...drive,
				...fixes.slice(1).map((fix) => ({ ...fix, eastM: drive.at(-1).eastM + fix.eastM })),
			]).slice(drive.length);

		// A speed of 0 can mean unknown, so the displacement has to end as well.
		test.each([
			[0.1, 1],
			[0, 3],
		])(
			"a standing car with speedMps %s is parked from fix index %i on",
			(speedMps, expectedIndex) => {
				const statuses = getLaterStatuses(createDrive(0, { speedMps }));

				expect(statuses).toEqual(
					statuses.map((_, index) => (index < expectedIndex ? "moving" : "parked")),
				);
			},
		);

		test.each([
			["rolling on at 5 km/h", createDrive(5)],
			["a loss of accuracy", createDrive(50, { accuracyM: 65 })],
			["a loss of the reported speed", createDrive(50, { accuracyM: 30, speedMps: 0 })],
			["a frozen position", createDrive(50, { eastM: 0 })],
		])("%s is still moving", (_, fixes) => {
			expect(new Set(getLaterStatuses(fixes))).toEqual(new Set(["moving"]));
		});
	});

	test("5 km/h from the start is slow, not parked", () => {
		expect(new Set(getFixStatuses(createDrive(5)).slice(1))).toEqual(new Set(["slow"]));
	});

	test("a burst of fixes with one position is no evidence of standing", () => {
		const detector = createMotionDetector();
		[0, 0.01, 0.02].forEach((timeS) => detector.addFix(createFix(timeS, { speedMps: -1 })));

		expect(detector.updateStatus(100)).toBe("unknown");
	});

	test("a fix older than 10 s leaves the speed unknown", () => {
		const detector = createParkedDetector();

		expect(detector.updateStatus(10_000)).toBe("parked");
		expect(detector.updateStatus(10_001)).toBe("unknown");
	});
});

describe("acceleration", () => {
	const getDriveOffSample = () => ({ accelerationMps2: [0, 0, 1] });

	test("driving off at 1 m/s² is moving once it reaches walking speed", () => {
		expect(getAccelerationStatuses(getDriveOffSample).indexOf("moving")).toBe(20);
	});

	test("it is ignored while location shows a parked car", () => {
		const detector = createParkedDetector();

		expect(getAccelerationStatuses(getDriveOffSample, detector)).not.toContain("moving");
	});

	const getLiftMps2 = (timeS) => (timeS < 1.5 ? 6 * Math.sin((2 * Math.PI * timeS) / 1.5) : 0);

	test.each([
		["engine vibration", (timeS) => ({ accelerationMps2: [2 * Math.sin(23 * timeS), 0, 0.2] })],
		["vertical acceleration", () => ({ accelerationMps2: [0, 2, 0] })],
		["a slammed door", (timeS) => ({ accelerationMps2: [timeS === 1 ? 40 : 0, 0, 0] })],
		[
			"lifting the phone",
			(timeS) => ({ accelerationMps2: [0, getLiftMps2(timeS), getLiftMps2(timeS)] }),
		],
		["swinging the phone around", () => ({ accelerationMps2: [0, 0, 2], rotationRateDegS: 110 })],
	])("%s is not moving", (_, getSample) => {
		expect(getAccelerationStatuses(getSample)).not.toContain("moving");
	});
});
