import { DEFAULT_SCENARIO } from "../../../simulation/scenario";
import { finishAttempt, loadOlderAttempts } from "../../../store/attemptThunks";
import { flushStore, openStore } from "../../../store/openStore";
import { selectAttemptSummaries, selectFirstLoadedSequence } from "../../../store/selectors";
import { createFakeStorageServices } from "../../fakes/storageServices";

const FIRST_START_TIME_MS = Date.UTC(2027, 0, 1);

/** Returns a passed Guided result with the fields that the store reads. */
export const createResult = ({ scenario, ...fields } = {}) => ({
	scenario: { ...DEFAULT_SCENARIO, ...scenario },
	level: "guided",
	carId: "default",
	durationS: 42,
	finalAngleDeg: 1,
	curbDistanceCm: 20,
	centerOffsetCm: null,
	moves: 3,
	idealMoves: 3,
	collided: false,
	passed: true,
	isPractice: false,
	turnTimings: [{ stepIndex: 0, deltaM: 0.1 }],
	path: [{ t: 0, x: 0, y: 3, headingDeg: 0 }],
	...fields,
});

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
