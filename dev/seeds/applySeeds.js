import { flushStore, openStore } from "../../store/openStore";
import { carSaved, profileChanged, profileSlice, scenarioChosen } from "../../store/profileSlice";
import { DEFAULT_CAR } from "../../catalog/cars";
import { getJsonParameter, getParameter } from "../urlParameters";

// A seed's module is evaluated on use, so an unseeded start loads what a phone would.
const SEED_LOADERS = {
	accepted: () => () => {},
	unlocked: () => require("./attemptSeeds").seedUnlockedLevels,
	history: () => require("./attemptSeeds").seedHistory,
	roadTests: () => require("./roadTestSeed").seedRoadTests,
	photos: () => require("./photoSeed").seedPhotos,
};

/** Writes the state that the URL parameters describe through the app's own store. */
export const applySeeds = async (services) => {
	const isStorageEmpty = (await services.keyValueStorage.getItem(profileSlice.name)) === null;
	const seedNames = (isStorageEmpty && getParameter("seed")?.split(",")) || [];
	const profile = getJsonParameter("profile");
	const car = getJsonParameter("car");
	const aid = getJsonParameter("params")?.scenario?.aid;
	if (seedNames.length === 0 && !profile && !car && !aid) return;

	const store = await openStore(services);
	for (const seedName of seedNames) {
		store.dispatch(
			profileChanged({ disclaimerAccepted: true, controlsHelpSeen: true, cuePulseHelpSeen: true }),
		);
		if (!(seedName in SEED_LOADERS)) {
			throw new RangeError(`seed (${seedName}) must be one of ${Object.keys(SEED_LOADERS)}`);
		}
		const applySeed = SEED_LOADERS[seedName]();
		await applySeed(store, Number(getParameter("count")) || undefined);
	}
	if (car) store.dispatch(carSaved({ ...DEFAULT_CAR, id: "seed", isCustom: true, ...car }));
	if (profile) store.dispatch(profileChanged(profile));
	// Scenario setup stores the aid before it opens a lesson.
	if (aid) store.dispatch(scenarioChosen({ aid }));
	await store.dispatch(flushStore());
};
