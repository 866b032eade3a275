import { convertResumePoint } from "../../simulation/scoring/practiceStarts";
import { createSampleLesson } from "./support/cases";
import { drivePlan } from "./support/driving";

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
