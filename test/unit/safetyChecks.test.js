import { createAttemptSimulation, createDemoSimulation } from "../../simulation/attempt";
import { listCheckActions } from "../../simulation/safety/checkRecords";
import { GLANCE_S, MIN_LOOK_S } from "../../simulation/safety/looks";
import { planChecks } from "../../simulation/safety/plannedChecks";
import { isSignalLit } from "../../simulation/safety/turnSignal";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { startAttempt } from "./support/attempts";
import { createSampleLesson, MANEUVER_IDS } from "./support/cases";
import {
	advanceFor,
	advanceUntil,
	driveDistance,
	driveSegments,
	followCoach,
} from "./support/driving";
import { driveWithChecks, getIds, getMissedIds, performAction } from "./support/safetyChecks";

const APPROACH_IDS = ["approachMirrors", "approachSignal"];
const EXIT_IDS = ["exitMirrors", "exitSignal", "exitShoulder"];
const REVERSE_ENTRY_IDS = [...APPROACH_IDS, "allAround", "noseSwing", "lookBack"];

const findSafetyCheck = (simulation, checkId) =>
	simulation.finish().safetyChecks.find(({ id }) => id === checkId);

/** Drives the plan and calls `callbacks[ruleId]()` before each step that has one. */
const driveSteps = (simulation, callbacks) => {
	for (const { ruleId, segments } of simulation.lesson.plan.steps) {
		callbacks[ruleId]?.();
		driveSegments(simulation, segments);
	}
};

describe("listSafetyChecks", () => {
	test.each([
		["parallel-right-three", REVERSE_ENTRY_IDS],
		["perpendicular-left-reverse", REVERSE_ENTRY_IDS],
		["angled-right", [...APPROACH_IDS, "blindSpot"]],
		["pullOut-left", ["allAround", ...EXIT_IDS]],
	])("%s calls for %j, and passes with all of them missed", (maneuverId, expectedIds) => {
		const simulation = startAttempt("test", { maneuverId, seed: 7 });
		driveSegments(simulation, simulation.lesson.plan.segments);

		expect(getIds(simulation.finish().safetyChecks)).toEqual(expectedIds);
		expect(getMissedIds(simulation)).toEqual(expectedIds);
		expect(simulation.finish().passed).toBe(true);
	});

	test.each([
		["parallel-right-three", "approachMirrors", "mirrorR"],
		["parallel-left-two", "approachSignal", undefined],
		["parallel-right-three", "allAround", "shoulderR"],
		["parallel-right-three", "noseSwing", "shoulderL"],
		["parallel-left-three", "noseSwing", "shoulderR"],
		["parallel-right-three", "lookBack", "rearWindow"],
		["forwardParallel-right", "blindSpot", "shoulderR"],
		["pullOut-right", "exitMirrors", "mirrorL"],
		["pullOut-right", "exitSignal", undefined],
		["pullOut-right", "exitShoulder", "shoulderL"],
	])("%s misses only %s when its action (%s) is omitted", (maneuverId, checkId, gaze) => {
		const simulation = startAttempt("cues", { maneuverId });
		driveWithChecks(simulation, (action) => action.checkId === checkId && action.gaze === gaze);
		expect(getMissedIds(simulation)).toEqual([checkId]);
	});

	test("the nose swings where the learner steers, not where the plan does", () => {
		const simulation = startAttempt("test");
		const [approach, reverse, swing] = simulation.lesson.plan.segments;
		driveSegments(simulation, [approach, { ...reverse, distanceM: -0.5 }]);
		const turnX = simulation.state.pose.x;
		driveDistance(simulation, { ...swing, distanceM: -1.5 });
		const { pathIndex, timeS } = findSafetyCheck(simulation, "noseSwing");

		expect(turnX - simulation.finish().path[pathIndex].x).toBeCloseTo(0.25, 0.7);
		expect(timeS).toBe(simulation.finish().path[pathIndex].t);
	});

	test("an attempt that ends on the approach has no check", () => {
		const simulation = startAttempt("test");
		driveDistance(simulation, { distanceM: 2, steerRad: 0 });
		expect(simulation.finish().safetyChecks).toEqual([]);
	});

	test.each([
		["swingIn", MIN_LOOK_S + 0.05, 0, true],
		["swingIn", MIN_LOOK_S - 0.05, 0, false],
		["swingIn", GLANCE_S, 16, false],
		["reverseToTurn", GLANCE_S, 0, false],
		["reverseDiagonally", GLANCE_S, 0, false],
	])(
		"a look before %s of %f s, %d s before moving, gives noseSwing isMade %s",
		(ruleId, durationS, delayS, isMade) => {
			const simulation = startAttempt("test");
			driveSteps(simulation, {
				[ruleId]: () => {
					performAction(simulation, { gaze: "shoulderL" }, durationS);
					advanceFor(simulation, delayS);
				},
			});
			expect(findSafetyCheck(simulation, "noseSwing").isMade).toBe(isMade);
		},
	);

	test.each([
		["rearWindow", true],
		["shoulderR", false],
	])("a %s look while reversing gives lookBack isMade %s", (gaze, isMade) => {
		const simulation = startAttempt("test");
		driveSteps(simulation, { swingIn: () => performAction(simulation, { gaze }) });
		expect(findSafetyCheck(simulation, "lookBack").isMade).toBe(isMade);
	});

	test.each([
		["left", 3, { isMade: true, leadS: 3.5 }],
		["left", 1, { isMade: false, leadS: 1.5 }],
		["right", 3, { isMade: false, leadS: null }],
	])("with minSignalLeadS 3, signaling %s %d s ahead gives %j", (signal, durationS, expected) => {
		const lesson = createSampleLesson({ maneuverId: "pullOut-right" });
		const simulation = createAttemptSimulation({
			lesson: { ...lesson, layout: { ...lesson.layout, minSignalLeadS: 3 } },
			level: "test",
		});
		driveSteps(simulation, {
			swingOut: () => {
				simulation.input.wheelRad = MAX_WHEEL_RAD;
				performAction(simulation, { signal }, durationS);
			},
		});
		expect(findSafetyCheck(simulation, "exitSignal")).toMatchObject(expected);
	});
});

describe("input.gaze and input.signal", () => {
	test("time runs during a look, which is logged once it counts", () => {
		const simulation = startAttempt("test");
		simulation.input.gaze = "mirrorL";
		advanceUntil(simulation, simulation.isIdle);

		expect(simulation.state.timeS).toBeCloseTo(GLANCE_S, 1);
		expect(simulation.events).toMatchObject([
			{ eventType: "gazeChanged", gaze: "mirrorL" },
			{ eventType: "lookCounted", gaze: "mirrorL", timeS: expect.closeTo(MIN_LOOK_S, 1) },
		]);
	});

	test("a signal flashes at a standstill, starting with the lamps on", () => {
		const simulation = startAttempt("test");
		advanceFor(simulation, 0.5);
		const litStates = [0.1, 0.4, 0.4].map((durationS) => {
			performAction(simulation, { signal: "left" }, durationS);
			return isSignalLit(simulation.state);
		});
		expect(litStates).toEqual([true, false, true]);
		expect(simulation.isIdle()).toBe(false);
	});

	test.each([
		[[-1], "right"],
		[[-1, 0], null],
		[[-1, 1], null],
		[[-0.1, 0], "right"],
		[[1, 0], "right"],
	])("after the wheel at %j of full left lock, a right signal is %s", (fractions, expected) => {
		const simulation = startAttempt("test");
		simulation.input.signal = "right";
		for (const fraction of fractions) {
			simulation.input.wheelRad = fraction * MAX_WHEEL_RAD;
			advanceFor(simulation, 1.5);
		}
		expect([simulation.state.signal, simulation.getSnapshot().signal]).toEqual([
			expected,
			expected,
		]);
	});
});

describe("the Guided coach", () => {
	test("lets a learner who ignores it pass, and credits no check", () => {
		const simulation = startAttempt("guided");
		followCoach(simulation);
		expect(simulation.finish().passed).toBe(true);
		expect(getMissedIds(simulation)).toEqual(REVERSE_ENTRY_IDS);
	});
});

test.each(MANEUVER_IDS)(
	"the Demo of %s performs each check that it names, standing",
	(maneuverId) => {
		const attempt = startAttempt("test", { maneuverId, spotSize: "tight" });
		const { lesson } = attempt;
		const demo = createDemoSimulation(lesson);
		const actions = new Set();
		const namedIds = lesson.plan.steps.flatMap(() => {
			const { checkIds } = demo.getSnapshot();
			advanceUntil(demo, () => {
				const { checkAction } = demo.getSnapshot();
				const isShown = checkAction?.gaze || checkAction?.signal === demo.state.signal;
				if (isShown && demo.state.speedMps === 0) actions.add(checkAction);
				return demo.isIdle();
			});
			demo.goToNextStep();
			return checkIds;
		});
		driveSegments(attempt, lesson.plan.segments);

		expect(namedIds).toEqual(getMissedIds(attempt));
		expect([...actions]).toEqual(namedIds.flatMap((id) => listCheckActions(id, lesson.layout)));
	},
);

test("planChecks teaches the look all round before a first reverse step of 5 cm", () => {
	const { layout } = createSampleLesson();
	const startPose = layout.targetPose;
	const steps = [-0.05, -0.5].map((distanceM) => ({
		gear: "reverse",
		startPose,
		distanceM,
		segments: [{ distanceM, steerRad: 0 }],
	}));
	const { dueChecks } = planChecks(layout, [startPose], steps);

	expect(dueChecks.find(({ id }) => id === "allAround").step).toBe(steps[0]);
});
