import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { loadAttempt } from "../../store/attemptThunks";
import {
	selectActiveCar,
	selectAttemptSummaries,
	selectCuePhotos,
	selectCustomSpot,
	selectLevelProgress,
	selectProfile,
	selectRoadTestProgress,
	selectSeat,
	selectStorageFault,
	selectUnlockedLevels,
} from "../../store/selectors";
import { migrateRecord } from "../../store/storage/records";
import { findPhotoStep } from "../../utils/cuePhotos";
import { createFakeStorageServices } from "../fakes/storageServices";
import FORMAT_1 from "./support/storageFormat1.json";
import FORMAT_2 from "./support/storageFormat2.json";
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

// storageFormat2.json is what version 2 wrote, less the attempt files of its full page. Never edit it.
describe("data of format version 2", () => {
	const parseFields = (text) => {
		const { formatVersion, ...fields } = JSON.parse(text, (key, value) =>
			// Only the catalog's search reads these fields of a car.
			["keywords", "markets"].includes(key) ? undefined : value,
		);
		return fields;
	};
	const openFormat2 = () => openTestStore(createFakeStorageServices(FORMAT_2));

	test("loads every stored value of the profile, the progress and the photos", async () => {
		const app = await openFormat2();
		const { levelProgress, roadTestProgress } = parseFields(FORMAT_2.values.attempts);

		expect(app.select(selectProfile)).toMatchObject(parseFields(FORMAT_2.values.profile));
		expect(app.select(selectLevelProgress)).toMatchObject(levelProgress);
		expect(app.select(selectRoadTestProgress)).toMatchObject(roadTestProgress);
		expect({ photos: app.select(selectCuePhotos) }).toMatchObject(
			parseFields(FORMAT_2.values.cuePhotos),
		);
		expect(app.select(selectStorageFault)).toBeNull();
	});

	test("loads every stored value of the history and its attempts, and changes no file", async () => {
		const app = await openFormat2();
		const attemptIds = await app.loadHistoryIds();

		expect(attemptIds).toHaveLength(57);
		expect({ summaries: app.select(selectAttemptSummaries).slice(7) }).toMatchObject(
			parseFields(FORMAT_2.files["attempts/0/index.json"]),
		);
		for (const attemptId of attemptIds.slice(0, 7)) {
			expect(await app.dispatch(loadAttempt(attemptId))).toMatchObject(
				parseFields(FORMAT_2.files[`attempts/1/${attemptId}.json`]),
			);
		}
		expect(app.copyStorage().files).toEqual(FORMAT_2.files);
	});

	test("gives the same photos from its files alone", async () => {
		const app = await openTestStore(createFakeStorageServices({ files: FORMAT_2.files }));

		expect({ photos: app.select(selectCuePhotos) }).toMatchObject(
			parseFields(FORMAT_2.values.cuePhotos),
		);
	});

	test("has photos that each still belong to a step", async () => {
		const app = await openFormat2();

		for (const photo of app.select(selectCuePhotos)) {
			const { maneuverId, spotSize, customSpotId } = photo;
			const customSpot = app.select(selectCustomSpot, customSpotId);
			const lesson = createLesson(
				{ ...DEFAULT_SCENARIO, maneuverId, spotSize, customSpot },
				app.select(selectActiveCar),
				app.select(selectSeat),
			);

			expect(lesson.plan.steps).toContain(findPhotoStep(lesson, photo));
		}
		expect.assertions(3);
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
