import { finishAttempt, loadOlderAttempts } from "../../../store/attemptThunks";
import { flushStore, openStore } from "../../../store/openStore";
import { selectAttemptSummaries, selectFirstLoadedSequence } from "../../../store/selectors";
import { createFakeStorageServices } from "../../fakes/storageServices";
import { createResult } from "./results";

const FIRST_START_TIME_MS = Date.UTC(2027, 0, 1);

/** Opens a store on `services`. `restart()` flushes it and opens a new one on the same storage. */
export const openTestStore = async (services = createFakeStorageServices()) => {
	let store = await openStore(services);
	let attemptCount = 0;
	const dispatch = (action) => store.dispatch(action);
	const select = (selector, ...parameters) => selector(store.getState(), ...parameters);

	return {
		...services,
		dispatch,
		select,
		flush: () => dispatch(flushStore()),

		/** `whileClosed` runs between the exit and the next start. */
		restart: async (whileClosed) => {
			await dispatch(flushStore());
			whileClosed?.();
			store = await openStore(services);
		},

		/** Returns a copy of everything stored, in the form that createFakeStorageServices takes. */
		copyStorage: () => ({
			values: Object.fromEntries(services.keyValueStorage.values),
			files: Object.fromEntries(services.fileStore.files),
		}),

		/** Finishes an attempt and resolves to its id. */
		addAttempt: async (fields) => {
			const attemptId = `attempt-${attemptCount}`;
			const startedAt = new Date(FIRST_START_TIME_MS + attemptCount * 60_000).toISOString();
			attemptCount += 1;
			await dispatch(finishAttempt({ attemptId, startedAt, result: createResult(fields) }));
			return attemptId;
		},

		loadHistoryIds: async () => {
			while (select(selectFirstLoadedSequence) > 0) {
				expect(await dispatch(loadOlderAttempts())).toBe(true);
			}
			return select(selectAttemptSummaries).map(({ id }) => id);
		},
	};
};

/** Makes `service[methodName]` reject until the returned mock is restored. */
export const injectFailure = (service, methodName) =>
	jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
