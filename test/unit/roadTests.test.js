import { buildScenarioLayout } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { sortRoadTests } from "../../simulation/roadTests";
import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";
import { areChecksPassed, createCheck, findCheck } from "../../simulation/rules/passChecks";
import { createCar, createScenario } from "./support/cases";
import { advanceFor } from "./support/driving";
import { driveIn, FAULTY_DRIVES } from "./support/faultyDrives";
import { createRoadTestLesson, driveRoadTest } from "./support/roadTests";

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
