import { areChecksPassed, createCheck } from "../../simulation/rules/passChecks";
import { requestRatingIfDue } from "../../store/attemptThunks";
import { selectLevelProgress, selectProfile, selectUnlockedLevels } from "../../store/selectors";
import { openTestStore } from "./support/store";

const MANEUVER_ID = "parallel-right-three";

let app;

const getGuidedProgress = () => app.select(selectLevelProgress)[MANEUVER_ID].guided;

beforeEach(async () => {
	app = await openTestStore();
});

test("a pass unlocks the next level of that variant only", async () => {
	await app.addAttempt({ passed: false });
	expect(app.select(selectUnlockedLevels, MANEUVER_ID)).toEqual(["guided"]);
	await app.addAttempt();
	await app.addAttempt({ passed: false });
	expect(app.select(selectUnlockedLevels, MANEUVER_ID)).toEqual(["guided", "cues"]);

	for (const level of ["cues", "test"]) {
		await app.addAttempt({ level });
		expect(app.select(selectUnlockedLevels, MANEUVER_ID)).toEqual(["guided", "cues", "test"]);
	}
	expect(app.select(selectUnlockedLevels, "parallel-left-three")).toEqual(["guided"]);
});

test.each([
	["practice", { isPractice: true }],
	["My spot", { scenario: { customSpot: { id: "home", name: "Home", lengthMm: 5600 } } }],
])("a %s pass is in the history, but unlocks nothing and is no best result", async (_, fields) => {
	const attemptId = await app.addAttempt(fields);
	expect(app.select(selectLevelProgress)).toEqual({});

	await app.restart(() => app.keyValueStorage.values.delete("attempts"));
	expect(app.select(selectLevelProgress)).toEqual({});
	expect(await app.loadHistoryIds()).toEqual([attemptId]);
	expect(app.select(selectProfile).successfulParks).toBe(1);
});

const CHECK_DEFAULTS = [
	["angle", 1, { max: 3 }],
	["curb", 20, { min: 10, max: 30 }],
	["center", 0, { max: 20 }],
	["insideSpot", 0, { max: 0 }],
	["moves", 3, { ideal: 3, max: 4 }],
	["collision", 0, { max: 0 }],
];

const createRankedFields = ({ spotSize = "roomy", ...values }) => {
	const checks = CHECK_DEFAULTS.map(([id, value, limit]) =>
		createCheck(id, values[id] ?? value, limit),
	);
	return {
		scenario: { spotSize },
		checks,
		passed: areChecksPassed(checks),
		collided: values.collision > 0,
	};
};

test.each([
	["a pass over a tighter fail", {}, { spotSize: "tight", curb: 31 }],
	["a tighter spot over fewer moves", { spotSize: "tight", moves: 4 }, {}],
	["fewer extra moves over smaller errors", { angle: 2.9, curb: 30 }, { moves: 4 }],
	["a smaller angle", { angle: 0.2 }, {}],
	["a curb distance nearer to 20 cm", { curb: 23 }, { curb: 11 }],
	["a smaller offset in a bay", { center: 2 }, { center: 19 }],
	[
		"a 1 cm miss over a tighter collision",
		{ curb: 31, moves: 4 },
		{ spotSize: "tight", collision: 1, angle: 21.7, curb: 98 },
	],
	["any miss over a collision", { angle: 40, curb: 150 }, { collision: 1 }],
	["a smaller miss over a tighter spot", { curb: 31 }, { spotSize: "tight", angle: 8 }],
	["a smaller overhang", { insideSpot: 2, angle: 3 }, { insideSpot: 40 }],
])("the best result prefers %s", async (_, betterValues, worseValues) => {
	const [betterFields, worseFields] = [betterValues, worseValues].map(createRankedFields);
	await app.addAttempt(worseFields);
	const expectedId = await app.addAttempt(betterFields);
	await app.addAttempt(worseFields);

	expect(getGuidedProgress().bestAttemptId).toBe(expectedId);
});

test("the progress keeps the time of the first pass and the last five outcomes", async () => {
	for (const passed of [false, true, true, false, true, false]) await app.addAttempt({ passed });

	expect(getGuidedProgress()).toMatchObject({
		passedAt: "2027-01-01T00:01:00.000Z",
		attemptCount: 6,
		recentResults: [false, true, false, true, true].map((passed) => ({ passed })),
	});
});

test("requestRatingIfDue requests a rating after the fifth pass and never again", async () => {
	const requestCounts = [];
	for (const passed of [true, true, true, true, false, true, true]) {
		await app.addAttempt({ passed });
		await app.dispatch(requestRatingIfDue());
		await app.restart();
		requestCounts.push(app.ratingPrompt.request.mock.calls.length);
	}

	expect(requestCounts).toEqual([0, 0, 0, 0, 0, 1, 1]);
});
