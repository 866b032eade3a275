import { describeMistake, describeReadiness } from "../../captions/progressText";
import { LANGUAGES } from "../../locales";
import { selectLevelProgress } from "../../store/selectors";
import { findFrequentMistake, getReadiness, mergeRecentResults } from "../../utils/readiness";
import { createFakeStorageServices } from "../fakes/storageServices";
import { createFormat } from "./support/format";
import FORMAT_1 from "./support/storageFormat1.json";
import { openTestStore } from "./support/store";

const { t } = createFormat("en");

/** `outcomes` is newest first: a digit is a pass on that street, P a pass without a seed, F a failure. */
const createResults = (outcomes) =>
	[...outcomes].map((letter, index) => ({
		passed: letter !== "F",
		seed: letter === "P" ? null : Number(letter.replace("F", 100 + index)),
	}));

const createDiagnosedResults = (...diagnoses) =>
	diagnoses.map(([cause, stepIndex = null]) => ({ diagnosis: { cause, stepIndex } }));

test.each([
	["", false, "No scored Test yet."],
	["123", false, "You passed 3 of your last 3 Tests."],
	["0123", true, "You passed 4 of your last 4 Tests."],
	["12F34", true, "You passed 4 of your last 5 Tests."],
	["F12F345", false, "You passed 3 of your last 5 Tests."],
	["1123F", false, "You passed 4 of your last 5 Tests. One pass was not on a new street."],
	["123PP", false, "You passed 5 of your last 5 Tests. 2 passes were not on a new street."],
])("getReadiness of %p has isReady %p", (outcomes, isReady, expectedText) => {
	const readiness = getReadiness(createResults(outcomes));

	expect(readiness.isReady).toBe(isReady);
	expect(describeReadiness(t, readiness)).toBe(expectedText);
});

test("findFrequentMistake counts a cause separately for each step", () => {
	const results = createDiagnosedResults(
		["turnEarly", 2],
		["none"],
		["turnEarly", 1],
		["none"],
		["turnEarly", 1],
	);

	expect(describeMistake(t, findFrequentMistake(results))).toBe(
		"Turning early at step 2 was the main fault in 2 of your last 5 scored attempts.",
	);
});

test("findFrequentMistake prefers the newest of equally frequent mistakes, and is null without any", () => {
	expect(findFrequentMistake(createDiagnosedResults(["angle"], ["curbFar"])).cause).toBe("angle");
	expect(findFrequentMistake(createDiagnosedResults(["none"], ["notDriven"]))).toBeNull();
});

test.each(Object.keys(LANGUAGES))("describeMistake has words for every cause in %s", (language) => {
	const format = createFormat(language);
	const texts = Object.keys(LANGUAGES[language].translation.review.cause).map((cause) =>
		describeMistake(format.t, { cause, stepIndex: 1, mistakeCount: 2, attemptCount: 4 }),
	);

	expect(texts.filter((text) => /[{}]|undefined|\w\.\w|\s[”»“][ .]/.test(text))).toEqual([]);
});

test.each([
	["index", FORMAT_1],
	["files", { files: FORMAT_1.files }],
])("results from a version 1 %s have no street and no mistake", async (_, storage) => {
	const app = await openTestStore(createFakeStorageServices(storage));
	const variants = Object.values(app.select(selectLevelProgress));
	const results = variants.flatMap(Object.values).flatMap(({ recentResults }) => recentResults);

	expect(getReadiness(results)).toMatchObject({ attemptCount: 2, streetCount: 0 });
	expect(variants.flatMap((levels) => mergeRecentResults(levels))).toEqual([]);
});
