import { eraseAllData } from "../../store/eraseAllData";
import { profileChanged } from "../../store/profileSlice";
import { selectCuePhotos, selectProfile, selectStorageFault } from "../../store/selectors";
import { createFakeStorageServices } from "../fakes/storageServices";
import { openPopulatedStore, PROFILE } from "./support/populatedStore";
import { injectFailure, openTestStore } from "./support/store";

let app;

beforeEach(async () => {
	app = await openPopulatedStore();
});

const selectState = (state) => state;

test("eraseAllData leaves no file and no value, and a later change writes none of the old state", async () => {
	await app.restart(() => app.keyValueStorage.values.set("attempts", "{"));

	expect(await app.dispatch(eraseAllData())).toBe(true);
	expect([...app.fileStore.files, ...app.keyValueStorage.values]).toEqual([]);

	const freshApp = await openTestStore();
	for (const { dispatch } of [app, freshApp]) dispatch(profileChanged({ voiceOn: false }));
	await app.restart();
	expect(app.select(selectState)).toEqual(freshApp.select(selectState));
});

test("eraseAllData makes a value that could not be read writable again", async () => {
	const failure = injectFailure(app.keyValueStorage, "getItem");
	await app.restart();
	await app.dispatch(eraseAllData());
	app.dispatch(profileChanged({ units: "imperial" }));

	await app.restart(() => failure.mockRestore());
	expect(app.select(selectProfile)).toMatchObject({ units: "imperial", language: null });
});

test("eraseAllData reports files that cannot be deleted and keeps the profile", async () => {
	injectFailure(app.fileStore, "deleteDirectory");

	expect(await app.dispatch(eraseAllData())).toBe(false);
	expect(app.select(selectStorageFault)).toBe("deleteFailed");
	expect(app.select(selectProfile)).toMatchObject(PROFILE);
});

test("eraseAllData is completed by the next start after a termination that follows any of its writes", async () => {
	const storageCopies = [];
	const copyStorageAfter = (service, methodName) => {
		const method = service[methodName];
		service[methodName] = async (...parameters) => {
			await method(...parameters);
			storageCopies.push(app.copyStorage());
		};
	};
	copyStorageAfter(app.keyValueStorage, "setItem");
	copyStorageAfter(app.keyValueStorage, "removeItem");
	copyStorageAfter(app.fileStore, "deleteDirectory");
	await app.dispatch(eraseAllData());

	const expectedState = (await openTestStore()).select(selectState);
	expect(storageCopies.length).toBeGreaterThan(6);
	for (const storageCopy of storageCopies) {
		const restartedApp = await openTestStore(createFakeStorageServices(storageCopy));
		expect(restartedApp.select(selectState)).toEqual(expectedState);
		expect(restartedApp.copyStorage().files).toEqual({});
	}
});

test("eraseAllData that fails halfway lists only the remaining files and never erases later data", async () => {
	const { deleteDirectory } = app.fileStore;
	const failure = injectFailure(app.fileStore, "deleteDirectory");
	failure.mockImplementationOnce(deleteDirectory);

	expect(await app.dispatch(eraseAllData())).toBe(false);
	expect(await app.loadHistoryIds()).toEqual([]);

	const laterId = await app.addAttempt();
	await app.restart(() => failure.mockRestore());
	expect(await app.loadHistoryIds()).toEqual([laterId]);
	expect(app.select(selectCuePhotos)).toHaveLength(2);
});

test("eraseAllData succeeds on a disk that is too full for its marker", async () => {
	jest.spyOn(app.keyValueStorage, "setItem").mockRejectedValueOnce(new Error("disk full"));

	expect(await app.dispatch(eraseAllData())).toBe(true);
	expect(app.copyStorage()).toEqual({ values: {}, files: {} });
});
