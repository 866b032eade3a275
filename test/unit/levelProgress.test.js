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

const TIGHT = { scenario: { spotSize: "tight" } };
const createBayFields = (centerOffsetCm) => ({ curbDistanceCm: null, centerOffsetCm });

test.each([
	["a pass over a tighter fail", {}, { ...TIGHT, passed: false }],
	["a tighter spot over fewer moves", { ...TIGHT, moves: 4 }, {}],
	["fewer extra moves over a smaller angle", { finalAngleDeg: 2.9 }, { moves: 4 }],
	["a smaller angle", { finalAngleDeg: 0.2 }, {}],
	["a curb distance nearer to 20 cm", { curbDistanceCm: 23 }, { curbDistanceCm: 11 }],
	["a smaller offset in a bay", createBayFields(2), createBayFields(19)],
])("the best result prefers %s", async (_, betterFields, worseFields) => {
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
		recentPasses: [false, true, false, true, true],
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
