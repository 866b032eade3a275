import { configureStore } from "@reduxjs/toolkit";
import { FLUSH, PERSIST, persistReducer, persistStore, PURGE } from "redux-persist";
import { attemptsSlice } from "./attemptsSlice";
import { cuePhotosSlice } from "./cuePhotosSlice";
import { completeInterruptedErase } from "./eraseAllData";
import { profileSlice } from "./profileSlice";
import { reconcileWithFiles } from "./reconcileWithFiles";
import {
	deviceLocaleRead,
	laterVersionFound,
	olderAttemptsLoaded,
	sessionSlice,
	storageFaultOccurred,
} from "./sessionSlice";
import { createAttemptFiles } from "./storage/attemptFiles";
import { createGuardedFileStore } from "./storage/guardedFileStore";
import { createGuardedStorage } from "./storage/guardedStorage";
import { createWriteGuard } from "./storage/writeGuard";

/** Resolves when every state change so far has been handed to the key-value storage. */
export const flushStore =
	() =>
	(dispatch, getState, { getPersistor }) =>
		getPersistor().flush();

/** Resolves to the Redux store once its state is loaded and agrees with the files. */
export const openStore = async (deviceServices) => {
	const reportFault = (faultType) => {
		store.dispatch(storageFaultOccurred(faultType));
	};
	const writeGuard = createWriteGuard(() => store.dispatch(laterVersionFound()));
	const fileStore = createGuardedFileStore(deviceServices.fileStore, writeGuard);
	const services = { ...deviceServices, fileStore };
	const storage = createGuardedStorage(services, writeGuard, reportFault);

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
		writeGuard,
		attemptFiles: createAttemptFiles(fileStore, writeGuard, reportFault),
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
					ignoredActions: [FLUSH, PERSIST, PURGE, olderAttemptsLoaded.type],
					ignoredPaths: ["attempts", "session.olderAttempts"],
				},
			}),
	});

	store.dispatch(deviceLocaleRead(services.deviceLocale.getLocale()));
	await new Promise((resolve) => {
		persistor = persistStore(store, null, resolve);
	});
	await store.dispatch(completeInterruptedErase());
	await store.dispatch(reconcileWithFiles());
	return store;
};
