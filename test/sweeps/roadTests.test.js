import { ROAD_TESTS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { listRoadTestManeuvers, omitRoadTestRules } from "../../simulation/roadTests";
import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";
import { followCoach } from "../unit/support/driving";
import { FAULTY_DRIVES } from "../unit/support/faultyDrives";
import { createRoadTestLesson, driveRoadTest } from "../unit/support/roadTests";

const TEST_CENTER = { movementCount: 3, timeLimitS: 120 };

const TASKS = ROAD_TESTS.flatMap((roadTest) =>
	listRoadTestManeuvers(roadTest).map((maneuver) => [roadTest.id, maneuver.id]),
);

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
