import { toRadians } from "../../simulation/geometry/angles";
import { getEndPose } from "../../simulation/kinematics";
import { buildScenarioLayout } from "../../simulation/layout";
import { classifyDelta } from "../../simulation/scoring/turnTimings";
import { findCheck, isParked } from "../../simulation/rules/passChecks";
import { finishWithOffset, getOffsetPose, startAttemptAt } from "./support/attempts";
import { CORNER_CARS, createSampleLesson, createScenario } from "./support/cases";
import { drivePlan, driveSegments, getTurnSteps } from "./support/driving";
import { driveWithMistakes } from "./support/mistakes";
import { getFailedCheckIds } from "./support/results";

// The ideal car stands 20 cm from the curb, in the center of its bay or in the center of its lane.
test.each([
	["parallel-right-three", "angle", { angleDeg: 3 }, { angleDeg: 3.1 }],
	["parallel-left-two", "angle", { angleDeg: -3 }, { angleDeg: -3.1 }],
	["parallel-right-three", "curb", { y: -0.1 }, { y: -0.11 }],
	["parallel-right-three", "curb", { y: 0.1 }, { y: 0.11 }],
	["parallel-left-three", "curb", { y: -0.1 }, { y: -0.11 }],
	["parallel-right-three", "insideSpot", { x: 0.89 }, { x: 0.91 }],
	["forwardParallel-right", "angle", { angleDeg: 3 }, { angleDeg: 3.1 }],
	["forwardParallel-left", "curb", { y: 0.1 }, { y: 0.11 }],
	["perpendicular-right-reverse", "angle", { angleDeg: 4 }, { angleDeg: 4.1 }],
	["perpendicular-left-forward", "center", { y: 0.2 }, { y: 0.21 }],
	["perpendicular-right-forward", "insideBay", { x: -0.35 }, { x: -0.37 }],
	["angled-right", "angle", { angleDeg: -4 }, { angleDeg: -4.1 }],
	["angled-left", "center", { y: -0.2 }, { y: -0.21 }],
	["pullOut-right", "angle", { angleDeg: 4 }, { angleDeg: 4.1 }],
	["pullOut-left", "insideLane", { y: 0.94 }, { y: 0.96 }],
	["pullOut-right", "insideLane", { y: 0.94 }, { y: 0.96 }],
])("%s passes the %s check at %j and fails it at %j", (maneuverId, check, inside, outside) => {
	const failedResult = finishWithOffset({ maneuverId }, outside);

	expect(finishWithOffset({ maneuverId }, inside).passed).toBe(true);
	expect(failedResult.passed).toBe(false);
	expect(getFailedCheckIds(failedResult)).toEqual([check]);
});

test.each([
	["parallel-right-three", 25, { id: "curb", value: 25, limit: { min: 10, max: 30 } }],
	["angled-right", null, { id: "center", value: 5, limit: { max: 20 } }],
	["pullOut-right", null, { id: "insideLane", value: 0, limit: { max: 0 } }],
])("%s reports curbDistanceCm %p and the check %j", (maneuverId, curbDistanceCm, expectedCheck) => {
	const result = finishWithOffset({ maneuverId }, { y: 0.05, angleDeg: -2 });

	expect(result).toMatchObject({ curbDistanceCm, finalAngleDeg: 2 });
	expect(result.checks[1]).toEqual({ ...expectedCheck, passed: true });
});

test("a layout's ruleSet replaces the criteria and the limits of the lesson", () => {
	const lesson = createSampleLesson();
	const layout = { ...lesson.layout, ruleSet: { curb: { max: 46 }, moves: { max: 2 } } };
	const { checks, passed, diagnosis } = drivePlan({ ...lesson, layout });

	expect(checks).toMatchObject([
		{ id: "curb", limit: { max: 46 }, passed: true },
		{ id: "moves", value: 3, limit: { max: 2 }, passed: false },
	]);
	expect([passed, diagnosis.cause]).toEqual([false, "extraMoves"]);
	expect(isParked(layout, getOffsetPose(layout, { y: 0.25, angleDeg: 6 }))).toBe(true);
});

test.each([
	["perpendicular-right-reverse", 4, 0.2],
	["perpendicular-left-forward", 4, 0.2],
	["angled-right", 4, 0.2],
	["parallel-left-three", 3, 0.1],
])("very tight %s passes every car at ±%p° and ±%p m together", (maneuverId, maxAngleDeg, maxY) => {
	const offsets = [-maxY, maxY].flatMap((y) =>
		[-maxAngleDeg, maxAngleDeg].map((angleDeg) => ({ y, angleDeg })),
	);
	for (const car of CORNER_CARS) {
		const layout = buildScenarioLayout(createScenario({ maneuverId, spotSize: "veryTight" }), car);

		expect(offsets.filter((offset) => !isParked(layout, getOffsetPose(layout, offset)))).toEqual(
			[],
		);
	}
});

test("a bumper over the curb at the end of a bay passes", () => {
	expect(finishWithOffset({ maneuverId: "perpendicular-right-forward" }, { x: 0.8 }).passed).toBe(
		true,
	);
});

describe("direction", () => {
	/** Returns two opposite arcs of `angleDeg`; `direction` is -1 in reverse. */
	const createLaneChange = ({ vehicle }, { radiusM, angleDeg }, direction, firstSteerSign) =>
		[firstSteerSign, -firstSteerSign].map((steerSign) => ({
			distanceM: direction * radiusM * toRadians(angleDeg),
			steerRad: steerSign * Math.atan(vehicle.wheelbaseM / radiusM),
		}));
	const SHALLOW_ARC = { radiusM: 20, angleDeg: 21 };
	const SHARP_ARC = { radiusM: 4, angleDeg: 35 };

	test.each([
		["forwardParallel-right", -1, "forwardEntryExpected"],
		["parallel-right-two", 1, "reverseEntryExpected"],
	])("%s entered in direction %p fails with %s", (maneuverId, direction, expectedCause) => {
		const lesson = createSampleLesson({ maneuverId, customSpot: { lengthMm: 20000 } });
		const { layout } = lesson;
		const segments = createLaneChange(layout, SHALLOW_ARC, direction, -1);
		const exit = createLaneChange(layout, SHALLOW_ARC, -direction, 1);
		const startPose = getEndPose(layout.targetPose, exit, layout.vehicle.wheelbaseM);
		const simulation = startAttemptAt(lesson, startPose);
		driveSegments(simulation, segments);
		const result = simulation.finish();

		expect(getFailedCheckIds(result)).toEqual(["entry"]);
		expect(result.diagnosis.cause).toBe(expectedCause);
	});

	test.each([
		["perpendicular-right-reverse", "reverseEntryExpected"],
		["perpendicular-left-forward", "forwardEntryExpected"],
		["angled-right", "forwardEntryExpected"],
		["parallel-left-three", "againstTraffic"],
		["pullOut-right", "againstTraffic"],
	])("%s facing backward fails with %s", (maneuverId, expectedCause) => {
		const lesson = createSampleLesson({ maneuverId });
		const simulation = startAttemptAt(lesson, getOffsetPose(lesson.layout, { angleDeg: 179 }));
		driveSegments(simulation, [{ distanceM: 0.2, steerRad: 0 }]);
		const result = simulation.finish();

		expect(getFailedCheckIds(result)).toEqual(["facing"]);
		expect(result).toMatchObject({ finalAngleDeg: 1, diagnosis: { cause: expectedCause } });
	});

	test.each(["pullOut-right", "pullOut-left"])("%s through the far lane fails", (maneuverId) => {
		const lesson = createSampleLesson({ maneuverId });
		const { layout, plan } = lesson;
		const detour = [1, -1].flatMap((sign) =>
			createLaneChange(layout, SHARP_ARC, 1, sign * layout.roadSign),
		);
		const straight = { distanceM: 1, steerRad: 0 };
		const result = drivePlan(lesson, [...plan.segments, straight, ...detour]);

		expect(getFailedCheckIds(result)).toEqual(["farLane"]);
		expect(findCheck(result.checks, "farLane").value).toBeGreaterThan(50);
		expect(result.diagnosis.cause).toBe("farLane");
	});
});

describe("turn timing", () => {
	const lesson = createSampleLesson();
	const turnIndexes = getTurnSteps(lesson).map(({ index }) => index);
	const getDeltasM = ({ turnTimings }) => turnTimings.map(({ deltaM }) => deltaM);

	test("deltaM is positive for a late turn and negative for an early one", () => {
		const errorsM = { [turnIndexes[0]]: 0.4, [turnIndexes[1]]: -0.2 };

		expect(getDeltasM(driveWithMistakes(lesson, { errorsM }))).toEqual([0.4, -0.2, 0]);
	});

	test("a turn that was never made is missed", () => {
		const segments = lesson.plan.steps.slice(0, turnIndexes[1] + 1);

		expect(getDeltasM(drivePlan(lesson, segments))).toEqual([0, null, null]);
	});

	test("±0.3 m is on time", () => {
		expect([-0.31, -0.3, 0.3, 0.31, null].map(classifyDelta)).toEqual([
			"early",
			"onTime",
			"onTime",
			"late",
			"missed",
		]);
	});
});
