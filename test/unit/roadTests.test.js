import { buildScenarioLayout, ROAD_TESTS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { toRadians } from "../../simulation/geometry/angles";
import { toLocalPoint, toWorldPoint } from "../../simulation/geometry/frames";
import {
	listRoadTestManeuvers,
	omitRoadTestRules,
	sortRoadTests,
} from "../../simulation/roadTests";
import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";
import { getEntryDirection } from "../../simulation/rules/moves";
import { areChecksPassed, createCheck, findCheck } from "../../simulation/rules/passChecks";
import { getFrontGapM } from "../../simulation/rules/passLimits";
import { getGear, MAX_STEER_RAD } from "../../simulation/vehicle";
import { createCar, createScenario } from "./support/cases";
import { advanceFor, driveDistance, followCoach } from "./support/driving";
import { createRoadTestLesson, driveRoadTest } from "./support/roadTests";

const TEST_CENTER = { movementCount: 3, timeLimitS: 120 };

const TASKS = ROAD_TESTS.flatMap((roadTest) =>
	listRoadTestManeuvers(roadTest).map((maneuver) => [roadTest.id, maneuver.id]),
);

/** Drives `distanceM` in the entry direction; `lock` is 1 toward the side of the spot. */
const driveIn = (simulation, distanceM, lock = 0) => {
	const { maneuver, roadSign } = simulation.lesson.layout;
	driveDistance(simulation, {
		distanceM: getEntryDirection(maneuver) * distanceM,
		steerRad: -lock * roadSign * MAX_STEER_RAD,
	});
};

/** Parks `offsetM` to the side. In a bay it drives only the last straight, to clear the neighbors. */
const parkAside = (lesson, offsetM) => {
	const { layout, plan } = lesson;
	const steps = plan.steps.slice(layout.siteType === "lot" ? -1 : 0);
	const { y: planOffsetM } = toLocalPoint(layout.targetPose, steps.at(-1).triggerPose);
	const { x, y } = toWorldPoint(steps[0].startPose, {
		x: 0,
		y: layout.roadSign * offsetM - planOffsetM,
	});
	const startPose = { ...steps[0].startPose, x, y };
	return driveRoadTest({ ...lesson, plan: { ...plan, startPose } }, { steps });
};

const parkAndThen = (driveOn) => (lesson, limit) =>
	driveRoadTest(lesson, { driveOn: (simulation) => driveOn(simulation, limit) });

const rockBackAndForth = parkAndThen((simulation, { max }) => {
	for (let index = 0; index <= 2 * max; index++) driveIn(simulation, index % 2 ? 0.2 : -0.2);
});

const omitCheck = (omittedId) => (lesson) =>
	driveRoadTest(lesson, { isOmitted: ({ checkId }) => checkId === omittedId });

/** Goes straight on from the diagonal, or from the end of a bay, in presses of `pressS` until a contact. */
const driveIntoCurb = (pressS) => (lesson) => {
	const { steps } = lesson.plan;
	const stepCount = steps.findIndex(({ textKey }) => textKey === "swingIn") + 1 || steps.length;
	const driveOn = (simulation) => {
		if (stepCount === steps.length) driveIn(simulation, -2);
		const gear = getGear(getEntryDirection(lesson.layout.maneuver));
		for (let index = 0; index < 100 && !simulation.getSnapshot().contact; index++) {
			Object.assign(simulation.input, { gear, wheelRad: 0, isThrottlePressed: true });
			advanceFor(simulation, pressS);
			simulation.stop();
		}
	};
	return driveRoadTest(lesson, { steps: steps.slice(0, stepCount), driveOn });
};

/** For each criterion, a drive that breaks it: `(lesson, limit) => result`. */
const FAULTY_DRIVES = {
	completion: (lesson) => driveRoadTest(lesson, { steps: lesson.plan.steps.slice(0, 2) }),
	angle: parkAndThen((simulation, { max }) => {
		const distanceM = simulation.lesson.layout.vehicle.turningRadiusM * toRadians(max + 1);
		driveIn(simulation, -distanceM, -1);
	}),
	curb: (lesson, { max }) => parkAside(lesson, max / 100 - 0.15),
	center: (lesson, { max }) => parkAside(lesson, max / 100 + 0.1),
	insideLines: (lesson) => parkAside(lesson, 0.5),
	// Cars or cones close both ends of most spots, so the car that is beyond one stands beside it.
	insideSpot: (lesson) => driveRoadTest(lesson, { steps: lesson.plan.steps.slice(0, 1) }),
	insideBay: parkAndThen((simulation, { max }) => driveIn(simulation, -max / 100 - 0.7)),
	midway: parkAndThen((simulation, { max }) => driveIn(simulation, max / 100 + 0.15)),
	frontGap: parkAndThen((simulation, { min }) => {
		const { lesson, state } = simulation;
		driveIn(simulation, min / 100 - 0.05 - getFrontGapM(lesson.layout, state.pose));
	}),
	movements: rockBackAndForth,
	directionChanges: rockBackAndForth,
	corrections: rockBackAndForth,
	time: parkAndThen((simulation, { max }) => advanceFor(simulation, max)),
	signals: omitCheck("approachSignal"),
	observation: omitCheck("allAround"),
	curbTouch: driveIntoCurb(1),
	curbStrike: driveIntoCurb(10),
	obstacleContact: parkAndThen((simulation) =>
		driveIn(simulation, -4, simulation.lesson.layout.siteType === "lot" ? 1 : 0),
	),
};

/** The criteria of which one small fault still passes. */
const TOLERATED_CRITERIA = {
	cones: ["signals", "observation"],
	"us-pa": ["curb", "signals", "observation"],
	de: [],
	gb: ["curb", "angle", "signals", "observation"],
	es: ["insideLines", "insideBay", "center", "angle", "time", "signals", "observation"],
	"au-nsw": ["signals", "observation"],
	nz: ["signals", "observation"],
};

describe.each(TASKS)("%s, %s", (roadTestId, maneuverId) => {
	test.each([undefined, 7])("passes without a fault on the street of seed %s", (seed) => {
		const result = driveRoadTest(createRoadTestLesson(roadTestId, { maneuverId, seed }));

		expect(getScoreSheet(result).faults).toEqual([]);
		expect(result.passed).toBe(true);
	});

	test("has a Guided run that passes as a lesson", () => {
		const lesson = omitRoadTestRules(createRoadTestLesson(roadTestId, { maneuverId }));
		const simulation = createAttemptSimulation({ lesson, level: "guided" });
		followCoach(simulation);

		expect(simulation.finish().checks.filter(({ passed }) => !passed)).toEqual([]);
	});
});

describe.each(TASKS.filter(([, id]) => /three|reverse/.test(id)))(
	"%s, %s",
	(roadTestId, maneuverId) => {
		const lesson = createRoadTestLesson(roadTestId, { maneuverId, testCenter: TEST_CENTER });
		const { ruleSet, obstacles, siteType } = lesson.layout;
		const criterionIds = Object.keys(ruleSet).filter(
			(id) => id !== "obstacleContact" || obstacles.length > 0,
		);

		test.each(criterionIds)("marks a fault against %s", (id) => {
			const result = FAULTY_DRIVES[id](lesson, ruleSet[id]);
			const fault = getScoreSheet(result).faults.find(({ check }) => check.id === id);

			expect([ruleSet[id].grade, ruleSet[id].severe?.grade]).toContain(fault.grade);
			expect(result.path[fault.pathIndex]).toBeDefined();
			// Only in a bay does the drive that touches the curb also park the car.
			const isTolerated =
				id === "curbTouch" ? siteType === "lot" : TOLERATED_CRITERIA[roadTestId].includes(id);
			expect(result.passed).toBe(isTolerated);
		});
	},
);

describe("grades", () => {
	const createFaults = (faultCounts) =>
		Object.entries(faultCounts).map(([grade, count]) =>
			createCheck("observation", count, { max: 0, grade }),
		);

	test.each([
		[{ driving: 15 }, true],
		[{ driving: 16 }, false],
		[{ serious: 1 }, false],
		[{ minor: 9 }, true],
		[{ minor: 10 }, false],
		[{ deficient: 1, minor: 4 }, true],
		[{ deficient: 1, minor: 5 }, false],
		[{ deficient: 2 }, false],
		[{ eliminatory: 1 }, false],
	])("%j passes: %s", (faultCounts, expected) => {
		expect(areChecksPassed(createFaults(faultCounts))).toBe(expected);
	});

	test("a third missed look is serious in Great Britain, and the thing to practice", () => {
		const result = driveRoadTest(createRoadTestLesson("gb"), { isOmitted: () => true });
		const { faults, worstCheck } = getScoreSheet(result);

		expect(
			faults.map(({ letter, safetyCheckId, grade }) => [letter, safetyCheckId, grade]),
		).toEqual([
			["A", "approachSignal", "driving"],
			["A", "approachMirrors", "driving"],
			["B", "allAround", "driving"],
			["C", "noseSwing", "serious"],
			["D", "lookBack", "serious"],
		]);
		expect(worstCheck.id).toBe("observation");
		expect(result.passed).toBe(false);
	});

	test("an uncompleted task is the thing to practice, whatever looks were missed", () => {
		const lesson = createRoadTestLesson("gb");
		const steps = lesson.plan.steps.slice(0, 3);
		const { worstCheck } = getScoreSheet(driveRoadTest(lesson, { steps, isOmitted: () => true }));

		expect(worstCheck.id).toBe("completion");
	});

	test("a collision leaves the final position unassessed", () => {
		const { assessedChecks, worstCheck } = getScoreSheet(
			FAULTY_DRIVES.obstacleContact(createRoadTestLesson("de")),
		);

		expect(findCheck(assessedChecks, "curb")).toBeUndefined();
		expect(worstCheck.id).toBe("obstacleContact");
	});

	test("Germany allows a second correction and not a third", () => {
		const countCorrections = (extraCount) => {
			const driveOn = (simulation) => {
				driveIn(simulation, -0.2);
				for (let index = 0; index < 2 * extraCount; index++)
					driveIn(simulation, index % 2 ? -0.2 : 0.2);
			};
			const { checks, passed } = driveRoadTest(createRoadTestLesson("de"), { driveOn });
			return [findCheck(checks, "corrections").value, passed];
		};

		expect([1, 2].map(countCorrections)).toEqual([
			[2, true],
			[3, false],
		]);
	});
});

test("the clock starts with the first gear and runs at a standstill", () => {
	const simulation = createAttemptSimulation({ lesson: createRoadTestLesson("nz"), level: "test" });
	advanceFor(simulation, 20);
	simulation.input.gear = "drive";
	advanceFor(simulation, 5.5);

	expect(simulation.isIdle()).toBe(false);
	expect(findCheck(simulation.finish().checks, "time").value).toBe(5);
});

describe("sites", () => {
	const buildLayout = (scenario) =>
		buildScenarioLayout(createScenario(scenario), createCar(4200, 1800));

	test.each([
		["cones", 7.62, 2.134, 1, Array(6).fill("cone")],
		["us-pa", 7.315, 2.438, 1, Array(6).fill("cone")],
		["de", 8, 2.3, 1, Array(4).fill("car")],
		["es", 6.3, 2.3, 1, Array(4).fill("car")],
		["gb", 8.4, 2.3, -1, ["car"]],
		["au-nsw", 8.4, 2.3, -1, ["car"]],
		["nz", 8.4, 2.3, -1, ["car"]],
	])("%s has a spot of %s × %s m on side %s", (roadTestId, lengthM, widthM, roadSign, types) => {
		const layout = buildLayout({ roadTestId });

		expect(layout).toMatchObject({
			roadSign,
			spot: { lengthM: expect.closeTo(lengthM, 2), widthM: expect.closeTo(widthM, 2) },
			minSignalLeadS: roadTestId === "nz" ? 3 : 0,
		});
		expect(layout.obstacles.map(({ obstacleType }) => obstacleType)).toEqual(types);
	});

	test("the ideal path meets a test center's limit of 6 inches", () => {
		const testCenter = { lengthMm: 6706, widthMm: 3048, curbDistanceMm: 152 };
		const result = driveRoadTest(createRoadTestLesson("cones", { testCenter }));

		expect(result.layout.spot.lengthM).toBe(6.706);
		expect(result.curbDistanceCm).toBeLessThanOrEqual(15);
		expect(result.passed).toBe(true);
	});

	test("rejects a maneuver that the test does not have", () => {
		expect(() => buildLayout({ roadTestId: "nz", maneuverId: "angled-left" })).toThrow(
			/angled-left/,
		);
	});
});

test.each([
	["GB", ["gb", "cones"]],
	["US", ["cones", "us-pa"]],
	["FR", ["cones", "us-pa"]],
])("a device in %s is offered %j first", (regionCode, expectedIds) => {
	expect(
		sortRoadTests(regionCode)
			.slice(0, 2)
			.map(({ id }) => id),
	).toEqual(expectedIds);
});
