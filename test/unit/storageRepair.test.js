import * as fc from "fast-check";
import { CAR_MODELS } from "../../catalog/carCatalog";
import {
	selectActiveCar,
	selectAttemptTotals,
	selectCuePhotos,
	selectLevelProgress,
	selectProfile,
	selectStorageFault,
} from "../../store/selectors";
import { parseRecord, serializeRecord } from "../../store/storage/records";
import { createFakeStorageServices } from "../fakes/storageServices";
import {
	editStoredRecord,
	FIRST_MANEUVER_ID,
	LAST_MANEUVER_ID,
	openPopulatedStore,
	PROFILE,
} from "./support/populatedStore";
import FORMAT_1 from "./support/storageFormat1.json";
import { openTestStore } from "./support/store";

let app;

const openEditedCopy = (key, editRecord) => {
	const services = createFakeStorageServices(app.copyStorage());
	editStoredRecord(services.keyValueStorage.values, key, editRecord);
	return openTestStore(services);
};

beforeAll(async () => {
	app = await openPopulatedStore();
});

test("an unknown maneuverId in every record and file name costs only its own entries", async () => {
	const storageText = JSON.stringify(app.copyStorage()).replaceAll(LAST_MANEUVER_ID, "unknownId");
	const copy = await openTestStore(createFakeStorageServices(JSON.parse(storageText)));

	expect(copy.select(JSON.stringify)).not.toContain("unknownId");
	expect(copy.select(selectProfile)).toEqual({
		...app.select(selectProfile),
		lastLesson: null,
		scenarioChoices: { spotSize: "tight" },
		inCarChoices: { spotSize: "tight" },
	});
	expect(await copy.loadHistoryIds()).toEqual(["attempt-0"]);
	expect(Object.keys(copy.select(selectLevelProgress))).toEqual([FIRST_MANEUVER_ID]);
	expect(copy.select(selectCuePhotos)).toMatchObject([{ label: FIRST_MANEUVER_ID }]);
	expect(copy.select(selectStorageFault)).toBe("dataCorrupt");

	await copy.restart();
	expect(copy.select(selectStorageFault)).toBeNull();
});

test("an invalid summary in the index is rebuilt from its file and counted once", async () => {
	const copy = await openEditedCopy("attempts", ({ recentSummaries }) => {
		recentSummaries[0].scenario.maneuverId = "unknownId";
	});

	expect(await copy.loadHistoryIds()).toEqual(["attempt-1", "attempt-0"]);
	expect(copy.select(selectAttemptTotals).attemptCount).toBe(2);
});

test.each([
	[{ lengthMm: "long" }],
	[{ lengthMm: 1e9 }],
	[{ widthMm: 1 }],
	[{ wheelbaseMm: 1 }],
	[{ wheelbaseMm: 4500 }],
	[{ hasCamera: undefined }],
])("a saved car with %j is dropped, and the other stays active", async (fields) => {
	const copy = await openEditedCopy("profile", ({ cars }) => Object.assign(cars[0], fields));

	expect(copy.select(selectProfile).cars).toMatchObject([{ id: PROFILE.activeCarId }]);
	expect(copy.select(selectActiveCar).id).toBe(PROFILE.activeCarId);
});

test("every catalog car is a valid saved car", () => {
	expect(parseRecord("profile", serializeRecord({ cars: CAR_MODELS })).isValid).toBe(true);
});

test("a null entry in each list of format version 1 costs no other entry", async () => {
	const services = createFakeStorageServices(FORMAT_1);
	const { values } = services.keyValueStorage;
	editStoredRecord(values, "profile", ({ cars }) => cars.unshift(null));
	editStoredRecord(values, "attempts", ({ recentSummaries }) => recentSummaries.unshift(null));
	editStoredRecord(values, "cuePhotos", ({ photos }) => photos.unshift(null));
	const copy = await openTestStore(services);

	expect(copy.select(selectActiveCar).model).toBe("CX-30");
	expect(await copy.loadHistoryIds()).toEqual(["seed-1", "seed-0"]);
	expect(copy.select(selectCuePhotos)).toMatchObject([{ label: "Left mirror" }]);
});

test("an invalid optional value costs only itself", async () => {
	const copy = await openEditedCopy("profile", ({ cars, seat }) => {
		cars[0].bodyStyle = "unknownStyle";
		seat.heightStep = 9;
	});

	expect(copy.select(selectProfile).cars).toHaveLength(2);
	expect(copy.select(selectProfile).seat).toEqual({ positionStep: -1 });
});

test.each([
	["profile", "cars"],
	["profile", "customSpots"],
	["cuePhotos", "photos"],
])("arbitrary entries inserted in %s.%s never cost a valid one", (key, listName) =>
	fc.assert(
		fc.asyncProperty(fc.nat(2), fc.array(fc.jsonValue()), async (index, entries) => {
			const copy = await openEditedCopy(key, (record) =>
				record[listName].splice(index, 0, ...entries),
			);
			const selectSlice = (state) => state[key];

			expect(copy.select(selectSlice)).toEqual(app.select(selectSlice));
		}),
		{ numRuns: 25 },
	),
);
