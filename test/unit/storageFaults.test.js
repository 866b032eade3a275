import { finishAttempt, loadAttempt } from "../../store/attemptThunks";
import { profileChanged } from "../../store/profileSlice";
import {
	selectAttemptTotals,
	selectLevelProgress,
	selectProfile,
	selectStorageFault,
	selectUnlockedLevels,
} from "../../store/selectors";
import { createResult } from "./support/results";
import { injectFailure, openTestStore } from "./support/store";

const MANEUVER_ID = "parallel-right-three";
const PROFILE = { disclaimerAccepted: true, language: "de" };

let app;
let attemptId;

const listQuarantinedTexts = () =>
	[...app.fileStore.files]
		.filter(([path]) => path.startsWith("quarantine/"))
		.map(([, text]) => text);

beforeEach(async () => {
	app = await openTestStore();
	app.dispatch(profileChanged(PROFILE));
	attemptId = await app.addAttempt();
	await app.flush();
});

afterEach(() => {
	jest.restoreAllMocks();
	jest.useRealTimers();
});

describe("a failed read", () => {
	test("is reported, and no later change overwrites the stored values", async () => {
		const storedValues = new Map(app.keyValueStorage.values);
		const failure = injectFailure(app.keyValueStorage, "getItem");
		await app.restart();
		expect(app.select(selectStorageFault)).toBe("readFailed");

		app.dispatch(profileChanged({ language: "es" }));
		const secondId = await app.addAttempt();
		await app.flush();
		expect(app.keyValueStorage.values).toEqual(storedValues);

		await app.restart(() => failure.mockRestore());
		expect(app.select(selectProfile)).toMatchObject(PROFILE);
		expect(await app.loadHistoryIds()).toEqual([secondId, attemptId]);
	});

	test("is retried once", async () => {
		jest.spyOn(app.keyValueStorage, "getItem").mockRejectedValueOnce(new Error("locked"));
		await app.restart();

		expect(app.select(selectProfile)).toMatchObject(PROFILE);
		expect(app.select(selectStorageFault)).toBeNull();
	});

	test("of one attempt file leaves the file in place and the others indexed", async () => {
		const secondId = await app.addAttempt();
		jest.spyOn(app.fileStore, "readText").mockRejectedValueOnce(new Error("I/O error"));
		await app.restart(() => app.keyValueStorage.values.delete("attempts"));
		expect(app.select(selectStorageFault)).toBe("readFailed");
		expect(app.select(selectAttemptTotals).attemptCount).toBe(1);

		await app.restart();
		expect(await app.loadHistoryIds()).toEqual([secondId, attemptId]);
	});
});

test("a read that takes a minute loses nothing", async () => {
	const { getItem } = app.keyValueStorage;
	jest.spyOn(app.keyValueStorage, "getItem").mockImplementation(async (key) => {
		await new Promise((resolve) => setTimeout(resolve, 60_000));
		return getItem(key);
	});
	jest.useFakeTimers({ doNotFake: ["setInterval", "clearInterval"] });

	await Promise.all([app.restart(), jest.advanceTimersByTimeAsync(120_000)]);

	expect(app.select(selectProfile)).toMatchObject(PROFILE);
});

describe("a corrupt value", () => {
	test.each([
		["truncated JSON", '{"formatVersion":1,"nextSeq'],
		["an empty string", ""],
		["null", "null"],
		["a wrong shape", '{"formatVersion":1,"recentSummaries":7}'],
		["no format version", "{}"],
	])("(%s) is set aside, and the index is rebuilt from the files", async (_, text) => {
		const secondId = await app.addAttempt({ level: "cues" });
		const expectedProgress = app.select(selectLevelProgress);

		await app.restart(() => app.keyValueStorage.values.set("attempts", text));

		expect(listQuarantinedTexts()).toEqual([text]);
		expect(app.select(selectStorageFault)).toBe("dataCorrupt");
		expect(await app.loadHistoryIds()).toEqual([secondId, attemptId]);
		expect(app.select(selectLevelProgress)).toEqual(expectedProgress);
		expect(app.select(selectProfile).successfulParks).toBe(2);
	});

	test("in one profile field keeps the other fields", async () => {
		const { values } = app.keyValueStorage;
		const text = JSON.stringify({ ...JSON.parse(values.get("profile")), cars: [{ id: 1 }] });

		await app.restart(() => values.set("profile", text));

		expect(app.select(selectProfile)).toMatchObject({ ...PROFILE, cars: [] });
		expect(listQuarantinedTexts()).toEqual([text]);
	});

	test("stays in place when it cannot be set aside", async () => {
		injectFailure(app.fileStore, "writeText");
		await app.restart(() => app.keyValueStorage.values.set("profile", "{"));
		app.dispatch(profileChanged(PROFILE));
		await app.flush();

		expect(app.keyValueStorage.values.get("profile")).toBe("{");
	});
});

describe("a full disk", () => {
	test("is reported, the review still opens, and the next Finish saves the attempt", async () => {
		const failure = injectFailure(app.fileStore, "writeText");
		const unsavedId = await app.addAttempt({ level: "cues" });

		expect(app.select(selectStorageFault)).toBe("writeFailed");
		expect(await app.dispatch(loadAttempt(unsavedId))).toMatchObject({ level: "cues" });
		expect(app.select(selectUnlockedLevels, MANEUVER_ID)).toContain("test");

		failure.mockRestore();
		await app.addAttempt();
		await app.restart();
		expect(await app.dispatch(loadAttempt(unsavedId))).toMatchObject({ level: "cues" });
		expect(app.select(selectAttemptTotals).attemptCount).toBe(3);
	});

	test("is reported when a setting cannot be written, and the stored profile survives", async () => {
		// redux-persist also logs the failure outside production.
		jest.spyOn(console, "error").mockImplementation(() => {});
		const failure = injectFailure(app.keyValueStorage, "setItem");
		app.dispatch(profileChanged({ language: "es" }));
		await app.flush();
		expect(app.select(selectStorageFault)).toBe("writeFailed");

		await app.restart(() => failure.mockRestore());
		expect(app.select(selectProfile)).toMatchObject(PROFILE);
	});
});

test("termination between the file write and the index write loses nothing", async () => {
	const { values } = app.keyValueStorage;
	const valuesBeforeFinish = new Map(values);
	const secondId = await app.addAttempt({ level: "cues" });

	await app.restart(() => valuesBeforeFinish.forEach((value, key) => values.set(key, value)));
	await app.restart();

	expect(await app.loadHistoryIds()).toEqual([secondId, attemptId]);
	expect(app.select(selectUnlockedLevels, MANEUVER_ID)).toContain("test");
	expect(app.select(selectProfile).successfulParks).toBe(2);
	expect(app.select(selectStorageFault)).toBeNull();
});

test("a missing attempt file loads as null, and its result still counts", async () => {
	await app.restart(() => app.fileStore.files.clear());

	expect(await app.dispatch(loadAttempt(attemptId))).toBeNull();
	expect(app.select(selectUnlockedLevels, MANEUVER_ID)).toContain("cues");
});

test("a corrupt attempt file loads as null and is set aside", async () => {
	await app.restart(() => app.fileStore.files.set(`attempts/0/${attemptId}.json`, "{"));

	expect(await app.dispatch(loadAttempt(attemptId))).toBeNull();
	expect(listQuarantinedTexts()).toEqual(["{"]);
});

test("a double tap on Finish records one attempt", async () => {
	const attempt = {
		attemptId: "twice",
		startedAt: new Date().toISOString(),
		result: createResult(),
	};

	await Promise.all([app.dispatch(finishAttempt(attempt)), app.dispatch(finishAttempt(attempt))]);

	expect(await app.loadHistoryIds()).toEqual(["twice", attemptId]);
	expect(app.select(selectProfile).successfulParks).toBe(2);
});
