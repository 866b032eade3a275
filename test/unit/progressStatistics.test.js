import {
	countLevels,
	countRecentPasses,
	getAttemptedVariantIds,
	getPassTrend,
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
