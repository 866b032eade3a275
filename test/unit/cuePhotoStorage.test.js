import {
	annotateCuePhoto,
	deleteCuePhoto,
	retakeCuePhoto,
	saveCuePhoto,
} from "../../store/cuePhotoThunks";
import { selectCuePhotos, selectStorageFault } from "../../store/selectors";
import { createFakeStorageServices } from "../fakes/storageServices";
import FORMAT_1 from "./support/storageFormat1.json";
import { injectFailure, openTestStore } from "./support/store";
import { PHOTO_SUBJECT } from "./support/cases";

const FIRST_URI = "file:///cache/first.jpg";
const SECOND_URI = "file:///cache/second.jpg";
const RETAKE_SUBJECT = { ...PHOTO_SUBJECT, stepIndex: 1, cueHash: "newCue", carHash: "newCar" };
const MARK = { xFraction: 0.25, yFraction: 0.6, aspectRatio: 0.5625 };
const NOTE = 'Two fingers behind the "B" pillar';

let app;
let photo;

const listFileSources = () =>
	[...app.fileStore.files].filter(([path]) => path.endsWith(".jpg")).map(([, source]) => source);
const markPhoto = () =>
	app.dispatch(annotateCuePhoto({ photoId: photo.id, mark: MARK, note: NOTE }));
const loseRecords = () => app.keyValueStorage.values.clear();
const retakePhoto = () =>
	app.dispatch(retakeCuePhoto({ ...RETAKE_SUBJECT, photoId: photo.id, sourceUri: SECOND_URI }));

beforeEach(async () => {
	app = await openTestStore();
	await app.dispatch(saveCuePhoto({ ...PHOTO_SUBJECT, sourceUri: FIRST_URI, label: "Mirror" }));
	[photo] = app.select(selectCuePhotos);
});

test("a photo has a relative fileUri, and its label survives a restart", async () => {
	await app.dispatch(annotateCuePhoto({ photoId: photo.id, label: "後輪 🚗" }));
	await app.restart();

	expect(app.select(selectCuePhotos)).toEqual([{ ...photo, ...PHOTO_SUBJECT, label: "後輪 🚗" }]);
	expect(photo.fileUri).toMatch(/^cues\/[^/]+\.jpg$/);
	expect(app.fileStore.files.get(photo.fileUri)).toBe(FIRST_URI);
});

test("a retake replaces the file and the subject, keeps the id and the texts, and drops the mark", async () => {
	await markPhoto();
	expect(await retakePhoto()).toBe(true);
	await app.restart(loseRecords);

	const [retakenPhoto] = app.select(selectCuePhotos);
	expect(retakenPhoto).toMatchObject({
		...RETAKE_SUBJECT,
		id: photo.id,
		label: "Mirror",
		note: NOTE,
		mark: null,
	});
	expect([...app.fileStore.files]).toEqual([
		[retakenPhoto.fileUri, SECOND_URI],
		[`${retakenPhoto.fileUri}.json`, expect.any(String)],
	]);
});

test.each([
	[
		"save",
		"importFile",
		"writeFailed",
		() => app.dispatch(saveCuePhoto({ ...PHOTO_SUBJECT, sourceUri: SECOND_URI })),
	],
	["retake", "importFile", "writeFailed", retakePhoto],
	["retake", "writeText", "writeFailed", retakePhoto],
	["mark", "writeText", "writeFailed", markPhoto],
	["delete", "deleteFile", "deleteFailed", () => app.dispatch(deleteCuePhoto(photo.id))],
])(
	"a %s whose %s fails is reported and changes nothing",
	async (_, methodName, expectedFault, operation) => {
		injectFailure(app.fileStore, methodName);

		expect(await operation()).toBe(false);
		expect(app.select(selectStorageFault)).toBe(expectedFault);
		expect(app.select(selectCuePhotos)).toEqual([photo]);
		expect(listFileSources()).toEqual([FIRST_URI]);
	},
);

test("a delete removes the record and both files", async () => {
	await app.dispatch(deleteCuePhoto(photo.id));

	expect(app.select(selectCuePhotos)).toEqual([]);
	expect([...app.fileStore.files]).toEqual([]);
});

test("a deleted photo stays deleted after a retake that left its old file", async () => {
	const failure = injectFailure(app.fileStore, "deleteFile");
	await retakePhoto();
	failure.mockRestore();

	await app.dispatch(deleteCuePhoto(photo.id));
	await app.restart();

	expect(app.select(selectCuePhotos)).toEqual([]);
	expect(listFileSources()).toEqual([]);
});

test("start-up gives an orphaned file its record back, with the label, the note and the mark", async () => {
	await markPhoto();
	await app.restart(loseRecords);

	expect(app.select(selectCuePhotos)).toEqual([
		{ ...photo, label: "Mirror", note: NOTE, mark: MARK },
	]);
});

test("start-up keeps the record's mark and note when their file is corrupt", async () => {
	await markPhoto();
	await app.restart(() => app.fileStore.files.set(`${photo.fileUri}.json`, "{"));

	expect(app.select(selectCuePhotos)).toEqual([{ ...photo, note: NOTE, mark: MARK }]);
});

test("start-up does not move a mark to the new image of an interrupted retake", async () => {
	await markPhoto();
	const fileUri = photo.fileUri.replace(/\d+/, (timeMs) => Number(timeMs) + 1);
	await app.restart(() => app.fileStore.files.set(fileUri, SECOND_URI));

	expect(app.select(selectCuePhotos)).toMatchObject([{ fileUri, note: NOTE, mark: null }]);
});

test("a photo's saved spot is rebuilt from its file name", async () => {
	const subject = { ...PHOTO_SUBJECT, customSpotId: "0b9e-41" };
	await app.dispatch(retakeCuePhoto({ ...subject, photoId: photo.id, sourceUri: SECOND_URI }));
	await app.restart(loseRecords);

	expect(app.select(selectCuePhotos)).toMatchObject([subject]);
});

test.each([
	["its record", FORMAT_1, "Left mirror"],
	["its file alone", { files: FORMAT_1.files }, ""],
])("a photo of format 1 loads whole from %s", async (_, storedData, label) => {
	const [storedPhoto] = JSON.parse(FORMAT_1.values.cuePhotos).photos;
	app = await openTestStore(createFakeStorageServices(storedData));
	await app.restart();

	expect(app.select(selectCuePhotos)).toEqual([
		{ ...storedPhoto, label, note: "", mark: null, carHash: null },
	]);
});

test.each(["maneuverId", "spotSize"])(
	"start-up leaves a file with an unknown %s alone",
	async (field) => {
		const fileUri = photo.fileUri.replace(photo[field], "unknown");
		await app.restart(() => app.fileStore.files.set(fileUri, SECOND_URI));

		expect(app.select(selectCuePhotos)).toEqual([photo]);
		expect(listFileSources()).toEqual([FIRST_URI, SECOND_URI]);
	},
);

test("start-up drops a record whose file is gone", async () => {
	await app.restart(() => app.fileStore.files.clear());

	expect(app.select(selectCuePhotos)).toEqual([]);
});

test("start-up keeps the records when the directory cannot be listed", async () => {
	await app.restart(() => injectFailure(app.fileStore, "listDirectory"));

	expect(app.select(selectCuePhotos)).toEqual([photo]);
});

test("start-up deletes the old file of an interrupted retake", async () => {
	const failure = injectFailure(app.fileStore, "deleteFile");
	await retakePhoto();
	await app.restart(() => failure.mockRestore());

	expect(app.select(selectCuePhotos)).toMatchObject([{ id: photo.id, label: "Mirror" }]);
	expect(listFileSources()).toEqual([SECOND_URI]);
});
