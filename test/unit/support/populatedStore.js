import { DEFAULT_CAR } from "../../../catalog/cars";
import { DEFAULT_SCENARIO } from "../../../simulation/scenario";
import { saveCuePhoto } from "../../../store/cuePhotoThunks";
import { lessonOpened, profileChanged } from "../../../store/profileSlice";
import { PHOTO_SUBJECT } from "./cases";
import { openTestStore } from "./store";

export const FIRST_MANEUVER_ID = "parallel-right-three";
export const LAST_MANEUVER_ID = "angled-left";

export const PROFILE = {
	disclaimerAccepted: true,
	language: "de",
	activeCarId: "second",
	cars: ["first", "second"].map((id) => ({ ...DEFAULT_CAR, id })),
	seat: { heightStep: 1, positionStep: -1 },
	customSpots: [
		{ id: "home", name: "Home", lengthMm: 5600 },
		{ id: "work", name: "Work", widthMm: 2500, aisleMm: 6000 },
	],
};

/**
 * Opens a store with PROFILE and, for each of the two maneuvers, an attempt and a photo that is
 * labelled with the maneuver's id. Every choice in the profile is LAST_MANEUVER_ID.
 */
export const openPopulatedStore = async () => {
	const app = await openTestStore();
	const choices = { maneuverId: LAST_MANEUVER_ID, spotSize: "tight" };
	app.dispatch(profileChanged({ ...PROFILE, scenarioChoices: choices, inCarChoices: choices }));
	app.dispatch(lessonOpened({ scenario: { ...DEFAULT_SCENARIO, ...choices }, level: "guided" }));
	for (const maneuverId of [FIRST_MANEUVER_ID, LAST_MANEUVER_ID]) {
		await app.addAttempt({ scenario: { maneuverId } });
		await app.dispatch(
			saveCuePhoto({ ...PHOTO_SUBJECT, maneuverId, label: maneuverId, sourceUri: "a.jpg" }),
		);
	}
	await app.restart();
	await app.flush();
	return app;
};

/** Applies `editRecord` to the JSON record at `key` of a fake's `values` or `files`. */
export const editStoredRecord = (texts, key, editRecord) => {
	const record = JSON.parse(texts.get(key));
	editRecord(record);
	texts.set(key, JSON.stringify(record));
};
