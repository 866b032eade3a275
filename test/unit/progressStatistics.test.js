import {
	countLevels,
	countRecentPasses,
	getAttemptedVariantIds,
	getPassTrend,
	groupByLesson,
} from "../../utils/progress";
import { getVariants } from "../../utils/variants";

const LEVEL_PROGRESS = {
	"angled-left": { guided: { passedAt: "2026-03-01T10:00:00Z" }, cues: { passedAt: null } },
	"pullOut-right": { guided: { passedAt: "2026-03-02T10:00:00Z" } },
};

/** `outcomes` has one letter per attempt, newest first: P for a pass, F for a failure. */
const createSummaries = (outcomes) => [...outcomes].map((letter) => ({ passed: letter === "P" }));

test("countRecentPasses reads only the newest five attempts", () => {
	expect(countRecentPasses(createSummaries("PFFPFPP"))).toEqual({
		attemptCount: 5,
		passedCount: 2,
	});
	expect(countRecentPasses(createSummaries("PF"))).toEqual({ attemptCount: 2, passedCount: 1 });
});

test("getPassTrend is the moving pass rate, oldest first", () => {
	const rates = getPassTrend(createSummaries("PPPPFF")).map(({ passRate }) => passRate);

	expect(rates).toEqual([0, 0, 1 / 3, 2 / 4, 3 / 5, 4 / 5]);
});

test("getPassTrend has at most 20 points, whose rates include earlier attempts", () => {
	const trend = getPassTrend(createSummaries("P".repeat(20) + "F".repeat(30)));

	expect(trend).toHaveLength(20);
	expect(trend[0]).toEqual({ passed: true, passRate: 1 / 5 });
});

test("countLevels counts only the passed levels of the given variants", () => {
	expect(countLevels(LEVEL_PROGRESS, getVariants("angled"))).toEqual({
		levelCount: 6,
		passedCount: 1,
	});
});

test("getAttemptedVariantIds puts recent variants first and omits those without a best result", () => {
	const summaries = ["angled-right", "pullOut-right"].map((maneuverId) => ({
		scenario: { maneuverId },
	}));

	expect(getAttemptedVariantIds(LEVEL_PROGRESS, summaries)).toEqual([
		"pullOut-right",
		"angled-left",
	]);
});

test("groupByLesson separates levels, variants and spots, so moving up is not a fall", () => {
	const createSummary = (passed, level, scenario, isPractice = false) => ({
		passed,
		level,
		isPractice,
		scenario: { maneuverId: "angled-left", spotSize: "roomy", ...scenario },
	});
	const groups = groupByLesson([
		createSummary(true, "cues", {}, true),
		createSummary(false, "cues", { seed: 1 }),
		createSummary(true, "guided"),
		createSummary(false, "cues", { seed: 2 }),
		createSummary(false, "guided", { spotSize: "tight" }),
		createSummary(false, "guided", { maneuverId: "angled-right" }),
		createSummary(false, "guided", { roadTestId: "de" }),
		createSummary(true, "guided"),
	]);

	expect(groups.map((group) => getPassTrend(group).map(({ passRate }) => passRate))).toEqual([
		[0, 0],
		[1, 1],
		[0],
		[0],
		[0],
	]);
});
