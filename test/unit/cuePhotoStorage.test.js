import {
	deleteCuePhoto,
	renameCuePhoto,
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

let app;
let photo;

const listFileSources = () => [...app.fileStore.files.values()];
const retakePhoto = () =>
	app.dispatch(retakeCuePhoto({ ...RETAKE_SUBJECT, photoId: photo.id, sourceUri: SECOND_URI }));

beforeEach(async () => {
	app = await openTestStore();
	await app.dispatch(saveCuePhoto({ ...PHOTO_SUBJECT, sourceUri: FIRST_URI, label: "Mirror" }));
	[photo] = app.select(selectCuePhotos);
});

test("a photo has a relative fileUri, and its label survives a restart", async () => {
	app.dispatch(renameCuePhoto({ photoId: photo.id, label: "後輪 🚗" }));
	await app.restart();

	expect(app.select(selectCuePhotos)).toEqual([{ ...photo, ...PHOTO_SUBJECT, label: "後輪 🚗" }]);
	expect(photo.fileUri).toMatch(/^cues\/[^/]+\.jpg$/);
	expect(app.fileStore.files.get(photo.fileUri)).toBe(FIRST_URI);
});

test("a retake replaces the file and the subject, and keeps the id and the label", async () => {
	expect(await retakePhoto()).toBe(true);
	await app.restart();

	const [retakenPhoto] = app.select(selectCuePhotos);
	expect(retakenPhoto).toMatchObject({ ...RETAKE_SUBJECT, id: photo.id, label: "Mirror" });
	expect([...app.fileStore.files]).toEqual([[retakenPhoto.fileUri, SECOND_URI]]);
});

test.each([
	[
		"save",
		"importFile",
		"writeFailed",
		() => app.dispatch(saveCuePhoto({ ...PHOTO_SUBJECT, sourceUri: SECOND_URI })),
	],
	["retake", "importFile", "writeFailed", retakePhoto],
	["delete", "deleteFile", "deleteFailed", () => app.dispatch(deleteCuePhoto(photo.id))],
])(
	"a failed %s is reported and changes nothing",
	async (_, methodName, expectedFault, operation) => {
		injectFailure(app.fileStore, methodName);

		expect(await operation()).toBe(false);
		expect(app.select(selectStorageFault)).toBe(expectedFault);
		expect(app.select(selectCuePhotos)).toEqual([photo]);
		expect(listFileSources()).toEqual([FIRST_URI]);
	},
);

test("a delete removes the record and the file", async () => {
	await app.dispatch(deleteCuePhoto(photo.id));

	expect(app.select(selectCuePhotos)).toEqual([]);
	expect(listFileSources()).toEqual([]);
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

test("start-up gives an orphaned file its record back, without the label", async () => {
	await app.restart(() => app.keyValueStorage.values.clear());

	expect(app.select(selectCuePhotos)).toEqual([{ ...photo, label: "" }]);
});

test.each([
	["its record", FORMAT_1, "Left mirror"],
	["its file alone", { files: FORMAT_1.files }, ""],
])("a photo of format 1 loads whole from %s", async (_, storedData, label) => {
	const [storedPhoto] = JSON.parse(FORMAT_1.values.cuePhotos).photos;
	app = await openTestStore(createFakeStorageServices(storedData));
	await app.restart();

	expect(app.select(selectCuePhotos)).toEqual([{ ...storedPhoto, label, carHash: null }]);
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
