import { toRadians } from "../../simulation/geometry/angles";
import { getManeuver } from "../../simulation/maneuvers";
import { countDrivenMoves, countMoves } from "../../simulation/rules/moves";
import { findCheck } from "../../simulation/rules/passChecks";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { createSampleLesson, MANEUVER_IDS } from "./support/cases";
import { drivePlan } from "./support/driving";
import { getFailedCheckIds } from "./support/results";

const LEFT = 1;
const RIGHT = -1;
const ENTRY = [[-3, RIGHT], [-1], [-3, LEFT]];

/** Each entry is `[distanceM, lockFraction]`; a missing fraction is straight. */
const createSegments = (entries) =>
	entries.map(([distanceM, lockFraction = 0]) => ({
		distanceM,
		steerRad: lockFraction * MAX_STEER_RAD,
	}));

const countMovesIn = ({ layout, plan }, segments) =>
	countDrivenMoves({ layout, startPose: plan.startPose, segments });

test.each([
	["parallel-right-three", [[4], [-1], ...ENTRY], 3],
	["parallel-right-three", [[4], ...ENTRY, [0.8]], 3],
	["parallel-right-three", [[4], ...ENTRY, [0.4], [-0.4], [0.3]], 4],
	["parallel-right-three", [[4], ENTRY[0], [0.09], ...ENTRY.slice(1)], 3],
	["parallel-right-two", [[4], ...ENTRY, [0.4], [-0.4], [0.3], [-0.3]], 4],
	["pullOut-right", [[-0.5], [8, LEFT]], 1],
	["perpendicular-right-forward", [[7, RIGHT], [-1.4], [5]], 2],
])("countMoves of %s over %j is %d", (maneuverId, entries, expectedCount) => {
	expect(countMoves(getManeuver(maneuverId), createSegments(entries))).toBe(expectedCount);
});

describe("countDrivenMoves in parallel-right-three", () => {
	const lesson = createSampleLesson();

	test.each([
		["the approach", 0, [[4], [-0.3]]],
		["30 cm of the first arc", 1, [[4], [-0.3, RIGHT]]],
		["30 cm of the first arc after a steered approach", 1, [[1, 0.2], [-0.3], [3], [-0.3, RIGHT]]],
		["the arc and the straight", 2, ENTRY.slice(0, 2)],
		["an entry without the straight", 2, [ENTRY[0], ENTRY[2]]],
		["the entry", 3, ENTRY],
		[
			"two sidesteps before the entry",
			3,
			[[0.8, LEFT], [0.8, RIGHT], [-0.8, LEFT], [-0.8, RIGHT], [4], ...ENTRY],
		],
		["a forward straightening", 3, [...ENTRY, [0.4, RIGHT]]],
		[
			"a forward straightening, then centering",
			3,
			[...ENTRY, [0.4, RIGHT], [-0.3], [0.15], [-0.2, 0.05]],
		],
		["a steered return to reverse", 4, [...ENTRY, [0.4, RIGHT], [-0.19, LEFT]]],
		["a steered return of 8 cm", 3, [...ENTRY, [0.4, RIGHT], [-0.08, LEFT], [0.4, RIGHT]]],
		[
			"a straight return that makes room to steer",
			4,
			[...ENTRY, [0.4, RIGHT], [-0.5], [0.4, LEFT]],
		],
		["a restart from 45°", 4, [[-3, RIGHT], [1], [3, RIGHT], [-1], ...ENTRY]],
		["a retraced overrun", 3, [[-3.5, RIGHT], [0.5, RIGHT], ...ENTRY.slice(1)]],
		["a retraced wrong gear", 3, [ENTRY[0], [0.4, LEFT], [-0.38, LEFT], ...ENTRY.slice(1)]],
		[
			"a retraced slip that ended while steering",
			3,
			[ENTRY[0], [-0.5, LEFT], [-0.03, 0.6], [0.53, LEFT], ...ENTRY.slice(1)],
		],
		[
			"a slip undone with another wheel",
			4,
			[ENTRY[0], [-0.5, LEFT], [0.5], [-1, RIGHT], [0.5], [-3, LEFT]],
		],
	])("counts %s as %p", (_, expectedCount, entries) => {
		expect(countMovesIn(lesson, createSegments(entries))).toBe(expectedCount);
	});

	test("an attempt with 2° of steering and two adjustments on the approach has 3 moves", () => {
		const drift = [1, -1].map((distanceM) => ({ distanceM, steerRad: toRadians(2) }));
		const adjustments = createSegments([[0.3], [-0.3], [0.3], [-0.3]]);
		const result = drivePlan(lesson, [...drift, ...adjustments, ...lesson.plan.segments]);

		expect(result).toMatchObject({ moves: 3, passed: true });
	});
});

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	const lesson = createSampleLesson({ maneuverId });
	const { segments, moveCount } = lesson.plan;

	test("straight adjustments before and after the plan add no moves", () => {
		const adjustments = createSegments([[-0.15], [0.15], [-0.15], [0.15]]);

		expect(drivePlan(lesson, adjustments).moves).toBe(0);
		expect(drivePlan(lesson, [...adjustments, ...segments, ...adjustments])).toMatchObject({
			moves: moveCount,
			passed: true,
		});
	});

	test("a retraced slip in any gear and wheel after any segment adds no moves", () => {
		const slips = [0.5, -0.5].flatMap((distanceM) =>
			[LEFT, 0, RIGHT].map((lock) =>
				createSegments([
					[distanceM, lock],
					[-distanceM, lock],
				]),
			),
		);
		const counts = segments.flatMap((_, index) =>
			slips.map((slip) => countMovesIn(lesson, segments.toSpliced(index + 1, 0, ...slip))),
		);

		expect(new Set(counts)).toEqual(new Set([moveCount]));
	});
});

test.each([
	["parallel-right-three", 1, 4, []],
	["parallel-right-three", 2, 5, ["moves"]],
	["parallel-right-two", 1, 3, []],
	["parallel-right-two", 2, 4, ["moves"]],
	["pullOut-right", 1, 2, []],
	["pullOut-right", 2, 3, ["moves"]],
	["angled-right", 5, 6, []],
])(
	"%s with %p extra corrections has %p moves and fails %j",
	(maneuverId, correctionCount, expectedCount, expectedCheckIds) => {
		const lesson = createSampleLesson({ maneuverId });
		const correction = [
			[-0.1, LEFT],
			[-0.1, RIGHT],
			[0.1, LEFT],
			[0.1, RIGHT],
		];
		const corrections = createSegments([[0.15], ...Array(correctionCount).fill(correction).flat()]);
		const result = drivePlan(lesson, [...lesson.plan.segments, ...corrections]);

		expect([result.moves, findCheck(result.checks, "moves").value]).toEqual([
			expectedCount,
			expectedCount,
		]);
		expect(getFailedCheckIds(result)).toEqual(expectedCheckIds);
	},
);
