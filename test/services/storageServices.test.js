import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { isAvailableAsync, requestReview } from "expo-store-review";
import { createStorageServices } from "../../services/storageServices";
import { loadAttempt } from "../../store/attemptThunks";
import { saveCuePhoto } from "../../store/cuePhotoThunks";
import { eraseAllData } from "../../store/eraseAllData";
import { selectCuePhotos, selectStorageFault } from "../../store/selectors";
import { openTestStore } from "../unit/support/store";
import { PHOTO_SUBJECT } from "../unit/support/cases";

// expo-file-system runs its own JavaScript over the in-memory native module that it ships for Jest.
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-localization");
jest.mock("expo-splash-screen");
jest.mock("expo-store-review");

let services;

const createCameraFile = () => {
	const file = new File(Paths.cache, "capture.jpg");
	file.write("JPEG");
	return file;
};

beforeEach(() => {
	jest.clearAllMocks();
	for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
	getLocales.mockReturnValue([
		{ languageCode: "cy", regionCode: "GB", measurementSystem: "uk" },
		{ languageCode: "de", regionCode: "DE", measurementSystem: "metric" },
	]);
	services = createStorageServices();
});

describe("fileStore", () => {
	test("writeText creates the directories, replaces the file and leaves no temporary file", async () => {
		const { writeText, readText, listDirectory } = services.fileStore;
		await writeText("attempts/3/a.json", "first");
		await writeText("attempts/3/a.json", "second");

		expect(await readText("attempts/3/a.json")).toBe("second");
		expect(await listDirectory("attempts")).toEqual(["3"]);
		expect(await listDirectory("attempts/3")).toEqual(["a.json"]);
		expect(Paths.cache.list()).toEqual([]);
	});

	test("a write that stops halfway rejects and leaves the old file intact", async () => {
		const { writeText, readText } = services.fileStore;
		await writeText("a.json", "complete");
		const writeSpy = jest.spyOn(File.prototype, "write").mockImplementationOnce(function (text) {
			this.write(text.slice(0, 3));
			throw new Error("No space left on device");
		});

		await expect(writeText("a.json", "replacement")).rejects.toThrow("No space left");
		writeSpy.mockRestore();
		expect(await readText("a.json")).toBe("complete");
		expect(Paths.cache.list()).toEqual([]);
	});

	test("a missing file or directory is not an error", async () => {
		const { readText, listDirectory, deleteFile, deleteDirectory } = services.fileStore;

		expect(await readText("missing.json")).toBeNull();
		expect(await listDirectory("missing")).toEqual([]);
		await expect(deleteFile("missing.json")).resolves.toBeUndefined();
		await expect(deleteDirectory("missing")).resolves.toBeUndefined();
	});

	test("importFile moves a photo out of the cache, and resolveUri finds it", async () => {
		await services.fileStore.importFile(createCameraFile().uri, "cues/a.jpg");

		expect(await new File(await services.fileStore.resolveUri("cues/a.jpg")).text()).toBe("JPEG");
		expect(Paths.cache.list()).toEqual([]);
	});
});

test("the store saves, reloads and erases through AsyncStorage and expo-file-system", async () => {
	const app = await openTestStore(services);
	const attemptId = await app.addAttempt();
	const sourceUri = createCameraFile().uri;
	await app.dispatch(saveCuePhoto({ ...PHOTO_SUBJECT, sourceUri, label: "Line" }));
	await app.restart();

	expect(await app.dispatch(loadAttempt(attemptId))).toMatchObject({ id: attemptId });
	expect(app.select(selectCuePhotos)).toMatchObject([{ label: "Line" }]);
	expect(new Directory(Paths.document, "cues").list().map(({ extension }) => extension)).toEqual([
		".jpg",
		".json",
	]);

	await app.dispatch(eraseAllData());
	expect(app.select(selectStorageFault)).toBeNull();
	expect(Paths.document.list()).toEqual([]);
	expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

test("random.createSeed gives varying unsigned 32-bit integers", () => {
	const seeds = Array.from({ length: 64 }, services.random.createSeed);

	expect(seeds).toEqual(seeds.map((seed) => seed >>> 0));
	expect(new Set(seeds).size).toBeGreaterThan(60);
});

test("deviceLocale gives every preferred language and the first locale's region", () => {
	expect(services.deviceLocale.getLocale()).toEqual({
		languageCodes: ["cy", "de"],
		regionCode: "GB",
		measurementSystem: "uk",
	});
});

test.each([
	[true, 1],
	[false, 0],
])(
	"ratingPrompt with isAvailableAsync %s requests %i reviews",
	async (isAvailable, expectedCount) => {
		isAvailableAsync.mockResolvedValue(isAvailable);
		await services.ratingPrompt.request();

		expect(requestReview).toHaveBeenCalledTimes(expectedCount);
	},
);

test("ratingPrompt resolves when the store refuses", async () => {
	isAvailableAsync.mockResolvedValue(true);
	requestReview.mockRejectedValueOnce(new Error("ERR_STORE_REVIEW_FAILED"));

	await expect(services.ratingPrompt.request()).resolves.toBeUndefined();
});

test("the splash screen stays until it is hidden", () => {
	expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
	expect(hide).not.toHaveBeenCalled();
	services.splashScreen.hide();
	expect(hide).toHaveBeenCalledTimes(1);
});
