import { createStorageServices } from "../services/storageServices";
import { createIndexedDbFileStore } from "./indexedDbFileStore";
import { createRecordingRatingPrompt } from "./recordingRatingPrompt";
import { applySeeds } from "./seeds/applySeeds";

export const createBrowserStorageServices = () => {
	const services = {
		...createStorageServices(),
		fileStore: createIndexedDbFileStore(),
		ratingPrompt: createRecordingRatingPrompt(),
	};
	const seeding = applySeeds(services).catch(console.error);

	return {
		...services,
		// The app's first storage access is a read, so it starts from the seeded state.
		keyValueStorage: {
			...services.keyValueStorage,
			getItem: async (key) => {
				await seeding;
				return services.keyValueStorage.getItem(key);
			},
		},
	};
};
