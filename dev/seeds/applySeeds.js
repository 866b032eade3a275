import { flushStore, openStore } from "../../store/openStore";
import { carSaved, profileChanged, profileSlice } from "../../store/profileSlice";
import { DEFAULT_CAR } from "../../utils/cars";
import { getJsonParameter, getParameter } from "../urlParameters";

const SEEDS = {
	accepted: () => {},
};

/** Writes the state that the URL parameters describe through the app's own store. */
export const applySeeds = async (services) => {
	const isStorageEmpty = (await services.keyValueStorage.getItem(profileSlice.name)) === null;
	const seedNames = (isStorageEmpty && getParameter("seed")?.split(",")) || [];
	const profile = getJsonParameter("profile");
	const car = getJsonParameter("car");
	if (seedNames.length === 0 && !profile && !car) return;

	const store = await openStore(services);
	for (const seedName of seedNames) {
		store.dispatch(profileChanged({ disclaimerAccepted: true, controlsHelpSeen: true }));
		await SEEDS[seedName]?.(store, Number(getParameter("count")) || undefined);
	}
	if (car) store.dispatch(carSaved({ ...DEFAULT_CAR, id: "seed", isCustom: true, ...car }));
	if (profile) store.dispatch(profileChanged(profile));
	await store.dispatch(flushStore());
};
