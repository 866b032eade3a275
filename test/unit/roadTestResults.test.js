import { describeCheck, describeFault, describeRule } from "../../captions/roadTestText";
import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";
import { finishAttempt, loadAttempt } from "../../store/attemptThunks";
import { selectLevelProgress, selectRoadTestProgress } from "../../store/selectors";
import { createFormat } from "./support/format";
import { createRoadTestLesson, driveRoadTest } from "./support/roadTests";
import { openTestStore } from "./support/store";

test("road tests survive a restart with their score sheets, and count toward no lesson", async () => {
	const { dispatch, select, restart } = await openTestStore();
	const pass = driveRoadTest(createRoadTestLesson("de", { seed: 1 }));
	const failure = driveRoadTest(createRoadTestLesson("de", { seed: 2 }), { isOmitted: () => true });
	const results = { pass, failure, guidedRun: { ...pass, level: "guided" } };
	for (const [attemptId, result] of Object.entries(results)) {
		await dispatch(finishAttempt({ attemptId, startedAt: new Date(0).toISOString(), result }));
	}
	await restart();

	expect(select(selectLevelProgress)).toEqual({});
	expect(select(selectRoadTestProgress).de).toMatchObject({
		attemptCount: 2,
		bestAttemptId: "pass",
		recentResults: [
			{ passed: false, seed: 2 },
			{ passed: true, seed: 1 },
		],
	});
	expect(getScoreSheet(await dispatch(loadAttempt("failure")))).toEqual(getScoreSheet(failure));
});

test("a rule is written in the user's units, with both of its grades", () => {
	const format = createFormat("en", "imperial");
	const describeCurbRule = (roadTestId) =>
		describeRule("curb", createRoadTestLesson(roadTestId).layout.ruleSet.curb, format);

	expect(describeCurbRule("cones").requirement).toMatch(/^At most 18\sin$/);
	expect(describeCurbRule("gb").grading).toMatch(
		/^Otherwise: Driving fault · Over 24\sin: Serious fault$/,
	);
});

test("an overhang is a figure in the fault, not beside the criterion's name", () => {
	const format = createFormat("en");
	const check = { id: "insideSpot", limit: { max: 0 }, value: 40, passed: false };

	expect(describeCheck(check, format).value).toBeNull();
	expect(describeFault({ check }, format)).toMatch(/^40\scm beyond the end/);
});
