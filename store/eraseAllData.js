import { createStorageThunk } from "./createStorageThunk";
import { dataErased } from "./events";
import { DIRECTORIES } from "./storage/directories";

export const eraseAllData = createStorageThunk(
	"deleteFailed",
	async (_, { dispatch, services, unsavedAttempts, getPersistor }) => {
		// Files go first: the next start would rebuild records from any that remained.
		for (const directory of Object.values(DIRECTORIES)) {
			await services.fileStore.deleteDirectory(directory);
		}
		unsavedAttempts.clear();
		// purge() leaves the state in memory, and the next change would write it back.
		dispatch(dataErased());
		await getPersistor().flush();
		await getPersistor().purge();
	},
);
