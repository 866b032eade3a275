import { describeReason } from "../../captions/progressText";
import { FAMILIES } from "../../simulation";
import { createRandom } from "../../simulation/random";
import { lessonOpened } from "../../store/profileSlice";
import {
	selectLastLesson,
	selectLevelProgress,
	selectRoadTestProgress,
	selectUnlockedLevels,
} from "../../store/selectors";
import { suggestDrill } from "../../utils/suggestion";
import { createScenario } from "./support/cases";
import { createFormat } from "./support/format";
import { openTestStore } from "./support/store";

const { t } = createFormat("en");
const SCENARIO = createScenario();

let app;
let streetCount;

beforeEach(async () => {
	app = await openTestStore();
	streetCount = 0;
});

const getSuggestion = () =>
	suggestDrill(
		...[selectLastLesson, selectLevelProgress, selectRoadTestProgress].map((selector) =>
			app.select(selector),
		),
	);

const watchDemo = (scenario = SCENARIO) =>
	app.dispatch(lessonOpened({ scenario, level: "guided", isDemo: true }));

/** Finishes an attempt on a new street. It passes unless it has a `cause`. */
const drive = (
	level,
	{ cause = "none", stepIndex = null, scenario = SCENARIO, ...fields } = {},
) => {
	app.dispatch(lessonOpened({ scenario, level, isDemo: false }));
	streetCount += 1;
	return app.addAttempt({
		scenario: { ...scenario, seed: streetCount },
		level,
		passed: cause === "none",
		diagnosis: { cause, stepIndex, amount: null, outcome: null },
		...fields,
	});
};

test("suggestDrill is null before the first lesson", () => {
	expect(getSuggestion()).toBeNull();
});

test("following the suggestions leads from the first Demo to ready in every family", async () => {
	const drills = [];
	watchDemo();
	for (let count = 0; count < 100 && getSuggestion().drillType !== "inCar"; count++) {
		const { drillType, scenario, level } = getSuggestion();
		drills.push(drillType === "demo" ? drillType : level);
		if (drillType === "demo") watchDemo(scenario);
		else await drive(level, { scenario });
	}

	const familyDrills = ["demo", "guided", "cues", "test", "test", "test", "test"];
	expect(drills).toEqual(FAMILIES.flatMap(() => familyDrills).slice(1));
	expect(getSuggestion().reason).toEqual({ reasonType: "ready" });
});

test("a repeated early turn suggests the recall drill, and practice attempts are not counted", async () => {
	const earlyTurn = { cause: "turnEarly", stepIndex: 1 };
	await drive("guided");
	for (const mistake of [earlyTurn, { cause: "angle" }, earlyTurn, earlyTurn])
		await drive("cues", mistake);
	await drive("cues", { ...earlyTurn, isPractice: true });

	expect(getSuggestion()).toMatchObject({ drillType: "drill", level: "cues" });
	expect(describeReason(t, getSuggestion().reason)).toBe(
		"Turning early at step 2 was the main fault in 3 of your last 4 scored attempts.",
	);
});

test("another repeated mistake suggests My routine until an attempt passes", async () => {
	await drive("guided", { cause: "curbFar" });
	expect(getSuggestion().drillType).toBe("drive");

	await drive("guided", { cause: "curbFar" });
	expect(getSuggestion().drillType).toBe("routine");

	await drive("guided");
	expect(getSuggestion()).toMatchObject({ drillType: "drive", level: "cues" });
});

test("three different failures suggest the Demo once", async () => {
	for (const cause of ["angle", "curbFar", "collision"]) await drive("guided", { cause });
	expect(getSuggestion().drillType).toBe("demo");

	watchDemo();
	expect(getSuggestion().drillType).toBe("drive");
});

test("a road test is suggested until four runs on different streets have passed", async () => {
	const scenario = createScenario({ roadTestId: "de", spotSize: "medium" });
	await drive("guided", { scenario });
	expect(getSuggestion().reason).toMatchObject({ reasonType: "newRoadTest" });

	for (let count = 0; count < 3; count++) await drive("test", { scenario });
	expect(getSuggestion()).toMatchObject({ drillType: "roadTest", reason: { passedCount: 3 } });

	await drive("test", { scenario });
	expect(getSuggestion().reason).toEqual({ reasonType: "ready" });
});

test.each([1, 2, 3, 4])("every reason is true of the random history with seed %d", async (seed) => {
	const random = createRandom(seed);
	const history = [];
	const selectLevel = (level) => history.filter((attempt) => attempt.level === level);
	const countPasses = (attempts) => attempts.filter(({ cause }) => cause === "none").length;
	const countTestPasses = () => countPasses(selectLevel("test").slice(-5));
	const reasonChecks = {
		newLevel: ({ level }) =>
			level === "guided" || countPasses(selectLevel(level === "cues" ? "guided" : "cues")) > 0,
		mistake: ({ cause, stepIndex, mistakeCount, attemptCount }) =>
			attemptCount <= history.length &&
			history
				.slice(-attemptCount)
				.filter((attempt) => attempt.cause === cause && attempt.stepIndex === stepIndex).length ===
				mistakeCount,
		notPassed: ({ level, attemptCount }) =>
			selectLevel(level).length === attemptCount && countPasses(selectLevel(level)) === 0,
		notReady: ({ attemptCount, passedCount }) =>
			attemptCount === selectLevel("test").slice(-5).length &&
			passedCount === countTestPasses() &&
			passedCount < 4,
		ready: () => countTestPasses() >= 4,
	};

	for (let count = 0; count < 40; count++) {
		const level = random.getItem(app.select(selectUnlockedLevels, SCENARIO.maneuverId).slice(-2));
		const attempt = {
			cause: random.getItem(["none", "none", "turnEarly", "curbFar"]),
			stepIndex: random.getItem([1, 1, 2]),
			isPractice: random.getItem([false, false, false, true]),
		};
		await drive(level, attempt);
		if (!attempt.isPractice) history.push({ level, ...attempt });
		const { reason, scenario, level: nextLevel } = getSuggestion();

		expect([reason, reasonChecks[reason.reasonType](reason)]).toEqual([reason, true]);
		expect(app.select(selectUnlockedLevels, scenario.maneuverId)).toContain(nextLevel);
	}
});
