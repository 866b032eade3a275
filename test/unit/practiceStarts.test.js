import { MANEUVERS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { convertResumePoint } from "../../simulation/scoring/practiceStarts";
import { createSampleLesson } from "./support/cases";
import { drivePlan, followCoach, getTurnSteps } from "./support/driving";
import { driveWithMistakes } from "./support/mistakes";

const PARKING_IDS = MANEUVERS.filter(({ goalRegion }) => goalRegion !== "lane").map(({ id }) => id);

test.each(PARKING_IDS)("every fix that a failed %s offers is coached to a pass", (maneuverId) => {
	const lesson = createSampleLesson({ maneuverId, seed: 5 });
	const fixPoses = getTurnSteps(lesson)
		.flatMap(({ index }) =>
			[-0.6, 0.6].map((errorM) => driveWithMistakes(lesson, { errorsM: { [index]: errorM } })),
		)
		.flatMap(({ fixPose }) => fixPose ?? []);

	expect(fixPoses.length).toBeGreaterThan(0);
	for (const pose of fixPoses) {
		const simulation = createAttemptSimulation({ lesson, level: "guided", resumePoint: { pose } });
		followCoach(simulation);
		const result = simulation.finish();

		expect(result).toMatchObject({
			passed: true,
			isPractice: true,
			isFix: true,
			turnTimings: [],
			diagnosis: { cause: "none" },
			plan: { startPose: pose },
		});
		expect(result.checks.map(({ id }) => id)).not.toContain("moves");
	}
});

test("no fix is offered after a pass, beside the spot, or for a drive out", () => {
	const lesson = createSampleLesson();
	const pullOutLesson = createSampleLesson({ maneuverId: "pullOut-right" });

	expect(drivePlan(lesson).fixPose).toBeNull();
	expect(drivePlan(lesson, lesson.plan.steps.slice(0, 2)).fixPose).toBeNull();
	expect(drivePlan(pullOutLesson, pullOutLesson.plan.steps.slice(0, 1)).fixPose).toBeNull();
});

test("a resume point follows its step into a plan with other steps", () => {
	const createPlan = (...textKeys) => ({
		steps: textKeys.map((textKey, index) => ({ textKey, index })),
	});
	const attempt = { plan: createPlan("approach", "turn", "turn"), resumePoint: { stepIndex: 2 } };
	const getIndex = (...textKeys) => convertResumePoint(attempt, createPlan(...textKeys)).stepIndex;

	expect(getIndex("approach", "turn", "turn")).toBe(2);
	expect(getIndex("approach", "turn", "center")).toBe(1);
	expect(getIndex("approach", "center")).toBe(0);
});
