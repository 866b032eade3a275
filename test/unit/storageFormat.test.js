import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { loadAttempt } from "../../store/attemptThunks";
import {
	selectActiveCar,
	selectCuePhotos,
	selectLevelProgress,
	selectProfile,
	selectSeat,
	selectStorageFault,
	selectUnlockedLevels,
} from "../../store/selectors";
import { migrateRecord } from "../../store/storage/records";
import { findPhotoStep } from "../../utils/cuePhotos";
import { createFakeStorageServices } from "../fakes/storageServices";
import FORMAT_1 from "./support/storageFormat1.json";
import { openTestStore } from "./support/store";

// storageFormat1.json is what version 1 wrote. Never edit it: a failure here calls for a migration.
describe("data of format version 1", () => {
	test("loads completely", async () => {
		const app = await openTestStore(createFakeStorageServices(FORMAT_1));

		expect(app.select(selectProfile)).toMatchObject({
			disclaimerAccepted: true,
			units: "imperial",
			appearance: "dark",
			successfulParks: 1,
			seat: { wheelSide: "right", heightStep: 1 },
			scenarioChoices: { night: true, aid: "beeps" },
			lastLesson: { level: "cues", scenario: { customSpot: { name: "Home" } } },
			customSpots: [{ lengthMm: 5600 }, { widthMm: 2500, aisleMm: 6000 }],
		});
		expect(app.select(selectActiveCar)).toMatchObject({ model: "CX-30", lengthMm: 4400 });
		expect(app.select(selectCuePhotos)).toMatchObject([{ label: "Left mirror", stepIndex: 0 }]);
		expect(app.select(selectUnlockedLevels, "perpendicular-right-reverse")).toEqual([
			"guided",
			"cues",
		]);
		expect(await app.loadHistoryIds()).toEqual(["seed-1", "seed-0"]);
		expect(await app.dispatch(loadAttempt("seed-1"))).toMatchObject({
			passed: false,
			car: { model: "CX-30" },
		});
		expect(app.select(selectStorageFault)).toBeNull();
	});

	test("has a photo that still matches its step", async () => {
		const app = await openTestStore(createFakeStorageServices(FORMAT_1));
		const lesson = createLesson(
			DEFAULT_SCENARIO,
			app.select(selectActiveCar),
			app.select(selectSeat),
		);

		expect(findPhotoStep(lesson, app.select(selectCuePhotos)[0])).toBe(lesson.plan.steps[0]);
	});

	test("gives the same progress from its files alone", async () => {
		const app = await openTestStore(createFakeStorageServices({ files: FORMAT_1.files }));

		const omitMigratedFields = (key, value) =>
			["centerOffsetCm", "idealMoves", "checks", "car", "diagnosis"].includes(key)
				? undefined
				: value;

		const restoreRecentPasses = (key, value) => {
			if (!value?.recentResults) return value;
			const { recentResults, ...progress } = value;
			return { ...progress, recentPasses: recentResults.map(({ passed }) => passed) };
		};
		const progressJson = JSON.stringify(app.select(selectLevelProgress), restoreRecentPasses);

		expect(JSON.parse(progressJson, omitMigratedFields)).toEqual(
			JSON.parse(FORMAT_1.values.attempts, omitMigratedFields).levelProgress,
		);
	});
});

test("migrateRecord applies the record type's migrations from its version on, in order", () => {
	const createMigration =
		(suffix) =>
		({ text }) => ({ text: text + suffix });
	const migrations = { 1: createMigration(" 2"), 3: createMigration(" 4") };
	const migrateFrom = (formatVersion) =>
		migrateRecord({ formatVersion, text: "to" }, migrations, 4);

	expect([1, 2, 4].map(migrateFrom)).toEqual([
		{ text: "to 2 4" },
		{ text: "to 4" },
		{ text: "to" },
	]);
	expect(() => migrateFrom(5)).toThrow("formatVersion (5) is not in 1..4");
});
