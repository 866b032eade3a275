import { configureStore } from "@reduxjs/toolkit";
import { FLUSH, PERSIST, persistReducer, persistStore, PURGE } from "redux-persist";
import { attemptsSlice } from "./attemptsSlice";
import { recoverAttempts } from "./attemptThunks";
import { cuePhotosSlice } from "./cuePhotosSlice";
import { reconcileCuePhotos } from "./cuePhotoThunks";
import { profileSlice } from "./profileSlice";
import { deviceLocaleRead, sessionSlice, storageFaultOccurred } from "./sessionSlice";
import { createAttemptFiles } from "./storage/attemptFiles";
import { createGuardedStorage } from "./storage/guardedStorage";

/** Resolves when every state change so far has been handed to the key-value storage. */
export const flushStore =
	() =>
	(dispatch, getState, { getPersistor }) =>
		getPersistor().flush();

/** Resolves to the Redux store once its state is loaded and agrees with the files. */
export const openStore = async (services) => {
	const reportFault = (faultType) => {
		store.dispatch(storageFaultOccurred(faultType));
	};
	const storage = createGuardedStorage(services, reportFault);

	const persistSlice = ({ name, reducer }) =>
		persistReducer(
			{
				key: name,
				keyPrefix: "",
				storage,
				serialize: false,
				deserialize: false,
				// The default 5 s timeout overwrites the stored value with the initial state.
				timeout: 0,
				writeFailHandler: () => reportFault("writeFailed"),
			},
			reducer,
		);

	let persistor;
	let lastOperation = Promise.resolve();
	const extraArgument = {
		services,
		attemptFiles: createAttemptFiles(services.fileStore, reportFault),
		unsavedAttempts: new Map(),
		getPersistor: () => persistor,
		enqueueOperation: (operation) => {
			lastOperation = lastOperation.then(operation);
			return lastOperation;
		},
	};

	const store = configureStore({
		reducer: {
			profile: persistSlice(profileSlice),
			attempts: persistSlice(attemptsSlice),
			cuePhotos: persistSlice(cuePhotosSlice),
			session: sessionSlice.reducer,
		},
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument },
				// Immer freezes the state, and every attempt summary has passed its schema.
				immutableCheck: false,
				serializableCheck: {
					ignoredActions: [FLUSH, PERSIST, PURGE],
					ignoredPaths: ["attempts", "session.olderAttempts"],
				},
			}),
	});

	store.dispatch(deviceLocaleRead(services.deviceLocale.getLocale()));
	await new Promise((resolve) => {
		persistor = persistStore(store, null, resolve);
	});
	await store.dispatch(recoverAttempts());
	await store.dispatch(reconcileCuePhotos());
	return store;
};
