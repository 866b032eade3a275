import { loadAttempt } from "../../store/attemptThunks";
import { deleteCuePhoto } from "../../store/cuePhotoThunks";
import { eraseAllData } from "../../store/eraseAllData";
import { profileChanged } from "../../store/profileSlice";
import {
	selectCuePhotos,
	selectIsUpdateRequired,
	selectLanguage,
	selectStorageFault,
} from "../../store/selectors";
import { editStoredRecord, openPopulatedStore } from "./support/populatedStore";

const LATER_RECORD_TEXT = '{"formatVersion":99,"unknownField":[]}';

let app;

const raiseVersion = (key) =>
	editStoredRecord(app.keyValueStorage.values, key, (record) => {
		record.formatVersion += 1;
	});

beforeEach(async () => {
	app = await openPopulatedStore();
});

test.each([
	["the profile", () => raiseVersion("profile")],
	["the photo list", () => raiseVersion("cuePhotos")],
	["the attempt index", () => app.keyValueStorage.values.set("attempts", LATER_RECORD_TEXT)],
	["an attempt file", () => app.fileStore.files.set("attempts/0/later.json", LATER_RECORD_TEXT)],
])(
	"a later version of %s leaves all storage untouched, whatever the user does",
	async (_, edit) => {
		edit();
		const expectedStorage = app.copyStorage();
		await app.restart();
		expect(app.select(selectIsUpdateRequired)).toBe(true);
		expect(app.select(selectStorageFault)).toBeNull();
		expect(app.select(selectLanguage)).toBe("de");

		app.dispatch(profileChanged({ language: "es" }));
		await app.dispatch(deleteCuePhoto(app.select(selectCuePhotos)[0].id));
		const attemptId = await app.addAttempt({ level: "cues" });
		await app.flush();

		expect(app.copyStorage()).toEqual(expectedStorage);
		expect(app.select(selectStorageFault)).toBe("updateRequired");
		expect(await app.dispatch(loadAttempt(attemptId))).toMatchObject({ level: "cues" });
	},
);

test("eraseAllData removes data of a later version and makes storage writable again", async () => {
	await app.restart(() => raiseVersion("profile"));
	await app.dispatch(eraseAllData());
	expect(app.select(selectIsUpdateRequired)).toBe(false);

	app.dispatch(profileChanged({ language: "es" }));
	const attemptId = await app.addAttempt();
	await app.restart();
	expect(app.select(selectLanguage)).toBe("es");
	expect(await app.loadHistoryIds()).toEqual([attemptId]);
});
