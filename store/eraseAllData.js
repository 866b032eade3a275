import { createStorageThunk } from "./createStorageThunk";
import { dataErased, eraseFailed } from "./events";
import { reconcileWithFiles } from "./reconcileWithFiles";
import { DIRECTORIES } from "./storage/directories";

/** Exists while an erase runs, so the next start completes one that a termination interrupted. */
const ERASE_MARKER_KEY = "eraseInProgress";

const eraseStorage = createStorageThunk("deleteFailed", async (_, context) => {
	const { dispatch, services, unsavedAttempts, writeGuard, getPersistor } = context;
	const { keyValueStorage, fileStore } = services;
	// A full disk must not prevent the erase that frees it.
	await keyValueStorage.setItem(ERASE_MARKER_KEY, "true").catch(() => {});
	unsavedAttempts.clear();
	try {
		for (const directory of Object.values(DIRECTORIES)) await fileStore.deleteDirectory(directory);
		writeGuard.allowAllWrites();
		// purge() leaves the state in memory, and the next change would write it back.
		dispatch(dataErased());
		await getPersistor().flush();
		await getPersistor().purge();
	} catch (error) {
		dispatch(eraseFailed());
		await getPersistor().flush();
		throw error;
	} finally {
		// After a failure too: otherwise the next start would erase what the user adds from now on.
		await keyValueStorage.removeItem(ERASE_MARKER_KEY);
	}
});

/** Resolves to whether everything was erased. After a failure, the state lists the files that remain. */
export const eraseAllData = () => async (dispatch) => {
	const isErased = await dispatch(eraseStorage());
	if (!isErased) await dispatch(reconcileWithFiles());
	return isErased;
};

export const completeInterruptedErase =
	() =>
	async (dispatch, getState, { services }) => {
		const marker = await services.keyValueStorage.getItem(ERASE_MARKER_KEY).catch(() => null);
		if (marker) await dispatch(eraseStorage());
	};
