import { toRadians } from "../../simulation/geometry/angles";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getTimingVerdict } from "../../simulation/scoring/turnTimings";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { startAttemptAt } from "./support/attempts";
import { createSampleLesson } from "./support/cases";
import { drivePlan, getTurnSteps } from "./support/driving";
import { driveWithMistakes } from "./support/mistakes";

/** Returns the result for a car whose center is offset from the ideal one, in that car's frame. */
const finishWithOffset = (maneuverId, { x = 0, y = 0, angleDeg = 0 }) => {
	const lesson = createSampleLesson({ maneuverId });
	const { targetPose, vehicle } = lesson.layout;
	const centerOffsetM = getCenterOffsetM(vehicle);
	const headingRad = targetPose.headingRad + toRadians(angleDeg);
	const center = { ...toWorldPoint(targetPose, { x: centerOffsetM + x, y }), headingRad };
	const pose = { ...toWorldPoint(center, { x: -centerOffsetM, y: 0 }), headingRad };
	return startAttemptAt(lesson, pose).finish();
};

// The ideal car stands 20 cm from the curb, in the center of its bay or in the center of its lane.
test.each([
	["parallel-right-three", "angle", { angleDeg: 3 }, { angleDeg: 3.1 }],
	["parallel-left-two", "angle", { angleDeg: -3 }, { angleDeg: -3.1 }],
	["parallel-right-three", "curb", { y: -0.1 }, { y: -0.11 }],
	["parallel-right-three", "curb", { y: 0.1 }, { y: 0.11 }],
	["parallel-left-three", "curb", { y: -0.1 }, { y: -0.11 }],
	["parallel-right-three", "position", { x: 0.89 }, { x: 0.91 }],
	["forwardParallel-right", "angle", { angleDeg: 3 }, { angleDeg: 3.1 }],
	["forwardParallel-left", "curb", { y: 0.1 }, { y: 0.11 }],
	["perpendicular-right-reverse", "angle", { angleDeg: 4 }, { angleDeg: 4.1 }],
	["perpendicular-left-forward", "center", { y: 0.2 }, { y: 0.21 }],
	["perpendicular-right-forward", "position", { x: -0.35 }, { x: -0.37 }],
	["angled-right", "angle", { angleDeg: -4 }, { angleDeg: -4.1 }],
	["angled-left", "center", { y: -0.2 }, { y: -0.21 }],
	["pullOut-right", "angle", { angleDeg: 4 }, { angleDeg: 4.1 }],
	["pullOut-left", "position", { y: 0.94 }, { y: 0.96 }],
	["pullOut-right", "position", { y: 0.94 }, { y: 0.96 }],
])("%s passes the %s check at %j and fails it at %j", (maneuverId, check, inside, outside) => {
	expect(finishWithOffset(maneuverId, inside)).toMatchObject({ passed: true, failedChecks: [] });
	expect(finishWithOffset(maneuverId, outside)).toMatchObject({
		passed: false,
		failedChecks: [check],
	});
});

test.each([
	["parallel-right-three", { curbDistanceCm: 25, centerOffsetCm: null }],
	["angled-right", { curbDistanceCm: null, centerOffsetCm: 5 }],
	["pullOut-right", { curbDistanceCm: null, centerOffsetCm: null }],
])("%s reports %j", (maneuverId, expectedMetrics) => {
	expect(finishWithOffset(maneuverId, { y: 0.05, angleDeg: -2 })).toMatchObject({
		...expectedMetrics,
		finalAngleDeg: 2,
	});
});

test.each([
	["parallel-right-three", 1, 0.15, { moves: 4, passed: true }],
	[
		"parallel-right-three",
		2,
		0.15,
		{ moves: 5, failedChecks: ["moves"], diagnosis: { cause: "extraMoves" } },
	],
	["parallel-right-three", 3, 0.08, { moves: 3, passed: true }],
	["parallel-right-two", 1, 0.15, { moves: 3, passed: true }],
	["parallel-right-two", 2, 0.15, { moves: 4, failedChecks: ["moves"] }],
	["pullOut-right", 1, 0.15, { moves: 2, passed: true }],
	["pullOut-right", 2, 0.15, { moves: 3, failedChecks: ["moves"] }],
	["angled-right", 5, 0.15, { moves: 6, maxMoves: null, passed: true }],
])(
	"%s with %p extra corrections of %p m gives %j",
	(maneuverId, correctionCount, lengthM, expected) => {
		const lesson = createSampleLesson({ maneuverId });
		const createStraight = (distanceM) => ({ distanceM, steerRad: 0 });
		const corrections = Array(correctionCount).fill([-lengthM, lengthM]).flat();
		const segments = [...lesson.plan.segments, ...[0.11, ...corrections].map(createStraight)];

		expect(drivePlan(lesson, segments)).toMatchObject(expected);
	},
);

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
		expect([-0.31, -0.3, 0.3, 0.31, null].map(getTimingVerdict)).toEqual([
			"early",
			"onTime",
			"onTime",
			"late",
			"missed",
		]);
	});
});

test.each(["parallel-right-three", "angled-left", "pullOut-right"])(
	"in %s, lining up straight back and forth takes no moves",
	(maneuverId) => {
		const lesson = createSampleLesson({ maneuverId });
		const { segments, moveCount } = lesson.plan;
		const adjustments = [-0.3, 0.3, -0.3, 0.3].map((distanceM) => ({ distanceM, steerRad: 0 }));

		expect(drivePlan(lesson, adjustments).moves).toBe(0);
		expect(drivePlan(lesson, [...adjustments, ...segments])).toMatchObject({
			moves: moveCount,
			passed: true,
		});
	},
);
